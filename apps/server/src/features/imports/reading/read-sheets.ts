import type { Problem } from '@crm/domain/errors'
import { MAX_COLUMNS, MAX_ROWS, MAX_UNPACKED_BYTES } from '@crm/domain/spreadsheets/contract'
import { contactHeadings, gridHeadings } from '@crm/domain/spreadsheets/headings'
import type { LineErrorCode } from '@crm/domain/spreadsheets/line-errors'
import { type Unzipped, unzipSync, zipSync } from 'fflate'
import { fileTypeFromBuffer } from 'file-type'
import Papa from 'papaparse'
import readWorkbook, { type CellValue } from 'read-excel-file/node'
import { decodeText } from '../../../platform/decode-text.ts'
import { refuseFromThread } from '../../../platform/threads.ts'
import { HEADER_WITHIN, headerIndex } from './find-header.ts'
import { readCards } from './read-cards.ts'
import { type Merge, sheetLayouts } from './sheet-layouts.ts'

/** A number of a workbook stays one, since its text could be read in two ways. A blank is an empty string. */
export type Cell = string | number

export interface Sheet {
  name: string
  rows: {
    line: number
    cells: Cell[]
    /** By position, the values of cells above that are merged down into this row. */
    merged?: Map<number, Cell>
    fault?: LineErrorCode
  }[]
  hidden?: boolean
  /** A CSV, in which an unquoted separator shifts the cells after it. */
  separated?: true
}

/** A file's filled rows, whichever kind its content shows it to be. */
export async function readSheets(content: Uint8Array): Promise<Sheet[]> {
  const type = (await fileTypeFromBuffer(content))?.ext
  if (type === 'xlsx' || type === 'xlsm' || type === 'zip') return readExcel(content)
  if (type && type !== 'vcf') refuseAs(type === 'cfb' ? 'oldExcel' : 'otherFormat')
  if (hasTooManyRows(content)) refuseFromThread({ code: 'too_many_rows', maxRows: MAX_ROWS })
  const text = await decodeText(content)
  if (/^\s*BEGIN:VCARD/i.test(text)) return [readCards(text)]
  // Some programs save a web page and call it an .xls.
  return text.includes('\0') || /^\s*<(!doctype|html|table)/i.test(text)
    ? refuseAs('otherFormat')
    : [readCsv(text)]
}

/** Counted in the bytes, since finding the encoding of so long a file takes many seconds. */
function hasTooManyRows(content: Uint8Array): boolean {
  const bytes = Buffer.from(content).toString('latin1')
  if (/BEGIN:VCARD/i.test(bytes.slice(0, 200).replaceAll('\0', ''))) return false
  const filledLines = bytes.replace(/"[^"]*"/g, '').matchAll(/\w.*/g)
  return !filledLines.drop(MAX_ROWS + HEADER_WITHIN + 1).next().done
}

function readCsv(text: string): Sheet {
  const { delimiter } = Papa.parse(withoutTitles(text), { preview: 1, skipEmptyLines: true }).meta
  const { data, errors } = Papa.parse<string[]>(text, { delimiter })
  const broken = new Set(errors.filter(({ type }) => type === 'Quotes').map(({ row = 0 }) => row + 1))
  const rows = filledRows(data).map((row) =>
    broken.has(row.line) ? { ...row, fault: 'quote_unclosed' as const } : row,
  )
  return { name: '', rows, separated: true }
}

const SEPARATOR = /[;,\t|]/

/** Titles, above the table or within it, have no separator, or a comma of their own. */
function withoutTitles(text: string): string {
  const lines = text.split('\n', HEADER_WITHIN + 10).filter((line) => SEPARATOR.test(line))
  return lines
    .slice(
      headerIndex(
        lines.map((line) => line.split(SEPARATOR)),
        { ...gridHeadings, ...contactHeadings },
      ),
    )
    .join('\n')
}

async function readExcel(content: Uint8Array): Promise<Sheet[]> {
  let unpacked = 0
  const withinLimit = ({ name, originalSize }: { name: string; originalSize: number }) =>
    /\.(xml|rels)$/.test(name) && (unpacked += originalSize) <= MAX_UNPACKED_BYTES
  const sheets = await Promise.try(() => unzipSync(content, { filter: withinLimit }))
    .then(readParts)
    .catch(() => undefined)
  if (unpacked > MAX_UNPACKED_BYTES)
    refuseFromThread({ code: 'unpacked_too_large', maxBytes: MAX_UNPACKED_BYTES })
  return sheets ?? refuseAs('damaged')
}

async function readParts(parts: Unzipped): Promise<Sheet[]> {
  // Packed again from parts of their declared sizes, so that an archive that lies about them cannot swell.
  const sheets = await readWorkbook(Buffer.from(zipSync(parts, { level: 0 })))
  const layouts = sheetLayouts(parts)
  // A chart on a tab of its own has no data.
  return sheets.map(({ sheet, data }, index) => {
    const { hidden, merges = [] } = layouts[index] ?? {}
    return { name: sheet, hidden, rows: withMerges(filledRows(data ?? []), merges) }
  })
}

function withMerges(rows: Sheet['rows'], merges: Merge[]): Sheet['rows'] {
  const indexes = new Map(rows.map(({ line }, index) => [line, index]))
  for (const { column, from, to } of merges) {
    const first = indexes.get(from) ?? rows.length
    const value = rows[first]?.cells[column] ?? ''
    for (let index = first + 1; value !== ''; index++) {
      const row = rows[index]
      if (!row || row.line > to || row.merged?.has(column)) break
      row.merged = (row.merged ?? new Map<number, Cell>()).set(column, value)
    }
  }
  return rows
}

function filledRows(rows: (CellValue | null)[][]): Sheet['rows'] {
  return rows
    .map((row, index) => ({ line: index + 1, cells: row.slice(0, MAX_COLUMNS).map(toCell) }))
    .filter(({ cells }) => cells.some((cell) => cell !== ''))
}

function toCell(value: CellValue | Date | null): Cell {
  if (typeof value === 'number') return value
  if (value instanceof Date) return value.toJSON()?.slice(0, 10) ?? '#'
  // An export puts an apostrophe before what could pass for a formula.
  return String(value ?? '')
    .replace(/\p{Format}/gu, '')
    .trim()
    .replace(/^'(?=[=+\-@])/, '')
    .normalize()
}

export function refuseAs(reason: Problem<'import_unreadable'>['reason']): never {
  refuseFromThread({ code: 'import_unreadable', reason })
}
