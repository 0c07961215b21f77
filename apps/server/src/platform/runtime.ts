import { mkdirSync } from 'node:fs'
import { sql } from 'kysely'
import { addressOf } from './address.ts'
import { createCourier } from './courier.ts'
import { openDatabase } from './database/database.ts'
import type { Listener } from './database/engine.ts'
import { migrate } from './database/migrate.ts'
import { diskSpaceCheck } from './disk-space.ts'
import { type Job, openJobs } from './jobs.ts'
import { createLog } from './log.ts'
import { type Mailer, openMailer } from './mailer.ts'
import { openMonitor } from './monitoring.ts'
import { openFileStore } from './open-file-store.ts'
import { openPushService } from './push-service.ts'
import { loadSecret } from './secrets.ts'
import type { Settings } from './settings.ts'
import { type Signal, SIGNAL_CHANNEL } from './signals.ts'
import { StartupError } from './startup-error.ts'
import { createTokens } from './tokens.ts'
import type { Work } from './work.ts'

export type Clock = () => Date
export const systemClock: Clock = () => new Date()

export type Runtime = Awaited<ReturnType<typeof openRuntime>>

/** Opens everything that lives as long as the process. */
export async function openRuntime(settings: Settings, clock: Clock, jobs: Job[], mailer?: Mailer) {
  createDataFolder(settings.dataDir)
  const log = createLog(settings.logLevel)
  const files = await openFileStore(settings)
  const { db, engine, close: closeDatabase } = await openDatabase(settings, log, migrate)
  const tokens = await createTokens(await loadSecret(db, 'token-key'))
  const monitor = await openMonitor(settings.sentryDsn, log)
  const runner = await openJobs(engine, [...jobs, ...upkeepJobs(engine.upkeep)], monitor)
  const services = {
    db,
    files,
    jobs: runner.queue,
    report: monitor.report,
    mailer: mailer ?? (await openMailer(settings)),
    courier: createCourier({ allowPrivate: settings.webhooksAllowPrivate }),
    pushService: await openPushService(settings),
  }
  let address = addressOf(settings)
  const newWork = (): Work => ({ ...services, address, now: clock() })

  return {
    settings,
    log,
    monitor,
    clock,
    tokens,
    newWork,
    // With both the database and the files elsewhere, this machine's disk holds nothing.
    checkDiskSpace:
      settings.databaseUrl && settings.s3 ? () => Promise.resolve() : diskSpaceCheck(settings.dataDir),
    hearSignals: (listener: Listener) => engine.listen(SIGNAL_CHANNEL, listener),
    /** For what is no change and may be missed, such as progress. */
    announce: (signal: Signal) =>
      void engine.announce(SIGNAL_CHANNEL, JSON.stringify(signal)).catch(() => {}),
    /** The port may be known only once the server listens. */
    listensOn: (host: string, port: number) => (address = addressOf({ ...settings, host, port })),
    startJobs: () => runner.startWorking(newWork),
    async close() {
      await runner.close()
      await closeDatabase()
      await monitor.close()
    },
  }
}

export function createDataFolder(dataDir: string): void {
  try {
    mkdirSync(dataDir, { recursive: true, mode: 0o700 })
  } catch (cause) {
    throw new StartupError(`DATA_DIR: ${dataDir} is not a folder and cannot be created`, { cause })
  }
}

function upkeepJobs(statements: string[]): Job[] {
  async function run({ db }: Work) {
    for (const statement of statements) await sql.raw(statement).execute(db)
  }
  return statements.length === 0 ? [] : [{ name: 'database-upkeep', cron: '7 * * * *', run }]
}
