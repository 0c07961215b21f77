import { listRegistrations } from '@crm/domain/registrations/contract'
import { t } from '@lingui/core/macro'
import UserCheck from 'lucide-react-native/icons/user-check'
import { useState } from 'react'
import { dayOfMoment, shortDay } from '../../data/dates'
import { useMe } from '../../data/me'
import { paths } from '../../data/paths'
import { useList } from '../../data/queries'
import { Item } from '../../ui/item'
import { List } from '../../ui/list'
import { SearchBox } from '../../ui/search-box'
import { RegistrationChip } from './registration-chip'

export function RegistrationList() {
  const team = useMe().role !== 'partner'
  const [q, setQ] = useState('')
  const list = useList(listRegistrations, { query: { q } })
  return (
    <>
      <SearchBox label={t`Client`} width={220} value={q} onChange={setQ} />
      <List
        list={list}
        empty={{
          icon: UserCheck,
          title: t`No registrations yet`,
          text: t`A partner who registers a client on a project keeps them from other partners there, for a time.`,
        }}
        onClearFilters={q !== '' && (() => setQ(''))}
        href={({ contactId }) => paths.contact(contactId)}
        row={(registration) => (
          <Item
            title={registration.contactName}
            detail={
              team ? `${registration.projectName} · ${registration.partnerName}` : registration.projectName
            }
            trailing={<RegistrationChip registration={registration} />}
          />
        )}
        columns={[
          { title: t`Client`, flex: 3, strong: true, cell: ({ contactName }) => contactName },
          { title: t`Project`, flex: 3, cell: ({ projectName }) => projectName },
          team && { title: t`Partner`, flex: 3, cell: ({ partnerName }) => partnerName },
          { title: t`Date`, flex: 2, cell: ({ createdAt }) => shortDay(dayOfMoment(createdAt)) },
          {
            title: t`Status`,
            flex: 2,
            cell: (registration) => <RegistrationChip registration={registration} />,
          },
        ]}
      />
    </>
  )
}
