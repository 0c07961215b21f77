import type { Tx } from '../../access/actor.ts'
import { lockVisibleUnits, refuseIfHasHistory } from './unit-rules.ts'

/** A home's annexes become free. */
export async function deleteUnit(tx: Tx, id: string): Promise<void> {
  await lockVisibleUnits(tx, [id])
  await refuseIfHasHistory(tx, id)
  await tx.db.deleteFrom('units').where('id', '=', id).execute()
}
