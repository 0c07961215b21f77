import { Refusal } from '@crm/domain/errors'
import { parseOptions, toFieldError } from '@crm/domain/fields'
import type { FastifySchemaCompiler } from 'fastify'
import type { z } from 'zod'

const WRONG_SHAPE = new Set(['invalid_type', 'invalid_value', 'invalid_union'])

export const validatorCompiler: FastifySchemaCompiler<z.ZodType> =
  ({ schema, httpPart }) =>
  (input: unknown) => {
    // A request with no body is one whose fields were all left out.
    const { data, error } = schema.safeParse(input ?? {}, parseOptions)
    if (!error) return { value: data }
    return { error: httpPart === 'params' ? new Refusal({ code: 'not_found' }) : refusalOf(error) }
  }

/** Checks a record, such as one merged with an edit, against rules that span its fields. */
export function validate<Schema extends z.ZodType>(schema: Schema, input: z.input<Schema>): void {
  const { error } = schema.safeParse(input, parseOptions)
  if (error) throw refusalOf(error)
}

// 400 when the request has the wrong shape, 422 when a value of the right type breaks a rule.
function refusalOf({ issues }: z.ZodError): Refusal {
  const code = issues.some((issue) => WRONG_SHAPE.has(issue.code)) ? 'malformed_request' : 'invalid_fields'
  return new Refusal({ code, errors: issues.slice(0, 50).map(toFieldError) })
}
