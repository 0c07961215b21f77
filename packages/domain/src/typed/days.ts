import { addToDay, type Day } from '../calendar.ts'
import { fold } from '../search-text.ts'

const MONTHS = [
  'jan',
  'fe[vb]',
  'mar',
  'a[vp]r',
  'ma[iy]',
  'jui?n',
  'jui?l',
  'aou|aug',
  'sep',
  'oct',
  'nov',
  'dec',
].map((start) => new RegExp(`^(${start})`))
const WEEKDAY = /^(lundi|mardi|mercredi|jeudi|vendredi|samedi|dimanche|[a-z]+day),? /
const TIME = /[ t]\d{1,2}[:h]\d\d.*$/
const EXCEL_DAY_ZERO = '1899-12-30'

interface Reading {
  /** Two digits of a year mean the latest such year that is not after this day's. */
  today: Day
  monthFirst?: boolean
}

/** `04/03/2026` (day first), `2026-03-04`, `4 mars 2026`, `March 4, 2026`, or the number that Excel keeps. */
export function parseDay(typed: string, { today, monthFirst }: Reading): Day | null {
  const text = fold(typed).trim().replace(WEEKDAY, '').replace(TIME, '')
  if (/^\d{5}$/.test(text)) return addToDay(EXCEL_DAY_ZERO, { days: Number(text) })
  const parts = text.replace(/(?<=\d)(er|st|nd|rd|th)\b/, '').split(/[\s/.,-]+/)
  if (parts.length !== 3) return null
  const [first = '', second = '', third = ''] = parts
  if (/^\d{4}$/.test(first)) return dayOfParts(first, second, third, today)
  const startsWithMonth = /^\D/.test(first) || (monthFirst && /^\d/.test(second))
  return startsWithMonth ? dayOfParts(third, first, second, today) : dayOfParts(third, second, first, today)
}

function dayOfParts(year: string, month: string, date: string, today: Day): Day | null {
  const century = year.length === 2 ? (`20${year}` <= today ? '20' : '19') : ''
  const monthNumber = String(MONTHS.findIndex((name) => name.test(month)) + 1 || month)
  const day = `${century}${year}-${monthNumber.padStart(2, '0')}-${date.padStart(2, '0')}`
  return /^(19|2[01])\d\d-\d\d-\d\d$/.test(day) && new Date(day).toJSON()?.startsWith(day) ? day : null
}
