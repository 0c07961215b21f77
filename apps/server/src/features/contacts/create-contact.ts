import type * as routes from '@crm/domain/contacts/contract'
import type { Body } from '@crm/domain/route'
import type { Tx } from '../../access/actor.ts'
import { newId } from '../../platform/database/sql.ts'
import { addContacts, addNotes, BLANK_CONTACT } from './save-contacts.ts'

export async function createContact(tx: Tx, { notes, ...fields }: Body<typeof routes.createContact>) {
  const id = newId()
  await addContacts(tx, [{ ...BLANK_CONTACT, ...fields, id }])
  if (notes) await addNotes(tx, [{ contactId: id, text: notes }])
  return id
}
