import type { Reservation } from '@crm/domain/sales/contract'
import { type Context, today, type Tx } from '../../access/actor.ts'
import { newId } from '../../platform/database/sql.ts'
import { type ProducedDocument, produceDocument } from '../documents/produce-document.ts'
import { lockUnits } from '../options/lock-units.ts'
import { loadDraft } from './draft.ts'
import { freezeCommissions } from './freeze-commissions.ts'
import { notifySale } from './notify-sale.ts'
import { recordDraft } from './record-draft.ts'
import { recordStep } from './record-step.ts'

/** `contract` comes from `prepareSubmission`, which has also checked that the actor may see these units. */
export async function submitSale(tx: Tx, asked: Reservation, contract: ProducedDocument): Promise<string> {
  const { db, actor, now } = tx
  await lockUnits(tx, [asked.unitId, ...(asked.annexUnitIds ?? [])])
  const draft = await loadDraft(tx, asked)
  const [option] = draft.options
  const saleId = newId()
  const happenedOn = today(tx)

  await db
    .insertInto('sales')
    .values({
      ...draft.facts.terms,
      id: saleId,
      orgId: actor.orgId,
      projectId: draft.facts.project.id,
      unitId: asked.unitId,
      optionId: option?.id,
      userId: actor.id,
      partnerId: actor.role === 'partner' ? actor.id : option?.partnerId,
      step: 'submitted',
      stepOn: happenedOn,
      createdAt: now,
    })
    .execute()
  await freezeCommissions(tx, { 'sales.id': saleId })
  await recordDraft(tx, saleId, draft, contract)
  await recordStep(
    tx,
    { saleId, fromStep: null, toStep: 'submitted', happenedOn, reason: null, note: null },
    draft.lots,
  )
  await notifySale(tx, saleId, 'saleSubmitted')
  return saleId
}

export async function prepareSubmission(context: Context, asked: Reservation): Promise<ProducedDocument> {
  const { facts } = await loadDraft(context, asked)
  return produceDocument(context, facts)
}
