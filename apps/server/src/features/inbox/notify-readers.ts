import { isTeam } from '@crm/domain/accounts/roles'
import type { Audience } from '@crm/domain/documents/contract'
import { reaches } from '@crm/domain/documents/policy'
import type { NotificationEvent } from '@crm/domain/inbox/events'
import { announceChange, type Tx } from '../../access/actor.ts'
import { clientsOfSale } from '../../access/sale-people.ts'
import { notify } from './notify.ts'

/**
 * Shows a change of a document or a message to the sale's people who may read it. With an `event` they are
 * also notified, except its author; so is all of the project's staff, unless a colleague has filed a document.
 */
export async function tellReaders(
  tx: Tx,
  { saleId, audience }: { saleId: string; audience: Audience },
  event?: NotificationEvent,
): Promise<void> {
  const { actor } = tx
  const { lot, userId, partnerId, clientIds, projectId } = await peopleOfSale(tx, saleId)
  const userIds = [
    ...(userId === partnerId ? [] : [userId]),
    ...(partnerId && reaches(audience, 'partner') ? [partnerId] : []),
    ...(reaches(audience, 'buyer') ? clientIds : []),
  ]
  announceChange(tx, 'sales', { roles: 'team', projectId, userIds })
  if (!event) return
  const notice = {
    orgId: actor.orgId,
    projectId,
    event,
    targetId: saleId,
    params: { lot },
    byUserId: actor.id,
  }
  await notify(tx, notice, { userIds, team: event === 'messagePosted' || !isTeam(actor), except: actor.id })
}

/** Notifies a sale's buyers alone, for what reaches hundreds of sales at once. */
export async function tellBuyers(tx: Tx, saleId: string, event: NotificationEvent): Promise<void> {
  const { lot, clientIds: userIds, projectId } = await peopleOfSale(tx, saleId)
  announceChange(tx, 'sales', { roles: 'team', projectId, userIds })
  await notify(
    tx,
    { orgId: tx.actor.orgId, projectId, event, targetId: saleId, params: { lot }, byUserId: tx.actor.id },
    { userIds },
  )
}

function peopleOfSale({ db }: Tx, saleId: string) {
  return db
    .selectFrom('sales')
    .innerJoin('units', 'units.id', 'sales.unitId')
    .select(['sales.projectId', 'userId', 'partnerId', 'lot', clientsOfSale.as('clientIds')])
    .where('sales.id', '=', saleId)
    .executeTakeFirstOrThrow()
}
