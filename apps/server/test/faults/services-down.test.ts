import { spawnSync } from 'node:child_process'
import { renameSync, rmSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import pg from 'pg'
import { expect, onTestFinished, test } from 'vitest'
import { cuttableLink } from '../cuttable-link.ts'
import { file } from '../http-client.ts'
import { freePort } from '../postgres-cluster.ts'
import { command } from '../process.ts'
import { addContact, PASSWORD, reservation, uniqueEmail } from '../records.ts'
import { png } from '../samples.ts'
import { newBucket, ownPostgres, s3Url, scratchFolder, serve } from './setting.ts'

const { newEnvironment } = ownPostgres()

async function expectSalesToWaitFor(store, environment) {
  const { admin, addProject, addUnit } = await (await serve(environment)).setUp()
  const project = await addProject()
  const contact = await addContact(admin)
  const sale = await admin.post('/sales', reservation(await addUnit(project), contact))
  const [contract] = (await admin.get(`/sales/${sale.id}/documents`)).items
  const unit = await addUnit(project)
  const attempts = () =>
    Promise.all([
      admin.try.post('/sales', reservation(unit, contact)),
      admin.try.post(`/sales/${sale.id}/uploads`, file('scan.png', png())),
      admin.try.get(`/documents/${contract.id}/file`),
    ])

  store.cut()
  for (const { body } of await attempts())
    expect(body).toMatchObject({ status: 503, code: 'storage_unavailable' })
  expect([(await admin.get(`/units/${unit.id}`)).status, (await admin.get('/sales')).total]).toEqual([
    'available',
    1,
  ])
  await admin.post('/options', { unitId: unit.id, contactId: contact.id })
  store.mend()
  expect((await attempts()).map(({ status }) => status)).toEqual([201, 201, 200])
}

test('with the files’ folder gone, nothing is half sold, options go on, and all resumes with it', async () => {
  const environment = await newEnvironment('PostgreSQL')
  const files = join(environment.DATA_DIR, 'files')
  const store = {
    cut() {
      renameSync(files, `${files}.away`)
      writeFileSync(files, '')
    },
    mend() {
      rmSync(files)
      renameSync(`${files}.away`, files)
    },
  }
  await expectSalesToWaitFor(store, environment)
})

test.runIf(s3Url)('the same holds with S3 down, and a wrong bucket stops the start', async () => {
  const link = await cuttableLink(s3Url)
  onTestFinished(link.close)
  const environment = { ...(await newEnvironment('PostgreSQL')), ...(await newBucket(link.url)) }
  await expectSalesToWaitFor(link, environment)
  expect(await command({ ...environment, S3_BUCKET: 'missing' }, 'serve')).toEqual({
    code: 1,
    output: expect.stringContaining('S3_BUCKET: missing'),
  })
})

test('with SMTP down an invitation is made all the same, and its mail waits to be tried again', async () => {
  const server = await serve({
    ...(await newEnvironment('PostgreSQL')),
    SMTP_URL: `smtp://127.0.0.1:${await freePort()}`,
  })
  const { admin } = await server.setUp()
  const { invitationCode: code } = await admin.post('/users', {
    name: 'Inès',
    email: uniqueEmail(),
    role: 'staff',
  })
  await expect
    .poll(async () => (await admin.get('/outbox')).items, { timeout: 20_000 })
    .toMatchObject([{ status: 'queued', attempts: 1, failure: expect.stringContaining('ECONNREFUSED') }])
  await server.client().post('/auth/accept-invitation', { code, password: PASSWORD })
})

// It mounts a small disk in a namespace of its own, which not every machine allows.
const ON_A_SMALL_DISK = [
  'unshare',
  '-rm',
  'sh',
  '-c',
  'mount -t tmpfs -o size=300m none "$DATA_DIR" && exec "$@"',
  'sh',
]

test.runIf(process.env.TEST_FULL_DISK)(
  'on a full disk writes are refused, reads go on, and all resumes once there is room',
  async () => {
    const DATA_DIR = scratchFolder()
    const server = await serve({ DATA_DIR }, ON_A_SMALL_DISK)
    const { admin } = await server.setUp()
    const kept = [await addContact(admin)]
    const ballast = `/proc/${server.pid}/root${DATA_DIR}/ballast`
    expect(() => writeFileSync(ballast, Buffer.alloc(300 * 1024 * 1024))).toThrow('ENOSPC')

    const add = () => admin.try.post('/contacts', { lastName: 'Late', email: uniqueEmail() })
    async function statusOfWrite() {
      const { status, body } = await add()
      if (status === 201) kept.push(body)
      return status
    }
    await expect.poll(statusOfWrite).toBe(507)
    expect((await admin.get('/contacts')).total).toBe(kept.length)
    rmSync(ballast)
    await expect.poll(statusOfWrite).toBe(201)
    expect((await admin.get('/contacts')).total).toBe(kept.length)
  },
)

test.runIf(process.env.TEST_FULL_DISK)(
  'when its log cannot grow, the embedded database ends the process rather than hang it',
  () => {
    const platform = new URL('../../src/platform', import.meta.url).href
    const script = `import { writeFile } from 'node:fs/promises'
    import { openRuntime, systemClock } from '${platform}/runtime.ts'
    import { readSettings } from '${platform}/settings.ts'
    const { db } = (await openRuntime(readSettings(process.env), systemClock, [])).newWork()
    await writeFile(process.env.DATA_DIR + '/ballast', Buffer.alloc(300 * 1024 * 1024)).catch(() => {})
    await db.selectNoFrom(({ fn }) => fn('pg_switch_wal').as('at')).execute()
    await db.transaction().execute((tx) => tx.insertInto('secrets').values({ name: 'late', value: '' }).execute())`
    const [program, ...args] = [...ON_A_SMALL_DISK, process.execPath, '--input-type=module', '-e', script]
    const env = { PATH: process.env.PATH, DATA_DIR: scratchFolder() }
    expect(spawnSync(program, args, { env, encoding: 'utf8', timeout: 120_000 })).toMatchObject({
      status: 1,
      stderr: expect.stringMatching(/has stopped: .*No space left/),
    })
  },
)

test('the log is JSON, and holds nothing personal or secret, even when the database quotes a row', async () => {
  const environment = await newEnvironment('PostgreSQL')
  const server = await serve({ ...environment, LOG_LEVEL: 'debug' })
  const { admin } = await server.setUp()
  const atStart = server.output().length
  const database = new pg.Client(environment.DATABASE_URL)
  await database.connect()
  await database.query(`create function break() returns trigger language plpgsql as $$ begin raise 'Broken on %', new; end $$;
    create trigger break before insert on contacts for each row execute function break()`)
  await database.end()

  await admin.try.post('/contacts', { lastName: 'Lefèvre', email: 'helene@example.com', phone: '0639981234' })
  await admin.get('/search?q=searched')
  await server.client().try.post('/auth/sign-in', { email: admin.email, password: 'mistyped' })
  await fetch(`${server.url}/invitation?code=SECRETCODE`)
  await server.stop()
  const log = server.output().slice(atStart)
  const lines = log
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line))
  expect(lines).toContainEqual(
    expect.objectContaining({ place: 'POST /api/contacts', err: expect.objectContaining({ code: 'P0001' }) }),
  )
  expect(lines).toContainEqual(expect.objectContaining({ route: '/api/search', status: 200, role: 'admin' }))
  expect(
    [
      'Lefèvre',
      'helene',
      '639981234',
      'searched',
      'mistyped',
      'SECRETCODE',
      admin.email,
      admin.name,
      'eyJ',
    ].filter((secret) => log.includes(secret)),
  ).toEqual([])
})
