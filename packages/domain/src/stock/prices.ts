import { shareOf } from '../money.ts'

/** In cents: to the cent, the euro, and 100, 500 or 1,000 euros. */
export const roundings = [1, 100, 100_00, 500_00, 1000_00] as const

export interface PriceChange {
  by: 'amount' | 'percent'
  /** Cents or a percentage. Below zero it lowers the price. */
  value: number
  roundTo: number
}

/** To the nearest step, half up. An annex that is included at no charge stays so. */
export function changedPrice(price: number, { by, value, roundTo }: PriceChange): number {
  if (price === 0) return 0
  const doubled =
    by === 'amount' ? 2 * (price + value) : shareOf(price, 10_000 + Math.round(value * 100), 5000)
  return Math.floor((doubled + roundTo) / (2 * roundTo)) * roundTo
}

/** In cents, to the nearest euro. */
export function pricePerM2({ price, surfaceM2 }: { price: number; surfaceM2: number }): number | null {
  return surfaceM2 > 0 ? Math.round(price / surfaceM2 / 100) * 100 : null
}
