import * as fc from 'fast-check'
import { expect, test } from 'vitest'
import { addToDay } from '../calendar.ts'
import { MAX_CENTS, sum } from '../money.ts'
import { defaultDeedDay, depositRange, termsProblems, vatBreakdown } from './terms.ts'

const today = '2027-01-06'
const anyPrice = fc.integer({ min: 1, max: MAX_CENTS })

function problems(terms, circumstances = {}) {
  return termsProblems(
    { price: 300_000_00, discount: 0, loanAmount: null, deposit: 0, plannedDeedOn: '2027-07-06', ...terms },
    { legalRules: 'france', today, discountApproved: false, ...circumstances },
  )
}

test('exactly 10% of discount passes, and one cent more needs approval', () => {
  expect(problems({ discount: 30_000_00 })).toEqual([])
  expect(problems({ discount: 30_000_01 })).toEqual([{ code: 'discount_needs_approval', max: 30_000_00 }])
  expect(problems({ discount: 30_000_01 }, { discountApproved: true })).toEqual([])
})

test('at any price, approval is needed exactly when the discount is above a tenth', async () => {
  await fc.assert(
    fc.property(anyPrice, fc.nat(1), (price, extra) => {
      const discount = Math.floor(price / 10) + extra
      expect(problems({ price, discount }).length > 0).toBe(discount * 10 > price)
    }),
    { seed: 1 },
  )
})

test('the discount is checked first, and no approval lets it pass the price', () => {
  expect(problems({ discount: 300_000_01, deposit: MAX_CENTS }, { discountApproved: true })).toEqual([
    { code: 'discount_over_price', max: 300_000_00 },
  ])
})

test('the loan, the deed’s day and the deposit are reported together, against the net price', () => {
  expect(
    problems({
      discount: 20_000_00,
      loanAmount: 280_000_01,
      deposit: 14_000_01,
      plannedDeedOn: '2027-01-05',
    }),
  ).toEqual([
    { code: 'loan_over_net_price', max: 280_000_00 },
    { code: 'invalid_fields', errors: [{ field: 'plannedDeedOn', code: 'date_in_past' }] },
    { code: 'deposit_over_legal_cap', max: 14_000_00, percent: 5, article: 'R261-28' },
  ])
})

test('the wizard’s maximum is the most that passes, and the deposit that it offers passes too', async () => {
  await fc.assert(
    fc.property(anyPrice, fc.nat(1000), fc.constantFrom('france', 'none'), (price, days, legalRules) => {
      const plannedDeedOn = addToDay(today, { days })
      const { usual, max } = depositRange(price, plannedDeedOn, legalRules, today)
      const codes = (deposit) =>
        problems({ price, plannedDeedOn, deposit }, { legalRules }).map((p) => p.code)
      expect([...codes(usual), ...codes(max)]).toEqual([])
      expect(codes(max + 1)).toEqual([
        legalRules === 'france' ? 'deposit_over_legal_cap' : 'deposit_over_net_price',
      ])
    }),
    { seed: 1 },
  )
})

test('the deed is planned on the project’s day, or in six months if that has passed or is unknown', () => {
  expect(defaultDeedDay('2028-03-01', today)).toBe('2028-03-01')
  expect(defaultDeedDay('2027-01-05', today)).toBe('2027-07-06')
  expect(defaultDeedDay(null, '2027-08-31')).toBe('2028-02-29')
})

test.each([
  [216_000_00, 20],
  [189_900_00, 5.5],
])('%i cents at %f%% is €180,000 before VAT', (price, vatRate) => {
  expect(vatBreakdown([{ price, vatRate }], 0)).toEqual([
    { vatRate, withVat: price, beforeVat: 180_000_00, vat: price - 180_000_00 },
  ])
})

test('lots that cost nothing have no VAT line', () => {
  expect(vatBreakdown([{ price: 0, vatRate: 20 }], 0)).toEqual([])
})

test('the VAT lines add up to the net price, each within a cent of its share', async () => {
  const line = fc.record({ price: fc.nat(2_000_000_00), vatRate: fc.constantFrom(0, 5.5, 10, 20) })
  await fc.assert(
    fc.property(fc.array(line, { minLength: 1, maxLength: 6 }), fc.nat(100), (lines, percent) => {
      const total = sum(lines.map((each) => each.price))
      const discount = Math.floor((total * percent) / 100)
      const parts = vatBreakdown(lines, discount)
      expect(sum(parts.map((part) => part.withVat))).toBe(total - discount)
      for (const { vatRate, withVat, beforeVat, vat } of parts) {
        const listed = sum(lines.filter((each) => each.vatRate === vatRate).map((each) => each.price))
        expect(Math.abs(withVat - (listed * (total - discount)) / total)).toBeLessThanOrEqual(1)
        expect(beforeVat + vat).toBe(withVat)
        expect(vat).toBeGreaterThanOrEqual(0)
      }
    }),
    { seed: 1 },
  )
})
