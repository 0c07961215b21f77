import { PDFDocument } from '@cantoo/pdf-lib'
import { refuseFromThread } from '../threads.ts'
import { parseBlocks, textOf } from './blocks.ts'
import { drawPicture } from './draw-picture.ts'
import { unprintableIn } from './fonts.ts'
import type { SealRequest } from './seal.ts'
import { type PdfRequest, typeset } from './typeset.ts'

export async function render(request: PdfRequest): Promise<Uint8Array> {
  const blocks = parseBlocks(request.markdown)
  const unprintable = unprintableIn(
    request.footer + (request.signature?.caption ?? '') + blocks.map(textOf).join(''),
  )
  if (unprintable.length > 0) refuseFromThread({ code: 'text_not_printable', characters: unprintable })

  const { pdf, blank } = await typeset(blocks, request)
  if (request.annexes.length === 0 && !request.picture) return pdf
  const whole = await PDFDocument.load(pdf, { updateMetadata: false })
  if (request.picture) await drawPicture(whole, request.picture, blank)
  for (const annex of request.annexes) await append(whole, annex)
  return whole.save()
}

export async function join([first, second]: [Uint8Array, Uint8Array]): Promise<Uint8Array> {
  const whole = await PDFDocument.load(first, { updateMetadata: false })
  await append(whole, second)
  return whole.save()
}

// Loaded on demand: most threads never seal anything.
export const seal = async (request: SealRequest) => (await import('./seal.ts')).seal(request)
export const makeSealKey = async () => (await import('./seal.ts')).makeSealKey()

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
