import * as fc from 'fast-check'
import { expect, test } from 'vitest'
import { addToDay } from '../calendar.ts'
import { MAX_CENTS } from '../money.ts'
import { legalDepositCap } from './deposit.ts'

test.each([
  ['in 11 months', '2027-12-06', 5, 17_500_00],
  ['in exactly one year', '2028-01-06', 5, 17_500_00],
  ['in a year and a day', '2028-01-07', 2, 7_000_00],
  ['in 18 months', '2028-07-06', 2, 7_000_00],
  ['in exactly two years', '2029-01-06', 2, 7_000_00],
  ['in two years and a day', '2029-01-07', 0, 0],
])('the cap on €350,000 with a deed %s', (_when, deedOn, percent, max) => {
  expect(legalDepositCap(350_000_00, '2027-01-06', deedOn)).toEqual({ percent, max })
})

test('a year from 29 February ends on 28 February', () => {
  expect(legalDepositCap(100_00, '2028-02-29', '2029-02-28').percent).toBe(5)
  expect(legalDepositCap(100_00, '2028-02-29', '2029-03-01').percent).toBe(2)
})

test('the cap rounds down, and never grows as the deed gets later', async () => {
  await fc.assert(
    fc.property(fc.integer({ min: 0, max: MAX_CENTS }), fc.nat(1000), fc.nat(400), (price, days, more) => {
      const capAfter = (delay) =>
        legalDepositCap(price, '2027-01-06', addToDay('2027-01-06', { days: delay }))
      const { percent, max } = capAfter(days)
      expect(max * 100).toBeLessThanOrEqual(price * percent)
      expect((max + 1) * 100).toBeGreaterThan(price * percent)
      expect(capAfter(days + more).max).toBeLessThanOrEqual(max)
    }),
    { seed: 1 },
  )
})
