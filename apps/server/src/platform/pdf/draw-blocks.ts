import { type Block, type Cell, plain, type Run } from './blocks.ts'

type Pdf = PDFKit.PDFDocument

export const MARGIN = 62
export const WIDTH = 595.28 - 2 * MARGIN
export const INK = { text: '#1B2321', muted: '#5C6663', accent: '#123F3A', tint: '#E2EBE8', line: '#C9C7BE' }

const BODY = 10.5
const CELL_PADDING = { x: 8, y: 5 }
const BOX = { gap: 14, roomToSign: 64, padding: 10 }
const BOX_WIDTH = (WIDTH - BOX.gap) / 2
const BOX_TEXT = { size: 9.5, width: BOX_WIDTH - 2 * BOX.padding }

export function drawBlocks(pdf: Pdf, blocks: Block[]): void {
  for (const [index, block] of blocks.entries()) {
    if (block.kind === 'heading')
      keepTogether(pdf, 40 + heightUnderHeading(pdf, blocks.slice(index + 1, index + 3)))
    draw(pdf, block)
    pdf.x = MARGIN
  }
}

function draw(pdf: Pdf, block: Block): void {
  pdf.font('regular').fontSize(BODY).fillColor(INK.text)
  if (block.kind === 'table') return drawTable(pdf, block.rows)
  if (block.kind === 'signatures') return drawBoxes(pdf, block.boxes)
  if (block.kind === 'title') {
    pdf.font('strong').fontSize(24).fillColor(INK.accent).text(plain(block.runs))
    pdf.rect(MARGIN, pdf.y + 2, WIDTH, 1.5).fill(INK.accent)
    pdf.y += 12
  } else if (block.kind === 'heading') {
    pdf
      .font('strong')
      .fontSize(13)
      .fillColor(INK.accent)
      .text(plain(block.runs), MARGIN, pdf.y + 8)
    pdf.y += 3
  } else if (block.kind === 'item') {
    keepTogether(pdf, heightOf(pdf, block))
    const { y } = pdf
    pdf.text(block.marker, MARGIN + 4, y)
    drawRuns(pdf, block.runs, { x: MARGIN + 20, y, width: WIDTH - 20 })
    pdf.y += 2
  } else {
    keepTogether(pdf, Math.min(heightOf(pdf, block), 5 * BODY))
    drawRuns(pdf, block.runs, { x: MARGIN, y: pdf.y, width: WIDTH })
    pdf.y += 6
  }
}

function drawRuns(pdf: Pdf, runs: Run[], { x, y, width }: { x: number; y: number; width: number }): void {
  // pdfkit carries its indent over a line break inside continued text, so each line starts afresh.
  const lines: Run[][] = [[]]
  for (const { text, font } of runs) {
    for (const [index, part] of text.split('\n').entries()) {
      if (index > 0) lines.push([])
      if (part !== '') lines.at(-1)?.push({ text: part, font })
    }
  }
  pdf.y = y
  for (const line of lines) {
    pdf.x = x
    for (const [index, run] of line.entries())
      pdf.font(run.font).text(run.text, { width, continued: index < line.length - 1 })
  }
}

function drawTable(pdf: Pdf, rows: Cell[][]): void {
  for (const [index, cells] of rows.entries()) {
    const height = rowHeight(pdf, cells)
    keepTogether(pdf, index === 0 ? Math.min(heightOf(pdf, { kind: 'table', rows }), 240) : height)
    const { y } = pdf
    const width = WIDTH / cells.length
    if (index === 0) pdf.rect(MARGIN, y, WIDTH, height).fill(INK.tint)
    else pdf.rect(MARGIN, y + height, WIDTH, 0.5).fill(INK.line)
    for (const [column, { runs, right }] of cells.entries()) {
      pdf.font(index === 0 ? 'strong' : (runs[0]?.font ?? 'regular')).fillColor(INK.text)
      pdf.text(plain(runs), MARGIN + column * width + CELL_PADDING.x, y + CELL_PADDING.y, {
        width: width - 2 * CELL_PADDING.x,
        align: right ? 'right' : 'left',
      })
    }
    pdf.y = y + height
  }
  pdf.y += 10
}

function drawBoxes(pdf: Pdf, boxes: Run[][]): void {
  const height = boxHeight(pdf, boxes)
  let top = pdf.y
  for (const [index, runs] of boxes.entries()) {
    const column = index % 2
    if (column === 0) {
      keepTogether(pdf, height)
      top = pdf.y
    }
    const x = MARGIN + column * (BOX_WIDTH + BOX.gap)
    pdf.roundedRect(x, top, BOX_WIDTH, height, 6).lineWidth(0.75).stroke(INK.line).fontSize(BOX_TEXT.size)
    drawRuns(pdf, runs, { x: x + BOX.padding, y: top + BOX.padding - 2, width: BOX_TEXT.width })
    pdf.y = top + height + BOX.gap
  }
}

function boxHeight(pdf: Pdf, boxes: Run[][]): number {
  pdf.font('regular').fontSize(BOX_TEXT.size)
  return (
    Math.max(...boxes.map((runs) => pdf.heightOfString(plain(runs), { width: BOX_TEXT.width }))) +
    BOX.roomToSign
  )
}

/** A heading stays with the start of its section, and with the table or the boxes that its first sentence brings in. */
function heightUnderHeading(pdf: Pdf, [first, second]: Block[]): number {
  if (!first) return 0
  const bringsIn = second?.kind === 'signatures' || second?.kind === 'table'
  const height = heightOf(pdf, first) + (bringsIn ? heightOf(pdf, second) : 0)
  return Math.min(height, first.kind === 'paragraph' && !bringsIn ? 5 * BODY : 300)
}

function heightOf(pdf: Pdf, block: Block): number {
  pdf.font('regular').fontSize(BODY)
  if (block.kind === 'table') return block.rows.reduce((total, cells) => total + rowHeight(pdf, cells), 0)
  if (block.kind === 'signatures')
    return Math.ceil(block.boxes.length / 2) * (boxHeight(pdf, block.boxes) + BOX.gap)
  return pdf.heightOfString(plain(block.runs), { width: WIDTH })
}

function rowHeight(pdf: Pdf, cells: Cell[]): number {
  const width = WIDTH / cells.length - 2 * CELL_PADDING.x
  pdf.font('strong')
  return Math.max(...cells.map(({ runs }) => pdf.heightOfString(plain(runs), { width }))) + 2 * CELL_PADDING.y
}

function keepTogether(pdf: Pdf, height: number): void {
  if (pdf.y + height > pdf.page.maxY()) pdf.addPage().fillColor(INK.text)
}
