import { z } from 'zod'

export const MANIFEST = 'manifest.json'
/** The files that were already missing or damaged when the backup was made. */
export const LOST_FILES = 'lost-files.json'
export const FORMAT = 1

const file = z.object({ orgId: z.guid(), id: z.guid(), sha256: z.string() })

export const manifest = z.object({
  format: z.int(),
  migration: z.string(),
  createdAt: z.string(),
  sequences: z.record(z.string(), z.string()),
  /** `beside` is a daily backup's: its files are in the folder `files` next to it, which its siblings share. */
  filesAre: z.enum(['inside', 'beside']),
  files: z.array(file),
})

export type Manifest = z.output<typeof manifest>
export type BackedUpFile = z.output<typeof file>

/** Each holds up to a few thousand rows, as a gzipped JSON array of texts. */
export const rowsEntry = (table: string, part: number) => `tables/${table}/${part}.json.gz`
export const tableOfEntry = (name: string) => /^tables\/([^/]+)\//.exec(name)?.[1]
export const fileEntry = ({ orgId, id }: BackedUpFile) => `files/${orgId}/${id}`
