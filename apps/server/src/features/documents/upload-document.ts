import type { Audience } from '@crm/domain/documents/contract'
import { uploadAudiences } from '@crm/domain/documents/policy'
import { authorize, notFound } from '@crm/domain/errors'
import { sql } from 'kysely'
import type { Tx } from '../../access/actor.ts'
import { visibleSales } from '../../access/scopes.ts'
import { newId } from '../../platform/database/sql.ts'
import { recordFile, type StoredFile } from '../../platform/files.ts'
import { notifyDocumentAdded } from './notify-document.ts'

export async function uploadDocument(
  tx: Tx,
  saleId: string,
  file: StoredFile,
  asked?: Audience,
): Promise<string> {
  const { actor } = tx
  // The file is filed under the buyer who sent it, or else the first.
  const buyer = await visibleSales(tx)
    .innerJoin('saleBuyers', 'saleBuyers.saleId', 'sales.id')
    .select('contactId')
    .where('sales.id', '=', saleId)
    .orderBy(sql`contact_id in (select contact_id from client_contacts where user_id = ${actor.id})`, 'desc')
    .orderBy('position')
    .executeTakeFirst()
  const { contactId } = buyer ?? notFound()
  const allowed = uploadAudiences[actor.role]
  const audience = asked ?? allowed[0]
  authorize(allowed.includes(audience))

  const id = newId()
  await tx.db
    .insertInto('documents')
    .values({
      id,
      orgId: actor.orgId,
      saleId,
      kind: 'upload',
      name: file.name,
      fileId: await recordFile(tx, file, contactId),
      status: 'received',
      audience,
      byUserId: actor.id,
      createdAt: tx.now,
    })
    .execute()
  await notifyDocumentAdded(tx, id)
  return id
}
