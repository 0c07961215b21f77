import type * as routes from '@crm/domain/contacts/contract'
import { searchKeys } from '@crm/domain/contacts/search'
import type { Body } from '@crm/domain/route'
import type { Tx } from '../../access/actor.ts'
import { newId } from '../../platform/database/sql.ts'
import { addNote } from './add-note.ts'
import { announceContactChange } from './announce-change.ts'

export async function createContact(tx: Tx, { notes, ...fields }: Body<typeof routes.createContact>) {
  const { actor, now } = tx
  const contact = { firstName: '', lastName: '', companyName: null, ...fields }
  const id = newId()
  await tx.db
    .insertInto('contacts')
    .values({
      ...contact,
      ...searchKeys(contact),
      id,
      orgId: actor.orgId,
      ownerId: actor.id,
      createdAt: now,
    })
    .execute()
  if (notes) await addNote(tx, id, { text: notes })
  announceContactChange(tx, actor.id)
  return id
}
