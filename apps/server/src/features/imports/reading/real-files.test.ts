import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate'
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

test('a merged cell counts for each of its rows, unless it is a price or a surface', async () => {
  const merged = (value, rowSpan) => ({ value, rowSpan })
  const workbook = await writeWorkbook([
    { sheet: 'Notes', data: [['Sujet'], ['Notaire']] },
    {
      sheet: 'Grille',
      data: [
        [null],
        [null, 'Bât', 'Étage', 'Lot', 'Prix', 'Statut'],
        [null, merged('A', 4), merged(0, 2), 'A1', merged(200_000, 2), merged('Vendu', 2)],
        [null, null, null, 'P1', null, null],
        [null, null, null, null, 200_000, null],
        [null, null, 1, 'A2', 210_000, null],
        [null, null, 1, 'M1', 220_000, null],
      ],
    },
  ]).toBuffer()
  expect((await valuesOf(workbook)).map(({ unit, status }) => ({ ...unit, status }))).toEqual([
    { lot: 'A1', building: 'A', floor: 0, price: 200_000_00, status: 'sold' },
    { lot: 'P1', building: 'A', floor: 0, status: 'sold' },
    { lot: 'A2', building: 'A', floor: 1, price: 210_000_00 },
    { lot: 'M1', floor: 1, price: 220_000_00 },
  ])
})

test('a hidden sheet and a chart’s tab are left out', async () => {
  const sheets = Object.entries({ Graphique: 1, Ancienne: 190_000, Grille: 214_000 }).map(
    ([sheet, price]) => ({
      sheet,
      data: [
        ['Lot', 'Prix'],
        ['A1', price],
      ],
    }),
  )
  const parts = unzipSync(await writeWorkbook(sheets).toBuffer())
  const edit = (path, from, to) => (parts[path] = strToU8(strFromU8(parts[path]).replace(from, to)))
  edit('xl/workbook.xml', 'name="Ancienne"', '$& state="hidden"')
  edit('xl/_rels/workbook.xml.rels', 'relationships/worksheet', 'relationships/chartsheet')
  expect(await read(zipSync(parts))).toMatchObject({
    lines: [{ values: { unit: { price: 214_000_00 } } }],
    errors: [],
    ignored: [{ sheet: 'Ancienne' }],
  })
})

test('outdoor surfaces are added up, and a wrong one is named by its own column', async () => {
  const { lines, errors } = await read(
    'Lot;Balcon;Terrasse (m²);Jardin\nA1;4,1;12,2;-\nA2;;;80\nA3;;;-\nA4;3;;oui',
  )
  expect(lines.map(({ values }) => values.unit.outdoorM2)).toEqual([16.3, 80, undefined])
  expect(errors).toMatchObject([{ line: 5, column: 'Jardin', value: 'oui' }])
  expect(await valuesOf('Lot;Balcon;Surface balcon\nA1;1;6')).toMatchObject([{ unit: { outdoorM2: 6 } }])
})

test('a second table on a sheet is read by its own header, and a summary is left out', async () => {
  const rows = [
    'Lot;Surface;Terrasse',
    'A1;44;10',
    'Bâtiment B',
    'Lot;Terrasse;Surface',
    'B1;12;45',
    'Type;Surface;Terrasse',
    'T2;89;22',
  ]
  expect(await read(rows.join('\n'))).toMatchObject({
    lines: [
      { values: { unit: { surfaceM2: 44, outdoorM2: 10 } } },
      { sheet: null, line: 5, values: { unit: { building: 'B', surfaceM2: 45, outdoorM2: 12 } } },
    ],
    errors: [],
    ignored: [{ line: 6, text: 'Type · Surface · Terrasse' }],
  })
})

test('statuses are found in a column that is blank on the first sheet', async () => {
  const workbook = await writeWorkbook([
    {
      sheet: 'Bât A',
      data: [
        ['Lot', 'Prix', 'Situation'],
        ['A1', 200_000, null],
      ],
    },
    {
      sheet: 'Bât B',
      data: [
        ['Lot', 'Prix', 'Situation'],
        ['B1', 200_000, 'Vendu'],
      ],
    },
  ]).toBuffer()
  expect((await valuesOf(workbook)).map(({ status }) => status)).toEqual([undefined, 'sold'])
})

test.each([
  ['Nom Prénom', 'Le Goff Anne'],
  ['Prénom et nom', 'Anne Le Goff'],
  ['Contact', 'Le Goff, Anne'],
])('a name under “%s” is split in its order', async (heading, name) => {
  expect(await valuesOf(`${heading};Mail\n${name};a@example.com`, contactTable)).toMatchObject([
    { firstName: 'Anne', lastName: 'Le Goff' },
  ])
})

test('blank rows and the lines of a note do not count towards the limit', async () => {
  const rows = Array.from({ length: 600 }, (_, n) => `Roy;r${n}@example.com;"${'a\n'.repeat(100)}"\n`)
  expect(
    await valuesOf(`Nom;Mail;Notes\n${rows.join('')}${';;\n'.repeat(60_000)}`, contactTable),
  ).toHaveLength(600)
})

test('a contact whose values read like headings starts no table', async () => {
  const list =
    'Nom;Mail;Téléphone;Origine;Préférence\nRoy;r@example.com;;Mail;Téléphone\nRoux;x@example.com;;;'
  expect(await valuesOf(list, contactTable)).toHaveLength(2)
})
