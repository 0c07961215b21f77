import { expect, test } from 'vitest'
import { addContact } from '../../../test/organization.ts'
import { inboxEvents, LEGAL_RULES, newSalesOffice, optionOn, refusal } from '../../../test/sales-office.ts'
import { clock } from '../../../test/server.ts'

test.each(LEGAL_RULES)(
  'acceptance check 2: an option holds the unit for 7 days and notifies the admin (%s)',
  async (legalRules) => {
    const { admin, staff, unit, contact } = await newSalesOffice({ legalRules })
    const option = await staff.post('/options', { ...optionOn(unit, contact), comment: 'Visit on Friday' })

    expect(option).toMatchObject({
      status: 'active',
      expiresAt: '2027-01-13T09:00:00.000Z',
      contactName: 'Hélène Lefèvre',
      comment: 'Visit on Friday',
      actions: ['release', 'handOver'],
    })
    expect(await staff.get(`/units/${unit.id}`)).toMatchObject({ status: 'optioned', option })
    expect((await admin.get('/notifications')).items).toMatchObject([
      { type: 'option', targetType: 'unit', targetId: unit.id, read: false },
    ])
  },
)

test('an option ends at the same local time across the change to summer time', async () => {
  clock.set('2027-03-24T09:00:00Z')
  const { staff, unit, contact } = await newSalesOffice()
  const option = await staff.post('/options', optionOn(unit, contact))
  expect(option.expiresAt).toBe('2027-03-31T08:00:00.000Z')
})

test('an option holds the attached annexes and freezes the prices', async () => {
  const { admin, staff, unit, contact, addParking, statusOf } = await newSalesOffice()
  const parking = await addParking({ homeId: unit.id })
  expect((await refusal(staff.try.post('/options', optionOn(parking, contact)))).code).toBe(
    'unit_attached_to_home',
  )

  const option = await staff.post('/options', optionOn(unit, contact))
  await admin.patch(`/units/${unit.id}`, { price: 320_000_00 })
  expect((await staff.get(`/options/${option.id}`)).price).toBe(315_000_00)
  expect(await statusOf(parking)).toBe('optioned')

  await staff.post(`/options/${option.id}/release`)
  expect([await statusOf(unit), await statusOf(parking)]).toEqual(['available', 'available'])
})

test('a withheld unit takes no option, and does not exist for a partner', async () => {
  const { admin, staff, unit, contact, addPartner } = await newSalesOffice()
  const partner = await addPartner()
  await admin.patch(`/units/${unit.id}`, { withheld: true })
  expect((await refusal(staff.try.post('/options', optionOn(unit, contact)))).code).toBe('unit_withheld')
  expect((await refusal(partner.try.post('/options', optionOn(unit, partner.contact)))).status).toBe(404)
})

test.each(LEGAL_RULES)(
  'acceptance check 4: a partner at their quota is refused, until an option ends (%s)',
  async (legalRules) => {
    const { project, unit, addUnit, addPartner } = await newSalesOffice({ legalRules })
    const partner = await addPartner({ optionQuota: 2 })
    const place = async (on?) =>
      partner.try.post('/options', optionOn(on ?? (await addUnit(project)), partner.contact))
    const first = await place()
    await place()
    expect(await refusal(place(unit))).toMatchObject({ status: 422, code: 'quota_reached', quota: 2 })

    await partner.post(`/options/${first.body.id}/release`)
    expect((await place(unit)).status).toBe(201)
    clock.advance({ days: 7 })
    expect([(await place()).status, (await place()).status, (await place()).status]).toEqual([201, 201, 422])
  },
)

test('a partner is refused a client whom another partner holds, and staff are not', async () => {
  const { staff, project, unit, addPartner } = await newSalesOffice()
  const [first, rival] = [await addPartner(), await addPartner()]
  await first.post('/registrations', { contactId: first.contact.id, projectId: project.id })
  const twin = await addContact(rival, { email: first.contact.email })

  expect((await refusal(rival.try.post('/options', optionOn(unit, twin)))).code).toBe(
    'client_held_by_another_partner',
  )
  expect((await staff.post('/options', optionOn(unit, twin))).status).toBe('active')
})

test('only the holder or an admin releases, and only once', async () => {
  const { admin, staff, unit, contact, addUser, statusOf } = await newSalesOffice()
  const colleague = await addUser('staff')
  const release = `/options/${(await staff.post('/options', optionOn(unit, contact))).id}/release`
  expect((await refusal(colleague.try.post(release))).status).toBe(403)
  expect(await admin.post(release)).toMatchObject({ status: 'released', actions: [] })

  await colleague.post('/options', optionOn(unit, contact))
  expect((await refusal(staff.try.post(release))).code).toBe('option_ended')
  expect(await statusOf(unit)).toBe('optioned')
})

test('a partner hands an option to the project’s team, and stays its introducer', async () => {
  const { staff, project, unit, addUnit, addUser, addPartner } = await newSalesOffice()
  const partner = await addPartner({ optionQuota: 1 })
  const elsewhere = await addUser('staff', { projectIds: [] })
  const option = await partner.post('/options', optionOn(unit, partner.contact))
  const handTo = ({ id }) => partner.try.post(`/options/${option.id}/hand-over`, { userId: id })

  expect((await refusal(handTo(elsewhere))).status).toBe(404)
  expect((await refusal(handTo(await addPartner()))).status).toBe(404)
  expect((await handTo(staff)).body).toMatchObject({ userId: staff.id, partnerId: partner.id, actions: [] })
  expect(await inboxEvents(partner)).toEqual(['optionPlaced', 'optionHandedOver'])
  expect((await partner.post('/options', optionOn(await addUnit(project), partner.contact))).status).toBe(
    'active',
  )
})

test('options are listed within scope, and filtered', async () => {
  const { admin, staff, project, unit, contact, addUnit, addPartner } = await newSalesOffice()
  const partner = await addPartner()
  const ours = await staff.post('/options', optionOn(unit, contact))
  const theirs = await partner.post('/options', optionOn(await addUnit(project), partner.contact))
  await staff.post(`/options/${ours.id}/release`)
  const listed = async (user, query = '') => (await user.get(`/options?${query}`)).items.map(({ id }) => id)

  expect(await listed(admin)).toEqual([theirs.id, ours.id])
  expect(await listed(admin, 'status=active')).toEqual([theirs.id])
  for (const query of [`unitId=${unit.id}`, `contactId=${contact.id}`, 'q=helene']) {
    expect(await listed(admin, query)).toEqual([ours.id])
  }
  expect(await listed(partner)).toEqual([theirs.id])
  expect((await refusal(partner.try.get(`/options/${ours.id}`))).status).toBe(404)
  expect((await refusal(partner.try.post('/options', optionOn(unit, contact)))).status).toBe(404)
})
