import type { Tx } from '../../access/actor.ts'
import { visibleNotifications } from '../../access/scopes.ts'

/** Marks one of the actor's notifications as read, or all of them. */
export async function markRead(tx: Tx, id?: string): Promise<void> {
  const unread = visibleNotifications(tx).select('notifications.id').where('read', '=', false)
  await tx.db
    .updateTable('notifications')
    .set({ read: true })
    .where('id', 'in', id ? unread.where('notifications.id', '=', id) : unread)
    .execute()
}
