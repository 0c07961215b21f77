import { addToDay, type Day, lastDayOfQuarter } from '../calendar.ts'
import type { Hold } from '../stock/units.ts'
import { type Milestone, milestones, type SaleStep } from './step-names.ts'

export * from './step-names.ts'

export const financings = ['cash', 'loan'] as const
export type Financing = (typeof financings)[number]

export const cancelReasons = ['withdrawal', 'loanRefused', 'buyerDefault', 'sellerDecision', 'other'] as const
export type CancelReason = (typeof cancelReasons)[number]

/** What makes a step ask for confirmation before it is recorded. */
export type Outstanding = 'loanOfferMissing' | 'deedSigned'

export const holdAt: Record<Milestone, Exclude<Hold, 'option'>> = {
  submitted: 'pending',
  approved: 'reserved',
  signed: 'reserved',
  loanOffer: 'reserved',
  notaryDeed: 'sold',
  delivered: 'delivered',
}

export function milestonesOf(financing: Financing): Milestone[] {
  return milestones.filter((milestone) => financing === 'loan' || milestone !== 'loanOffer')
}

export function nextStep({ step, financing }: { step: SaleStep; financing: Financing }): Milestone | null {
  if (step === 'cancelled') return null
  const path = milestonesOf(financing)
  return path[path.indexOf(step) + 1] ?? null
}

/** The days allowed from the previous step. The deed and the handover have planned dates instead. */
const STEP_DELAYS = { approved: 2, signed: 7, loanOffer: 60 }

export interface SaleSchedule {
  step: SaleStep
  /** The day on which `step` happened. */
  stepOn: Day
  financing: Financing
  plannedDeedOn: Day
  deliveryQuarter: string
}

/** When the sale's next step is due, or null when it has ended. */
export function stepDueOn(sale: SaleSchedule): Day | null {
  const next = nextStep(sale)
  if (next === null || next === 'submitted') return null
  if (next === 'notaryDeed') return sale.plannedDeedOn
  if (next === 'delivered') return lastDayOfQuarter(sale.deliveryQuarter)
  return addToDay(sale.stepOn, { days: STEP_DELAYS[next] })
}
