import type { UnitGroup } from '@crm/domain/stock/arrange-units'
import type { UnitSummary } from '@crm/domain/stock/unit-contract'
import { fitCells } from '../../ui/grid'

export const TILE_GAP = 8

/** One line of tiles. */
export interface BuildingRow {
  group: UnitGroup<UnitSummary>
  /** Null under the first line of a floor, and where there are no floors. */
  floor: number | null
  units: UnitSummary[]
  tileWidth: number
  first: boolean
  last: boolean
}

/** Cuts the groups into lines that fit `room`. In a building, `floorWidth` of it goes to the floor's name. */
export function buildingRows(
  groups: UnitGroup<UnitSummary>[],
  room: number,
  floorWidth: number,
): BuildingRow[] {
  return groups.flatMap((group) => {
    // Every floor takes the columns of the longest, so that tiles line up from one to the next.
    const maxColumns = Math.max(2, ...group.levels.map(({ units }) => units.length))
    const tiles = { gap: TILE_GAP, minWidth: 128, maxWidth: 220, maxColumns }
    const { columns, width } = fitCells(room - (group.kind === 'building' ? floorWidth : 0), tiles)
    const rows: BuildingRow[] = []
    for (const level of group.levels)
      for (let start = 0; start < level.units.length; start += columns)
        rows.push({
          group,
          floor: start === 0 ? level.floor : null,
          units: level.units.slice(start, start + columns),
          tileWidth: width,
          first: rows.length === 0,
          last: level === group.levels.at(-1) && start + columns >= level.units.length,
        })
    return rows
  })
}
