import { formatPhone } from '@crm/domain/contacts/phone'
import type { Language } from '@crm/domain/fields'
import Papa from 'papaparse'
import writeWorkbook, { type Cell } from 'write-excel-file/node'

/** `money` is in cents, and a `day` is `YYYY-MM-DD`. */
export type CellKind = 'text' | 'phone' | 'number' | 'money' | 'day'
export type CellValue = string | number | null

export interface Spreadsheet {
  name: string
  language: Language
  columns: { heading: string; kind: CellKind }[]
  rows: CellValue[][]
}

const FORMULA = /^[=+\-@\t\r]/
// Excel would make a number or a date of 007, 1E02, 1.10 or 1-2. A tab after it keeps it as it is.
const TAKEN_FOR_A_NUMBER = /^(0\d+|\d+E\d+|\d+([-/.,:]\d+)+|\d{12,})$/i

export async function xlsx({ name, language, columns, rows }: Spreadsheet): Promise<Uint8Array> {
  const cells: Record<CellKind, (value: string | number) => Cell> = {
    text: (value) => ({ value, type: String, format: '@' }),
    phone: (value) => cells.text(formatPhone(String(value))),
    number: (value) => value,
    money: (cents) => ({
      value: Number(cents) / 100,
      format: language === 'fr' ? '#,##0.00\\ "€"' : '"€"#,##0.00',
    }),
    day: (day) => ({ value: new Date(day), format: 'dd/mm/yyyy' }),
  }
  const widths = columns.map(({ heading }, index) => {
    const longest = Math.max(
      heading.length,
      10,
      ...rows.slice(0, 100).map((row) => String(row[index] ?? '').length),
    )
    return { width: Math.min(longest, 40) + 4 }
  })
  const header = columns.map(({ heading }): Cell => ({ value: heading, fontWeight: 'bold' }))
  const options = { sheet: name, columns: widths, stickyRowsCount: 1 }
  return writeWorkbook([header, ...written(columns, rows, cells)], options).toBuffer()
}

/** As Excel reads it in that language: a French one splits at semicolons, and both need a BOM to see UTF-8. */
export async function csv({ language, columns, rows }: Spreadsheet): Promise<Uint8Array> {
  const french = language === 'fr'
  const cells: Record<CellKind, (value: string | number) => string> = {
    text: (value) => String(value).replace(FORMULA, "'$&").replace(TAKEN_FOR_A_NUMBER, '$&\t'),
    phone: (value) => cells.text(formatPhone(String(value)).replace('+', '00')),
    number: (value) => (french ? String(value).replace('.', ',') : String(value)),
    money: (cents) => cells.number((Number(cents) / 100).toFixed(2)),
    day: (day) => (french ? String(day).split('-').reverse().join('/') : String(day)),
  }
  const lines = [columns.map(({ heading }) => heading), ...written(columns, rows, cells)]
  // The other language's separator is quoted too, or its Excel would start a cell in the middle of a text.
  const quotes = (value: unknown) => /[;,]\s*[=+\-@]/.test(String(value))
  return Buffer.from(`\uFEFF${Papa.unparse(lines, { delimiter: french ? ';' : ',', quotes })}\r\n`)
}

function written<Written>(
  columns: Spreadsheet['columns'],
  rows: CellValue[][],
  cells: Record<CellKind, (value: string | number) => Written>,
) {
  return rows.map((row) =>
    columns.map(({ kind }, index) => {
      const value = row[index] ?? ''
      return value === '' ? null : cells[kind](value)
    }),
  )
}
