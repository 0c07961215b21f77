import { z } from 'zod'
import { ADMINS, SELLERS } from '../accounts/roles.ts'
import { defineRoute } from '../route.ts'
import { contactColumns, gridColumns } from './columns.ts'
import { lineErrorCodes } from './line-errors.ts'

export const MAX_ROWS = 50_000
export const MAX_COLUMNS = 200
export const MAX_UNPACKED_BYTES = 100 * 1024 * 1024
/** An answer lists this many errors, and as many lines of each other kind. Its counts are whole. */
export const MAX_LISTED = 200

const flag = z.preprocess((given: boolean) => String(given), z.stringbool()).optional()

function importQuery<const Column extends string>(columns: readonly Column[]) {
  return z.object({
    dryRun: flag,
    /** Leaves out the lines that are wrong, and lists them, in place of refusing the file. */
    skipInvalid: flag,
    /** What each of the answer's `columns` holds, in their order, with `-` for one to leave out. */
    columns: z
      .preprocess(
        (given: (Column | '-')[]) => String(given).split(','),
        z.array(z.enum([...columns, '-'])).max(MAX_COLUMNS),
      )
      .optional(),
    /** Answers `date_order_unclear`. */
    monthFirst: flag,
    /** The preview's. If the import would now do anything else, the answer is `import_changed`. */
    digest: z.string().max(64).optional(),
  })
}

const place = { sheet: z.string().nullable(), line: z.int() }
const value = z.union([z.string(), z.number(), z.null()])
export type ImportValue = z.output<typeof value>

const plannedLine = z.object({
  ...place,
  /** The lot number, or the contact's name. */
  name: z.string(),
  /** Values are as the API gives them elsewhere: cents, days and codes. */
  changes: z.array(z.object({ field: z.string(), from: value, to: value })),
})
export type PlannedLine = z.output<typeof plannedLine>

const importResult = z.object({
  created: z.int(),
  updated: z.int(),
  unchanged: z.int(),
  invalid: z.int(),
  /** The running sales among the created and updated lines. */
  sales: z.int(),
  columns: z.array(z.object({ heading: z.string(), sample: z.string(), field: z.string().nullable() })),
  creations: z.array(plannedLine),
  updates: z.array(plannedLine),
  errors: z.array(
    z.object({
      ...place,
      column: z.string(),
      field: z.string().nullable(),
      code: z.enum(lineErrorCodes),
      value: z.string(),
      name: z.string().optional(),
      otherLine: z.int().optional(),
    }),
  ),
  /** Every code among the errors, listed or not. */
  errorCodes: z.array(z.enum(lineErrorCodes)),
  /** What was taken for a subtotal or a remark, and sheets that hold no such table. */
  ignored: z.array(z.object({ ...place, text: z.string() })),
  digest: z.string(),
})
export type ImportResult = z.output<typeof importResult>

const importing = {
  method: 'POST',
  upload: true,
  output: importResult,
  errors: ['import_invalid', 'import_changed', 'import_unreadable', 'too_many_rows', 'unpacked_too_large'],
} as const

export const importGrid = defineRoute({
  ...importing,
  path: '/projects/:id/units/import',
  summary:
    'Create and update units, and their running sales, from an .xlsx or CSV price grid, all or nothing',
  access: ADMINS,
  query: importQuery(gridColumns).extend({
    /** Answers `held_unit_repriced`. Running options and sales keep their own prices. */
    repriceHeld: flag,
  }),
})

export const importContacts = defineRoute({
  ...importing,
  path: '/contacts/import',
  summary: 'Create and update contacts from an .xlsx, CSV or vCard file, all or nothing',
  access: SELLERS,
  query: importQuery(contactColumns),
})
