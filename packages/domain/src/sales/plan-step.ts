import type { Person } from '../accounts/roles.ts'
import type { Day } from '../calendar.ts'
import { authorize, refuse, refuseField } from '../errors.ts'
import { outstandingAtDeed, type SaleRecords } from '../follow-up/records.ts'
import type { LegalRules } from '../organization/fields.ts'
import type { Body } from '../route.ts'
import type { changeStep } from './contract.ts'
import { actionsOnSale, type SaleStanding } from './policy.ts'
import type { Milestone } from './step-names.ts'
import { type CancelReason, nextStep, type Outstanding, type SaleStep } from './steps.ts'
import { previousMilestone, reachedMilestones, type SaleProgress } from './timeline.ts'

type Move = 'approve' | 'advance' | 'stepBack' | 'reject' | 'cancel'
type SaleSoFar = SaleProgress & SaleStanding & SaleRecords & { stepOn: Day; deposit: number }

export interface StepPlan {
  move: Move
  /** The day of the event to write. */
  on: Day
  reason: CancelReason | null
  /** The sale afterwards. */
  after: { step: SaleStep; stepOn: Day } & Record<
    'approvedOn' | 'signedOn' | 'loanOfferOn' | 'deedOn',
    Day | null
  >
}

/** Works out what a change of step does to a sale, or refuses it. */
export function planStep(
  person: Person,
  sale: SaleSoFar,
  request: Body<typeof changeStep>,
  { today, legalRules }: { today: Day; legalRules: LegalRules },
): StepPlan {
  const { to } = request
  const move = moveTo(sale, to) ?? refuse({ code: 'step_not_allowed' })
  authorize(actionsOnSale(person, sale).includes(move))

  const previous = previousMilestone(sale)
  if (to === previous?.step)
    return { move, on: today, reason: null, after: standingAt(sale, to, previous.on) }

  const reason = to === 'cancelled' ? (request.reason ?? refuseField('reason', 'required')) : null
  const on = request.on ?? today
  if (on < sale.stepOn || on > today) {
    refuse({ code: 'step_date_out_of_range', earliest: sale.stepOn, latest: today })
  }
  const outstanding = to === 'notaryDeed' ? outstandingAtDeed(sale, on, legalRules) : undoesDeed(sale, to)
  if (outstanding.length > 0 && !request.confirm) refuse({ code: 'step_needs_confirmation', outstanding })

  return { move, on, reason, after: standingAt(sale, to, on) }
}

function standingAt(sale: SaleSoFar, step: SaleStep, stepOn: Day): StepPlan['after'] {
  const reached = reachedMilestones({ ...sale, events: [...sale.events, { toStep: step, on: stepOn }] })
  const dayOf = (milestone: Milestone) => reached.find((each) => each.step === milestone)?.on ?? null
  return {
    step,
    stepOn,
    approvedOn: dayOf('approved'),
    signedOn: dayOf('signed'),
    loanOfferOn: dayOf('loanOffer'),
    deedOn: dayOf('notaryDeed'),
  }
}

function moveTo(sale: SaleSoFar, to: SaleStep): Move | null {
  const pending = sale.step === 'submitted'
  if (to === 'cancelled') return nextStep(sale) === null ? null : pending ? 'reject' : 'cancel'
  if (to === nextStep(sale) || skipsLoanOffer(sale, to)) return pending ? 'approve' : 'advance'
  return to === previousMilestone(sale)?.step ? 'stepBack' : null
}

function undoesDeed(sale: SaleSoFar, to: SaleStep): Outstanding[] {
  return sale.step === 'notaryDeed' && to === 'cancelled' ? ['deedSigned'] : []
}

// A deed that was signed elsewhere is always recorded, even if nobody entered the loan offer.
function skipsLoanOffer(sale: SaleSoFar, to: SaleStep): boolean {
  return nextStep(sale) === 'loanOffer' && to === 'notaryDeed'
}
