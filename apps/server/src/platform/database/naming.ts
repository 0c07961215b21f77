// Names are in camel case here and in snake case in the database. Kysely's own plugin for this copies
// every query's tree, once more for each level of subquery, which took a quarter of a request's time.
import { type Dialect, type KyselyPlugin, PostgresQueryCompiler, type UnknownRow } from 'kysely'

export const snakeCase = remembering((name) =>
  name.replace(/[A-Z]/g, (capital) => `_${capital.toLowerCase()}`),
)
const camelCase = remembering((name) => name.replace(/_(.)/g, (_, letter: string) => letter.toUpperCase()))

class SnakeCaseCompiler extends PostgresQueryCompiler {
  protected override sanitizeIdentifier(identifier: string): string {
    return super.sanitizeIdentifier(snakeCase(identifier))
  }
}

export function writingSnakeCase(dialect: Dialect): Dialect {
  return {
    createDriver: () => dialect.createDriver(),
    createAdapter: () => dialect.createAdapter(),
    createIntrospector: (db) => dialect.createIntrospector(db),
    createQueryCompiler: () => new SnakeCaseCompiler(),
  }
}

export const readingCamelCase: KyselyPlugin = {
  transformQuery: ({ node }) => node,
  transformResult: async ({ result }) => ({ ...result, rows: renameKeys(result.rows, camelCase) }),
}

/** The rows must all have the same keys. */
export function renameKeys(rows: readonly UnknownRow[], rename: (key: string) => string): UnknownRow[] {
  const keys = Object.keys(rows[0] ?? {}).map((from) => ({ from, to: rename(from) }))
  // Copies of one blank row share a shape, which V8 reads and serializes much faster.
  const blank: UnknownRow = Object.fromEntries(keys.map(({ to }) => [to, null]))
  return rows.map((row) => {
    const renamed = { ...blank }
    for (const { from, to } of keys) renamed[to] = row[from]
    return renamed
  })
}

function remembering(rename: (name: string) => string): (name: string) => string {
  const known: Record<string, string> = Object.create(null)
  return (name) => (known[name] ??= rename(name))
}
