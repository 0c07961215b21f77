import * as fc from 'fast-check'
import { expect, test } from 'vitest'
import { MAX_CENTS, sum } from '../money.ts'
import { amountsToCall, scheduleProblem, usualSchedule } from './schedule.ts'
import { statementOf } from './statement.ts'

const price = fc.integer({ min: 1, max: MAX_CENTS })

test('a sale’s calls add up to its price to the cent, whichever stages are reached, repeated or skipped', async () => {
  const shares = fc.array(fc.integer({ min: 1, max: 9999 }), { maxLength: 12 })
  await fc.assert(
    fc.property(price, shares, (total, reached) => {
      const calls = []
      for (const share of [...reached, 10_000, ...reached]) {
        const due = amountsToCall(total, sum(calls), [{ cumulativePercent: share / 100 }])
        calls.push(...due.map(({ amount }) => amount))
        if (due.length === 0) continue
        expect(sum(calls) * 10_000).toBeLessThanOrEqual(total * share)
      }
      expect(sum(calls)).toBe(total)
    }),
    { seed: 8, numRuns: 500 },
  )
})

test('what is due is what was called less what was paid', async () => {
  const amounts = fc.array(fc.integer({ min: 1, max: 100_000_00 }), { maxLength: 6 })
  await fc.assert(
    fc.property(amounts, amounts, (called, paid) => {
      const calls = called.map((amount) => ({ amount, dueOn: '2027-01-01' }))
      const payments = paid.map((amount) => ({ amount, paidOn: '2027-01-01' }))
      const { totals } = statementOf(
        { price: MAX_CENTS, deposit: 5, escrowed: 0, deliveredOn: null, calls, payments },
        '2027-01-31',
        1,
      )
      const due = Math.max(0, sum(called) - sum(paid) - 5)
      expect(totals).toMatchObject({ due, late: due, interest: Math.floor(due / 100) })
    }),
    { seed: 8 },
  )
})

test('the usual schedule is lawful, with 50% at the first slab and 85% at the partitions', () => {
  expect(scheduleProblem(usualSchedule('fr'), 'france')).toBeNull()
})
