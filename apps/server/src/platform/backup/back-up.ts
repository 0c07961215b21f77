import { dirname } from 'node:path'
import { promisify } from 'node:util'
import { gzip } from 'node:zlib'
import { sql } from 'kysely'
import { versionOf } from '../database/migrate.ts'
import { codeOf } from '../outages.ts'
import { sha256 } from '../secrets.ts'
import type { Work } from '../work.ts'
import { type AddEntry, writeArchive } from './archive.ts'
import { filesBeside, isWholeBeside } from './check-backup.ts'
import { checkRoom } from './check-room.ts'
import {
  type BackedUpFile,
  fileEntry,
  FORMAT,
  LOST_FILES,
  type Manifest,
  MANIFEST,
  rowsEntry,
} from './manifest.ts'
import { dataTableNames, pinTextFormats, rowsOf, sequenceValues } from './tables.ts'

export type Source = Pick<Work, 'db' | 'files' | 'now'>

/** One file that is gone or rotten must not stop all the rest from being saved, so those are listed instead. */
export async function backUp(source: Source, path: string, filesAre: Manifest['filesAre'] = 'inside') {
  await checkRoom(source.db, dirname(path), filesAre)
  const beside = filesBeside(path)
  const lost: BackedUpFile[] = []
  let files: BackedUpFile[] = []
  await writeArchive(path, async (add) => {
    files = await addTables(source, add, filesAre)
    // A file never changes once a row refers to it, so they need no snapshot.
    for (const file of files) {
      // Every daily backup leans on the one copy, so a copy that has rotted is made again.
      if (filesAre === 'beside' && (await isWholeBeside(path, file))) continue
      const content = await source.files.read(file).catch(undefinedIfMissing)
      if (!content || sha256(content) !== file.sha256) lost.push(file)
      else await (filesAre === 'beside' ? beside.put(file, content) : add(fileEntry(file), content))
    }
    await add(LOST_FILES, Buffer.from(JSON.stringify(lost.map(fileEntry))))
  })
  return { files: files.length - lost.length, lost: lost.map(fileEntry) }
}

function addTables(
  { db: pool, now }: Source,
  add: AddEntry,
  filesAre: Manifest['filesAre'],
): Promise<BackedUpFile[]> {
  return pool
    .withoutPlugins()
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(async (db) => {
      await pinTextFormats(db)
      const { rows: files } =
        await sql<BackedUpFile>`select org_id as "orgId", id, sha256 from files`.execute(db)
      const manifest: Manifest = {
        format: FORMAT,
        migration: (await versionOf(db)) ?? '',
        createdAt: now.toISOString(),
        sequences: await sequenceValues(db),
        filesAre,
        files,
      }
      await add(MANIFEST, Buffer.from(JSON.stringify(manifest)))
      for (const table of await dataTableNames(db)) {
        let part = 0
        for await (const rows of rowsOf(db, table))
          await add(rowsEntry(table, part++), await promisify(gzip)(JSON.stringify(rows)))
      }
      return files
    })
}

// EIO is a bad sector. A store that is down is another matter: the backup then fails.
function undefinedIfMissing(error: Error): undefined {
  const { cause } = error
  if (['ENOENT', 'EIO'].includes(codeOf(cause)) || (cause instanceof Error && cause.name === 'NoSuchKey'))
    return undefined
  throw error
}
