import type * as routes from '@crm/domain/accounts/user-contract'
import { notFound, refuse } from '@crm/domain/errors'
import { links } from '@crm/domain/links'
import type { Body } from '@crm/domain/route'
import { announceChange, type Tx } from '../../access/actor.ts'
import { visibleUsers } from '../../access/scopes.ts'
import { audit, changesOf } from '../audit/record.ts'
import { toUser } from '../mail/recipients.ts'
import { sendMail } from '../mail/send-mail.ts'
import { createUser } from './create-user.ts'
import { issueInvitation, voidInvitation } from './invitations.ts'
import { namesOfProjects, shareProjects } from './share-projects.ts'

export async function inviteUser(tx: Tx, body: Body<typeof routes.inviteUser>): Promise<string> {
  const { name, email, role, projectIds = null } = body
  const optionQuota = role === 'partner' ? (body.optionQuota ?? null) : null
  const allProjects = role === 'admin'
  const id = await createUser(tx, { orgId: tx.actor.orgId, name, email, role, optionQuota, allProjects })
  await shareProjects(tx, { id, role }, projectIds)
  await renewInvitation(tx, id)
  await audit(
    tx,
    'userInvited',
    id,
    changesOf({}, { role, optionQuota, projects: await namesOfProjects(tx, id) }),
  )
  return id
}

export async function renewInvitation(tx: Tx, id: string): Promise<string> {
  const { actor } = tx
  const user = await userById(tx, id)
  if (user.passwordHash !== null) refuse({ code: 'account_already_in_use' })
  if (!user.active) refuse({ code: 'user_not_active' })
  const path = links.invitation(await issueInvitation(tx, { userId: id }))
  await sendMail(tx, toUser(user, actor.org), {
    kind: 'userInvitation',
    facts: { org: actor.org.name, by: actor.name },
    path,
    replyTo: actor.email,
  })
  return id
}

export async function revokeInvitation(tx: Tx, id: string): Promise<void> {
  await userById(tx, id)
  await voidInvitation(tx, { userId: id })
  await audit(tx, 'invitationRevoked', id)
  announceChange(tx, 'settings', { roles: 'admins' })
}

async function userById(tx: Tx, id: string) {
  return (await visibleUsers(tx).selectAll().where('id', '=', id).executeTakeFirst()) ?? notFound()
}
