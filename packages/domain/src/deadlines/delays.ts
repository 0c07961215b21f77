import { z } from 'zod'

const days = z.int().min(1).max(365)

/** In days. An organization sets its own. */
export const delays = z.object({
  /** From submission. */
  approval: days,
  /** From approval, like `papers`. */
  signature: days,
  papers: days,
  /** From the signature, like the next three. */
  deposit: days,
  withdrawalNotice: days,
  loanApplication: days,
  loanOffer: days,
  /** From a cancellation, where no law says. */
  refund: days,
  /** From the report of the oldest open one. */
  snags: days,
  /** How long an option lasts that comes from a waiting list. */
  waitingListOption: days,
  remindBefore: days,
  remindAfter: days,
})
export type Delays = z.output<typeof delays>

export const USUAL_DELAYS: Delays = {
  approval: 2,
  signature: 7,
  papers: 14,
  deposit: 3,
  withdrawalNotice: 3,
  loanApplication: 15,
  loanOffer: 60,
  refund: 30,
  snags: 30,
  waitingListOption: 2,
  remindBefore: 2,
  remindAfter: 2,
}
