/** One billion euros. Sums and products of such amounts stay exact. */
export const MAX_CENTS = 100_000_000_000

const DECORATION = /[\s€'’]|eur(?:os?)?/gi
const AMOUNT =
  /^(?<whole>\d+|[1-9]\d{0,2}(?<group>[.,])\d{3}(?:\k<group>\d{3})*)(?:(?<point>[.,])(?<fraction>\d{0,2}))?$/

/**
 * Reads an amount as people type it (`245 000`, `245000,50`, `€245,000.50`) into cents, or gives null.
 * Money has two decimals at most, so three digits after a mark are always thousands.
 */
export function parseCents(typed: string): number | null {
  const { whole, group, point, fraction = '' } = AMOUNT.exec(typed.replace(DECORATION, ''))?.groups ?? {}
  if (whole === undefined || (group !== undefined && group === point)) return null
  return Number(whole.replace(/\D/g, '') + fraction.padEnd(2, '0'))
}

export function sum(amounts: readonly number[]): number {
  return amounts.reduce((total, amount) => total + amount, 0)
}

/** `amount × part ÷ whole`, rounded down, with no float in between. */
export function shareOf(amount: number, part: number, whole: number): number {
  return Number((BigInt(amount) * BigInt(part)) / BigInt(whole))
}

/** The price with VAT is authoritative: the pre-tax amount rounds half up and VAT is the difference. */
export function splitVat(priceWithVat: number, vatRate: number): { beforeVat: number; vat: number } {
  const divisor = 10_000 + Math.round(vatRate * 100)
  const beforeVat = Math.ceil(shareOf(priceWithVat, 20_000, divisor) / 2)
  return { beforeVat, vat: priceWithVat - beforeVat }
}
