// A backup is a plain tar. Its first entry says what it is, and its last holds the SHA-256 of all before it.
import { createHash, type Hash } from 'node:crypto'
import { createReadStream } from 'node:fs'
import { open, rename, rm } from 'node:fs/promises'
import { dirname } from 'node:path'
import { buffer } from 'node:stream/consumers'
import { pipeline } from 'node:stream/promises'
import tar from 'tar-stream'
import { codeOf } from '../outages.ts'
import { StartupError } from '../startup-error.ts'
import { syncToDisk } from '../sync-to-disk.ts'

export type AddEntry = (name: string, content: Buffer) => Promise<void>

const CHECKSUM = 'SHA256'
const MAX_ENTRY_BYTES = 512 * 1024 * 1024

/** The archive gets its name only once it is whole and on the disk. */
export async function writeArchive(path: string, fill: (add: AddEntry) => Promise<void>): Promise<void> {
  const unfinished = `${path}.part`
  await rm(unfinished, { force: true })
  const file = await open(unfinished, 'wx', 0o600)
  const pack = tar.pack()
  const hash = createHash('sha256')
  const written = pipeline(pack as unknown as NodeJS.ReadableStream, file.createWriteStream({ flush: true }))

  function add(name: string, content: Buffer): Promise<void> {
    fold(hash, name, content)
    return new Promise((resolve, reject) => {
      pack
        .entry({ name, mode: 0o600 }, content, (error) => (error ? reject(error) : resolve()))
        .on('error', reject)
    })
  }

  const filled = fill(add)
    .then(() => add(CHECKSUM, Buffer.from(hash.copy().digest('hex'))))
    .then(() => pack.finalize())
  filled.catch((error: Error) => pack.destroy(error))
  const failure = (await Promise.allSettled([written, filled])).find(({ status }) => status === 'rejected')
  if (failure?.status === 'rejected') {
    await rm(unfinished, { force: true })
    throw failure.reason
  }
  await rename(unfinished, path)
  syncToDisk(dirname(path))
}

/** Gives each entry in turn, and fails at the end unless all were as they were written. */
export async function* readArchive(path: string): AsyncGenerator<{ name: string; content: Buffer }> {
  const extract = tar.extract()
  const hash = createHash('sha256')
  let whole = false
  // A failure to read also ends `extract`, which reports it below.
  pipeline(createReadStream(path), extract as unknown as NodeJS.WritableStream).catch(() => {})
  try {
    for await (const entry of extract) {
      const { name, size } = entry.header
      if (size > MAX_ENTRY_BYTES) break
      const content = await buffer(entry)
      whole = name === CHECKSUM && content.toString() === hash.copy().digest('hex')
      fold(hash, name, content)
      if (name !== CHECKSUM) yield { name, content }
    }
  } catch (cause) {
    throw codeOf(cause)
      ? new StartupError(`${path} cannot be read (${codeOf(cause)}). Nothing was changed.`, { cause })
      : new DamagedArchive(path)
  }
  if (!whole) throw new DamagedArchive(path)
}

export class DamagedArchive extends StartupError {
  constructor(path: string) {
    super(`${path} is damaged, cut short or not a backup. Nothing was changed.`)
  }
}

function fold(hash: Hash, name: string, content: Buffer): void {
  hash.update(`${name}\0${content.length}\0`).update(content)
}
