import { type ErrorCode, Refusal } from '@crm/domain/errors'
import { type FieldError, parseOptions, toFieldError } from '@crm/domain/fields'
import type { Route } from '@crm/domain/route'
import { toNestErrors } from '@hookform/resolvers'
import { useEffect, useEffectEvent, useRef, useState } from 'react'
import { type DefaultValues, type FieldValues, type Path, type Resolver, useForm } from 'react-hook-form'
import type { z } from 'zod'
import { useWrite } from './actions'
import { errorText } from './error-text'
import { fieldErrorText } from './field-error-text'
import { useResumedValues } from './resumed-values'
import { isRefusal, type RouteInput, type RouteResult } from './transport'

type RouteWithBody = Route & { body: z.ZodType<FieldValues, FieldValues> }
export type FormValues<R extends RouteWithBody> = z.input<R['body']>

interface FormOptions<R extends RouteWithBody> {
  params?: RouteInput<R>['params']
  /** For an edit, make these from the latest record, with its `version`. */
  defaultValues: DefaultValues<FormValues<R>>
  /** A stricter schema than the route's, for rules that the server applies to the merged record. */
  schema?: z.ZodType
  /** Refusals that belong under a field. Any other is the form's `failure`. */
  fieldOf?: Partial<Record<ErrorCode, Path<FormValues<R>>>>
  /** For a long form with no secret: what is typed outlives an interruption. */
  resumable?: true
  onDone: (result: RouteResult<R>) => void
}

/** A form for a route: checked by the route's own schema, with the server's refusals under their fields. */
export function useRouteForm<R extends RouteWithBody>(route: R, options: FormOptions<R>) {
  const { params, defaultValues, schema = route.body, fieldOf } = options
  const form = useForm<FormValues<R>>({ defaultValues, resolver: resolverOf(schema), mode: 'onTouched' })
  const { send } = useWrite(route)
  const [error, setError] = useState<unknown>(null)
  const [done, setDone] = useState<{ result: RouteResult<R> } | null>(null)
  const sending = useRef(false)
  const { isDirty, isSubmitting } = form.formState
  useResumedValues(form, options.resumable && JSON.stringify([route.method, route.path, params]))

  // Called after the render in which the form stops being unsaved, so that it can navigate away.
  const finish = useEffectEvent((result: RouteResult<R>) => options.onDone(result))
  useEffect(() => {
    if (done) finish(done.result)
  }, [done])
  // A form that is reset after saving can be used again.
  useEffect(() => {
    if (done && !isDirty) setDone(null)
  }, [done, isDirty])

  // After a stale edit, the colleague's changes come in around what this user typed.
  const rebase = useEffectEvent(() => form.reset(defaultValues, { keepDirtyValues: true }))
  const latestVersion: unknown = isRefusal(error, 'stale_version') && defaultValues.version
  useEffect(() => {
    if (latestVersion) rebase()
  }, [latestVersion])

  async function save(body: FormValues<R>) {
    setError(null)
    try {
      setDone({ result: await send({ params, body } as unknown as RouteInput<R>) })
    } catch (failure) {
      const placed = placeUnderFields(failure, fieldOf).filter(({ field }) => field in body)
      for (const { field, message } of placed)
        form.setError(field as Path<FormValues<R>>, { message }, { shouldFocus: true })
      if (placed.length === 0) setError(failure)
    }
  }

  function submit() {
    if (sending.current) return
    sending.current = true
    void form
      .handleSubmit(save)()
      .finally(() => (sending.current = false))
  }

  return {
    ...form,
    submit,
    pending: isSubmitting,
    unsaved: isDirty && !done,
    error,
    failure: error ? errorText(error) : null,
  }
}

/** Checks with a contract's schema, and keeps the values as typed: the server does the normalizing. */
function resolverOf<Values extends FieldValues>(schema: z.ZodType): Resolver<Values> {
  return (values, _context, options) => {
    const { error } = schema.safeParse(values, parseOptions)
    if (!error) return { values, errors: {} }
    const faults = error.issues.map(toFieldError).reverse()
    const errors = faults.map(
      (fault) => [fault.field, { type: fault.code, message: fieldErrorText(fault) }] as const,
    )
    return { values: {}, errors: toNestErrors(Object.fromEntries(errors), options) }
  }
}

function placeUnderFields(error: unknown, fieldOf: Partial<Record<ErrorCode, string>> = {}) {
  if (!(error instanceof Refusal)) return []
  const { problem } = error
  const field = fieldOf[problem.code]
  if (field) return [{ field, message: errorText(error) }]
  const faults: FieldError[] = 'errors' in problem && problem.code !== 'import_invalid' ? problem.errors : []
  return faults.map((fault) => ({ field: fault.field, message: fieldErrorText(fault) }))
}
