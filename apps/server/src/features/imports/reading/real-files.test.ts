import { expect, test } from 'vitest'
import writeWorkbook from 'write-excel-file/node'
import { contactTable } from './contact-lines.ts'
import { gridTable } from './grid-lines.ts'
import { readTable } from './read-table.ts'

const read = (content, kind = gridTable(), columns?) =>
  readTable({ content: Buffer.from(content), today: '2027-01-07', columns }, kind)

async function valuesOf(...given) {
  const { lines, errors } = await read(...given)
  expect(errors).toEqual([])
  return lines.map(({ values }) => values)
}

test('a building is read from a row or a cell that says more than its letter', async () => {
  const lines = await valuesOf(
    [
      'Lot;Prix;Bât',
      'Bâtiment A',
      'RDC',
      '1;200000',
      'Bâtiment B - Les Tilleuls',
      'R+1',
      '2;200000',
      'BÂTIMENT C (2028)',
      'Parkings',
      '3;200000',
      'Bâtiment livré en mars',
      '4;200000',
      'Bâtiment Les Ormes',
      '5;200000',
      '6;200000;Bât. D',
    ].join('\n'),
  )
  expect(lines.map(({ unit }) => unit.building)).toEqual(['A', 'B', 'C', 'C', 'Les Ormes', 'D'])
})

test.each([
  ['statuses under an unknown heading', 'Lot;Prix;Situation\nA1;200000;Vendu', { status: 'sold' }],
  ['other words under it', 'Lot;Prix;Situation\nA1;200000;Sur jardin', { status: undefined }],
  [
    'a rate in the price’s heading',
    'Lot;Prix TTC TVA 5,5 %\nA1;190 000',
    { unit: { price: 190_000_00, vatRate: 5.5 } },
  ],
  [
    'VAT as an amount',
    'Lot;Prix HT;TVA;Prix TTC\nA1;200 000;40 000;240 000',
    { unit: { price: 240_000_00 } },
  ],
  [
    'a title that says before VAT',
    'Grille de prix HT\nLot;Prix;TVA\nA1;200 000;20',
    { unit: { price: 240_000_00 } },
  ],
  ['a house with a number of rooms', 'Lot;Nature;Typologie\nM1;Maison;T4', { unit: { type: 'house' } }],
  ['a total named after its figures', 'Surface;Prix;Lot\n44;200000;A1\n44;200000;TOTAL', { lot: 'A1' }],
  ['a flat with one', 'Lot;Nature;Typologie\nA1;Appartement;T4', { unit: { type: 'T4' } }],
])('a grid is read with %s', async (_, content, expected) => {
  expect(await valuesOf(content)).toMatchObject([expected])
})

test('prices that a title says are before VAT are refused without a rate', async () => {
  expect((await read('Prix hors taxes\nLot;Prix\nA1;200 000')).errors).toMatchObject([
    { code: 'vat_rate_missing' },
  ])
})

test('once the lot is matched by hand, a sheet without it is left out', async () => {
  const workbook = await writeWorkbook([
    {
      sheet: 'Grille',
      data: [
        ['Repère', 'Prix'],
        ['A1', 200_000],
      ],
    },
    { sheet: 'Notes', data: [['Sujet'], ['Notaire']] },
  ]).toBuffer()
  expect(await read(workbook, gridTable(), ['lot', 'price', '-'])).toMatchObject({
    lines: [{ values: { lot: 'A1' } }],
    errors: [],
    ignored: [{ sheet: 'Notes' }],
  })
})

test.each([
  [
    'Outlook',
    'First Name,Last Name,Mobile Phone,E-mail Address,Birthday,Home City\nAnne,Roux,0639980003,a@example.com,0/0/00,Nantes',
  ],
  [
    'Gmail',
    'First Name,Last Name,Birthday,E-mail 1 - Value,Phone 1 - Value,Address 1 - City\nAnne,Roux,--04-12,a@example.com ::: b@example.com,0639980003 ::: 0639980004,Nantes',
  ],
])('contacts are read from a CSV of %s', async (_, content) => {
  expect(await valuesOf(content, contactTable)).toEqual([
    { firstName: 'Anne', lastName: 'Roux', email: 'a@example.com', phone: '+33639980003', city: 'Nantes' },
  ])
})
