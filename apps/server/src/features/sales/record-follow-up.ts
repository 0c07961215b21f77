import type { Day } from '@crm/domain/calendar'
import { checkRecords } from '@crm/domain/follow-up/check-records'
import type * as routes from '@crm/domain/follow-up/contract'
import type { Body } from '@crm/domain/route'
import { today, type Tx } from '../../access/actor.ts'
import { checkVersion, nextVersion } from '../../platform/database/sql.ts'
import type { Row } from '../../platform/database/tables.ts'
import { auditEdit, changesOf } from '../audit/record.ts'
import { tellReaders } from '../inbox/notify-readers.ts'
import { lockSale } from './lock-sale.ts'

export async function recordFollowUp(
  tx: Tx,
  id: string,
  { confirm, version, ...edit }: Body<typeof routes.recordFollowUp>,
) {
  const { sale } = await lockSale(tx, id)
  checkVersion(sale, version)
  checkRecords(sale, edit, { today: today(tx), legalRules: tx.actor.org.legalRules, confirm })
  await tx.db
    .updateTable('sales')
    .set({ ...edit, version: nextVersion })
    .where('id', '=', id)
    .execute()
  await auditEdit(tx, 'followUpRecorded', sale.unitId, changesOf(sale, edit))
  await tellReaders(tx, { saleId: id, audience: 'all' })
  return id
}

/** What the features above keep on a locked sale's row. */
export async function noteOnSale(
  tx: Tx,
  id: string,
  facts: Partial<Pick<Row<'sales'>, 'amendedOn' | 'handoverOn' | 'escrowed' | 'commissionPaidOn'>>,
): Promise<void> {
  await tx.db
    .updateTable('sales')
    .set({ ...facts, version: nextVersion })
    .where('id', '=', id)
    .execute()
}

export async function markWithdrawn(
  tx: Tx,
  buyer: { saleId: string; contactId: string },
  withdrawnOn: Day,
): Promise<void> {
  await tx.db
    .updateTable('saleBuyers')
    .set({ withdrawnOn })
    .where(({ and }) => and(buyer))
    .execute()
}
