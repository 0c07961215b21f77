import type * as routes from '@crm/domain/contacts/contract'
import { refuse } from '@crm/domain/errors'
import type { Body } from '@crm/domain/route'
import type { Tx } from '../../access/actor.ts'
import { newId } from '../../platform/database/sql.ts'
import { announceContactChange } from './announce-change.ts'
import { closeCallBack } from './call-backs.ts'
import { holdContact } from './hold-contact.ts'

export async function addNote(
  tx: Tx,
  contactId: string,
  { text, kind = 'note', id = newId(), settles }: Body<typeof routes.addNote>,
): Promise<string> {
  const { db, actor } = tx
  await holdContact(tx, contactId)
  const note = { id, orgId: actor.orgId, contactId, authorId: actor.id, text, kind }
  await db
    .insertInto('contactNotes')
    .values({ ...note, at: tx.now })
    .onConflict((conflict) => conflict.doNothing())
    .execute()
  const stored = await db
    .selectFrom('contactNotes')
    .select('id')
    .where(({ and }) => and(note))
    .executeTakeFirst()
  if (!stored) refuse({ code: 'idempotency_key_reused' })
  if (kind !== 'note') await closeCallBack(tx, contactId, settles)
  // A partner reads no note but their own, so only its author is told beside the team.
  announceContactChange(tx, actor.id)
  return id
}
