import type { Body } from '@crm/domain/route'
import type * as routes from '@crm/domain/stock/price-contract'
import type { Tx } from '../../access/actor.ts'
import { saveUnitEdits } from './save-units.ts'
import { lockSelection, refuseAnnexesWithoutTheirHome } from './unit-rules.ts'

export async function withholdUnits(
  tx: Tx,
  { unitIds, withheld, reason }: Body<typeof routes.withholdUnits>,
) {
  const units = await lockSelection(tx, unitIds)
  refuseAnnexesWithoutTheirHome(units)
  const edits = units.map((before) => ({
    before,
    after: { ...before, withheld, withheldReason: reason ?? before.withheldReason },
  }))
  await saveUnitEdits(tx, edits)
}
