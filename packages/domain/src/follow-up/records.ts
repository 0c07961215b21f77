import type { Day } from '../calendar.ts'
import { draftDeedDueOn } from '../french-law/periods.ts'
import type { LegalRules } from '../organization/fields.ts'
import type { Financing, Outstanding } from '../sales/steps.ts'

/** What the team records about a sale, each as the day on which it happened. */
export const pastDays = [
  'depositReceivedOn',
  'depositRefundedOn',
  'depositForfeitedOn',
  'cashWaiverOn',
  'loanAppliedOn',
  'loanAcceptedOn',
  'loanRefusedOn',
  'draftDeedNotifiedOn',
  'draftDeedWaivedOn',
] as const
export const recordedDays = [...pastDays, 'loanConditionUntil', 'deedAppointmentOn'] as const
export type RecordedDay = (typeof recordedDays)[number]

export interface SaleRecords extends Record<RecordedDay | 'signedOn' | 'loanOfferOn', Day | null> {
  imported: boolean
  buyers: { id: string; isCompany: boolean; withdrawalEndsOn: Day | null }[]
}

/** A company that buys for its business has no such right. */
export function buyersWhoMayWithdraw<Buyer extends { isCompany: boolean }>(
  buyers: Buyer[],
  legalRules: LegalRules,
): Buyer[] {
  return legalRules === 'france' ? buyers.filter(({ isCompany }) => !isCompany) : []
}

/** What should have been done before a deed on this day. */
export function outstandingAtDeed(
  sale: SaleRecords & { financing: Financing; deposit: number },
  on: Day,
  legalRules: LegalRules,
): Outstanding[] {
  const notified = sale.draftDeedWaivedOn !== null || (sale.draftDeedNotifiedOn ?? on) <= draftDeedDueOn(on)
  const found: [Outstanding, boolean][] = [
    ['loanOfferMissing', sale.financing === 'loan' && !sale.loanOfferOn],
    ['depositMissing', sale.deposit > 0 && !sale.depositReceivedOn],
    [
      'withdrawalPeriodOpen',
      buyersWhoMayWithdraw(sale.buyers, legalRules).some(({ withdrawalEndsOn: endsOn }) =>
        endsOn ? endsOn >= on : !sale.imported,
      ),
    ],
    ['draftDeedNotNotified', legalRules === 'france' && !notified],
  ]
  return found.flatMap(([item, applies]) => (applies ? item : []))
}
