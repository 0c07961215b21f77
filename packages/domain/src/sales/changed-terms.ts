import type { Day } from '../calendar.ts'
import { refuse } from '../errors.ts'
import { addVat, splitVat, sum } from '../money.ts'
import { DEFAULT_VAT_RATE } from '../stock/units.ts'
import type { Financing } from './steps.ts'
import { type Terms, termsProblems } from './terms.ts'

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
  // The deposit's legal cap is checked when a contract or an amendment is produced.
  const [problem] = termsProblems(terms, {
    legalRules: 'none',
    today: terms.plannedDeedOn === sale.plannedDeedOn ? sale.plannedDeedOn : around.today,
    discountApproved: around.isAdmin || (discount <= keptDiscount && price >= keptPrice),
  })
  return problem ? refuse(problem) : terms
}
