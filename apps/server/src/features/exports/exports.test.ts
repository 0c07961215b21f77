import { strFromU8, unzipSync } from 'fflate'
import { readSheet } from 'read-excel-file/node'
import { expect, test } from 'vitest'
import { file } from '../../../test/client.ts'
import { addContact } from '../../../test/organization.ts'
import { moveSale, newSalesOffice } from '../../../test/sales-office.ts'
import { pagesOf, pdfSaying, png, sample } from '../../../test/samples.ts'

const FORMS = [
  'format=xlsx&language=fr',
  'format=xlsx&language=en',
  'format=csv&language=fr',
  'format=csv&language=en',
]

test.each(FORMS)('exported stock and contacts import back unchanged (%s)', async (form) => {
  const { admin, project, unit, addUnit, addParking, addProject, submit } = await newSalesOffice()
  await admin.post(`/projects/${project.id}/units/import`, file('grid', sample('grid-french-excel.csv')))
  await addParking({ homeId: unit.id, floor: -1, price: 0 })
  await addUnit(project, {
    lot: '=A1',
    type: 'house',
    floor: null,
    vatRate: 5.5,
    withheld: true,
    withheldReason: 'Témoin',
  })
  await submit()
  const grid = file('grid', await admin.get(`/units/export?${form}`))
  expect(await admin.post(`/projects/${project.id}/units/import`, grid)).toMatchObject({
    created: 0,
    updated: 0,
    unchanged: 9,
  })

  const copy = await addProject({ name: 'Copy' })
  await admin.post(`/projects/${copy.id}/units/import`, grid)
  const valuesIn = async ({ id }) =>
    (await admin.get(`/units?projectId=${id}`)).items.map((u) => [
      u.lot,
      u.building,
      u.type,
      u.floor,
      u.surfaceM2,
      u.orientation,
      u.price,
      u.vatRate,
      !u.homeId,
    ])
  expect(await valuesIn(copy)).toEqual(await valuesIn(project))

  await admin.post('/contacts/import', file('list', sample('contacts-french-excel.csv')))
  await addContact(admin, {
    phone: '+32 470 12 34 56',
    postcode: '1000',
    birthDate: '1985-03-04',
    maritalStatus: 'civilUnion',
  })
  const list = file('list', await admin.get(`/contacts/export?${form}`))
  expect(await admin.post('/contacts/import', list)).toMatchObject({ created: 0, updated: 0, unchanged: 6 })
})

test('the team’s export imports back without copying or changing a partner’s contacts', async () => {
  const { staff, addPartner } = await newSalesOffice()
  const partner = await addPartner()
  await addContact(partner, { city: 'Brest' })
  const { total } = await staff.get('/contacts')
  const list = (await staff.get('/contacts/export?format=csv&language=fr')).toString()
  const load = (content) => staff.post('/contacts/import?skipInvalid=true', file('list', content))
  expect(await load(list)).toMatchObject({ created: 0, updated: 0, unchanged: total })
  expect(await load(list.replace('Brest', 'Vannes'))).toMatchObject({
    created: 0,
    updated: 0,
    errors: [{ column: 'Ville', code: 'contact_of_partner' }],
  })
  // To another partner the name of an owner tells nothing.
  expect(await (await addPartner()).post('/contacts/import', file('list', list))).toMatchObject({
    created: total,
  })
})

test('a workbook holds real numbers and dates, follows the filters, and is logged', async () => {
  const { admin, staff, submit } = await newSalesOffice()
  await moveSale(admin, await submit({ discount: 1000_50 }), 'approved')
  const [headings, row] = await readSheet(await staff.get('/sales/export?language=en'))
  expect(Object.fromEntries(headings.map((heading, index) => [heading, row[index]]))).toMatchObject({
    Buyers: 'Hélène Lefèvre',
    'Net price': 298_999.5,
    'Before VAT': 249_166.25,
    'Approved on': new Date('2027-01-06'),
  })
  expect(await readSheet(await staff.get('/sales/export?step=signed'))).toHaveLength(1)
  expect((await admin.get('/audit?subject=data')).items).toMatchObject([
    { action: 'dataExported' },
    { byName: 'Sam Roux' },
  ])
})

test('no cell can run as a formula, and a CSV is as that language’s Excel reads it', async () => {
  const { admin } = await newSalesOffice()
  await addContact(admin, {
    firstName: '@A1',
    lastName: '=1+1',
    email: 'z@example.com',
    postcode: '01000',
    budget: 1300_50,
    city: 'x,=2',
  })
  const line = async (language) =>
    (await admin.get(`/contacts/export?format=csv&language=${language}`)).toString().split('\r\n')[1]
  expect(await line('fr')).toMatch(/^'=1\+1;'@A1;;z@example.com;;;01000\t;"x,=2";1300,50;.*;06\/01\/2027$/)
  expect(await line('en')).toMatch(/^'=1\+1,'@A1,.*,1300.50,.*,2027-01-06$/)
  const workbook = await admin.get('/contacts/export')
  expect((await readSheet(workbook))[1][0]).toBe('=1+1')
  expect(strFromU8(unzipSync(workbook)['xl/worksheets/sheet1.xml'])).not.toContain('<f')
})

test('the price list holds what is available, with each home’s annexes in its price', async () => {
  const { staff, project, addUnit, addParking, submit } = await newSalesOffice()
  await submit()
  await addUnit(project, { lot: 'HIDDEN', withheld: true })
  await addParking({ lot: 'P1', homeId: (await addUnit(project, { lot: 'B|*2*', building: 'B' })).id })
  const [page] = await pagesOf(await staff.get(`/projects/${project.id}/price-list`))
  expect(page).toContain(
    'Bâtiment B Lot Type Étage Comprend Surface Prix TTC B|*2* T3 1 Parking P1 63 m² 315 000 €',
  )
  expect(page).not.toMatch(/A1|HIDDEN/)
})

test('a unit’s sheet is one page with its plan, and names no buyer', async () => {
  const { admin, unit, submit } = await newSalesOffice()
  await submit()
  const sheetWith = async (plan) => {
    await admin.post(`/units/${unit.id}/plan`, file('plan', plan))
    return admin.get(`/units/${unit.id}/sheet?language=en`)
  }
  expect((await sheetWith(png())).toString('latin1')).toContain('/Subtype /Image')
  const pages = await pagesOf(await sheetWith(await pdfSaying('Living room')))
  expect(pages).toEqual([expect.stringMatching(/^Lot A1 .*€300,000.*Living room/)])
  expect(pages[0]).not.toContain('Lefèvre')
})

test('each page of a long price list has its building and its headings', async () => {
  const { staff, addProject, addUnit } = await newSalesOffice()
  const project = await addProject()
  for (let lot = 1; lot <= 40; lot++) await addUnit(project, { lot: `B${lot}`, building: 'B' })
  const pages = await pagesOf(await staff.get(`/projects/${project.id}/price-list?language=en`))
  const headed = expect.stringContaining('Building B Lot Type Floor Surface Price B')
  expect(pages).toEqual([headed, headed])
  expect(pages.join(' ').match(/€300,000/g)).toHaveLength(40)
})

test.each([4, 30])('a sheet stays one page with the longest names and %i annexes', async (count) => {
  const { staff, addProject, addUnit } = await newSalesOffice()
  const project = await addProject({ name: 'W'.repeat(120), city: 'W'.repeat(120) })
  const home = await addUnit(project, {
    lot: 'W'.repeat(30),
    building: 'W'.repeat(40),
    orientation: 'W'.repeat(40),
    outdoorM2: 9,
  })
  for (let rank = 0; rank < count; rank++)
    await addUnit(project, {
      lot: String(rank).padEnd(30, 'W'),
      type: 'parking',
      price: 1000_00,
      homeId: home.id,
    })
  const pages = await pagesOf(await staff.get(`/units/${home.id}/sheet?language=en`))
  expect(pages).toEqual([expect.stringContaining(`Total price with VAT: €${300 + count},000`)])
})
