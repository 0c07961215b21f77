import { loanConditionFrom } from '@crm/domain/follow-up/check-records'
import type { Body } from '@crm/domain/route'
import type * as routes from '@crm/domain/sales/contract'
import { planStep, type StepPlan } from '@crm/domain/sales/plan-step'
import { holdAt, type SaleStep } from '@crm/domain/sales/steps'
import { type Actor, today, type Tx } from '../../access/actor.ts'
import { checkVersion, nextVersion } from '../../platform/database/sql.ts'
import type { Row } from '../../platform/database/tables.ts'
import { withdrawOpenRequests } from '../documents/file-requests.ts'
import { requestPapers } from '../documents/request-papers.ts'
import { tellReaders } from '../inbox/notify-readers.ts'
import { freeUnits } from '../options/free-units.ts'
import { setHolder } from '../stock/holder.ts'
import { loadBuyers } from './buyers.ts'
import { saleEvents } from './events.ts'
import { inviteBuyers, voidBuyerInvitations } from './invite-buyers.ts'
import { lockSale } from './lock-sale.ts'
import { notifySale } from './notify-sale.ts'
import { recordStep } from './record-step.ts'
import type { SaleRecord } from './sale-record.ts'

export async function changeStep(tx: Tx, id: string, request: Body<typeof routes.changeStep>) {
  const { org } = tx.actor
  const { sale, heldUnits } = await lockSale(tx, id)
  checkVersion(sale, request.version)
  const events = await saleEvents(tx, id)
  const { move, on, reason, after } = planStep(tx.actor, { ...sale, events }, request, {
    ...org,
    today: today(tx),
  })

  // The buyers are about to lose sight of the sale, and would not be told afterwards.
  if (after.step === 'submitted') await tellReaders(tx, { saleId: id, audience: 'buyer' })
  await tx.db
    .updateTable('sales')
    .set({
      ...after,
      ...loanDays(sale, after, org),
      cancelReason: reason,
      correctionNote: null,
      version: nextVersion,
    })
    .where('id', '=', id)
    .execute()
  await recordStep(
    tx,
    {
      saleId: id,
      fromStep: sale.step,
      toStep: after.step,
      happenedOn: on,
      reason,
      note: request.note ?? null,
    },
    heldUnits,
  )
  await moveUnits(tx, id, after.step, heldUnits)
  if (move === 'approve') {
    await inviteBuyers(tx, sale.buyerContactIds)
    await requestPapers(tx, sale, await loadBuyers(tx, sale.buyerContactIds, sale))
  }
  if (after.step === 'submitted') await voidBuyerInvitations(tx, sale.buyerContactIds)
  if (after.step === 'cancelled') await withdrawOpenRequests(tx, id)
  await notifySale(tx, id, move === 'stepBack' ? 'stepUndone' : 'stepReached')
  return id
}

/** The loan condition is fixed at the signature, whatever the settings become. Undoing a step undoes what followed it. */
function loanDays(sale: SaleRecord, { signedOn, loanOfferOn }: StepPlan['after'], org: Actor['org']) {
  const until =
    signedOn && sale.financing === 'loan'
      ? (sale.loanConditionUntil ?? loanConditionFrom(signedOn, org))
      : null
  return { loanConditionUntil: until, loanAcceptedOn: loanOfferOn && sale.loanAcceptedOn }
}

async function moveUnits(tx: Tx, saleId: string, step: SaleStep, units: Row<'units'>[]): Promise<void> {
  const unitIds = units.map((unit) => unit.id)
  if (step !== 'cancelled') return setHolder(tx, unitIds, { hold: holdAt[step], saleId })
  await freeUnits(tx, units)
  await tx.db.updateTable('saleLines').set({ live: false }).where('saleId', '=', saleId).execute()
}
