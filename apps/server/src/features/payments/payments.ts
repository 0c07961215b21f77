import { isTeam } from '@crm/domain/accounts/roles'
import { notFound, refuse, refuseField } from '@crm/domain/errors'
import type * as routes from '@crm/domain/payments/contract'
import { statementOf } from '@crm/domain/payments/statement'
import type { Body } from '@crm/domain/route'
import { checkSaleIsDeeded } from '@crm/domain/sales/policy'
import { type Insertable, sql } from 'kysely'
import { type Reader, today, type Tx } from '../../access/actor.ts'
import { ofBuyersSale } from '../../access/buyer-scopes.ts'
import { visibleSales } from '../../access/scopes.ts'
import { newId, refuseOn } from '../../platform/database/sql.ts'
import type { Tables } from '../../platform/database/tables.ts'
import { tellBuyers } from '../inbox/notify-readers.ts'
import { getSaleRecord } from '../sales/sale-record.ts'
import { accountOfSale, lockPayments } from './accounts.ts'
import { announcePayments } from './announce-payments.ts'

export const isReversed = sql<boolean>`exists (select from payments as later where reverses_id = payments.id)`

export async function recordPayment(
  tx: Tx,
  saleId: string,
  payment: Body<typeof routes.recordPayment>,
): Promise<string> {
  await lockPayments(tx, (await getSaleRecord(tx, saleId)).projectId)
  checkSaleIsDeeded(await getSaleRecord(tx, saleId))
  if (payment.paidOn > today(tx)) refuseField('paidOn', 'date_in_future')
  const max = await balanceOf(tx, saleId)
  return payment.amount > max
    ? refuse({ code: 'payment_over_balance', max })
    : addEntry(tx, { ...payment, saleId })
}

export async function reversePayment(tx: Tx, id: string, reason: string | null): Promise<string> {
  const { saleId, amount } =
    (await payments(tx).select('saleId').where('id', '=', id).executeTakeFirst()) ?? notFound()
  if (amount < 0) refuse({ code: 'payment_already_reversed' })
  await lockPayments(tx, (await getSaleRecord(tx, saleId)).projectId)
  return addEntry(tx, { saleId, amount: -amount, paidOn: today(tx), reference: reason, reversesId: id })
}

async function addEntry(
  tx: Tx,
  entry: Omit<Insertable<Tables['payments']>, 'id' | 'orgId' | 'byUserId' | 'at'>,
): Promise<string> {
  const id = newId()
  await tx.db
    .insertInto('payments')
    .values({ ...entry, id, orgId: tx.actor.orgId, byUserId: tx.actor.id, at: tx.now })
    .execute()
    .catch(refuseOn('payments_reversed_once', { code: 'payment_already_reversed' }))
  await tellBuyers(tx, entry.saleId, 'paymentRecorded')
  announcePayments(tx, (await getSaleRecord(tx, entry.saleId)).projectId)
  return id
}

export async function getPayment(reader: Reader, id: string): Promise<routes.Payment> {
  return (await payments(reader).where('id', '=', id).executeTakeFirst()) ?? notFound()
}

export function payments(reader: Reader) {
  const reference = isTeam(reader.actor) ? sql<string | null>`reference` : sql<null>`null`
  return reader.db
    .selectFrom('payments')
    .select(['id', 'amount', 'paidOn', reference.as('reference'), isReversed.as('reversed')])
    .where(ofBuyersSale(reader, 'payments'))
}

/** What is left of the price, called or not. */
export async function balanceOf(reader: Reader, saleId: string): Promise<number> {
  const { account } =
    (await visibleSales(reader)
      .select(accountOfSale.as('account'))
      .where('id', '=', saleId)
      .executeTakeFirst()) ?? notFound()
  return Math.max(0, account.price - statementOf(account, today(reader)).totals.paid)
}
