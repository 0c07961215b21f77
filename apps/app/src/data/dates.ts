import { type Day, dayOf, daysBetween, DEFAULT_TIME_ZONE } from '@crm/domain/calendar'
import { plural, t } from '@lingui/core/macro'
import { currentFormats, currentLanguage } from '../platform/language'
import { now } from './clock'
import { session } from './session'

// Days and times are the organization's, wherever the reader is.
const timeZone = () => session.user?.organization.timeZone ?? DEFAULT_TIME_ZONE

export function today(): Day {
  return dayOf(now(), timeZone())
}

export function dayOfMoment(moment: string | Date): Day {
  return dayOf(new Date(moment), timeZone())
}

/** `8 Jan`, with the year when it is not this one. */
export function shortDay(day: Day): string {
  const year = day.slice(0, 4) === today().slice(0, 4) ? undefined : 'numeric'
  const written = write(new Date(day), { day: 'numeric', month: 'short', year, timeZone: 'UTC' })
  return currentLanguage() === 'fr' ? written.replace(/^1 /, '1er ') : written
}

/** `Until 8 Jan` */
export function until(moment: string): string {
  const day = shortDay(dayOfMoment(moment))
  return t`Until ${day}`
}

/** `6 Jan, 14:20` */
export function dayAndTime(moment: string | Date): string {
  return `${shortDay(dayOfMoment(moment))}, ${time(moment)}`
}

/** `Wed 13 Jan at 14:20` */
export function appointment(moment: string | Date): string {
  const day = write(new Date(moment), {
    weekday: 'short',
    day: 'numeric',
    month: 'short',
    timeZone: timeZone(),
  })
  const hour = time(moment)
  return t`${day} at ${hour}`
}

/** `today`, `in 5 days`, `yesterday` */
export function relativeDay(day: Day): string {
  const ahead = daysBetween(today(), day)
  const days = Math.abs(ahead)
  if (ahead === 0) return t`today`
  return ahead > 0
    ? plural(days, { one: 'tomorrow', other: 'in # days' })
    : plural(days, { one: 'yesterday', other: '# days ago' })
}

export function time(moment: string | Date): string {
  return write(new Date(moment), { hour: '2-digit', minute: '2-digit', timeZone: timeZone() })
}

// Making a formatter costs far more than using one, and lists use them on every row.
const formatters = new Map<string, Intl.DateTimeFormat>()

function write(moment: Date, options: Intl.DateTimeFormatOptions): string {
  const { locale } = currentFormats()
  const key = JSON.stringify([locale, options])
  const formatter = formatters.get(key) ?? new Intl.DateTimeFormat(locale, options)
  formatters.set(key, formatter)
  return formatter.format(moment)
}
