// Apart from the calendar, since Temporal's polyfill is too heavy for the app's first screen.
import { Temporal } from 'temporal-polyfill'
import type { Day } from './calendar.ts'

function zoned(moment: Date, timeZone: string): Temporal.ZonedDateTime {
  return Temporal.Instant.fromEpochMilliseconds(moment.getTime()).toZonedDateTimeISO(timeZone)
}

/** The same time on the wall clock, also across a change to or from summer time. */
export function addCalendarDays(moment: Date, days: number, timeZone: string): Date {
  return new Date(zoned(moment, timeZone).add({ days }).epochMilliseconds)
}

const midnights = new Map<string, number>()

export function endOfDay(day: Day, timeZone: string): Date {
  const key = `${day} ${timeZone}`
  const nextMidnight =
    midnights.get(key) ??
    Temporal.PlainDate.from(day).add({ days: 1 }).toZonedDateTime(timeZone).epochMilliseconds
  midnights.set(key, nextMidnight)
  return new Date(nextMidnight - 1)
}

export function isTimeZone(name: string): boolean {
  try {
    return zoned(new Date(0), name).timeZoneId === name
  } catch {
    return false
  }
}

export function momentAt(day: Day, time: string, timeZone: string): Date {
  return new Date(
    Temporal.PlainDate.from(day).toZonedDateTime({ timeZone, plainTime: time }).epochMilliseconds,
  )
}
