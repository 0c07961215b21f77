import type { Day } from '../calendar.ts'
import { refuse } from '../errors.ts'
import { addVat, splitVat, sum } from '../money.ts'
import { DEFAULT_VAT_RATE } from '../stock/units.ts'
import type { Financing } from './steps.ts'
import { type Circumstances, depositProblem, type Terms, termsProblems } from './terms.ts'

type Priced = { price: number; vatRate: number }
type SaleTerms = Terms & { financing: Financing }

/** Another rate keeps the amount before VAT. */
export function atVatRate(lot: Priced, vatRate = lot.vatRate): Priced {
  const price =
    vatRate === lot.vatRate ? lot.price : addVat(splitVat(lot.price, lot.vatRate).beforeVat, vatRate)
  return { price, vatRate }
}

type Change = Partial<Omit<SaleTerms, 'plannedDeedOn'>> & {
  price: number
  vatRate?: number
  plannedDeedOn?: Day | null
}

/** An approved sale's terms after a change. What it already had is not questioned again. */
export function changedTerms(
  sale: SaleTerms & { lines: Priced[] },
  change: Change,
  around: { today: Day; isAdmin: boolean },
): SaleTerms {
  const keptDiscount = atVatRate(
    { vatRate: DEFAULT_VAT_RATE, ...sale.lines[0], price: sale.discount },
    change.vatRate,
  ).price
  const keptPrice = sum(sale.lines.map((line) => atVatRate(line, change.vatRate).price))
  const { price, discount = keptDiscount, financing = sale.financing, deposit = sale.deposit } = change
  // A loan follows the price down, unless its amount is given.
  const { loanAmount = sale.loanAmount && Math.min(sale.loanAmount, price - discount) } = change
  const terms = {
    price,
    discount,
    financing,
    deposit,
    loanAmount: financing === 'loan' ? loanAmount : null,
    plannedDeedOn: change.plannedDeedOn ?? sale.plannedDeedOn,
  }
  // A legal cap that falls beneath the deposit is checked when a contract or an amendment is produced.
  const [problem] = termsProblems(terms, {
    legalRules: 'none',
    today: terms.plannedDeedOn === sale.plannedDeedOn ? sale.plannedDeedOn : around.today,
    discountApproved: around.isAdmin || (discount <= keptDiscount && price >= keptPrice),
  })
  return problem ? refuse(problem) : terms
}

/** Refunds and statements count a received deposit at its amount, so that amount must be the money in hand. */
export function checkChangedDeposit(
  sale: { deposit: number; depositReceivedOn: Day | null; signedOn: Day | null },
  terms: Terms,
  { legalRules, today }: Pick<Circumstances, 'legalRules' | 'today'>,
): void {
  const problem = terms.deposit > sale.deposit && depositProblem(terms, legalRules, sale.signedOn ?? today)
  if (problem) refuse(problem)
  if (terms.deposit !== sale.deposit && sale.depositReceivedOn) refuse({ code: 'deposit_already_received' })
}
