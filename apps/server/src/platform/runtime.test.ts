import fs from 'node:fs'
import { join } from 'node:path'
import { sql } from 'kysely'
import { describe, expect, onTestFinished, test, vi } from 'vitest'
import { freshEnvironment, postgresUrl } from '../../test/server.ts'
import { openRuntime, systemClock } from './runtime.ts'
import { readSettings } from './settings.ts'
import { transact } from './work.ts'

const open = (environment, jobs = []) => openRuntime(readSettings(environment), systemClock, jobs)

test.each([
  ['PORT', 'eighty'],
  ['PORT', '70000'],
  ['HOST', 'two words'],
  ['PUBLIC_URL', 'crm.example.com'],
  ['PUBLIC_URL', 'https://example.com/crm'],
  ['DATABASE_URL', 'mysql://localhost/crm'],
])('a bad %s (%s) stops the start, by name', (name, value) => {
  expect(() => readSettings({ [name]: value })).toThrow(new RegExp(`^${name}: `))
})

test('by default the server is embedded, on loopback, and no variable makes it a demo', () => {
  expect(readSettings({ DATABASE_URL: '', DEMO: 'true' })).toMatchObject({
    host: '127.0.0.1',
    port: 4000,
    databaseUrl: undefined,
    demo: false,
  })
})

test('a job runs only if its transaction commits, and a scheduled one runs at start', async () => {
  const ran = []
  const once = { name: 'once', run: async (_, { id }) => void ran.push(id) }
  const scheduled = { name: 'scheduled', cron: '0 0 1 1 *', run: async () => void ran.push('scheduled') }
  const runtime = await open(await freshEnvironment(), [once, scheduled])
  onTestFinished(() => runtime.close())

  const rolledBack = transact(runtime.newWork(), async (tx) => {
    await tx.jobs.enqueue(tx, once, { id: 'rolled back' })
    throw new Error('changed my mind')
  })
  await expect(rolledBack).rejects.toThrow('changed my mind')
  await transact(runtime.newWork(), (tx) => tx.jobs.enqueue(tx, once, { id: 'committed' }))
  await runtime.startJobs()
  await vi.waitFor(() => expect(new Set(ran)).toEqual(new Set(['committed', 'scheduled'])), 30_000)
})

test.runIf(postgresUrl)(
  'servers that start together on an empty PostgreSQL migrate once and share a key',
  async () => {
    const environment = await freshEnvironment()
    const runtimes = await Promise.all([open(environment), open(environment), open(environment)])
    onTestFinished(() => Promise.all(runtimes.map((runtime) => runtime.close())))
    const token = await runtimes[0].tokens.sign({ sid: 'session' }, new Date())
    expect(await runtimes[2].tokens.sessionIdOf(token, new Date())).toBe('session')
  },
)

describe.skipIf(postgresUrl)('the embedded database', () => {
  test('syncs each commit, keeps its folder to itself, and is vacuumed', async () => {
    const environment = await freshEnvironment()
    const runtime = await open(environment)
    onTestFinished(() => runtime.close())
    const { db } = runtime.newWork()

    const fsync = vi.spyOn(fs, 'fsyncSync')
    onTestFinished(() => fsync.mockRestore())
    await db.insertInto('secrets').values({ name: 'test', value: 'kept' }).execute()
    expect(fsync).toHaveBeenCalled()

    await expect(open(environment)).rejects.toThrow('Another process is using')

    await runtime.startJobs()
    const analyzed = sql`select 1 from pg_stats where tablename = 'secrets'`
    await vi.waitFor(async () => expect((await analyzed.execute(db)).rows).not.toEqual([]), 30_000)
  })

  test('starts again after a kill during its creation', async () => {
    const { DATA_DIR } = await freshEnvironment()
    fs.renameSync(join(DATA_DIR, 'database'), join(DATA_DIR, 'database.new'))
    fs.rmSync(join(DATA_DIR, 'database.new', 'global'), { recursive: true })
    await (await open({ DATA_DIR })).close()
    expect(fs.readdirSync(DATA_DIR).filter((name) => name.startsWith('database'))).toEqual(['database'])
  })

  test('refuses the folder of another PostgreSQL version', async () => {
    const { DATA_DIR } = await freshEnvironment()
    fs.writeFileSync(join(DATA_DIR, 'database', 'PG_VERSION'), '17\n')
    await expect(open({ DATA_DIR })).rejects.toThrow('holds a database of PostgreSQL 17')
  })
})

// With the queue's pause between jobs, these would take longer than a test may run.
test('a backlog of jobs is worked off without a pause', async () => {
  const ran = []
  const job = { name: 'backlog', run: async () => void ran.push(1) }
  const runtime = await open(await freshEnvironment(), [job])
  onTestFinished(() => runtime.close())
  await transact(runtime.newWork(), async (tx) => {
    for (let count = 0; count < 40; count++) await tx.jobs.enqueue(tx, job, {})
  })
  await runtime.startJobs()
  await expect.poll(() => ran.length, { timeout: 55_000 }).toBe(40)
})
