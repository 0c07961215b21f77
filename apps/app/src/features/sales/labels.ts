import { buyerNames } from '@crm/domain/contacts/names'
import type { Sale, SaleEvent, SaleSummary } from '@crm/domain/sales/contract'
import {
  type CancelReason,
  type Financing,
  financings,
  type Milestone,
  type SaleStep,
} from '@crm/domain/sales/steps'
import { t } from '@lingui/core/macro'
import { currentFormats } from '../../platform/language'
import type { Tone } from '../../ui/theme'
import { unitTypeLabel } from '../stock/labels'

export function stepLabel(step: SaleStep): string {
  return {
    submitted: t`Submitted`,
    approved: t`Approved`,
    signed: t`Signed`,
    loanOffer: t`Loan offer`,
    notaryDeed: t`Notary deed`,
    delivered: t({ message: 'Delivered', context: 'sale step' }),
    cancelled: t`Cancelled`,
  }[step]
}

/** A step that is still to come must not read as done. */
export function comingStepLabel(step: Milestone): string {
  const nouns: Partial<Record<Milestone, string>> = {
    approved: t`Approval`,
    signed: t`Signature`,
    delivered: t`Handover`,
  }
  return nouns[step] ?? stepLabel(step)
}

export const stepTone: Record<SaleStep, Tone> = {
  submitted: 'amber',
  approved: 'blue',
  signed: 'blue',
  loanOffer: 'blue',
  notaryDeed: 'grey',
  delivered: 'grey',
  cancelled: 'red',
}

export function cancelReasonLabel(reason: CancelReason): string {
  return {
    withdrawal: t`The buyer withdrew`,
    loanRefused: t`The loan was refused`,
    buyerDefault: t`The buyer did not follow through`,
    sellerDecision: t`Seller’s decision`,
    other: t`Another reason`,
  }[reason]
}

/** An event's reason and note. “Another reason” explains nothing, so it is left out. */
export function explanationOf({ reason, note }: SaleEvent): string | undefined {
  return (
    [reason && reason !== 'other' && cancelReasonLabel(reason), note].filter(Boolean).join(' · ') || undefined
  )
}

export function buyersLabel({ buyers }: Pick<SaleSummary, 'buyers'>): string {
  return currentFormats().list(buyerNames(buyers))
}

/** `Lot A33 and parking P14` */
export function lotsLabel({ lot, lines }: Sale): string {
  const annexes = lines.slice(1).map((line) => `${unitTypeLabel(line.type).toLowerCase()} ${line.lot}`)
  return currentFormats().list([t`Lot ${lot}`, ...annexes])
}

export function financingLabel(financing: Financing): string {
  return { cash: t`Cash`, loan: t`With a loan` }[financing]
}

export function financingChoices() {
  return financings.map((value) => ({ value, label: financingLabel(value) }))
}
