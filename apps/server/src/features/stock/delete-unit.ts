import { notFound } from '@crm/domain/errors'
import type { Tx } from '../../access/actor.ts'
import { audit, changesOf } from '../audit/record.ts'
import { announceProject } from './announce-units.ts'
import { lockVisibleUnits, refuseIfHasHistory } from './unit-rules.ts'

/** A home's annexes become free. */
export async function deleteUnit(tx: Tx, id: string): Promise<void> {
  await lockVisibleUnits(tx, [id])
  await refuseIfHasHistory(tx, id)
  const { projectId, ...unit } =
    (await tx.db
      .deleteFrom('units')
      .where('id', '=', id)
      .returning(['projectId', 'lot', 'price'])
      .executeTakeFirst()) ?? notFound()
  await audit(tx, 'unitDeleted', id, changesOf(unit, { lot: null, price: null }))
  announceProject(tx, projectId)
}
