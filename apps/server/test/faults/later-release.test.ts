import { sql } from 'kysely'
import { expect, test, vi } from 'vitest'
import { operateAlone } from '../../src/commands/operate.ts'
import { checkBackup } from '../../src/platform/backup/check-backup.ts'
import { restore } from '../../src/platform/backup/restore.ts'
import { openDatabase } from '../../src/platform/database/database.ts'
import { createLog } from '../../src/platform/log.ts'
import { openFileStore } from '../../src/platform/open-file-store.ts'
import { readSettings } from '../../src/platform/settings.ts'
import { newPath, ownPostgres, serverWithASale } from './setting.ts'

const NEW_TABLE = vi.hoisted(
  () => `create table later (id int generated always as identity, word text,
    size int generated always as (length(word)) stored, sale_id uuid references sales (id));`,
)

// This process plays a later release. It has a table that the backup's code never names, and one more migration.
vi.mock('../../src/platform/database/migrations/0001-model.ts', async (original) => ({
  model: (await original()).model + NEW_TABLE,
}))
vi.mock('kysely/migration', async (original) => {
  const { Migrator } = await original()
  const later = { up: (db) => sql`update later set word = upper(word)`.execute(db) }
  return {
    Migrator: class extends Migrator {
      constructor({ provider, ...options }) {
        const getMigrations = async () => ({ ...(await provider.getMigrations()), '9999-later': later })
        super({ ...options, provider: { getMigrations } })
      }
    },
  }
})

const { newEnvironment } = ownPostgres()

async function unmigrated(settings, act) {
  await (await openDatabase(settings, createLog('silent'), act)).close()
}

test('a later release backs up without migrating, and its restore loads a new table and then migrates on', async () => {
  const { environment, sale } = await serverWithASale(await newEnvironment('PostgreSQL'))
  const source = readSettings(environment)
  await unmigrated(source, async (db) => {
    await sql.raw(NEW_TABLE).execute(db)
    await db.insertInto('later').values({ word: 'kept', saleId: sale.id }).execute()
  })
  const path = newPath()
  await operateAlone(source, 'backup', path)
  await unmigrated(source, async (db) =>
    expect(await db.selectFrom('later').select('word').execute()).toEqual([{ word: 'kept' }]),
  )

  const target = readSettings(await newEnvironment('embedded'))
  await unmigrated(target, async (db) => {
    await restore(await checkBackup(path), db, await openFileStore(target))
    await db.insertInto('later').values({ word: 'new' }).execute()
    expect(await db.selectFrom('later').selectAll().orderBy('id').execute()).toEqual([
      { id: 1, word: 'KEPT', size: 4, saleId: sale.id },
      { id: 2, word: 'new', size: 3, saleId: null },
    ])
  })
})
