import * as fc from 'fast-check'
import { expect, test } from 'vitest'
import { formats } from './format.ts'
import { MAX_CENTS, parseCents, splitVat } from './money.ts'

const cents = fc.bigInt(0n, BigInt(MAX_CENTS)).map(Number)

test.each([
  ['245 000', 245_000_00],
  ['245000,50', 245_000_50],
  ['245,000.50', 245_000_50],
  ['245.000,5 €', 245_000_50],
  ['245.000', 245_000_00],
  ['1,234,567 EUR', 1_234_567_00],
  ['19.99', 19_99],
  ['0', 0],
  ...['', 'abc', '-5', '1e5', '0,125', '1234,567', '1,23,456', '1,000,50'].map((typed) => [typed, null]),
])('%j is read as %j cents', (typed, expected) => {
  expect(parseCents(typed)).toBe(expected)
})

test('any amount reads back as it is written, in both languages', async () => {
  await fc.assert(
    fc.property(cents, (amount) =>
      Object.values(formats).every(({ money }) => parseCents(money(amount)) === amount),
    ),
    { seed: 1 },
  )
})

test('the pre-tax amount rounds half up, and VAT is the difference', async () => {
  expect(splitVat(216_000_00, 20)).toEqual({ beforeVat: 180_000_00, vat: 36_000_00 })
  expect(splitVat(189_900_00, 5.5)).toEqual({ beforeVat: 180_000_00, vat: 9_900_00 })
  expect(splitVat(3, 20)).toEqual({ beforeVat: 3, vat: 0 })
  const nearest = fc.property(
    cents,
    fc.constantFrom(0, 5.5, 10, 20),
    (price, rate) => Math.abs(splitVat(price, rate).beforeVat - price / (1 + rate / 100)) <= 0.5001,
  )
  await fc.assert(nearest, { seed: 1 })
})
