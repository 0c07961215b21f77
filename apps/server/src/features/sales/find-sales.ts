import type { Query, SortOrder } from '@crm/domain/route'
import type { listSales, SaleSort } from '@crm/domain/sales/contract'
import { saleSteps } from '@crm/domain/sales/steps'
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
  let found = visibleSales(reader)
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

function boughtBy(contactId: string) {
  return sql<SqlBool>`sales.id in (select sale_id from sale_buyers where contact_id = ${contactId})`
}
