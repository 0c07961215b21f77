import { type Tx } from '../../access/actor.ts'
import { isAnyOf, nextVersion } from '../../platform/database/sql.ts'
import { tellReaders } from '../inbox/notify-readers.ts'

/** The caller has locked their units. A partner stays the introducer, and keeps following them. */
export async function handOverSales(tx: Tx, saleIds: string[], userId: string): Promise<void> {
  await tx.db
    .updateTable('sales')
    .set({ userId, version: nextVersion })
    .where(isAnyOf('id', saleIds))
    .execute()
  for (const saleId of saleIds) await tellReaders(tx, { saleId, audience: 'all' })
}
