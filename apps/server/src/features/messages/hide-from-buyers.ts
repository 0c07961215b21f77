import type { Tx } from '../../access/actor.ts'
import { withoutBuyers } from '../../access/sale-people.ts'

export async function hideMessagesFromBuyers({ db }: Tx, saleId: string): Promise<void> {
  await db.updateTable('messages').set({ audience: withoutBuyers }).where('saleId', '=', saleId).execute()
}
