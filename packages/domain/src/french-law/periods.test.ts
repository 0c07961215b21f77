import { hash } from 'node:crypto'
import * as fc from 'fast-check'
import { expect, test } from 'vitest'
import { addToDay } from '../calendar.ts'
import { addVat } from '../money.ts'
import { publicHolidays } from './holidays.ts'
import { draftDeedDueOn, endOfPeriod, loanAcceptableOn, withdrawalEndsOn } from './periods.ts'

test.each([
  ['2018-09-04', '2018-09-14'],
  ['2024-02-07', '2024-02-19'],
  ['2014-12-11', '2014-12-22'],
])('a notice presented on %s can be withdrawn from until %s, as published', (presentedOn, endsOn) => {
  expect(withdrawalEndsOn(presentedOn)).toBe(endsOn)
})

test('the other published examples: a loan offer, and a price at two rates of VAT', () => {
  expect(loanAcceptableOn('2025-01-02')).toBe('2025-01-13')
  expect([addVat(180_000_00, 20), addVat(180_000_00, 5.5)]).toEqual([216_000_00, 189_900_00])
})

test('Good Friday counts in Alsace and Moselle only, and the later of two places wins', () => {
  expect(publicHolidays(2027)).toEqual(expect.arrayContaining(['2027-03-29', '2027-05-06', '2027-05-17']))
  expect(withdrawalEndsOn('2027-03-16', ['44000'])).toBe('2027-03-26')
  expect(withdrawalEndsOn('2027-03-16', ['44000', '57000'])).toBe('2027-03-30')
})

test('a draft deed that is notified on time leaves a whole month', async () => {
  const days = fc.integer({ min: 0, max: 3000 }).map((count) => addToDay('2026-01-01', { days: count }))
  await fc.assert(
    fc.property(days, (deedOn) => {
      expect(endOfPeriod(draftDeedDueOn(deedOn), { months: 1 }) <= deedOn).toBe(true)
      expect(draftDeedDueOn(deedOn) > addToDay(deedOn, { days: -38 })).toBe(true)
    }),
    { seed: 7, numRuns: 500 },
  )
})

// The digests are of the sorted, comma-separated days of Etalab's jours-feries-france-data (Licence Ouverte).
test.each([
  ['44000', 'e6dd90595d7c44a4dd02c08d39285ee7cac20adaaafc07d3c56b3fdd74a8ebaa'],
  ['67000', '79f74408079db2e8d7ddc41f4b09c56e36a41b446ecb62abd21854cf132efd0e'],
])('the holidays of 2006 to 2031 at postcode %s are those that Etalab publishes', (postcode, digest) => {
  const days = Array.from({ length: 26 }, (_, index) => publicHolidays(2006 + index, postcode)).flat()
  expect(hash('sha256', [...new Set(days)].toSorted().join())).toBe(digest)
})
