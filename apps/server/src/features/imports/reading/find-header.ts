import { MAX_COLUMNS } from '@crm/domain/spreadsheets/contract'
import { type Headings, matchHeadings } from '@crm/domain/spreadsheets/headings'
import type { Cell, Sheet } from './read-sheets.ts'

export const HEADER_WITHIN = 30

const SUBHEADING = /^(ht|ttc|hab|habitable)\b/i
const BUILDING = /^(?:b[aâ]timent|b[aâ]t|immeuble|building|block?)[\s.:]+(\S.*)$/i

/** The row that names the most known columns, or failing that the first of the fullest. */
export function headerIndex(rows: Cell[][], known: Headings<string>): number {
  const scores = rows.slice(0, HEADER_WITHIN).map((cells) => {
    const named = matchHeadings(cells.map(String), known).size
    return named > 1 ? MAX_COLUMNS + named : cells.filter((cell) => cell !== '').length
  })
  return scores.indexOf(Math.max(...scores))
}

export type Part = ReturnType<typeof splitAtHeader>

/** A sheet's tables: a further header with other columns, or the same in another order, starts a new one. */
export function tablesOf(sheet: Sheet, known: Headings<string>): Part[] {
  const { header, rows } = splitAtHeader(sheet, known)
  const starts = [0]
  let current = header.cells
  for (const [index, { cells }] of sheet.rows.entries().drop(sheet.rows.length - rows.length)) {
    const filled = cells.filter((cell) => cell !== '')
    const isHeader =
      filled.filter((cell) => current.includes(cell)).length > filled.length / 2 &&
      !repeats(cells, current) &&
      matchHeadings(cells.map(String), known).size > 1
    if (!isHeader) continue
    current = cells
    let start = index
    while (index - start < 3 && sheet.rows[start - 1]?.cells.filter(Boolean).length === 1) start--
    starts.push(start)
  }
  return starts.map((start, index) =>
    splitAtHeader({ ...sheet, rows: sheet.rows.slice(start, starts[index + 1]) }, known),
  )
}

export function repeats(cells: Cell[], header: Cell[]): boolean {
  return cells.length > 0 && cells.every((cell, index) => cell === (header[index] ?? ''))
}

/** A sheet's headings, the rows beneath them, and the building that its name or its title gives. */
function splitAtHeader(sheet: Sheet, known: Headings<string>) {
  const index = headerIndex(
    sheet.rows.map(({ cells }) => cells),
    known,
  )
  const [header = { line: 1, cells: [] }, next] = sheet.rows.slice(index)
  const titles = [sheet.name, ...sheet.rows.slice(0, index).flatMap(({ cells }) => cells.map(String))]
  const below = next?.cells.some((cell) => SUBHEADING.test(String(cell))) ? next.cells : undefined
  return {
    ...sheet,
    header,
    titles,
    headings: below ? joinHeadings(header.cells, below) : header.cells.map(String),
    rows: sheet.rows.slice(index + (below ? 2 : 1)),
    building: titles.map(buildingIn).findLast(Boolean),
  }
}

/** `Prix`, merged above `HT` and `TTC`, is in the first of its cells only. */
function joinHeadings(above: Cell[], below: Cell[]): string[] {
  return Array.from({ length: Math.max(above.length, below.length) }, (_, index) =>
    below[index]
      ? `${above.slice(0, index + 1).findLast(Boolean) ?? ''} ${below[index]}`.trim()
      : String(above[index] ?? ''),
  )
}

/** `Bât. A`, `Bâtiment B - Les Tilleuls` or `Bâtiment Les Ormes`, but not a sentence about one. */
export function buildingIn(title: string): string | undefined {
  const name = BUILDING.exec(title.slice(0, 200))?.[1]
    ?.split(/\s[-–—·]\s|[(,:]/)[0]
    ?.trim()
  const words = name?.split(/\s+/) ?? []
  return name && (words.length === 1 || words.every((word) => /^\p{Uppercase}/u.test(word)))
    ? name
    : undefined
}
