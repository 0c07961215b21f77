/** A calendar date, `YYYY-MM-DD`. Days compare as strings. */
export type Day = string

export const DEFAULT_TIME_ZONE = 'Europe/Paris'

// Lists work out several days for each row, and Temporal's polyfill takes a hundred times as long as `Date`.
const DAY_MS = 86_400_000
const dayFormats = new Map<string, Intl.DateTimeFormat>()
const dayAt = (time: number): Day => new Date(time).toISOString().slice(0, 10)

export function dayOf(moment: Date, timeZone: string): Day {
  const format =
    dayFormats.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', { timeZone, year: 'numeric', month: '2-digit', day: '2-digit' })
  dayFormats.set(timeZone, format)
  const { year, month, day } = Object.fromEntries(
    format.formatToParts(moment).map(({ type, value }) => [type, value]),
  )
  return `${year}-${month}-${day}`
}

/** Months and years end on the same day number, or on the month's last day. */
export function addToDay(day: Day, { days = 0, months = 0, years = 0 }): Day {
  const start = new Date(day)
  const [year, month] = [start.getUTCFullYear() + years, start.getUTCMonth() + months]
  return dayAt(
    Math.min(Date.UTC(year, month, start.getUTCDate()), Date.UTC(year, month + 1, 0)) + days * DAY_MS,
  )
}

export function laterDay(a: Day, b: Day): Day {
  return a > b ? a : b
}

export function daysBetween(from: Day, to: Day): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS
}

export const QUARTER = /^20\d\d-Q[1-4]$/

export function parseQuarter(quarter: string): { year: number; number: number } {
  return { year: Number(quarter.slice(0, 4)), number: Number(quarter.slice(-1)) }
}

export function lastDayOfQuarter(quarter: string): Day {
  const { year, number } = parseQuarter(quarter)
  return dayAt(Date.UTC(year, number * 3, 0))
}
