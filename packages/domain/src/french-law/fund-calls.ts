import type { WorksMilestone } from '../payments/schedule.ts'

export const FUND_CALL_ARTICLE = 'R261-14'
export const MAX_LATE_INTEREST = 1

const CAPS: Record<WorksMilestone, number> = {
  foundations: 35,
  watertight: 70,
  completion: 95,
  handover: 100,
}

/** The most that may have been called at a stage. One between two milestones has the next one's cap, short of the keys. */
export function fundCallCap(stages: readonly { milestone: WorksMilestone | null }[], index: number): number {
  const next = stages.slice(index).find(({ milestone }) => milestone)?.milestone ?? 'completion'
  return stages[index]?.milestone ? CAPS[next] : Math.min(CAPS[next], CAPS.completion)
}
