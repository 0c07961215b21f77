import { expect, test } from 'vitest'
import { addContact, reservation } from '../../../test/organization.ts'
import { newSalesOffice, optionOn, refusal } from '../../../test/sales-office.ts'
import { clock } from '../../../test/server.ts'

test('a reservation converts the option at its frozen price, and holds every lot', async () => {
  const { admin, staff, unit, contact, addParking, submit, statusOf } = await newSalesOffice()
  const attached = await addParking({ homeId: unit.id, price: 0 })
  const [chosen, other] = [await addParking(), await addParking()]
  const option = await staff.post('/options', optionOn(unit, contact))
  await admin.patch(`/units/${unit.id}`, { price: 320_000_00 })

  expect(await staff.get(`/units/${unit.id}/quote`)).toMatchObject({
    lines: [{ unitId: unit.id, price: 300_000_00 }, { unitId: attached.id }],
    freeAnnexes: [{ unitId: chosen.id }, { unitId: other.id }],
    optionContact: { id: contact.id, name: 'Hélène Lefèvre' },
    plannedDeedOn: '2027-07-06',
    missingLegalDetails: expect.arrayContaining(['notary', 'annexes']),
  })
  expect(
    await submit({ annexUnitIds: [chosen.id], discount: 5_000_00, loanAmount: 999_000_00 }),
  ).toMatchObject({
    step: 'submitted',
    price: 315_000_00,
    netPrice: 310_000_00,
    loanAmount: null,
    lines: [{ unitId: unit.id }, { unitId: attached.id }, { unitId: chosen.id }],
    stepDueAt: '2027-01-08T22:59:59.999Z',
    events: [{ fromStep: null, toStep: 'submitted', byName: 'Sam Roux' }],
  })
  expect((await staff.get(`/options/${option.id}`)).status).toBe('converted')
  expect(await Promise.all([attached, chosen, other].map(statusOf))).toEqual([
    'optioned',
    'optioned',
    'available',
  ])
})

test('nobody reserves over another’s option, and the holder only for its contact', async () => {
  const { admin, staff, unit, contact } = await newSalesOffice()
  await staff.post('/options', optionOn(unit, contact))
  expect((await refusal(admin.try.post('/sales', reservation(unit, contact)))).code).toBe('unit_just_taken')
  expect((await refusal(admin.try.get(`/units/${unit.id}/quote`))).code).toBe('unit_just_taken')
  const stranger = await addContact(staff)
  expect((await refusal(staff.try.post('/sales', reservation(unit, stranger)))).code).toBe(
    'option_contact_not_buyer',
  )
})

test('a lapsed option no longer freezes the price, and a price that was not shown is refused', async () => {
  const { admin, staff, unit, contact, submit } = await newSalesOffice()
  const option = await staff.post('/options', optionOn(unit, contact))
  await admin.patch(`/units/${unit.id}`, { price: 320_000_00 })
  clock.advance({ days: 7 })
  const asShown = reservation(unit, contact, { expectedPrice: 300_000_00 })

  expect((await refusal(staff.try.post('/sales', asShown))).code).toBe('sale_changed')
  expect((await submit()).price).toBe(320_000_00)
  expect((await staff.get(`/options/${option.id}`)).status).toBe('expired')
})

test('a free parking under the user’s own option joins the sale', async () => {
  const { staff, unit, contact, addParking, submit } = await newSalesOffice()
  const parking = await addParking()
  await staff.post('/options', optionOn(unit, contact))
  await staff.post('/options', optionOn(parking, contact))
  expect((await staff.get(`/units/${unit.id}/quote`)).freeAnnexes).toMatchObject([{ unitId: parking.id }])

  await submit({ annexUnitIds: [parking.id] })
  expect((await staff.get('/options?status=converted')).total).toBe(2)
})

test('a partner reserves without using the quota, for clients that no other partner holds', async () => {
  const { project, unit, contact, addPartner } = await newSalesOffice()
  const [partner, rival] = [await addPartner({ optionQuota: 0 }), await addPartner()]
  await rival.post('/registrations', { contactId: rival.contact.id, projectId: project.id })
  const twin = await addContact(partner, { email: rival.contact.email })
  const reserveWith = ({ id }) =>
    partner.try.post(
      '/sales',
      reservation(unit, partner.contact, { buyerContactIds: [partner.contact.id, id] }),
    )

  expect((await refusal(reserveWith(twin))).code).toBe('client_held_by_another_partner')
  expect((await refusal(reserveWith(contact))).status).toBe(404)
  expect((await partner.post('/sales', reservation(unit, partner.contact))).partner.id).toBe(partner.id)
})

test('a partner stays the introducer of a sale made from the option that they handed over', async () => {
  const { staff, unit, addPartner } = await newSalesOffice()
  const partner = await addPartner()
  const option = await partner.post('/options', optionOn(unit, partner.contact))
  await partner.post(`/options/${option.id}/hand-over`, { userId: staff.id })
  const { id } = await staff.post('/sales', reservation(unit, partner.contact))

  expect(await partner.get(`/sales/${id}`)).toMatchObject({
    userId: staff.id,
    partner: { id: partner.id },
    actions: ['uploadDocument'],
  })
  expect((await refusal(partner.try.patch(`/sales/${id}`, { deposit: 1 }))).status).toBe(403)
})

test('terms and lots that break a rule are refused, and nothing is saved', async () => {
  const { staff, project, unit, contact, addUnit, addProject, addParking, statusOf } = await newSalesOffice()
  const home = await addUnit(project)
  const withAnnex = ({ id }) => ({ annexUnitIds: [id] })
  const cases = [
    [{ deposit: 15_000_01 }, { code: 'deposit_over_legal_cap', max: 15_000_00, article: 'R261-28' }],
    [
      { deposit: 6_000_01, plannedDeedOn: '2028-01-07' },
      { code: 'deposit_over_legal_cap', percent: 2 },
    ],
    [{ financing: 'loan', loanAmount: 300_000_01 }, { code: 'loan_over_net_price' }],
    [{ discount: 300_000_01 }, { code: 'discount_over_price' }],
    [{ plannedDeedOn: '2027-01-05' }, { errors: [{ field: 'plannedDeedOn', code: 'date_in_past' }] }],
    [{ deposit: -1 }, { errors: [{ field: 'deposit' }] }],
    [withAnnex(home), { errors: [{ field: 'annexUnitIds', code: 'invalid' }] }],
    [withAnnex(await addUnit(await addProject(), { type: 'cellar' })), { code: 'invalid_fields' }],
    [withAnnex(await addParking({ homeId: home.id })), { code: 'unit_attached_to_home' }],
    [withAnnex(await addParking({ withheld: true })), { code: 'unit_withheld' }],
    [withAnnex(contact), { code: 'not_found' }],
  ]
  for (const [fields, problem] of cases) {
    for (const path of ['/sales/preview', '/sales']) {
      expect(await refusal(staff.try.post(path, reservation(unit, contact, fields)))).toMatchObject(problem)
    }
  }
  expect((await staff.get('/sales')).total).toBe(0)
  expect(await statusOf(unit)).toBe('available')
})

test('a contract that cannot be produced leaves the option as it was', async () => {
  const { admin, staff, project, unit, contact } = await newSalesOffice()
  const template = { name: 'Ours', kind: 'contract', body: '{{ buyer.phone }}', isDefault: true }
  await admin.post('/templates', { ...template, projectId: project.id })
  const option = await staff.post('/options', optionOn(unit, contact))

  expect((await refusal(staff.try.post('/sales', reservation(unit, contact)))).fields).toEqual([
    'buyer.phone',
  ])
  expect((await staff.get(`/options/${option.id}`)).status).toBe('active')
  expect((await staff.get('/sales')).total).toBe(0)
})

test('a preview is a PDF, and holds nothing', async () => {
  const { staff, unit, contact, statusOf } = await newSalesOffice()
  const pdf = await staff.post('/sales/preview', reservation(unit, contact))
  expect(pdf.subarray(0, 5).toString()).toBe('%PDF-')
  expect(await statusOf(unit)).toBe('available')
})
