import { notFound } from '@crm/domain/errors'
import type { Tx } from '../../access/actor.ts'
import { visibleContacts } from '../../access/scopes.ts'
import { newId } from '../../platform/database/sql.ts'

export async function addNote(tx: Tx, contactId: string, text: string): Promise<string> {
  const contact = await visibleContacts(tx)
    .select('orgId')
    .where('id', '=', contactId)
    .forKeyShare()
    .executeTakeFirst()
  const { orgId } = contact ?? notFound()
  const id = newId()
  await tx.db
    .insertInto('contactNotes')
    .values({ id, orgId, contactId, authorId: tx.actor.id, text, at: tx.now })
    .execute()
  return id
}
