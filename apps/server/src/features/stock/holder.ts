import type { Hold } from '@crm/domain/stock/units'
import type { Tx } from '../../access/actor.ts'
import { updateMany } from '../../platform/database/many-rows.ts'
import { isAnyOf } from '../../platform/database/sql.ts'
import type { Row } from '../../platform/database/tables.ts'
import type { WorkTx } from '../../platform/work.ts'
import { announceUnits, signalUnits, unitNews } from './announce-units.ts'

export type Holder =
  | { hold: 'option'; optionId: string; heldUntil: Date }
  | { hold: Exclude<Hold, 'option'>; saleId: string }

/** Locks units and the annexes attached to them, always in id order so that no two writers deadlock. */
export async function lockUnitRows(tx: WorkTx, unitIds: string[]): Promise<Row<'units'>[]> {
  const lock = tx.db
    .selectFrom('units')
    .where(({ or }) => or([isAnyOf('id', unitIds), isAnyOf('homeId', unitIds)]))
    .orderBy('id')
    .forNoKeyUpdate()
  // A statement that waited for a lock does not see an annex attached meanwhile. The second one does.
  await lock.select('id').execute()
  return lock.selectAll().execute()
}

/** The units must be locked. */
export async function setHolder(tx: WorkTx, unitIds: string[], holder: Holder | null): Promise<void> {
  const units = await tx.db
    .updateTable('units')
    .set({ hold: null, optionId: null, heldUntil: null, saleId: null, ...holder, updatedAt: tx.now })
    .where(isAnyOf('id', unitIds))
    .returning(unitNews(tx.now))
    .execute()
  await signalUnits(tx, units)
}

/** Gives many locked, free units each to its own sale. */
export async function holdForSales(tx: Tx, holds: (Extract<Holder, { saleId: string }> & { id: string })[]) {
  await updateMany(
    tx.db,
    'units',
    holds.map((hold) => ({ ...hold, updatedAt: tx.now })),
  )
  await announceUnits(
    tx,
    holds.map(({ id }) => id),
  )
}

/** Marks locked homes, and their annexes, as having a queue or none. */
export async function setQueued({ db }: WorkTx, ids: string[], queued: boolean): Promise<void> {
  await db
    .updateTable('units')
    .set({ queued })
    .where(({ or }) => or([isAnyOf('id', ids), isAnyOf('homeId', ids)]))
    .execute()
}

export function hasLapsed({ heldUntil }: Pick<Row<'units'>, 'heldUntil'>, now: Date): boolean {
  return heldUntil !== null && heldUntil <= now
}

export function isHeld(unit: Pick<Row<'units'>, 'hold' | 'heldUntil' | 'queued'>, now: Date): boolean {
  return unit.hold !== null && (unit.queued || !hasLapsed(unit, now))
}
