import { refuse } from '@crm/domain/errors'
import type * as routes from '@crm/domain/handover/contract'
import { unsettledAt } from '@crm/domain/handover/settlement'
import type { Body } from '@crm/domain/route'
import type { Context, Reader, Tx } from '../../access/actor.ts'
import { addRecord } from '../documents/add-document.ts'
import { languageOfBuyers } from '../documents/facts.ts'
import { type ProducedDocument, produceDocument } from '../documents/produce-document.ts'
import { lockPayments } from '../payments/accounts.ts'
import { callSales } from '../payments/call-sales.ts'
import { balanceOf, recordPayment } from '../payments/payments.ts'
import { changeStep } from '../sales/change-step.ts'
import { factsOfSale } from '../sales/facts.ts'
import { noteOnSale } from '../sales/record-follow-up.ts'
import { getSaleRecord, type SaleRecord } from '../sales/sale-record.ts'
import { handoverReport } from './report.ts'
import { addSnag } from './snags.ts'

export type Visit = Body<typeof routes.recordHandover>

export async function prepareReport(context: Context, saleId: string, visit: Visit) {
  const sale = await saleToHandOver(context, saleId, visit)
  const facts = await factsOfSale(context, sale)
  const report = handoverReport(
    languageOfBuyers(facts),
    await printable(visit),
    unsettledOf(context, sale, visit),
  )
  return produceDocument(context, facts, report)
}

/** A visit may arrive long after its buyer has signed and left, so an emoji in a snag must not turn it down. */
async function printable(visit: Visit): Promise<Visit> {
  const { unprintableIn } = await import('../../platform/pdf/fonts.ts')
  const print = (typed: string) =>
    unprintableIn(typed).reduce((text, character) => text.replaceAll(character, '?'), typed)
  const snags = visit.snags.map((snag) => ({ ...snag, room: print(snag.room), text: print(snag.text) }))
  return { ...visit, snags }
}

export async function recordHandover(
  tx: Tx,
  saleId: string,
  visit: Visit,
  report: ProducedDocument,
): Promise<string> {
  const { on, balance, settlement } = visit
  await lockPayments(tx, (await getSaleRecord(tx, saleId)).projectId)
  const sale = await saleToHandOver(tx, saleId, visit)
  await changeStep(tx, saleId, { to: 'delivered', on })
  await noteOnSale(tx, saleId, { escrowed: unsettledOf(tx, sale, visit).escrowed })
  await callSales(tx, sale.projectId, { saleId })
  if (settlement === 'paid' && balance > 0) await recordPayment(tx, saleId, { amount: balance, paidOn: on })
  for (const snag of visit.snags) await addSnag(tx, sale, snag, on)
  await addRecord(tx, saleId, report)
  return saleId
}

async function saleToHandOver(reader: Reader, id: string, { balance }: Visit): Promise<SaleRecord> {
  const sale = await getSaleRecord(reader, id)
  if (sale.step !== 'notaryDeed') refuse({ code: 'step_not_allowed' })
  return balance === (await balanceOf(reader, id)) ? sale : refuse({ code: 'sale_changed' })
}

function unsettledOf({ actor }: Reader, { price, discount }: SaleRecord, visit: Visit) {
  return unsettledAt(visit, price - discount, actor.org.legalRules)
}
