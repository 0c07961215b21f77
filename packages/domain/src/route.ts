import { z } from 'zod'
import type { Role } from './accounts/roles.ts'
import type { ErrorCode } from './errors.ts'
import { text } from './fields.ts'
import type { KeyScope } from './integrations/contract.ts'

/**
 * The one declaration of an HTTP route. Validation, OpenAPI, the app's typed client, its forms and the
 * access test are all made from it.
 */
export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'
  /** Under `/api`. Each `:name` is a record's id. */
  path: string
  summary: string
  /** The roles that may call it. Which records they reach is decided by the server's scopes. */
  access: 'public' | readonly Role[]
  /** For a public route that takes an API key with this scope in place of a session. */
  keyScope?: KeyScope
  query?: z.ZodType
  body?: z.ZodType
  /** Takes one multipart file, in the field `file`. */
  upload?: true
  /** A JSON schema, or `file` for a download. Without it the answer is 204. */
  output?: z.ZodType | 'file'
  /** Answers 201 and honours `Idempotency-Key`. */
  creates?: true
  /** Answers with an `ETag`, and with 304 when `If-None-Match` still holds. */
  etag?: true
  /** Takes a secret that could be guessed, so failures are counted and then refused for a while. */
  guessable?: true
  /** The refusals particular to this route. */
  errors?: readonly ErrorCode[]
}

export function defineRoute<const R extends Route>(route: R): R {
  return route
}

type ParamName<Path extends string> = Path extends `${string}:${infer Name}/${infer Rest}`
  ? Name | ParamName<Rest>
  : Path extends `${string}:${infer Name}`
    ? Name
    : never

export type Params<R extends Route> = Record<ParamName<R['path']>, string>
export type Query<R extends Route> = z.output<R['query']>
export type Body<R extends Route> = z.output<R['body']>
export type Output<R extends Route> = R['output'] extends z.ZodType ? z.output<R['output']> : void

const PARAM = /:(\w+)/g

export function paramNames(route: Route): string[] {
  return Array.from(route.path.matchAll(PARAM), ([param]) => param.slice(1))
}

export function pathOf<R extends Route>(route: R, params?: Params<R>): string {
  const values: Record<string, string> = params ?? {}
  return `/api${route.path.replace(PARAM, (_, name: string) => encodeURIComponent(values[name] ?? ''))}`
}

export const MAX_PAGE_SIZE = 200
export const MAX_TOTAL = 10_000

export const pageQuery = z.object({
  limit: z.coerce.number<number>().int().min(1).max(MAX_PAGE_SIZE).default(50),
  cursor: z.string().max(1000).optional(),
  q: text(200).optional(),
})
export type PageQuery = z.output<typeof pageQuery>

export interface Page<Item> {
  items: Item[]
  total: number
  totalCapped: boolean
  nextCursor: string | null
}

export function pageOf<Item extends z.ZodType>(item: Item) {
  return z.object({
    items: z.array(item),
    total: z.int(),
    totalCapped: z.boolean(),
    nextCursor: z.string().nullable(),
  })
}

/** A filter with one value or several: `type=T2`, `type=T2,T3` or `type=T2&type=T3`. */
export function anyOf<Value extends z.ZodType>(value: Value) {
  return z.preprocess(
    (given: z.input<Value>[]) => [given].flat().flatMap((part) => String(part).split(',')),
    z.array(value).max(100),
  )
}

export const sortOrder = z.enum(['asc', 'desc'])
export type SortOrder = z.output<typeof sortOrder>
