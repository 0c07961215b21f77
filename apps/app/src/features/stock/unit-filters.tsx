import { isTeam } from '@crm/domain/accounts/roles'
import { unitStatuses, unitTypes } from '@crm/domain/stock/units'
import { t } from '@lingui/core/macro'
import { observer } from 'mobx-react-lite'
import { useMe } from '../../data/me'
import { ChoiceFilter } from '../../ui/filters'
import { floorLabel, unitStatusLabel, unitTypeLabel } from './labels'
import { PriceFilter } from './price-filter'
import type { UnitSearch } from './unit-search'

/** Type, floor, price and status, for a `FilterBar`. */
export const UnitFilters = observer(function UnitFilters({
  search,
  floors,
}: {
  search: UnitSearch
  floors: number[]
}) {
  const team = isTeam(useMe())
  const { filters } = search
  const statuses = unitStatuses.filter((status) => team || status !== 'withheld')
  // A floor that is chosen stays on offer when no unit is on it any more, so that it can be unticked.
  const offeredFloors = [...new Set([...floors, ...filters.floor])].sort((a, b) => a - b)
  return (
    <>
      <ChoiceFilter
        label={t`Type`}
        choices={unitTypes.map((value) => ({ value, label: unitTypeLabel(value) }))}
        values={filters.type}
        onChange={(type) => search.filter({ type })}
      />
      {offeredFloors.length > 0 && (
        <ChoiceFilter
          label={t`Floor`}
          choices={offeredFloors.map((value) => ({ value, label: floorLabel(value) }))}
          values={filters.floor}
          onChange={(floor) => search.filter({ floor })}
        />
      )}
      <PriceFilter search={search} />
      <ChoiceFilter
        label={t`Status`}
        choices={statuses.map((value) => ({ value, label: unitStatusLabel(value) }))}
        values={filters.status}
        onChange={(status) => search.filter({ status })}
      />
    </>
  )
})
