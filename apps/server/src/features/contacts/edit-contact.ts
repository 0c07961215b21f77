import * as routes from '@crm/domain/contacts/contract'
import { actionsOnContact } from '@crm/domain/contacts/policy'
import { searchKeys } from '@crm/domain/contacts/search'
import { authorize } from '@crm/domain/errors'
import type { Body } from '@crm/domain/route'
import { sql } from 'kysely'
import type { Tx } from '../../access/actor.ts'
import { enteredByBuyer } from '../../access/sale-people.ts'
import { visibleContacts } from '../../access/scopes.ts'
import { validate } from '../../http/validation.ts'
import { checkVersion, newId, nextVersion } from '../../platform/database/sql.ts'
import type { Row } from '../../platform/database/tables.ts'
import { voidInvitation } from '../accounts/invitations.ts'
import { audit } from '../audit/record.ts'
import { toContact } from '../mail/recipients.ts'
import { sendMail } from '../mail/send-mail.ts'
import { announceContactChange } from './announce-change.ts'
import { isBuyer } from './queries.ts'
import type { ContactValues } from './save-contacts.ts'
import { unlessAnonymized } from './unless-anonymized.ts'

export async function editContact(tx: Tx, id: string, { version, ...edit }: Body<typeof routes.editContact>) {
  const found = await visibleContacts(tx)
    .selectAll()
    .select([isBuyer.as('isBuyer'), enteredByBuyer(tx)])
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirst()
  const before = unlessAnonymized(found)
  checkVersion(before, version)
  const after = { ...before, ...edit }
  validate(routes.newContact, after)

  if (after.email !== before.email && before.isBuyer) {
    authorize(actionsOnContact(tx.actor, before).includes('editEmail'))
    await leaveBuyerEmail(tx, before, after.email)
  }
  const ofContact = before.entered ? await correctEntered(tx, id, before.entered, edit) : edit
  await tx.db
    .updateTable('contacts')
    .set({ ...ofContact, ...searchKeys(after), version: nextVersion })
    .where('id', '=', id)
    .execute()
  announceContactChange(tx, before.ownerId)
  return id
}

/** What a buyer entered is corrected where it is, out of their partner's sight. Gives the rest of the edit. */
async function correctEntered(
  tx: Tx,
  id: string,
  entered: object,
  edit: Partial<ContactValues>,
): Promise<Partial<ContactValues>> {
  const { theirs = [], others = [] } = Object.groupBy(Object.entries(edit), ([field]) =>
    field in entered ? 'theirs' : 'others',
  )
  await saveBuyerDetails(tx, id, Object.fromEntries(theirs))
  return Object.fromEntries(others)
}

export async function saveBuyerDetails(
  tx: Tx,
  contactId: string,
  details: Row<'buyerDetails'>['details'],
): Promise<void> {
  await tx.db
    .insertInto('buyerDetails')
    .values({ orgId: tx.actor.orgId, contactId, details })
    .onConflict((conflict) =>
      conflict.column('contactId').doUpdateSet({ details: sql`buyer_details.details || excluded.details` }),
    )
    .execute()
  announceContactChange(tx, tx.actor.id)
}

/** What follows when a buyer's address stops being theirs: it is logged for the evidence, its codes are void, and it is told. */
export async function leaveBuyerEmail(tx: Tx, buyer: Row<'contacts'>, toEmail: string | null): Promise<void> {
  const change = { orgId: buyer.orgId, contactId: buyer.id, fromEmail: buyer.email, toEmail }
  await tx.db
    .insertInto('emailChanges')
    .values({ ...change, id: newId(), byUserId: tx.actor.id, at: tx.now })
    .execute()
  await voidInvitation(tx, { contactId: buyer.id })
  await audit(tx, 'buyerEmailChanged', buyer.id)
  const { org, email: replyTo } = tx.actor
  const oldAddress = toContact(buyer, org)
  if (oldAddress) await sendMail(tx, oldAddress, { kind: 'emailChanged', facts: { org: org.name }, replyTo })
}
