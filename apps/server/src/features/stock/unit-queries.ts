import { isTeam } from '@crm/domain/accounts/roles'
import { notFound } from '@crm/domain/errors'
import type { UnitEvent } from '@crm/domain/stock/unit-contract'
import { sql } from 'kysely'
import type { Reader } from '../../access/actor.ts'
import { visibleUnitEvents, visibleUnits } from '../../access/scopes.ts'
import { allotmentOfUnit } from './allotment.ts'
import { unitSummaries } from './find-units.ts'

const HISTORY_LENGTH = 100

/** A unit has a history once an option or a sale has named it. */
export const hasHistory = sql<boolean>`(
  exists (select from option_lines where unit_id = units.id)
  or exists (select from sale_revision_lines where unit_id = units.id)
)`

/** What the stock knows of a unit. Its holder is given by id, for the features above to present. */
export async function getUnitRecord(reader: Reader, id: string) {
  const row = await unitSummaries(reader)
    .select(['withheld', 'withheldReason', 'version', 'optionId', 'saleId', hasHistory.as('hasHistory')])
    .select(
      sql<string | null>`(select content_type from files where id = plan_file_id)`.as('planContentType'),
    )
    .select([
      allotmentOfUnit(reader).as('allotment'),
      sql<boolean>`(select has_waiting_list from projects where id = project_id)`.as('hasWaitingList'),
    ])
    .where('units.id', '=', id)
    .executeTakeFirst()
  const {
    withheld,
    version,
    optionId,
    saleId,
    hasHistory: fixed,
    planContentType,
    ...summary
  } = row ?? notFound()
  const linked = await visibleUnits(reader)
    .select(['id', 'lot', 'type', 'price'])
    .where((unit) => unit('homeId', '=', id).or('id', '=', summary.homeId))
    .orderBy('lotSort')
    .execute()

  return {
    ...summary,
    planContentType,
    withheld,
    withheldReason: isTeam(reader.actor) ? summary.withheldReason : null,
    home: linked.find((unit) => unit.id === summary.homeId) ?? null,
    annexes: linked.filter((unit) => unit.id !== summary.homeId),
    hasHistory: fixed,
    history: await historyOf(reader, id),
    version,
    optionId,
    saleId,
  }
}

async function historyOf(reader: Reader, unitId: string): Promise<UnitEvent[]> {
  const events = await visibleUnitEvents(reader)
    .leftJoin('users', 'users.id', 'unitEvents.byUserId')
    .select(['unitEvents.id', 'kind', 'details', 'saleId', 'at', 'users.name as byName'])
    .where('unitId', '=', unitId)
    .orderBy('at', 'desc')
    .orderBy('unitEvents.id', 'desc')
    .limit(HISTORY_LENGTH)
    .execute()
  return events.map(({ details, at, ...event }) => ({ ...event, ...details, at: at.toISOString() }))
}
