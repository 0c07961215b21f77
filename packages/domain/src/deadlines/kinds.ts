import type { Audience } from '../documents/contract.ts'

/** Each kind of deadline, with who is shown it besides the team. */
export const audienceOfDeadline = {
  callBack: 'partner',
  optionEnd: 'partner',
  discountDecision: 'team',
  approval: 'team',
  correction: 'partner',
  /** The contract has not been sent for signing online, and may be signed on paper. */
  contract: 'partner',
  signature: 'all',
  countersignature: 'team',
  withdrawalNotice: 'team',
  withdrawalEnd: 'all',
  deposit: 'all',
  paper: 'buyer',
  paperReview: 'team',
  cashWaiver: 'buyer',
  loanApplication: 'all',
  loanOffer: 'all',
  loanRefusal: 'partner',
  loanAcceptance: 'all',
  loanLapse: 'team',
  draftDeed: 'team',
  /** Planned, with no appointment yet. */
  deed: 'partner',
  deedAppointment: 'all',
  fundCall: 'buyer',
  /** Planned, with no appointment yet. */
  delivery: 'team',
  handoverAppointment: 'buyer',
  snags: 'team',
  refund: 'team',
} as const satisfies Record<string, Audience>

export type DeadlineKind = keyof typeof audienceOfDeadline
export const deadlineKinds = Object.keys(audienceOfDeadline) as [DeadlineKind, ...DeadlineKind[]]

export function kindsShownTo(reader: 'partner' | 'buyer'): DeadlineKind[] {
  return deadlineKinds.filter((kind) => [reader, 'all'].includes(audienceOfDeadline[kind]))
}
