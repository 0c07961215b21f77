import { notFound, refuse } from '@crm/domain/errors'
import type * as routes from '@crm/domain/options/contract'
import type { Body } from '@crm/domain/route'
import { addCalendarDays } from '@crm/domain/wall-clock'
import type { Tx } from '../../access/actor.ts'
import { visibleUnits } from '../../access/scopes.ts'
import { holdContact } from '../contacts/hold-contact.ts'
import { refuseIfHeldByAnotherPartner } from '../registrations/refuse-if-held.ts'
import { refuseIfAllotted } from '../stock/allotment.ts'
import { announceOption } from './announce-option.ts'
import { refuseIfAttached, refuseUnlessAvailable } from './availability.ts'
import { createOption } from './create-option.ts'
import { lockUnits } from './lock-units.ts'
import { countActiveOptions } from './queries.ts'

export async function placeOption(tx: Tx, body: Body<typeof routes.placeOption>): Promise<string> {
  const { actor, now } = tx
  const { unitId, contactId, comment = '' } = body
  const seen = await visibleUnits(tx)
    .select(['hold', 'heldUntil', 'queued', 'withheld', 'homeId'])
    .where('id', '=', unitId)
    .executeTakeFirst()
  // At a launch most come too late, and are told so without queueing for the lock.
  for (const refuseEarly of [refuseIfAttached, refuseUnlessAvailable]) refuseEarly(seen ?? notFound(), now)
  const units = await lockUnits(tx, [unitId])
  const unit = units.find(({ id }) => id === unitId) ?? notFound()
  const quota = await lockQuota(tx)
  const contact = await holdContact(tx, contactId)

  refuseIfAttached(unit)
  for (const each of units) refuseUnlessAvailable(each, now)
  if (quota !== null && (await countActiveOptions(tx, actor.id)) >= quota)
    refuse({ code: 'quota_reached', quota })
  await refuseIfAllotted(tx, [unitId])
  await refuseIfHeldByAnotherPartner(tx, unit.projectId, [contact])

  const expiresAt = addCalendarDays(now, actor.org.optionDays, actor.org.timeZone)
  const option = await createOption(tx, unit, units, { contactId, comment, expiresAt, user: actor })
  await announceOption(tx, option, 'optionPlaced', actor.id, units)
  return option.id
}

/** The lock on the partner's row makes their simultaneous options count one another. */
async function lockQuota({ db, actor }: Tx): Promise<number | null> {
  if (actor.role !== 'partner') return null
  const { optionQuota } = await db
    .selectFrom('users')
    .select('optionQuota')
    .where('id', '=', actor.id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow()
  return optionQuota
}
