import type { Transaction } from 'kysely'
import type { Db } from './database/database.ts'
import type { Tables } from './database/tables.ts'
import type { FileStore } from './file-store.ts'
import type { JobQueue } from './jobs.ts'
import type { Mailer } from './mailer.ts'
import type { Monitor } from './monitoring.ts'
import type { PushService } from './push-service.ts'
import { sendSignals, type Signal } from './signals.ts'

/** What a request or a job works with. Time is an argument: nothing below reads a clock. */
export interface Work {
  db: Db
  now: Date
  files: FileStore
  jobs: JobQueue
  /** Where people open the app, for links. */
  address: string
  /** Null unless the operator has set it up. */
  mailer: Mailer | null
  pushService: PushService | null
  report: Monitor['report']
}

/**
 * Work inside a transaction. It has no way to the connection pool, which would deadlock the embedded
 * database, nor to the file store, which no transaction should wait for.
 */
export type InTransaction<Outer extends Work> = Omit<Outer, 'db' | 'files'> & {
  db: Transaction<Tables>
  /** Tells open screens, on every server process, if the transaction commits. */
  signal: (signal: Signal) => void
}
export type WorkTx = InTransaction<Work>

export function transact<Outer extends Work, Result>(
  work: Outer,
  change: (tx: InTransaction<Outer>) => Promise<Result>,
): Promise<Result> {
  return work.db.transaction().execute(async (db) => {
    const signals: Signal[] = []
    const result = await change({ ...work, db, signal: (signal) => void signals.push(signal) })
    await sendSignals(db, signals)
    return result
  })
}
