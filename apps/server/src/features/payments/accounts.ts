import type { FundCall } from '@crm/domain/payments/contract'
import type { StageTerms } from '@crm/domain/payments/schedule'
import type { Account } from '@crm/domain/payments/statement'
import { sql } from 'kysely'
import type { Reader, Tx } from '../../access/actor.ts'
import { visibleSales } from '../../access/scopes.ts'
import { takeTurn } from '../../platform/database/sql.ts'

export const DEEDED = ['notaryDeed', 'delivered'] as const

export type SaleAccount = Account<Omit<FundCall, 'paid' | 'due' | 'late' | 'interest'>>

export const callAsJson = sql`json_build_object(
  'id', fund_calls.id, 'number', number, 'stageName', stage_name, 'cumulativePercent', cumulative_percent,
  'amount', amount, 'issuedOn', issued_on, 'dueOn', due_on, 'voided', voided, 'documentId', document_id
)`

/** What `statementOf` works from, to select beside `sales`. */
export const accountOfSale = sql<SaleAccount>`json_build_object(
  'price', sales.price - sales.discount,
  'deposit', case when deposit_received_on is null or deposit_refunded_on is not null then 0 else deposit end,
  'escrowed', case when step = 'delivered' then escrowed else 0 end,
  'deliveredOn', case when step = 'delivered' then step_on end,
  'calls', array(select ${callAsJson} from fund_calls where sale_id = sales.id and not voided order by number),
  'payments', array(
    select json_build_object('amount', amount, 'paidOn', paid_on) from payments
    where sale_id = sales.id and amount > 0 and not exists (select from payments as later where reverses_id = payments.id)
    order by paid_on, id
  )
)`

/** Whatever calls or pays in a project, or deeds one of its sales, takes this before any sale's lock. */
export function lockPayments({ db }: Tx, projectId: string): Promise<void> {
  return takeTurn(db, `payments ${projectId}`)
}

export function deededSales(reader: Reader, projectId: string, saleId?: string) {
  return visibleSales(reader)
    .where(({ and }) => and({ 'sales.projectId': projectId, 'sales.id': saleId }))
    .where('step', 'in', DEEDED)
}

/** To select beside `sales`. */
export const stagesOfSale = sql<(StageTerms & { stageId: string })[]>`to_json(array(
  select json_build_object('stageId', stage_id, 'name', name, 'milestone', milestone, 'cumulativePercent', cumulative_percent)
  from sale_stages where sale_id = sales.id
))`
