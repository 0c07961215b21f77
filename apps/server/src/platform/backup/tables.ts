// Tables are found in the catalog, so a new one is covered without being named. A row travels as PostgreSQL's own
// text for it, which both engines read back exactly.
import { sql } from 'kysely'
import type { Db } from '../database/database.ts'

const ROWS_AT_ONCE = 2000
const ours = sql`relnamespace = current_schema()::regnamespace`

export async function tableNames(db: Db): Promise<string[]> {
  const { rows } = await sql<{
    name: string
  }>`select relname as name from pg_class where ${ours} and relkind = 'r' order by 1`.execute(db)
  return rows.map(({ name }) => name)
}

/** The migrator fills its own tables. */
export async function dataTableNames(db: Db): Promise<string[]> {
  return (await tableNames(db)).filter((name) => !name.startsWith('kysely_'))
}

/** Within a transaction, makes the text of dates and numbers independent of the server's settings. */
export async function pinTextFormats(db: Db): Promise<void> {
  await sql`select set_config('timezone', 'UTC', true), set_config('datestyle', 'ISO', true),
    set_config('intervalstyle', 'postgres', true), set_config('extra_float_digits', '3', true),
    set_config('statement_timeout', '0', true)`.execute(db)
}

export async function* rowsOf(db: Db, table: string): AsyncGenerator<string[]> {
  await sql`declare dump no scroll cursor for select (dumped.*)::text as row from ${sql.id(table)} as dumped`.execute(
    db,
  )
  for (;;) {
    const { rows } = await sql<{ row: string }>`fetch ${sql.lit(ROWS_AT_ONCE)} from dump`.execute(db)
    if (rows.length === 0) break
    yield rows.map(({ row }) => row)
  }
  await sql`close dump`.execute(db)
}

export async function insertRows(db: Db, table: string, rows: string[]): Promise<void> {
  const { rows: columns } = await sql<{ name: string }>`select attname as name from pg_attribute
    where attrelid = quote_ident(${table})::regclass and attnum > 0 and not attisdropped and attgenerated = '' order by attnum`.execute(
    db,
  )
  const names = sql.join(columns.map(({ name }) => sql.id(name)))
  await sql`insert into ${sql.id(table)} (${names}) overriding system value
    select ${names} from unnest(${rows}::text[]::${sql.id(table)}[])`.execute(db)
}

export async function sequenceValues(db: Db): Promise<Record<string, string>> {
  const { rows } = await sql<{
    name: string
    value: string
  }>`select sequencename as name, last_value::text as value
    from pg_sequences where schemaname = current_schema() and last_value is not null`.execute(db)
  return Object.fromEntries(rows.map(({ name, value }) => [name, value]))
}

export async function setSequences(db: Db, values: Record<string, string>): Promise<void> {
  for (const [name, value] of Object.entries(values))
    await sql`select setval(quote_ident(${name})::regclass, ${value}::text::bigint)`.execute(db)
}

/** Units and sales refer to each other, so no order of loading would do. Adding the keys back checks every row. */
export async function withoutForeignKeys(db: Db, load: () => Promise<void>): Promise<void> {
  const { rows: keys } = await sql<{ owner: string; name: string; definition: string }>`
    select relname as owner, conname as name, pg_get_constraintdef(pg_constraint.oid) as definition
    from pg_constraint join pg_class on pg_class.oid = conrelid where contype = 'f' and ${ours}`.execute(db)
  for (const { owner, name } of keys)
    await sql`alter table ${sql.id(owner)} drop constraint ${sql.id(name)}`.execute(db)
  // What triggers would write is in the archive already.
  const setTriggers = async (state: 'enable' | 'disable') => {
    const { rows } = await sql<{
      name: string
    }>`select relname as name from pg_class where relhastriggers and ${ours}`.execute(db)
    for (const { name } of rows)
      await sql`alter table ${sql.id(name)} ${sql.raw(state)} trigger user`.execute(db)
  }
  await setTriggers('disable')
  await load()
  await setTriggers('enable')
  for (const { owner, name, definition } of keys)
    await sql`alter table ${sql.id(owner)} add constraint ${sql.id(name)} ${sql.raw(definition)}`.execute(db)
}
