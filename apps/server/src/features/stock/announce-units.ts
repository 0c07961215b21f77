import type { UnitStatus } from '@crm/domain/stock/units'
import { announceChange, type Tx } from '../../access/actor.ts'
import { unitStatus } from '../../access/statuses.ts'
import { isAnyOf } from '../../platform/database/sql.ts'
import type { WorkTx } from '../../platform/work.ts'

/** Past this many at once, open screens are told to read their project again. */
const MAX_UNIT_EVENTS = 100

export function signalUnits(
  tx: WorkTx,
  units: { id: string; orgId: string; projectId: string; status: UnitStatus }[],
): void {
  if (units.length <= MAX_UNIT_EVENTS) {
    for (const { orgId, projectId, id, status } of units)
      tx.signal({ kind: 'unit', orgId, projectId, unit: { id, status } })
    return
  }
  for (const [projectId, orgId] of new Map(units.map((unit) => [unit.projectId, unit.orgId])))
    tx.signal({ kind: 'changed', orgId, subject: 'stock', roles: 'sellers', projectId })
}

/** Shows edited units and their annexes on open screens. */
export async function announceUnits(tx: Tx, ids: string[]): Promise<void> {
  if (ids.length === 0) return
  const units = await tx.db
    .selectFrom('units')
    .select(['id', 'orgId', 'projectId', unitStatus(tx.now).as('status')])
    .where(({ or }) => or([isAnyOf('id', ids), isAnyOf('homeId', ids)]))
    .execute()
  signalUnits(tx, units)
}

/** For what no unit's event can carry: a project's own details, or a unit that has left someone's view. */
export function announceProject(tx: Tx, projectId: string): void {
  announceChange(tx, 'stock', { roles: 'sellers', projectId })
}
