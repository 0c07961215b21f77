import { sum } from '@crm/domain/money'
import { type Cell, plain, type Run } from './blocks.ts'
import { BODY, INK, keepTogether, MARGIN, type Pdf, WIDTH } from './page.ts'

interface Table {
  /** The first is the headings. */
  rows: Cell[][]
  widths: number[]
}

const PADDING = { x: 6, y: 5 }
const MORE_THAN_A_PAGE = 40
const DENSE = { fromColumns: 8, size: 9.5 }

/** Equal columns when all their text fits so. Otherwise each takes what it needs, and the widest wrap. */
export function columnWidths(pdf: Pdf, rows: Cell[][]): number[] {
  pdf.font('strong').fontSize(sizeFor(rows[0] ?? []))
  const needs: number[] = []
  for (const cells of rows)
    for (const [column, { runs }] of cells.entries())
      needs[column] = Math.max(needs[column] ?? 0, pdf.widthOfString(plain(runs)) + 2 * PADDING.x + 1)

  const equal = WIDTH / needs.length
  if (needs.every((need) => need <= equal)) return needs.map(() => equal)
  const spare = WIDTH - sum(needs)
  if (spare >= 0) return needs.map((need) => need + spare / needs.length)
  const rising = needs.toSorted((a, b) => a - b)
  const widest = Math.max(
    ...rising.map((_, rank) => (WIDTH - sum(rising.slice(0, rank))) / (rising.length - rank)),
  )
  return needs.map((need) => Math.min(need, widest))
}

/** On each page that it runs on to, it calls `onNewPage` and draws its headings again. */
export function drawTable(pdf: Pdf, table: Table, onNewPage: () => void): void {
  const {
    rows: [headings = [], ...body],
    widths,
  } = table
  keepTogether(pdf, Math.min(tableHeight(pdf, table), 240))
  drawRow(pdf, headings, widths, { heading: true })
  for (const cells of body) {
    if (keepTogether(pdf, rowHeight(pdf, cells, widths, false))) {
      onNewPage()
      drawRow(pdf, headings, widths, { heading: true })
    }
    drawRow(pdf, cells, widths, { heading: false })
  }
  pdf.y += 10
}

/** It stops counting once the table is sure to be taller than a page. */
export function tableHeight(pdf: Pdf, { rows, widths }: Table): number {
  return sum(rows.slice(0, MORE_THAN_A_PAGE).map((cells, rank) => rowHeight(pdf, cells, widths, rank === 0)))
}

function drawRow(pdf: Pdf, cells: Cell[], widths: number[], { heading }: { heading: boolean }): void {
  const height = rowHeight(pdf, cells, widths, heading)
  const { y } = pdf
  if (heading) pdf.rect(MARGIN, y, WIDTH, height).fill(INK.tint)
  else pdf.rect(MARGIN, y + height, WIDTH, 0.5).fill(INK.line)
  for (const [column, { runs, right }] of cells.entries()) {
    pdf.font(fontFor(runs, heading)).fillColor(INK.text)
    pdf.text(plain(runs), MARGIN + sum(widths.slice(0, column)) + PADDING.x, y + PADDING.y, {
      width: textWidth(widths, column),
      align: right ? 'right' : 'left',
    })
  }
  pdf.y = y + height
}

function rowHeight(pdf: Pdf, cells: Cell[], widths: number[], heading: boolean): number {
  pdf.fontSize(sizeFor(cells))
  const heights = cells.map(({ runs }, column) =>
    pdf.font(fontFor(runs, heading)).heightOfString(plain(runs), { width: textWidth(widths, column) }),
  )
  return Math.max(...heights) + 2 * PADDING.y
}

const fontFor = (runs: Run[], heading: boolean) => (heading ? 'strong' : (runs[0]?.font ?? 'regular'))
const sizeFor = (cells: Cell[]) => (cells.length >= DENSE.fromColumns ? DENSE.size : BODY)
const textWidth = (widths: number[], column: number) => (widths[column] ?? WIDTH) - 2 * PADDING.x
