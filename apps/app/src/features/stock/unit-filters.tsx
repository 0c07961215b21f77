import { isTeam } from '@crm/domain/accounts/roles'
import { unitStatuses, unitTypes } from '@crm/domain/stock/units'
import { t } from '@lingui/core/macro'
import { observer } from 'mobx-react-lite'
import { useMe } from '../../data/me'
import { ChoiceFilter } from '../../ui/filters'
import { floorLabel, unitStatusLabel, unitTypeLabel } from './labels'
import { PriceFilter } from './price-filter'
import type { UnitSearch } from './unit-search'

interface FilterProps {
  search: UnitSearch
}

/** Type, floor, price and status, for a `FilterBar`. Each is drawn again only for its own change. */
export function UnitFilters({ search, floors }: FilterProps & { floors: number[] }) {
  return (
    <>
      <TypeFilter search={search} />
      <FloorFilter search={search} floors={floors} />
      <PriceFilter search={search} />
      <StatusFilter search={search} />
    </>
  )
}

const TypeFilter = observer(function TypeFilter({ search }: FilterProps) {
  return (
    <ChoiceFilter
      label={t`Type`}
      choices={unitTypes.map((value) => ({ value, label: unitTypeLabel(value) }))}
      values={search.filters.type}
      onChange={(type) => search.filter({ type })}
    />
  )
})

const FloorFilter = observer(function FloorFilter({ search, floors }: FilterProps & { floors: number[] }) {
  // A floor that is chosen stays on offer when no unit is on it any more, so that it can be unticked.
  const offered = [...new Set([...floors, ...search.filters.floor])].sort((a, b) => a - b)
  if (offered.length === 0) return null
  return (
    <ChoiceFilter
      label={t`Floor`}
      choices={offered.map((value) => ({ value, label: floorLabel(value) }))}
      values={search.filters.floor}
      onChange={(floor) => search.filter({ floor })}
    />
  )
})

const StatusFilter = observer(function StatusFilter({ search }: FilterProps) {
  const team = isTeam(useMe())
  const statuses = unitStatuses.filter((status) => team || status !== 'withheld')
  return (
    <ChoiceFilter
      label={t`Status`}
      choices={statuses.map((value) => ({ value, label: unitStatusLabel(value) }))}
      values={search.filters.status}
      onChange={(status) => search.filter({ status })}
    />
  )
})
