import type { Readable } from 'node:stream'
import { refuse } from '@crm/domain/errors'
import { PDF, PDF_OR_PICTURE } from '@crm/domain/fields'
import { fileTypeFromBuffer } from 'file-type'
import { newId } from './database/sql.ts'
import type { Row } from './database/tables.ts'
import type { Job } from './jobs.ts'
import { checkPdfOpens } from './pdf/check-pdf.ts'
import { sha256 } from './secrets.ts'
import type { Work, WorkTx } from './work.ts'

export interface Upload {
  name: string
  content: Buffer
}

export interface Download {
  name: string
  contentType: string
  content: Buffer | Readable
}

/** A file whose bytes are safely stored. It has no row until `recordFile`. */
export type StoredFile = Omit<Row<'files'>, 'contactId' | 'createdAt'>

export async function storeFile(
  { files }: Work,
  orgId: string,
  { name, content, contentType }: Upload & { contentType: string },
): Promise<StoredFile> {
  const key = { orgId, id: newId() }
  await files.put(key, content)
  return { ...key, name, contentType, bytes: content.length, sha256: sha256(content) }
}

/** Types an upload by its content, whatever its name says, and gives it the matching extension. */
export async function identifyUpload(upload: Upload, accepted: string[]) {
  const type = await fileTypeFromBuffer(upload.content)
  if (!type || !accepted.includes(type.mime)) refuse({ code: 'file_type_not_accepted', accepted })
  const stem = upload.name
    .toWellFormed()
    .normalize()
    .replace(/\.[a-z][a-z\d]{1,4}$/i, '')
    .replace(/[\p{Control}\p{Format}/\\]/gu, '')
  const name = `${Array.from(stem).slice(0, 150).join('').trim() || 'file'}.${type.ext}`
  return { name, content: upload.content, contentType: type.mime }
}

/** `contactId` names the person whose data the file holds, which erasure depends on. */
export async function recordFile(tx: WorkTx, file: StoredFile, contactId: string | null): Promise<string> {
  await tx.db
    .insertInto('files')
    .values({ ...file, contactId, createdAt: tx.now })
    .execute()
  return file.id
}

export async function download(
  { files }: Work,
  file: Pick<Row<'files'>, 'orgId' | 'id' | 'name' | 'contentType'>,
): Promise<Download> {
  return { name: file.name, contentType: file.contentType, content: await files.stream(file) }
}

/** Stores a PDF or a picture that a user sent. */
export async function storeUpload(work: Work, orgId: string, upload: Upload): Promise<StoredFile> {
  return storeFile(work, orgId, await identifyUpload(upload, PDF_OR_PICTURE))
}

/** The same, for one that will go into other PDFs, and so must open. */
export async function storeOpenable(work: Work, orgId: string, upload: Upload): Promise<StoredFile> {
  const file = await identifyUpload(upload, PDF_OR_PICTURE)
  if (file.contentType === PDF) await checkPdfOpens(file.content)
  return storeFile(work, orgId, file)
}

/** Removes from the store files whose rows are gone. */
export const removeFilesJob: Job<{ orgId: string; ids: string[] }> = {
  name: 'remove-files',
  async run({ files }, { orgId, ids }) {
    for (const id of ids) await files.remove({ orgId, id })
  },
}
