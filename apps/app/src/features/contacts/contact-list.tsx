import { type ContactSort, type ContactSummary, listContacts } from '@crm/domain/contacts/contract'
import { formatPhone } from '@crm/domain/contacts/phone'
import { type ProspectStage, prospectStages } from '@crm/domain/prospects/stages'
import type { SortOrder } from '@crm/domain/route'
import { t } from '@lingui/core/macro'
import Users from 'lucide-react-native/icons/users'
import { observer } from 'mobx-react-lite'
import { type Ref, useImperativeHandle, useMemo } from 'react'
import { dayOfMoment, shortDay } from '../../data/dates'
import { useFilters } from '../../data/filters'
import { useMe } from '../../data/me'
import { paths } from '../../data/paths'
import { useList } from '../../data/queries'
import { useOffline } from '../../platform/connectivity'
import { currentFormats } from '../../platform/language'
import { Avatar } from '../../ui/avatar'
import { ChoiceFilter } from '../../ui/filters'
import { Item } from '../../ui/item'
import { Row, Stack } from '../../ui/layout'
import { List } from '../../ui/list'
import { SearchBox } from '../../ui/search-box'
import type { Column } from '../../ui/table'
import { useTheme } from '../../ui/theme'
import { OwnerToggle } from '../accounts/owner-toggle'
import { stageLabel } from '../prospects/labels'
import { howToReach } from './labels'

interface ContactListProps {
  /** Lets an export read the filters, without the whole screen being drawn at each letter typed. */
  filtersRef: Ref<ContactFilters>
  selectedId?: string
  onSelect?: (contact: ContactSummary) => void
  onAdd: () => void
}

export interface ContactFilters {
  q: string
  owner: 'mine' | 'all'
  stage?: ProspectStage
  sort: ContactSort
  order: SortOrder
}

export const ContactList = observer(function ContactList({
  filtersRef,
  selectedId,
  onSelect,
  onAdd,
}: ContactListProps) {
  const { wide } = useTheme()
  const team = useMe().role !== 'partner'
  const [filters, change] = useFilters<ContactFilters>({ q: '', owner: 'all', sort: 'name', order: 'asc' })
  useImperativeHandle(filtersRef, () => filters, [filters])
  const offline = useOffline()
  // The device does not keep stages.
  const stage = offline ? undefined : filters.stage
  const list = useList(listContacts, { query: { ...filters, stage } }, { windowed: true })
  const roomy = selectedId === undefined

  return (
    <>
      <Row wrap>
        <Stack grow={!wide} style={{ minWidth: 180 }}>
          <SearchBox
            label={wide ? t`Name, e-mail or phone` : t`Search`}
            width={280}
            value={filters.q}
            onChange={(q) => change({ q })}
          />
        </Stack>
        <Row wrap>
          <OwnerToggle value={filters.owner} onChange={(owner) => change({ owner })} />
          {!offline && (
            <ChoiceFilter
              single
              label={t({ message: 'Stage', context: 'prospect' })}
              choices={prospectStages.map((value) => ({ value, label: stageLabel(value) }))}
              values={stage ? [stage] : []}
              onChange={([chosen]) => change({ stage: chosen })}
            />
          )}
        </Row>
      </Row>
      <List<ContactSummary, ContactSort>
        list={list}
        empty={{
          icon: Users,
          title: t`No contacts yet`,
          text: t`One name and an e-mail or a phone are enough.`,
          action: { label: t`Add your first contact`, kind: 'secondary', onPress: onAdd },
        }}
        onClearFilters={
          (filters.q !== '' || filters.owner === 'mine' || stage !== undefined) &&
          (() => change({ q: '', owner: 'all', stage: undefined }))
        }
        href={addressOf}
        onSelect={onSelect}
        selectedId={selectedId}
        sorting={{ ...filters, onChange: (sort, order) => change({ sort, order }) }}
        recycled
        row={row}
        columns={useMemo(() => columns({ roomy, team }), [roomy, team])}
      />
    </>
  )
})

const addressOf = ({ id }: ContactSummary) => paths.contact(id)

function row(contact: ContactSummary) {
  return <Item title={contact.name} detail={howToReach(contact)} leading={<Avatar name={contact.name} />} />
}

function columns({
  roomy,
  team,
}: {
  roomy: boolean
  team: boolean
}): (Column<ContactSummary, ContactSort> | false)[] {
  return [
    { title: t`Name`, flex: 3, strong: true, sort: 'name', cell: ({ name }) => name },
    { title: t`E-mail`, flex: 4, cell: ({ email }) => email ?? '' },
    { title: t`Phone`, flex: 2, cell: ({ phone }) => (phone ? formatPhone(phone) : '') },
    roomy && {
      title: t`Budget`,
      flex: 1.5,
      right: true,
      cell: ({ budget }) => (budget === null ? '' : currentFormats().money(budget)),
    },
    roomy && team && { title: t`Owner`, flex: 2, cell: ({ ownerName }) => ownerName },
    {
      title: t`Added`,
      flex: 1.7,
      sort: 'createdAt',
      cell: ({ createdAt }) => shortDay(dayOfMoment(createdAt)),
    },
  ]
}
