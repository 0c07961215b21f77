import { expect, test } from 'vitest'
import { againstThreshold } from './threshold.ts'

test.each([
  [40, 400, 0, { verdict: 'reached', missing: 0 }],
  [40, 400, 1, { verdict: 'endangered', missing: 1 }],
  [40, 399, 99, { verdict: 'short', missing: 100 }],
  [null, 400, 0, null],
])('against a threshold of %s, with %i of 1,000 sold and %i at risk', (threshold, sold, atRisk, expected) => {
  expect(
    againstThreshold({ threshold, value: 1000, sold: { amount: sold }, atRisk: { amount: atRisk } }),
  ).toEqual(expected)
})
