import type { Body } from '@crm/domain/route'
import type * as routes from '@crm/domain/sales/contract'
import type { Context, Reader, Tx } from '../../access/actor.ts'
import { checkVersion, nextVersion } from '../../platform/database/sql.ts'
import { hideDocumentsFromBuyers } from '../documents/hide-from-buyers.ts'
import { type ProducedDocument, produceDocument } from '../documents/produce-document.ts'
import { hideMessagesFromBuyers } from '../messages/hide-from-buyers.ts'
import { setHolder } from '../stock/holder.ts'
import { recordUnitEvent } from '../stock/record-unit-event.ts'
import { type Draft, loadDraft } from './draft.ts'
import { lockSale } from './lock-sale.ts'
import { notifySale } from './notify-sale.ts'
import { recordDraft } from './record-draft.ts'
import { recordCorrection, recordStepOfUnits } from './record-step.ts'
import { getSaleToCorrect } from './sale-record.ts'

type Correction = Body<typeof routes.correctSale>

export async function correctSale(tx: Tx, id: string, correction: Correction, contract: ProducedDocument) {
  const { sale, heldUnits } = await lockSale(tx, id, correction.annexUnitIds)
  const draft = await loadCorrectedDraft(tx, id, correction)
  const added = draft.lots.filter((lot) => lot.saleId !== id)
  const dropped = heldUnits.filter((unit) => !draft.lots.some((lot) => lot.id === unit.id))
  const droppedIds = dropped.map((unit) => unit.id)

  await tx.db
    .updateTable('sales')
    .set({ ...draft.facts.terms, correctionNote: null, version: nextVersion })
    .where('id', '=', id)
    .execute()
  // What passed with a buyer who has left the sale is not for whoever takes their place.
  if (sale.buyerContactIds.some((buyerId) => !draft.facts.buyers.some((buyer) => buyer.id === buyerId))) {
    await hideDocumentsFromBuyers(tx, id)
    await hideMessagesFromBuyers(tx, id)
  }
  await recordDraft(tx, id, draft, contract)
  await recordCorrection(tx, id, null)
  await setHolder(tx, droppedIds, null)
  await recordStepOfUnits(tx, id, 'submitted', added)
  await recordUnitEvent(tx, dropped, { kind: 'leftSale', byUserId: tx.actor.id, saleId: id })
  await notifySale(tx, id, 'saleCorrected')
  return id
}

export async function prepareCorrection(context: Context, id: string, correction: Correction) {
  const { facts } = await loadCorrectedDraft(context, id, correction)
  return produceDocument(context, facts)
}

async function loadCorrectedDraft(reader: Reader, id: string, correction: Correction): Promise<Draft> {
  const sale = await getSaleToCorrect(reader, id)
  checkVersion(sale, correction.version)
  const { unitId, buyerContactIds, discount, financing, loanAmount, deposit } = sale
  const unchanged = { unitId, buyerContactIds, discount, financing, loanAmount, deposit }
  return loadDraft(reader, { ...unchanged, ...correction }, sale)
}
