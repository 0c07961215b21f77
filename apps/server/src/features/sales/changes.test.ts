import { unzipSync } from 'fflate'
import { expect, test } from 'vitest'
import { file } from '../../../test/client.ts'
import { acceptInvitation, addContact } from '../../../test/organization.ts'
import { optionOn, refusal, signedSale } from '../../../test/sales-office.ts'
import { png } from '../../../test/samples.ts'

test('a swap keeps the sale, its buyers, deposit, papers and chosen parking, and frees the old home', async () => {
  const { staff, buyer, project, unit, sale, path, addUnit, addParking, statusOf } = await signedSale()
  const [home, parking] = [await addUnit(project, { price: 320_000_00 }), await addParking()]
  await buyer.post(`${path}/uploads`, file('id.png', png()))
  await staff.post(`${path}/changes`, { annexUnitIds: [parking.id] })
  const swapped = await staff.post(`${path}/changes`, { unitId: home.id })
  expect(swapped).toMatchObject({
    step: 'signed',
    lot: 'A2',
    price: 335_000_00,
    deposit: 10_000_00,
    buyerContactIds: sale.buyerContactIds,
  })
  expect(swapped.events.map(({ toStep }) => toStep)).not.toContain('cancelled')
  expect(await Promise.all([unit, home, parking].map(statusOf))).toEqual([
    'available',
    'reserved',
    'reserved',
  ])
  expect((await buyer.get(`${path}/documents`)).total).toBe(2)
})

test('a swap and an option race for one unit, and the loser loses nothing', async () => {
  const { admin, staff, project, unit, contact, path, addUnit, statusOf } = await signedSale()
  const home = await addUnit(project)
  const [swap, option] = await Promise.all([
    staff.try.post(`${path}/changes`, { unitId: home.id }),
    admin.try.post('/options', optionOn(home, contact)),
  ])
  expect([swap.body.code, option.body.code, await statusOf(unit)]).toEqual(
    swap.status === 200
      ? [undefined, 'unit_just_taken', 'available']
      : ['unit_just_taken', undefined, 'reserved'],
  )
})

test('a reduced VAT rate keeps the amount before VAT', async () => {
  const { admin, staff, project, path, addUnit } = await signedSale({}, { deposit: 0 })
  await staff.post(`${path}/changes`, { unitId: (await addUnit(project, { price: 216_000_00 })).id })
  expect(await staff.post(`${path}/changes`, { vatRate: 5.5 })).toMatchObject({
    netPrice: 189_900_00,
    loanAmount: 189_900_00,
    lines: [{ vatRate: 5.5 }],
  })
  expect(await refusal(staff.try.post(`${path}/changes`, { discount: 20_000_00 }))).toMatchObject({
    code: 'discount_needs_approval',
  })
  await admin.post(`${path}/changes`, { discount: 20_000_00 })
  expect(await staff.post(`${path}/changes`, { financing: 'cash' })).toMatchObject({
    discount: 20_000_00,
    loanAmount: null,
    nextStep: 'notaryDeed',
  })
})

test('no amendment is written with a deposit that the new price makes unlawful', async () => {
  const { staff, project, path, addUnit } = await signedSale()
  await staff.post(`${path}/changes`, { unitId: (await addUnit(project, { price: 150_000_00 })).id })
  expect(await refusal(staff.try.post(`${path}/letters`, { purpose: 'amendment' }))).toMatchObject({
    code: 'deposit_over_legal_cap',
    max: 7500_00,
  })
})

test('a replaced buyer loses the sale, and their successor sees none of their papers', async () => {
  const { staff, buyer, spouse, path } = await signedSale()
  await buyer.post(`${path}/uploads`, file('id.png', png()))
  const newcomer = await addContact(staff, { firstName: 'Zoé', lastName: 'Roy' })
  const changed = await staff.post(`${path}/changes`, { buyerContactIds: [newcomer.id, spouse.id] })
  expect((await buyer.try.get(path)).status).toBe(404)
  expect(
    (await (await acceptInvitation(changed.buyers[0].invitationCode)).get(`${path}/documents`)).items,
  ).toEqual([])
})

test('a deposit cannot be raised over its cap, nor rewritten once it is in hand', async () => {
  const { staff, path, record } = await signedSale()
  const change = (deposit) => staff.post(`${path}/changes`, { deposit })
  await expect(change(15_000_01)).rejects.toThrow('deposit_over_legal_cap')
  await record({ depositReceivedOn: '2027-01-06' })
  for (const deposit of [0, 15_000_00])
    await expect(change(deposit)).rejects.toThrow('deposit_already_received')
  await record({ depositReceivedOn: null })
  expect((await change(15_000_00)).deposit).toBe(15_000_00)
})

test('a reduced VAT rate follows the buyers to another home and to a parking', async () => {
  const { staff, project, path, addUnit, addParking } = await signedSale()
  const [home, parking] = [
    await addUnit(project, { price: 216_000_00 }),
    await addParking({ price: 12_000_00 }),
  ]
  await staff.post(`${path}/changes`, { vatRate: 5.5 })
  await staff.post(`${path}/changes`, { unitId: home.id })
  expect((await staff.post(`${path}/changes`, { annexUnitIds: [parking.id] })).lines).toMatchObject([
    { price: 189_900_00, vatRate: 5.5 },
    { price: 10_550_00, vatRate: 5.5 },
  ])
})

test('when a buyer leaves, the other still owes their papers, and the notary gets none of the leaver’s', async () => {
  const { admin, staff, buyer, project, spouse, path } = await signedSale()
  await admin.patch(`/projects/${project.id}`, { papers: [{ name: 'Passport', of: 'eachBuyer' }] })
  await staff.post(`${path}/changes`, { financing: 'cash' })
  const requested = async () =>
    (await staff.get(`${path}/documents`)).items.filter(({ status }) => status === 'requested')
  const hers = (await requested()).find(({ name }) => name.includes('Hélène'))
  await buyer.post(`/documents/${hers.id}/file`, file('id.png', png()))

  await staff.post(`${path}/changes`, { buyerContactIds: [spouse.id] })
  expect(await requested()).toMatchObject([{ name: 'Passport · Marc Lefèvre' }])
  expect(Object.keys(unzipSync(await staff.get(`${path}/notary-file`)))).toEqual([
    'Synthèse.pdf',
    'Documents/01 Contrat de réservation.pdf',
  ])
})
