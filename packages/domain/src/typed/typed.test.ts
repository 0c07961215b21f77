import * as fc from 'fast-check'
import { expect, test } from 'vitest'
import { addToDay } from '../calendar.ts'
import { formats } from '../format.ts'
import { parseCents } from '../money.ts'
import { parseDay } from './days.ts'
import { parseDecimal, parseFloor } from './numbers.ts'
import { splitName } from './people.ts'
import { parseCompassPoint, parseUnitStatus, parseUnitType } from './stock.ts'

const SEEDED = { seed: 6, numRuns: 300 }
const today = '2027-01-06'
const day = (text) => parseDay(text, { today })
const expectAll = (parse, spellings, value) =>
  expect(spellings.map((text) => [text, parse(text)])).toEqual(spellings.map((text) => [text, value]))

test('a surface reads the same however it is written', async () => {
  await fc.assert(
    fc.property(fc.integer({ min: 0, max: 99_999 }), (hundredths) => {
      const value = hundredths / 100
      expectAll(
        parseDecimal,
        [formats.fr.area(value), formats.en.area(value), `${value}m2`, value.toFixed(12)],
        value,
      )
    }),
    SEEDED,
  )
})

test('an amount in thousands is exact', async () => {
  await fc.assert(
    fc.property(fc.integer({ min: 1, max: 99_999 }), (tens) => {
      const thousands = tens / 100
      expectAll(parseCents, [`${formats.fr.number(thousands)} K€`, `€${thousands}k`], tens * 1000)
    }),
    SEEDED,
  )
})

test('a day reads the same however it is written', async () => {
  await fc.assert(
    fc.property(fc.integer({ min: 12_000, max: 46_000 }), (serial) => {
      const iso = addToDay('1899-12-30', { days: serial })
      const [y, m, d] = iso.split('-')
      const short = (locale) =>
        new Date(iso).toLocaleDateString(locale, { dateStyle: 'medium', timeZone: 'UTC' })
      const words = [formats.fr.longDay(iso), formats.en.longDay(iso), short('fr'), short('en-US')]
      expectAll(
        day,
        [
          iso,
          `${iso}T00:00:00`,
          `${d}/${m}/${y}`,
          `${Number(d)}.${Number(m)}.${y.slice(2)}`,
          `${d}-${m}-${y} 14:30`,
          `${serial}`,
          ...words,
        ],
        iso,
      )
      expect(parseDay(`${m}/${d}/${y}`, { today, monthFirst: true })).toBe(iso)
    }),
    SEEDED,
  )
})

test('floors and types read the same however they are written', async () => {
  await fc.assert(
    fc.property(fc.integer({ min: 2, max: 6 }), (n) => {
      expectAll(
        parseFloor,
        [`${n}`, `R+${n}`, `${n}e`, `${n}ème étage`, `Étage ${n}`, `${n}th floor`, `${n}.0`],
        n,
      )
      expectAll(parseFloor, [`-${n}`, `R-${n}`, `Sous-sol ${n}`, `SS${n}`], -n)
      expectAll(
        parseUnitType,
        [`T${n}`, `f ${n}`, `${n}P`, `${n} pièces`, `T${n} bis`, `T${n} duplex`],
        `T${n}`,
      )
    }),
    SEEDED,
  )
})

test('no text makes a parser throw, or give what is not a value', async () => {
  await fc.assert(
    fc.property(
      fc.oneof(fc.string({ unit: 'grapheme' }), fc.stringMatching(/^[\d/ ,.e+-]{0,12}$/)),
      (text) => {
        for (const parse of [parseCents, parseDecimal, parseFloor, parseUnitType, parseUnitStatus, day])
          expect([undefined, Number.NaN]).not.toContain(parse(text))
      },
    ),
    SEEDED,
  )
})

test('what has two readings, or none, is not read', () => {
  expectAll(parseDecimal, ['62.350', '1,200', '44 + 8', ''], null)
  expectAll(parseCents, ['1,250 K€', 'NC', '-5'], null)
  expectAll(parseFloor, ['1-2', '1,5', '2/3', 'haut'], null)
  expectAll(parseUnitType, ['T4 2026', 'T2/T3', 'T7', '2 chambres', 'Local'], null)
  expectAll(day, ['31/02/2026', '03/25/2026', 'T4 2026', '2026'], null)
})

test('two numbers in one cell are never read as one', async () => {
  await fc.assert(
    fc.property(fc.nat(99), fc.nat(99), (a, b) => {
      expectAll(parseFloor, [`${a}+${b}`, `${a} + ${b}`, `R+${a}+${b}`, `${a} ${b}`, `${a}\n${b}`], null)
      expectAll(parseDecimal, [`${a} ${b}`, `${a}m²${b}`, `${a},5 ${b}`, `${a}\n${b + 100}`], null)
    }),
    SEEDED,
  )
  expectAll(parseDecimal, ['1 200,5 m²', '1\u202F200.5 m2'], 1200.5)
})

test('words are read in both languages', () => {
  expectAll(parseFloor, ['RDC', 'R.d.C.', 'Rez-de-chaussée', 'Ground floor', '0'], 0)
  expectAll(parseCompassPoint, ['SO', 'S-W', 'Sud Ouest', 'southwest'], 'south-west')
  expectAll(splitName, ['Hélène LE GOFF', 'Mme LE GOFF Hélène'], { firstName: 'Hélène', lastName: 'LE GOFF' })
  expectAll(splitName, ['M. et Mme Roy'], { lastName: 'Roy' })
})
