import { listOptions } from '@crm/domain/options/contract'
import { t } from '@lingui/core/macro'
import Timer from 'lucide-react-native/icons/timer'
import { useState } from 'react'
import { paths } from '../../data/paths'
import { useList } from '../../data/queries'
import { currentFormats } from '../../platform/language'
import { Toggle } from '../../ui/filters'
import { Item } from '../../ui/item'
import { Row, Stack } from '../../ui/layout'
import { List } from '../../ui/list'
import { SearchBox } from '../../ui/search-box'
import { useTheme } from '../../ui/theme'
import { WaitingClients } from '../waiting-list/waiting-clients'
import { OptionChip } from './option-chip'
import { QuotaNotice } from './quota-notice'

export function OptionList() {
  const { wide } = useTheme()
  const [q, setQ] = useState('')
  const [running, setRunning] = useState(true)
  const list = useList(listOptions, { query: { q, status: running ? ['active'] : undefined } })
  return (
    <>
      <Row>
        <Stack grow={!wide}>
          <SearchBox label={t`Client or lot`} width={220} value={q} onChange={setQ} />
        </Stack>
        <Toggle
          label={t`Status`}
          value={running}
          onChange={setRunning}
          choices={[
            { value: true, label: t`Running` },
            { value: false, label: t({ message: 'All', context: 'options' }) },
          ]}
        />
      </Row>
      <QuotaNotice />
      <List
        list={list}
        header={q === '' && <WaitingClients />}
        empty={{
          icon: Timer,
          title: running ? t`No running options` : t`No options yet`,
          action: { label: t`See the stock`, href: paths.stock },
        }}
        onClearFilters={q !== '' && (() => setQ(''))}
        href={({ unitId }) => paths.unit(unitId)}
        row={(option) => (
          <Item
            title={option.contactName ?? t`Deleted contact`}
            detail={`${option.lot} · ${option.projectName}`}
            trailing={<OptionChip option={option} />}
          />
        )}
        columns={[
          {
            title: t`Client`,
            flex: 3,
            strong: true,
            cell: ({ contactName }) => contactName ?? t`Deleted contact`,
          },
          { title: t`Lot`, flex: 4, cell: ({ lot, projectName }) => `${lot} · ${projectName}` },
          { title: t`Price`, flex: 1.5, right: true, cell: ({ price }) => currentFormats().money(price) },
          { title: t`Holder`, flex: 3, cell: ({ userName }) => userName },
          { title: t`Status`, flex: 2, cell: (option) => <OptionChip option={option} /> },
        ]}
      />
    </>
  )
}
