import { chmodSync, existsSync, readdirSync, rmSync, statSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { sql } from 'kysely'
import { expect, test, vi } from 'vitest'
import { backUp } from '../../src/platform/backup/back-up.ts'
import { freeBytes, RESERVED_BYTES } from '../../src/platform/disk-space.ts'
import { file } from '../http-client.ts'
import { command } from '../process.ts'
import { png } from '../samples.ts'
import { newPath, ownPostgres, scratchFolder, serverWithASale, withData } from './setting.ts'

vi.mock('../../src/platform/disk-space.ts', { spy: true })

const { cluster, newEnvironment } = ownPostgres()
const refusedInOneLine = (words) => ({
  code: 1,
  output: expect.stringMatching(new RegExp(`^.*${words}.*\\n$`)),
})

test('commands with a wrong setting say so in one line, and leave the database fit for a restore', async () => {
  const { environment, admin } = await serverWithASale(await newEnvironment('PostgreSQL'))
  const path = newPath()
  await command(environment, 'backup', path)
  const missing = join(scratchFolder(), 'missing')
  expect(await command(environment, 'backup', join(missing, 'backup.tar'))).toEqual(
    refusedInOneLine('no such file or directory'),
  )
  expect(await command({ ...environment, DATA_DIR: missing }, 'backup', newPath())).toEqual(
    refusedInOneLine('DATA_DIR and S3 settings'),
  )
  expect(existsSync(missing)).toBe(false)

  const empty = await newEnvironment('PostgreSQL')
  expect(await command(empty, 'backup', newPath())).toEqual(refusedInOneLine('holds no data'))
  expect(await command(empty, 'reset-password', admin.email)).toEqual(refusedInOneLine('holds no data'))

  await withData(environment, ({ db }) => sql`create role guest login`.execute(db))
  const asGuest = { ...empty, DATABASE_URL: empty.DATABASE_URL.replace('postgres@', 'guest@') }
  expect(await command(asGuest, 'restore', path)).toEqual(refusedInOneLine('database’s owner'))
  const noStore = { ...empty, DATA_DIR: scratchFolder() }
  writeFileSync(join(noStore.DATA_DIR, 'files'), '')
  expect(await command(noStore, 'restore', path)).toEqual(refusedInOneLine('the file store failed'))
  expect(await command(empty, 'restore', path)).toMatchObject({ code: 0 })
})

test('files that are gone, rotten or unreadable are named, and all the rest is saved', async () => {
  const { environment, admin, sale } = await serverWithASale(await newEnvironment('PostgreSQL'))
  for (let scan = 0; scan < 12; scan++) await admin.post(`/sales/${sale.id}/uploads`, file('scan.png', png()))
  const folder = join(environment.DATA_DIR, 'files', admin.orgId)
  const [rotten, ...gone] = readdirSync(folder).slice(1)
  writeFileSync(join(folder, rotten), 'Rot')
  for (const name of gone) rmSync(join(folder, name))

  const path = newPath()
  const output = expect.stringMatching(/ 1 files.*(\nfiles\/\S+){10}\n… and 2 more/s)
  expect(await command(environment, 'backup', path)).toEqual({ code: 1, output })
  expect(await command(await newEnvironment('PostgreSQL'), 'restore', path)).toEqual({ code: 0, output })

  const withReadsFailing = (code) => {
    const read = () => Promise.reject(new Error('No read', { cause: Object.assign(new Error(), { code }) }))
    return withData(environment, (work) => backUp({ ...work, files: { read } }, newPath()))
  }
  expect((await withReadsFailing('EIO')).lost).toHaveLength(13)
  await expect(withReadsFailing('ECONNREFUSED')).rejects.toThrow('No read')
})

test('a backup that would take the room kept for the database is not begun', async () => {
  const folder = scratchFolder()
  freeBytes.mockResolvedValueOnce(RESERVED_BYTES)
  await expect(
    withData(await newEnvironment('PostgreSQL'), (work) => backUp(work, join(folder, 'backup.tar'))),
  ).rejects.toThrow('has 100 MB free')
  expect(readdirSync(folder)).toEqual([])
})

test('in a data folder that anyone may enter, the database is its owner’s alone', async () => {
  const { DATA_DIR } = await newEnvironment('embedded')
  chmodSync(DATA_DIR, 0o755)
  await command({ DATA_DIR }, 'create-org')
  expect(statSync(join(DATA_DIR, 'database')).mode & 0o777).toBe(0o700)
})

test('a database that cannot hold every character is refused', async () => {
  const environment = await newEnvironment('PostgreSQL')
  await withData(environment, ({ db }) =>
    sql`create database latin encoding 'LATIN1' locale 'C' template template0`.execute(db),
  )
  const DATABASE_URL = new URL('latin', cluster.url).href
  expect(await command({ ...environment, DATABASE_URL }, 'create-org')).toEqual(
    refusedInOneLine('UTF8 is needed'),
  )
})
