import { gunzipSync } from 'node:zlib'
import { sql } from 'kysely'
import type { Db } from '../database/database.ts'
import { migrate } from '../database/migrate.ts'
import type { FileKey, FileStore } from '../file-store.ts'
import { StartupError } from '../startup-error.ts'
import { readArchive } from './archive.ts'
import { type CheckedBackup, filesBeside } from './check-backup.ts'
import { fileEntry, tableOfEntry } from './manifest.ts'
import { insertRows, pinTextFormats, setSequences, tableNames, withoutForeignKeys } from './tables.ts'

/** One transaction makes the schema of the backup's day, loads it and migrates on, so a failure leaves no table. */
export async function restore(backup: CheckedBackup, pool: Db, store: FileStore): Promise<void> {
  await pool
    .withoutPlugins()
    .transaction()
    .execute(async (db) => {
      await checkTarget(db)
      await pinTextFormats(db)
      await migrate(db, backup.migration)
      await withoutForeignKeys(db, () => load(backup, db, store))
      await setSequences(db, backup.sequences)
      await migrate(db)
    })
  await sql`analyze`.execute(pool)
}

async function checkTarget(db: Db): Promise<void> {
  if ((await tableNames(db)).length > 0) {
    throw new StartupError(
      'The database is not empty. Restore into a new DATA_DIR, or a new database in DATABASE_URL, before its first start. Nothing was changed.',
    )
  }
  // Within a transaction, the migrator hides this refusal behind another error.
  const { rows: allowed } = await sql`select where has_database_privilege(current_database(), 'create')
    and has_schema_privilege(current_schema(), 'create')`.execute(db)
  if (allowed.length === 0) {
    throw new StartupError(
      'The user in DATABASE_URL may not create tables and schemas. Make it the database’s owner. Nothing was changed.',
    )
  }
}

// Files are never removed on a failure: the store may be one that already held them, and a retry writes the same.
async function load({ path, files, filesAre }: CheckedBackup, db: Db, store: FileStore): Promise<void> {
  const keyOfEntry = new Map<string, FileKey>(files.map((file) => [fileEntry(file), file]))
  for await (const { name, content } of readArchive(path)) {
    const table = tableOfEntry(name)
    const key = keyOfEntry.get(name)
    if (table) await insertRows(db, table, JSON.parse(gunzipSync(content).toString()) as string[])
    else if (key) await store.put(key, content)
  }
  for (const file of filesAre === 'beside' ? files : [])
    await store.put(file, await filesBeside(path).read(file))
}
