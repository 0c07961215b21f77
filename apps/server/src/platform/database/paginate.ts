import { refuse } from '@crm/domain/errors'
import { MAX_TOTAL, type Page, type PageQuery, type SortOrder } from '@crm/domain/route'
import { type Expression, type SelectQueryBuilder, sql, type SqlBool } from 'kysely'
import type { Db } from './database.ts'

export interface Order {
  /** Columns or expressions, never null. The last is the record's id. */
  by: (string | Expression<unknown>)[]
  order: SortOrder
}

interface Listing<Row, Item, DB, Table extends keyof DB> extends Order {
  present: (row: Row) => Item
  /** The same rows as the query's, without the joins that only add names. */
  counted?: SelectQueryBuilder<DB, Table, object>
  /** For a filter, such as a text search, whose matches may all lie at the far end of the sort's index. */
  scattered?: boolean
  /** For a filter that costs much on each row. */
  countUpTo?: number
}

/** One page of a query. The cursor holds the last row's sort keys, so a deep page costs what the first does. */
export async function paginate<DB, Table extends keyof DB, Row, Item, Plain, Main extends keyof Plain>(
  { db }: { db: Db },
  query: SelectQueryBuilder<DB, Table, Row>,
  { limit, cursor }: PageQuery,
  { by, order, present, counted, scattered, countUpTo = MAX_TOTAL }: Listing<Row, Item, Plain, Main>,
): Promise<Page<Item>> {
  const keys = by.map((key) => (typeof key === 'string' ? sql.ref(key) : key))
  const window = {
    keys,
    order,
    limit: limit + 1,
    after: cursor ? decodeCursor(cursor, keys.length) : undefined,
  }
  const all = ((counted ?? query) as typeof query).clearSelect().limit(sql.lit(countUpTo + 1))

  async function select() {
    const matches = scattered ? await pickAmongMatches(db, all, window) : undefined
    if (matches?.total === 0) return { total: 0, rows: [] }
    const inPage =
      matches && matches.total <= countUpTo
        ? sql<SqlBool>`${keys.at(-1)} = any(${matches.ids})`
        : isAfter(window)
    const rows = await query
      .select(sql<string>`json_build_array(${sql.join(keys)})::text`.as('sortKeys'))
      .where(inPage)
      .modifyEnd(firstRows(window))
      .execute()
    const total = matches?.total ?? (rows.length > limit || cursor ? await count(db, all) : rows.length)
    return { total, rows: rows as (Row & { sortKeys?: string })[] }
  }

  const { rows, total } = await select().catch((error: unknown) => {
    if (cursor && isDataException(error)) refuseCursor()
    throw error
  })
  const shown = rows.slice(0, limit)
  const nextCursor = rows.length > limit ? encodeCursor(shown.at(-1)?.sortKeys) : null
  // Blanked, since taking a key out of every row is slow. JSON leaves it out.
  for (const row of shown) row.sortKeys = undefined
  return {
    items: shown.map(present),
    total: Math.min(total, countUpTo),
    totalCapped: total > countUpTo,
    nextCursor,
  }
}

/** The whole of a list, in the order of its pages. */
export function sorted<DB, Table extends keyof DB, Row>(
  query: SelectQueryBuilder<DB, Table, Row>,
  { by, order }: Order,
) {
  return by.reduce(
    (rows: typeof query, key) => rows.orderBy(typeof key === 'string' ? sql.ref(key) : key, order),
    query,
  )
}

interface Window {
  keys: Expression<unknown>[]
  order: SortOrder
  limit: number
  after?: string[]
}

function isAfter({ keys, order, after }: Window) {
  if (!after) return sql<SqlBool>`true`
  return sql<SqlBool>`(${sql.join(keys)}) ${order === 'asc' ? sql`>` : sql`<`} (${sql.join(after)})`
}

// The limit is written out, so that a prepared statement is planned for it.
function firstRows({ keys, order, limit }: Window) {
  return sql`order by ${sql.join(keys, sql.raw(` ${order}, `))} ${sql.raw(order)} limit ${sql.lit(limit)}`
}

async function count<DB, Table extends keyof DB>(db: Db, all: SelectQueryBuilder<DB, Table, object>) {
  const { rows } = await sql<{ total: number }>`select count(*) as total from ${all} as capped`.execute(db)
  return rows[0]?.total ?? 0
}

/** Finds the matches first and sorts them after, which counts them too. */
async function pickAmongMatches<DB, Table extends keyof DB>(
  db: Db,
  all: SelectQueryBuilder<DB, Table, object>,
  window: Window,
) {
  const found = all.select(window.keys.map((key, index) => sql`${key}`.as(`key${index}`)))
  const among = { ...window, keys: window.keys.map((_, index) => sql.ref(`key${index}`)) }
  const { rows } = await sql<{ total: number; ids: string[] }>`with matches as materialized ${found}
    select count(*) as total,
      to_json(array(select ${among.keys.at(-1)} from matches where ${isAfter(among)} ${firstRows(among)})) as ids
    from matches`.execute(db)
  return rows[0]
}

function encodeCursor(sortKeys = '[]'): string {
  return Buffer.from((JSON.parse(sortKeys) as unknown[]).join('\0')).toString('base64url')
}

function decodeCursor(cursor: string, keyCount: number): string[] {
  const values = Buffer.from(cursor, 'base64url').toString().split('\0')
  return values.length === keyCount ? values : refuseCursor()
}

function isDataException(error: unknown): boolean {
  return error instanceof Error && 'code' in error && String(error.code).startsWith('22')
}

function refuseCursor(): never {
  refuse({ code: 'malformed_request', errors: [{ field: 'cursor', code: 'invalid' }] })
}
