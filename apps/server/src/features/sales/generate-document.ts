import type * as routes from '@crm/domain/documents/contract'
import { notFound, refuse } from '@crm/domain/errors'
import type { Body } from '@crm/domain/route'
import { actionsOnSale } from '@crm/domain/sales/policy'
import { depositProblem } from '@crm/domain/sales/terms'
import type { Context, Reader, Tx } from '../../access/actor.ts'
import { visibleTemplates } from '../../access/scopes.ts'
import type { SaleFacts } from '../documents/facts.ts'
import { type ProducedDocument, produceDocument, recordDocument } from '../documents/produce-document.ts'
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
  return produceDocument(context, await factsFor(context, sale, templateId), templateId)
}

async function factsFor(reader: Reader, sale: SaleRecord, templateId: string): Promise<SaleFacts> {
  const template = await visibleTemplates(reader)
    .select('kind')
    .where('id', '=', templateId)
    .executeTakeFirst()
  if ((template ?? notFound()).kind === 'contract') await refuseUnlawfulContract(reader, sale)

  return factsOfSale(reader, sale)
}

// The organization may have adopted the French rules since. The cap runs from the day these terms were submitted.
async function refuseUnlawfulContract({ db, actor }: Reader, sale: SaleRecord): Promise<void> {
  if (!actionsOnSale(actor, sale).includes('replaceContract')) {
    refuse({ code: sale.step === 'cancelled' ? 'step_not_allowed' : 'contract_already_signed' })
  }
  const { effectiveOn } = await db
    .selectFrom('saleRevisions')
    .select('effectiveOn')
    .where('saleId', '=', sale.id)
    .orderBy('effectiveOn', 'desc')
    .executeTakeFirstOrThrow()
  const problem = depositProblem(sale, actor.org.legalRules, effectiveOn)
  if (problem) refuse(problem)
}
