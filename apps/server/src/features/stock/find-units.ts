import { isTeam } from '@crm/domain/accounts/roles'
import type { Query, SortOrder } from '@crm/domain/route'
import { fold, withoutTheWordLot, wordsOf } from '@crm/domain/search-text'
import type { listUnits, UnitSort, UnitSummary } from '@crm/domain/stock/unit-contract'
import { unitTypes } from '@crm/domain/stock/units'
import { type Expression, sql, type SqlBool } from 'kysely'
import type { Reader } from '../../access/actor.ts'
import { visibleUnits } from '../../access/scopes.ts'
import { unitStatus } from '../../access/statuses.ts'
import { type Order, paginate } from '../../platform/database/paginate.ts'
import { contains, hasEveryWord, isAnyOf, isoTime, rankIn } from '../../platform/database/sql.ts'

const sortKeys: Record<UnitSort, (string | Expression<unknown>)[]> = {
  lot: ['units.lotSort'],
  type: [rankIn('units.type', unitTypes), 'units.lotSort'],
  floor: [sql`coalesce(units.floor, 0)`, 'units.lotSort'],
  surfaceM2: ['units.surfaceM2', 'units.lotSort'],
  price: ['units.price'],
}

export function findUnits(reader: Reader, query: Query<typeof listUnits>) {
  const found = filteredUnits(reader, query)
  return paginate(reader, unitSummaries(reader, found), query, {
    ...unitOrder(query),
    counted: found,
    present: (unit): UnitSummary => unit,
  })
}

export function unitOrder({ sort, order }: { sort: UnitSort; order: SortOrder }): Order {
  return { by: [...sortKeys[sort], 'units.id'], order }
}

export function filteredUnits(reader: Reader, filters: Partial<Query<typeof listUnits>>) {
  const { projectId, type, floor, status, minPrice, maxPrice, q } = filters
  let found = visibleUnits(reader)
  if (projectId) found = found.where('units.projectId', '=', projectId)
  if (type) found = found.where(isAnyOf('units.type', type))
  if (floor) found = found.where(isAnyOf('units.floor', floor))
  if (status) found = found.where(sql<SqlBool>`${unitStatus(reader.now)} = any(${status})`)
  if (minPrice !== undefined) found = found.where('units.price', '>=', minPrice)
  if (maxPrice !== undefined) found = found.where('units.price', '<=', maxPrice)
  return q ? found.where(contains(sql.ref('units.lotSearch'), fold(q))) : found
}

/** Finds `A33`, and `A33 erdre` among the lots of that name. */
export function searchUnits(reader: Reader, typed: string, limit: number): Promise<UnitSummary[]> {
  const words = wordsOf(withoutTheWordLot(typed))
  const lot = sql.ref('units.lotSearch')
  return unitSummaries(reader)
    .where(({ or }) => or(words.map((word) => contains(lot, word))))
    .where(
      hasEveryWord(
        sql`${lot} || ' ' || (select search_text from projects where id = units.project_id)`,
        words,
      ),
    )
    .orderBy(isAnyOf('units.lotSearch', words), 'desc')
    .orderBy('units.lotSort')
    .orderBy('units.id')
    .limit(limit)
    .execute()
}

export function unitSummaries(reader: Reader, units = visibleUnits(reader)) {
  const { actor, now } = reader
  const saleInView = isTeam(actor)
    ? sql`true`
    : sql`exists (select from sales where id = units.sale_id and partner_id = ${actor.id})`
  return units
    .select(SUMMARY)
    .select([
      unitStatus(now).as('status'),
      sql<boolean>`coalesce(units.hold = 'pending' and ${saleInView}, false)`.as('reservationPending'),
    ])
}

const SUMMARY = [
  ...(['units.id', 'projectId', 'lot', 'building', 'type', 'floor', 'surfaceM2', 'outdoorM2'] as const),
  ...(['orientation', 'price', 'vatRate', 'homeId'] as const),
  isoTime('updatedAt').as('updatedAt'),
  sql<string>`(select name from projects where id = units.project_id)`.as('projectName'),
  // The file's id makes a replaced plan a new address.
  sql<string | null>`'/api/units/' || units.id || '/plan?v=' || plan_file_id`.as('planUrl'),
]
