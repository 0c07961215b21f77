import type { Role } from '@crm/domain/accounts/roles'
import { Refusal } from '@crm/domain/errors'
import type { Body, Output, Params, Query, Route } from '@crm/domain/route'
import type { FastifyReply, FastifyRequest } from 'fastify'
import type { Context, Tx } from '../access/actor.ts'
import type { FileKey } from '../platform/file-store.ts'
import type { Download, Upload } from '../platform/files.ts'
import type { Runtime } from '../platform/runtime.ts'
import { transact } from '../platform/work.ts'
import { contextOf } from './authenticate.ts'
import { idempotencyOf } from './idempotency.ts'
import { readUpload } from './upload.ts'

/** A route with the code that answers it. */
export interface Endpoint {
  route: Route
  /** It changes nothing, whatever its method. */
  reads?: true
  answer: (exchange: Exchange) => Promise<unknown>
}

export interface Exchange {
  runtime: Runtime
  request: FastifyRequest
  reply: FastifyReply
}

export interface Input<R extends Route> {
  params: Params<R>
  query: Query<R>
  body: Body<R>
  /** Read only by whatever keeps it as evidence. */
  caller: { ip: string }
  file: R['upload'] extends true ? Upload : undefined
}

type Answer<R extends Route> = R['output'] extends 'file' ? Download : Output<R>
type SignedInRoute = Route & { access: readonly Role[] }

/** A route that changes nothing. */
export function read<R extends SignedInRoute>(
  route: R,
  handler: (context: Context, input: Input<R>) => Promise<Answer<R>>,
): Endpoint {
  return {
    route,
    reads: true,
    answer: async (exchange) => handler(contextOf(exchange), await inputOf(route, exchange)),
  }
}

type Write<R extends Route, Prepared> = {
  /** Slow work that no transaction should wait for: rendering a PDF, storing a file, hashing. */
  prepare?: (context: Context, input: Input<R>) => Promise<Prepared>
  /** Runs in one transaction, and gives the id of the record to answer with. */
  change: (tx: Tx, input: Input<R>, prepared: Prepared) => Promise<R extends Answering ? string : unknown>
  present?: (context: Context, id: string) => Promise<Answer<R>>
} & (R extends Answering ? { present: unknown } : unknown)

type Answering = { output: unknown }

/** The one path of every write: prepare, change in a transaction, present. */
export function write<R extends SignedInRoute, Prepared = undefined>(
  route: R,
  steps: Write<R, Prepared>,
): Endpoint {
  async function answer(exchange: Exchange) {
    const context = contextOf(exchange)
    await exchange.runtime.checkDiskSpace()
    const input = await inputOf(route, exchange)
    const idempotency = idempotencyOf(route, exchange.request, input)

    async function perform(): Promise<string> {
      return discardingFilesIfRefused(context, async (preparing) => {
        const prepared = (await steps.prepare?.(preparing, input)) as Prepared
        return transact({ ...context, now: exchange.runtime.clock() }, async (tx) => {
          const id = String(await steps.change(tx, input, prepared))
          await idempotency?.remember(tx, id)
          return id
        })
      })
    }

    const id = await (idempotency ? idempotency.once(context, perform) : perform())
    return steps.present?.(contextOf(exchange), id)
  }
  return { route, answer }
}

/** A route that manages sessions or needs none, and so gets the HTTP exchange itself. */
export function direct<R extends Route>(
  route: R,
  handler: (exchange: Exchange, input: Input<R>) => Promise<Answer<R>>,
): Endpoint {
  return { route, answer: async (exchange) => handler(exchange, await inputOf(route, exchange)) }
}

async function inputOf<R extends Route>(route: R, { request, reply }: Exchange): Promise<Input<R>> {
  const { params, query, body } = request
  // Fastify has already parsed each part with this route's schemas.
  return {
    params,
    query,
    body,
    caller: request as Input<R>['caller'],
    file: route.upload && (await readUpload(request, reply)),
  } as Input<R>
}

// After any other failure the commit may have gone through unseen, so the files stay.
async function discardingFilesIfRefused<Result>(
  context: Context,
  work: (context: Context) => Promise<Result>,
) {
  const stored: FileKey[] = []
  const put: Context['files']['put'] = async (key, content) => {
    await context.files.put(key, content)
    stored.push(key)
  }
  try {
    return await work({ ...context, files: { ...context.files, put } })
  } catch (error) {
    if (error instanceof Refusal) await Promise.allSettled(stored.map((key) => context.files.remove(key)))
    throw error
  }
}
