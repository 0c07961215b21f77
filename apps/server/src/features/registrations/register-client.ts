import { addCalendarDays } from '@crm/domain/wall-clock'
import type { Tx } from '../../access/actor.ts'
import { newId } from '../../platform/database/sql.ts'
import { notifyProject } from '../inbox/notify.ts'
import { type Claim, claimsOn, identityOf } from './claims.ts'
import { expireRegistrations } from './expire-registrations.ts'

export async function registerClient(tx: Tx, claim: Claim): Promise<string> {
  const { db, actor, now } = tx
  const { projectId, contactId } = claim
  // The keys are copied now, so that editing the contact later cannot move the claim.
  const identity = await identityOf(tx, claim)
  // A project's registrations are decided one at a time.
  await db.selectFrom('projects').select('id').where('id', '=', projectId).forNoKeyUpdate().execute()
  await expireRegistrations(tx, projectId)

  const running = await claimsOn(tx, projectId, [identity]).select(['id', 'partnerId']).execute()
  const accepted = running.every(({ partnerId }) => partnerId === actor.id)
  if (accepted && running[0]) return running[0].id

  const id = newId()
  await db
    .insertInto('registrations')
    .values({
      ...claim,
      id,
      orgId: actor.orgId,
      partnerId: actor.id,
      emailKey: identity.email,
      phoneKey: identity.phone,
      status: accepted ? 'accepted' : 'refused',
      expiresAt: accepted ? addCalendarDays(now, actor.org.registrationDays, actor.org.timeZone) : now,
      createdAt: now,
    })
    .execute()
  const event = accepted ? 'registrationAccepted' : 'registrationRefused'
  await notifyProject(
    tx,
    { orgId: actor.orgId, projectId, event, targetId: contactId, params: {}, byUserId: actor.id },
    [actor.id],
  )
  return id
}
