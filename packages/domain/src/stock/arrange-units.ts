import type { UnitSummary } from './unit-contract.ts'
import { isAnnex, lotKey, lotSortKey } from './units.ts'

type Placed = Pick<UnitSummary, 'type' | 'building' | 'floor'>

export interface UnitGroup<Unit> {
  kind: 'building' | 'houses' | 'annexes'
  building: string | null
  /** From the top down. Houses and annexes have one level, with no floor. */
  levels: { floor: number | null; units: Unit[] }[]
}

/** Buildings by name, then houses, then annexes. Units keep their order within a level. */
export function arrangeUnits<Unit extends Placed>(units: readonly Unit[]): UnitGroup<Unit>[] {
  const flats = units.filter(({ type }) => type !== 'house' && !isAnnex(type))
  const buildings = groupsOf(flats, ({ building }) => lotKey(building ?? ''))
    .sort(([a], [b]) => (lotSortKey(a) < lotSortKey(b) ? -1 : 1))
    .map(([, members]) => ({
      kind: 'building' as const,
      building: members[0]?.building ?? null,
      levels: groupsOf(members, ({ floor }) => floor ?? 0)
        .sort(([a], [b]) => b - a)
        .map(([floor, onFloor]) => ({ floor, units: onFloor })),
    }))
  return [
    ...buildings,
    ...withoutFloors(
      'houses',
      units.filter(({ type }) => type === 'house'),
    ),
    ...withoutFloors(
      'annexes',
      units.filter(({ type }) => isAnnex(type)),
    ),
  ]
}

function withoutFloors<Unit>(kind: 'houses' | 'annexes', units: Unit[]): UnitGroup<Unit>[] {
  return units.length === 0 ? [] : [{ kind, building: null, levels: [{ floor: null, units }] }]
}

// Phones have no Map.groupBy.
function groupsOf<Item, Key>(items: readonly Item[], keyOf: (item: Item) => Key): [Key, Item[]][] {
  const groups = new Map<Key, Item[]>()
  for (const item of items) {
    const group = groups.get(keyOf(item)) ?? []
    group.push(item)
    groups.set(keyOf(item), group)
  }
  return [...groups]
}
