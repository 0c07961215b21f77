import type { NotificationEvent } from '@crm/domain/inbox/events'
import type { Tx } from '../../access/actor.ts'
import { notifyProject } from '../inbox/notify.ts'
import { getDiscountRequest } from './discount-queries.ts'

export async function notifyDiscount(tx: Tx, requestId: string, event: NotificationEvent): Promise<void> {
  const { orgId, id: byUserId } = tx.actor
  const { projectId, unitId, userId, lot, amount } = await getDiscountRequest(tx, requestId)
  const notice = { orgId, projectId, event, targetId: unitId, params: { lot, amount }, byUserId }
  await notifyProject(tx, notice, [userId])
}
