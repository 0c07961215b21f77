import { isTeam } from '@crm/domain/accounts/roles'
import type { Query } from '@crm/domain/route'
import type { listSales, SaleSort } from '@crm/domain/sales/contract'
import { saleSteps } from '@crm/domain/sales/steps'
import { type Expression, sql, type SqlBool } from 'kysely'
import type { Reader } from '../../access/actor.ts'
import { paginate } from '../../platform/database/paginate.ts'
import { hasEveryWord, isAnyOf, rankIn } from '../../platform/database/sql.ts'
import { presentSummary, saleSummaries } from './summaries.ts'

export function findSales(reader: Reader, query: Query<typeof listSales>) {
  let found = saleSummaries(reader)
  if (query.step) found = found.where(isAnyOf('sales.step', query.step))
  if (query.projectId) found = found.where('sales.projectId', '=', query.projectId)
  if (query.contactId) found = found.where(boughtBy(query.contactId))
  if (query.owner === 'mine')
    found = found.where(sql<SqlBool>`${reader.actor.id} in (sales.user_id, sales.partner_id)`)
  if (query.q) found = found.where(hasEveryWord(searchedText(reader), query.q))
  return paginate(reader, found, query, {
    by: [...sortKeys[query.sort], 'sales.id'],
    order: query.order,
    present: (row) => presentSummary(reader, row),
  })
}

const sortKeys: Record<SaleSort, (string | Expression<unknown>)[]> = {
  createdAt: ['sales.createdAt'],
  netPrice: [sql`sales.price - sales.discount`],
  step: [rankIn('sales.step', saleSteps), 'sales.createdAt'],
}

function boughtBy(contactId: string) {
  return sql<SqlBool>`sales.id in (select sale_id from sale_buyers where contact_id = ${contactId})`
}

// Outside the team, a match on an e-mail or a phone would give away what the reader may not see.
function searchedText({ actor }: Reader) {
  const buyer = sql.ref(isTeam(actor) ? 'contacts.searchText' : 'contacts.sortName')
  return sql`concat_ws(' ', units.lot_key, (
    select string_agg(${buyer}, ' ') from sale_buyers join contacts on contacts.id = sale_buyers.contact_id
    where sale_buyers.sale_id = sales.id
  ))`
}
