import type { NotificationEvent, NotificationParams } from '@crm/domain/inbox/events'
import { projectTeam } from '../../access/project-team.ts'
import { newId } from '../../platform/database/sql.ts'
import type { WorkTx } from '../../platform/work.ts'

interface Notice {
  orgId: string
  projectId: string
  event: NotificationEvent
  targetId: string
  params: NotificationParams
  /** Null when time did it. */
  byUserId: string | null
}

/** Tells the project's staff and the people of the deal, once each, the actor included. */
export async function notifyProject(
  tx: WorkTx,
  notice: Notice,
  alsoUserIds: (string | null)[],
): Promise<void> {
  const team = await projectTeam(tx.db, notice).select('users.id').execute()
  await notifyUsers(tx, notice, [...team.map(({ id }) => id), ...alsoUserIds])
}

export async function notifyUsers(tx: WorkTx, notice: Notice, userIds: (string | null)[]): Promise<void> {
  const recipients = new Set(userIds.filter((id) => id !== null))
  if (recipients.size === 0) return
  await tx.db
    .insertInto('notifications')
    .values(Array.from(recipients, (userId) => ({ ...notice, id: newId(), userId, at: tx.now })))
    .execute()
}
