import { notFound, refuse } from '@crm/domain/errors'
import { actionsOnSale } from '@crm/domain/sales/policy'
import { sql, type SqlBool } from 'kysely'
import type { Tx } from '../../access/actor.ts'
import { isAnyOf } from '../../platform/database/sql.ts'
import { issueInvitation, openInvitationCode, voidInvitation } from '../accounts/invitations.ts'
import { lockSale } from './lock-sale.ts'

/** Gives one buyer's invitation code. */
export async function inviteBuyer(tx: Tx, saleId: string, contactId: string): Promise<string> {
  const { sale } = await lockSale(tx, saleId)
  if (!sale.buyerContactIds.includes(contactId)) notFound()
  if (!actionsOnSale(tx.actor, sale).includes('inviteBuyer')) refuse({ code: 'sale_not_approved' })
  const [code] = await inviteBuyers(tx, [contactId])
  return code ?? refuse({ code: 'account_already_in_use' })
}

/** Gives the codes of the buyers who have no account. An open one is kept: it may have been sent already. */
export async function inviteBuyers(tx: Tx, contactIds: string[]): Promise<string[]> {
  await lockBuyers(tx, contactIds)
  const invitees = await tx.db
    .selectFrom('contacts')
    .where(isAnyOf('id', contactIds))
    .select(['id as contactId', openInvitationCode('contacts', tx.now).as('openCode')])
    .where(sql<SqlBool>`not ${hasAccount}`)
    .execute()
  const codes: string[] = []
  for (const { contactId, openCode } of invitees)
    codes.push(openCode ?? (await issueInvitation(tx, { contactId })))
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

export const hasAccount = sql<boolean>`exists (select from client_contacts where contact_id = contacts.id)`

const hasApprovedPurchase = sql<boolean>`exists (
  select from sale_buyers join sales on sales.id = sale_buyers.sale_id
  where sale_buyers.contact_id = contacts.id and sales.approved_on is not null
)`

// Two sales of one buyer may be approved at once, and must end up with one code.
async function lockBuyers({ db }: Tx, contactIds: string[]): Promise<void> {
  await db
    .selectFrom('contacts')
    .select('id')
    .where(isAnyOf('id', contactIds))
    .orderBy('id')
    .forNoKeyUpdate()
    .execute()
}
