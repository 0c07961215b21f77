import type { Sale } from '@crm/domain/sales/contract'
import type { Milestone } from '@crm/domain/sales/steps'
import { t } from '@lingui/core/macro'
import { session } from '../../data/session'
import { stepLabel } from './labels'
import type { StepChange } from './step-dialog'

export function advanceTo(to: Exclude<Milestone, 'submitted'>): StepChange {
  const words = {
    approved: {
      title: t`Approve reservation`,
      done: t`Reservation approved`,
      effect: session.server?.sendsMail
        ? t`The unit becomes reserved, and each buyer is invited to the portal by e-mail.`
        : t`The unit becomes reserved, and each buyer gets an invitation to the portal, for you to send.`,
    },
    signed: { title: t`Record signature`, done: t`Signature recorded` },
    loanOffer: { title: t`Record loan offer`, done: t`Loan offer recorded` },
    notaryDeed: { title: t`Record deed`, done: t`Deed recorded`, effect: t`The unit becomes sold.` },
    delivered: {
      title: t`Record handover`,
      done: t`Handover recorded`,
      effect: t`A delivered sale can no longer be cancelled.`,
    },
  }[to]
  return { to, dated: to !== 'approved', ...words }
}

export function stepBackTo(to: Milestone): StepChange {
  const step = stepLabel(to)
  return {
    to,
    title: t`Undo the last step`,
    effect:
      to === 'submitted'
        ? t`The sale waits for approval again, and leaves the buyers’ portal until then.`
        : t`The sale goes back to “${step}”. The history keeps both entries.`,
    done: t`Step undone`,
  }
}

export function cancellation({ step }: Sale): StepChange {
  const effect = t`The unit becomes available again, or goes to its waiting list. This cannot be undone.`
  if (step === 'submitted')
    return {
      to: 'cancelled',
      effect,
      title: t`Reject reservation`,
      done: t`Reservation rejected`,
      readers: t`The team and the sale’s partner, if any, will read it.`,
    }
  return {
    to: 'cancelled',
    effect,
    dated: true,
    readers: t`Only the team will read it. The buyers and any partner see the reason.`,
    title: t`Cancel sale`,
    done: t`Sale cancelled`,
  }
}
