import { availableParallelism } from 'node:os'
import { extname } from 'node:path'
import { type Problem, Refusal, refuse } from '@crm/domain/errors'
import { Piscina } from 'piscina'

/** The wait for a thread included. */
const GIVE_UP_MS = 120_000

type Tasks = Record<string, (input: never) => Promise<unknown>>

interface Threads {
  /** The worker's module, without its extension, beside the caller's. */
  worker: string
  beside: ImportMeta
  megabytes: number
  whenOutOfMemory: Problem
}

/** Runs a worker's tasks away from the thread that answers requests. Threads start when first needed. */
export function inThreads<Worker extends Tasks>({ worker, beside, megabytes, whenOutOfMemory }: Threads) {
  let pool: Piscina | undefined
  return async <Name extends keyof Worker & string>(
    name: Name,
    input: Parameters<Worker[Name]>[0],
  ): Promise<Awaited<ReturnType<Worker[Name]>>> => {
    pool ??= new Piscina({
      filename: new URL(worker + extname(beside.filename), beside.url).href,
      resourceLimits: { maxOldGenerationSizeMb: megabytes, maxYoungGenerationSizeMb: 24 },
      minThreads: 0,
      maxThreads: Math.min(4, Math.ceil(availableParallelism() / 2)),
      idleTimeout: 5 * 60_000,
    })
    try {
      const signal = AbortSignal.timeout(GIVE_UP_MS)
      return (await pool.run(input, { name, signal })) as Awaited<ReturnType<Worker[Name]>>
    } catch (error) {
      const { code, cause } = error as { code?: string; cause?: { problem?: Problem } }
      if (code === 'ERR_WORKER_OUT_OF_MEMORY') refuse(whenOutOfMemory)
      throw cause?.problem ? new Refusal(cause.problem) : error
    }
  }
}

/** An error loses its class and its own fields on its way out of a thread, but keeps its cause. */
export function refuseFromThread(problem: Problem): never {
  throw new Error(problem.code, { cause: { problem } })
}
