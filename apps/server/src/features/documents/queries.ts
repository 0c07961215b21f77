import { isTeam } from '@crm/domain/accounts/roles'
import type { SaleDocument } from '@crm/domain/documents/contract'
import { actionsOnDocument } from '@crm/domain/documents/policy'
import { notFound } from '@crm/domain/errors'
import type { PageQuery } from '@crm/domain/route'
import { type InferResult, sql } from 'kysely'
import type { Context, Reader } from '../../access/actor.ts'
import { checkSaleIsVisible } from '../../access/sale-people.ts'
import { visibleDocuments } from '../../access/scopes.ts'
import { paginate } from '../../platform/database/paginate.ts'
import { type Download, download } from '../../platform/files.ts'
import { mailOfDocumentFailed } from '../mail/failures.ts'

export async function findDocuments(reader: Reader, saleId: string, query: PageQuery) {
  await checkSaleIsVisible(reader, saleId)
  const found = documents(reader).where('saleId', '=', saleId)
  return paginate(reader, found, query, {
    by: ['createdAt', 'id'],
    order: 'desc',
    present: (row) => present(reader, row),
  })
}

export async function getDocument(reader: Reader, id: string): Promise<SaleDocument> {
  return present(reader, (await documents(reader).where('id', '=', id).executeTakeFirst()) ?? notFound())
}

export async function downloadDocument(context: Context, id: string): Promise<Download> {
  const file = await visibleDocuments(context)
    .innerJoin('files', 'files.id', 'documents.fileId')
    .selectAll('files')
    .where('documents.id', '=', id)
    .executeTakeFirst()
  return download(context, file ?? notFound())
}

function documents(reader: Reader) {
  return visibleDocuments(reader)
    .select(['id', 'saleId', 'kind', 'name', 'templateId', 'fileId', 'status', 'audience'])
    .select([
      'purpose',
      'documents.contactId',
      'signedOn',
      'version',
      'superseded',
      'draft',
      'createdAt',
      'dueOn',
      'accepted',
      'refusalReason',
    ])
    .select([
      mailOfDocumentFailed.as('mailFailed'),
      sql<Date | null>`(select created_at from files where id = file_id)`.as('fileAt'),
    ])
}

function present(
  { actor }: Reader,
  { fileId, createdAt, ...document }: InferResult<ReturnType<typeof documents>>[number],
): SaleDocument {
  return {
    ...document,
    fileUrl: fileId && `/api/documents/${document.id}/file`,
    mailFailed: isTeam(actor) && document.status === 'requested' && document.mailFailed,
    fileAt: document.fileAt?.toISOString() ?? null,
    createdAt: createdAt.toISOString(),
    actions: actionsOnDocument(actor, document),
  }
}
