import { mkdir, readdir, rm } from 'node:fs/promises'
import { basename, join, relative } from 'node:path'
import type { Job } from '../jobs.ts'
import type { Work } from '../work.ts'
import { DamagedArchive, readArchive } from './archive.ts'
import { backUp } from './back-up.ts'
import { fileEntry, MANIFEST, manifest } from './manifest.ts'

const KEPT = 7
const STORED_FILE = /^files\/[\da-f-]{36}\/[\da-f-]{36}(\.part)?$/
const DAILY = /^daily-\d{4}-\d\d-\d\d\.tar$/
const UNFINISHED = /^daily-\d{4}-\d\d-\d\d\.tar\.part$/

/** It looks every hour and at each start, so a machine that is off at night is backed up too. */
export function dailyBackupJob(folder: string): Job {
  return { name: 'daily-backup', cron: '37 * * * *', run: (work) => backUpOnceADay(work, folder) }
}

async function backUpOnceADay(work: Work, folder: string): Promise<void> {
  // An empty server on the wrong folder must not push a real one's backups out.
  if (!(await work.db.selectFrom('organizations').select('id').limit(1).executeTakeFirst())) return
  await mkdir(folder, { recursive: true, mode: 0o700 })
  const name = `daily-${work.now.toISOString().slice(0, 10)}.tar`
  const entries = await readdir(folder)
  const earlier = entries.filter((entry) => DAILY.test(entry))
  if (earlier.includes(name)) return

  for (const entry of entries) if (UNFINISHED.test(entry)) await rm(join(folder, entry))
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
  const used = await Array.fromAsync(kept, (archive) => filesNamedBy(work, join(folder, archive)))
  await dropUnusedFiles(folder, new Set(used.flat()))
}

/** A damaged archive can never be restored, so it needs no file. */
async function filesNamedBy({ report }: Work, path: string): Promise<string[]> {
  let text = ''
  try {
    for await (const { name, content } of readArchive(path)) if (name === MANIFEST) text = content.toString()
  } catch (error) {
    if (!(error instanceof DamagedArchive)) throw error
    report(new Error(`${basename(path)} is damaged. Check the disk of BACKUP_DIR.`), 'daily backup')
    return []
  }
  return manifest.parse(JSON.parse(text)).files.map(fileEntry)
}

async function dropUnusedFiles(folder: string, used: Set<string>): Promise<void> {
  const stored = await readdir(join(folder, 'files'), { recursive: true, withFileTypes: true }).catch(
    () => [],
  )
  for (const entry of stored) {
    const path = join(entry.parentPath, entry.name)
    const name = relative(folder, path)
    if (entry.isFile() && STORED_FILE.test(name) && !used.has(name)) await rm(path)
  }
}
