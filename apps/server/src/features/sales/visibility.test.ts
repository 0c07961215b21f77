import { expect, test } from 'vitest'
import { file } from '../../../test/client.ts'
import { addContact, reservation } from '../../../test/organization.ts'
import { moveSale, newSalesOffice, refusal } from '../../../test/sales-office.ts'
import { png } from '../../../test/samples.ts'

const listed = async (user, query = '') => (await user.get(`/sales?${query}`)).items.map(({ lot }) => lot)

test('a partner and a buyer each read their own part of a sale', async () => {
  const { admin, staff, unit, contact, addPartner, welcomeBuyer } = await newSalesOffice()
  const partner = await addPartner()
  const sale = await partner.post('/sales', reservation(unit, partner.contact))
  await staff.patch(`/sales/${sale.id}`, { buyerContactIds: [partner.contact.id, contact.id] })
  expect((await partner.patch(`/sales/${sale.id}`, { deposit: 1 })).buyers).toHaveLength(2)
  const buyer = await welcomeBuyer(sale)
  const forTeam = await moveSale(admin, sale, 'signed', { note: 'Haggles over everything' })
  expect(forTeam.buyers[1]).toMatchObject({ email: contact.email, invitationCode: expect.any(String) })
  expect(forTeam.events.at(-1).note).toBe('Haggles over everything')

  const forPartner = await partner.get(`/sales/${sale.id}`)
  expect(forPartner.buyers).toMatchObject([
    { email: partner.contact.email, hasAccount: true },
    { name: 'Hélène Lefèvre', email: null, invitationCode: null },
  ])
  expect(forPartner.events.map(({ note }) => note)).toEqual(Array(5).fill(null))
  expect(await buyer.get(`/sales/${sale.id}`)).toMatchObject({
    buyers: [{ invitationCode: null }, { email: null, invitationCode: null }],
    events: [{ toStep: 'approved' }, { toStep: 'signed', note: null }],
    missingLegalDetails: [],
    actions: ['uploadDocument'],
  })
  expect(await listed(staff, `q=${contact.email}`)).toEqual(['A1'])
  for (const outsider of [partner, buyer]) {
    expect(await listed(outsider, `q=${contact.email}`)).toEqual([])
    expect(await listed(outsider, 'q=helene')).toEqual(['A1'])
  }
})

test('a partner reads why their reservation was rejected, and others do not see it at all', async () => {
  const { admin, unit, addUser, addPartner } = await newSalesOffice()
  const partner = await addPartner()
  const sale = await partner.post('/sales', reservation(unit, partner.contact))
  await moveSale(admin, sale, 'cancelled', { reason: 'sellerDecision', note: 'No proof of funds' })
  expect((await partner.get(`/sales/${sale.id}`)).events.at(-1).note).toBe('No proof of funds')

  for (const outsider of [await addPartner(), await addUser('staff', { projectIds: [] })]) {
    expect((await refusal(outsider.try.get(`/sales/${sale.id}`))).status).toBe(404)
    expect(await listed(outsider)).toEqual([])
  }
})

test('sales are filtered, searched, sorted and paged', async () => {
  const { admin, staff, project, contact, addUnit, addProject, submit } = await newSalesOffice()
  const company = await addContact(staff, { firstName: '', lastName: '', companyName: 'SCI Cœur de Loire' })
  await moveSale(admin, await submit(), 'approved')
  await admin.post('/sales', reservation(await addUnit(project, { price: 90_000_00 }), company))
  await staff.post('/sales', reservation(await addUnit(await addProject(), { price: 400_000_00 }), contact))

  const expected = {
    '': ['A3', 'A2', 'A1'],
    'step=approved,signed': ['A1'],
    [`projectId=${project.id}`]: ['A2', 'A1'],
    [`contactId=${company.id}`]: ['A2'],
    'owner=mine': ['A3', 'A1'],
    'q=coeur': ['A2'],
    'q=%25': [],
    'sort=netPrice&order=asc': ['A2', 'A1', 'A3'],
    'sort=step': ['A1', 'A3', 'A2'],
  }
  for (const [query, lots] of Object.entries(expected)) {
    expect([query, await listed(staff, query)]).toEqual([query, lots])
  }
  for (const sort of ['createdAt', 'netPrice', 'step']) {
    const { total, nextCursor } = await staff.get(`/sales?sort=${sort}&limit=2`)
    expect(total).toBe(3)
    expect(await listed(staff, `sort=${sort}&cursor=${nextCursor}`)).toEqual(
      (await listed(staff, `sort=${sort}`)).slice(2),
    )
  }
})

test('a buyer who replaces another sees none of their files, requests or messages', async () => {
  const { admin, staff, submit, welcomeBuyer } = await newSalesOffice()
  const sale = await submit()
  const path = `/sales/${sale.id}`
  const first = await welcomeBuyer(sale)
  const passport = await first.post(`${path}/uploads`, file('passport.png', png()))
  await first.post(`${path}/messages`, { text: 'About my loan' })
  await staff.post(`${path}/messages`, { text: 'Dear Hélène', audience: 'all' })
  await staff.post(`${path}/requests`, { name: 'Hélène’s payslip', dueOn: '2027-02-01' })
  await admin.post(`${path}/steps`, { to: 'submitted' })
  await staff.patch(path, { buyerContactIds: [(await addContact(staff, { firstName: 'Yann' })).id] })

  const second = await welcomeBuyer(sale)
  expect((await second.get(`${path}/documents`)).items).toMatchObject([{ kind: 'contract', version: 2 }])
  expect((await second.get(`${path}/messages`)).items).toEqual([])
  const statuses = await Promise.all(
    [first, second, staff].map((user) => user.try.get(`/documents/${passport.id}/file`)),
  )
  expect(statuses.map(({ status }) => status)).toEqual([404, 404, 200])
})
