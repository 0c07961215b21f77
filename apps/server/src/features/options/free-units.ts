import { addCalendarDays } from '@crm/domain/wall-clock'
import { sql } from 'kysely'
import { rulesOfOrganization } from '../../access/load-actors.ts'
import { reachesProjectInSql } from '../../access/project-team.ts'
import { isAnyOf } from '../../platform/database/sql.ts'
import type { Row } from '../../platform/database/tables.ts'
import type { WorkTx } from '../../platform/work.ts'
import { notify } from '../inbox/notify.ts'
import { isHeldByAnother } from '../registrations/claims.ts'
import { setHolder, setQueued } from '../stock/holder.ts'
import { announceOption } from './announce-option.ts'
import { createOption } from './create-option.ts'
import { countActiveOptions } from './queries.ts'

type Unit = Row<'units'>

/** The one way out of a hold. A unit with a queue passes to its first eligible client, and is never available in between. */
export async function freeUnits(tx: WorkTx, lockedUnits: Unit[]): Promise<void> {
  const free = new Set(lockedUnits)
  for (const unit of lockedUnits.filter(({ queued, homeId }) => queued && homeId === null)) {
    const withAnnexes = lockedUnits.filter(({ id, homeId }) => (homeId ?? id) === unit.id)
    if (await passToNextInLine(tx, unit, withAnnexes)) for (const each of withAnnexes) free.delete(each)
  }
  if (free.size > 0)
    await setHolder(
      tx,
      Array.from(free, ({ id }) => id),
      null,
    )
}

/** Whoever is passed over is told, and keeps their place unless the unit finds nobody. */
async function passToNextInLine(tx: WorkTx, unit: Unit, units: Unit[]): Promise<boolean> {
  const { db, now } = tx
  const { id: unitId, orgId, projectId, lot } = unit
  const queue = await lockQueue(tx, unit)
  let next: (typeof queue)[number] | undefined
  const missed: string[] = []
  for (const entry of queue) {
    next = (await isEligible(tx, projectId, entry)) ? entry : undefined
    if (next) break
    missed.push(entry.user.id)
  }

  await db
    .deleteFrom('waitingEntries')
    .where(({ and }) => and({ unitId, id: next?.id }))
    .execute()
  if (!next || queue.length === 1) await setQueued(tx, [unitId], false)
  await notify(
    tx,
    { orgId, projectId, event: 'turnMissed', targetId: unitId, params: { lot }, byUserId: null },
    { userIds: missed },
  )
  if (!next) return false
  const { delays, timeZone } = await rulesOfOrganization(db, orgId)
  const expiresAt = addCalendarDays(now, delays.waitingListOption, timeZone)
  const option = await createOption(tx, unit, units, {
    contactId: next.contactId,
    user: next.user,
    comment: '',
    expiresAt,
  })
  await announceOption(tx, option, 'optionGranted', null, units)
  return true
}

/** Its users are locked, in id order, so that their quotas count what they take elsewhere at this moment. */
async function lockQueue({ db, now }: WorkTx, unit: Unit) {
  const entries = await db
    .selectFrom('waitingEntries')
    .innerJoin('contacts', 'contacts.id', 'waitingEntries.contactId')
    .select(['waitingEntries.id', 'contactId', 'userId', 'email', 'phone'])
    .where('unitId', '=', unit.id)
    .orderBy('position')
    .forKeyShare('contacts')
    .execute()
  const mayTakeIt = sql<boolean>`active and ${reachesProjectInSql(unit.projectId)} and (role = 'admin' or coalesce(
    (select bool_or(partner_id = users.id) from allotments where unit_id = ${unit.id} and ends_at > ${now}), true
  ))`
  const users = await db
    .selectFrom('users')
    .select(['id', 'role', 'optionQuota', mayTakeIt.as('mayTakeIt')])
    .where(
      isAnyOf(
        'id',
        entries.map(({ userId }) => userId),
      ),
    )
    .orderBy('id')
    .forNoKeyUpdate()
    .execute()
  return entries.flatMap((entry) =>
    users.filter(({ id }) => id === entry.userId).map((user) => ({ ...entry, user })),
  )
}

async function isEligible(
  tx: WorkTx,
  projectId: string,
  { user, ...client }: Awaited<ReturnType<typeof lockQueue>>[number],
) {
  if (!user.mayTakeIt || user.role !== 'partner') return user.mayTakeIt
  const hasRoom = user.optionQuota === null || (await countActiveOptions(tx, user.id)) < user.optionQuota
  return hasRoom && !(await isHeldByAnother({ ...tx, actor: user }, projectId, [client]))
}
