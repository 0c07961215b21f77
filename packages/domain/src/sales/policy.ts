import { allowedActions, isTeam, type Person } from '../accounts/roles.ts'
import { refuse } from '../errors.ts'
import { type SaleAction, saleActions } from './contract.ts'
import type { DiscountStatus } from './discount-contract.ts'
import type { SaleStep } from './steps.ts'

export interface SaleStanding {
  step: SaleStep
  /** The sale's owner. */
  userId: string
  approvedOn: string | null
}

/** What a person who can see a sale may do with it. */
export function actionsOnSale(person: Person, { step, userId, approvedOn }: SaleStanding): SaleAction[] {
  const admin = person.role === 'admin'
  const team = isTeam(person)
  const pending = step === 'submitted'
  const underWay = step === 'approved' || step === 'signed' || step === 'loanOffer'
  const sold = step === 'notaryDeed'
  return allowedActions(saleActions, {
    approve: admin && pending,
    sendBack: admin && pending,
    reject: admin && pending,
    correct: pending && (team || userId === person.id),
    advance: team && (underWay || sold),
    stepBack: admin && (underWay || sold || step === 'delivered'),
    cancel: (team && underWay) || (admin && sold),
    change: team && underWay,
    inviteBuyer: team && approvedOn !== null,
    generateDocument: team,
    // Buyers see the current version only, and it must stay the one that they signed.
    replaceContract: team && (pending || step === 'approved'),
    uploadDocument: true,
    requestFile: team && approvedOn !== null && step !== 'cancelled',
  })
}

export function actionsOnDiscountRequest(person: Person, request: { status: DiscountStatus }): 'decide'[] {
  return person.role === 'admin' && request.status === 'pending' ? ['decide'] : []
}

export function checkSaleIsUnderWay({ approvedOn, step }: Pick<SaleStanding, 'approvedOn' | 'step'>): void {
  if (approvedOn === null) refuse({ code: 'sale_not_approved' })
  if (step === 'cancelled') refuse({ code: 'sale_cancelled' })
}

export function checkSaleIsDeeded({ step }: Pick<SaleStanding, 'step'>): void {
  if (step !== 'notaryDeed' && step !== 'delivered') refuse({ code: 'sale_not_deeded' })
}
