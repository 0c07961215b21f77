import { addToDay, type Day, laterDay } from '../calendar.ts'
import type { CancelReason } from '../sales/steps.ts'
import { publicHolidays } from './holidays.ts'

type Period = Parameters<typeof addToDay>[1]

/**
 * The last day of a period, which leaves out the day that starts it and runs on to a working day (civil
 * procedure code, 641 and 642). Among several places, the latest such day.
 */
export function endOfPeriod(from: Day, period: Period, postcodes: (string | null)[] = [null]): Day {
  const ends = postcodes.map((postcode) => {
    let day = addToDay(from, period)
    while (!isWorkingDay(day, postcode)) day = addToDay(day, { days: 1 })
    return day
  })
  return ends.reduce(laterDay)
}

function isWorkingDay(day: Day, postcode: string | null): boolean {
  const date = new Date(day)
  return date.getUTCDay() % 6 !== 0 && !publicHolidays(date.getUTCFullYear(), postcode).includes(day)
}

/** Construction code, L271-1. */
export const withdrawalEndsOn = (presentedOn: Day, postcodes?: (string | null)[]) =>
  endOfPeriod(presentedOn, { days: 10 }, postcodes)

/** Consumer code, L313-41. */
export const shortestLoanCondition = (signedOn: Day) => addToDay(signedOn, { months: 1 })

/** Consumer code, L313-34. */
export const loanAcceptableOn = (offerReceivedOn: Day) => addToDay(offerReceivedOn, { days: 11 })

export const loanLapsesOn = (acceptedOn: Day) => addToDay(acceptedOn, { months: 4 })

/** The last day on which the draft deed can be notified for a deed on this day. Construction code, R261-30. */
export function draftDeedDueOn(deedOn: Day): Day {
  let day = addToDay(deedOn, { months: -1 })
  while (endOfPeriod(day, { months: 1 }) > deedOn) day = addToDay(day, { days: -1 })
  return day
}

export function refundDueOn(cancelledOn: Day, reason: CancelReason | null): Day {
  const days = { withdrawal: 21, loanRefused: 14 }[String(reason)]
  return addToDay(cancelledOn, days ? { days } : { months: 3 })
}
