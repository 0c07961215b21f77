import { isTeam } from '@crm/domain/accounts/roles'
import type { Query, SortOrder } from '@crm/domain/route'
import { fold, withoutTheWordLot, wordsOf } from '@crm/domain/search-text'
import type { listUnits, UnitSort, UnitSummary } from '@crm/domain/stock/unit-contract'
import { unitTypes } from '@crm/domain/stock/units'
import { type Expression, sql, type SqlBool } from 'kysely'
import type { Reader } from '../../access/actor.ts'
import { visibleProjects, visibleUnits } from '../../access/scopes.ts'
import { unitStatus } from '../../access/statuses.ts'
import { type Order, paginate, sorted } from '../../platform/database/paginate.ts'
import { contains, isAnyOf, isoTime, rankIn } from '../../platform/database/sql.ts'
import { isAllotted } from './allotment.ts'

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
    scattered: Boolean(query.q) && !query.projectId,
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
  const text = withoutTheWordLot(typed)
  // The pairs of a phone number are not so many lots.
  const words = /^[\d\s]+$/.test(text) ? [text] : wordsOf(text)
  // A letter or two is the start of a lot, which has an index.
  const inLot = (word: string) =>
    /^\D{1,2}$/.test(word)
      ? sql<SqlBool>`starts_with(lot_sort, ${word})`
      : contains(sql.ref('lotSearch'), word)
  const inProject = (word: string) =>
    sql<SqlBool>`project_id = any(array${visibleProjects(reader)
      .select('id')
      .where(contains(sql.ref('searchText'), word))})`
  const exactFirst: Order = { by: [sql`not ${isAnyOf('lotSearch', words)}`, 'lotSort', 'id'], order: 'asc' }
  const found = visibleUnits(reader)
    .select('id')
    .where(({ or, and }) =>
      and([or(words.map(inLot)), ...words.map((word) => or([inLot(word), inProject(word)]))]),
    )
  const best = sorted(found, exactFirst).limit(sql.lit(limit))
  return sorted(unitSummaries(reader).where('id', 'in', best), exactFirst).execute()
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
      isAllotted(now).as('allotted'),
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
