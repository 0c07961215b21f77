import type { PostgresPool, PostgresPoolClient } from 'kysely'
import type pg from 'pg'

/** Bounds what each connection keeps in PostgreSQL's memory. */
const MAX_STATEMENTS = 400

/** Planning a short query takes PostgreSQL longer than running it, so each connection prepares what it meets. */
export function preparingStatements(pool: pg.Pool): PostgresPool {
  const clients = new WeakMap<pg.PoolClient, PostgresPoolClient>()
  return {
    options: pool.options,
    end: () => pool.end(),
    async connect() {
      const client = await pool.connect()
      const preparing = clients.get(client) ?? preparingClient(client)
      clients.set(client, preparing)
      return preparing
    },
  }
}

function preparingClient(client: pg.PoolClient): PostgresPoolClient {
  const names = new Map<string, string>()

  function query(text: string, values: unknown[]) {
    // The best plan for a text search depends on its words.
    if (!names.has(text) && values.length > 0 && !/ like |starts_with/.test(text))
      names.set(text, `s${names.size}`)
    return client.query({ name: names.get(text), text, values })
  }

  return {
    query: query as unknown as PostgresPoolClient['query'],
    // A full connection makes way for a new one.
    release: (discard) => client.release(discard || names.size > MAX_STATEMENTS),
  }
}
