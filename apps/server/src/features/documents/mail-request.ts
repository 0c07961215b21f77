import { refuse } from '@crm/domain/errors'
import { links } from '@crm/domain/links'
import { today, type Tx } from '../../access/actor.ts'
import type { Row } from '../../platform/database/tables.ts'
import { hasAccount, openInvitationOf } from '../accounts/invitations.ts'
import { toContact } from '../mail/recipients.ts'
import { sendMail } from '../mail/send-mail.ts'

/** Writes to each buyer's address once. One with no account yet gets their invitation as the link. */
export async function mailRequest(tx: Tx, request: Row<'documents'>): Promise<void> {
  const { org, email: replyTo } = tx.actor
  const { saleId, refusalReason: reason } = request
  const { approvedOn, step, ...place } = await tx.db
    .selectFrom('sales')
    .innerJoin('units', 'units.id', 'sales.unitId')
    .innerJoin('projects', 'projects.id', 'sales.projectId')
    .select(['approvedOn', 'step', 'lot', 'projects.name as project'])
    .where('sales.id', '=', saleId)
    .executeTakeFirstOrThrow()
  if (approvedOn === null) refuse({ code: 'sale_not_approved' })
  if (step === 'cancelled') refuse({ code: 'sale_cancelled' })
  const buyers = await tx.db
    .selectFrom('saleBuyers')
    .innerJoin('contacts', 'contacts.id', 'saleBuyers.contactId')
    .selectAll('contacts')
    .select(hasAccount.as('hasAccount'))
    .where('saleId', '=', saleId)
    .orderBy('contacts.id')
    .execute()

  const facts = { ...place, org: org.name, file: request.name, dueOn: request.dueOn ?? today(tx) }
  for (const [email, sharing] of Map.groupBy(buyers, (buyer) => buyer.email)) {
    const buyer = sharing.find((each) => each.hasAccount) ?? sharing[0]
    const to = email && buyer && toContact(buyer, org, request.id)
    if (!to) continue
    const path = buyer.hasAccount
      ? links.purchase(saleId)
      : links.invitationTo(saleId, (await openInvitationOf(tx, buyer.id)).code)
    if (reason === null) await sendMail(tx, to, { kind: 'fileRequested', facts, path, replyTo })
    else await sendMail(tx, to, { kind: 'fileRefused', facts: { ...facts, reason }, path, replyTo })
  }
}
