import { refuse } from '@crm/domain/errors'
import type { Body } from '@crm/domain/route'
import type * as routes from '@crm/domain/sales/discount-contract'
import { discountProblem } from '@crm/domain/sales/terms'
import type { Tx } from '../../access/actor.ts'
import { newId } from '../../platform/database/sql.ts'
import { lockUnits } from '../options/lock-units.ts'
import { loadBuyers } from './buyers.ts'
import { loadLots } from './lots.ts'
import { notifyDiscount } from './notify-discount.ts'
import { getSaleToCorrect } from './sale-record.ts'

export async function requestDiscount(tx: Tx, asked: Body<typeof routes.requestDiscount>): Promise<string> {
  const { db, actor, now } = tx
  const { unitId, contactId, amount, comment = '', saleId } = asked
  const corrected = saleId ? await getSaleToCorrect(tx, saleId) : undefined
  const { unit, price } = await loadLots(tx, asked, corrected)
  // The request holds nothing. The lock only makes a double tap replace rather than add.
  await lockUnits(tx, [unitId])
  await loadBuyers(tx, [contactId], corrected)
  const problem = discountProblem({ price, discount: amount }, true)
  if (problem) refuse(problem)

  const pending = { unitId, contactId, userId: actor.id, status: 'pending' } as const
  await db
    .deleteFrom('discountRequests')
    .where(({ and }) => and(pending))
    .execute()
  const id = newId()
  await db
    .insertInto('discountRequests')
    .values({
      ...pending,
      id,
      orgId: actor.orgId,
      projectId: unit.projectId,
      price,
      amount,
      comment,
      createdAt: now,
    })
    .execute()
  await notifyDiscount(tx, id, 'discountRequested')
  return id
}
