import type { UnitEventDetails, UnitEventKind } from '@crm/domain/stock/unit-contract'
import { newId } from '../../platform/database/sql.ts'
import type { WorkTx } from '../../platform/work.ts'

interface UnitEvent {
  kind: UnitEventKind
  /** Null when time did it. */
  byUserId: string | null
  details?: UnitEventDetails
  optionId?: string
  saleId?: string
}

export async function recordUnitEvent(tx: WorkTx, units: { id: string; orgId: string }[], event: UnitEvent) {
  if (units.length === 0) return
  const entry = { ...event, details: event.details ?? {}, at: tx.now }
  await tx.db
    .insertInto('unitEvents')
    .values(units.map(({ id, orgId }) => ({ ...entry, id: newId(), orgId, unitId: id })))
    .execute()
}
