import * as routes from '@crm/domain/contacts/contract'
import { actionsOnContact } from '@crm/domain/contacts/policy'
import { searchKeys } from '@crm/domain/contacts/search'
import { authorize, notFound } from '@crm/domain/errors'
import type { Body } from '@crm/domain/route'
import type { Tx } from '../../access/actor.ts'
import { visibleContacts } from '../../access/scopes.ts'
import { validate } from '../../http/validation.ts'
import { checkVersion, nextVersion } from '../../platform/database/sql.ts'
import type { Row } from '../../platform/database/tables.ts'
import { voidInvitation } from '../accounts/invitations.ts'
import { audit } from '../audit/record.ts'
import { toContact } from '../mail/recipients.ts'
import { sendMail } from '../mail/send-mail.ts'
import { announceContactChange } from './announce-change.ts'
import { isBuyer } from './queries.ts'

export async function editContact(tx: Tx, id: string, { version, ...edit }: Body<typeof routes.editContact>) {
  const found = await visibleContacts(tx)
    .selectAll()
    .select(isBuyer.as('isBuyer'))
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirst()
  const before = found ?? notFound()
  checkVersion(before, version)
  const after = { ...before, ...edit }
  validate(routes.newContact, after)

  if (after.email !== before.email && before.isBuyer) {
    authorize(actionsOnContact(tx.actor, before).includes('editEmail'))
    await leaveBuyerEmail(tx, before)
  }
  await tx.db
    .updateTable('contacts')
    .set({ ...edit, ...searchKeys(after), version: nextVersion })
    .where('id', '=', id)
    .execute()
  announceContactChange(tx, before.ownerId)
  return id
}

/** What follows when a buyer's address stops being theirs: its codes are void, and it is told. */
export async function leaveBuyerEmail(tx: Tx, buyer: Row<'contacts'>): Promise<void> {
  await voidInvitation(tx, { contactId: buyer.id })
  await audit(tx, 'buyerEmailChanged', buyer.id)
  const { org, email: replyTo } = tx.actor
  const oldAddress = toContact(buyer, org)
  if (oldAddress) await sendMail(tx, oldAddress, { kind: 'emailChanged', facts: { org: org.name }, replyTo })
}
