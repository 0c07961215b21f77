import { sql } from 'kysely'
import type { Tx } from '../../access/actor.ts'
import { mailBuyers } from '../accounts/mail-buyers.ts'
import { supersedeDocuments } from '../documents/add-document.ts'
import { tellBuyers } from '../inbox/notify-readers.ts'
import { isReversed, reversePayment } from './payments.ts'

/** The calls stay on the statement, marked void, and whoever had the letter is told. */
export async function voidCalls(
  tx: Tx,
  of: { saleId: string; reachId?: null } | { reachId: string },
): Promise<void> {
  const calls = await tx.db
    .updateTable('fundCalls')
    .set({ voided: true, letterPending: false })
    .where(({ and }) => and({ ...of, voided: false }))
    .returning([
      'id',
      'saleId',
      'number',
      'documentId',
      sql<boolean>`exists (select from payments where id = fund_calls.id and not ${isReversed})`.as(
        'cameWithItsPayment',
      ),
    ])
    .execute()
  await supersedeDocuments(
    tx,
    calls.flatMap(({ documentId }) => documentId ?? []),
  )
  for (const { id, saleId, number, documentId, cameWithItsPayment } of calls) {
    if (cameWithItsPayment) await reversePayment(tx, id, null)
    if (!documentId) continue
    await mailBuyers(tx, { saleId }, 'fundCallVoided', { number })
    await tellBuyers(tx, saleId, 'fundCallVoided')
  }
}
