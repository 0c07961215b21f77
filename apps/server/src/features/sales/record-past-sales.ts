import type { Day } from '@crm/domain/calendar'
import { sum } from '@crm/domain/money'
import { holdAt } from '@crm/domain/sales/steps'
import { netBeforeVat } from '@crm/domain/sales/terms'
import type { Reached } from '@crm/domain/sales/timeline'
import type { Insertable } from 'kysely'
import type { Tx } from '../../access/actor.ts'
import { insertMany } from '../../platform/database/many-rows.ts'
import { newId } from '../../platform/database/sql.ts'
import type { Row, Tables } from '../../platform/database/tables.ts'
import { holdForSales } from '../stock/holder.ts'
import { recordUnitEvents } from '../stock/record-unit-event.ts'

type Terms = Pick<Row<'sales'>, 'discount' | 'financing' | 'loanAmount' | 'deposit' | 'plannedDeedOn'>

/** A sale that began elsewhere. Its lots are locked and free, the main one first. */
export interface PastSale {
  lots: [Lot, ...Lot[]]
  buyerId: string
  terms: Terms
  signedOn: Day
  /** The milestones reached since. */
  later: Reached[]
}

type Lot = Pick<Row<'units'>, 'id' | 'price' | 'vatRate'>

/** Records sales at their steps, with their real dates. Nobody is told, and no contract is made. */
export async function recordPastSales(tx: Tx, projectId: string, pastSales: PastSale[]): Promise<void> {
  const sales = pastSales.map((sale) => rowsOf(tx, projectId, sale))
  const tables = [
    'sales',
    'saleLines',
    'saleBuyers',
    'saleRevisions',
    'saleRevisionLines',
    'saleRevisionBuyers',
    'saleEvents',
  ] as const
  for (const table of tables)
    await insertMany(
      tx.db,
      table,
      sales.flatMap<Insertable<Tables[typeof table]>>((rows) => rows[table]),
    )
  await holdForSales(
    tx,
    sales.flatMap(({ holds }) => holds),
  )
  await recordUnitEvents(
    tx,
    sales.flatMap(({ unitEvents }) => unitEvents),
  )
}

function rowsOf(
  { actor, now }: Tx,
  projectId: string,
  { lots, buyerId, signedOn, later, ...sale }: PastSale,
) {
  const { orgId, id: userId } = actor
  const [saleId, revisionId] = [newId(), newId()]
  const terms = { ...sale.terms, price: sum(lots.map(({ price }) => price)) }
  const signature = { step: 'signed', on: signedOn } as const
  const reached: Reached[] = [
    { step: 'submitted', on: signedOn },
    { step: 'approved', on: signedOn },
    signature,
    ...later,
  ]
  const { step, on: stepOn } = later.at(-1) ?? signature
  const lines = lots.map(({ id, price, vatRate }) => ({ orgId, unitId: id, price, vatRate }))
  const buyer = { orgId, contactId: buyerId }
  const entry = { orgId, saleId, byUserId: userId, at: now }
  const standing = {
    step,
    stepOn,
    approvedOn: signedOn,
    signedOn,
    depositReceivedOn: terms.deposit > 0 ? signedOn : null,
    deedOn: later[0]?.on,
    imported: true,
    netBeforeVat: netBeforeVat(lines, terms.discount),
    createdAt: now,
  }
  return {
    sales: [{ ...terms, ...standing, id: saleId, orgId, projectId, unitId: lots[0].id, userId }],
    saleLines: lines.map((line, position) => ({ ...line, saleId, position })),
    saleBuyers: [{ ...buyer, saleId, position: 0 }],
    saleRevisions: [{ ...terms, ...entry, id: revisionId, effectiveOn: signedOn }],
    saleRevisionLines: lines.map((line) => ({ ...line, revisionId })),
    saleRevisionBuyers: [{ ...buyer, revisionId }],
    saleEvents: reached.map(({ step: toStep, on }, position) => {
      return {
        ...entry,
        id: newId(),
        fromStep: reached[position - 1]?.step,
        toStep,
        happenedOn: on,
        position,
      }
    }),
    holds: lots.map(({ id }) => ({ id, saleId, hold: holdAt[step] })),
    unitEvents: lots.map(({ id }) => ({
      ...entry,
      unit: { id, orgId },
      kind: 'saleStep' as const,
      details: { step },
    })),
  }
}
