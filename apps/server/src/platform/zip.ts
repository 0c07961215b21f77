import { Readable } from 'node:stream'
import { Zip, ZipPassThrough } from 'fflate'
import type { Download } from './files.ts'

interface Entry {
  path: string
  read: () => Promise<Uint8Array>
}

export function zipDownload(name: string, entries: Entry[]): Download {
  return {
    name,
    contentType: 'application/zip',
    content: Readable.from(zipped(entries), { objectMode: false }),
  }
}

export const safeName = (name: string) => name.replace(/[/\\:*?"<>|\p{Control}]/gu, '-')

/** One file at a time, so that a large dossier is never in memory whole. PDFs and photos gain nothing from compression. */
async function* zipped(entries: Entry[]) {
  const chunks: Uint8Array[] = []
  const zip = new Zip((error, chunk) => {
    if (error) throw error
    chunks.push(chunk)
  })
  for (const { path, read } of entries) {
    const entry = new ZipPassThrough(path)
    // Marked as made on Unix, since unzip garbles the accents of an entry from MS-DOS.
    entry.os = 3
    entry.attrs = 0o644 << 16
    zip.add(entry)
    entry.push(await read(), true)
    yield* chunks.splice(0)
  }
  zip.end()
  yield* chunks
}
