import type * as routes from '@crm/domain/accounts/user-contract'
import { notFound, refuse } from '@crm/domain/errors'
import type { Body } from '@crm/domain/route'
import type { Tx } from '../../access/actor.ts'
import { visibleUsers } from '../../access/scopes.ts'
import { audit } from '../audit/record.ts'
import { createUser } from './create-user.ts'
import { issueInvitation } from './invitations.ts'
import { shareProjects } from './share-projects.ts'

export async function inviteUser(tx: Tx, body: Body<typeof routes.inviteUser>): Promise<string> {
  const { name, email, role, projectIds = null } = body
  const optionQuota = role === 'partner' ? (body.optionQuota ?? null) : null
  const allProjects = role === 'admin'
  const id = await createUser(tx, { orgId: tx.actor.orgId, name, email, role, optionQuota, allProjects })
  await shareProjects(tx, { id, role }, projectIds)
  await issueInvitation(tx, { userId: id })
  await audit(tx, 'userInvited', id, { role, optionQuota, projectIds })
  return id
}

export async function renewInvitation(tx: Tx, id: string): Promise<string> {
  const user = await visibleUsers(tx).select('passwordHash').where('id', '=', id).executeTakeFirst()
  if ((user ?? notFound()).passwordHash !== null) refuse({ code: 'account_already_in_use' })
  await issueInvitation(tx, { userId: id })
  return id
}
