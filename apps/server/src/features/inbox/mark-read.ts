import { announceChange, type Tx } from '../../access/actor.ts'
import { visibleNotifications } from '../../access/scopes.ts'

/** Marks one of the actor's notifications as read, those about one record, or all of them. */
export async function markRead(tx: Tx, which: { id?: string; targetId?: string }): Promise<void> {
  const unread = visibleNotifications(tx)
    .select('notifications.id')
    .where(({ and }) => and({ ...which, read: false }))
  await tx.db.updateTable('notifications').set({ read: true }).where('id', 'in', unread).execute()
  announceChange(tx, 'inbox', { userIds: [tx.actor.id] })
}
