import type { Tx } from '../../access/actor.ts'
import { withoutBuyers } from '../../access/sale-people.ts'

export async function hideDocumentsFromBuyers({ db }: Tx, saleId: string): Promise<void> {
  await db
    .deleteFrom('documents')
    .where(({ and }) => and({ saleId, status: 'requested' }))
    .execute()
  await db.updateTable('documents').set({ audience: withoutBuyers }).where('saleId', '=', saleId).execute()
}
