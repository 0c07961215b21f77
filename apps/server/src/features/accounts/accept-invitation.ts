import type * as routes from '@crm/domain/accounts/session-contract'
import { refuse, refuseField } from '@crm/domain/errors'
import type { Body, Output } from '@crm/domain/route'
import type { Tx } from '../../access/actor.ts'
import type { Db } from '../../platform/database/database.ts'
import { transact, type Work, type WorkTx } from '../../platform/work.ts'
import { createUser } from './create-user.ts'
import { findInvitation, voidInvitation } from './invitations.ts'
import { hashPassword } from './passwords.ts'
import { type OpenedSession, openSession } from './sessions.ts'

export async function acceptInvitation(
  work: Work,
  body: Body<typeof routes.acceptInvitation>,
): Promise<OpenedSession> {
  const passwordHash = await hashPassword(body.password)
  return transact(work, async (tx) => {
    const { invitee, orgId, name, language, email: knownEmail } = await findInvitation(tx, body.code)
    tx.signal({ kind: 'changed', orgId, subject: 'settings', roles: 'admins' })
    if (invitee.userId !== undefined) {
      await tx.db.updateTable('users').set({ passwordHash }).where('id', '=', invitee.userId).execute()
      await voidInvitation(tx, invitee)
      return openSession(tx, { id: invitee.userId, orgId }, body.browser)
    }

    const email = body.email ?? knownEmail ?? refuseField('email', 'required')
    if ((await roleOfEmail(tx.db, orgId, email)) === 'client') refuse({ code: 'invitation_needs_sign_in' })
    const id = await createUser(tx, {
      orgId,
      role: 'client',
      name,
      email,
      language,
      passwordHash,
      allProjects: false,
    })
    await linkContact(tx, { id, orgId }, invitee.contactId)
    return openSession(tx, { id, orgId }, body.browser)
  })
}

/** Serves a second purchase, and a couple who share one address. */
export async function linkInvitation(tx: Tx, code: string): Promise<void> {
  const { invitee, orgId } = await findInvitation(tx, code)
  if (orgId !== tx.actor.orgId || invitee.contactId === undefined) refuse({ code: 'code_invalid' })
  await linkContact(tx, tx.actor, invitee.contactId)
}

export async function describeInvitation(
  work: Work,
  code: string,
): Promise<Output<typeof routes.readInvitation>> {
  const { invitee, orgId, orgName, name, role, email } = await findInvitation(work, code)
  const isBuyer = invitee.contactId !== undefined
  const emailInUse = isBuyer && email !== null && (await roleOfEmail(work.db, orgId, email)) !== undefined
  return { orgId, orgName, name, role, email, forBuyer: isBuyer, emailInUse }
}

async function linkContact(
  tx: WorkTx,
  user: { id: string; orgId: string },
  contactId: string,
): Promise<void> {
  await tx.db.insertInto('clientContacts').values({ orgId: user.orgId, userId: user.id, contactId }).execute()
  await voidInvitation(tx, { contactId })
  tx.signal({ kind: 'changed', orgId: user.orgId, subject: 'sales', roles: 'team', userIds: [user.id] })
}

async function roleOfEmail(db: Db, orgId: string, email: string) {
  const user = await db
    .selectFrom('users')
    .select('role')
    .where(({ and }) => and({ orgId, email }))
    .executeTakeFirst()
  return user?.role
}
