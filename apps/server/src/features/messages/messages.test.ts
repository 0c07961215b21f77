import { expect, test } from 'vitest'
import { reservation } from '../../../test/organization.ts'
import { newSalesOffice, refusal } from '../../../test/sales-office.ts'

async function saleOfAPartner() {
  const office = await newSalesOffice()
  const partner = await office.addPartner()
  const sale = await partner.post('/sales', reservation(office.unit, partner.contact))
  const people = { admin: office.admin, staff: office.staff, partner, buyer: await office.welcomeBuyer(sale) }
  return { ...people, people, path: `/sales/${sale.id}/messages` }
}

test.each([
  ['staff', undefined, ['admin', 'staff']],
  ['staff', 'partner', ['admin', 'staff', 'partner']],
  ['staff', 'buyer', ['admin', 'staff', 'buyer']],
  ['staff', 'all', ['admin', 'staff', 'partner', 'buyer']],
  ['partner', undefined, ['admin', 'staff', 'partner']],
  ['buyer', undefined, ['admin', 'staff', 'buyer']],
])('a message from %s for %s is read by %j, who are notified', async (author, audience, readers) => {
  const { people, path } = await saleOfAPartner()
  await people[author].post(path, { text: 'Hello', audience })
  for (const [name, user] of Object.entries(people)) {
    const notified = (await user.get('/notifications')).items.filter(({ type }) => type === 'message')
    expect((await user.get(path)).total, name).toBe(Number(readers.includes(name)))
    expect(notified.length, name).toBe(Number(readers.includes(name) && name !== author))
  }
})

test('nobody writes for an audience that leaves them out, and a buyer never writes to a partner', async () => {
  const { partner, buyer, path } = await saleOfAPartner()
  for (const [user, audience] of [
    [partner, 'team'],
    [partner, 'buyer'],
    [buyer, 'all'],
    [buyer, 'team'],
  ]) {
    expect(await refusal(user.try.post(path, { text: 'Hello', audience }))).toMatchObject({
      code: 'not_allowed',
    })
  }
})

test('opening a sale from a system notification marks what concerns it as read, and nothing else', async () => {
  const { admin, buyer, partner, path } = await saleOfAPartner()
  const { saleId } = await buyer.post(path, { text: 'Hello' })
  await partner.post('/registrations', {
    contactId: partner.contact.id,
    projectId: (await partner.get('/projects')).items[0].id,
  })
  await admin.post('/notifications/read', { targetId: saleId })
  expect((await admin.get('/notifications?unread=true')).items).toMatchObject([{ type: 'registration' }])
})
