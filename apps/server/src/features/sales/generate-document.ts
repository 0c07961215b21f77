import type * as routes from '@crm/domain/documents/contract'
import { notFound, refuse } from '@crm/domain/errors'
import type { Body } from '@crm/domain/route'
import { actionsOnSale } from '@crm/domain/sales/policy'
import { depositProblem } from '@crm/domain/sales/terms'
import type { Context, Reader, Tx } from '../../access/actor.ts'
import { visibleTemplates } from '../../access/scopes.ts'
import type { SaleFacts } from '../documents/facts.ts'
import { notifyDocumentAdded } from '../documents/notify-document.ts'
import { type ProducedDocument, produceDocument, recordDocument } from '../documents/produce-document.ts'
import { loadBuyers } from './buyers.ts'
import { gatherFacts } from './facts.ts'
import { lockSale } from './lock-sale.ts'
import { getSaleRecord, type SaleRecord } from './sale-record.ts'

type Asked = Body<typeof routes.generateDocument>

export async function generateDocument(tx: Tx, saleId: string, asked: Asked, produced: ProducedDocument) {
  const { sale } = await lockSale(tx, saleId)
  const facts = await factsFor(tx, sale, asked.templateId)
  const id = await recordDocument(tx, produced, { saleId, facts, audience: asked.audience })
  await notifyDocumentAdded(tx, id)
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

  const lines = await reader.db
    .selectFrom('saleLines')
    .innerJoin('units', 'units.id', 'saleLines.unitId')
    .select(['lot', 'type', 'building', 'floor', 'surfaceM2', 'outdoorM2', 'orientation'])
    .select(['saleLines.price', 'saleLines.vatRate'])
    .where('saleLines.saleId', '=', sale.id)
    .orderBy('position')
    .execute()
  const { price, discount, financing, loanAmount, deposit, plannedDeedOn } = sale
  return gatherFacts(reader, {
    projectId: sale.projectId,
    ownerId: sale.userId,
    lines,
    buyers: await loadBuyers(reader, sale.buyerContactIds, sale),
    terms: { price, discount, financing, loanAmount, deposit, plannedDeedOn },
  })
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
