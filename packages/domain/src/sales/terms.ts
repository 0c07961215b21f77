import { addToDay, type Day } from '../calendar.ts'
import type { Problem } from '../errors.ts'
import { DEPOSIT_ARTICLE, legalDepositCap } from '../french-law/deposit.ts'
import { shareOf, splitVat, sum } from '../money.ts'
import type { LegalRules } from '../organization/contract.ts'

const FREE_DISCOUNT_PERCENT = 10
const USUAL_DEPOSIT_PERCENT = 5

export interface Terms {
  price: number
  discount: number
  loanAmount: number | null
  deposit: number
  plannedDeedOn: Day
}

export interface Circumstances {
  legalRules: LegalRules
  today: Day
  /** An admin has approved this very discount, or is the one who asks. */
  discountApproved: boolean
}

export function freeDiscountLimit(price: number): number {
  return shareOf(price, FREE_DISCOUNT_PERCENT, 100)
}

/** The project's date while it is still ahead, else six months from today. */
export function defaultDeedDay(projectDeedOn: Day | null, today: Day): Day {
  return projectDeedOn !== null && projectDeedOn >= today ? projectDeedOn : addToDay(today, { months: 6 })
}

/** The deposit that the wizard offers, and the most that it accepts. */
export function depositRange(netPrice: number, plannedDeedOn: Day, legalRules: LegalRules, today: Day) {
  if (legalRules === 'none') return { usual: shareOf(netPrice, USUAL_DEPOSIT_PERCENT, 100), max: netPrice }
  const { max } = legalDepositCap(netPrice, today, plannedDeedOn)
  return { usual: max, max }
}

export function discountProblem(
  { price, discount }: Pick<Terms, 'price' | 'discount'>,
  approved: boolean,
): Problem<'discount_over_price' | 'discount_needs_approval'> | null {
  if (discount > price) return { code: 'discount_over_price', max: price }
  const max = freeDiscountLimit(price)
  return discount > max && !approved ? { code: 'discount_needs_approval', max } : null
}

type Discounted = { discount: number; buyerContactIds: string[] }

/** An admin's own discount has no request behind it, and must survive a colleague's unrelated correction. */
export function keepsGrantedDiscount(asked: Discounted, corrected?: Discounted & { price: number }): boolean {
  return (
    corrected?.discount === asked.discount &&
    corrected.discount > freeDiscountLimit(corrected.price) &&
    corrected.buyerContactIds.every((id) => asked.buyerContactIds.includes(id))
  )
}

/** Every rule that a reservation's terms break, in the order of the wizard: the discount comes first. */
export function termsProblems(
  terms: Terms,
  { legalRules, today, discountApproved }: Circumstances,
): Problem[] {
  const discount = discountProblem(terms, discountApproved)
  if (discount) return [discount]

  const problems: Problem[] = []
  const netPrice = terms.price - terms.discount
  if ((terms.loanAmount ?? 0) > netPrice) problems.push({ code: 'loan_over_net_price', max: netPrice })
  if (terms.plannedDeedOn < today) {
    problems.push({ code: 'invalid_fields', errors: [{ field: 'plannedDeedOn', code: 'date_in_past' }] })
  }
  const deposit = depositProblem(terms, legalRules, today)
  return deposit ? [...problems, deposit] : problems
}

export function depositProblem(
  { price, discount, deposit, plannedDeedOn }: Terms,
  legalRules: LegalRules,
  contractOn: Day,
): Problem<'deposit_over_legal_cap' | 'deposit_over_net_price'> | null {
  const netPrice = price - discount
  const cap = legalDepositCap(netPrice, contractOn, plannedDeedOn)
  if (legalRules === 'france' && deposit > cap.max) {
    return { code: 'deposit_over_legal_cap', ...cap, article: DEPOSIT_ARTICLE }
  }
  return deposit > netPrice ? { code: 'deposit_over_net_price', max: netPrice } : null
}

/** The net price at each VAT rate. The discount is shared in proportion, to the cent. */
export function vatBreakdown(lines: readonly { price: number; vatRate: number }[], discount: number) {
  const priced = lines.filter((line) => line.price > 0)
  const total = sum(priced.map((line) => line.price))
  const rates = [...new Set(priced.map((line) => line.vatRate))].sort((a, b) => b - a)
  const netOf = (counted: typeof priced) =>
    shareOf(total - discount, sum(counted.map((line) => line.price)), total)

  return rates.map((vatRate) => {
    const withVat =
      netOf(priced.filter((line) => line.vatRate >= vatRate)) -
      netOf(priced.filter((line) => line.vatRate > vatRate))
    return { vatRate, withVat, ...splitVat(withVat, vatRate) }
  })
}

export function netBeforeVat(lines: readonly { price: number; vatRate: number }[], discount: number): number {
  return sum(vatBreakdown(lines, discount).map(({ beforeVat }) => beforeVat))
}
