import { links } from '@crm/domain/links'
import type { MailKind } from '@crm/domain/mail/contract'
import { sql } from 'kysely'
import type { OrgTx } from '../../access/actor.ts'
import { toContact } from '../mail/recipients.ts'
import type { Purchase } from '../mail/sale-wording.ts'
import { sendMail } from '../mail/send-mail.ts'
import type { MailFacts } from '../mail/wording.ts'
import { hasAccount, openInvitationOf } from './invitations.ts'

export type PurchaseMail = { [Kind in MailKind]: MailFacts[Kind] extends Purchase ? Kind : never }[MailKind]

/**
 * Writes to each address of a sale's buyers once. One with no account yet gets their invitation as the link.
 * Answers go to the sale's owner if they are of the team, unless `replyTo` says otherwise.
 */
export async function mailBuyers<Kind extends PurchaseMail>(
  tx: OrgTx,
  {
    saleId,
    documentId,
    fileId,
    replyTo,
  }: { saleId: string; documentId?: string; fileId?: string; replyTo?: string },
  kind: Kind,
  more: Omit<MailFacts[Kind], keyof Purchase>,
): Promise<void> {
  const { org } = tx.actor
  const buyers = await tx.db
    .selectFrom('sales')
    .innerJoin('units', 'units.id', 'sales.unitId')
    .innerJoin('projects', 'projects.id', 'sales.projectId')
    .innerJoin('saleBuyers', 'saleBuyers.saleId', 'sales.id')
    .innerJoin('contacts', 'contacts.id', 'saleBuyers.contactId')
    .selectAll('contacts')
    .select(['lot', 'projects.name as project', hasAccount.as('hasAccount')])
    .select(
      sql<string | null>`(select email from users where id = sales.user_id and role <> 'partner')`.as(
        'ownerEmail',
      ),
    )
    .where('sales.id', '=', saleId)
    .orderBy('contacts.id')
    .execute()

  for (const sharing of Map.groupBy(buyers, ({ email }) => email).values()) {
    const buyer = sharing.find((each) => each.hasAccount) ?? sharing[0]
    const to = buyer && toContact(buyer, org, documentId)
    if (!to) continue
    const path = buyer.hasAccount
      ? links.purchase(saleId)
      : links.invitationTo(saleId, (await openInvitationOf(tx, buyer.id)).code)
    const facts = { ...more, org: org.name, lot: buyer.lot, project: buyer.project } as MailFacts[Kind]
    await sendMail(tx, to, { kind, facts, path, fileId, replyTo: replyTo ?? buyer.ownerEmail ?? undefined })
  }
}
