/** One billion euros. Sums and products of such amounts stay exact. */
export const MAX_CENTS = 100_000_000_000

const DECORATION = /[\s€'’]|eur(?:os?)?|ttc/gi
const IN_THOUSANDS_OR_MILLIONS = /(k)$|(m)$/i
const AMOUNT =
  /^(?<whole>\d+|[1-9]\d{0,2}(?<group>[.,])\d{3}(?:\k<group>\d{3})*)(?:(?<point>[.,])(?<fraction>\d{0,2}))?$/

/**
 * Reads an amount as people type it (`245 000`, `245000,50`, `€245,000.50`, `377 K€`) into cents, or gives null.
 * Money has two decimals at most, so three digits after a mark are always thousands.
 */
export function parseCents(typed: string): number | null {
  const bare = typed.replace(DECORATION, '')
  const [, thousands, millions] = IN_THOUSANDS_OR_MILLIONS.exec(bare) ?? []
  const scale = thousands ? 1000 : millions ? 1_000_000 : 1
  const {
    whole,
    group,
    point,
    fraction = '',
  } = AMOUNT.exec(scale > 1 ? bare.slice(0, -1) : bare)?.groups ?? {}
  // `1,250 K€` has two readings.
  if (whole === undefined || (group !== undefined && (group === point || scale > 1))) return null
  return Number(whole.replace(/\D/g, '') + fraction.padEnd(2, '0')) * scale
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

/** The price with VAT of a pre-tax amount, rounded half up. */
export function addVat(beforeVat: number, vatRate: number): number {
  return Math.ceil(shareOf(beforeVat, 10_000 + Math.round(vatRate * 100), 5000) / 2)
}

/** To two decimals, rounded down, so that a threshold is never met by rounding. */
export function percentOf(part: number, whole: number): number {
  return whole === 0 ? 0 : shareOf(part, 10_000, whole) / 100
}
