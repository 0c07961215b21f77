import type { UnitStatus } from '@crm/domain/stock/units'
import { announceChange, type Tx } from '../../access/actor.ts'
import { unitStatus } from '../../access/statuses.ts'
import type { WorkTx } from '../../platform/work.ts'

export function signalUnits(
  tx: WorkTx,
  units: { id: string; orgId: string; projectId: string; status: UnitStatus }[],
): void {
  for (const { orgId, projectId, ...unit } of units) tx.signal({ kind: 'unit', orgId, projectId, unit })
}

/** Shows an edited unit and its annexes on open screens. */
export async function announceUnit(tx: Tx, id: string): Promise<void> {
  const units = await tx.db
    .selectFrom('units')
    .select(['id', 'orgId', 'projectId', unitStatus(tx.now).as('status')])
    .where((unit) => unit('id', '=', id).or('homeId', '=', id))
    .execute()
  signalUnits(tx, units)
}

/** For what no unit's event can carry: a project's own details, or a unit that has left someone's view. */
export function announceProject(tx: Tx, projectId: string): void {
  announceChange(tx, 'stock', { roles: 'sellers', projectId })
}
