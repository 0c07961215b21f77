import { refuse } from '@crm/domain/errors'
import type { Row } from '../../platform/database/tables.ts'
import { isHeld } from '../stock/holder.ts'

type Unit = Pick<Row<'units'>, 'hold' | 'heldUntil' | 'queued' | 'withheld' | 'homeId'>

export function refuseUnlessAvailable(unit: Unit, now: Date): void {
  if (isHeld(unit, now)) refuse({ code: 'unit_just_taken' })
  if (unit.withheld) refuse({ code: 'unit_withheld' })
}

/** An attached annex is held and sold only with its home. */
export function refuseIfAttached(unit: Unit): void {
  if (unit.homeId !== null) refuse({ code: 'unit_attached_to_home' })
}
