import { expect, test } from 'vitest'
import { newSalesOffice, optionOn, refusal } from '../../../test/sales-office.ts'

test('prices rise together, rounded, once, and each keeps its history', async () => {
  const { admin, project, unit, addUnit, addParking } = await newSalesOffice()
  const units = [unit, await addUnit(project, { price: 187_450_10 }), await addParking({ price: 0 })]
  const change = {
    unitIds: units.map(({ id }) => id),
    by: 'percent',
    value: 2.5,
    roundTo: 500_00,
    expectedTotal: 487_450_10,
  }
  await admin.post('/units/prices', change)
  expect(await refusal(admin.try.post('/units/prices', change))).toMatchObject({ code: 'stale_version' })
  expect((await admin.get('/units')).items.map(({ price }) => price)).toEqual([307_500_00, 192_000_00, 0])
  expect((await admin.get(`/units/${unit.id}`)).history).toMatchObject([
    { kind: 'priceChanged', fromPrice: 300_000_00, toPrice: 307_500_00 },
  ])
})

test('nothing changes if one unit is held, or would lose its price', async () => {
  const { admin, staff, unit, contact, addParking } = await newSalesOffice()
  const unitIds = [unit.id, (await addParking({ lot: 'P1' })).id]
  const lower = () => refusal(admin.try.post('/units/prices', { unitIds, by: 'amount', value: -20_000_00 }))
  expect(await lower()).toMatchObject({ code: 'prices_out_of_range', lots: ['P1'] })
  await staff.post('/options', optionOn(unit, contact))
  expect(await lower()).toMatchObject({ code: 'units_held', lots: ['A1'] })
  expect(await refusal(admin.try.post('/units/withholding', { unitIds, withheld: true }))).toMatchObject({
    code: 'units_held',
  })
  expect((await admin.get('/units')).items).toMatchObject([
    { price: 300_000_00 },
    { price: 15_000_00, status: 'available' },
  ])
})

test('withholding takes a reason and the home’s annexes with it, and releasing undoes both', async () => {
  const { admin, unit, addParking, statusOf } = await newSalesOffice()
  const parking = await addParking({ homeId: unit.id })
  await admin.post('/units/withholding', { unitIds: [unit.id], withheld: true, reason: 'Témoin' })
  expect([await statusOf(parking), (await admin.get(`/units/${unit.id}`)).withheldReason]).toEqual([
    'withheld',
    'Témoin',
  ])
  expect(
    await refusal(admin.try.post('/units/withholding', { unitIds: [parking.id], withheld: false })),
  ).toMatchObject({ code: 'unit_attached_to_home' })
  await admin.post('/units/withholding', { unitIds: [unit.id], withheld: false })
  expect([await statusOf(parking), (await admin.get(`/units/${unit.id}`)).withheldReason]).toEqual([
    'available',
    null,
  ])
})
