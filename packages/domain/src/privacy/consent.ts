import { addToDay, type Day } from '../calendar.ts'
import type { LegalRules } from '../organization/fields.ts'

export const consentChannels = ['calls', 'marketingMail'] as const
export type ConsentChannel = (typeof consentChannels)[number]

export const PROSPECT_YEARS = 3
export const CONTRACT_YEARS = 10

/** Under the French rules, consent to sales calls lasts a year at most. */
export function consentEndsOn(
  { channel, givenOn, endsOn = null }: { channel: ConsentChannel; givenOn: Day; endsOn?: Day | null },
  legalRules: LegalRules,
): Day | null {
  const latest = legalRules === 'france' && channel === 'calls' ? addToDay(givenOn, { years: 1 }) : null
  return endsOn && (!latest || endsOn < latest) ? endsOn : latest
}
