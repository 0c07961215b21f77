import { notFound } from '@crm/domain/errors'
import type { Tx } from '../../access/actor.ts'
import { announceProject } from './announce-units.ts'
import { lockVisibleUnits, refuseIfHasHistory } from './unit-rules.ts'

/** A home's annexes become free. */
export async function deleteUnit(tx: Tx, id: string): Promise<void> {
  await lockVisibleUnits(tx, [id])
  await refuseIfHasHistory(tx, id)
  const { projectId } =
    (await tx.db.deleteFrom('units').where('id', '=', id).returning('projectId').executeTakeFirst()) ??
    notFound()
  announceProject(tx, projectId)
}
