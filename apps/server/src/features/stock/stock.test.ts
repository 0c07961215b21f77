import { expect, test } from 'vitest'
import { newOrganization } from '../../../test/organization.ts'
import { moveSale, newSalesOffice, optionOn, refusal } from '../../../test/sales-office.ts'
import { clock } from '../../../test/server.ts'

const lotsOf = ({ items }) => items.map(({ lot }) => lot)

test.each(['france', 'none'])(
  'acceptance check 1: a project with two units shows 2 available (%s)',
  async (legalRules) => {
    const { admin, addProject, addUnit } = await newOrganization({ legalRules })
    expect((await admin.get('/projects')).items).toEqual([])
    const project = await addProject()
    await addUnit(project)
    await addUnit(project)
    expect((await admin.get('/projects')).items).toMatchObject([
      { counts: { available: 2, optioned: 0, reserved: 0, sold: 0 } },
    ])
  },
)

test('counts are of homes: delivered is sold, withheld is apart, and a lapsed option is available', async () => {
  const { admin, staff, contact, project, addUnit, addParking, submit } = await newSalesOffice()
  await addParking()
  await addUnit(project, { withheld: true })
  await staff.post('/options', optionOn(await addUnit(project), contact))
  const sale = await submit()
  for (const step of ['approved', 'signed', 'notaryDeed', 'delivered'])
    await moveSale(admin, sale, step, { confirm: true })
  expect(await admin.get(`/projects/${project.id}`)).toMatchObject({
    counts: { available: 0, optioned: 1, reserved: 0, sold: 1 },
    withheldCount: 1,
  })
  clock.advance({ days: 7 })
  expect((await admin.get(`/projects/${project.id}`)).counts).toMatchObject({ available: 1, optioned: 0 })
})

test('the stock is filtered, and paged whole in every order', async () => {
  const { admin, addProject, addUnit } = await newOrganization()
  const project = await addProject()
  await addUnit(project, { lot: 'A10', type: 'T2', floor: 1, surfaceM2: 44.1, price: 200_000_00 })
  await addUnit(project, {
    lot: 'A2',
    type: 'T4',
    floor: 0,
    surfaceM2: 82,
    price: 400_000_00,
    withheld: true,
  })
  await addUnit(project, { lot: '007', type: 'house', floor: null, surfaceM2: 110, price: 400_000_00 })
  await addUnit(await addProject(), {
    lot: 'b_1',
    type: 'studio',
    floor: -1,
    surfaceM2: 9.5,
    price: 90_000_00,
  })
  const found = async (query) => lotsOf(await admin.get(`/units?${query}`))

  expect(await found(`projectId=${project.id}`)).toEqual(['007', 'A2', 'A10'])
  expect(await found('type=T2,T4&type=studio')).toEqual(['A2', 'A10', 'b_1'])
  expect(await found('floor=0')).toEqual(['A2'])
  expect(await found('minPrice=20000000&maxPrice=20000000')).toEqual(['A10'])
  expect(await found('status=withheld')).toEqual(['A2'])
  expect(await found('q=a1')).toEqual(['A10'])
  expect(await found('q=_')).toEqual(['b_1'])
  expect(await found('sort=type')).toEqual(['b_1', 'A10', 'A2', '007'])

  for (const query of ['lot', 'type', 'floor', 'surfaceM2', 'price'].flatMap((sort) => [
    `sort=${sort}`,
    `sort=${sort}&order=desc`,
  ])) {
    const first = await admin.get(`/units?${query}&limit=3`)
    const rest = await admin.get(`/units?${query}&limit=3&cursor=${first.nextCursor}`)
    expect([...lotsOf(first), ...lotsOf(rest)]).toEqual(await found(query))
    expect([first.total, rest.total, rest.nextCursor]).toEqual([4, 4, null])
  }
})

test('a lot number is unique in its project, ignoring case and outer spaces', async () => {
  const { project, addProject, addUnit } = await newSalesOffice()
  await expect(addUnit(project, { lot: ' a1 ' })).rejects.toThrow('lot_number_in_use')
  expect((await addUnit(project, { lot: 'A01' })).lot).toBe('A01')
  expect((await addUnit(await addProject(), { lot: 'A1' })).lot).toBe('A1')
})

test('an edit is checked once merged, logged, and refused when stale; status is no field', async () => {
  const { admin, unit } = await newSalesOffice()
  const edit = (fields) => admin.try.patch(`/units/${unit.id}`, fields)
  expect(await refusal(edit({ floor: null }))).toMatchObject({
    errors: [{ field: 'floor', code: 'required' }],
  })
  expect((await edit({ price: unit.price, status: 'sold' })).body).toMatchObject({
    status: 'available',
    version: 1,
    history: [],
  })
  const { body } = await edit({ price: 310_000_00, building: 'B', version: 1 })
  expect(body.history).toMatchObject([
    { kind: 'priceChanged', fromPrice: 300_000_00, toPrice: 310_000_00 },
    { kind: 'edited', fields: ['building'] },
  ])
  expect(await refusal(edit({ price: 1, version: 1 }))).toMatchObject({ code: 'stale_version' })
})

test('a unit with a history keeps its lot and type, and cannot be deleted', async () => {
  const { admin, staff, contact, unit, project, addUnit } = await newSalesOffice()
  const option = await staff.post('/options', optionOn(unit, contact))
  expect(await refusal(admin.try.patch(`/units/${unit.id}`, { withheld: true }))).toMatchObject({
    code: 'unit_held',
  })
  await staff.post(`/options/${option.id}/release`)
  for (const request of [
    admin.try.patch(`/units/${unit.id}`, { lot: 'B1' }),
    admin.try.patch(`/units/${unit.id}`, { type: 'T4' }),
    admin.try.delete(`/units/${unit.id}`),
  ]) {
    expect(await refusal(request)).toMatchObject({ code: 'unit_has_history' })
  }
  const untouched = await addUnit(project)
  await admin.delete(`/units/${untouched.id}`)
  expect((await admin.try.get(`/units/${untouched.id}`)).status).toBe(404)
})

test('an annex joins only a free home of its project, and is withheld with it', async () => {
  const { admin, staff, contact, unit, addParking, addProject, addUnit, statusOf } = await newSalesOffice()
  const [parking, another] = [await addParking({ homeId: unit.id }), await addParking()]
  const attach = ({ id }) => refusal(admin.try.patch(`/units/${another.id}`, { homeId: id }))
  expect(await attach(parking)).toMatchObject({ errors: [{ field: 'homeId' }] })
  expect(await attach(await addUnit(await addProject()))).toMatchObject({ errors: [{ field: 'homeId' }] })

  await admin.patch(`/units/${unit.id}`, { withheld: true })
  expect(await statusOf(parking)).toBe('withheld')
  await admin.patch(`/units/${unit.id}`, { withheld: false })
  await staff.post('/options', optionOn(unit, contact))
  expect(await attach(unit)).toMatchObject({ code: 'unit_held' })
  expect(await refusal(admin.try.patch(`/units/${parking.id}`, { homeId: null }))).toMatchObject({
    code: 'unit_held',
  })
})
