import { CompiledQuery, PostgresDialect } from 'kysely'
import pg from 'pg'
import type { Log } from '../log.ts'
import { StartupError } from '../startup-error.ts'
import { type Engine, parsers } from './engine.ts'
import { listenOnPostgres } from './postgres-listener.ts'
import { preparingStatements } from './prepared-statements.ts'

const OLDEST_VERSION = 15
// Our queries are many and short, and their data is in memory: compiling one or splitting it costs more than it saves.
const TUNING = 'set jit = off; set max_parallel_workers_per_gather = 0; set random_page_cost = 1.1'
/** A connection's prepared statements end with it. */
const IDLE_MS = 4 * 60_000

export async function connectPostgres(connectionString: string, log: Log): Promise<Engine> {
  const types = new pg.TypeOverrides()
  for (const [oid, parser] of Object.entries(parsers)) types.setTypeParser(Number(oid), parser)
  const pool = new pg.Pool({
    connectionString,
    types,
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
    idleTimeoutMillis: IDLE_MS,
  })
  // Without a listener, a connection that the server drops would end the process.
  pool.on('error', (error) => log.warn({ err: error }, 'lost an idle database connection'))
  pool.on('connect', (client) => client.on('error', () => {}))

  try {
    await checkServer(pool)
  } catch (error) {
    await pool.end()
    throw new StartupError(`DATABASE_URL cannot be used: ${describe(error)}`, { cause: error })
  }
  return {
    dialect: new PostgresDialect({
      pool: preparingStatements(pool),
      onCreateConnection: async (connection) => {
        await connection.executeQuery(CompiledQuery.raw(TUNING))
      },
    }),
    bossOptions: { connectionString, max: 2 },
    upkeep: [],
    announce: (channel, payload) => pool.query('select pg_notify($1, $2)', [channel, payload]),
    listen: (channel, listener) => listenOnPostgres(connectionString, channel, listener),
  }
}

async function checkServer(pool: pg.Pool): Promise<void> {
  const { rows } = await pool.query<{ major: number; encoding: string }>(
    `select current_setting('server_version_num')::int / 10000 as major, current_setting('server_encoding') as encoding`,
  )
  const major = rows[0]?.major ?? 0
  if (major < OLDEST_VERSION)
    throw new Error(`it is PostgreSQL ${major}, and ${OLDEST_VERSION} or later is needed`)
  if (rows[0]?.encoding !== 'UTF8')
    throw new Error(`its encoding is ${rows[0]?.encoding}, and UTF8 is needed`)
}

function describe(error: unknown): string {
  if (error instanceof AggregateError) return describe(error.errors[0])
  return error instanceof Error ? error.message : String(error)
}
