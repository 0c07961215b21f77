import type { Reservation } from '@crm/domain/sales/contract'
import { freeDiscountLimit } from '@crm/domain/sales/terms'
import type { Reader, Tx } from '../../access/actor.ts'
import { isAnyOf } from '../../platform/database/sql.ts'
import type { SaleRecord } from './sale-record.ts'

/** The approval that a discount needs: for this unit, one of these buyers and this amount, and not spent. */
export async function findDiscountApproval(
  { db }: Reader,
  { unitId, buyerContactIds, discount, price }: Reservation & { price: number },
  corrected?: SaleRecord,
): Promise<string | undefined> {
  if (discount <= freeDiscountLimit(price)) return undefined
  const approvals = await db
    .selectFrom('discountRequests')
    .select(['id', 'status', 'saleId'])
    .where(({ and }) => and({ unitId, amount: discount }))
    .where(isAnyOf('contactId', buyerContactIds))
    .orderBy('createdAt')
    .execute()
  const usedByThisSale = approvals.find(({ saleId }) => saleId === corrected?.id)
  return (usedByThisSale ?? approvals.find(({ status }) => status === 'approved'))?.id
}

export async function spendDiscountApproval(tx: Tx, id: string, saleId: string): Promise<void> {
  await tx.db.updateTable('discountRequests').set({ status: 'used', saleId }).where('id', '=', id).execute()
}
