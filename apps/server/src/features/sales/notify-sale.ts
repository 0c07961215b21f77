import type { NotificationEvent } from '@crm/domain/inbox/events'
import { sql } from 'kysely'
import type { Tx } from '../../access/actor.ts'
import { notifyProject } from '../inbox/notify.ts'

/** Tells the project's staff, the owner and the partner, and the buyers once the sale is visible to them. */
export async function notifySale(tx: Tx, saleId: string, event: NotificationEvent): Promise<void> {
  const { lot, step, userId, partnerId, clientIds, ...place } = await tx.db
    .selectFrom('sales')
    .innerJoin('units', 'units.id', 'sales.unitId')
    .select(['sales.orgId', 'sales.projectId', 'step', 'userId', 'partnerId', 'lot'])
    .select(clientsWhoSeeIt.as('clientIds'))
    .where('sales.id', '=', saleId)
    .executeTakeFirstOrThrow()
  const notice = { ...place, event, targetId: saleId, params: { lot, step }, byUserId: tx.actor.id }
  await notifyProject(tx, notice, [userId, partnerId, ...clientIds])
}

const clientsWhoSeeIt = sql<string[]>`array(
  select client_contacts.user_id::text from sale_buyers join client_contacts using (contact_id)
  where sale_buyers.sale_id = sales.id and sales.approved_on is not null
)`
