import { checkSaleIsUnderWay } from '@crm/domain/sales/policy'
import { today, type Tx } from '../../access/actor.ts'
import type { Row } from '../../platform/database/tables.ts'
import { mailBuyers } from '../accounts/mail-buyers.ts'

export async function mailRequest(tx: Tx, request: Row<'documents'>): Promise<void> {
  const { saleId, id: documentId, refusalReason: reason } = request
  const { approvedOn, step } = await tx.db
    .selectFrom('sales')
    .select(['approvedOn', 'step'])
    .where('id', '=', saleId)
    .executeTakeFirstOrThrow()
  checkSaleIsUnderWay({ approvedOn, step })
  const asked = { file: request.name, dueOn: request.dueOn ?? today(tx), reason: reason ?? '' }
  await mailBuyers(
    tx,
    { saleId, documentId, replyTo: tx.actor.email },
    reason === null ? 'fileRequested' : 'fileRefused',
    asked,
  )
}
