import { refuse } from '@crm/domain/errors'
import { actionsOnSale } from '@crm/domain/sales/policy'
import type { Tx } from '../../access/actor.ts'
import { nextVersion } from '../../platform/database/sql.ts'
import { lockSale } from './lock-sale.ts'
import { notifySale } from './notify-sale.ts'
import { recordCorrection } from './record-step.ts'

export async function sendBackSale(tx: Tx, id: string, note: string): Promise<string> {
  const { sale } = await lockSale(tx, id)
  if (!actionsOnSale(tx.actor, sale).includes('sendBack')) refuse({ code: 'step_not_allowed' })
  await tx.db
    .updateTable('sales')
    .set({ correctionNote: note, version: nextVersion })
    .where('id', '=', id)
    .execute()
  await recordCorrection(tx, id, note)
  await notifySale(tx, id, 'saleSentBack')
  return id
}
