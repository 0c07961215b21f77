import { z } from 'zod'
import { MAX_CENTS } from './money.ts'

/** Why a field is wrong. The app words each one in the reader's language. */
const fieldErrorCodes = [
  'required',
  'invalid',
  'too_short',
  'too_long',
  'too_small',
  'too_large',
  'email_invalid',
  'phone_invalid',
  'email_or_phone_required',
  'siren_invalid',
  'iban_invalid',
  'time_zone_invalid',
  'date_in_past',
  'date_in_future',
  'date_too_early',
  'repeated',
] as const

export interface FieldError {
  /** The path in the body or query, such as `buyerContactIds.0`. */
  field: string
  code: (typeof fieldErrorCodes)[number]
  /** The bound that was passed, for the `too_` codes. */
  limit?: number
}

export function toFieldError(issue: z.core.$ZodIssue): FieldError {
  const field = issue.path.join('.')
  const named = fieldErrorCodes.find((code) => code === issue.message)
  if (named) return { field, code: named }
  if (issue.code === 'too_big') {
    return { field, code: issue.origin === 'string' ? 'too_long' : 'too_large', limit: Number(issue.maximum) }
  }
  if (issue.code === 'too_small') {
    const limit = Number(issue.minimum)
    if (issue.origin === 'number') return { field, code: 'too_small', limit }
    return limit === 1 ? { field, code: 'required' } : { field, code: 'too_short', limit }
  }
  return { field, code: 'invalid' }
}

/** Given to zod when parsing, so that a blank is told apart from a wrong value. */
export const parseOptions: z.core.ParseContext<z.core.$ZodIssue> = {
  error: ({ input }) => (input === undefined || input === null || input === '' ? 'required' : undefined),
}

// PostgreSQL stores neither NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\p{Surrogate}]/u

export const text = (maxLength: number) =>
  z
    .string()
    .trim()
    .normalize()
    .max(maxLength)
    .refine((value) => !UNSTORABLE.test(value), 'invalid')

export const requiredText = (maxLength: number) => text(maxLength).min(1)

/** A field that may be left out, or cleared with null or a blank string. */
export function optional<Schema extends z.ZodType>(schema: Schema) {
  return z
    .preprocess(
      (value: z.input<Schema> | null) => (typeof value === 'string' && value.trim() === '' ? null : value),
      schema.nullable(),
    )
    .optional()
}

export const id = z.guid().toLowerCase()
export const ids = (maxCount: number) =>
  z
    .array(id)
    .max(maxCount)
    .refine((values) => new Set(values).size === values.length, 'repeated')

export const email = z.string().trim().toLowerCase().min(1).max(254).regex(z.regexes.email, 'email_invalid')
export const cents = z.int().min(0).max(MAX_CENTS)
export const day = z.iso.date().refine((value) => value >= '1900' && value < '2200', 'invalid')
/** `14:30`, in the organization's time zone. */
export const clockTime = z.iso.time({ precision: -1 })
export const instant = z.iso.datetime()
export const language = z.enum(['fr', 'en'])
export type Language = z.output<typeof language>

/** The record's version that an edit was made from. A stale one is refused. */
export const version = z.int32().min(1).optional()

export const named = z.object({ id, name: z.string() })
export type Named = z.output<typeof named>

export const MAX_JSON_BYTES = 1024 * 1024
export const MAX_UPLOAD_BYTES = 25 * 1024 * 1024

export const PDF = 'application/pdf'
export const PDF_OR_PICTURE = [PDF, 'image/png', 'image/jpeg', 'image/webp']

export const PLAIN_TEXT = 'text/plain'
