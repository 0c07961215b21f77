import { availableParallelism } from 'node:os'
import { refuse } from '@crm/domain/errors'
import { Piscina } from 'piscina'
import type { PdfRequest } from './typeset.ts'
import type * as worker from './worker.ts'

let pool: Piscina | undefined

/** A contract takes a tenth of a second of CPU, which must not hold up other requests. */
export function inPdfWorker<Task extends keyof typeof worker>(
  name: Task,
  input: Parameters<(typeof worker)[Task]>[0],
) {
  pool ??= new Piscina({
    filename: new URL('worker.ts', import.meta.url).href,
    minThreads: 0,
    maxThreads: Math.max(1, Math.min(4, availableParallelism() - 1)),
    idleTimeout: 5 * 60_000,
  })
  return pool.run(input, { name }) as ReturnType<(typeof worker)[Task]>
}

export async function renderPdf(request: PdfRequest): Promise<Buffer> {
  const result = await inPdfWorker('render', request)
  if ('unprintable' in result) refuse({ code: 'text_not_printable', characters: result.unprintable })
  return Buffer.from(result.pdf)
}
