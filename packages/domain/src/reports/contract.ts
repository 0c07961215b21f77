import { z } from 'zod'
import { TEAM } from '../accounts/roles.ts'
import { day, id, language, named } from '../fields.ts'
import { defineRoute } from '../route.ts'
import { cancelReasons } from '../sales/steps.ts'
import { channels } from './filters.ts'
import { presaleRisks } from './presales.ts'

/** `amount` is the net price with VAT. */
const figure = z.object({ count: z.int(), amount: z.int(), beforeVat: z.int() })
export type Figure = z.output<typeof figure>

const results = z.object({
  reservations: figure,
  cancellations: figure,
  netReservations: figure,
  deeds: figure,
})
export type Results = z.output<typeof results>

const report = results.extend({
  cancellationsByReason: z.array(figure.extend({ reason: z.enum(cancelReasons) })),
  /** Of the homes reserved, with their annexes' prices. */
  averagePricePerM2: z.int().nullable(),
  averageDiscountPercent: z.number().nullable(),
  /** Of the contacts added in the period, how many have ever got that far. */
  conversion: z.object({ contacts: z.int(), options: z.int(), reservations: z.int(), deeds: z.int() }),
  /** Today's unsold homes, and how long they would last at the period's net pace. */
  stock: z.object({ homes: z.int(), months: z.number().nullable() }),
  byMonth: z.array(results.extend({ month: z.string() })),
  byProject: z.array(results.extend(named.shape)),
  /** Direct sales, by their owner. */
  bySalesperson: z.array(results.extend(named.shape)),
  byPartner: z.array(results.extend(named.shape)),
})
export type SalesReport = z.output<typeof report>

export const getSalesReport = defineRoute({
  method: 'GET',
  path: '/reports/sales',
  summary: 'Report on the sales between two of the organization’s days, both included',
  access: TEAM,
  query: z
    .object({ from: day, to: day, projectId: id.optional(), channel: z.enum(channels).optional() })
    .refine(({ from, to }) => from <= to, { path: ['to'], message: 'date_too_early' }),
  output: report,
})

const share = z.object({ count: z.int(), amount: z.int(), percent: z.number() })

const presales = z.object({
  on: day,
  threshold: z.int().nullable(),
  /** What was sold at its net price, and the rest at its list price of that day. With VAT. */
  value: z.int(),
  sold: share,
  deeded: share,
  secured: share,
  atRisk: share,
  sales: z.array(
    z.object({
      saleId: id,
      lots: z.string(),
      amount: z.int(),
      approvedOn: day,
      standing: z.enum(['deeded', 'secured', 'atRisk']),
      risks: z.array(z.enum(presaleRisks)),
    }),
  ),
})
export type Presales = z.output<typeof presales>

const asOf = z.object({ on: day.optional() })

export const getPresales = defineRoute({
  method: 'GET',
  path: '/projects/:id/presales',
  summary: 'Read a project’s pre-sale rate as it stood on a day, by default today',
  access: TEAM,
  query: asOf,
  output: presales,
})

export const exportPresales = defineRoute({
  method: 'GET',
  path: '/projects/:id/presales/export',
  summary: 'Export it for the bank: one page as a PDF, or each sale as a workbook. Neither names a buyer',
  access: TEAM,
  query: asOf.extend({ format: z.enum(['pdf', 'xlsx']).default('pdf'), language: language.optional() }),
  output: 'file',
  errors: ['text_not_printable'],
})
