import { expect, test } from 'vitest'
import { addContact, reservation } from '../../../test/organization.ts'
import {
  inboxEvents,
  LEGAL_RULES,
  moveSale,
  newSalesOffice,
  optionOn,
  refusal,
} from '../../../test/sales-office.ts'

const discount = 40_000_00
const NEEDS_APPROVAL = { status: 422, code: 'discount_needs_approval' }

const ask = (user, unit, contact, amount = discount) =>
  user.post('/discount-requests', { ...optionOn(unit, contact), amount })
const decide = (admin, request, approved) =>
  admin.try.post(`/discount-requests/${request.id}/decision`, { approved })

test.each(LEGAL_RULES)(
  'acceptance check 7: €40,000 off €300,000 is blocked until an admin approves (%s)',
  async (legalRules) => {
    const { admin, staff, unit, contact, submit, statusOf } = await newSalesOffice({ legalRules })
    const attempt = () => refusal(staff.try.post('/sales', reservation(unit, contact, { discount })))
    expect(await attempt()).toMatchObject({ ...NEEDS_APPROVAL, max: 30_000_00 })
    expect(await statusOf(unit)).toBe('available')

    const request = await ask(staff, unit, contact)
    expect(request).toMatchObject({ status: 'pending', price: 300_000_00, actions: [] })
    expect(await attempt()).toMatchObject(NEEDS_APPROVAL)
    expect((await admin.get('/discount-requests?status=pending')).items).toMatchObject([
      { actions: ['decide'] },
    ])
    await decide(admin, request, true)

    expect((await submit({ discount })).netPrice).toBe(260_000_00)
    expect(await inboxEvents(staff)).toEqual(['discountRequested', 'discountApproved', 'saleSubmitted'])
  },
)

test('exactly 10% needs no approval', async () => {
  const { submit } = await newSalesOffice()
  expect((await submit({ discount: 30_000_00 })).netPrice).toBe(270_000_00)
})

test('an approval is for its unit, buyer and amount, and for one sale with its corrections', async () => {
  const { admin, staff, project, unit, contact, addUnit, submit } = await newSalesOffice()
  const other = await addContact(staff)
  await decide(admin, await ask(staff, unit, contact), true)
  const attempt = (...asked) => refusal(staff.try.post('/sales', reservation(...asked)))
  expect(await attempt(await addUnit(project), contact, { discount })).toMatchObject(NEEDS_APPROVAL)
  expect(await attempt(unit, other, { discount })).toMatchObject(NEEDS_APPROVAL)
  expect(await attempt(unit, contact, { discount: discount - 1 })).toMatchObject(NEEDS_APPROVAL)

  const sale = await submit({ discount, buyerContactIds: [other.id, contact.id] })
  const correct = (fields) => staff.try.patch(`/sales/${sale.id}`, fields)
  expect(await refusal(correct({ buyerContactIds: [other.id] }))).toMatchObject(NEEDS_APPROVAL)
  expect((await correct({ buyerContactIds: [contact.id] })).status).toBe(200)

  await moveSale(admin, sale, 'cancelled', { reason: 'other' })
  expect(await attempt(unit, contact, { discount })).toMatchObject(NEEDS_APPROVAL)
  expect((await staff.get('/discount-requests')).items).toMatchObject([{ status: 'used' }])
})

test('an admin needs no request, and a colleague’s correction keeps that discount but cannot change it', async () => {
  const { admin, staff, unit, contact } = await newSalesOffice()
  const { id, step } = await admin.post('/sales', reservation(unit, contact, { discount }))
  expect(step).toBe('submitted')
  expect(await staff.patch(`/sales/${id}`, { deposit: 1_000_00 })).toMatchObject({ discount })
  expect(await refusal(staff.try.patch(`/sales/${id}`, { discount: discount + 1 }))).toMatchObject(
    NEEDS_APPROVAL,
  )
})

test('a new request replaces the pending one, is decided once, and is hidden from other partners', async () => {
  const { admin, unit, addPartner } = await newSalesOffice()
  const [partner, rival] = [await addPartner(), await addPartner()]
  const tooMuch = { ...optionOn(unit, partner.contact), amount: 300_000_01 }
  expect((await refusal(partner.try.post('/discount-requests', tooMuch))).code).toBe('discount_over_price')
  await ask(partner, unit, partner.contact, 50_000_00)
  const request = await ask(partner, unit, partner.contact)
  expect((await partner.get(`/discount-requests?unitId=${unit.id}`)).items).toEqual([request])
  expect((await rival.get('/discount-requests')).total).toBe(0)

  expect((await decide(admin, request, false)).body.status).toBe('refused')
  expect((await refusal(decide(admin, request, true))).code).toBe('discount_already_decided')
  const asked = reservation(unit, partner.contact, { discount })
  expect(await refusal(partner.try.post('/sales', asked))).toMatchObject(NEEDS_APPROVAL)
})
