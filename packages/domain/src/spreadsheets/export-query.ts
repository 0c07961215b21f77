import { z } from 'zod'
import { language } from '../fields.ts'

export const exportQuery = z.object({
  format: z.enum(['xlsx', 'csv']).default('xlsx'),
  /** Of the headings, and of a CSV's separator, numbers and dates. By default the user's. */
  language: language.optional(),
})
export type ExportQuery = z.output<typeof exportQuery>
