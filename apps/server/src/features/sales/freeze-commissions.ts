import type { Tx } from '../../access/actor.ts'

/** Gives partners' sales that have no rate yet their partner's rate on the project. They keep it. */
export async function freezeCommissions(
  { db }: Tx,
  sales: { 'sales.id': string } | { 'sales.projectId': string },
): Promise<void> {
  await db
    .updateTable('sales')
    .from('commissionRates as rate')
    .set(({ ref }) => ({ commissionPercent: ref('percent'), commissionBase: ref('base') }))
    .whereRef('rate.projectId', '=', 'sales.projectId')
    .whereRef('rate.partnerId', '=', 'sales.partnerId')
    .where(({ and }) => and({ ...sales, commissionPercent: null }))
    .execute()
}
