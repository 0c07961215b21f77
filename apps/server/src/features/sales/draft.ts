import { refuse } from '@crm/domain/errors'
import type { Reservation } from '@crm/domain/sales/contract'
import { defaultDeedDay, keepsGrantedDiscount, termsProblems } from '@crm/domain/sales/terms'
import { type Reader, today } from '../../access/actor.ts'
import type { SaleFacts } from '../documents/facts.ts'
import { refuseIfHeldByAnotherPartner } from '../registrations/refuse-if-held.ts'
import { loadBuyers } from './buyers.ts'
import { findDiscountApproval } from './discount-approval.ts'
import { gatherFacts } from './facts.ts'
import { loadLots, type Lot, type OwnOption } from './lots.ts'
import type { SaleRecord } from './sale-record.ts'

/** A reservation that passes every rule and is not stored yet. */
export interface Draft {
  lots: Lot[]
  /** The actor's options on those lots, which the sale converts. */
  options: OwnOption[]
  discountApprovalId?: string
  facts: SaleFacts
}

/**
 * Loads and checks a reservation, or a correction. It runs twice: to render the contract, and again under
 * the locks, so that what is stored is what was checked and printed.
 */
export async function loadDraft(reader: Reader, asked: Reservation, corrected?: SaleRecord): Promise<Draft> {
  const { actor } = reader
  const { unit, lots, price } = await loadLots(reader, asked, corrected)
  const { projectId } = unit
  const buyers = await loadBuyers(reader, asked.buyerContactIds, corrected)
  const options = lots.flatMap((lot) => lot.option ?? [])

  const owedContactIds = [
    await convertedOptionContactId(reader, corrected),
    ...options.map((o) => o.contactId),
  ]
  if (owedContactIds.some((id) => id !== null && !asked.buyerContactIds.includes(id))) {
    refuse({ code: 'option_contact_not_buyer' })
  }
  await refuseIfHeldByAnotherPartner(reader, projectId, buyers)
  if (asked.expectedPrice !== undefined && asked.expectedPrice !== price) refuse({ code: 'sale_changed' })

  const terms = {
    price,
    discount: asked.discount,
    financing: asked.financing,
    loanAmount: asked.financing === 'loan' ? (asked.loanAmount ?? null) : null,
    deposit: asked.deposit,
    plannedDeedOn: asked.plannedDeedOn ?? (await offeredDeedDay(reader, projectId, corrected)),
  }
  const discountApprovalId = await findDiscountApproval(reader, { ...asked, price }, corrected)
  const [problem] = termsProblems(terms, {
    legalRules: actor.org.legalRules,
    today: today(reader),
    discountApproved:
      actor.role === 'admin' || discountApprovalId !== undefined || keepsGrantedDiscount(asked, corrected),
  })
  if (problem) refuse(problem)

  const ownerId = corrected?.userId ?? actor.id
  const facts = await gatherFacts(reader, { projectId, ownerId, lines: lots, buyers, terms })
  return { lots, options, discountApprovalId, facts }
}

/** The deed's day when the user gives none. */
export async function offeredDeedDay(reader: Reader, projectId: string, corrected?: SaleRecord) {
  if (corrected) return corrected.plannedDeedOn
  const { plannedDeedOn } = await reader.db
    .selectFrom('projects')
    .select('plannedDeedOn')
    .where('id', '=', projectId)
    .executeTakeFirstOrThrow()
  return defaultDeedDay(plannedDeedOn, today(reader))
}

/** The client of the option that a sale came from. No correction drops them. */
export async function convertedOptionContactId({ db }: Reader, sale?: SaleRecord): Promise<string | null> {
  if (!sale?.optionId) return null
  const { contactId } = await db
    .selectFrom('options')
    .select('contactId')
    .where('id', '=', sale.optionId)
    .executeTakeFirstOrThrow()
  return contactId
}
