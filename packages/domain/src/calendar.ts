import { Temporal } from 'temporal-polyfill'

/** A calendar date, `YYYY-MM-DD`. Days compare as strings. */
export type Day = string

export const DEFAULT_TIME_ZONE = 'Europe/Paris'

function zoned(moment: Date, timeZone: string): Temporal.ZonedDateTime {
  return Temporal.Instant.fromEpochMilliseconds(moment.getTime()).toZonedDateTimeISO(timeZone)
}

export function dayOf(moment: Date, timeZone: string): Day {
  return zoned(moment, timeZone).toPlainDate().toString()
}

/** Months and years end on the same day number, or on the month's last day. */
export function addToDay(day: Day, period: { days?: number; months?: number; years?: number }): Day {
  return Temporal.PlainDate.from(day).add(period).toString()
}

export function daysBetween(from: Day, to: Day): number {
  return Temporal.PlainDate.from(from).until(to).days
}

/** The same time on the wall clock, also across a change to or from summer time. */
export function addCalendarDays(moment: Date, days: number, timeZone: string): Date {
  return new Date(zoned(moment, timeZone).add({ days }).epochMilliseconds)
}

export function endOfDay(day: Day, timeZone: string): Date {
  const nextMidnight = Temporal.PlainDate.from(day).add({ days: 1 }).toZonedDateTime(timeZone)
  return new Date(nextMidnight.epochMilliseconds - 1)
}

export const QUARTER = /^20\d\d-Q[1-4]$/

export function parseQuarter(quarter: string): { year: number; number: number } {
  return { year: Number(quarter.slice(0, 4)), number: Number(quarter.slice(-1)) }
}

export function lastDayOfQuarter(quarter: string): Day {
  const { year, number } = parseQuarter(quarter)
  return Temporal.PlainDate.from({ year, month: number * 3, day: 31 }).toString()
}

export function isTimeZone(name: string): boolean {
  try {
    return zoned(new Date(0), name).timeZoneId === name
  } catch {
    return false
  }
}
