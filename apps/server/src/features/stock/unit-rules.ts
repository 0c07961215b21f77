import { notFound, refuse, refuseField } from '@crm/domain/errors'
import { fold } from '@crm/domain/search-text'
import { isAnnex, lotKey, lotSortKey } from '@crm/domain/stock/units'
import type { Tx } from '../../access/actor.ts'
import { visibleUnits } from '../../access/scopes.ts'
import { isAnyOf, refuseOn } from '../../platform/database/sql.ts'
import type { Row } from '../../platform/database/tables.ts'
import { isHeld, lockUnitRows } from './holder.ts'
import { hasHistory } from './unit-queries.ts'

type Unit = Row<'units'>

export const refuseRepeatedLot = refuseOn('units_lot_key', { code: 'lot_number_in_use' })

export function lotColumns(lot: string) {
  return { lot, lotKey: lotKey(lot), lotSort: lotSortKey(lot), lotSearch: fold(lot) }
}

/** Locks units that the actor must be able to see, with their annexes. */
export async function lockVisibleUnits(tx: Tx, ids: string[]): Promise<Unit[]> {
  const visible = await visibleUnits(tx).select('id').where(isAnyOf('id', ids)).execute()
  if (visible.length < new Set(ids).size) notFound()
  return lockUnitRows(tx, ids)
}

/** The locked home that an annex of this project is about to join. */
export function homeToJoin(tx: Tx, locked: Unit[], homeId: string, projectId: string): Unit {
  const home = locked.find(({ id }) => id === homeId) ?? notFound()
  if (home.projectId !== projectId || isAnnex(home.type)) refuseField('homeId', 'invalid')
  refuseIfHeld(tx, home)
  return home
}

export function refuseIfHeld({ now }: Tx, unit: Unit): void {
  if (isHeld(unit, now)) refuse({ code: 'unit_held' })
}

export async function refuseIfHasHistory({ db }: Tx, id: string): Promise<void> {
  const unit = await db
    .selectFrom('units')
    .select('id')
    .where('id', '=', id)
    .where(hasHistory)
    .executeTakeFirst()
  if (unit) refuse({ code: 'unit_has_history' })
}

/** Locks the units that an admin has selected, and refuses any that is held. */
export async function lockSelection(tx: Tx, ids: string[], { heldToo = false } = {}): Promise<Unit[]> {
  const selected = new Set(ids)
  const units = (await lockVisibleUnits(tx, ids)).filter(({ id }) => selected.has(id))
  const held = units.filter((unit) => isHeld(unit, tx.now))
  return held.length > 0 && !heldToo ? refuse({ code: 'units_held', lots: firstLots(held) }) : units
}

export function firstLots(units: Unit[]): string[] {
  return units.slice(0, 10).map(({ lot }) => lot)
}

export function refuseAnnexesWithoutTheirHome(units: Unit[]): void {
  const ids = new Set(units.map(({ id }) => id))
  if (units.some(({ homeId }) => homeId !== null && !ids.has(homeId)))
    refuse({ code: 'unit_attached_to_home' })
}
