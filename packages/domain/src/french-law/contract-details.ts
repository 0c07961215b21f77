import type { LegalRules } from '../organization/contract.ts'

/** What a French reservation contract takes from its project (L261-15, R261-25 to R261-31). */
export const legalDetails = [
  'address',
  'postcode',
  'sellingCompany',
  'notary',
  'escrowHolder',
  'completionGuarantor',
  'mediator',
  'annexes',
] as const
export type LegalDetail = (typeof legalDetails)[number]

/** A contract is a draft while any of these is missing. */
export function missingLegalDetails(
  rules: LegalRules,
  project: Record<Exclude<LegalDetail, 'annexes'>, string | null>,
  annexCount: number,
): LegalDetail[] {
  if (rules !== 'france') return []
  return legalDetails.filter((detail) => (detail === 'annexes' ? annexCount === 0 : !project[detail]))
}
