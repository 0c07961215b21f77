import { currentFormats } from '../../platform/language'

/** `+€15,000 (+5%)` */
export function differenceLabel(from: number, to: number): string {
  const { money, percent } = currentFormats()
  if (to === from) return money(0)
  const sign = to > from ? '+' : '−'
  const gap = Math.abs(to - from)
  return `${sign}${money(gap)}${from > 0 ? ` (${sign}${percent((gap * 100) / from)})` : ''}`
}
