import type { Transaction } from 'kysely'
import type { Db } from './database/database.ts'
import type { Tables } from './database/tables.ts'
import type { FileStore } from './file-store.ts'
import type { JobQueue } from './jobs.ts'

/** What a request or a job works with. Time is an argument: nothing below reads a clock. */
export interface Work {
  db: Db
  now: Date
  files: FileStore
  jobs: JobQueue
}

/**
 * Work inside a transaction. It has no way to the connection pool, which would deadlock the embedded
 * database, nor to the file store, which no transaction should wait for.
 */
export type InTransaction<Outer extends Work> = Omit<Outer, 'db' | 'files'> & { db: Transaction<Tables> }
export type WorkTx = InTransaction<Work>

export function transact<Outer extends Work, Result>(
  work: Outer,
  change: (tx: InTransaction<Outer>) => Promise<Result>,
): Promise<Result> {
  return work.db.transaction().execute((db) => change({ ...work, db }))
}
