import type { NotificationEvent } from '@crm/domain/inbox/events'
import type { UnitEventKind } from '@crm/domain/stock/unit-contract'
import type { Row } from '../../platform/database/tables.ts'
import type { WorkTx } from '../../platform/work.ts'
import { notifyProject } from '../inbox/notify.ts'
import { publishEvents } from '../integrations/webhooks.ts'
import { recordUnitEvent } from '../stock/record-unit-event.ts'

/** Writes what happened to an option in its units' history, and tells the people concerned. */
export async function announceOption(
  tx: WorkTx,
  option: Row<'options'>,
  event: NotificationEvent & UnitEventKind,
  byUserId: string | null,
  units: Row<'units'>[],
): Promise<void> {
  await recordUnitEvent(tx, units, { kind: event, byUserId, optionId: option.id })

  const { orgId, projectId, unitId } = option
  await publishOptions(tx, [option])
  const params = { lot: units.find((unit) => unit.id === unitId)?.lot }
  await notifyProject(tx, { orgId, projectId, event, targetId: unitId, params, byUserId }, [
    option.userId,
    option.partnerId,
  ])
}

export function publishOptions(tx: WorkTx, options: Row<'options'>[]): Promise<void> {
  const changes = options.map(({ orgId, id, unitId, projectId, status }) => ({
    orgId,
    id,
    unitId,
    projectId,
    status,
  }))
  return publishEvents(tx, 'option.changed', changes)
}
