import type { WorksMilestone } from '../payments/schedule.ts'

export const FUND_CALL_ARTICLE = 'R261-14'
export const MAX_LATE_INTEREST = 1

const CAPS: Record<WorksMilestone, number> = {
  foundations: 35,
  watertight: 70,
  completion: 95,
  handover: 100,
}

/**
 * The most that may have been called at a stage. One that is no milestone has the cap of the law's next one,
 * short of the keys, whether or not the schedule lists it: leaving a milestone out lifts no cap.
 */
export function fundCallCap(stages: readonly { milestone: WorksMilestone | null }[], index: number): number {
  const own = stages[index]?.milestone
  if (own) return CAPS[own]
  const passed = stages.slice(0, index).findLast(({ milestone }) => milestone)?.milestone
  if (!passed) return CAPS.foundations
  return passed === 'foundations' ? CAPS.watertight : CAPS.completion
}
