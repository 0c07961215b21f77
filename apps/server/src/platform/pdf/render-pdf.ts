import { availableParallelism } from 'node:os'
import { extname } from 'node:path'
import { refuse } from '@crm/domain/errors'
import { Piscina } from 'piscina'
import type { PdfRequest } from './typeset.ts'
import type * as worker from './worker.ts'

/** The wait for a worker included. */
const GIVE_UP_MS = 120_000

let pool: Piscina | undefined

/** A contract takes a tenth of a second of CPU, which must not hold up other requests. */
export function inPdfWorker<Task extends keyof typeof worker>(
  name: Task,
  input: Parameters<(typeof worker)[Task]>[0],
) {
  pool ??= new Piscina({
    filename: new URL(`worker${extname(import.meta.filename)}`, import.meta.url).href,
    resourceLimits: { maxOldGenerationSizeMb: 512 },
    minThreads: 0,
    maxThreads: Math.max(1, Math.min(4, availableParallelism() - 1)),
    idleTimeout: 5 * 60_000,
  })
  return pool.run(input, { name, signal: AbortSignal.timeout(GIVE_UP_MS) }) as ReturnType<
    (typeof worker)[Task]
  >
}

export async function renderPdf(request: PdfRequest): Promise<Buffer> {
  const result = await inPdfWorker('render', request).catch((error: NodeJS.ErrnoException) => {
    if (error.code !== 'ERR_WORKER_OUT_OF_MEMORY') throw error
    return refuse({ code: 'template_invalid', reason: 'tooHeavy', fields: [], line: null })
  })
  if ('unprintable' in result) refuse({ code: 'text_not_printable', characters: result.unprintable })
  return Buffer.from(result.pdf)
}
