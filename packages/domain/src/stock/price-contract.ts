import { z } from 'zod'
import { ADMINS, SELLERS } from '../accounts/roles.ts'
import { ids, language, optional, text } from '../fields.ts'
import { MAX_CENTS } from '../money.ts'
import { defineRoute } from '../route.ts'
import { roundings } from './prices.ts'

export const MAX_UNITS_AT_ONCE = 10_000

const unitIds = ids(MAX_UNITS_AT_ONCE).min(1)

export const changePrices = defineRoute({
  method: 'POST',
  path: '/units/prices',
  summary: 'Raise or lower the prices of units that nothing holds, all or none',
  access: ADMINS,
  body: z
    .object({
      unitIds,
      by: z.enum(['amount', 'percent']),
      value: z.number().min(-MAX_CENTS).max(MAX_CENTS).multipleOf(0.01),
      roundTo: z.literal(roundings).default(1),
      /** The sum of the prices that the user was shown. It also keeps a retry from applying twice. */
      expectedTotal: z.int().optional(),
    })
    .refine(({ by, value }) => (by === 'amount' ? Number.isInteger(value) : Math.abs(value) <= 100), {
      path: ['value'],
      message: 'invalid',
    }),
  errors: ['units_held', 'prices_out_of_range', 'stale_version'],
})

export const withholdUnits = defineRoute({
  method: 'POST',
  path: '/units/withholding',
  summary: 'Withhold units from sale, or put them back. Attached annexes follow their home',
  access: ADMINS,
  body: z.object({ unitIds, withheld: z.boolean(), reason: optional(text(200)) }),
  errors: ['units_held', 'unit_attached_to_home'],
})

const inLanguage = z.object({ language: language.optional() })

export const getPriceList = defineRoute({
  method: 'GET',
  path: '/projects/:id/price-list',
  summary: 'Print a project’s available units as a PDF',
  access: SELLERS,
  query: inLanguage,
  output: 'file',
  errors: ['text_not_printable'],
})

export const getUnitSheet = defineRoute({
  method: 'GET',
  path: '/units/:id/sheet',
  summary: 'Print a unit on one page, with its plan, to hand to a buyer',
  access: SELLERS,
  query: inLanguage,
  output: 'file',
  errors: ['text_not_printable'],
})
