import { type Day, daysBetween } from '../calendar.ts'
import { shareOf, sum } from '../money.ts'

export interface Account<Call extends Called> {
  price: number
  /** Once received. */
  deposit: number
  /** What a buyer who disputes the handover has placed in escrow. It is not late. */
  escrowed: number
  deliveredOn: Day | null
  /** Oldest first, without those that were voided. */
  calls: Call[]
  /** Oldest first, without reversed ones and their reversals. */
  payments: { amount: number; paidOn: Day }[]
}

interface Called {
  amount: number
  /** Null for what is due with the keys. */
  dueOn: Day | null
}

/** Sets the deposit, then each payment, against the oldest call. Interest counts 30 days to the month. */
export function statementOf<Call extends Called>(
  account: Account<Call>,
  today: Day,
  monthlyInterest: number | null = null,
) {
  const credits = [{ amount: account.deposit, paidOn: null }, ...account.payments].map((credit) => ({
    ...credit,
  }))
  const paid = sum(credits.map(({ amount }) => amount))
  const inEscrow = Math.max(0, Math.min(account.escrowed, account.price - paid))
  const interestOn = (centDays: number) =>
    shareOf(centDays, Math.round((monthlyInterest ?? 0) * 100), 30 * 10_000)
  let [called, centDays] = [0, 0]

  const calls = account.calls.map((call) => {
    const dueOn = call.dueOn ?? account.deliveredOn
    const daysLate = (day: Day | null) => (dueOn && day ? Math.max(0, daysBetween(dueOn, day)) : 0)
    called += call.amount
    // The escrow covers the end of the price.
    const covered = Math.min(call.amount, Math.max(0, called - (account.price - account.escrowed)))
    const earlierInterest = interestOn(centDays)
    let left = call.amount
    for (const credit of credits) {
      const part = Math.min(left, credit.amount)
      centDays += Math.min(part, Math.max(0, left - covered)) * daysLate(credit.paidOn)
      credit.amount -= part
      left -= part
    }
    const due = Math.max(0, left - covered)
    centDays += due * daysLate(today)
    const interest = interestOn(centDays) - earlierInterest
    return { ...call, dueOn, paid: call.amount - left, due, late: daysLate(today) > 0 ? due : 0, interest }
  })
  const total = (key: 'due' | 'late' | 'interest') => sum(calls.map((call) => call[key]))
  return {
    calls,
    totals: {
      price: account.price,
      called,
      paid,
      inEscrow,
      due: total('due'),
      late: total('late'),
      interest: total('interest'),
    },
  }
}
