import { SELLERS } from '../accounts/roles.ts'
import { listContacts } from '../contacts/contract.ts'
import { defineRoute } from '../route.ts'
import { listSales } from '../sales/contract.ts'
import { listUnits } from '../stock/unit-contract.ts'
import { exportQuery } from './export-query.ts'

const PAGING = { limit: true, cursor: true } as const
const exporting = { method: 'GET', access: SELLERS, output: 'file', errors: ['too_many_rows'] } as const

export const exportUnits = defineRoute({
  ...exporting,
  path: '/units/export',
  summary: 'Export the stock that these filters find, as a grid that can be imported again',
  query: listUnits.query.omit(PAGING).extend(exportQuery.shape),
})

export const exportContacts = defineRoute({
  ...exporting,
  path: '/contacts/export',
  summary: 'Export the contacts that these filters find',
  query: listContacts.query.omit(PAGING).extend(exportQuery.shape),
})

export const exportSales = defineRoute({
  ...exporting,
  path: '/sales/export',
  summary: 'Export the sales that these filters find',
  query: listSales.query.omit(PAGING).extend(exportQuery.shape),
})
