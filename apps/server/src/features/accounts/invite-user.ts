import type * as routes from '@crm/domain/accounts/user-contract'
import { notFound, refuse } from '@crm/domain/errors'
import { links } from '@crm/domain/links'
import type { Body } from '@crm/domain/route'
import { announceChange, type Tx } from '../../access/actor.ts'
import { visibleUsers } from '../../access/scopes.ts'
import { nextVersion } from '../../platform/database/sql.ts'
import { audit, changesOf } from '../audit/record.ts'
import { emptyInbox } from '../inbox/empty-inbox.ts'
import { toUser } from '../mail/recipients.ts'
import { sendMail } from '../mail/send-mail.ts'
import { createUser, type NewUser } from './create-user.ts'
import { issueInvitation, openInvitationCode, voidInvitation } from './invitations.ts'
import { namesOfProjects, shareProjects } from './share-projects.ts'

export async function inviteUser(tx: Tx, body: Body<typeof routes.inviteUser>): Promise<string> {
  const { name, email, role, projectIds = null } = body
  const optionQuota = role === 'partner' ? (body.optionQuota ?? null) : null
  const user = { orgId: tx.actor.orgId, name, email, role, optionQuota, allProjects: role === 'admin' }
  const id = (await replaceLapsedInvitee(tx, user)) ?? (await createUser(tx, user))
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

/** An invitation that was revoked or has expired frees its address, so that a wrong role can be put right. */
async function replaceLapsedInvitee(tx: Tx, user: NewUser): Promise<string | undefined> {
  const lapsed = await tx.db
    .updateTable('users')
    .set({ ...user, active: true, version: nextVersion })
    .where(({ and }) => and({ orgId: user.orgId, email: user.email }))
    .where('passwordHash', 'is', null)
    .where(openInvitationCode('users', tx.now), 'is', null)
    .returning('id')
    .executeTakeFirst()
  // What was told to the earlier role may not be for this one.
  if (lapsed) await emptyInbox(tx, lapsed.id)
  return lapsed?.id
}

async function userById(tx: Tx, id: string) {
  return (await visibleUsers(tx).selectAll().where('id', '=', id).executeTakeFirst()) ?? notFound()
}
