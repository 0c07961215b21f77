import { SIGNATURE_BOX } from '@crm/domain/handover/contract'
import { INK, MARGIN } from './page.ts'
import type { PdfRequest } from './typeset.ts'

const SCALE = 0.4
const CAPTION_HEIGHT = 50

export function drawSignature(
  pdf: PDFKit.PDFDocument,
  { caption, strokes }: NonNullable<PdfRequest['signature']>,
): void {
  const { width, height } = SIGNATURE_BOX
  if (pdf.y + CAPTION_HEIGHT + height * SCALE > pdf.page.maxY()) pdf.addPage()
  pdf
    .font('strong')
    .fontSize(10.5)
    .fillColor(INK.text)
    .text(caption, MARGIN, pdf.y + 8)
  pdf
    .save()
    .translate(MARGIN, pdf.y + 4)
    .scale(SCALE)
  pdf.roundedRect(0, 0, width, height, 15).lineWidth(2).stroke(INK.line)
  for (const stroke of strokes) {
    pdf.moveTo(...(stroke[0] ?? [0, 0]))
    for (const point of stroke) pdf.lineTo(...point)
  }
  pdf.lineWidth(3).lineCap('round').lineJoin('round').stroke(INK.text).restore()
}
