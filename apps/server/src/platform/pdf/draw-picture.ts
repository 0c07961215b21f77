import { degrees, PDFDocument } from '@cantoo/pdf-lib'
import { PDF } from '@crm/domain/fields'
import type { PdfRequest } from './typeset.ts'

type Box = Record<'x' | 'y' | 'width' | 'height', number>

/** Fits a picture in a box of the last page, whose origin is at the bottom left. */
export async function drawPicture(pdf: PDFDocument, picture: NonNullable<PdfRequest['picture']>, box: Box) {
  const page = pdf.getPage(pdf.getPageCount() - 1)
  // The JPEG reader ignores a view's offset in its buffer.
  const content = new Uint8Array(picture.content)
  if (picture.contentType !== PDF) {
    const image = await (picture.contentType === 'image/png' ? pdf.embedPng(content) : pdf.embedJpg(content))
    return page.drawImage(image, fit(image, box))
  }
  const source = (await PDFDocument.load(content, { password: '' })).getPage(0)
  // A page with nothing on it cannot be embedded.
  source.pushOperators()
  const embedded = await pdf.embedPage(source)
  page.drawPage(embedded, fit(embedded, box, source.getRotation().angle))
}

/** Centred at the top, and turned clockwise as a viewer would show it. */
function fit(size: { width: number; height: number }, box: Box, angle = 0) {
  const [cos, sin] = [Math.cos((angle * Math.PI) / 180), Math.sin((angle * Math.PI) / 180)]
  const across = size.width * cos + size.height * sin
  const up = size.height * cos - size.width * sin
  const scale = Math.min(box.width / Math.abs(across), box.height / Math.abs(up))
  return {
    x: box.x + (box.width - across * scale) / 2,
    y: box.y + box.height - Math.max(up, 0) * scale,
    width: size.width * scale,
    height: size.height * scale,
    rotate: degrees(-angle),
  }
}
