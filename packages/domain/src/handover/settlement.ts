import type { LegalRules } from '../organization/contract.ts'
import { calledAt } from '../payments/schedule.ts'
import type { Body } from '../route.ts'
import type { recordHandover } from './contract.ts'

/** A buyer who disputes conformity may place this much in escrow. Construction code, R261-14. */
const ESCROW_PERCENT = 5

/** What the handover leaves unpaid, as the buyer reads it and the report prints it. */
export function unsettledAt(
  { settlement, balance }: Pick<Body<typeof recordHandover>, 'settlement' | 'balance'>,
  netPrice: number,
  legalRules: LegalRules,
) {
  const cap = legalRules === 'france' ? netPrice - calledAt(netPrice, 100 - ESCROW_PERCENT) : balance
  const escrowed = settlement === 'escrow' ? Math.min(balance, cap) : 0
  return { escrowed, owed: settlement === 'paid' ? 0 : balance - escrowed }
}
export type Unsettled = ReturnType<typeof unsettledAt>
