import type { UnitStatus } from '@crm/domain/stock/units'
import { sql } from 'kysely'
import { announceChange, type Tx } from '../../access/actor.ts'
import { unitStatus } from '../../access/statuses.ts'
import { isAnyOf } from '../../platform/database/sql.ts'
import type { Row } from '../../platform/database/tables.ts'
import type { WorkTx } from '../../platform/work.ts'
import { publishEvents } from '../integrations/webhooks.ts'

/** Past this many at once, open screens are told to read their project again. */
const MAX_UNIT_EVENTS = 100

/** What `signalUnits` needs of each unit. */
export function unitNews(now: Date) {
  const allottedTo = sql<
    string[] | null
  >`(select json_agg(partner_id) from allotments where unit_id = units.id and ends_at > ${now})`
  return ['id', 'orgId', 'projectId', unitStatus(now).as('status'), allottedTo.as('allottedTo')] as const
}

type News = Pick<Row<'units'>, 'id' | 'orgId' | 'projectId'> & {
  status: UnitStatus
  allottedTo: string[] | null
}

/** Tells open screens and webhooks. */
export async function signalUnits(tx: WorkTx, units: News[]): Promise<void> {
  await publishEvents(
    tx,
    'unit.changed',
    units.map(({ orgId, id, projectId, status }) => ({ orgId, id, projectId, status })),
  )
  if (units.length <= MAX_UNIT_EVENTS) {
    for (const { id, status, ...place } of units) tx.signal({ ...place, kind: 'unit', unit: { id, status } })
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
    .select(unitNews(tx.now))
    .where(({ or }) => or([isAnyOf('id', ids), isAnyOf('homeId', ids)]))
    .execute()
  await signalUnits(tx, units)
}

/** For what no unit's event can carry: a project's own details, or a unit that has left someone's view. */
export function announceProject(tx: Tx, projectId: string): void {
  announceChange(tx, 'stock', { roles: 'sellers', projectId })
}
