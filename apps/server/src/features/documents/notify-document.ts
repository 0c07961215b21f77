import { reaches } from '@crm/domain/documents/policy'
import type { Tx } from '../../access/actor.ts'
import { clientsOfSale } from '../../access/sale-people.ts'
import { notifyUsers } from '../inbox/notify.ts'

/** Tells those of the sale's people who may read the document, except its author. */
export async function notifyDocumentAdded(tx: Tx, documentId: string): Promise<void> {
  const { audience, lot, userId, partnerId, clientIds, ...target } = await tx.db
    .selectFrom('documents')
    .innerJoin('sales', 'sales.id', 'documents.saleId')
    .innerJoin('units', 'units.id', 'sales.unitId')
    .select([
      'sales.orgId',
      'sales.projectId',
      'sales.id as targetId',
      'userId',
      'partnerId',
      'audience',
      'lot',
    ])
    .select(clientsOfSale.as('clientIds'))
    .where('documents.id', '=', documentId)
    .executeTakeFirstOrThrow()
  const readers = [
    ...(userId === partnerId ? [] : [userId]),
    ...(reaches(audience, 'partner') ? [partnerId] : []),
    ...(reaches(audience, 'buyer') ? clientIds : []),
  ]
  const byUserId = tx.actor.id
  await notifyUsers(
    tx,
    { ...target, event: 'documentAdded', params: { lot }, byUserId },
    readers.filter((id) => id !== byUserId),
  )
}
