import type { Me } from '@crm/domain/accounts/session-contract'
import type { Day } from '@crm/domain/calendar'
import type { ErrorCode } from '@crm/domain/errors'
import { day } from '@crm/domain/fields'
import { sum } from '@crm/domain/money'
import type { Quote, Sale } from '@crm/domain/sales/contract'
import type { DiscountRequest } from '@crm/domain/sales/discount-contract'
import { depositRange, keepsGrantedDiscount, termsProblems } from '@crm/domain/sales/terms'
import { t } from '@lingui/core/macro'
import { problemText } from '../../data/error-text'
import { fieldErrorText } from '../../data/field-error-text'
import type { WizardField, WizardValues } from './values'

export const fieldOfProblem: Partial<Record<ErrorCode, WizardField>> = {
  option_contact_not_buyer: 'buyers',
  text_not_printable: 'buyers',
  client_held_by_another_partner: 'buyers',
  discount_over_price: 'discount',
  discount_needs_approval: 'discount',
  loan_over_net_price: 'loanAmount',
  deposit_over_net_price: 'deposit',
  deposit_over_legal_cap: 'deposit',
}

export interface Situation {
  me: Me
  today: Day
  quote: Quote
  /** The discount requests on the unit, newest first. */
  requests: DiscountRequest[]
  /** The sale that is being corrected. */
  sale?: Sale
}

type Messages = Partial<Record<WizardField, string>>

/** What the entries so far amount to, by the rules that the server will apply again. */
export function assess(values: WizardValues, { me, today, quote, requests, sale }: Situation) {
  const { legalRules } = me.organization
  const annexes = quote.freeAnnexes.filter(({ unitId }) => values.annexUnitIds.includes(unitId))
  const lines = [...quote.lines, ...annexes]
  const price = sum(lines.map((line) => line.price))
  const deedDay = day.safeParse(values.plannedDeedOn).data
  const terms = {
    discount: values.discount || 0,
    loanAmount: values.financing === 'loan' ? values.loanAmount || 0 : null,
    deposit: values.deposit || 0,
    plannedDeedOn: deedDay ?? quote.plannedDeedOn,
  }
  const buyerContactIds = values.buyers.map(({ id }) => id)
  const request = requests.find(
    ({ amount, contactId, status }) =>
      status !== 'used' && amount === terms.discount && buyerContactIds.includes(contactId),
  )
  const discountApproved =
    me.role === 'admin' ||
    request?.status === 'approved' ||
    keepsGrantedDiscount({ ...terms, buyerContactIds }, sale)

  const problems = termsProblems({ ...terms, price }, { legalRules, today, discountApproved })
  const broken: Messages = {}
  for (const problem of problems)
    broken[fieldOfProblem[problem.code] ?? 'plannedDeedOn'] = problemText(problem)
  if (annexes.length < values.annexUnitIds.length)
    broken.annexUnitIds = t`A parking or cellar that you chose has just been taken.`
  const netPrice = Math.max(0, price - terms.discount)

  return {
    lines,
    price,
    netPrice,
    request,
    depositRange: depositRange(netPrice, terms.plannedDeedOn, legalRules, today),
    needsApproval: problems.some(({ code }) => code === 'discount_needs_approval'),
    /** Rules that are broken, which show as they are typed. */
    broken,
    /** What is blank or unreadable, which shows once the user tries to go on. */
    unfinished: unfinishedFields(values, deedDay),
    body: {
      ...terms,
      buyerContactIds,
      financing: values.financing,
      annexUnitIds: annexes.map(({ unitId }) => unitId),
      expectedPrice: price,
    },
  }
}

function unfinishedFields(values: WizardValues, deedDay: Day | undefined): Messages {
  const required = fieldErrorText({ field: '', code: 'required' })
  const unless = (finished: boolean, message = required) => (finished ? undefined : message)
  return {
    buyers: unless(values.buyers.length > 0, t`Choose at least one buyer.`),
    discount: unless(!Number.isNaN(values.discount)),
    loanAmount: unless(
      values.financing === 'cash' || Boolean(values.loanAmount),
      t`Enter the amount borrowed, or choose Cash.`,
    ),
    deposit: unless(values.deposit !== null && !Number.isNaN(values.deposit)),
    plannedDeedOn: unless(deedDay !== undefined),
  }
}
