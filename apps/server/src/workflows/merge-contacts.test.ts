import { sql } from 'kysely'
import { expect, test } from 'vitest'
import { addContact, reservation } from '../../test/organization.ts'
import { newSalesOffice, optionOn, refusal } from '../../test/sales-office.ts'
import { testServer } from '../../test/server.ts'
import { snakeCase } from '../platform/database/naming.ts'
import { HISTORY_OF_A_CONTACT } from './merge-contacts.ts'

const merge = (user, kept, gone) => user.try.post(`/contacts/${kept.id}/merge`, { contactId: gone.id })
const pairsOf = async (user) =>
  (await user.get('/contacts/duplicate-pairs')).pairs.map(({ contacts, same }) => [
    same,
    ...contacts.map(({ id }) => id),
  ])

test('likely duplicates are of one side, are not a couple, and can be kept apart', async () => {
  const { admin, staff, contact, addPartner } = await newSalesOffice()
  const [partner] = [await addPartner(), await addPartner()]
  const twin = await addContact(admin, { firstName: 'Helene', email: contact.email })
  await addContact(staff, { firstName: 'Marc', email: contact.email })
  await addContact(partner, { email: contact.email })
  const namesake = await addContact(partner, { firstName: 'Paul', lastName: 'GARNIER' })
  expect(await pairsOf(staff)).toEqual([
    ['email', contact.id, twin.id],
    ['name', partner.contact.id, namesake.id],
  ])
  await staff.post(`/contacts/${namesake.id}/keep-apart`, { contactId: partner.contact.id })
  expect(await pairsOf(staff)).toHaveLength(1)
})

test('a merge keeps every note, option, sale and value, and the buyer’s portal', async () => {
  const { staff, project, contact, addUnit, submit, welcomeBuyer } = await newSalesOffice()
  const kept = await addContact(staff, { email: contact.email, phone: '0199001234' })
  await staff.patch(`/contacts/${contact.id}`, { city: 'Nantes', phone: '0639980001' })
  await staff.post(`/contacts/${contact.id}/notes`, { text: 'Salon' })
  await staff.post('/options', optionOn(await addUnit(project), contact))
  const buyer = await welcomeBuyer(await submit())

  expect((await merge(staff, kept, contact)).body).toMatchObject({
    city: 'Nantes',
    phone: '+33199001234',
    notes: [{ text: 'Fusionné avec Hélène Lefèvre · 06 39 98 00 01' }, { text: 'Salon' }],
  })
  expect((await staff.try.get(`/contacts/${contact.id}`)).status).toBe(404)
  expect((await staff.get(`/options?contactId=${kept.id}`)).total).toBe(1)
  expect((await buyer.get('/sales')).items).toMatchObject([{ buyerContactIds: [kept.id] }])
})

test('no merge crosses sides, joins two buyers of one sale or two accounts, or reaches an unseen sale', async () => {
  const { staff, project, contact, addUnit, addUser, addPartner, submit, welcomeBuyer } =
    await newSalesOffice()
  const [partner, rival] = [await addPartner(), await addPartner()]
  const [spouse, neighbour, prospect] = [
    await addContact(staff),
    await addContact(staff),
    await addContact(staff),
  ]
  await welcomeBuyer(await submit({ buyerContactIds: [contact.id, spouse.id] }))
  await welcomeBuyer(await staff.post('/sales', reservation(await addUnit(project), neighbour)))
  const reasons = [
    [contact, partner.contact],
    [rival.contact, partner.contact],
    [contact, spouse],
    [contact, neighbour],
  ].map(async ([kept, gone]) => (await refusal(merge(staff, kept, gone))).reason)
  expect(await Promise.all(reasons)).toEqual(['owners', 'owners', 'sameSale', 'twoAccounts'])
  expect((await merge(await addUser('staff', { projectIds: [] }), prospect, contact)).status).toBe(403)
})

test('every table that refers to a contact follows a merge, but for those that end with it', async () => {
  const { rows } =
    await sql`select distinct conrelid::regclass::text as name from pg_constraint where confrelid = 'contacts'::regclass`.execute(
      (await testServer()).db,
    )
  expect(new Set(rows.map(({ name }) => name))).toEqual(
    new Set([...HISTORY_OF_A_CONTACT.map(snakeCase), 'invitations', 'distinct_contacts']),
  )
})

test('a merge keeps the better place in a queue, the sooner call-back and both wishes', async () => {
  const { admin, staff, unit, contact, addPartner } = await newSalesOffice()
  const [kept, gone, rival] = [await addContact(staff), await addContact(staff), await addPartner()]
  await admin.post('/options', optionOn(unit, contact))
  const queue = (user, { id }) => user.post(`/units/${unit.id}/waiting-list`, { contactId: id })
  await queue(staff, gone)
  await queue(rival, rival.contact)
  await queue(staff, kept)
  await staff.patch(`/contacts/${gone.id}/prospect`, { types: ['T2'], callBackOn: '2027-01-08' })
  await staff.patch(`/contacts/${kept.id}/prospect`, { types: ['T3'], callBackOn: '2027-03-01' })

  await merge(staff, kept, gone)
  expect((await staff.get('/waiting-list')).items).toMatchObject([{ contactId: kept.id, rank: 1 }])
  expect(await staff.get(`/contacts/${kept.id}/prospect`)).toMatchObject({
    types: ['T2', 'T3'],
    callBackOn: '2027-01-08',
  })
})
