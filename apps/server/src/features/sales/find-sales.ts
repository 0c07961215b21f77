import { isTeam } from '@crm/domain/accounts/roles'
import { contactSearchWords } from '@crm/domain/contacts/search'
import type { Query, SortOrder } from '@crm/domain/route'
import type { listSales, SaleSort } from '@crm/domain/sales/contract'
import { saleSteps } from '@crm/domain/sales/steps'
import { wordsOf } from '@crm/domain/search-text'
import { type Expression, sql, type SqlBool } from 'kysely'
import type { Reader } from '../../access/actor.ts'
import { visibleSales } from '../../access/scopes.ts'
import { type Order, paginate } from '../../platform/database/paginate.ts'
import { contains, isAnyOf, rankIn } from '../../platform/database/sql.ts'
import { presentSummary, saleSummaries } from './summaries.ts'

export function findSales(reader: Reader, query: Query<typeof listSales>) {
  const found = filteredSales(reader, query)
  return paginate(reader, saleSummaries(reader, found), query, {
    ...saleOrder(query),
    counted: found,
    scattered: Boolean(query.q),
    present: (row) => presentSummary(reader, row),
  })
}

export function saleOrder({ sort, order }: { sort: SaleSort; order: SortOrder }): Order {
  return { by: [...sortKeys[sort], 'sales.id'], order }
}

export function filteredSales(reader: Reader, query: Partial<Query<typeof listSales>>) {
  let found = visibleSales(reader)
  if (query.step) found = found.where(isAnyOf('sales.step', query.step))
  if (query.projectId) found = found.where('sales.projectId', '=', query.projectId)
  if (query.contactId) found = found.where(boughtBy(query.contactId))
  if (query.owner === 'mine')
    found = found.where(sql<SqlBool>`${reader.actor.id} in (sales.user_id, sales.partner_id)`)
  return query.q ? found.where(matches(reader, query.q)) : found
}

const sortKeys: Record<SaleSort, (string | Expression<unknown>)[]> = {
  createdAt: ['sales.createdAt'],
  netPrice: [sql`sales.price - sales.discount`],
  step: [rankIn('sales.step', saleSteps), 'sales.createdAt'],
}

function boughtBy(contactId: string) {
  return sql<SqlBool>`sales.id in (select sale_id from sale_buyers where contact_id = ${contactId})`
}

/** `01.02` may be a lot's number or the start of a phone's, so both readings are tried. */
function matches(reader: Reader, typed: string) {
  const readings = new Set([wordsOf(typed), contactSearchWords(typed)].map((words) => words.join(' ')))
  const hasEvery = (words: string) =>
    sql.join(
      words.split(' ').map((word) => namesLotOrBuyer(reader, word)),
      sql` and `,
    )
  return sql<SqlBool>`(${sql.join(Array.from(readings, hasEvery), sql` or `)})`
}

function namesLotOrBuyer({ actor }: Reader, word: string) {
  // On a contact that the reader may not open, a match on an e-mail or a phone would give it away.
  const inName = isTeam(actor)
    ? sql`true`
    : sql`(owner_id = ${actor.id} or ${contains(sql.ref('sortName'), word)})`
  return sql<SqlBool>`sales.id in (
    select sale_lines.sale_id from sale_lines join units on units.id = unit_id
    where units.org_id = ${actor.orgId} and ${contains(sql.ref('lotSearch'), word)}
    union all
    select sale_id from sale_buyers join contacts on contacts.id = contact_id
    where contacts.org_id = ${actor.orgId} and ${contains(sql.ref('searchText'), word)} and ${inName}
  )`
}
