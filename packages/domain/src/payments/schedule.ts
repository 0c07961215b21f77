import type { Problem } from '../errors.ts'
import type { Language } from '../fields.ts'
import { FUND_CALL_ARTICLE, fundCallCap } from '../french-law/fund-calls.ts'
import { shareOf } from '../money.ts'
import type { LegalRules } from '../organization/fields.ts'

export const worksMilestones = ['foundations', 'watertight', 'completion', 'handover'] as const
export type WorksMilestone = (typeof worksMilestones)[number]

export interface StageTerms {
  name: string
  milestone: WorksMilestone | null
  cumulativePercent: number
}

const USUAL: [number, WorksMilestone | null, Record<Language, string>][] = [
  [25, null, { en: 'Start of the works', fr: 'Ouverture du chantier' }],
  [35, 'foundations', { en: 'Foundations finished', fr: 'Achèvement des fondations' }],
  [50, null, { en: 'First floor slab', fr: 'Plancher du premier étage' }],
  [70, 'watertight', { en: 'Watertight', fr: 'Mise hors d’eau' }],
  [85, null, { en: 'Partitions', fr: 'Achèvement des cloisons' }],
  [95, 'completion', { en: 'Works completed', fr: 'Achèvement des travaux' }],
  [100, 'handover', { en: 'Handover', fr: 'Livraison' }],
]

export function usualSchedule(language: Language): StageTerms[] {
  return USUAL.map(([cumulativePercent, milestone, names]) => ({
    name: names[language],
    milestone,
    cumulativePercent,
  }))
}

export function scheduleProblem(stages: readonly StageTerms[], legalRules: LegalRules): Problem | null {
  let [share, rank] = [0, -1]
  for (const [index, { name: stage, milestone, cumulativePercent }] of stages.entries()) {
    if (cumulativePercent <= share) return { code: 'schedule_invalid', stage, reason: 'notRising' }
    if (milestone && worksMilestones.indexOf(milestone) <= rank)
      return { code: 'schedule_invalid', stage, reason: 'milestoneOrder' }
    const maxPercent = fundCallCap(stages, index)
    if (legalRules === 'france' && cumulativePercent > maxPercent)
      return { code: 'fund_call_over_legal_cap', stage, maxPercent, article: FUND_CALL_ARTICLE }
    share = cumulativePercent
    if (milestone) rank = worksMilestones.indexOf(milestone)
  }
  return share === 100
    ? null
    : { code: 'schedule_invalid', stage: stages.at(-1)?.name ?? '', reason: 'incomplete' }
}

export function calledAt(price: number, cumulativePercent: number): number {
  return shareOf(price, Math.round(cumulativePercent * 100), 10_000)
}

/**
 * What each reached stage still calls: its share of the price, rounded down, less all that was called before.
 * So a skipped stage is caught up, none is called twice, and the last one takes the remainder.
 */
export function amountsToCall<Stage extends { cumulativePercent: number }>(
  price: number,
  called: number,
  reached: readonly Stage[],
) {
  let total = called
  return reached
    .toSorted((a, b) => a.cumulativePercent - b.cumulativePercent)
    .flatMap((stage) => {
      const amount = calledAt(price, stage.cumulativePercent) - total
      if (amount <= 0) return []
      total += amount
      return [{ ...stage, amount }]
    })
}
