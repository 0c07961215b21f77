import { mailJob } from '../features/mail/deliver-mail.ts'
import { optionEndJob } from '../features/options/expire-options.ts'
import { checkBackup } from '../platform/backup/check-backup.ts'
import { restore } from '../platform/backup/restore.ts'
import { openDatabase } from '../platform/database/database.ts'
import { createLog } from '../platform/log.ts'
import { openFileStore } from '../platform/open-file-store.ts'
import { createDataFolder, openRuntime, systemClock } from '../platform/runtime.ts'
import type { Settings } from '../platform/settings.ts'
import { StartupError } from '../platform/startup-error.ts'
import { transact, type WorkTx } from '../platform/work.ts'
import { listOfLost, reasonOf } from './wording.ts'

/** Gives the text to print. */
export async function restoreBackup(
  settings: Settings,
  path: string,
  options: { skipLostFiles?: boolean },
): Promise<string> {
  const backup = await checkBackup(path, options)
  createDataFolder(settings.dataDir)
  const files = await openFileStore(settings)
  const database = await openDatabase(settings, createLog(settings.logLevel), (db) =>
    restore(backup, db, files).catch(explainFailure),
  )
  await database.close()

  const runtime = await openRuntime(settings, systemClock, [mailJob, optionEndJob])
  await transact(runtime.newWork(), setJobsAgain).finally(() => runtime.close())
  const lost = backup.lost.length > 0 ? `\nThese are missing or damaged:\n${listOfLost(backup.lost)}` : ''
  return `Restored the backup of ${backup.createdAt}, with ${backup.files.length} files.${lost}`
}

function explainFailure(cause: unknown): never {
  if (cause instanceof StartupError) throw cause
  throw new StartupError(`The restore failed: ${reasonOf(cause)}. Mend that, and run it again.`, { cause })
}

// The queue's own tables belong to its library and its version, so they are not in a backup.
async function setJobsAgain(tx: WorkTx): Promise<void> {
  const mails = await tx.db.selectFrom('outbox').select('id').where('status', '=', 'queued').execute()
  for (const { id } of mails) await tx.jobs.enqueue(tx, mailJob, { mailId: id })
  const options = await tx.db
    .selectFrom('options')
    .select(['id', 'expiresAt'])
    .where('status', '=', 'active')
    .execute()
  for (const { id, expiresAt } of options)
    await tx.jobs.enqueue(tx, optionEndJob, { optionId: id }, expiresAt)
}
