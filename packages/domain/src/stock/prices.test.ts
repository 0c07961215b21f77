import * as fc from 'fast-check'
import { expect, test } from 'vitest'
import { changedPrice, roundings } from './prices.ts'

test('a changed price is the nearest step to the exact one', async () => {
  const change = fc.record({
    price: fc.integer({ min: 1, max: 2_000_000_00 }),
    points: fc.integer({ min: -5000, max: 5000 }),
    roundTo: fc.constantFrom(...roundings),
  })
  await fc.assert(
    fc.property(change, ({ price, points, roundTo }) => {
      const changed = changedPrice(price, { by: 'percent', value: points / 100, roundTo })
      expect(changed % roundTo).toBe(0)
      expect(Math.abs(changed * 10_000 - price * (10_000 + points))).toBeLessThanOrEqual(roundTo * 5000)
    }),
    { seed: 6 },
  )
})

test('half a step rounds up', () => {
  expect(changedPrice(100_000_00, { by: 'amount', value: 500_00, roundTo: 1000_00 })).toBe(101_000_00)
})
