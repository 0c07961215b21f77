import type { Tx } from '../../access/actor.ts'
import { visibleContacts } from '../../access/scopes.ts'
import { announceContactChange } from './announce-change.ts'

export async function handOverContacts(tx: Tx, fromId: string, toId: string): Promise<void> {
  // In id order, as a reservation locks its buyers.
  const owned = visibleContacts(tx)
    .select('contacts.id')
    .where('ownerId', '=', fromId)
    .orderBy('id')
    .forNoKeyUpdate()
  await tx.db.updateTable('contacts').set({ ownerId: toId }).where('id', 'in', owned).execute()
  announceContactChange(tx, fromId)
}
