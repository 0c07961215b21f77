import { expect, test } from 'vitest'
import { arrangeUnits } from './arrange-units.ts'

const unit = (lot, type, building, floor) => ({ lot, type, building, floor })
const drawn = (units) =>
  arrangeUnits(units).map(({ kind, building, levels }) => [
    building ?? kind,
    ...levels.map((level) => `${level.floor}: ${level.units.map(({ lot }) => lot).join(' ')}`),
  ])

test('floors run from the top down, and units keep their order on a floor', () => {
  const units = [
    unit('01', 'T2', 'A', 0),
    unit('21', 'T3', 'A', 2),
    unit('22', 'T2', 'A', 2),
    unit('101', 'T5', 'A', 10),
  ]
  expect(drawn(units)).toEqual([['A', '10: 101', '2: 21 22', '0: 01']])
})

test('buildings sort naturally, and their case does not split them', () => {
  const units = [unit('1', 'T2', 'B10', 1), unit('2', 'T2', 'B2', 1), unit('3', 'T2', 'b2', 1)]
  expect(drawn(units)).toEqual([
    ['B2', '1: 2 3'],
    ['B10', '1: 1'],
  ])
})

test('houses and annexes come last, whatever their building and floor', () => {
  const units = [
    unit('C1', 'cellar', 'A', -1),
    unit('M1', 'house', 'A', 0),
    unit('P1', 'parking', null, null),
    unit('11', 'studio', null, 1),
  ]
  expect(drawn(units)).toEqual([
    ['building', '1: 11'],
    ['houses', 'null: M1'],
    ['annexes', 'null: C1 P1'],
  ])
})
