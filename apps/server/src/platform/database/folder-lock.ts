import { join } from 'node:path'
import { DatabaseSync } from 'node:sqlite'
import { StartupError } from '../startup-error.ts'

const SQLITE_BUSY = 5

/**
 * Keeps other processes out of the data folder, and returns how to let go. SQLite's exclusive lock is the
 * operating system's, so it ends with the process, even one that is killed.
 */
export function lockFolder(folder: string): () => void {
  const lock = new DatabaseSync(join(folder, 'lock'))
  try {
    lock.exec('pragma locking_mode = exclusive; begin exclusive')
  } catch (error) {
    lock.close()
    if (!(error instanceof Error && 'errcode' in error && error.errcode === SQLITE_BUSY)) throw error
    throw new StartupError(
      `Another process is using ${folder}. Stop it first, or set DATA_DIR to another folder.`,
    )
  }
  return () => lock.close()
}
