import { dirname, join } from 'node:path'
import { isKnownVersion } from '../database/migrate.ts'
import { diskFileStore } from '../file-store.ts'
import { sha256 } from '../secrets.ts'
import { StartupError } from '../startup-error.ts'
import { DamagedArchive, readArchive } from './archive.ts'
import {
  type BackedUpFile,
  fileEntry,
  FORMAT,
  LOST_FILES,
  MANIFEST,
  type Manifest,
  manifest as manifestSchema,
} from './manifest.ts'

export interface CheckedBackup extends Manifest {
  path: string
  lost: string[]
}

/** Reads a backup to its end, and a daily one's files too, before anything is done with it. */
export async function checkBackup(path: string, { skipLostFiles = false } = {}): Promise<CheckedBackup> {
  const texts = new Map<string, string>()
  for await (const { name, content } of readArchive(path))
    if (name === MANIFEST || name === LOST_FILES) texts.set(name, content.toString())
  const stated = JSON.parse(texts.get(MANIFEST) ?? '{}') as Partial<Manifest>
  if ((stated.format ?? 0) > FORMAT || (stated.migration && !isKnownVersion(stated.migration))) {
    throw new StartupError(
      `${path} was written by a newer release. Restore it with that release, or a later one. Nothing was changed.`,
    )
  }
  const { data: manifest } = manifestSchema.safeParse(stated)
  if (!manifest) throw new DamagedArchive(path)
  const lost = new Set(JSON.parse(texts.get(LOST_FILES) ?? '[]') as string[])

  for (const file of manifest.filesAre === 'beside' ? manifest.files : []) {
    if (lost.has(fileEntry(file)) || (await isWholeBeside(path, file))) continue
    if (!skipLostFiles) {
      throw new StartupError(
        `A daily backup needs the folder “files” beside it, and ${join(dirname(path), fileEntry(file))} is missing or damaged. Nothing was changed. To restore all the rest, add --skip-lost-files.`,
      )
    }
    lost.add(fileEntry(file))
  }
  const files = manifest.files.filter((file) => !lost.has(fileEntry(file)))
  return { ...manifest, files, path, lost: [...lost] }
}

export function isWholeBeside(path: string, file: BackedUpFile): Promise<boolean> {
  return filesBeside(path)
    .read(file)
    .then(
      (content) => sha256(content) === file.sha256,
      () => false,
    )
}

export function filesBeside(path: string) {
  return diskFileStore(join(dirname(path), 'files'))
}
