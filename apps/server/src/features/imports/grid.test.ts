import { strToU8, zipSync } from 'fflate'
import { expect, test } from 'vitest'
import writeWorkbook from 'write-excel-file/node'
import { listenAs } from '../../../test/channel.ts'
import { file } from '../../../test/client.ts'
import { brokenInvariants } from '../../../test/invariants.ts'
import { addContact, newOrganization } from '../../../test/organization.ts'
import { moveSale, optionOn, refusal } from '../../../test/sales-office.ts'
import { pdfSaying, sample } from '../../../test/samples.ts'
import { clock, testServer } from '../../../test/server.ts'

async function emptyProject() {
  const organization = await newOrganization()
  const { admin } = organization
  const project = await organization.addProject()
  const request = (content, query = '') => [
    `/projects/${project.id}/units/import?${query}`,
    file('grid', content),
  ]
  const units = async () => (await admin.get(`/units?projectId=${project.id}`)).items
  return {
    ...organization,
    project,
    units,
    unit: async (lot) => admin.get(`/units/${(await units()).find((unit) => unit.lot === lot).id}`),
    load: (...given) => admin.post(...request(...given)),
    refused: (...given) => refusal(admin.try.post(...request(...given))),
    faults: async (...given) =>
      (await refusal(admin.try.post(...request(...given)))).errors.map(
        ({ line, column, code }) => `${line} ${column} ${code}`,
      ),
  }
}

const HEAD = 'Lot;Type;Étage;Surface;Prix'
const SIX_UNITS = [
  ['1E02', 'B', 'T5', 3, 104.8, 512_000_00, 'south'],
  ['007', 'B', 'T1', 1, 31, 168_500_00, 'east'],
  ['A01', 'A', 'studio', 0, 24.5, 139_000_00, 'north'],
  ['A02', 'A', 'T2', 0, 44.1, 214_000_00, 'south-east'],
  ['A11', 'A', 'T3', 1, 62.35, 287_450_10, 'south-west'],
  ['A21', 'A', 'T4', 2, 82, 377_000_00, 'west'],
]
const clean = sample('grid-clean.csv').toString()

test.each([
  ['grid-clean.csv'],
  ['grid-french-excel.csv'],
  ['grid-sheet-per-building.xlsx'],
  ['pasted cells', clean.replaceAll(',', '\t')],
  [
    'UTF-16 with a bare title',
    Buffer.from(`\uFEFFGrille, janvier\r\r${clean.replaceAll(',', ';').replace(/\r?\n/g, '\r')}`, 'utf16le'),
  ],
])(
  '%s gives the same six available units, and changes nothing the second time',
  async (name, content = sample(name)) => {
    const { load, units } = await emptyProject()
    expect(await load(content, 'dryRun=true')).toMatchObject({ created: 6, updated: 0, unchanged: 0 })
    expect(await units()).toEqual([])

    await load(content)
    const stock = await units()
    expect(
      stock.map((u) => [u.lot, u.building, u.type, u.floor, u.surfaceM2, u.price, u.orientation]),
    ).toEqual(SIX_UNITS)
    expect(new Set(stock.map(({ status }) => status))).toEqual(new Set(['available']))
    expect(await load(content)).toMatchObject({ created: 0, updated: 0, unchanged: 6 })
    expect(await units()).toEqual(stock)
  },
)

test('a grid with errors stores nothing, unless its bad lines are left out', async () => {
  const { load, faults, units } = await emptyProject()
  const content = sample('grid-with-errors.csv')
  expect(await faults(content)).toEqual(['3 Lot repeated', '4 Prix invalid', '5 Type invalid'])
  expect(await units()).toEqual([])
  expect(await load(content, 'skipInvalid=true')).toMatchObject({ created: 1, invalid: 3 })
})

test('running sales get their steps and real dates, with no notification, mail or contract', async () => {
  const { admin, load, faults, unit } = await emptyProject()
  const content = sample('grid-running-sales.csv')
  expect(await load(content)).toMatchObject({ created: 5, sales: 2 })

  const [c01, c02, c03, c04, c05] = await Promise.all(['C01', 'C02', 'C03', 'C04', 'C05'].map(unit))
  expect([c01, c02, c03, c04, c05].map(({ status }) => status)).toEqual([
    'available',
    'reserved',
    'sold',
    'withheld',
    'withheld',
  ])
  expect([c04.withheldReason, c05.withheldReason]).toEqual([
    'Réservé, sans acquéreur dans le fichier',
    'Bloqué',
  ])
  expect(await admin.get(`/sales/${c02.sale.id}`)).toMatchObject({
    step: 'signed',
    stepOn: '2026-03-04',
    buyers: [{ name: 'Hélène Exemple' }],
  })
  expect((await admin.get(`/sales/${c03.sale.id}`)).timeline.slice(2, 4)).toEqual([
    { step: 'signed', on: '2026-01-13' },
    { step: 'notaryDeed', on: '2026-06-02' },
  ])
  for (const path of ['/notifications', '/outbox', `/sales/${c02.sale.id}/documents`])
    expect((await admin.get(path)).total).toBe(0)
  expect(await refusal(admin.try.post('/options', optionOn(c04, await addContact(admin))))).toMatchObject({
    code: 'unit_withheld',
  })
  expect(await brokenInvariants((await testServer()).db, clock.now())).not.toContain(
    'a live sale holds each of its units, as its step says',
  )

  await moveSale(admin, c02.sale, 'notaryDeed', { confirm: true })
  expect(await load(content)).toMatchObject({ created: 0, updated: 0, unchanged: 5 })
  await moveSale(admin, c02.sale, 'cancelled', { reason: 'other', confirm: true })
  expect(await faults(content)).toEqual(['3 Statut sale_cancelled'])
})

test('a held unit is never freed, given to another buyer or repriced unasked', async () => {
  const { admin, load, faults, unit } = await emptyProject()
  await load(sample('grid-running-sales.csv'))
  await admin.post('/options', optionOn(await unit('C01'), await addContact(admin)))
  expect(await faults('Lot;Statut;Client;Prix\nC01;Libre;;\nC02;Réservé;Paul Roy;\nC03;;;299000')).toEqual([
    '2 Statut unit_held',
    '3 Statut unit_held',
    '4 Prix held_unit_repriced',
  ])
  const { updates } = await load('Lot;Prix\nC01;220 000 €', 'repriceHeld=true')
  expect(updates).toEqual([
    { sheet: null, line: 2, name: 'C01', changes: [{ field: 'price', from: 214_000_00, to: 220_000_00 }] },
  ])
  expect(await unit('C01')).toMatchObject({ price: 220_000_00, option: { price: 214_000_00 } })
})

test('an import that would no longer do what its preview showed is refused', async () => {
  const { admin, load, refused, unit } = await emptyProject()
  await load(clean)
  const { digest } = await load('Lot;Prix\nA01;140000', 'dryRun=true')
  await admin.patch(`/units/${(await unit('A01')).id}`, { price: 150_000_00 })
  expect(await refused('Lot;Prix\nA01;140000', `digest=${digest}`)).toMatchObject({ code: 'import_changed' })
})

test('an annex is sold with its home, and a buyer named alone is found among the contacts', async () => {
  const { admin, load, faults, unit } = await emptyProject()
  const grid = `${HEAD};Rattaché à;Acquéreur;Date résa\nP1;Box;-1;;15000;A1;;\nA1;T3;1;63;300000;;LEFÈVRE Hélène;4 mars 2026`
  expect(await faults(grid)).toEqual(['2 Rattaché à home_unknown', '3 email email_or_phone_required'])
  const contact = await addContact(admin)
  await load(grid)
  expect(await admin.get(`/sales/${(await unit('P1')).sale.id}`)).toMatchObject({
    lot: 'A1',
    price: 315_000_00,
    buyerContactIds: [contact.id],
  })
})

test.each([
  ['a surface with two readings', `${HEAD}\nA1;T3;1;62.350;300000`, '2 Surface number_ambiguous'],
  ['a price in thousands that does not say so', `${HEAD}\nA1;T3;1;62;377`, '2 Prix price_too_low'],
  ['a lot that Excel made a number', `${HEAD}\n1,00E+02;T3;1;62;300000`, '2 Lot changed_by_excel'],
  ['a quarter where the type should be', `${HEAD}\nA1;T4 2026;1;62;300000`, '2 Type invalid'],
  [
    'a price before VAT with no rate',
    'Lot;Type;Étage;Surface;Prix HT\nA1;T3;1;62;250000',
    '2 Prix HT vat_rate_missing',
  ],
  ['two prices with VAT', `${HEAD} TTC;Prix TTC\nA1;T3;1;62;300000;310000`, '1 price column_ambiguous'],
  ['an unquoted separator', 'lot,type,floor,surface,price\nA1,T3,1,62,5,300000', '2  too_many_cells'],
  ['an unclosed quote', `${HEAD}\nA1;"T3;1;62;300000\nA2;T3;1;62;300000`, '2  quote_unclosed'],
  ['no lot column', 'Porte;Type;Prix\nA1;T3;300000', '1 lot column_missing'],
  ['no price column', 'Lot;Type;Étage;Surface\nA1;T3;1;62', '2 price required'],
])('%s is named, never guessed', async (_, grid, fault) => {
  expect(await (await emptyProject()).faults(grid)).toEqual([fault])
})

test.each([
  [
    'prices before and with VAT',
    'Lot;Livraison;Type;Étage;Surface;Prix HT;Prix TTC\nA1;T4 2026;T3;1;62;250000;300000',
  ],
  ['a header on two rows', 'Lot;Type;Étage;Surface;Prix;\n;;;;HT;TTC\nA1;T3;1;62;250000;300000'],
  ['a price before VAT with its rate', 'Lot;Type;Étage;Surface;Prix HT;TVA\nA1;T3;1;62;250000;20 %'],
  ['a heading in thousands', `${HEAD} (K€);Prix/m²\nA1;T3;1;62;300;4839`],
  [
    'headings matched by hand',
    'Porte;Genre;Palier;Taille;Ancien;Montant\nA1;T3;1;62;1;300000',
    'columns=lot,type,floor,surfaceM2,-,price',
  ],
])('a grid with %s gives the price with VAT', async (_, grid, query = '') => {
  const { load, units } = await emptyProject()
  await load(grid, query)
  expect(await units()).toMatchObject([{ lot: 'A1', type: 'T3', price: 300_000_00 }])
})

test('dates that may be month first get a question', async () => {
  const { admin, load, faults } = await emptyProject()
  const grid = `${HEAD};Buyer;Phone;Date\nA1;T3;1;62;300000;Al Roy;0199001234;03/04/2026\nA2;T3;1;62;300000;Al Roy;;03/25/2026`
  expect(await faults(grid)).toEqual(['2 Date date_order_unclear', '3 Date date_order_unclear'])
  await load(grid, 'monthFirst=true')
  expect(new Set((await admin.get('/sales')).items.map(({ stepOn }) => stepOn))).toEqual(
    new Set(['2026-03-04', '2026-03-25']),
  )
})

test('a workbook’s own numbers and dates are read as they are, and its other sheets are listed as left out', async () => {
  const { admin, load, unit } = await emptyProject()
  const day = { value: new Date('2026-03-04'), format: 'dd/mm/yyyy' }
  const content = await writeWorkbook([
    {
      sheet: 'Synthèse',
      data: [
        ['Type', 'Prix'],
        ['T3', 1],
      ],
    },
    {
      sheet: 'Bât. C',
      data: [
        [...HEAD.split(';'), 'TVA', 'Client', 'Tél', 'Date'],
        [101, 3, 1, 62.356, 287_450.104, 0.055, 'Al Roy', 199_001_234, day],
      ],
    },
  ]).toBuffer()
  expect((await load(content)).ignored).toMatchObject([{ sheet: 'Synthèse' }])
  const imported = await unit('101')
  expect(imported).toMatchObject({
    building: 'C',
    type: 'T3',
    surfaceM2: 62.36,
    price: 287_450_10,
    vatRate: 5.5,
  })
  expect(await admin.get(`/sales/${imported.sale.id}`)).toMatchObject({
    stepOn: '2026-03-04',
    buyers: [{ phone: '+33199001234' }],
  })
})

test('what is no grid, or is past a limit, is refused with its cause', async () => {
  const { refused } = await emptyProject()
  const oldExcel = Buffer.concat([Buffer.from('d0cf11e0a1b11ae1', 'hex'), Buffer.alloc(600)])
  const cases = [
    [oldExcel, { reason: 'oldExcel' }],
    [await pdfSaying('Grid'), { reason: 'otherFormat' }],
    [sample('grid-sheet-per-building.xlsx').subarray(0, 2000), { reason: 'damaged' }],
    [HEAD, { reason: 'empty' }],
    [HEAD + '\nA;T3'.repeat(50_001), { code: 'too_many_rows', status: 413 }],
    [
      zipSync({ 'a.xml': strToU8(' '.repeat(101 * 1024 * 1024)) }, { level: 1 }),
      { code: 'unpacked_too_large' },
    ],
  ]
  for (const [content, problem] of cases) expect(await refused(content)).toMatchObject(problem)
})

test('the importer’s screen hears the progress, and the others’ that the stock has changed', async () => {
  const { admin, addUser, load } = await emptyProject()
  const [own, other] = [await listenAs(admin), await listenAs(await addUser('staff'))]
  await load([HEAD, ...Array.from({ length: 700 }, (_, n) => `A${n};T3;1;62;300000`)].join('\n'))
  expect((await own.settled()).filter(({ event }) => event === 'progress').map(({ share }) => share)).toEqual(
    [0.5, 1],
  )
  expect(await other.settled()).toEqual([{ event: 'changed', subject: 'stock' }])
})

test('a reservation date keeps a unit off the market, and a parking priced in thousands is refused', async () => {
  const { load, unit, faults } = await emptyProject()
  await load(`${HEAD};Date résa\nA1;T2;1;44;200000;04/03/2026`)
  expect(await unit('A1')).toMatchObject({
    status: 'withheld',
    withheldReason: expect.stringMatching(/^R[eé]serv/),
  })
  expect(await faults(`${HEAD}\nP1;Parking;-1;;15\nP2;Parking;-1;;1`)).toEqual(['2 Prix price_too_low'])
})

test.each([
  ['Vendu', 'x', 'non'],
  ['Disponible', 'non', 'oui'],
  ['Réservé par', 'Cabinet Blanc', '-'],
  ['Date de vente', '04/03/2026', ''],
  ['Date acte', '04/03/2026', '04/03/2099'],
  ['Observations', 'Vendu à M. Roux', 'Vendu avec sa cuisine'],
])('a unit that “%s” shows to be taken does not go on sale', async (heading, taken, free) => {
  const { faults } = await emptyProject()
  const grid = `${HEAD};${heading}\nA1;T2;1;44;214000;${taken}\nA2;T2;1;44;214000;${free}`
  expect(await faults(grid)).toEqual(['2 status seems_taken'])
})

test('units under a title that says sold need a status, unless they are already off the market', async () => {
  const { faults, load, project, addUnit } = await emptyProject()
  const grid = `${HEAD}\nLOTS VENDUS\nA1;T3;1;63;300000\nDisponibles\nA2;T3;1;63;300000`
  expect(await faults(grid)).toEqual(['3 status seems_taken'])
  await addUnit(project, { lot: 'A1', withheld: true })
  expect(await load(grid)).toMatchObject({ created: 1, unchanged: 1 })
})

test('a sold parking is attached to a sold home, but not to one that is for sale', async () => {
  const { faults } = await emptyProject()
  const lines = [
    `${HEAD};Statut;Rattaché à;Acquéreur;Mail;Date`,
    'A1;T2;1;44;214000;Libre',
    'P1;Parking;-1;;15000;Vendu;A1',
    'A2;T2;1;44;214000;Vendu;;Anne Roux;anne@example.com;04/03/2026',
    'P2;Parking;-1;;15000;Vendu;A2',
  ]
  expect(await faults(lines.join('\n'))).toEqual(['3 Statut seems_taken'])
})

test('a price a thousand times too low or too high is refused', async () => {
  const { faults } = await emptyProject()
  expect(await faults(`${HEAD}\nA1;T5;1;144;1 214`)).toEqual(['2 Prix price_too_low'])
  expect(await faults(`${HEAD} K€\nA1;T5;1;144;1 214\nA2;T2;1;44;214 000`)).toEqual([
    '3 Prix K€ out_of_range',
  ])
})
