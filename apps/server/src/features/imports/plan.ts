import { createHash } from 'node:crypto'
import { setImmediate } from 'node:timers/promises'
import {
  type ImportResult,
  type ImportValue,
  MAX_LISTED,
  type PlannedLine,
} from '@crm/domain/spreadsheets/contract'
import type { LineError, LineErrorCode } from '@crm/domain/spreadsheets/line-errors'
import type { Tx } from '../../access/actor.ts'
import { slicesOf } from '../../platform/database/many-rows.ts'
import type { Place, Table } from './reading/read-table.ts'

/** What an import will do, line by line. The preview shows it, and the import carries it out. */
export class Plan {
  readonly #table: Table<unknown>
  readonly #errors: LineError[]
  readonly #creations: PlannedLine[] = []
  readonly #updates: PlannedLine[] = []
  readonly #counts = { created: 0, updated: 0, unchanged: 0, sales: 0 }
  readonly #hash = createHash('sha256')
  /** Each is short, so that progress shows and other requests are answered in between. */
  readonly steps: ((tx: Tx) => Promise<void>)[] = []

  constructor(table: Table<unknown>) {
    this.#table = table
    this.#errors = [...table.errors]
  }

  reject({ sheet, line }: Place, name: string, { field, code, otherLine }: Fault): void {
    const column = this.#table.columns.find((each) => each.field === field)?.heading ?? field
    this.#errors.push({ sheet, line, column, field, code, value: '', name, otherLine })
  }

  accept(
    { sheet, line }: Place,
    name: string,
    before: object | undefined,
    after: Record<string, ImportValue | undefined>,
  ): void {
    const changes: PlannedLine['changes'] = []
    for (const [field, to] of Object.entries(after)) {
      const from = (Reflect.get(before ?? {}, field) ?? null) as ImportValue
      if (to !== undefined && to !== '' && to !== from) changes.push({ field, from, to })
    }
    const outcome = before ? (changes.length > 0 ? 'updated' : 'unchanged') : 'created'
    this.#counts[outcome]++
    if (outcome === 'unchanged') return
    if (after.step) this.#counts.sales++
    this.#hash.update(JSON.stringify([sheet, line, changes]))
    const listed = before ? this.#updates : this.#creations
    if (listed.length < MAX_LISTED) listed.push({ sheet, line, name, changes })
  }

  write<Item>(items: Item[], verb: (tx: Tx, slice: Item[]) => Promise<void>): void {
    for (const slice of slicesOf(items)) this.steps.push((tx) => verb(tx, slice))
  }

  result(): ImportResult {
    const bySheet = Map.groupBy(this.#errors, ({ sheet }) => sheet)
    const errors = [...bySheet.values()].flatMap((ofSheet) => ofSheet.sort((a, b) => a.line - b.line))
    return {
      ...this.#counts,
      invalid: new Set(errors.map(({ sheet, line }) => `${line} ${sheet}`)).size,
      columns: this.#table.columns,
      creations: this.#creations,
      updates: this.#updates,
      errors: errors.slice(0, MAX_LISTED),
      errorCodes: [...new Set(errors.map(({ code }) => code))],
      ignored: this.#table.ignored.slice(0, MAX_LISTED),
      digest: this.#hash.digest('hex'),
    }
  }
}

export interface Fault {
  field: string
  code: LineErrorCode
  otherLine?: number
}

/** Goes through a long list, letting other requests be answered now and then. */
export async function eachInTurn<Item>(items: readonly Item[], visit: (item: Item) => void): Promise<void> {
  for (const slice of slicesOf(items)) {
    slice.forEach((item) => visit(item))
    await setImmediate()
  }
}
