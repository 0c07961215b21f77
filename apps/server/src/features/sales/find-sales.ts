import { addToDay, type Day } from '@crm/domain/calendar'
import type { ReportedEvent } from '@crm/domain/reports/filters'
import type { Query, SortOrder } from '@crm/domain/route'
import type { listSales, SaleSort } from '@crm/domain/sales/contract'
import { saleSteps } from '@crm/domain/sales/steps'
import { endOfDay } from '@crm/domain/wall-clock'
import { type Expression, sql, type SqlBool } from 'kysely'
import type { Reader } from '../../access/actor.ts'
import { dealMatches } from '../../access/deal-search.ts'
import { visibleSales } from '../../access/scopes.ts'
import { type Order, paginate } from '../../platform/database/paginate.ts'
import { isAnyOf, rankIn } from '../../platform/database/sql.ts'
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
  const { userId, partnerId, reason, channel, event, from, to, ofNewContacts } = query
  let found = visibleSales(reader).where(({ and }) =>
    and({ 'sales.userId': userId, 'sales.partnerId': partnerId, cancelReason: reason }),
  )
  if (channel) found = found.where('sales.partnerId', channel === 'direct' ? 'is' : 'is not', null)
  if (event) found = found.where(isBetween(dayOfEvent[event], ofNewContacts ? {} : { from, to }))
  if (ofNewContacts)
    found = found.where(
      sql<SqlBool>`sales.id in (select sale_id from sale_buyers join contacts on contacts.id = contact_id where ${addedBetween(reader, query)})`,
    )
  if (query.step) found = found.where(isAnyOf('sales.step', query.step))
  if (query.projectId) found = found.where('sales.projectId', '=', query.projectId)
  if (query.contactId) found = found.where(boughtBy(query.contactId))
  if (query.owner === 'mine')
    found = found.where(sql<SqlBool>`${reader.actor.id} in (sales.user_id, sales.partner_id)`)
  return query.q ? found.where(dealMatches(reader, 'sales', query.q)) : found
}

const sortKeys: Record<SaleSort, (string | Expression<unknown>)[]> = {
  createdAt: ['sales.createdAt'],
  netPrice: [sql`sales.price - sales.discount`],
  step: [rankIn('sales.step', saleSteps), 'sales.createdAt'],
}

export const dayOfEvent: Record<ReportedEvent, Expression<Day | null>> = {
  reservation: sql`approved_on`,
  cancellation: sql`case when step = 'cancelled' and approved_on is not null then step_on end`,
  deed: sql`deed_on`,
}

const ALL_TIME = { from: '1900-01-01', to: '2199-12-31' }

function isBetween(day: Expression<Day | null>, { from = ALL_TIME.from, to = ALL_TIME.to }) {
  return sql<SqlBool>`${day} between ${from} and ${to}`
}

/** To use beside `contacts`. The days are the organization's. */
export function addedBetween({ actor: { org } }: Reader, { from = ALL_TIME.from, to = ALL_TIME.to }) {
  return sql<SqlBool>`contacts.created_at > ${endOfDay(addToDay(from, { days: -1 }), org.timeZone)} and contacts.created_at <= ${endOfDay(to, org.timeZone)}`
}

function boughtBy(contactId: string) {
  return sql<SqlBool>`sales.id in (select sale_id from sale_buyers where contact_id = ${contactId})`
}
