import { listUnits, type UnitSort, type UnitSummary } from '@crm/domain/stock/unit-contract'
import { t } from '@lingui/core/macro'
import { observer } from 'mobx-react-lite'
import { useCallback, useMemo } from 'react'
import { paths } from '../../data/paths'
import { useList } from '../../data/queries'
import { currentFormats } from '../../platform/language'
import { Item } from '../../ui/item'
import { Stack } from '../../ui/layout'
import { List } from '../../ui/list'
import type { EmptyStateProps } from '../../ui/states'
import type { Column } from '../../ui/table'
import { Text } from '../../ui/text'
import type { Ticks } from '../../ui/ticks'
import {
  floorLabel,
  floorNumber,
  orientationLabel,
  perM2Label,
  typeAndSurface,
  unitPriceLabel,
  unitTypeLabel,
} from './labels'
import { UnitStatusChip } from './status-chips'
import type { UnitSearch } from './unit-search'
import { readUnitAhead, type UnitSelection } from './unit-selection'

export interface UnitListProps extends UnitSelection {
  search: UnitSearch
  /** Without it, the units of every project. */
  projectId?: string
  empty: EmptyStateProps
  ticks?: Ticks<UnitSummary>
}

export const UnitList = observer(function UnitList({ search, projectId, ...props }: UnitListProps) {
  const { sortedQuery: query, sort, order } = search
  const list = useList(
    listUnits,
    {
      query: { ...query, projectId: projectId ?? query.projectId },
    },
    { windowed: true },
  )
  const withProject = projectId === undefined
  // The lesser columns take the room that is kept for the panel, while it is closed.
  const roomy = props.onSelect !== undefined && props.selectedId === undefined
  const row = useCallback(
    (unit: UnitSummary) => <UnitRow unit={unit} withProject={withProject} />,
    [withProject],
  )
  return (
    <List
      {...props}
      list={list}
      recycled
      row={row}
      columns={useMemo(() => columns({ withProject, roomy }), [withProject, roomy])}
      sorting={useMemo(() => ({ sort, order, onChange: search.sortBy }), [sort, order, search])}
      href={addressOf}
      onTouch={readUnitAhead}
      onClearFilters={search.filtered && search.clear}
    />
  )
})

const addressOf = ({ id }: UnitSummary) => paths.unit(id)

function UnitRow({ unit, withProject }: { unit: UnitSummary; withProject: boolean }) {
  return (
    <Item
      title={withProject ? `${unit.lot} · ${unit.projectName}` : unit.lot}
      detail={[typeAndSurface(unit), unit.floor !== null && floorLabel(unit.floor), perM2Label(unit)]
        .filter(Boolean)
        .join(' · ')}
      trailing={
        <Stack style={{ alignItems: 'flex-end', paddingVertical: 8 }}>
          <Text strong>{unitPriceLabel(unit)}</Text>
          <UnitStatusChip unit={unit} />
        </Stack>
      }
    />
  )
}

function columns({
  withProject,
  roomy,
}: {
  withProject: boolean
  roomy: boolean
}): (Column<UnitSummary, UnitSort> | false)[] {
  const area = (surface: number | null) => (surface ? currentFormats().area(surface) : '')
  return [
    { title: t`Lot`, flex: 2, sort: 'lot', strong: true, cell: (unit) => unit.lot },
    withProject && { title: t`Project`, flex: 6, cell: (unit) => unit.projectName },
    { title: t`Type`, flex: 2, sort: 'type', cell: (unit) => unitTypeLabel(unit.type) },
    {
      title: t`Floor`,
      flex: 1.8,
      sort: 'floor',
      cell: ({ floor }) => (floor === null ? '' : floorNumber(floor)),
    },
    roomy && { title: t`Orientation`, flex: 3, cell: (unit) => orientationLabel(unit.orientation ?? '') },
    { title: t`Surface`, flex: 2.2, sort: 'surfaceM2', right: true, cell: (unit) => area(unit.surfaceM2) },
    roomy && { title: t`Outdoor`, flex: 2, right: true, cell: (unit) => area(unit.outdoorM2) },
    { title: t`Price`, flex: 2.8, sort: 'price', right: true, strong: true, cell: unitPriceLabel },
    (roomy || !withProject) && { title: t`Per m²`, flex: 2.5, right: true, cell: perM2Label },
    { title: t`Status`, flex: 3.1, right: true, cell: (unit) => <UnitStatusChip unit={unit} /> },
  ]
}
