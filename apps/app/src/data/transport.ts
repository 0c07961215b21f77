import { errorStatus, type Problem, Refusal } from '@crm/domain/errors'
import { MAX_UPLOAD_BYTES } from '@crm/domain/fields'
import { type Output, type Params, pathOf, type Route } from '@crm/domain/route'
import { parse as parseDisposition } from 'content-disposition'
import { createFetch, FetchError, ofetch } from 'ofetch'
import type { z } from 'zod'
import type { FetchedFile, PickedFile } from '../platform/files'
import { serverAddress } from '../platform/server-address'
import { fetchWithProgress } from '../platform/upload-fetch'
import { followServerClock } from './clock'

export type RouteInput<R extends Route> = (keyof Params<R> extends never
  ? { params?: undefined }
  : { params: Params<R> }) &
  (R['body'] extends z.ZodType ? { body: z.input<R['body']> } : { body?: undefined }) &
  (R['upload'] extends true ? { file: PickedFile } : { file?: undefined }) & {
    query?: z.input<R['query']>
    idempotencyKey?: string
    /** The tag of the answer that the caller has. If it still holds, the result is undefined. */
    etag?: string
    onProgress?: (share: number) => void
  }

export type RouteResult<R extends Route> = R['output'] extends 'file'
  ? FetchedFile
  : R['etag'] extends true
    ? { etag: string; data: Output<R> } | undefined
    : Output<R>

/** No answer came from the product's server. */
export class Unreachable extends Error {}

const ANSWER_TIMEOUT_MS = 30_000

interface Sending {
  token?: string
  /** By default, the app's own. */
  server?: string
  timeoutMs?: number
}

/** Sends one request. It throws a `Refusal` with the server's problem, or `Unreachable`. */
export async function send<R extends Route>(
  route: R,
  input: RouteInput<R>,
  { token, server = serverAddress(), timeoutMs = ANSWER_TIMEOUT_MS }: Sending = {},
): Promise<RouteResult<R>> {
  const isFile = route.output === 'file'
  const client =
    input.file && input.onProgress ? createFetch({ fetch: fetchWithProgress(input.onProgress) }) : ofetch
  const {
    _data: data,
    headers,
    status,
  } = await client
    .raw<unknown, 'json' | 'arrayBuffer'>(pathOf(route, input.params as Params<R>), {
      baseURL: server,
      method: route.method,
      query: Object.fromEntries(Object.entries(input.query ?? {}).filter(([, value]) => isSet(value))),
      body: input.file ? formOf(input.file) : (input.body as object | undefined),
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(input.idempotencyKey && { 'idempotency-key': input.idempotencyKey }),
        ...(input.etag && { 'if-none-match': input.etag }),
      },
      responseType: isFile ? 'arrayBuffer' : 'json',
      timeout: isFile || input.file ? undefined : timeoutMs,
      retry: false,
    })
    .catch((error: unknown) => {
      const problem = error instanceof FetchError && problemOf(error)
      // Without its database the server is as good as away, and a write may or may not have gone through.
      throw problem && problem.code !== 'unavailable'
        ? new Refusal(problem)
        : new Unreachable('The server did not answer', { cause: error })
    })
  followServerClock(headers.get('date'))
  // A hotel's sign-in page answers any address with success.
  if (route.output && !isFile && status !== 304 && typeof data !== 'object')
    throw new Unreachable('Something else answered')
  if (route.etag) return (status === 304 ? undefined : { etag: headers.get('etag'), data }) as RouteResult<R>
  if (!isFile) return data as RouteResult<R>

  const { filename = 'document' } = parseDisposition(
    headers.get('content-disposition') ?? 'inline',
  ).parameters
  return { name: filename, contentType: headers.get('content-type'), content: data } as RouteResult<R>
}

export function isRefusal<Code extends Problem['code']>(
  error: unknown,
  code: Code,
): error is Refusal & { problem: Problem<Code> } {
  return error instanceof Refusal && error.problem.code === code
}

function isSet(filter: unknown): boolean {
  return (
    filter !== undefined &&
    filter !== null &&
    filter !== '' &&
    !(Array.isArray(filter) && filter.length === 0)
  )
}

function formOf({ name, bytes, content }: PickedFile): FormData {
  if (bytes > MAX_UPLOAD_BYTES) throw new Refusal({ code: 'too_large', maxBytes: MAX_UPLOAD_BYTES })
  const form = new FormData()
  form.append('file', content, name)
  return form
}

// A proxy's error page is not one of our problems.
function problemOf({ response, data }: FetchError<unknown>): Problem | undefined {
  if (!response?.headers.get('content-type')?.includes('problem+json')) return undefined
  const problem = (data instanceof ArrayBuffer ? JSON.parse(new TextDecoder().decode(data)) : data) as Problem
  return problem.code in errorStatus ? problem : { code: 'internal_error' }
}
