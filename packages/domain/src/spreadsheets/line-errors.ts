import type { z } from 'zod'
import { type FieldError, toFieldError } from '../fields.ts'

/** Why a line of a file cannot be imported. The app words each one in the reader's language. */
export const lineErrorCodes = [
  'column_missing',
  'column_ambiguous',
  'quote_unclosed',
  'too_many_cells',
  'card_unreadable',
  'required',
  'invalid',
  'too_long',
  'out_of_range',
  'repeated',
  'differs_from_other_line',
  'number_ambiguous',
  'changed_by_excel',
  'date_order_unclear',
  'date_in_future',
  'dates_out_of_order',
  'price_too_low',
  'vat_rate_missing',
  'email_or_phone_required',
  'other_project',
  'home_unknown',
  'unit_has_history',
  'seems_taken',
  'unit_held',
  'held_unit_repriced',
  'sale_cancelled',
  'buyer_email_changed',
  'contact_of_partner',
] as const
export type LineErrorCode = (typeof lineErrorCodes)[number]

export interface LineError {
  /** Null unless the file has several sheets. */
  sheet: string | null
  /** The row's number, as a spreadsheet shows it. */
  line: number
  /** The heading as the file spells it, or the field's name if it has no such column. */
  column: string
  field: string | null
  code: LineErrorCode
  /** The cell, when it could not be read. */
  value: string
  /** The lot number or the contact's name, when the line was read and then refused. */
  name?: string
  otherLine?: number
}

const CODES: Partial<Record<FieldError['code'], LineErrorCode>> = {
  required: 'required',
  too_long: 'too_long',
  too_small: 'out_of_range',
  too_large: 'out_of_range',
}

/** A form's faults, as a line's. */
export function faultsOf(error: z.ZodError | undefined): { field: string; code: LineErrorCode }[] {
  return (error?.issues ?? [])
    .map(toFieldError)
    .map(({ field, code }) => ({ field, code: CODES[code] ?? 'invalid' }))
}
