import { PDFDocument } from '@cantoo/pdf-lib'
import { parseBlocks, textOf } from './blocks.ts'
import { unprintableIn } from './fonts.ts'
import { type PdfRequest, typeset } from './typeset.ts'

export async function render(request: PdfRequest): Promise<{ pdf: Uint8Array } | { unprintable: string[] }> {
  const blocks = parseBlocks(request.markdown)
  const unprintable = unprintableIn(request.footer + blocks.map(textOf).join(''))
  if (unprintable.length > 0) return { unprintable }

  const pdf = await typeset(blocks, request)
  if (request.annexes.length === 0) return { pdf }
  const whole = await PDFDocument.load(pdf, { updateMetadata: false })
  for (const annex of request.annexes) await append(whole, annex)
  return { pdf: await whole.save() }
}

export async function opens(content: Uint8Array): Promise<boolean> {
  const trial = await PDFDocument.create()
  return append(trial, content).then(
    () => trial.getPageCount() > 0,
    () => false,
  )
}

async function append(target: PDFDocument, content: Uint8Array): Promise<void> {
  // The empty password opens a PDF that is locked against editing only.
  const source = await PDFDocument.load(content, { password: '' })
  for (const page of await target.copyPages(source, source.getPageIndices())) target.addPage(page)
}
