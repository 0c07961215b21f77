import type * as routes from '@crm/domain/documents/contract'
import { notFound, refuse } from '@crm/domain/errors'
import type { Body } from '@crm/domain/route'
import { actionsOnSale } from '@crm/domain/sales/policy'
import { depositProblem } from '@crm/domain/sales/terms'
import type { Context, Reader, Tx } from '../../access/actor.ts'
import { visibleTemplates } from '../../access/scopes.ts'
import type { SaleFacts } from '../documents/facts.ts'
import { type ProducedDocument, produceDocument, recordDocument } from '../documents/produce-document.ts'
import { templateFor } from '../documents/templates.ts'
import { tellReaders } from '../inbox/notify-readers.ts'
import { factsOfSale } from './facts.ts'
import { lockSale } from './lock-sale.ts'
import { getSaleRecord, type SaleRecord } from './sale-record.ts'

type Asked = Body<typeof routes.generateDocument>

export async function generateDocument(tx: Tx, saleId: string, asked: Asked, produced: ProducedDocument) {
  const { sale } = await lockSale(tx, saleId)
  const facts = await factsFor(tx, sale, asked.templateId)
  const { id, audience } = await recordDocument(tx, produced, { saleId, facts, audience: asked.audience })
  await tellReaders(tx, { saleId, audience }, 'documentAdded')
  return id
}

export async function prepareDocument(context: Context, saleId: string, { templateId }: Asked) {
  const sale = await getSaleRecord(context, saleId)
  const facts = await factsFor(context, sale, templateId)
  return produceDocument(context, facts, await templateFor(context, facts, templateId))
}

async function factsFor(reader: Reader, sale: SaleRecord, templateId: string): Promise<SaleFacts> {
  const template = await visibleTemplates(reader)
    .select('kind')
    .where('id', '=', templateId)
    .executeTakeFirst()
  if ((template ?? notFound()).kind === 'contract') await refuseUnlawfulContract(reader, sale)

  return factsOfSale(reader, sale)
}

async function refuseUnlawfulContract(reader: Reader, sale: SaleRecord): Promise<void> {
  if (!actionsOnSale(reader.actor, sale).includes('replaceContract')) {
    refuse({ code: sale.step === 'cancelled' ? 'step_not_allowed' : 'contract_already_signed' })
  }
  await refuseUnlawfulDeposit(reader, sale)
}

/** The price or the rules may have changed since the sale was submitted. The cap runs from the day of its contract. */
export async function refuseUnlawfulDeposit({ db, actor }: Reader, sale: SaleRecord): Promise<void> {
  const { effectiveOn } = await db
    .selectFrom('saleRevisions')
    .select('effectiveOn')
    .where('saleId', '=', sale.id)
    .orderBy('effectiveOn', 'desc')
    .executeTakeFirstOrThrow()
  const problem = depositProblem(sale, actor.org.legalRules, sale.signedOn ?? effectiveOn)
  if (problem) refuse(problem)
}
