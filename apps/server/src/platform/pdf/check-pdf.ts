import { refuse } from '@crm/domain/errors'
import { inPdfWorker } from './render-pdf.ts'

/** Refuses a PDF that could not be appended to another. */
export async function checkPdfOpens(content: Uint8Array): Promise<void> {
  if (!(await inPdfWorker('opens', content))) refuse({ code: 'file_unreadable' })
}
