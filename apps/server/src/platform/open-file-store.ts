import { join } from 'node:path'
import { Refusal } from '@crm/domain/errors'
import { diskFileStore, type FileStore } from './file-store.ts'
import { isDiskFull } from './outages.ts'
import type { Settings } from './settings.ts'

/** Any failure of the store becomes a refusal that says so: nothing has been committed at that point. */
export async function openFileStore({ s3, dataDir }: Settings): Promise<FileStore> {
  const store = s3
    ? await (await import('./s3-file-store.ts')).s3FileStore(s3)
    : diskFileStore(join(dataDir, 'files'))
  return {
    put: (key, content) => store.put(key, content).catch(refuseAsDown),
    read: (key) => store.read(key).catch(refuseAsDown),
    stream: (key) => store.stream(key).catch(refuseAsDown),
    remove: (key) => store.remove(key).catch(refuseAsDown),
  }
}

function refuseAsDown(cause: unknown): never {
  throw new Refusal({ code: isDiskFull(cause) ? 'storage_full' : 'storage_unavailable' }, { cause })
}
