import { mkdir, open, readFile, rename, rm, writeFile } from 'node:fs/promises'
import { dirname, join } from 'node:path'
import type { Readable } from 'node:stream'
import { syncToDisk } from './sync-to-disk.ts'

export interface FileKey {
  orgId: string
  id: string
}

/** Where files' bytes live. Nothing here checks access: callers reach a file through a scoped row. */
export interface FileStore {
  /** Resolves once the whole file would survive a power cut. */
  put: (key: FileKey, content: Uint8Array) => Promise<void>
  read: (key: FileKey) => Promise<Buffer>
  stream: (key: FileKey) => Promise<Readable>
  remove: (key: FileKey) => Promise<void>
}

export function diskFileStore(root: string): FileStore {
  const pathOf = ({ orgId, id }: FileKey) => join(root, orgId, id)

  return {
    async put(key, content) {
      const path = pathOf(key)
      const created = await mkdir(dirname(path), { recursive: true, mode: 0o700 })
      try {
        await writeFile(`${path}.part`, content, { mode: 0o600, flush: true })
        await rename(`${path}.part`, path)
      } catch (error) {
        await rm(`${path}.part`, { force: true })
        throw error
      }
      syncToDisk(dirname(path))
      if (created) [root, dirname(root)].forEach(syncToDisk)
    },
    read: (key) => readFile(pathOf(key)),
    stream: async (key) => (await open(pathOf(key))).createReadStream(),
    remove: (key) => rm(pathOf(key), { force: true }),
  }
}
