import type { Day } from '../calendar.ts'
import { buyersWhoMayWithdraw, type SaleRecords } from '../follow-up/records.ts'
import type { LegalRules } from '../organization/fields.ts'
import type { Financing } from '../sales/steps.ts'

export const presaleRisks = ['notSigned', 'withdrawalOpen', 'loanPending', 'loanLate', 'loanRefused'] as const
export type PresaleRisk = (typeof presaleRisks)[number]

type Facts = Pick<
  SaleRecords,
  'signedOn' | 'loanOfferOn' | 'loanRefusedOn' | 'loanConditionUntil' | 'imported' | 'buyers'
> & {
  deedOn: Day | null
  financing: Financing
}

/** How firm an approved sale was at the end of a day. It is secured once nobody can withdraw and its financing is in place. */
export function standingOn(day: Day, sale: Facts, legalRules: LegalRules) {
  const by = (happenedOn: Day | null) => happenedOn !== null && happenedOn <= day
  const past = (lastDay: Day | null) => lastDay !== null && lastDay < day
  if (by(sale.deedOn)) return { standing: 'deeded' as const, risks: [] }
  const risks: PresaleRisk[] = []
  if (!by(sale.signedOn)) risks.push('notSigned')
  else if (
    buyersWhoMayWithdraw(sale.buyers, legalRules).some(({ withdrawalEndsOn: endsOn }) =>
      endsOn ? !past(endsOn) : !sale.imported,
    )
  )
    risks.push('withdrawalOpen')
  if (sale.financing === 'loan' && !by(sale.loanOfferOn))
    risks.push(
      by(sale.loanRefusedOn) ? 'loanRefused' : past(sale.loanConditionUntil) ? 'loanLate' : 'loanPending',
    )
  return { standing: risks.length > 0 ? ('atRisk' as const) : ('secured' as const), risks }
}
