import { buyerNames } from '@crm/domain/contacts/names'
import { notFound } from '@crm/domain/errors'
import { sum } from '@crm/domain/money'
import type { PaymentTotals, Statement } from '@crm/domain/payments/contract'
import { amountsToCall } from '@crm/domain/payments/schedule'
import { statementOf } from '@crm/domain/payments/statement'
import { sql } from 'kysely'
import { type Reader, today } from '../../access/actor.ts'
import { visibleProjects, visibleSales } from '../../access/scopes.ts'
import { namesOfBuyers } from '../sales/summaries.ts'
import { accountOfSale, callAsJson, DEEDED, deededSales, type SaleAccount, stagesOfSale } from './accounts.ts'
import { bankAccountOf } from './bank-account.ts'
import { payments } from './payments.ts'

const NOTHING = { paid: 0, due: 0, late: 0, interest: 0 }

export async function getStatement(reader: Reader, saleId: string): Promise<Statement> {
  const voidedCalls = sql<
    SaleAccount['calls']
  >`to_json(array(select ${callAsJson} from fund_calls where sale_id = sales.id and voided))`
  const sale = await visibleSales(reader)
    .innerJoin('projects', 'projects.id', 'sales.projectId')
    .select([
      'projectId',
      'step',
      'lateInterestPercent',
      accountOfSale.as('account'),
      stagesOfSale.as('stages'),
      voidedCalls.as('voided'),
    ])
    .where('sales.id', '=', saleId)
    .executeTakeFirst()
  const { account, voided, stages, projectId, step, lateInterestPercent } = sale ?? notFound()
  const { calls, totals } = statementOf(account, today(reader), lateInterestPercent)
  return {
    totals,
    deposit: account.deposit,
    calls: [...calls, ...voided.map((call) => ({ ...call, ...NOTHING }))].sort((a, b) => a.number - b.number),
    payments: await payments(reader).where('saleId', '=', saleId).orderBy('paidOn').orderBy('id').execute(),
    upcoming: amountsToCall(totals.price, totals.called, stages).map(
      ({ name, cumulativePercent, amount }) => ({ name, cumulativePercent, amount }),
    ),
    // Nothing may be paid to the seller before the deed.
    bankAccount: DEEDED.some((deeded) => deeded === step) ? await bankAccountOf(reader, projectId) : null,
  }
}

export async function projectPayments(reader: Reader, projectId: string) {
  const project = await visibleProjects(reader)
    .select('lateInterestPercent')
    .where('id', '=', projectId)
    .executeTakeFirst()
  const { lateInterestPercent } = project ?? notFound()
  const deeded = await deededSales(reader, projectId)
    .innerJoin('units', 'units.id', 'sales.unitId')
    .select(['sales.id', 'lot', accountOfSale.as('account'), namesOfBuyers.as('buyers')])
    .orderBy('lotSort')
    .execute()
  const day = today(reader)
  const sales = deeded.map(({ id, lot, buyers, account }) => ({
    ...statementOf(account, day, lateInterestPercent).totals,
    saleId: id,
    lot,
    buyers: buyerNames(buyers),
  }))
  const totals: PaymentTotals = { ...NOTHING, price: 0, called: 0, inEscrow: 0 }
  for (const key of Object.keys(totals) as (keyof PaymentTotals)[])
    totals[key] = sum(sales.map((sale) => sale[key]))
  return { totals, sales, bankAccount: await bankAccountOf(reader, projectId) }
}
