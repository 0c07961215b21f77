import { cpSync, existsSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { sql } from 'kysely'
import { expect, test } from 'vitest'
import { openDemo } from '../../src/demo/open-demo.ts'
import { readArchive, writeArchive } from '../../src/platform/backup/archive.ts'
import { backUp } from '../../src/platform/backup/back-up.ts'
import { dailyBackupJob } from '../../src/platform/backup/daily.ts'
import { dataTableNames } from '../../src/platform/backup/tables.ts'
import { openRuntime, systemClock } from '../../src/platform/runtime.ts'
import { readSettings } from '../../src/platform/settings.ts'
import { command } from '../process.ts'
import { addContact, reservation } from '../records.ts'
import { pagesOf } from '../samples.ts'
import { newBucket, ownPostgres, s3Url, scratchFolder, serve } from './setting.ts'
import { expectNothingLost, startWorkload } from './workload.ts'

const { newEnvironment } = ownPostgres()
const newPath = () => join(scratchFolder(), 'backup.tar')
const succeeded = { code: 0 }

async function withData(environment, act) {
  const runtime = await openRuntime(readSettings(environment), systemClock, [])
  return act(runtime.newWork()).finally(() => runtime.close())
}

const everyTable = (environment) =>
  withData(environment, async ({ db }) => {
    const tables = {}
    for (const table of await dataTableNames(db)) {
      const { rows } = await sql`select * from ${sql.id(table)}`.execute(db)
      tables[table] = new Set(rows.map((row) => JSON.stringify(row)))
    }
    return tables
  })

async function serverWithASale(engine = 'PostgreSQL', environment?) {
  environment ??= await newEnvironment(engine)
  const server = await serve(environment)
  const { admin, addProject, addUnit } = await server.setUp()
  const sale = await admin.post(
    '/sales',
    reservation(await addUnit(await addProject()), await addContact(admin)),
  )
  return { environment, server, admin, sale }
}

test('the demo goes to PostgreSQL and back with every table the same, and its contracts open', async () => {
  const demo = await newEnvironment('embedded')
  const app = await openDemo(readSettings(demo))
  const { personas } = (await app.http.inject('/api/demo')).json()
  const session = (
    await app.http.inject({
      method: 'POST',
      url: '/api/demo/sign-in',
      payload: { personaId: personas[0].id },
    })
  ).json()
  await app.close()
  const original = await everyTable(demo)
  expect(Object.keys(original).length).toBeGreaterThan(30)

  const postgres = { ...(await newEnvironment('PostgreSQL')), ...(s3Url && (await newBucket())) }
  const embedded = await newEnvironment('embedded')
  for (const [source, target] of [
    [demo, postgres],
    [postgres, embedded],
  ]) {
    const path = newPath()
    expect(await command(source, 'backup', path)).toMatchObject(succeeded)
    expect(statSync(path).mode & 0o777).toBe(0o600)
    expect(await command(target, 'restore', path)).toMatchObject(succeeded)
    expect(await everyTable(target)).toEqual(original)
  }

  for (const target of [postgres, embedded]) {
    // A token from before still works, so the keys came too.
    const admin = (await serve(target)).client({ token: session.token })
    const [sale] = (await admin.get('/sales?q=A23')).items
    const contract = (await admin.get(`/sales/${sale.id}/documents`)).items.at(-1)
    expect((await pagesOf(await admin.get(`/documents/${contract.id}/file`)))[0]).toContain('Hélène Lefèvre')
  }
})

test('backup, create-org and reset-password work while the embedded server is writing, however deep its folder', async () => {
  const environment = { DATA_DIR: join(scratchFolder(), 'a-long-name'.repeat(12)) }
  const server = await serve(environment)
  const { admin, addProject } = await server.setUp()
  const workload = startWorkload(() => admin, await addProject())
  await workload.untilMoreWrites(20)
  const path = newPath()
  expect(await command(environment, 'backup', path)).toMatchObject(succeeded)
  await workload.stop()
  expect((await command(environment, 'create-org')).output).toContain(`${server.url}/setup?code=`)
  expect((await command(environment, 'reset-password', admin.email)).output).toContain(
    `${server.url}/reset-password?code=`,
  )
  expect(await command(environment, 'backup', path)).toEqual({
    code: 1,
    output: expect.stringContaining('already exists'),
  })
  expect(statSync(join(environment.DATA_DIR, 'control.sock')).mode & 0o777).toBe(0o600)

  const target = await newEnvironment('PostgreSQL')
  expect(await command(target, 'restore', path)).toMatchObject(succeeded)
  await expectNothingLost(target, {})
})

test('a damaged archive, a newer one or a target in use is refused, with nothing changed', async () => {
  const { environment, server } = await serverWithASale()
  await server.stop()
  const path = newPath()
  await command(environment, 'backup', path)
  const whole = readFileSync(path)
  const flipped = Buffer.from(whole)
  flipped[whole.indexOf('%PDF') + 100] ^= 1

  const target = await newEnvironment('embedded')
  for (const content of [
    flipped,
    whole.subarray(0, whole.length / 2),
    whole.subarray(0, whole.lastIndexOf('SHA256')),
    Buffer.from('Not a backup'),
    Buffer.alloc(0),
  ]) {
    const damaged = newPath()
    writeFileSync(damaged, content)
    expect(await command(target, 'restore', damaged)).toEqual({
      code: 1,
      output: expect.stringContaining('damaged'),
    })
  }
  const newer = await rewritten(path, (name, content) =>
    name === 'manifest.json'
      ? content.toString().replace(/"migration":"[^"]*"/, '"migration":"9999-future"')
      : content,
  )
  expect(await command(target, 'restore', newer)).toEqual({
    code: 1,
    output: expect.stringContaining('newer release'),
  })
  expect(readdirSync(target.DATA_DIR)).toEqual([])

  const before = await everyTable(environment)
  expect(await command(environment, 'restore', path)).toEqual({
    code: 1,
    output: expect.stringContaining('not empty'),
  })
  expect(await everyTable(environment)).toEqual(before)

  // A failure half way through leaves a database that is still empty.
  const empty = await newEnvironment('PostgreSQL')
  expect(
    (
      await command(
        empty,
        'restore',
        await rewritten(path, (name, content) => (name.startsWith('tables/users/') ? undefined : content)),
      )
    ).code,
  ).toBe(1)
  expect(await command(empty, 'restore', path)).toMatchObject(succeeded)
})

async function rewritten(path, change) {
  const copy = newPath()
  await writeArchive(copy, async (add) => {
    for await (const { name, content } of readArchive(path)) {
      const changed = change(name, content)
      if (changed) await add(name, Buffer.from(changed))
    }
  })
  return copy
}

test('a table that the backup has never heard of is in it, and a lost file is named without stopping it', async () => {
  const { environment, server } = await serverWithASale()
  await server.stop()
  rmSync(join(environment.DATA_DIR, 'files'), { recursive: true })
  const path = newPath()
  const { lost } = await withData(environment, async (work) => {
    await sql`create table later as select 'kept' as value`.execute(work.db)
    return backUp(work, path)
  })
  expect(lost).toHaveLength(1)
  expect((await Array.fromAsync(readArchive(path))).map(({ name }) => name)).toContain(
    'tables/later/0.json.gz',
  )
})

test('a database from a newer release is refused', async () => {
  const environment = await newEnvironment('PostgreSQL')
  await withData(environment, ({ db }) =>
    sql`insert into kysely_migration values ('9999-future', '2099')`.execute(db),
  )
  expect(await command(environment, 'serve')).toEqual({
    code: 1,
    output: expect.stringContaining('written by a newer release'),
  })
})

test('the embedded server backs itself up daily, keeps seven with one copy of each file, and any of them restores', async () => {
  const { environment, server, admin, sale } = await serverWithASale('embedded')
  await server.stop()
  const folder = join(environment.DATA_DIR, 'backups')
  const again = await serve(environment)
  await expect
    .poll(() => existsSync(folder) && readdirSync(folder), { timeout: 30_000 })
    .toContain(`daily-${new Date().toISOString().slice(0, 10)}.tar`)
  await again.stop()

  const unused = join(folder, 'files', admin.orgId, admin.id)
  writeFileSync(unused, 'A file that no kept backup names')
  await withData(environment, async (work) => {
    for (let day = 1; day <= 9; day++)
      await dailyBackupJob(folder).run({ ...work, now: new Date(`2099-01-0${day}`) }, {})
  })
  expect(readdirSync(folder)).toEqual([
    ...[3, 4, 5, 6, 7, 8, 9].map((day) => `daily-2099-01-0${day}.tar`),
    'files',
  ])
  expect(readdirSync(join(folder, 'files', admin.orgId))).toHaveLength(1)

  const target = await newEnvironment('PostgreSQL')
  const alone = newPath()
  cpSync(join(folder, 'daily-2099-01-03.tar'), alone)
  expect(await command(target, 'restore', alone)).toEqual({
    code: 1,
    output: expect.stringContaining('needs the folder “files”'),
  })
  expect(await command(target, 'restore', join(folder, 'daily-2099-01-03.tar'))).toMatchObject(succeeded)
  await expectNothingLost(target, { sales: [sale] })
})
