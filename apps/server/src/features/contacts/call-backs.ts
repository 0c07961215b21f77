import type { Day } from '@crm/domain/calendar'
import { refuseField } from '@crm/domain/errors'
import { today, type Tx } from '../../access/actor.ts'
import { newId } from '../../platform/database/sql.ts'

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

/** A call or a visit settles the user's call-back, if its day has come. */
export async function closeCallBack(tx: Tx, contactId: string): Promise<void> {
  await ownCallBack(tx, contactId).where('dueOn', '<=', today(tx)).execute()
}

export async function handOverCallBacks({ db }: Tx, fromId: string, userId: string): Promise<void> {
  const planned = db.selectFrom('callBacks').select('contactId').where('userId', '=', userId)
  await db.deleteFrom('callBacks').where('userId', '=', fromId).where('contactId', 'in', planned).execute()
  await db.updateTable('callBacks').set({ userId }).where('userId', '=', fromId).execute()
}

function ownCallBack({ db, actor }: Tx, contactId: string) {
  return db.deleteFrom('callBacks').where(({ and }) => and({ contactId, userId: actor.id }))
}
