import { addToDay, type Day, laterDay } from '@crm/domain/calendar'

/** Both days are included. */
export interface Span {
  from: Day
  to: Day
}

export const presets = ['month', 'quarter', 'year', 'lastQuarter', 'twelveMonths'] as const
export type Preset = (typeof presets)[number]
export type Period = Preset | Span

const MOST_MONTHS_CHARTED = 24

const monthStart = (day: Day): Day => `${day.slice(0, 7)}-01`
const yearStart = (day: Day): Day => `${day.slice(0, 4)}-01-01`

/** A period that is under way ends today. */
export function spanOf(period: Period, today: Day): Span {
  if (typeof period !== 'string') return period
  const month = monthStart(today)
  const quarter = addToDay(month, { months: -(new Date(month).getUTCMonth() % 3) })
  return {
    month: { from: month, to: today },
    quarter: { from: quarter, to: today },
    year: { from: yearStart(today), to: today },
    lastQuarter: { from: addToDay(quarter, { months: -3 }), to: addToDay(quarter, { days: -1 }) },
    twelveMonths: { from: addToDay(month, { months: -11 }), to: today },
  }[period]
}

/** A span's months, or its years when the months would be too many to read. The first and last may be partial. */
export function slicesOf({ from, to }: Span) {
  const yearly = addToDay(monthStart(from), { months: MOST_MONTHS_CHARTED }) <= to
  const months = yearly ? 12 : 1
  const slices: Span[] = []
  for (
    let start = (yearly ? yearStart : monthStart)(from);
    start <= to;
    start = addToDay(start, { months })
  ) {
    const end = addToDay(start, { months, days: -1 })
    slices.push({ from: laterDay(start, from), to: end < to ? end : to })
  }
  return { yearly, slices }
}
