import type { NotificationEvent } from '@crm/domain/inbox/events'
import type { Tx } from '../../access/actor.ts'
import { clientsOfSale } from '../../access/sale-people.ts'
import { notifyProject } from '../inbox/notify.ts'
import { publishEvents } from '../integrations/webhooks.ts'

/** Tells the project's staff, the owner and the partner, and the buyers once the sale is visible to them. */
export async function notifySale(tx: Tx, saleId: string, event: NotificationEvent): Promise<void> {
  const { lot, unitId, step, userId, partnerId, clientIds, ...place } = await tx.db
    .selectFrom('sales')
    .innerJoin('units', 'units.id', 'sales.unitId')
    .select(['sales.orgId', 'sales.projectId', 'step', 'userId', 'partnerId', 'unitId', 'lot'])
    .select(clientsOfSale.as('clientIds'))
    .where('sales.id', '=', saleId)
    .executeTakeFirstOrThrow()
  const notice = { ...place, event, targetId: saleId, params: { lot, step }, byUserId: tx.actor.id }
  await publishEvents(tx, 'sale.changed', [{ ...place, id: saleId, unitId, step }])
  await notifyProject(tx, notice, [userId, partnerId, ...clientIds])
}
