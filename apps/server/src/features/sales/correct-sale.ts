import type { Body } from '@crm/domain/route'
import type * as routes from '@crm/domain/sales/contract'
import type { Context, Reader, Tx } from '../../access/actor.ts'
import { checkVersion, nextVersion } from '../../platform/database/sql.ts'
import { type ProducedDocument, produceDocument } from '../documents/produce-document.ts'
import { partWithBuyers } from './buyers.ts'
import { type Draft, loadDraft } from './draft.ts'
import { lockSale } from './lock-sale.ts'
import { notifySale } from './notify-sale.ts'
import { recordDraft, recordLotChanges } from './record-draft.ts'
import { recordCorrection } from './record-step.ts'
import { getSaleToCorrect } from './sale-record.ts'

type Correction = Body<typeof routes.correctSale>

export async function correctSale(tx: Tx, id: string, correction: Correction, contract: ProducedDocument) {
  const { sale, heldUnits } = await lockSale(tx, id, correction.annexUnitIds)
  const draft = await loadCorrectedDraft(tx, id, correction)

  await tx.db
    .updateTable('sales')
    .set({ ...draft.facts.terms, correctionNote: null, version: nextVersion })
    .where('id', '=', id)
    .execute()
  await partWithBuyers(tx, sale, draft.facts.buyers)
  await recordDraft(tx, id, draft, contract)
  await recordCorrection(tx, id, null)
  await recordLotChanges(tx, sale, heldUnits, draft.lots)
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
