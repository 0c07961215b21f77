import type { Day } from '@crm/domain/calendar'
import { sum } from '@crm/domain/money'
import { SUMMED_COLUMN } from '@crm/domain/spreadsheets/columns'
import { type ImportResult, MAX_ROWS } from '@crm/domain/spreadsheets/contract'
import { matchHeadings } from '@crm/domain/spreadsheets/headings'
import type { LineError } from '@crm/domain/spreadsheets/line-errors'
import { refuseFromThread } from '../../../platform/threads.ts'
import { buildingIn, type Part, repeats, tablesOf } from './find-header.ts'
import { matchColumns, type Matching } from './match-columns.ts'
import { type Cell, readSheets, refuseAs } from './read-sheets.ts'
import { RowReader } from './row-reader.ts'

export interface Place {
  sheet: string | null
  line: number
}

export interface ImportedFile {
  content: Uint8Array
  columns?: string[]
  today: Day
  monthFirst?: boolean
}

/** What a file holds: the lines that could be read, and why the others could not. */
export interface Table<Values> extends Pick<ImportResult, 'columns' | 'ignored'> {
  lines: (Place & { values: Values })[]
  errors: LineError[]
}

export interface TableKind<Column extends string, Values> extends Matching<Column> {
  /** A table has at least one of these columns. */
  keys: [Column, ...Column[]]
  /** The columns in which a merged cell's value is its first row's alone. */
  unshared?: Column[]
  /** A row that is no record: a subtotal, a remark. */
  isAside?: (cells: Partial<Record<Column, Cell>>, filled: string[]) => boolean
  read: (row: RowReader<Column>) => Values
}

export async function readTable<Column extends string, Values>(
  file: ImportedFile,
  kind: TableKind<Column, Values>,
) {
  const sheets = (await readSheets(file.content)).filter(({ rows }) => rows.length > 0)
  const tables = sheets.flatMap((sheet) => tablesOf(sheet, kind.headings))
  const visible = tables.filter(({ hidden }) => !hidden)
  const keyed = visible.filter(({ headings }) =>
    kind.keys.some((key) => matchHeadings(headings, kind.headings).has(key)),
  )
  const parts = keyed.length > 0 ? keyed : visible
  const rowCount = sum(parts.map(({ rows }) => rows.length))
  if (rowCount === 0) refuseAs('empty')
  if (rowCount > MAX_ROWS) refuseFromThread({ code: 'too_many_rows', maxRows: MAX_ROWS })

  const { columns, positionsIn } = matchColumns(parts, kind, file.columns)
  const matched = parts.filter((part) => kind.keys.some((key) => positionsIn(part).has(key)))
  const used = matched.length > 0 ? matched : parts
  const unused = [...new Set(tables).difference(new Set(used))]
  const table: Table<Values> = {
    columns,
    lines: [],
    errors: [],
    ignored: unused.map(({ name, header }) => ({
      sheet: name || null,
      line: header.line,
      text: name || header.cells.filter(Boolean).join(' · ').slice(0, 200),
    })),
  }
  for (const part of used) {
    const sheet = sheets.length > 1 ? part.name : null
    const positions = positionsIn(part)
    const faults = headerFaults(part, positions, kind.keys)
    table.errors.push(...faults.map((fault) => ({ ...fault, sheet, line: part.header.line })))
    if (faults.length === 0) readRows(table, kind, part, { ...file, sheet, positions })
  }
  return table
}

function headerFaults<Column extends string>(
  { headings }: Part,
  positions: Map<Column, number[]>,
  keys: [Column, ...Column[]],
) {
  if (!keys.some((key) => positions.has(key)))
    return [{ code: 'column_missing' as const, field: keys[0], column: keys[0], value: '' }]
  return [...positions]
    .filter(([field, found]) => found.length > 1 && field !== SUMMED_COLUMN)
    .map(([field, found]) => {
      const value = found.map((index) => headings[index]).join(', ')
      return { code: 'column_ambiguous' as const, field, column: field, value }
    })
}

function readRows<Column extends string, Values>(
  table: Table<Values>,
  kind: TableKind<Column, Values>,
  { name, titles, header, headings, rows, separated, building }: Part,
  {
    sheet,
    positions,
    today,
    monthFirst,
  }: ImportedFile & { sheet: string | null; positions: Map<Column, number[]> },
): void {
  const places = Array.from(positions, ([column, [index = 0]]) => ({ column, index }))
  function byColumn<Value>(cells: Value[]) {
    const named: Partial<Record<Column, Value | ''>> = {}
    for (const { column, index } of places) named[column] = cells[index] ?? ''
    return named
  }
  const looksAmerican =
    monthFirst === undefined &&
    rows.some(({ cells }) => cells.some((cell) => MONTH_FIRST_ONLY.test(String(cell))))
  const setting = { headings: byColumn(headings), today, monthFirst, looksAmerican }
  const read = new Set([...positions.values()].flat())
  const unshared = new Set(kind.unshared?.flatMap((column) => positions.get(column) ?? []))
  const addends = positions.get(SUMMED_COLUMN as Column)?.slice(1) ?? []
  let title = titles.findLast(Boolean) ?? ''

  for (const { line, cells, merged, fault } of rows) {
    const filled = cells.filter((cell) => cell !== '').map(String)
    if (repeats(cells, header.cells)) continue
    if (!fault && kind.isAside?.(byColumn(cells), filled)) {
      const section = buildingIn(filled.join(' '))
      if (section) building = section
      else if (filled.length === 1) title = filled.join(' ')
      table.ignored.push({ sheet, line, text: filled.join(' · ').slice(0, 200) })
      continue
    }
    const whole = cells.map((cell, index) => (unshared.has(index) ? cell : (merged?.get(index) ?? cell)))
    const filledWhere = (wanted: (index: number) => boolean) =>
      whole.flatMap((cell, index) =>
        cell !== '' && wanted(index) ? { heading: headings[index] ?? '', cell } : [],
      )
    const surroundings = {
      sheet,
      line,
      building,
      titles: [name, title],
      unread: filledWhere((index) => !read.has(index)),
      addends: filledWhere((index) => addends.includes(index)),
    }
    const row = new RowReader(byColumn(whole), surroundings, setting)
    const broken = fault ?? (separated && cells.slice(headings.length).some(Boolean) && 'too_many_cells')
    const values = broken ? row.fail(null, broken) : kind.read(row)
    if (values && row.errors.length === 0) table.lines.push({ sheet, line, values })
    table.errors.push(...row.errors)
  }
}

const MONTH_FIRST_ONLY = /^(0?[1-9]|1[0-2])\/(1[3-9]|2\d|3[01])\/\d\d/
