import type { Row } from '../../platform/database/tables.ts'
import type { WorkTx } from '../../platform/work.ts'
import { hasLapsed, lockUnitRows } from '../stock/holder.ts'
import { endOption } from './end-option.ts'

/**
 * The one way in for whatever takes or frees a unit. It locks the units and their attached annexes, and
 * first expires any option that has lapsed on them, so the holders that it gives back are live.
 */
export async function lockUnits(tx: WorkTx, unitIds: string[]): Promise<Row<'units'>[]> {
  const units = await lockUnitRows(tx, unitIds)
  const lapsed = new Set(units.flatMap((unit) => (hasLapsed(unit, tx.now) ? (unit.optionId ?? []) : [])))
  if (lapsed.size === 0) return units

  for (const optionId of lapsed) await endOption(tx, optionId, units, { status: 'expired', byUserId: null })
  return lockUnitRows(tx, unitIds)
}

/** Locks the units that an option was placed on. */
export async function lockUnitsOfOption(tx: WorkTx, optionId: string): Promise<Row<'units'>[]> {
  const lines = await tx.db
    .selectFrom('optionLines')
    .select('unitId')
    .where('optionId', '=', optionId)
    .execute()
  return lockUnits(
    tx,
    lines.map((line) => line.unitId),
  )
}
