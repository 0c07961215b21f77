import type { Person } from '../accounts/roles.ts'
import type { Day } from '../calendar.ts'
import { authorize, refuse, refuseField } from '../errors.ts'
import type { Body } from '../route.ts'
import type { changeStep } from './contract.ts'
import { actionsOnSale, type SaleStanding } from './policy.ts'
import { type CancelReason, nextStep, type Outstanding, type SaleStep } from './steps.ts'
import { previousMilestone, type SaleProgress } from './timeline.ts'

type Move = 'approve' | 'advance' | 'stepBack' | 'reject' | 'cancel'
type SaleSoFar = SaleProgress & SaleStanding & { stepOn: Day }

export interface StepPlan {
  move: Move
  /** The day of the event to write. */
  on: Day
  reason: CancelReason | null
  /** The sale afterwards. */
  after: { step: SaleStep; stepOn: Day; approvedOn: Day | null }
}

/** Works out what a change of step does to a sale, or refuses it. */
export function planStep(
  person: Person,
  sale: SaleSoFar,
  request: Body<typeof changeStep>,
  today: Day,
): StepPlan {
  const { to } = request
  const move = moveTo(sale, to) ?? refuse({ code: 'step_not_allowed' })
  authorize(actionsOnSale(person, sale).includes(move))

  const previous = previousMilestone(sale)
  if (to === previous?.step) {
    const approvedOn = to === 'submitted' ? null : sale.approvedOn
    return { move, on: today, reason: null, after: { step: to, stepOn: previous.on, approvedOn } }
  }

  const reason = to === 'cancelled' ? (request.reason ?? refuseField('reason', 'required')) : null
  const on = request.on ?? today
  if (on < sale.stepOn || on > today) {
    refuse({ code: 'step_date_out_of_range', earliest: sale.stepOn, latest: today })
  }
  const outstanding = outstandingBefore(sale, to)
  if (outstanding.length > 0 && !request.confirm) refuse({ code: 'step_needs_confirmation', outstanding })

  const approvedOn = move === 'approve' ? on : sale.approvedOn
  return { move, on, reason, after: { step: to, stepOn: on, approvedOn } }
}

function moveTo(sale: SaleSoFar, to: SaleStep): Move | null {
  const pending = sale.step === 'submitted'
  if (to === 'cancelled') return nextStep(sale) === null ? null : pending ? 'reject' : 'cancel'
  if (to === nextStep(sale) || skipsLoanOffer(sale, to)) return pending ? 'approve' : 'advance'
  return to === previousMilestone(sale)?.step ? 'stepBack' : null
}

function outstandingBefore(sale: SaleSoFar, to: SaleStep): Outstanding[] {
  if (skipsLoanOffer(sale, to)) return ['loanOfferMissing']
  return sale.step === 'notaryDeed' && to === 'cancelled' ? ['deedSigned'] : []
}

// A deed that was signed elsewhere is always recorded, even if nobody entered the loan offer.
function skipsLoanOffer(sale: SaleSoFar, to: SaleStep): boolean {
  return nextStep(sale) === 'loanOffer' && to === 'notaryDeed'
}
