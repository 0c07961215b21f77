import pg from 'pg'
import type { Listener } from './engine.ts'

const RETRY_MS = 1000
const CHECK_EVERY_MS = 15_000

/** Listens on a connection of its own, which it opens again whenever it is lost. */
export async function listenOnPostgres(connectionString: string, channel: string, { hear, onGap }: Listener) {
  let client: pg.Client | undefined
  let stopped = false

  async function connect(): Promise<void> {
    const opening = new pg.Client({
      connectionString,
      connectionTimeoutMillis: 10_000,
      query_timeout: 10_000,
    })
    client = opening
    opening.on('notification', ({ payload }) => hear(payload ?? ''))
    opening.on('error', () => replace(opening))
    opening.on('end', () => replace(opening))
    await opening.connect()
    await opening.query(`listen ${pg.escapeIdentifier(channel)}`)
  }

  function replace(lost: pg.Client | undefined): void {
    if (stopped || !lost || lost !== client) return
    client = undefined
    void lost.end()
    onGap()
    setTimeout(reconnect, RETRY_MS).unref()
  }

  function reconnect(): void {
    if (!stopped) connect().then(onGap, () => replace(client))
  }

  await connect()
  // A connection that only listens never notices that a firewall has dropped it.
  const checking = setInterval(() => {
    const checked = client
    checked?.query('select 1').catch(() => replace(checked))
  }, CHECK_EVERY_MS).unref()

  return async () => {
    stopped = true
    clearInterval(checking)
    await client?.end()
  }
}
