import type * as sessionRoutes from '@crm/domain/accounts/session-contract'
import type * as routes from '@crm/domain/accounts/user-contract'
import { notFound, refuse } from '@crm/domain/errors'
import type { Body } from '@crm/domain/route'
import { announceChange, type Tx } from '../../access/actor.ts'
import { visibleUsers } from '../../access/scopes.ts'
import { checkVersion, nextVersion } from '../../platform/database/sql.ts'
import { auditEdit, changesOf } from '../audit/record.ts'
import { voidInvitation } from './invitations.ts'
import { endSessionsOf } from './sessions.ts'
import { voidResetCodes } from './set-password.ts'
import { namesOfProjects, shareProjects } from './share-projects.ts'

export async function editUser(tx: Tx, id: string, body: Body<typeof routes.editUser>): Promise<string> {
  const { version, projectIds, ...edit } = body
  // Every admin is locked too, or two of them could deactivate each other at once.
  const locked = await visibleUsers(tx)
    .selectAll()
    .where((user) => user('id', '=', id).or('role', '=', 'admin'))
    .orderBy('id')
    .forNoKeyUpdate()
    .execute()
  const user = locked.find((candidate) => candidate.id === id) ?? notFound()
  checkVersion(user, version)
  if (user.role !== 'partner') delete edit.optionQuota

  if (edit.active === false) {
    const anotherAdmin = locked.some((other) => other !== user && other.active && other.passwordHash !== null)
    if (!anotherAdmin) refuse({ code: 'last_admin' })
    await endSessionsOf(tx, user)
    await voidResetCodes(tx, id)
    await voidInvitation(tx, { userId: id })
  }
  await tx.db
    .updateTable('users')
    .set({ ...edit, version: nextVersion })
    .where('id', '=', id)
    .execute()
  const projects = await namesOfProjects(tx, id)
  if (projectIds !== undefined) await shareProjects(tx, user, projectIds)
  await auditEdit(
    tx,
    'userEdited',
    id,
    changesOf({ ...user, projects }, { ...edit, projects: await namesOfProjects(tx, id) }),
  )
  tx.signal({ kind: 'access', orgId: user.orgId, userId: id })
  announceChange(tx, 'settings', { roles: 'admins' })
  return id
}

export async function editMe({ db, actor }: Tx, edit: Body<typeof sessionRoutes.editMe>): Promise<string> {
  const { language = actor.language, pushEnabled = actor.pushEnabled } = edit
  await db.updateTable('users').set({ language, pushEnabled }).where('id', '=', actor.id).execute()
  return actor.id
}
