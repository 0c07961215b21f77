import { existsSync } from 'node:fs'
import { mkdir, readdir, rm } from 'node:fs/promises'
import { join, relative } from 'node:path'
import { sum } from '@crm/domain/money'
import { sql } from 'kysely'
import { freeBytes, RESERVED_BYTES } from '../disk-space.ts'
import type { Job } from '../jobs.ts'
import type { Work } from '../work.ts'
import { readArchive } from './archive.ts'
import { backUp } from './back-up.ts'
import { fileEntry, manifest } from './manifest.ts'

const KEPT = 7
const STORED_FILE = /^files\/[\da-f-]{36}\/[\da-f-]{36}(\.part)?$/
const DAILY = /^daily-\d{4}-\d\d-\d\d\.tar$/

/** It looks every hour and at each start, so a machine that is off at night is backed up too. */
export function dailyBackupJob(folder: string): Job {
  return { name: 'daily-backup', cron: '37 * * * *', run: (work) => backUpOnceADay(work, folder) }
}

async function backUpOnceADay(work: Work, folder: string): Promise<void> {
  // An empty server on the wrong folder must not push a real one's backups out.
  if (!(await work.db.selectFrom('organizations').select('id').limit(1).executeTakeFirst())) return
  await mkdir(folder, { recursive: true, mode: 0o700 })
  const name = `daily-${work.now.toISOString().slice(0, 10)}.tar`
  const earlier = (await readdir(folder)).filter((entry) => DAILY.test(entry))
  if (earlier.includes(name)) return

  await checkRoom(work, folder)
  const { lost } = await backUp(work, join(folder, name), 'beside')
  if (lost.length > 0)
    work.report(
      new Error(`${lost.length} stored files are missing or damaged. The backup command lists them.`),
      'daily backup',
    )
  const kept = [
    name,
    ...earlier
      .sort()
      .reverse()
      .slice(0, KEPT - 1),
  ]
  for (const old of earlier) if (!kept.includes(old)) await rm(join(folder, old))
  await dropUnusedFiles(folder, kept)
}

// By default the backups share the database's disk, which they must not be the ones to fill.
async function checkRoom({ db }: Work, folder: string): Promise<void> {
  const files = await db.selectFrom('files').select(['orgId', 'id', 'sha256', 'bytes']).execute()
  const { rows } = await sql<{ bytes: number }>`select sum(pg_table_size(oid))::bigint as bytes from pg_class
    where relnamespace = current_schema()::regnamespace and relkind = 'r'`.execute(db)
  const needed = sum(
    [...rows, ...files.filter((file) => !existsSync(join(folder, fileEntry(file))))].map(
      ({ bytes }) => bytes,
    ),
  )
  if ((await freeBytes(folder)) < needed + RESERVED_BYTES)
    throw new Error('BACKUP_DIR has no room for the daily backup')
}

async function dropUnusedFiles(folder: string, archives: string[]): Promise<void> {
  const used = new Set<string>()
  for (const archive of archives) {
    // The manifest comes first.
    for await (const { content } of readArchive(join(folder, archive))) {
      for (const file of manifest.parse(JSON.parse(content.toString())).files) used.add(fileEntry(file))
      break
    }
  }
  const stored = await readdir(join(folder, 'files'), { recursive: true, withFileTypes: true }).catch(
    () => [],
  )
  for (const entry of stored) {
    const path = join(entry.parentPath, entry.name)
    const name = relative(folder, path)
    if (entry.isFile() && STORED_FILE.test(name) && !used.has(name)) await rm(path)
  }
}
