import { today, type Tx } from '../../access/actor.ts'
import { newId } from '../../platform/database/sql.ts'
import { type ProducedDocument, recordDocument } from '../documents/produce-document.ts'
import { convertOptions } from '../options/convert-options.ts'
import { setHolder } from '../stock/holder.ts'
import { spendDiscountApproval } from './discount-approval.ts'
import type { Draft } from './draft.ts'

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
async function recordRevision(tx: Tx, saleId: string, { lots, facts }: Draft): Promise<void> {
  const { db, actor, now } = tx
  const { orgId } = actor
  const lines = lots.map(({ id, price, vatRate }) => ({ orgId, unitId: id, price, vatRate }))
  const buyers = facts.buyers.map(({ id }) => ({ orgId, contactId: id }))
  const revisionId = newId()
  const inSale = <Item>(item: Item, position: number) => ({ ...item, saleId, position })
  const inRevision = <Item>(item: Item) => ({ ...item, revisionId })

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
