import type { Problem } from '@crm/domain/errors'
import { MAX_COLUMNS, MAX_UNPACKED_BYTES } from '@crm/domain/spreadsheets/contract'
import { contactHeadings, gridHeadings } from '@crm/domain/spreadsheets/headings'
import type { LineErrorCode } from '@crm/domain/spreadsheets/line-errors'
import { unzipSync, zipSync } from 'fflate'
import { fileTypeFromBuffer } from 'file-type'
import Papa from 'papaparse'
import readWorkbook, { type CellValue } from 'read-excel-file/node'
import { decodeText } from '../../../platform/decode-text.ts'
import { refuseFromThread } from '../../../platform/threads.ts'
import { HEADER_WITHIN, headerIndex } from './find-header.ts'
import { readCards } from './read-cards.ts'

/** A number of a workbook stays one, since its text could be read in two ways. A blank is an empty string. */
export type Cell = string | number

export interface Sheet {
  name: string
  rows: { line: number; cells: Cell[]; fault?: LineErrorCode }[]
  /** A CSV, in which an unquoted separator shifts the cells after it. */
  separated?: true
}

/** A file's filled rows, whichever kind its content shows it to be. */
export async function readSheets(content: Uint8Array): Promise<Sheet[]> {
  const type = (await fileTypeFromBuffer(content))?.ext
  if (type === 'xlsx' || type === 'xlsm' || type === 'zip') return readExcel(content)
  if (type && type !== 'vcf') refuseAs(type === 'cfb' ? 'oldExcel' : 'otherFormat')
  const text = await decodeText(content)
  if (/^\s*BEGIN:VCARD/i.test(text)) return [readCards(text)]
  // Some programs save a web page and call it an .xls.
  return text.includes('\0') || /^\s*<(!doctype|html|table)/i.test(text)
    ? refuseAs('otherFormat')
    : [readCsv(text)]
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
  // Packed again from parts of their declared sizes, so that an archive that lies about them cannot swell.
  const sheets = await Promise.try(() => unzipSync(content, { filter: withinLimit }))
    .then((parts) => readWorkbook(Buffer.from(zipSync(parts, { level: 0 }))))
    .catch(() => undefined)
  if (unpacked > MAX_UNPACKED_BYTES)
    refuseFromThread({ code: 'unpacked_too_large', maxBytes: MAX_UNPACKED_BYTES })
  return sheets?.map(({ sheet, data }) => ({ name: sheet, rows: filledRows(data) })) ?? refuseAs('damaged')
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
