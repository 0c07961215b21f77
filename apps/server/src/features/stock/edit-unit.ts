import { notFound, refuse, refuseField } from '@crm/domain/errors'
import type { Body } from '@crm/domain/route'
import * as routes from '@crm/domain/stock/unit-contract'
import { isAnnex } from '@crm/domain/stock/units'
import type { Tx } from '../../access/actor.ts'
import { validate } from '../../http/validation.ts'
import { checkVersion, nextVersion } from '../../platform/database/sql.ts'
import type { Row } from '../../platform/database/tables.ts'
import { auditEdit, changesOf } from '../audit/record.ts'
import { announceProject, announceUnit } from './announce-units.ts'
import { recordUnitEvent } from './record-unit-event.ts'
import {
  homeToJoin,
  lockVisibleUnits,
  lotColumns,
  refuseIfHasHistory,
  refuseIfHeld,
  refuseRepeatedLot,
} from './unit-rules.ts'

export async function editUnit(tx: Tx, id: string, { version, ...edit }: Body<typeof routes.editUnit>) {
  const locked = await lockVisibleUnits(tx, edit.homeId ? [id, edit.homeId] : [id])
  const before = locked.find((unit) => unit.id === id) ?? notFound()
  checkVersion(before, version)
  const after = { ...before, ...edit }
  validate(routes.newUnit, after)

  if (after.lot !== before.lot || after.type !== before.type) await refuseIfHasHistory(tx, id)
  if (after.homeId !== before.homeId || after.withheld !== before.withheld) refuseIfHeld(tx, before)
  if (isAnnex(after.type) && locked.some((unit) => unit.homeId === id)) refuseField('type', 'invalid')
  // An attached annex is on sale exactly when its home is.
  if (after.homeId && after.homeId !== before.homeId) {
    after.withheld = homeToJoin(tx, locked, after.homeId, before.projectId).withheld
  } else if (after.homeId && after.withheld !== before.withheld) refuse({ code: 'unit_attached_to_home' })

  const changed = Object.keys(changesOf(before, after))
  if (changed.length === 0) return id
  const touch = { withheld: after.withheld, version: nextVersion, updatedAt: tx.now }
  await tx.db
    .updateTable('units')
    .set({ ...edit, ...lotColumns(after.lot), ...touch })
    .where('id', '=', id)
    .execute()
    .catch(refuseRepeatedLot)
  if (changed.includes('withheld'))
    await tx.db.updateTable('units').set(touch).where('homeId', '=', id).execute()
  await logEdit(tx, before, after, changed)
  await auditEdit(tx, 'unitRepriced', id, changesOf(before, { price: after.price, vatRate: after.vatRate }))
  await announceUnit(tx, id)
  if (after.withheld && !before.withheld) announceProject(tx, before.projectId)
  return id
}

async function logEdit(tx: Tx, before: Row<'units'>, after: Row<'units'>, changed: string[]): Promise<void> {
  const log = (kind: routes.UnitEventKind, details?: routes.UnitEventDetails) =>
    recordUnitEvent(tx, [before], { kind, details, byUserId: tx.actor.id })
  const fields = changed.filter((field) => field !== 'price' && field !== 'withheld')
  if (fields.length > 0) await log('edited', { fields })
  if (changed.includes('price')) await log('priceChanged', { fromPrice: before.price, toPrice: after.price })
  if (changed.includes('withheld')) await log(after.withheld ? 'withheld' : 'putOnSale')
}
