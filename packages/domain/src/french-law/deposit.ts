import { addToDay, type Day } from '../calendar.ts'
import { shareOf } from '../money.ts'

export const DEPOSIT_ARTICLE = 'R261-28'

/** The most that may be asked as a deposit: 5% with a deed within a year, 2% within two, then nothing. */
export function legalDepositCap(netPrice: number, contractOn: Day, plannedDeedOn: Day) {
  const within = (years: number) => plannedDeedOn <= addToDay(contractOn, { years })
  const percent = within(1) ? 5 : within(2) ? 2 : 0
  return { percent, max: shareOf(netPrice, percent, 100) }
}
