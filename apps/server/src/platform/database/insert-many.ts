import { type Insertable, sql } from 'kysely'
import type { Db } from './database.ts'
import { snakeCase } from './naming.ts'
import type { Tables } from './tables.ts'

const ROWS_PER_STATEMENT = 1000

/**
 * Inserts any number of rows that have the same keys. They travel as one JSON value, so the statement is
 * the same whatever their number, and building it costs nothing.
 */
export async function insertMany<Table extends keyof Tables>(
  db: Db,
  table: Table,
  rows: readonly Insertable<Tables[Table]>[],
): Promise<void> {
  const columns = sql.join(Object.keys(rows[0] ?? {}).map((key) => sql.ref(key)))
  for (const batch of batchesOf(table, rows))
    await sql`insert into ${sql.table(table)} (${columns}) select ${columns} from ${batch}`.execute(db)
}

function* batchesOf(table: keyof Tables, rows: readonly object[]) {
  const keys = Object.keys(rows[0] ?? {}).map((key) => [key, snakeCase(key)] as const)
  for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
    const records = rows.slice(start, start + ROWS_PER_STATEMENT).map((row) => {
      const record: Record<string, unknown> = {}
      for (const [key, column] of keys) record[column] = Reflect.get(row, key)
      return record
    })
    yield sql`json_populate_recordset(null::${sql.table(table)}, ${JSON.stringify(records)}::text::json)`
  }
}
