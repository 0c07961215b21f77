import { type Block, plain, type Run } from './blocks.ts'
import { columnWidths, drawTable, tableHeight } from './draw-table.ts'
import { BODY, INK, keepTogether, MARGIN, type Pdf, WIDTH } from './page.ts'

const BOX = { gap: 14, roomToSign: 64, padding: 10 }
const BOX_WIDTH = (WIDTH - BOX.gap) / 2
const BOX_TEXT = { size: 9.5, width: BOX_WIDTH - 2 * BOX.padding }

type Table = Extract<Block, { kind: 'table' }>
type LaidOut = Exclude<Block, Table> | (Table & { widths: number[]; heading?: Run[] })

export function drawBlocks(pdf: Pdf, parsed: Block[]): void {
  const blocks = layOut(pdf, parsed)
  for (const [index, block] of blocks.entries()) {
    if (block.kind === 'heading')
      keepTogether(pdf, 40 + heightUnderHeading(pdf, blocks.slice(index + 1, index + 3)))
    draw(pdf, block)
    pdf.x = MARGIN
  }
}

/** Tables with the same headings share their columns, so that they line up from one section to the next. */
function layOut(pdf: Pdf, blocks: Block[]): LaidOut[] {
  const headingsOf = ({ rows }: Table) => JSON.stringify(rows[0])
  const alike = Map.groupBy(
    blocks.filter((block) => block.kind === 'table'),
    headingsOf,
  )
  const widths = new Map(
    Array.from(alike, ([key, tables]) => [
      key,
      columnWidths(
        pdf,
        tables.flatMap(({ rows }) => rows),
      ),
    ]),
  )
  return blocks.map((block, index) => {
    if (block.kind !== 'table') return block
    const above = blocks[index - 1]
    return {
      ...block,
      widths: widths.get(headingsOf(block)) ?? [],
      heading: above?.kind === 'heading' ? above.runs : undefined,
    }
  })
}

function draw(pdf: Pdf, block: LaidOut): void {
  pdf.font('regular').fontSize(BODY).fillColor(INK.text)
  if (block.kind === 'table')
    return drawTable(pdf, block, () => block.heading && draw(pdf, { kind: 'heading', runs: block.heading }))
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
function heightUnderHeading(pdf: Pdf, [first, second]: LaidOut[]): number {
  if (!first) return 0
  const bringsIn = second?.kind === 'signatures' || second?.kind === 'table'
  const height = heightOf(pdf, first) + (bringsIn ? heightOf(pdf, second) : 0)
  return Math.min(height, first.kind === 'paragraph' && !bringsIn ? 5 * BODY : 300)
}

function heightOf(pdf: Pdf, block: LaidOut): number {
  pdf.font('regular').fontSize(BODY)
  if (block.kind === 'table') return tableHeight(pdf, block)
  if (block.kind === 'signatures')
    return Math.ceil(block.boxes.length / 2) * (boxHeight(pdf, block.boxes) + BOX.gap)
  return pdf.heightOfString(plain(block.runs), { width: WIDTH })
}
