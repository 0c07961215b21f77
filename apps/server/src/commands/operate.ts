import { existsSync } from 'node:fs'
import { join } from 'node:path'
import { type Database, openDatabase } from '../platform/database/database.ts'
import { migrate, versionOf } from '../platform/database/migrate.ts'
import { createLog } from '../platform/log.ts'
import { openFileStore } from '../platform/open-file-store.ts'
import { openRuntime, systemClock } from '../platform/runtime.ts'
import { readSettings, type Settings } from '../platform/settings.ts'
import { StartupError } from '../platform/startup-error.ts'
import { askRunningServer } from './control-socket.ts'
import { type Operation, operations } from './operations.ts'

/** Has the running server do it, or else opens the data itself, with no HTTP server and no jobs. */
export async function operate(operation: Operation, argument = ''): Promise<void> {
  const settings = readSettings(process.env)
  const answer = settings.databaseUrl
    ? undefined
    : await askRunningServer(settings.dataDir, { operation, argument })
  console.log(answer ?? (await operateAlone(settings, operation, argument)))
}

export async function operateAlone(
  settings: Settings,
  operation: Operation,
  argument: string,
): Promise<string> {
  if (operation === 'backup') {
    const files = await openFileStore(settings)
    const { db, close } = await openAsItIs(settings)
    return operations.backup({ db, files, now: systemClock() }, argument).finally(close)
  }
  if (operation !== 'createOrg') await (await openAsItIs(settings)).close()
  const runtime = await openRuntime(settings, systemClock, [])
  return operations[operation](runtime.newWork(), argument).finally(() => runtime.close())
}

/** A backup is the way back from an upgrade, so it must not migrate. Nor may a mistyped setting fill a database. */
async function openAsItIs(settings: Settings): Promise<Database> {
  const { databaseUrl, dataDir, logLevel } = settings
  const noData = new StartupError(
    `${databaseUrl ? 'This PostgreSQL database holds no data' : `${dataDir} holds no database`}. Check DATA_DIR and DATABASE_URL.`,
  )
  if (!databaseUrl && !existsSync(join(dataDir, 'database'))) throw noData
  return openDatabase(settings, createLog(logLevel), async (db) => {
    const version = await versionOf(db)
    if (version === undefined) throw noData
    // This moves nothing, and refuses a newer release's database.
    await migrate(db, version)
  })
}
