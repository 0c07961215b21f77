import { type Insertable, sql } from 'kysely'
import type { Db } from './database.ts'
import { renameKeys, snakeCase } from './naming.ts'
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
  for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
    const batch = JSON.stringify(renameKeys(rows.slice(start, start + ROWS_PER_STATEMENT), snakeCase))
    await sql`insert into ${sql.table(table)} (${columns})
      select ${columns} from json_populate_recordset(null::${sql.table(table)}, ${batch}::text::json)`.execute(
      db,
    )
  }
}
