import type { Tx } from '../../access/actor.ts'
import { withoutBuyers } from '../../access/sale-people.ts'
import { withdrawOpenRequests } from './file-requests.ts'

export async function hideDocumentsFromBuyers(tx: Tx, saleId: string): Promise<void> {
  await withdrawOpenRequests(tx, saleId)
  await tx.db.updateTable('documents').set({ audience: withoutBuyers }).where('saleId', '=', saleId).execute()
}
