import { withoutTheWordLot } from '@crm/domain/search-text'
import { RESULTS_OF_A_KIND as limit, search } from '@crm/domain/search/contract'
import { findContacts } from '../features/contacts/queries.ts'
import { findSales } from '../features/sales/find-sales.ts'
import { searchUnits } from '../features/stock/find-units.ts'
import { findProjects } from '../features/stock/project-queries.ts'
import { read } from '../http/endpoint.ts'

/** Each kind is found as its own list finds it, so the scopes are the same. */
export const searchEndpoint = read(search, async (context, { query: { q } }) => {
  const [units, contacts, sales, projects] = await Promise.all([
    searchUnits(context, q, limit),
    findContacts(context, { q, limit, owner: 'all', sort: 'name', order: 'asc' }),
    findSales(context, { q: withoutTheWordLot(q), limit, owner: 'all', sort: 'createdAt', order: 'desc' }),
    findProjects(context, { q, limit }),
  ])
  return { units, contacts: contacts.items, sales: sales.items, projects: projects.items }
})
