import { addToDay, type Day, lastDayOfQuarter } from '../calendar.ts'
import type { Delays } from '../deadlines/delays.ts'
import type { Hold } from '../stock/units.ts'
import { type Milestone, milestones, type SaleStep, saleSteps } from './step-names.ts'

export * from './step-names.ts'

export const financings = ['cash', 'loan'] as const
export type Financing = (typeof financings)[number]

export const cancelReasons = ['withdrawal', 'loanRefused', 'buyerDefault', 'sellerDecision', 'other'] as const
export type CancelReason = (typeof cancelReasons)[number]

/** What makes a step ask for confirmation before it is recorded. */
export type Outstanding =
  | 'loanOfferMissing'
  | 'depositMissing'
  | 'withdrawalPeriodOpen'
  | 'draftDeedNotNotified'
  | 'deedSigned'
  | 'withdrawalPeriodOver'
  | 'loanAcceptedEarly'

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
  return milestonesOf(financing).find((next) => milestones.indexOf(next) > milestones.indexOf(step)) ?? null
}

export function isBeforeDeed(step: SaleStep): boolean {
  return saleSteps.indexOf(step) < saleSteps.indexOf('notaryDeed')
}

export interface SaleSchedule {
  step: SaleStep
  /** The day on which `step` happened. */
  stepOn: Day
  financing: Financing
  plannedDeedOn: Day
  deedAppointmentOn: Day | null
  loanConditionUntil: Day | null
  handoverOn: Day | null
  deliveryQuarter: string
}

export function deedDay(sale: Pick<SaleSchedule, 'deedAppointmentOn' | 'plannedDeedOn'>): Day {
  return sale.deedAppointmentOn ?? sale.plannedDeedOn
}

/** When the sale's next step is due, or null when it has ended. */
export function stepDueOn(sale: SaleSchedule, delays: Delays): Day | null {
  const next = nextStep(sale)
  if (next === null || next === 'submitted') return null
  if (next === 'notaryDeed') return deedDay(sale)
  if (next === 'delivered') return sale.handoverOn ?? lastDayOfQuarter(sale.deliveryQuarter)
  if (next === 'loanOffer' && sale.loanConditionUntil) return sale.loanConditionUntil
  const days = { approved: delays.approval, signed: delays.signature, loanOffer: delays.loanOffer }[next]
  return addToDay(sale.stepOn, { days })
}
