import { statfs } from 'node:fs/promises'
import { refuse } from '@crm/domain/errors'

/** Room for a few log segments and an upload: the embedded database stops dead if its log cannot grow. */
export const RESERVED_BYTES = 100 * 1024 * 1024
const TRUSTED_FOR_MS = 200

export async function freeBytes(folder: string): Promise<number> {
  const { bavail, bsize } = await statfs(folder)
  return bavail * bsize
}

/** Gives a check that refuses writes before the disk is full, so that reading and signing in go on. */
export function diskSpaceCheck(folder: string): () => Promise<void> {
  let last = { at: -Infinity, free: Promise.resolve(0) }
  return async () => {
    if (performance.now() - last.at > TRUSTED_FOR_MS)
      last = { at: performance.now(), free: freeBytes(folder) }
    if ((await last.free) < RESERVED_BYTES) refuse({ code: 'storage_full' })
  }
}
