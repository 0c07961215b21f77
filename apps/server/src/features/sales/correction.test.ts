import { expect, test } from 'vitest'
import { addContact, reservation } from '../../../test/organization.ts'
import { inboxEvents, moveSale, newSalesOffice, optionOn, refusal } from '../../../test/sales-office.ts'
import { clock, testServer } from '../../../test/server.ts'

test('a sale that was sent back is corrected: lots, buyers, a revision and a new contract', async () => {
  const { admin, staff, unit, contact, addParking, submit, statusOf } = await newSalesOffice()
  const [dropped, added] = [await addParking(), await addParking({ price: 20_000_00 })]
  const spouse = await addContact(staff, { firstName: 'Marc' })
  const { id } = await submit({ annexUnitIds: [dropped.id] })
  await admin.patch(`/units/${unit.id}`, { price: 320_000_00 })
  const sentBack = await admin.post(`/sales/${id}/send-back`, { note: 'Add the spouse' })
  expect(sentBack).toMatchObject({
    step: 'submitted',
    needsCorrection: true,
    correctionNote: 'Add the spouse',
  })
  expect(await staff.get(`/units/${unit.id}/quote?saleId=${id}`)).toMatchObject({
    lines: [{ price: 300_000_00 }],
    freeAnnexes: [{ unitId: dropped.id }, { unitId: added.id }],
  })

  clock.advance({ days: 1 })
  const changes = { buyerContactIds: [contact.id, spouse.id], annexUnitIds: [added.id] }
  expect(await staff.patch(`/sales/${id}`, { ...changes, version: sentBack.version })).toMatchObject({
    price: 320_000_00,
    lines: [{ price: 300_000_00 }, { unitId: added.id }],
    buyerContactIds: changes.buyerContactIds,
    plannedDeedOn: '2027-07-06',
    needsCorrection: false,
  })
  expect([await statusOf(dropped), await statusOf(added)]).toEqual(['available', 'optioned'])
  expect((await staff.get(`/sales/${id}/documents`)).items).toMatchObject([
    { version: 2, superseded: false },
    { version: 1, superseded: true },
  ])
  expect(await inboxEvents(staff)).toEqual(['saleSubmitted', 'saleSentBack', 'saleCorrected'])
  const { db } = await testServer()
  expect(
    await db
      .selectFrom('saleRevisions')
      .select(['effectiveOn', 'price'])
      .where('saleId', '=', id)
      .orderBy('at')
      .execute(),
  ).toEqual([
    { effectiveOn: '2027-01-06', price: 315_000_00 },
    { effectiveOn: '2027-01-07', price: 320_000_00 },
  ])
  expect((await staff.post('/sales', reservation(dropped, contact))).price).toBe(15_000_00)
})

test('a correction keeps what it does not name, and obeys the rules of a reservation', async () => {
  const { staff, unit, contact, addParking, submit } = await newSalesOffice()
  await staff.post('/options', optionOn(unit, contact))
  const { id, version } = await submit({
    annexUnitIds: [(await addParking()).id],
    financing: 'loan',
    loanAmount: 1,
  })
  const refused = async (fields) => (await refusal(staff.try.patch(`/sales/${id}`, fields))).code

  expect(await refused({ deposit: 15_750_01 })).toBe('deposit_over_legal_cap')
  expect(await refused({ buyerContactIds: [(await addContact(staff)).id] })).toBe('option_contact_not_buyer')
  expect(await staff.patch(`/sales/${id}`, { deposit: 15_750_00 })).toMatchObject({
    price: 315_000_00,
    loanAmount: 1,
  })
  expect(await refused({ deposit: 0, version })).toBe('stale_version')
  expect((await staff.patch(`/sales/${id}`, { financing: 'cash' })).loanAmount).toBeNull()
})

test('a sale that was sent back may still be approved, and is then closed to corrections', async () => {
  const { admin, staff, submit } = await newSalesOffice()
  const sale = await submit()
  const sendBack = () => admin.try.post(`/sales/${sale.id}/send-back`, { note: 'Check the deposit' })
  await sendBack()
  expect(await moveSale(admin, sale, 'approved')).toMatchObject({
    needsCorrection: false,
    correctionNote: null,
  })
  expect((await refusal(staff.try.patch(`/sales/${sale.id}`, { deposit: 1 }))).code).toBe('step_not_allowed')
  expect((await refusal(sendBack())).code).toBe('step_not_allowed')
})

async function generator(user, sale) {
  const [{ templateId }] = (await user.get(`/sales/${sale.id}/documents`)).items
  return (id = templateId) => user.try.post(`/sales/${sale.id}/documents`, { templateId: id })
}

test('a contract is generated again as a new version, and a cancelled sale gets notices only', async () => {
  const { admin, staff, submit } = await newSalesOffice()
  const sale = await submit()
  const generate = await generator(admin, sale)
  expect((await generate()).body).toMatchObject({ kind: 'contract', version: 2, audience: 'all' })
  expect(await inboxEvents(staff)).toContain('documentAdded')

  await moveSale(admin, sale, 'cancelled', { reason: 'withdrawal' })
  expect((await refusal(generate())).code).toBe('step_not_allowed')
  const notice = await admin.post('/templates', {
    name: 'Refund',
    kind: 'notice',
    body: '{{ buyer.lastName }}',
  })
  expect((await generate(notice.id)).body.kind).toBe('notice')
})

test('a new contract is checked against the deposit cap of the day it was submitted', async () => {
  const { admin, staff, submit } = await newSalesOffice({ legalRules: 'none' })
  const generate = await generator(staff, await submit({ deposit: 15_000_00, plannedDeedOn: '2028-01-07' }))
  await admin.patch('/organization', { legalRules: 'france' })
  clock.advance({ days: 5 })
  expect(await refusal(generate())).toMatchObject({ code: 'deposit_over_legal_cap', percent: 2 })
})
