import { notFound, refuse } from '@crm/domain/errors'
import { links } from '@crm/domain/links'
import type { Body } from '@crm/domain/route'
import type * as routes from '@crm/domain/sales/contract'
import { actionsOnSale } from '@crm/domain/sales/policy'
import { sql, type SqlBool } from 'kysely'
import { announceChange, type Tx } from '../../access/actor.ts'
import { isAnyOf } from '../../platform/database/sql.ts'
import { hasAccount, openInvitationOf, voidInvitation } from '../accounts/invitations.ts'
import { toContact } from '../mail/recipients.ts'
import { sendMail } from '../mail/send-mail.ts'
import { lockSale } from './lock-sale.ts'

/** Gives one buyer's invitation code. */
export async function inviteBuyer(
  tx: Tx,
  saleId: string,
  { contactId, resend }: Body<typeof routes.inviteBuyer>,
): Promise<string> {
  const { sale } = await lockSale(tx, saleId)
  if (!sale.buyerContactIds.includes(contactId)) notFound()
  if (!actionsOnSale(tx.actor, sale).includes('inviteBuyer')) refuse({ code: 'sale_not_approved' })
  const [code] = await inviteBuyers(tx, [contactId], resend)
  announceChange(tx, 'sales', { roles: 'team', projectId: sale.projectId })
  return code ?? refuse({ code: 'account_already_in_use' })
}

/** Gives the codes of the buyers who have no account, and mails those that are new. */
export async function inviteBuyers(tx: Tx, contactIds: string[], resend = false): Promise<string[]> {
  const { org, email: replyTo } = tx.actor
  const invitees = await tx.db
    .selectFrom('contacts')
    .selectAll()
    .where(isAnyOf('id', contactIds))
    .where(sql<SqlBool>`not ${hasAccount}`)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute()
  const codes: string[] = []
  for (const contact of invitees) {
    const { code, isNew } = await openInvitationOf(tx, contact.id)
    const to = (isNew || resend) && toContact(contact, org)
    if (to)
      await sendMail(tx, to, {
        kind: 'buyerInvitation',
        facts: { org: org.name },
        path: links.invitation(code),
        replyTo,
      })
    codes.push(code)
  }
  return codes
}

/** Follows an approval that is taken back. A buyer with another approved purchase keeps their code. */
export async function voidBuyerInvitations(tx: Tx, contactIds: string[]): Promise<void> {
  await lockBuyers(tx, contactIds)
  const uninvited = await tx.db
    .selectFrom('contacts')
    .where(isAnyOf('id', contactIds))
    .select('id as contactId')
    .where(sql<SqlBool>`not ${hasApprovedPurchase}`)
    .execute()
  for (const invitee of uninvited) await voidInvitation(tx, invitee)
}

const hasApprovedPurchase = sql<boolean>`exists (
  select from sale_buyers join sales on sales.id = sale_buyers.sale_id
  where sale_buyers.contact_id = contacts.id and sales.approved_on is not null
)`

// Another of the buyer's sales may be being approved.
async function lockBuyers({ db }: Tx, contactIds: string[]): Promise<void> {
  await db
    .selectFrom('contacts')
    .select('id')
    .where(isAnyOf('id', contactIds))
    .orderBy('id')
    .forNoKeyUpdate()
    .execute()
}
