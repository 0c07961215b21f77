import { contactName } from '@crm/domain/contacts/names'
import { refuse } from '@crm/domain/errors'
import { sql } from 'kysely'
import type { OrgTx } from '../../access/actor.ts'
import { normalizeCode, randomCode } from '../../platform/secrets.ts'
import type { Work, WorkTx } from '../../platform/work.ts'

const INVITATION_LIFE_MS = 14 * 24 * 60 * 60 * 1000

/** A user who has not joined yet, or a buyer, whose account is made when they accept. */
type Invitee = { userId: string } | { contactId: string }

/** Gives a new code. The invitee's earlier one stops working. */
export async function issueInvitation(tx: OrgTx, invitee: Invitee): Promise<string> {
  const fresh = { code: randomCode(), expiresAt: new Date(tx.now.getTime() + INVITATION_LIFE_MS) }
  await tx.db
    .insertInto('invitations')
    .values({ ...invitee, ...fresh, orgId: tx.actor.orgId })
    .onConflict((conflict) =>
      conflict.column('userId' in invitee ? 'userId' : 'contactId').doUpdateSet(fresh),
    )
    .execute()
  return fresh.code
}

/** Gives a buyer's open code, which may have been sent already, or else a new one. */
export async function openInvitationOf(
  tx: OrgTx,
  contactId: string,
): Promise<{ code: string; isNew: boolean }> {
  // Two of the buyer's sales may ask at once, and must end up with one code.
  const contact = tx.db.selectFrom('contacts').where('id', '=', contactId)
  await contact.select('id').forNoKeyUpdate().execute()
  const { code } = await contact
    .select(openInvitationCode('contacts', tx.now).as('code'))
    .executeTakeFirstOrThrow()
  return { code: code ?? (await issueInvitation(tx, { contactId })), isNew: code === null }
}

/** To select beside `contacts`. */
export const hasAccount = sql<boolean>`exists (select from client_contacts where contact_id = contacts.id)`

export async function voidInvitation(tx: WorkTx, invitee: Invitee): Promise<void> {
  await tx.db
    .deleteFrom('invitations')
    .where(({ and }) => and(invitee))
    .execute()
}

/** The unexpired code of a user or contact, to select beside that row. */
export function openInvitationCode(invitee: 'users' | 'contacts', now: Date) {
  const link = invitee === 'users' ? sql`user_id = users.id` : sql`contact_id = contacts.id`
  return sql<string | null>`(select code from invitations where ${link} and expires_at > ${now})`
}

/** Locks the invitation, so that inside a transaction only one of two simultaneous uses finds it. */
export async function findInvitation({ db, now }: Pick<Work, 'db' | 'now'>, typed: string) {
  const invitation = await db
    .selectFrom('invitations')
    .innerJoin('organizations', 'organizations.id', 'invitations.orgId')
    .select(['invitations.orgId', 'userId', 'contactId', 'organizations.name as orgName'])
    .where('code', '=', normalizeCode(typed))
    .where('expiresAt', '>', now)
    .forUpdate('invitations')
    .executeTakeFirst()
  if (!invitation) refuse({ code: 'code_invalid' })
  const { userId, contactId, ...organization } = invitation

  if (contactId !== null) {
    const contact = await db
      .selectFrom('contacts')
      .selectAll()
      .where('id', '=', contactId)
      .executeTakeFirstOrThrow()
    const { email, language } = contact
    return {
      ...organization,
      invitee: { contactId },
      role: 'client',
      name: contactName(contact),
      email,
      language,
    } as const
  }
  // An invitation never opens an account that is already in use.
  const user = await db
    .selectFrom('users')
    .select(['id', 'role', 'name', 'email', 'language'])
    .where('id', '=', userId)
    .where('active', '=', true)
    .where('passwordHash', 'is', null)
    .executeTakeFirst()
  const { id, ...person } = user ?? refuse({ code: 'code_invalid' })
  return { ...organization, invitee: { userId: id }, ...person }
}
