// Rows that have the same keys travel as one JSON value, so a statement is the same whatever their number.
import { type Insertable, type Selectable, sql, type UnknownRow } from 'kysely'
import type { Db } from './database.ts'
import { renameKeys, snakeCase } from './naming.ts'
import type { Tables } from './tables.ts'

const ROWS_PER_STATEMENT = 500

export async function insertMany<Table extends keyof Tables>(
  db: Db,
  table: Table,
  rows: readonly Insertable<Tables[Table]>[],
): Promise<void> {
  const columns = sql.join(Object.keys(rows[0] ?? {}).map((key) => sql.ref(key)))
  for (const slice of slicesOf(rows))
    await sql`insert into ${sql.table(table)} (${columns}) select ${columns} from ${asTable(table, slice)}`.execute(
      db,
    )
}

/** The rows must be locked. */
export async function updateMany<Table extends keyof Tables>(
  db: Db,
  table: Table,
  rows: readonly (Partial<Selectable<Tables[Table]>> & { id: string })[],
): Promise<void> {
  const columns = Object.keys(rows[0] ?? {}).filter((key) => key !== 'id')
  const assignments = sql.join(columns.map((key) => sql`${sql.ref(key)} = given.${sql.ref(key)}`))
  for (const slice of slicesOf(rows)) {
    await sql`update ${sql.table(table)} set ${assignments} from ${asTable(table, slice)} as given
      where ${sql.table(table)}.id = given.id`.execute(db)
  }
}

export function* slicesOf<Item>(items: readonly Item[]): Generator<Item[]> {
  for (let start = 0; start < items.length; start += ROWS_PER_STATEMENT)
    yield items.slice(start, start + ROWS_PER_STATEMENT)
}

function asTable(table: keyof Tables, rows: UnknownRow[]) {
  const json = JSON.stringify(renameKeys(rows, snakeCase))
  return sql`json_populate_recordset(null::${sql.table(table)}, ${json}::text::json)`
}
