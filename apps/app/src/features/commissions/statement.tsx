import { commissionStates } from '@crm/domain/partners/commission'
import {
  type Commission,
  type CommissionFilters,
  getCommissionTotals,
  listCommissions,
} from '@crm/domain/partners/contract'
import { t } from '@lingui/core/macro'
import Percent from 'lucide-react-native/icons/percent'
import { useMemo, useState } from 'react'
import { useMe } from '../../data/me'
import { useList, useRead } from '../../data/queries'
import { currentFormats } from '../../platform/language'
import { Chip } from '../../ui/chip'
import { FilterBar } from '../../ui/filters'
import { Item } from '../../ui/item'
import { Stack } from '../../ui/layout'
import { List } from '../../ui/list'
import { Text } from '../../ui/text'
import { Tiles } from '../../ui/tiles'
import { ProjectFilter } from '../reports/project-filter'
import { CommissionDialog } from './commission-dialog'
import { stateWords } from './labels'
import { PartnerFilter } from './partner-filter'

interface StatementProps {
  filters: CommissionFilters
  onChange: (filters: CommissionFilters) => void
}

export function Statement({ filters, onChange }: StatementProps) {
  const admin = useMe().role === 'admin'
  const { money, percent, list: names } = currentFormats()
  const list = useList(listCommissions, { query: filters })
  const items = useMemo(() => list.items?.map((item) => ({ ...item, id: item.saleId })), [list.items])
  const [open, setOpen] = useState<Commission>()
  const lotOf = ({ lot, projectName }: Commission) => `${lot} · ${projectName}`
  return (
    <>
      <FilterBar>
        {admin && (
          <PartnerFilter
            value={filters.partnerId}
            onChange={(partnerId) => onChange({ ...filters, partnerId })}
          />
        )}
        <ProjectFilter
          value={filters.projectId}
          onChange={(projectId) => onChange({ ...filters, projectId })}
        />
      </FilterBar>
      <List
        list={{ ...list, items }}
        header={<Totals filters={filters} onChange={onChange} />}
        empty={{
          icon: Percent,
          title: t`No commissions yet`,
          text: t`A partner’s sales appear here once an admin has set their rate on the project.`,
        }}
        onClearFilters={Object.values(filters).some(Boolean) && (() => onChange({}))}
        onSelect={(item) => setOpen(item)}
        row={(item) => (
          <Item
            title={admin ? item.partnerName : names(item.buyers)}
            detail={lotOf(item)}
            trailing={
              <Stack gap={2} style={{ alignItems: 'flex-end' }}>
                <Text strong>{money(item.amount)}</Text>
                <Chip {...stateWords(item.state)} />
              </Stack>
            }
          />
        )}
        columns={[
          admin && { title: t`Partner`, flex: 3, strong: true, cell: (item) => item.partnerName },
          { title: t`Buyers`, flex: 4, strong: !admin, cell: (item) => names(item.buyers) },
          { title: t`Lot`, flex: 4, cell: lotOf },
          { title: t`Rate`, flex: 1, right: true, cell: (item) => percent(item.percent) },
          { title: t`Amount`, flex: 2, right: true, cell: (item) => money(item.amount) },
          { title: t`Status`, flex: 2, cell: (item) => <Chip {...stateWords(item.state)} /> },
        ]}
      />
      {open && <CommissionDialog commission={open} onClose={() => setOpen(undefined)} />}
    </>
  )
}

function Totals({ filters: { state: chosen, ...scope }, onChange }: StatementProps) {
  const { data: totals } = useRead(getCommissionTotals, { query: scope }, { keepsLast: true })
  const tiles = commissionStates.map((state) => {
    const { label, detail } = stateWords(state)
    return {
      label,
      detail,
      value: totals ? currentFormats().money(totals[state]) : '–',
      checked: state === chosen,
      onPress: () => onChange({ ...scope, state: state === chosen ? undefined : state }),
    }
  })
  return <Tiles tiles={tiles} />
}
