import { expect, test } from 'vitest'
import { addContact, newOrganization, reservation } from '../../../test/organization.ts'
import { LEGAL_RULES, moveSale, newSalesOffice, optionOn, refusal } from '../../../test/sales-office.ts'
import { clock } from '../../../test/server.ts'

test.each(LEGAL_RULES)(
  'acceptance check 12: a contact linked to a sale, even a cancelled one, cannot be deleted (%s)',
  async (legalRules) => {
    const { admin, contact, submit } = await newSalesOffice({ legalRules })
    const sale = await submit()
    const remove = () => refusal(admin.try.delete(`/contacts/${contact.id}`))
    expect(await remove()).toMatchObject({ status: 409, code: 'contact_linked_to_sale' })
    await moveSale(admin, sale, 'cancelled', { reason: 'other' })
    expect(await remove()).toMatchObject({ code: 'contact_linked_to_sale' })
  },
)

test('an option keeps its contact only while it runs', async () => {
  const { staff, unit, contact } = await newSalesOffice()
  const option = await staff.post('/options', optionOn(unit, contact))
  expect(await refusal(staff.try.delete(`/contacts/${contact.id}`))).toMatchObject({
    code: 'contact_linked_to_option',
  })
  clock.advance({ days: 7 })
  await staff.delete(`/contacts/${contact.id}`)
  expect(await staff.get(`/options/${option.id}`)).toMatchObject({ status: 'expired', contactId: null })
})

test('a contact needs one name and an e-mail or a phone, also after an edit', async () => {
  const { admin } = await newOrganization()
  expect((await refusal(admin.try.post('/contacts', { firstName: ' ', email: '' }))).errors).toEqual([
    { field: 'lastName', code: 'required' },
    { field: 'email', code: 'email_or_phone_required' },
  ])
  expect(
    (await refusal(admin.try.post('/contacts', { lastName: 'A', email: 'a@', phone: '12' }))).errors,
  ).toMatchObject([{ code: 'email_invalid' }, { code: 'phone_invalid' }])

  const contact = await admin.post('/contacts', {
    companyName: 'SCI Modèle',
    siren: '123 456 782',
    phone: '01.99.00.12.34',
    notes: 'Met at the fair',
  })
  expect(contact).toMatchObject({
    name: 'SCI Modèle',
    siren: '123456782',
    phone: '+33199001234',
    notes: [{ text: 'Met at the fair' }],
  })
  const edit = (fields) => admin.try.patch(`/contacts/${contact.id}`, fields)
  expect(await refusal(edit({ phone: null }))).toMatchObject({
    errors: [{ code: 'email_or_phone_required' }],
  })
  expect((await edit({ email: ' SCI@Example.com ', version: 1 })).body).toMatchObject({
    email: 'sci@example.com',
    phone: '+33199001234',
  })
  expect(await refusal(edit({ city: 'Brest', version: 1 }))).toMatchObject({ code: 'stale_version' })
})

test('search ignores accents, case, word order and how a phone is spelt', async () => {
  const { admin, addUser } = await newOrganization()
  await addContact(admin, { email: 'h@example.com', phone: '01 99 00 12 34' })
  await addContact(await addUser('staff'), { firstName: 'Loïc', lastName: 'Cœur', email: 'l@example.com' })
  const found = async (query) =>
    (await admin.get(`/contacts?${new URLSearchParams(query)}`)).items.map(({ lastName }) => lastName)

  for (const q of [
    'helene',
    'LEFEVRE hél',
    '01 99 00',
    '+33 (0)1 99 00 12 34',
    '0033199001234',
    'h@example',
  ]) {
    expect(await found({ q }), q).toEqual(['Lefèvre'])
  }
  expect(await found({ q: 'coeur' })).toEqual(['Cœur'])
  expect(await found({ q: '%' })).toEqual([])
  expect(await found({})).toEqual(['Cœur', 'Lefèvre'])
  expect(await found({ owner: 'mine' })).toEqual(['Lefèvre'])
})

test('only the team changes a buyer’s e-mail, which voids the open invitation', async () => {
  const { admin, unit, addPartner } = await newSalesOffice()
  const partner = await addPartner()
  const path = `/contacts/${partner.contact.id}`
  const sale = await moveSale(
    admin,
    await partner.post('/sales', reservation(unit, partner.contact)),
    'approved',
  )
  expect(await refusal(partner.try.patch(path, { email: 'other@example.com' }))).toMatchObject({
    code: 'not_allowed',
  })
  await partner.patch(path, { email: partner.contact.email, city: 'Brest' })
  expect((await admin.get(`/sales/${sale.id}`)).buyers[0].invitationCode).not.toBeNull()
  await admin.patch(path, { email: 'other@example.com' })
  expect((await admin.get(`/sales/${sale.id}`)).buyers[0].invitationCode).toBeNull()
})
