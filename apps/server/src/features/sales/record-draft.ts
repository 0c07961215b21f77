import { netBeforeVat } from '@crm/domain/sales/terms'
import { today, type Tx } from '../../access/actor.ts'
import { newId } from '../../platform/database/sql.ts'
import type { Row } from '../../platform/database/tables.ts'
import type { SaleFacts } from '../documents/facts.ts'
import { type ProducedDocument, recordDocument } from '../documents/produce-document.ts'
import { convertOptions } from '../options/convert-options.ts'
import { freeUnits } from '../options/free-units.ts'
import { setHolder } from '../stock/holder.ts'
import { recordUnitEvent } from '../stock/record-unit-event.ts'
import { spendDiscountApproval } from './discount-approval.ts'
import type { Draft } from './draft.ts'
import type { Lot } from './lots.ts'
import { recordStepOfUnits } from './record-step.ts'
import type { SaleRecord } from './sale-record.ts'

/** Makes a draft, checked under the locks, the content of a pending sale. */
export async function recordDraft(tx: Tx, saleId: string, draft: Draft, contract: ProducedDocument) {
  await recordDocument(tx, contract, { saleId, facts: draft.facts })
  await recordRevision(tx, saleId, draft)
  await convertOptions(tx, draft.options)
  const unitIds = draft.lots.map((lot) => lot.id)
  await setHolder(tx, unitIds, { hold: 'pending', saleId })
  if (draft.discountApprovalId) await spendDiscountApproval(tx, draft.discountApprovalId, saleId)
}

/** Replaces the sale's lots and buyers, and keeps a dated copy so that any past day can be reported. */
export async function recordRevision(
  tx: Tx,
  saleId: string,
  { lots, facts }: { lots: Lot[]; facts: Pick<SaleFacts, 'buyers' | 'terms'> },
): Promise<void> {
  const { db, actor, now } = tx
  const { orgId } = actor
  const lines = lots.map(({ id, price, vatRate }) => ({ orgId, unitId: id, price, vatRate }))
  const buyers = facts.buyers.map(({ id }) => ({ orgId, contactId: id }))
  const revisionId = newId()
  const inSale = <Item>(item: Item, position: number) => ({ ...item, saleId, position })
  const inRevision = <Item>(item: Item) => ({ ...item, revisionId })

  await db
    .updateTable('sales')
    .set({ netBeforeVat: netBeforeVat(lines, facts.terms.discount) })
    .where('id', '=', saleId)
    .execute()
  await db.deleteFrom('saleLines').where('saleId', '=', saleId).execute()
  await db.deleteFrom('saleBuyers').where('saleId', '=', saleId).execute()
  await db.insertInto('saleLines').values(lines.map(inSale)).execute()
  await db.insertInto('saleBuyers').values(buyers.map(inSale)).execute()

  const revision = { id: revisionId, orgId, saleId, byUserId: actor.id, effectiveOn: today(tx), at: now }
  await db
    .insertInto('saleRevisions')
    .values({ ...revision, ...facts.terms })
    .execute()
  await db.insertInto('saleRevisionLines').values(lines.map(inRevision)).execute()
  await db.insertInto('saleRevisionBuyers').values(buyers.map(inRevision)).execute()
}

/** Frees the units that a sale no longer has, and writes the history of those and of its new ones. */
export async function recordLotChanges(
  tx: Tx,
  { id: saleId, step }: SaleRecord,
  held: Row<'units'>[],
  lots: Lot[],
) {
  const dropped = held.filter((unit) => !lots.some((lot) => lot.id === unit.id))
  await recordStepOfUnits(
    tx,
    saleId,
    step,
    lots.filter((lot) => lot.saleId !== saleId),
  )
  await recordUnitEvent(tx, dropped, { kind: 'leftSale', byUserId: tx.actor.id, saleId })
  await freeUnits(tx, dropped)
}
