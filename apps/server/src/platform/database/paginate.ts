import { refuse } from '@crm/domain/errors'
import { MAX_TOTAL, type Page, type PageQuery, type SortOrder } from '@crm/domain/route'
import { type Expression, type SelectQueryBuilder, sql, type SqlBool } from 'kysely'
import type { Db } from './database.ts'

interface Listing<Row, Item> {
  /** Columns or expressions, never null. The last must be unique. */
  by: (string | Expression<unknown>)[]
  order: SortOrder
  present: (row: Row) => Item
}

/** One page of a query. The cursor holds the last row's sort keys, so a deep page costs what the first does. */
export async function paginate<DB, Table extends keyof DB, Row, Item>(
  { db }: { db: Db },
  query: SelectQueryBuilder<DB, Table, Row>,
  { limit, cursor }: PageQuery,
  { by, order, present }: Listing<Row, Item>,
): Promise<Page<Item>> {
  const keys = by.map((key) => (typeof key === 'string' ? sql.ref(key) : key))
  let page = query
    .select(sql<string[]>`array[${sql.join(keys.map((key) => sql`(${key})::text`))}]`.as('sortKeys'))
    .limit(limit + 1)
  for (const key of keys) page = page.orderBy(key, order)
  if (cursor) {
    const after = sql.join(decodeCursor(cursor, keys.length))
    page = page.where(sql<SqlBool>`(${sql.join(keys)}) ${order === 'asc' ? sql`>` : sql`<`} (${after})`)
  }

  const rows = await page.execute().catch((error: unknown) => {
    if (cursor && isDataException(error)) refuseCursor()
    throw error
  })
  const more = rows.length > limit
  const total = more || cursor ? await count(db, query) : rows.length
  const shown = rows.slice(0, limit) as (Row & { sortKeys: string[] })[]
  return {
    items: shown.map(({ sortKeys: _, ...row }) => present(row as Row)),
    total: Math.min(total, MAX_TOTAL),
    totalCapped: total > MAX_TOTAL,
    nextCursor: more ? Buffer.from(shown.at(-1)?.sortKeys.join('\0') ?? '').toString('base64url') : null,
  }
}

async function count<DB, Table extends keyof DB, Row>(db: Db, query: SelectQueryBuilder<DB, Table, Row>) {
  const capped = query
    .clearSelect()
    .select(sql.lit(1).as('one'))
    .limit(MAX_TOTAL + 1)
  const { rows } = await sql<{ total: number }>`select count(*) as total from ${capped} as capped`.execute(db)
  return rows[0]?.total ?? 0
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
