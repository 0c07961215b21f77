import type { Day } from '@crm/domain/calendar'
import { parseOptions } from '@crm/domain/fields'
import { parseCents, sum } from '@crm/domain/money'
import { faultsOf, type LineError, type LineErrorCode } from '@crm/domain/spreadsheets/line-errors'
import { parseDay } from '@crm/domain/typed/days'
import { parseDecimal, TWO_READINGS } from '@crm/domain/typed/numbers'
import type { z } from 'zod'
import type { Cell } from './read-sheets.ts'
import type { Place } from './read-table.ts'

interface Setting<Column extends string> {
  headings: Partial<Record<Column, string>>
  today: Day
  monthFirst?: boolean
  /** Some date in the sheet can only be read month first. */
  looksAmerican: boolean
}

/** What a file says of a row, besides the cells of its fields. */
export interface Surroundings extends Place {
  building?: string
  /** The sheet's name, and the last title above the row. */
  titles: string[]
  unread: { heading: string; cell: Cell }[]
  /** The cells of the summed field's further columns. */
  addends: { heading: string; cell: Cell }[]
}

// Outlook writes no birthday as 0/0/00, and Gmail one without its year as --04-12.
const NO_VALUE = /^([-–—/]|n\/a|néant|0+\/0+\/0+|--\d\d-\d\d)$/i
// A lot 1E02 or 1-2, or a long phone number, that Excel took for a number or a date.
const CHANGED_BY_EXCEL =
  /^(\d([.,]\d+)?E\+\d+|\d{4}-\d\d-\d\d|\d\d\/\d\d\/\d{4}|\d\d?-(jan|f[eé][bv]|mar|a[pv]r|ma[iy]|jui?[nl]|aoû|aug|sep|oct|nov|d[eé]c)\p{Letter}?\.?)$/iu
const IN_THOUSANDS = /\bk\s?(€|eur)/i
const WRITTEN_IN_FULL = /^\d{5}/

/** Reads one row's cells, and collects what is wrong with them. A blank gives undefined. */
export class RowReader<Column extends string> {
  readonly errors: LineError[] = []
  readonly place: Surroundings
  readonly #cells: Partial<Record<Column, Cell>>
  readonly #setting: Setting<Column>

  constructor(cells: Partial<Record<Column, Cell>>, place: Surroundings, setting: Setting<Column>) {
    this.#cells = cells
    this.place = place
    this.#setting = setting
  }

  heading(column: Column): string {
    return this.#setting.headings[column] ?? ''
  }

  text(column: Column): string | undefined {
    const whole = String(this.#cells[column] ?? '')
    // Gmail puts several e-mails, phones or addresses in one cell.
    const [text = ''] = column === 'notes' ? [whole] : whole.split(' ::: ', 1)
    return text === '' || NO_VALUE.test(text) ? undefined : text
  }

  /** A reference or a phone number, which Excel may have rewritten beyond repair. */
  code(column: Column): string | undefined {
    const text = this.text(column)
    return text && CHANGED_BY_EXCEL.test(text) ? this.fail(column, 'changed_by_excel') : text
  }

  parsed<Value>(column: Column, parse: (text: string) => Value | null): Value | undefined {
    const text = this.text(column)
    return text === undefined ? undefined : (parse(text) ?? this.fail(column, 'invalid'))
  }

  decimal(column: Column): number | undefined {
    const cell = this.#cells[column] ?? ''
    if (typeof cell === 'number') return this.parsed(column, () => parseDecimal(cell.toFixed(6)))
    return TWO_READINGS.test(cell) ? this.fail(column, 'number_ambiguous') : this.parsed(column, parseDecimal)
  }

  /** The sum of a field's columns. An error names the column that it is in. */
  total(column: Column): number | undefined {
    const further = this.place.addends.map(({ heading, cell }) => {
      const headings = { ...this.#setting.headings, [column]: heading }
      const other = new RowReader({ ...this.#cells, [column]: cell }, this.place, {
        ...this.#setting,
        headings,
      })
      const value = other.decimal(column)
      this.errors.push(...other.errors)
      return value
    })
    const given = [this.decimal(column), ...further].filter((value) => value !== undefined)
    return given.length > 0 ? Number(sum(given).toFixed(2)) : undefined
  }

  money(column: Column): number | undefined {
    const cell = this.#cells[column] ?? ''
    const inThousands = IN_THOUSANDS.test(this.heading(column))
    if (inThousands && WRITTEN_IN_FULL.test(String(cell).replace(/\s/g, '')))
      return this.fail(column, 'out_of_range')
    // A formula's result has more decimals than anyone types.
    const exact =
      typeof cell === 'number'
        ? cell
        : /^(\d+[.,]\d{4,}|\d{4,}[.,]\d{3})$/.test(cell) && Number(cell.replace(',', '.'))
    if (exact !== false)
      return this.parsed(column, () => parseCents((exact * (inThousands ? 1000 : 1)).toFixed(2)))
    return this.parsed(column, (text) => parseCents(inThousands && /\d$/.test(text) ? `${text}k` : text))
  }

  day(column: Column): Day | undefined {
    if (this.#setting.looksAmerican && /^\d\d?\/\d/.test(this.text(column) ?? ''))
      return this.fail(column, 'date_order_unclear')
    return this.parsed(column, (text) => parseDay(text, this.#setting))
  }

  /** Checks values with the schema of the form that would take them. */
  checked<Schema extends z.ZodType>(schema: Schema, values: z.input<Schema>): Partial<z.output<Schema>> {
    const given = Object.entries(values as object).filter(([, value]) => value !== undefined)
    const { data, error } = schema.safeParse(Object.fromEntries(given), parseOptions)
    for (const { field, code } of faultsOf(error)) this.fail(field as Column, code)
    return data ?? {}
  }

  fail(field: Column | null, code: LineErrorCode, otherLine?: number): undefined {
    const { sheet, line } = this.place
    const column = field ? (this.#setting.headings[field] ?? field) : ''
    const value = String((field && this.#cells[field]) ?? '').slice(0, 80)
    if (!this.errors.some((error) => error.field === field))
      this.errors.push({ sheet, line, column, field, code, value, otherLine })
    return undefined
  }
}
