import { readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { sql } from 'kysely'
import { expect, test } from 'vitest'
import { openDemo } from '../../src/demo/open-demo.ts'
import { readArchive, writeArchive } from '../../src/platform/backup/archive.ts'
import { dataTableNames } from '../../src/platform/backup/tables.ts'
import { readSettings } from '../../src/platform/settings.ts'
import { command } from '../process.ts'
import { pagesOf } from '../samples.ts'
import {
  newBucket,
  newPath,
  ownPostgres,
  s3Url,
  scratchFolder,
  serve,
  serverWithASale,
  withData,
} from './setting.ts'
import { expectNothingLost, startWorkload } from './workload.ts'

const { newEnvironment } = ownPostgres()
const succeeded = { code: 0 }

const everyTable = (environment) =>
  withData(environment, async ({ db }) => {
    const tables = {}
    for (const table of await dataTableNames(db)) {
      const { rows } = await sql`select * from ${sql.id(table)}`.execute(db)
      tables[table] = new Set(rows.map((row) => JSON.stringify(row)))
    }
    return tables
  })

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
  const idsOfSales = async (user) => (await user.get('/sales')).items.map(({ id }) => id)
  const soldBefore = await idsOfSales(admin)
  expect(soldBefore).not.toEqual([])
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
  expect(await idsOfSales((await serve(target)).client(admin.session))).toEqual(
    expect.arrayContaining(soldBefore),
  )
})

test('a damaged archive, a newer one or a target in use is refused, with nothing changed', async () => {
  const { environment, server } = await serverWithASale(await newEnvironment('PostgreSQL'))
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

test('a database from a newer release is refused', async () => {
  const environment = await newEnvironment('PostgreSQL')
  await withData(environment, ({ db }) =>
    sql`insert into kysely_migration values ('9999-future', '2099')`.execute(db),
  )
  for (const args of [['serve'], ['backup', newPath()]]) {
    expect(await command(environment, ...args)).toEqual({
      code: 1,
      output: expect.stringContaining('written by a newer release'),
    })
  }
})
