import * as fc from 'fast-check'
import { expect, test } from 'vitest'
import { lotSortKey, salesProgress } from './units.ts'

test('lots sort by their numbers, not their spelling', async () => {
  const number = fc.nat(999_999)
  await fc.assert(
    fc.property(number, number, (a, b) => lotSortKey(`A${a}`) < lotSortKey(`a${b}`) === a < b),
    { seed: 1 },
  )
})

test('progress is reserved plus sold over all homes, and 100% only when none is left', () => {
  expect(salesProgress({ available: 8, optioned: 3, reserved: 9, sold: 10 }, 0)).toBe(63)
  expect(salesProgress({ available: 0, optioned: 0, reserved: 0, sold: 999 }, 1)).toBe(99)
  expect(salesProgress({ available: 0, optioned: 0, reserved: 0, sold: 0 }, 0)).toBe(0)
})
