import { gregorianEaster } from 'date-easter'
import { addToDay, type Day } from '../calendar.ts'

const FIXED = ['01-01', '05-01', '05-08', '07-14', '08-15', '11-01', '11-11', '12-25']
/** Easter Monday, Ascension and Whit Monday. */
const DAYS_AFTER_EASTER = [1, 39, 50]
const GOOD_FRIDAY = -2

/** Alsace and Moselle have two more. */
export function publicHolidays(year: number, postcode?: string | null): Day[] {
  const local = /^(57|67|68)\d{3}$/.test(postcode ?? '')
  const easter = gregorianEaster(year).toString()
  return [
    ...[...FIXED, ...(local ? ['12-26'] : [])].map((date) => `${year}-${date}`),
    ...[...DAYS_AFTER_EASTER, ...(local ? [GOOD_FRIDAY] : [])].map((days) => addToDay(easter, { days })),
  ]
}
