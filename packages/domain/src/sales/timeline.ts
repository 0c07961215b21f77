import type { Day } from '../calendar.ts'
import { type Financing, type Milestone, milestonesOf, type SaleStep } from './steps.ts'

export interface SaleProgress {
  step: SaleStep
  financing: Financing
  /** Oldest first. */
  events: readonly { toStep: SaleStep; on: Day }[]
}

export interface Reached {
  step: Milestone
  on: Day
}

/** The milestones that stand, in order. Going back to one keeps its first day and undoes those after it. */
export function reachedMilestones({ events }: SaleProgress): Reached[] {
  let reached: Reached[] = []
  for (const { toStep, on } of events) {
    if (toStep === 'cancelled') break
    const earlier = reached.findIndex(({ step }) => step === toStep)
    reached = earlier === -1 ? [...reached, { step: toStep, on }] : reached.slice(0, earlier + 1)
  }
  return reached
}

/** Where a step back would lead: the milestone really reached before this one, never a skipped one. */
export function previousMilestone(sale: SaleProgress): Reached | null {
  return sale.step === 'cancelled' ? null : (reachedMilestones(sale).at(-2) ?? null)
}

export function timelineOf(sale: SaleProgress): { step: Milestone; on: Day | null }[] {
  const reached = reachedMilestones(sale)
  return milestonesOf(sale.financing).map((step) => ({
    step,
    on: reached.find((milestone) => milestone.step === step)?.on ?? null,
  }))
}
