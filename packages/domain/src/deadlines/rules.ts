import { addToDay, type Day, dayOf } from '../calendar.ts'
import { buyersWhoMayWithdraw, type SaleRecords } from '../follow-up/records.ts'
import { draftDeedDueOn, loanAcceptableOn, loanLapsesOn, refundDueOn } from '../french-law/periods.ts'
import type { LegalRules } from '../organization/fields.ts'
import type { Milestone } from '../sales/step-names.ts'
import {
  type CancelReason,
  deedDay,
  isBeforeDeed,
  nextStep,
  type SaleSchedule,
  stepDueOn,
} from '../sales/steps.ts'
import { endOfDay } from '../wall-clock.ts'
import type { Delays } from './delays.ts'
import type { DeadlineKind } from './kinds.ts'

export interface Due {
  kind: DeadlineKind
  dueOn: Day
  subjectId?: string
  amount?: number
  /** For what is only waited out, and so is never late. */
  overAt?: Date
}

export interface Rules {
  legalRules: LegalRules
  timeZone: string
  delays: Delays
}

export interface SaleToFollow extends SaleSchedule, SaleRecords {
  deposit: number
  sentBack: boolean
  unpaidCalls: { id: string; dueOn: Day; due: number }[]
  oldestSnagOn: Day | null
  cancelReason: CancelReason | null
  /** The day on which its latest amendment was signed. */
  amendedOn: Day | null
  papers: { id: string; dueOn: Day; receivedOn: Day | null }[]
  signing: { documentId: string; sentOn: Day; awaitsBuyers: boolean } | null
}

export type Deal =
  | { option: { id: string; expiresAt: Date } }
  | { discountRequest: { id: string; amount: number; askedOn: Day } }
  | { callBackOn: Day }
  | { sale: SaleToFollow }

type Found = Due | false | null | undefined | ''

/** Everything that is to be done about a deal, from its facts alone. */
export function deadlinesOf(deal: Deal, rules: Rules): Due[] {
  if ('callBackOn' in deal) return [{ kind: 'callBack', dueOn: deal.callBackOn }]
  if ('option' in deal) {
    const { id, expiresAt } = deal.option
    return [{ kind: 'optionEnd', dueOn: dayOf(expiresAt, rules.timeZone), subjectId: id, overAt: expiresAt }]
  }
  if ('discountRequest' in deal) {
    const { id, amount, askedOn } = deal.discountRequest
    return [{ kind: 'discountDecision', dueOn: after(askedOn, rules.delays.approval), subjectId: id, amount }]
  }
  const { sale } = deal
  const parts =
    sale.step === 'cancelled'
      ? [refund]
      : isBeforeDeed(sale.step)
        ? [step, papers, signing, withdrawal, money, notary]
        : [step, papers, works]
  return parts
    .flatMap((part) => part(sale, rules))
    .filter((found) => typeof found === 'object' && found !== null)
}

const after = (day: Day, days: number) => addToDay(day, { days })

/** The next step, on the day that `stepDueAt` gives, under the name of whatever it is waiting for. */
function step(sale: SaleToFollow, { delays }: Rules): Found[] {
  const [next, dueOn] = [nextStep(sale), stepDueOn(sale, delays)]
  if (!next || !dueOn) return []
  const kinds: Record<Milestone, DeadlineKind> = {
    submitted: 'correction',
    approved: sale.sentBack ? 'correction' : 'approval',
    signed: sale.signing ? signingKind(sale.signing) : 'contract',
    loanOffer: sale.loanRefusedOn ? 'loanRefusal' : 'loanOffer',
    notaryDeed: sale.deedAppointmentOn ? 'deedAppointment' : 'deed',
    delivered: sale.handoverOn ? 'handoverAppointment' : 'delivery',
  }
  return [{ kind: kinds[next], dueOn }]
}

const signingKind = ({ awaitsBuyers }: { awaitsBuyers: boolean }) =>
  awaitsBuyers ? 'signature' : 'countersignature'

/** Of an amendment. The contract's own is the sale's next step. */
function signing({ signing: open, signedOn }: SaleToFollow, { delays }: Rules): Found[] {
  return [
    open &&
      signedOn && {
        kind: signingKind(open),
        dueOn: after(open.sentOn, delays.signature),
        subjectId: open.documentId,
      },
  ]
}

function papers(sale: SaleToFollow, { delays }: Rules): Found[] {
  return sale.papers.map(({ id, dueOn, receivedOn }) =>
    receivedOn
      ? { kind: 'paperReview', dueOn: after(receivedOn, delays.approval), subjectId: id }
      : { kind: 'paper', dueOn, subjectId: id },
  )
}

function withdrawal(sale: SaleToFollow, { legalRules, delays, timeZone }: Rules): Found[] {
  // What was done about a sale before its import is unknown, and taken as done.
  const from = sale.amendedOn ?? (!sale.imported && sale.signedOn)
  return buyersWhoMayWithdraw(sale.buyers, legalRules).map(({ id, withdrawalEndsOn: endsOn }) =>
    endsOn
      ? { kind: 'withdrawalEnd', dueOn: endsOn, subjectId: id, overAt: endOfDay(endsOn, timeZone) }
      : from && { kind: 'withdrawalNotice', dueOn: after(from, delays.withdrawalNotice), subjectId: id },
  )
}

function money(sale: SaleToFollow, { legalRules, delays }: Rules): Found[] {
  const { signedOn, deposit, loanOfferOn, loanAcceptedOn } = sale
  if (!signedOn) return []
  const [french, loan] = [legalRules === 'france', sale.financing === 'loan']
  const hasApplied = sale.imported || sale.loanAppliedOn || loanOfferOn || sale.loanRefusedOn
  const owesWaiver =
    !loan && !sale.imported && !sale.cashWaiverOn && buyersWhoMayWithdraw(sale.buyers, legalRules).length > 0
  const lapsesOn = french && loan && loanAcceptedOn && loanLapsesOn(loanAcceptedOn)
  return [
    deposit > 0 &&
      !sale.depositReceivedOn && { kind: 'deposit', dueOn: after(signedOn, delays.deposit), amount: deposit },
    owesWaiver && { kind: 'cashWaiver', dueOn: after(signedOn, delays.loanApplication) },
    loan && !hasApplied && { kind: 'loanApplication', dueOn: after(signedOn, delays.loanApplication) },
    loan &&
      loanOfferOn &&
      !loanAcceptedOn && {
        kind: 'loanAcceptance',
        dueOn: french ? loanAcceptableOn(loanOfferOn) : after(loanOfferOn, delays.signature),
      },
    lapsesOn && lapsesOn < deedDay(sale) && { kind: 'loanLapse', dueOn: lapsesOn },
  ]
}

function notary(sale: SaleToFollow, { legalRules }: Rules): Found[] {
  const owed =
    legalRules === 'france' && sale.signedOn && !sale.draftDeedNotifiedOn && !sale.draftDeedWaivedOn
  return [owed && { kind: 'draftDeed', dueOn: draftDeedDueOn(deedDay(sale)) }]
}

function works({ unpaidCalls, oldestSnagOn }: SaleToFollow, { delays }: Rules): Found[] {
  const calls = unpaidCalls.map(({ id, dueOn, due }): Due => ({
    kind: 'fundCall',
    dueOn,
    subjectId: id,
    amount: due,
  }))
  return [...calls, oldestSnagOn && { kind: 'snags', dueOn: after(oldestSnagOn, delays.snags) }]
}

function refund(sale: SaleToFollow, rules: Rules): Found[] {
  const held =
    sale.deposit > 0 && sale.depositReceivedOn && !sale.depositRefundedOn && !sale.depositForfeitedOn
  return [held && { kind: 'refund', dueOn: refundDay(sale, rules), amount: sale.deposit }]
}

export function refundDay(
  { stepOn, cancelReason }: Pick<SaleToFollow, 'stepOn' | 'cancelReason'>,
  { legalRules, delays }: Pick<Rules, 'legalRules' | 'delays'>,
): Day {
  return legalRules === 'france'
    ? refundDueOn(stepOn, cancelReason)
    : addToDay(stepOn, { days: delays.refund })
}
