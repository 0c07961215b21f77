import { expect, test } from 'vitest'
import { client } from '../../../test/client.ts'
import { addContact, reservation } from '../../../test/organization.ts'
import {
  inboxEvents,
  LEGAL_RULES,
  moveSale,
  newSalesOffice,
  optionOn,
  refusal,
} from '../../../test/sales-office.ts'
import { clock } from '../../../test/server.ts'

const refusedStep = (user, ...step) => refusal(moveSale(user.try, ...step))

test.each(LEGAL_RULES)(
  'acceptance check 8: approval reserves the unit, and the buyer reads the contract (%s)',
  async (legalRules) => {
    const { staff, unit, submit, welcomeBuyer, statusOf } = await newSalesOffice({ legalRules })
    const sale = await submit({ deposit: 15_000_00 })
    const buyer = await welcomeBuyer(sale)

    expect(await statusOf(unit)).toBe('reserved')
    expect((await buyer.get('/sales')).items).toMatchObject([{ id: sale.id, step: 'approved' }])
    const { items } = await buyer.get(`/sales/${sale.id}/documents`)
    expect(items).toMatchObject([{ kind: 'contract', status: 'generated' }])
    expect((await staff.get(`/sales/${sale.id}/documents`)).items).toEqual(items)
    expect((await buyer.get(`/documents/${items[0].id}/file`)).subarray(0, 5).toString()).toBe('%PDF-')
  },
)

test('a home and its parking go from an option to delivered', async () => {
  const { admin, staff, unit, contact, addParking, submit, welcomeBuyer, statusOf } = await newSalesOffice()
  const parking = await addParking({ homeId: unit.id })
  await staff.post('/options', optionOn(unit, contact))
  const sale = await submit({ financing: 'loan', loanAmount: 200_000_00 })
  const buyer = await welcomeBuyer(sale)
  clock.advance({ days: 10 })

  for (const [to, on, status] of [
    ['signed', '2027-01-08', 'reserved'],
    ['loanOffer', '2027-01-10', 'reserved'],
    ['notaryDeed', '2027-01-12', 'sold'],
    ['delivered', '2027-01-16', 'delivered'],
  ]) {
    expect((await moveSale(staff, sale, to, { on, confirm: true })).timeline).toContainEqual({ step: to, on })
    expect([await statusOf(unit), await statusOf(parking)]).toEqual([status, status])
  }

  const delivered = await admin.get(`/sales/${sale.id}`)
  expect(delivered).toMatchObject({ nextStep: null, previousStep: 'notaryDeed', stepDueAt: null })
  expect(delivered.events).toHaveLength(6)
  expect(delivered.events[2]).toMatchObject({
    fromStep: 'approved',
    on: '2027-01-08',
    at: '2027-01-16T09:00:00.000Z',
  })
  expect((await admin.get(`/units/${unit.id}`)).history).toHaveLength(7)
  expect(await inboxEvents(buyer)).toEqual(Array(4).fill('stepReached'))
  const cancel = { reason: 'other', confirm: true }
  expect((await refusedStep(admin, sale, 'cancelled', cancel)).code).toBe('step_not_allowed')
})

test('a cancellation needs a reason, frees every lot for the next buyer, and is final', async () => {
  const { admin, staff, unit, addParking, submit, statusOf } = await newSalesOffice()
  const annexUnitIds = [(await addParking()).id]
  const sale = await submit({ annexUnitIds })
  await moveSale(admin, sale, 'approved')
  expect((await refusedStep(staff, sale, 'cancelled')).errors).toEqual([
    { field: 'reason', code: 'required' },
  ])
  await moveSale(staff, sale, 'cancelled', { reason: 'withdrawal' })
  expect(await statusOf(unit)).toBe('available')

  await submit({ annexUnitIds })
  for (const to of ['approved', 'cancelled']) {
    expect((await refusedStep(admin, sale, to, { reason: 'other' })).code).toBe('step_not_allowed')
  }
  expect(await statusOf(unit)).toBe('optioned')
})

test('only an admin approves, rejects, steps back, or cancels after the deed', async () => {
  const { admin, staff, unit, submit, statusOf } = await newSalesOffice()
  const sale = await submit()
  const reason = 'buyerDefault'
  expect((await refusedStep(staff, sale, 'approved')).status).toBe(403)
  expect((await refusedStep(staff, sale, 'cancelled', { reason })).status).toBe(403)
  for (const to of ['approved', 'signed', 'notaryDeed']) await moveSale(admin, sale, to, { confirm: true })

  expect((await refusedStep(staff, sale, 'signed')).status).toBe(403)
  expect((await refusedStep(staff, sale, 'cancelled', { reason, confirm: true })).status).toBe(403)
  expect((await refusedStep(admin, sale, 'cancelled', { reason })).outstanding).toEqual(['deedSigned'])
  await moveSale(admin, sale, 'cancelled', { reason, confirm: true })
  expect(await statusOf(unit)).toBe('available')
})

test('a step back restores the earlier day and status, and a stale screen is refused', async () => {
  const { admin, unit, submit, statusOf } = await newSalesOffice()
  const sale = await submit({ financing: 'loan', loanAmount: 100_000_00 })
  for (const to of ['approved', 'signed']) await moveSale(admin, sale, to)
  clock.advance({ days: 3 })
  expect((await refusedStep(admin, sale, 'loanOffer', { on: '2027-01-10' })).latest).toBe('2027-01-09')
  expect((await refusedStep(admin, sale, 'loanOffer', { version: sale.version })).code).toBe('stale_version')
  await moveSale(admin, sale, 'notaryDeed', { confirm: true })

  expect(await moveSale(admin, sale, 'signed')).toMatchObject({ stepOn: '2027-01-06', nextStep: 'loanOffer' })
  expect(await statusOf(unit)).toBe('reserved')
  expect((await inboxEvents(admin)).at(-1)).toBe('stepUndone')
})

test('taking an approval back closes the portal and voids the open invitations', async () => {
  const { admin, staff, unit, contact, submit, welcomeBuyer } = await newSalesOffice()
  const sale = await submit({ buyerContactIds: [contact.id, (await addContact(staff)).id] })
  const buyer = await welcomeBuyer(sale)
  const { invitationCode: code } = (await staff.get(`/sales/${sale.id}`)).buyers[1]
  await moveSale(admin, sale, 'submitted')

  expect((await refusal(client().try.post('/auth/invitation', { code }))).code).toBe('code_invalid')
  expect((await refusal(buyer.try.get(`/sales/${sale.id}`))).status).toBe(404)
  expect(await admin.get(`/units/${unit.id}`)).toMatchObject({ status: 'optioned', reservationPending: true })
  await moveSale(admin, sale, 'approved')
  expect(await inboxEvents(buyer)).toEqual(['stepReached'])
})

test('a buyer keeps one open invitation across purchases, and gets a new one when it lapses', async () => {
  const { admin, staff, project, contact, addUnit, submit } = await newSalesOffice()
  const sale = await submit()
  const invite = ({ id }) => staff.try.post(`/sales/${sale.id}/invitations`, { contactId: id })
  expect((await refusal(invite(contact))).code).toBe('sale_not_approved')
  const { invitationCode } = (await moveSale(admin, sale, 'approved')).buyers[0]
  expect((await refusal(invite(await addContact(staff)))).status).toBe(404)

  const second = await staff.post('/sales', reservation(await addUnit(project), contact))
  await moveSale(admin, second, 'approved')
  await moveSale(admin, second, 'submitted')
  expect((await invite(contact)).body).toEqual({ invitationCode })

  clock.advance({ days: 15 })
  const code = (await invite(contact)).body.invitationCode
  expect(code).not.toBe(invitationCode)
  await client().post('/auth/accept-invitation', { code, password: 'a long enough password' })
  expect((await refusal(invite(contact))).code).toBe('account_already_in_use')
})
