import { buffer } from 'node:stream/consumers'
import PDFDocument from 'pdfkit'
import type { Block } from './blocks.ts'
import { drawBlocks } from './draw-blocks.ts'
import { drawSignature } from './draw-signature.ts'
import { fontFiles } from './fonts.ts'
import { INK, MARGIN, WIDTH } from './page.ts'

export interface PdfRequest {
  markdown: string
  language: string
  title: string
  author: string
  footer: string
  /** Printed across the top of every page. */
  warning?: string
  /** A PNG, a JPEG or a PDF's first page, which fills what the text leaves of its last page. */
  picture?: { contentType: string; content: Uint8Array }
  /** Strokes to draw beneath the text, in a `SIGNATURE_BOX`, with their caption. */
  signature?: { caption: string; strokes: [number, number][][] }
  /** PDFs to append as they are. */
  annexes: Uint8Array[]
}

export async function typeset(blocks: Block[], request: PdfRequest) {
  const pdf = new PDFDocument({
    size: 'A4',
    margins: { top: 64, bottom: 68, left: MARGIN, right: MARGIN },
    bufferPages: true,
    lang: request.language,
    displayTitle: true,
    info: { Title: request.title, Author: request.author },
  })
  for (const [name, file] of Object.entries(fontFiles)) pdf.registerFont(name, file)
  drawBlocks(pdf, blocks)
  if (request.signature) drawSignature(pdf, request.signature)
  const blank = { x: MARGIN, y: pdf.page.margins.bottom, width: WIDTH, height: pdf.page.maxY() - pdf.y }

  const { count } = pdf.bufferedPageRange()
  for (let page = 0; page < count; page++) {
    pdf.switchToPage(page)
    drawMargins(pdf, request, `Page ${page + 1} / ${count}`)
  }
  pdf.end()
  return { pdf: await buffer(pdf), blank }
}

function drawMargins(pdf: PDFKit.PDFDocument, { footer, warning }: PdfRequest, pageNumber: string): void {
  // Giving a height keeps pdfkit from starting a new page for text below the margin.
  const line = { height: 14, ellipsis: true }
  const y = pdf.page.height - 46
  pdf.font('regular').fontSize(8.5).fillColor(INK.muted)
  pdf.text(footer, MARGIN, y, { ...line, width: WIDTH - 70 })
  pdf.text(pageNumber, MARGIN, y, { ...line, width: WIDTH, align: 'right' })
  if (warning === undefined) return
  pdf.roundedRect(MARGIN, 26, WIDTH, 22, 4).fill('#FDF0D2')
  pdf
    .font('strong')
    .fontSize(10)
    .fillColor('#7A4B00')
    .text(warning, MARGIN, 30, { ...line, height: 16, width: WIDTH, align: 'center' })
}
