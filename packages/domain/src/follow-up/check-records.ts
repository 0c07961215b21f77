import { addToDay, type Day, laterDay } from '../calendar.ts'
import type { Rules } from '../deadlines/rules.ts'
import { refuse, refuseField } from '../errors.ts'
import { loanAcceptableOn, shortestLoanCondition } from '../french-law/periods.ts'
import type { LegalRules } from '../organization/fields.ts'
import type { SaleStep } from '../sales/step-names.ts'
import { pastDays, type RecordedDay, type SaleRecords } from './records.ts'

type Standing = Omit<SaleRecords, 'buyers'> & { step: SaleStep }

/** Refuses days that cannot be, and asks before recording what the law would not have allowed. */
export function checkRecords(
  sale: Standing,
  edit: Partial<Record<RecordedDay, Day | null>>,
  around: { today: Day; legalRules: LegalRules; confirm?: boolean },
): void {
  const after = { ...sale, ...edit }
  for (const field of pastDays) if ((edit[field] ?? '') > around.today) refuseField(field, 'date_in_future')

  for (const field of ['depositRefundedOn', 'depositForfeitedOn'] as const) {
    const endedOn = after[field]
    if (endedOn && sale.step !== 'cancelled') refuse({ code: 'step_not_allowed' })
    if (endedOn && !after.depositReceivedOn) refuseField('depositReceivedOn', 'required')
    if (endedOn && endedOn < (after.depositReceivedOn ?? '')) refuseField(field, 'date_too_early')
  }
  if (after.depositRefundedOn && after.depositForfeitedOn) refuseField('depositForfeitedOn', 'invalid')

  const french = around.legalRules === 'france'
  const { loanAcceptedOn, loanConditionUntil } = edit
  if (loanConditionUntil) {
    const signedOn = sale.signedOn ?? refuse({ code: 'sale_not_signed' })
    const earliest = french ? shortestLoanCondition(signedOn) : signedOn
    if (loanConditionUntil < earliest)
      refuse({ code: 'loan_condition_too_short', earliest, article: french ? 'L313-41' : null })
  }
  if (loanAcceptedOn) {
    const offerOn = sale.loanOfferOn ?? refuse({ code: 'step_not_allowed' })
    if (loanAcceptedOn < offerOn) refuseField('loanAcceptedOn', 'date_too_early')
    if (french && loanAcceptedOn < loanAcceptableOn(offerOn) && !around.confirm)
      refuse({ code: 'step_needs_confirmation', outstanding: ['loanAcceptedEarly'] })
  }
}

/** The day by which the loan must be offered, counted from the signature or from the change to a loan. */
export function loanConditionFrom(
  day: Day,
  { delays, legalRules }: Pick<Rules, 'delays' | 'legalRules'>,
): Day {
  const agreed = addToDay(day, { days: delays.loanOffer })
  return legalRules === 'france' ? laterDay(agreed, shortestLoanCondition(day)) : agreed
}
