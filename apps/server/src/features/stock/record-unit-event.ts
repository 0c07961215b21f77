import type { UnitEventDetails, UnitEventKind } from '@crm/domain/stock/unit-contract'
import { insertMany } from '../../platform/database/many-rows.ts'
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

type Unit = { id: string; orgId: string }

export function recordUnitEvent(tx: WorkTx, units: Unit[], event: UnitEvent): Promise<void> {
  return recordUnitEvents(
    tx,
    units.map((unit) => ({ ...event, unit })),
  )
}

export function recordUnitEvents({ db, now }: WorkTx, events: (UnitEvent & { unit: Unit })[]): Promise<void> {
  const rows = events.map(({ unit, kind, byUserId, details = {}, optionId, saleId }) => {
    return {
      id: newId(),
      orgId: unit.orgId,
      unitId: unit.id,
      kind,
      byUserId,
      details,
      optionId,
      saleId,
      at: now,
    }
  })
  return insertMany(db, 'unitEvents', rows)
}
