import { addToDay } from '@crm/domain/calendar'
import { sum } from '@crm/domain/money'
import { amountsToCall, calledAt } from '@crm/domain/payments/schedule'
import type { SaleStep } from '@crm/domain/sales/step-names'
import { sql, type SqlBool } from 'kysely'
import { type Reader, today, type Tx } from '../../access/actor.ts'
import { insertMany } from '../../platform/database/many-rows.ts'
import { newId } from '../../platform/database/sql.ts'
import type { Row } from '../../platform/database/tables.ts'
import type { SaleRecord } from '../sales/sale-record.ts'
import { namesOfBuyers } from '../sales/summaries.ts'
import { accountOfSale, DEEDED, deededSales, stagesOfSale } from './accounts.ts'
import { announcePayments } from './announce-payments.ts'
import { callLettersJob } from './call-letters.ts'
import { voidCalls } from './void-calls.ts'

type Reached = Pick<Row<'reaches'>, 'id' | 'stageId' | 'building' | 'reachedOn' | 'at'>

/** What a project's deeded sales owe for the stages reached, and with their keys, and have not been called for. */
export async function callsOwed(
  reader: Reader,
  projectId: string,
  { saleId, supposing }: { saleId?: string; supposing?: Reached } = {},
) {
  const stored = await reader.db
    .selectFrom('reaches')
    .selectAll()
    .where(({ and }) => and({ projectId, withdrawalReason: null }))
    .orderBy('id')
    .execute()
  const reaches: Reached[] = supposing ? [...stored, supposing] : stored
  const sales = await deededSales(reader, projectId, saleId)
    .innerJoin('units', 'units.id', 'sales.unitId')
    .select([
      'sales.id',
      'lot',
      'building',
      'createdAt',
      accountOfSale.as('account'),
      namesOfBuyers.as('buyers'),
      stagesOfSale.as('stages'),
    ])
    .select(
      sql<boolean>`exists (select from sale_buyers join contacts on contacts.id = contact_id where sale_buyers.sale_id = sales.id and email is not null)`.as(
        'hasEmail',
      ),
    )
    .select(
      sql<SaleStep | null>`(select to_step from sale_events where imported and sale_events.sale_id = sales.id and at = sales.created_at order by position desc limit 1)`.as(
        'stepAtImport',
      ),
    )
    .orderBy('lotSort')
    .execute()
  return sales.flatMap((sale) => {
    const { price, calls, deliveredOn } = sale.account
    const due = sale.stages
      .map((stage) => ({
        ...stage,
        reach: reaches.find(
          ({ stageId, building }) =>
            stageId === stage.stageId && (building ?? sale.building) === sale.building,
        ),
      }))
      .filter(({ reach, cumulativePercent }) => reach ?? (deliveredOn && cumulativePercent === 100))
    return amountsToCall(price, sum(calls.map(({ amount }) => amount)), due).map((call) => ({
      ...call,
      sale,
    }))
  })
}

/** Issues those calls, under `lockPayments`. `paidReachId` is a stage that was called and paid elsewhere. */
export async function callSales(
  tx: Tx,
  projectId: string,
  { saleId, paidReachId }: { saleId?: string; paidReachId?: string } = {},
) {
  const { db, actor } = tx
  await freezeSchedules(tx, projectId, saleId)
  const owed = await callsOwed(tx, projectId, { saleId })
  if (owed.length === 0) return
  const { callDueDays, lastNumber } = await db
    .selectFrom('projects')
    .select([
      'callDueDays',
      sql<number>`(select coalesce(max(number), 0) from fund_calls where project_id = projects.id)`.as(
        'lastNumber',
      ),
    ])
    .where('id', '=', projectId)
    .executeTakeFirstOrThrow()

  const entries = owed.map(
    ({ sale, reach, stageId, name: stageName, milestone, cumulativePercent, amount }, index) => {
      const settledOn =
        (reach && reach.id === paidReachId) || wasPaidBeforeImport(sale, reach)
          ? (reach?.reachedOn ?? sale.account.deliveredOn)
          : null
      const shared = { orgId: actor.orgId, saleId: sale.id, amount, byUserId: actor.id }
      const dueOn =
        settledOn ?? (milestone === 'handover' ? null : addToDay(today(tx), { days: callDueDays }))
      const id = newId()
      const { price, deposit, payments } = sale.account
      const unpaid = Math.min(
        amount,
        calledAt(price, cumulativePercent) - deposit - sum(payments.map((payment) => payment.amount)),
      )
      return {
        call: {
          ...shared,
          id,
          projectId,
          stageId,
          stageName,
          cumulativePercent,
          dueOn,
          reachId: reach?.id,
          number: lastNumber + index + 1,
          issuedOn: settledOn ?? today(tx),
          // The keys call what is left by themselves, and their report says so.
          letterPending: reach !== undefined && !settledOn,
        },
        // It shares its call's id, so that voiding one reverses the other.
        payments:
          settledOn && unpaid > 0 ? [{ ...shared, id, amount: unpaid, paidOn: settledOn, at: tx.now }] : [],
      }
    },
  )
  await insertMany(
    db,
    'fundCalls',
    entries.map(({ call }) => call),
  )
  await insertMany(
    db,
    'payments',
    entries.flatMap(({ payments }) => payments),
  )
  await tx.jobs.enqueue(tx, callLettersJob, {})
  announcePayments(tx, projectId)
}

/** A sale that came already deeded has paid for the stages reached before it came, and a delivered one for all. */
function wasPaidBeforeImport(
  { stepAtImport, createdAt }: { stepAtImport: SaleStep | null; createdAt: Date },
  reach?: Reached,
): boolean {
  return (
    stepAtImport === 'delivered' ||
    (stepAtImport === 'notaryDeed' && reach !== undefined && reach.at < createdAt)
  )
}

/** A deed is called for the stages already reached, and one that is undone has its calls voided. */
export async function followStep(tx: Tx, { id: saleId, projectId, step }: SaleRecord): Promise<void> {
  // Only the keys call without a stage being reached, so this undoes a handover's call.
  if (step === 'notaryDeed') await voidCalls(tx, { saleId, reachId: null })
  if (DEEDED.some((deeded) => deeded === step)) return callSales(tx, projectId, { saleId })
  await voidCalls(tx, { saleId })
  await tx.db.deleteFrom('saleStages').where('saleId', '=', saleId).execute()
}

/** A deeded sale takes the project's schedule if it has none yet, and keeps it. */
async function freezeSchedules(tx: Tx, projectId: string, saleId?: string): Promise<void> {
  const copies = deededSales(tx, projectId, saleId)
    .innerJoin('stages', 'stages.projectId', 'sales.projectId')
    .select(['sales.orgId', 'sales.id', 'stages.id as stageId', 'name', 'milestone', 'cumulativePercent'])
    .where(sql<SqlBool>`current and not exists (select from sale_stages where sale_id = sales.id)`)
  await tx.db
    .insertInto('saleStages')
    .columns(['orgId', 'saleId', 'stageId', 'name', 'milestone', 'cumulativePercent'])
    .expression(copies)
    .execute()
}
