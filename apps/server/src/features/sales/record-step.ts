import type { SaleStep } from '@crm/domain/sales/steps'
import { sql } from 'kysely'
import { today, type Tx } from '../../access/actor.ts'
import { newId } from '../../platform/database/sql.ts'
import type { Row } from '../../platform/database/tables.ts'
import { recordUnitEvent } from '../stock/record-unit-event.ts'

type Units = Pick<Row<'units'>, 'id' | 'orgId'>[]
type Step = Pick<Row<'saleEvents'>, 'saleId' | 'fromStep' | 'toStep' | 'happenedOn' | 'reason' | 'note'>

/** Writes a change of step in the history of the sale and of its units. */
export async function recordStep(tx: Tx, step: Step, units: Units): Promise<void> {
  const { db, actor, now } = tx
  const position = sql<number>`(select count(*) from sale_events where sale_id = ${step.saleId})`
  await db
    .insertInto('saleEvents')
    .values({ ...step, id: newId(), orgId: actor.orgId, byUserId: actor.id, position, at: now })
    .execute()
  await recordStepOfUnits(tx, step.saleId, step.toStep, units)
}

export async function recordStepOfUnits(tx: Tx, saleId: string, step: SaleStep, units: Units): Promise<void> {
  await recordUnitEvent(tx, units, { kind: 'saleStep', byUserId: tx.actor.id, details: { step }, saleId })
}

/** A pending sale stays at its step when it is sent back, which takes a `note`, and when it is corrected. */
export function recordCorrection(tx: Tx, saleId: string, note: string | null): Promise<void> {
  return recordStep(
    tx,
    { saleId, fromStep: 'submitted', toStep: 'submitted', happenedOn: today(tx), reason: null, note },
    [],
  )
}
