import { notFound, refuse } from '@crm/domain/errors'
import { actionsOnDiscountRequest } from '@crm/domain/sales/policy'
import type { Tx } from '../../access/actor.ts'
import { visibleDiscountRequests } from '../../access/scopes.ts'
import { notifyDiscount } from './notify-discount.ts'

export async function decideDiscount(tx: Tx, id: string, approved: boolean): Promise<string> {
  const request = await visibleDiscountRequests(tx)
    .select('status')
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirst()
  if (!actionsOnDiscountRequest(tx.actor, request ?? notFound()).includes('decide')) {
    refuse({ code: 'discount_already_decided' })
  }
  await tx.db
    .updateTable('discountRequests')
    .set({ status: approved ? 'approved' : 'refused', decidedById: tx.actor.id })
    .where('id', '=', id)
    .execute()
  await notifyDiscount(tx, id, approved ? 'discountApproved' : 'discountRefused')
  return id
}
