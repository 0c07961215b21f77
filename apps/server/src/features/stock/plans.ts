import { notFound } from '@crm/domain/errors'
import type { Context, Tx } from '../../access/actor.ts'
import { visibleUnits } from '../../access/scopes.ts'
import { type Download, download, recordFile, type StoredFile } from '../../platform/files.ts'
import { announceUnits } from './announce-units.ts'
import { recordUnitEvent } from './record-unit-event.ts'
import { lockVisibleUnits } from './unit-rules.ts'

export async function setPlan(tx: Tx, id: string, file: StoredFile): Promise<string> {
  const unit = (await lockVisibleUnits(tx, [id])).find((locked) => locked.id === id) ?? notFound()
  const planFileId = await recordFile(tx, file, null)
  await tx.db.updateTable('units').set({ planFileId, updatedAt: tx.now }).where('id', '=', id).execute()
  if (unit.planFileId !== null)
    await recordUnitEvent(tx, [unit], { kind: 'planChanged', byUserId: tx.actor.id })
  await announceUnits(tx, [id])
  return id
}

export async function downloadPlan(context: Context, unitId: string): Promise<Download> {
  const file = await visibleUnits(context)
    .innerJoin('files', 'files.id', 'units.planFileId')
    .selectAll('files')
    .where('units.id', '=', unitId)
    .executeTakeFirst()
  return download(context, file ?? notFound())
}
