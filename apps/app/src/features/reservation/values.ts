import type { Day } from '@crm/domain/calendar'
import type { Named } from '@crm/domain/fields'
import type { Quote, Sale } from '@crm/domain/sales/contract'
import type { DiscountRequest } from '@crm/domain/sales/discount-contract'
import type { Financing } from '@crm/domain/sales/steps'
import { changeUnsent, unsent } from '../../data/unsent'

export interface WizardValues {
  buyers: Named[]
  annexUnitIds: string[]
  discount: number | null
  financing: Financing
  loanAmount: number | null
  deposit: number | null
  plannedDeedOn: Day | null
}

export type WizardField = keyof WizardValues

/** The four steps, with the fields that each must get right. */
export const wizardSteps = [
  { name: 'buyers', fields: ['buyers'] },
  { name: 'price', fields: ['annexUnitIds', 'discount'] },
  { name: 'financing', fields: ['loanAmount'] },
  { name: 'deposit', fields: ['plannedDeedOn', 'deposit'] },
] as const satisfies { name: string; fields: WizardField[] }[]

/** A request names one buyer and an amount. The rest of the deal waits on this device for the answer. */
export function keepDealOfRequest(requestId: string, values: WizardValues): void {
  changeUnsent(({ deals }) => ({ deals: { ...deals, [requestId]: values } }))
}

function dealOfRequest(requestId: string): WizardValues | undefined {
  return unsent().deals[requestId] as WizardValues | undefined
}

export function isKeptForRequest(requestId: string, values: WizardValues): boolean {
  return JSON.stringify(dealOfRequest(requestId)) === JSON.stringify(values)
}

export function valuesOfSale(sale: Sale): WizardValues {
  const { discount, financing, loanAmount, deposit, plannedDeedOn } = sale
  const buyers = sale.buyers.map(({ id, name }) => ({ id, name }))
  const annexUnitIds = sale.lines.slice(1).flatMap(({ unitId, homeId }) => (homeId ? [] : unitId))
  return { buyers, annexUnitIds, discount, financing, loanAmount, deposit, plannedDeedOn }
}

/** Starts from the option's contact, and picks up where a discount request left off. */
export function valuesOfQuote(
  { optionContact, plannedDeedOn }: Quote,
  ownRequests: DiscountRequest[],
): WizardValues {
  const request = ownRequests.find(
    ({ status, contactId }) =>
      (status === 'approved' || status === 'pending') && contactId === (optionContact?.id ?? contactId),
  )
  const kept = request && dealOfRequest(request.id)
  if (kept) return kept
  const buyer = optionContact ?? (request && { id: request.contactId, name: request.contactName })
  const discount = request?.amount ?? null
  return {
    buyers: buyer ? [buyer] : [],
    annexUnitIds: [],
    discount,
    financing: 'cash',
    loanAmount: null,
    deposit: null,
    plannedDeedOn,
  }
}
