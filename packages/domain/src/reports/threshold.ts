import type { Presales } from './contract.ts'

/** How a project stands against its lender's threshold. `missing` is what the deeded and secured sales lack to reach it. */
export function againstThreshold({ threshold, value, sold, atRisk }: Presales) {
  if (threshold === null || value === 0) return null
  const needed = Math.ceil((value * threshold) / 100)
  const missing = Math.max(0, needed - (sold.amount - atRisk.amount))
  const verdict = missing === 0 ? 'reached' : sold.amount >= needed ? 'endangered' : 'short'
  return { verdict, missing } as const
}
