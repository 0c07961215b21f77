import { z } from 'zod'
import { SELLERS } from '../accounts/roles.ts'
import { listContacts } from '../contacts/contract.ts'
import { language } from '../fields.ts'
import { defineRoute } from '../route.ts'
import { listSales } from '../sales/contract.ts'
import { listUnits } from '../stock/unit-contract.ts'

const exportQuery = z.object({
  format: z.enum(['xlsx', 'csv']).default('xlsx'),
  /** Of the headings, and of a CSV's separator, numbers and dates. By default the user's. */
  language: language.optional(),
})
export type ExportQuery = z.output<typeof exportQuery>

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
