import { TEAM } from '@crm/domain/accounts/roles'
import { sql, type SqlBool } from 'kysely'
import { reachesProjectInSql } from '../../access/project-team.ts'
import { isAnyOf } from '../../platform/database/sql.ts'
import type { WorkTx } from '../../platform/work.ts'
import { type Notice, notifierOf } from './notifier.ts'

/** Tells the project's staff and the people of the deal, once each, the actor included. */
export function notifyProject(tx: WorkTx, notice: Notice, userIds: (string | null)[]): Promise<void> {
  return notify(tx, notice, { team: true, userIds })
}

interface Recipients {
  /** The project's staff too. */
  team?: boolean
  userIds: (string | null)[]
  except?: string
}

/** Whoever has been deactivated, or has lost the project, is left out. */
export async function notify(
  tx: WorkTx,
  notice: Notice,
  { team = false, userIds, except }: Recipients,
): Promise<void> {
  const named = isAnyOf(
    'id',
    userIds.filter((id) => id !== null),
  )
  const users = await tx.db
    .selectFrom('users')
    .select('id')
    .where(({ and }) => and({ orgId: notice.orgId, active: true }))
    .where(({ or, eb }) => or(team ? [named, eb('role', 'in', TEAM)] : [named]))
    .where(
      sql<SqlBool>`(role = 'client' or ${notice.projectId ? reachesProjectInSql(notice.projectId) : sql`true`})`,
    )
    .execute()
  const recipients = users.map(({ id }) => id).filter((id) => id !== except)
  if (recipients.length > 0) await notifierOf(tx).deliver(tx, notice, recipients)
}
