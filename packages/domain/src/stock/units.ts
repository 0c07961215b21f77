export const homeTypes = ['studio', 'T1', 'T2', 'T3', 'T4', 'T5', 'T6', 'house'] as const
export const annexTypes = ['parking', 'cellar'] as const
export const unitTypes = [...homeTypes, ...annexTypes] as const
export type UnitType = (typeof unitTypes)[number]

export const unitStatuses = ['available', 'optioned', 'reserved', 'sold', 'delivered', 'withheld'] as const
export type UnitStatus = (typeof unitStatuses)[number]

/** What holds a unit. `pending` is a reservation that awaits approval, and shows as optioned. */
export type Hold = 'option' | 'pending' | 'reserved' | 'sold' | 'delivered'

export const compassPoints = [
  'north',
  'north-east',
  'east',
  'south-east',
  'south',
  'south-west',
  'west',
  'north-west',
] as const
export type CompassPoint = (typeof compassPoints)[number]

export const DEFAULT_VAT_RATE = 20

export function isAnnex(type: UnitType): boolean {
  return type === 'parking' || type === 'cellar'
}

/** Two lot numbers are the same when their keys are. Leading zeros count. */
export function lotKey(lot: string): string {
  return lot.trim().toLowerCase()
}

/** Compared byte by byte, these keys put A2 before A10. */
export function lotSortKey(lot: string): string {
  return lotKey(lot).replace(/\d+/g, (digits) => digits.padStart(10, '0'))
}

/** The share of a project's homes that are reserved or sold, as a whole percentage. */
export function salesProgress(
  counts: Record<'available' | 'optioned' | 'reserved' | 'sold', number>,
  withheldCount: number,
): number {
  const taken = counts.reserved + counts.sold
  const all = taken + counts.available + counts.optioned + withheldCount
  if (all === 0) return 0
  // 100% is kept for a project that has really sold out.
  return Math.min(Math.round((taken * 100) / all), taken === all ? 100 : 99)
}
