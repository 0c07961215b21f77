import { notFound, refuse, refuseField } from '@crm/domain/errors'
import type { Body } from '@crm/domain/route'
import * as routes from '@crm/domain/stock/unit-contract'
import { isAnnex } from '@crm/domain/stock/units'
import type { Tx } from '../../access/actor.ts'
import { validate } from '../../http/validation.ts'
import { checkVersion } from '../../platform/database/sql.ts'
import { saveUnitEdits } from './save-units.ts'
import { homeToJoin, lockVisibleUnits, refuseIfHasHistory, refuseIfHeld } from './unit-rules.ts'

export async function editUnit(tx: Tx, id: string, { version, ...edit }: Body<typeof routes.editUnit>) {
  const locked = await lockVisibleUnits(tx, edit.homeId ? [id, edit.homeId] : [id])
  const before = locked.find((unit) => unit.id === id) ?? notFound()
  checkVersion(before, version)
  const after = { ...before, ...edit }
  validate(routes.newUnit, after)

  if (after.lot !== before.lot || after.type !== before.type) await refuseIfHasHistory(tx, id)
  if (after.homeId !== before.homeId || after.withheld !== before.withheld) refuseIfHeld(tx, before)
  if (isAnnex(after.type) && locked.some((unit) => unit.homeId === id)) refuseField('type', 'invalid')
  if (after.homeId && after.homeId !== before.homeId) {
    after.withheld = homeToJoin(tx, locked, after.homeId, before.projectId).withheld
  } else if (after.homeId && after.withheld !== before.withheld) refuse({ code: 'unit_attached_to_home' })

  await saveUnitEdits(tx, [{ before, after }])
  return id
}
