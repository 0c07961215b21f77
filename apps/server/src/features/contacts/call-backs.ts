import type { Day } from '@crm/domain/calendar'
import { refuseField } from '@crm/domain/errors'
import { sql } from 'kysely'
import { today, type Tx } from '../../access/actor.ts'
import { visibleDeadlines } from '../../access/scopes.ts'
import { newId } from '../../platform/database/sql.ts'
import { announceContactChange } from './announce-change.ts'

export async function setCallBack(tx: Tx, contactId: string, dueOn: Day | null): Promise<void> {
  const { db, actor } = tx
  if (dueOn === null) {
    await ownCallBack(tx, contactId).execute()
    return
  }
  if (dueOn < today(tx)) refuseField('callBackOn', 'date_in_past')
  await db
    .insertInto('callBacks')
    .values({ id: newId(), orgId: actor.orgId, contactId, userId: actor.id, dueOn })
    .onConflict((conflict) => conflict.columns(['contactId', 'userId']).doUpdateSet({ dueOn }))
    .execute()
}

/** A call or a visit settles the user's call-back if its day has come, and the line of To do that it was made from. */
export async function closeCallBack(
  tx: Tx,
  contactId: string,
  line?: { id: string; dueOn: Day },
): Promise<void> {
  await ownCallBack(tx, contactId).where('dueOn', '<=', today(tx)).execute()
  if (!line) return
  const listed = visibleDeadlines(tx).select('dealId').where('id', '=', line.id)
  const settled = await tx.db
    .deleteFrom('callBacks')
    .where('contactId', '=', contactId)
    .where('id', 'in', listed)
    // One that was given another day during the call is the next call.
    .where('dueOn', '=', line.dueOn)
    .returning('userId')
    .executeTakeFirst()
  if (settled) announceContactChange(tx, settled.userId)
}

/** Where both had planned to call a contact, the sooner day stays. */
export async function handOverCallBacks({ db }: Tx, fromId: string, userId: string): Promise<void> {
  await sql`delete from call_backs as later using call_backs as sooner
    where later.user_id in (${fromId}, ${userId}) and sooner.user_id in (${fromId}, ${userId})
      and sooner.contact_id = later.contact_id and (sooner.due_on, sooner.id) < (later.due_on, later.id)`.execute(
    db,
  )
  await db.updateTable('callBacks').set({ userId }).where('userId', '=', fromId).execute()
}

function ownCallBack({ db, actor }: Tx, contactId: string) {
  return db.deleteFrom('callBacks').where(({ and }) => and({ contactId, userId: actor.id }))
}
