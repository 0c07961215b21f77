import * as fc from 'fast-check'
import { expect, test } from 'vitest'
import { matchPlans } from './match-plans.ts'

/** For each file its lot, or the list of lots to ask about. */
const match = (names, lots) =>
  matchPlans(
    names,
    lots.map((lot) => ({ lot })),
  ).map(({ unit, candidates }) => unit?.lot ?? candidates.map(({ lot }) => lot))

test.each([
  ['Plan A1.pdf', ['A1', 'A10', 'A11', '1'], 'A1'],
  ['lot_a-01.PNG', ['A1', 'A10', '1'], 'A1'],
  ['PlanLotA10.pdf', ['A1', 'A10'], 'A10'],
  ['Plan A1 (2).pdf', ['A1', '2'], 'A1'],
  ['2026-03-04 Bât A - A1 - T3 v2.pdf', ['A1', 'A3'], 'A1'],
  ['A1 bis.pdf', ['A1', 'A1bis'], 'A1bis'],
  ['A.1.01.jpeg', ['A1-01', 'A101', 'A1'], 'A1-01'],
  ['007.pdf', ['7', '007', '70'], '007'],
  ['007.pdf', ['7', '70'], '7'],
  ['Lot n°7.pdf', ['007'], '007'],
  ['Erdre 101.pdf', ['101'], '101'],
])('%s among %j goes to %s', (name, lots, lot) => {
  expect(match([name], lots)).toEqual([lot])
})

test.each([
  ['Plan A1.pdf', ['A10', 'A11', 'BA1', '1'], []],
  ['A1b.pdf', ['A1'], []],
  ['_.pdf', ['-'], []],
  ['A1 et A2.pdf', ['A1', 'A2'], ['A1', 'A2']],
  ['07.pdf', ['7', '007'], ['7', '007']],
  ['A1 bis.pdf', ['A1'], ['A1']],
  ['Plan B-101.pdf', ['101'], ['101']],
  ['Plan étage 2.pdf', ['2'], ['2']],
])('%s among %j is asked about', (name, lots, candidates) => {
  expect(match([name], lots)).toEqual([candidates])
})

test('two files for one lot are both asked about', () => {
  expect(match(['A1.pdf', 'a-1.png', 'A2.pdf'], ['A1', 'A2'])).toEqual([['A1'], ['A1'], 'A2'])
})

test('a file named after a lot goes to it, and to no other when that lot is missing', async () => {
  const lot = fc
    .tuple(fc.constantFrom('', 'A', 'B', 'AB'), fc.integer({ min: 1, max: 120 }))
    .map((parts) => parts.join(''))
  const pattern = fc.constantFrom('#.pdf', 'Plan #.pdf', 'lot_#_T3.png', 'PLAN-# v2.jpg')
  await fc.assert(
    fc.property(fc.uniqueArray(lot, { minLength: 30, maxLength: 60 }), pattern, ([own, ...others], form) => {
      const names = [form.replace('#', own)]
      expect(match(names, [...others, own])).toEqual([own])
      expect(match(names, others)).toEqual([[]])
    }),
    { seed: 6 },
  )
})
