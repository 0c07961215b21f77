import { existsSync } from 'node:fs'
import { join } from 'node:path'
import { sum } from '@crm/domain/money'
import { sql } from 'kysely'
import type { Db } from '../database/database.ts'
import { freeBytes, RESERVED_BYTES } from '../disk-space.ts'
import { fileEntry, type Manifest } from './manifest.ts'

const megabytes = (bytes: number) => `${Math.ceil(bytes / 1024 / 1024)} MB`

/** A backup often shares the database's disk, which it must not be the one to fill. */
export async function checkRoom(db: Db, folder: string, filesAre: Manifest['filesAre']): Promise<void> {
  const files = await db.selectFrom('files').select(['orgId', 'id', 'sha256', 'bytes']).execute()
  const toCopy = files.filter((file) => filesAre === 'inside' || !existsSync(join(folder, fileEntry(file))))
  const { rows: tables } = await sql<{ bytes: number }>`select pg_table_size(oid) as bytes from pg_class
    where relnamespace = current_schema()::regnamespace and relkind = 'r'`.execute(db)
  const needed = RESERVED_BYTES + sum([...tables, ...toCopy].map(({ bytes }) => bytes))
  const free = await freeBytes(folder)
  if (free < needed)
    throw new Error(`the backup’s disk has ${megabytes(free)} free, and needs ${megabytes(needed)}`)
}
