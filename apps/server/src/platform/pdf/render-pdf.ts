import { inThreads } from '../threads.ts'
import type { PdfRequest } from './typeset.ts'
import type * as worker from './worker.ts'

export const inPdfWorker = inThreads<typeof worker>({
  worker: 'worker',
  beside: import.meta,
  megabytes: 512,
  whenOutOfMemory: { code: 'template_invalid', reason: 'tooHeavy', fields: [], line: null },
})

export async function renderPdf(request: PdfRequest): Promise<Buffer> {
  return Buffer.from(await inPdfWorker('render', request))
}
