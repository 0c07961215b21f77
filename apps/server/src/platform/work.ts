import type { Transaction } from 'kysely'
import { batched } from './batched.ts'
import type { Courier } from './courier.ts'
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
  courier: Courier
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

export async function transact<Outer extends Work, Result>(
  work: Outer,
  change: (tx: InTransaction<Outer>) => Promise<Result>,
): Promise<Result> {
  const signals: Signal[] = []
  const hints: Signal[] = []
  const signal = (given: Signal) => void (given.kind === 'changed' ? hints : signals).push(given)
  const committed = await work.db.transaction().execute(async (db) => {
    const result = await change({ ...work, db, signal })
    await sendSignals(db, signals)
    return result
  })
  // Transactions that NOTIFY commit one at a time. A mere "read again" needs no order, so it follows the commit.
  if (hints.length > 0)
    await sendHints(work.db, hints).catch((error: unknown) => work.report(error, 'signals'))
  return committed
}

const sendHints = batched(async (db: Db, batch: readonly Signal[][]) => {
  await sendSignals(db, batch.flat())
  return batch.map(() => undefined)
})
