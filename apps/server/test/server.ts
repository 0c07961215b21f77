import { cpSync, mkdtempSync } from 'node:fs'
import { join } from 'node:path'
import { sql } from 'kysely'
import { inject } from 'vitest'
import { openApp } from '../src/app.ts'
import { readSettings } from '../src/platform/settings.ts'
import { expiryJob } from '../src/workflows/expiry.ts'
import { createDatabase } from './create-database.ts'

/** Every test starts at this moment: a Wednesday, 10:00 in Paris. */
export const START = new Date('2027-01-06T09:00:00Z')

let now = START

export const clock = {
  now: () => now,
  set: (moment: Date | string) => void (now = new Date(moment)),
  advance: ({ days = 0, minutes = 0 }) =>
    clock.set(new Date(now.getTime() + (days * 24 * 60 + minutes) * 60_000)),
}

/** Set by CI, to run the same tests on a PostgreSQL server. */
export const postgresUrl = process.env.TEST_DATABASE_URL

let started

/** One real server for each worker, on loopback. Tests keep apart by each making its own organization. */
export function testServer() {
  return (started ??= startServer())
}

export async function runExpiryJob() {
  const { runtime } = await testServer()
  await expiryJob.run(runtime.newWork(), {})
}

/** Settings for a database and a data folder that nothing else uses. */
export async function freshEnvironment() {
  const DATA_DIR = mkdtempSync(join(inject('scratch'), 'data-'))
  if (!postgresUrl) {
    cpSync(inject('preparedData'), DATA_DIR, { recursive: true })
    return { DATA_DIR }
  }
  return { DATA_DIR, DATABASE_URL: await createDatabase(postgresUrl) }
}

/** A server apart from the worker's, for other settings. Close it. */
export async function startServer(variables = {}) {
  const environment = { ...(!('DATA_DIR' in variables) && (await freshEnvironment())), ...variables }
  const app = await openApp(readSettings(environment), clock.now)
  await app.listen('127.0.0.1', 0)
  // Not what `listen` gives, which is PUBLIC_URL when that is set.
  const url = app.http.listeningOrigin
  return { ...app, url, environment, db: app.runtime.newWork().db }
}

/** Runs what is waiting in a job's queue, due or not, and gives the seconds that each was told to wait. */
export async function runQueued({ runtime, db }, job) {
  const { rows } = await sql`delete from pgboss.job where name = ${job.name}
    returning data, round(extract(epoch from start_after - created_on)) as delay`.execute(db)
  for (const { data } of rows) await job.run(runtime.newWork(), data)
  return rows.map(({ delay }) => delay)
}
