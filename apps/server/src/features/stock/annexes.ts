import { notFound } from '@crm/domain/errors'
import { PDF } from '@crm/domain/fields'
import type { Annex } from '@crm/domain/stock/project-contract'
import type { Context, Reader, Tx } from '../../access/actor.ts'
import { visibleProjects } from '../../access/scopes.ts'
import { newId } from '../../platform/database/sql.ts'
import {
  type Download,
  download,
  identifyUpload,
  recordFile,
  type StoredFile,
  storeFile,
  type Upload,
} from '../../platform/files.ts'
import { checkPdfOpens } from '../../platform/pdf/check-pdf.ts'
import { announceProject } from './announce-units.ts'

export async function storeAnnex(context: Context, projectId: string, upload: Upload): Promise<StoredFile> {
  const project = await visibleProjects(context)
    .select('orgId')
    .where('id', '=', projectId)
    .executeTakeFirst()
  const { orgId } = project ?? notFound()
  const file = await identifyUpload(upload, [PDF])
  // An annex that cannot be opened would block every contract of the project.
  await checkPdfOpens(file.content)
  return storeFile(context, orgId, file)
}

export async function addAnnex(tx: Tx, projectId: string, file: StoredFile): Promise<string> {
  const id = newId()
  const fileId = await recordFile(tx, file, null)
  await tx.db.insertInto('projectAnnexes').values({ id, orgId: file.orgId, projectId, fileId }).execute()
  announceProject(tx, projectId)
  return id
}

export async function removeAnnex(tx: Tx, id: string): Promise<void> {
  await getAnnex(tx, id)
  const removed = await tx.db
    .deleteFrom('projectAnnexes')
    .where('id', '=', id)
    .returning('projectId')
    .executeTakeFirst()
  if (removed) announceProject(tx, removed.projectId)
}

export async function getAnnex(reader: Reader, id: string): Promise<Annex> {
  return (await annexesInScope(reader).where('projectAnnexes.id', '=', id).executeTakeFirst()) ?? notFound()
}

export async function downloadAnnex(context: Context, id: string): Promise<Download> {
  const file = annexesInScope(context).clearSelect().selectAll('files').where('projectAnnexes.id', '=', id)
  return download(context, (await file.executeTakeFirst()) ?? notFound())
}

export function annexesInScope(reader: Reader) {
  return visibleProjects(reader)
    .innerJoin('projectAnnexes', 'projectAnnexes.projectId', 'projects.id')
    .innerJoin('files', 'files.id', 'projectAnnexes.fileId')
    .select(['projectAnnexes.id', 'files.name', 'files.bytes'])
}
