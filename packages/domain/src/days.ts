// The part of the calendar that the app's first screen needs, which is why it does without Temporal.
import type { Day } from './calendar.ts'

export const DEFAULT_TIME_ZONE = 'Europe/Paris'

const DAY_MS = 86_400_000
const calendars = new Map<string, Intl.DateTimeFormat>()

export function dayOf(moment: Date, timeZone: string): Day {
  const calendar =
    calendars.get(timeZone) ??
    new Intl.DateTimeFormat('en', { year: 'numeric', month: '2-digit', day: '2-digit', timeZone })
  calendars.set(timeZone, calendar)
  const { year, month, day } = Object.fromEntries(
    calendar.formatToParts(moment).map(({ type, value }) => [type, value]),
  )
  return `${year}-${month}-${day}`
}

export function daysBetween(from: Day, to: Day): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS
}

export const QUARTER = /^20\d\d-Q[1-4]$/

export function parseQuarter(quarter: string): { year: number; number: number } {
  return { year: Number(quarter.slice(0, 4)), number: Number(quarter.slice(-1)) }
}
