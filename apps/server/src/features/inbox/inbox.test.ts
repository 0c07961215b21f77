import { expect, test } from 'vitest'
import {
  inboxEvents,
  LEGAL_RULES,
  moveSale,
  newSalesOffice,
  optionOn,
  refusal,
} from '../../../test/sales-office.ts'

test.each(LEGAL_RULES)(
  'acceptance check 9: a sale’s notification leads to the sale, and is then read (%s)',
  async (legalRules) => {
    const { admin, staff, submit } = await newSalesOffice({ legalRules })
    const sale = await submit()
    const [notification] = (await admin.get('/notifications')).items
    expect(notification).toMatchObject({ type: 'sale', targetType: 'sale', read: false })

    expect((await admin.post(`/notifications/${notification.id}/read`)).read).toBe(true)
    expect((await admin.get(`/sales/${notification.targetId}`)).id).toBe(sale.id)
    expect((await admin.get('/notifications?unread=true')).total).toBe(0)
    expect((await staff.get('/notifications?unread=true')).total).toBe(1)
  },
)

test('the project’s staff and the deal’s owner are told once each, and nobody else', async () => {
  const { admin, staff, project, unit, addUser, addPartner } = await newSalesOffice()
  const [partner, rival] = [await addPartner(), await addPartner()]
  const assigned = await addUser('staff', { projectIds: [project.id] })
  const elsewhere = await addUser('staff', { projectIds: [] })
  const option = await partner.post('/options', optionOn(unit, partner.contact))
  await partner.post(`/options/${option.id}/hand-over`, { userId: staff.id })

  for (const user of [admin, staff, assigned, partner]) {
    expect(await inboxEvents(user)).toEqual(['optionPlaced', 'optionHandedOver'])
  }
  for (const user of [rival, elsewhere]) expect(await inboxEvents(user)).toEqual([])
})

test('notifications come newest first, in the language asked, else the user’s, else the organization’s', async () => {
  const { admin, submit } = await newSalesOffice()
  await moveSale(admin, await submit(), 'approved')
  const texts = async (query = '') =>
    (await admin.get(`/notifications?${query}`)).items.map(({ text }) => text)
  const french = [
    'Lot A1\u00A0: réservation validée · Les Jardins de l’Erdre',
    'Sam Roux a soumis une réservation du lot A1 · Les Jardins de l’Erdre',
  ]
  expect(await texts()).toEqual(french)

  await admin.patch('/me', { language: 'en' })
  expect(await texts()).toEqual([
    'Lot A1: reservation approved · Les Jardins de l’Erdre',
    'Sam Roux submitted a reservation of lot A1 · Les Jardins de l’Erdre',
  ])
  expect(await texts('language=fr')).toEqual(french)
})

test('a user reads all of their own notifications, and none of another’s', async () => {
  const { admin, staff, submit } = await newSalesOffice()
  await moveSale(admin, await submit(), 'approved')
  const [others] = (await staff.get('/notifications')).items
  expect((await refusal(admin.try.post(`/notifications/${others.id}/read`))).status).toBe(404)

  await admin.post('/notifications/read')
  expect((await admin.get('/notifications')).items).toMatchObject([{ read: true }, { read: true }])
  expect((await staff.get('/notifications?unread=true')).total).toBe(2)
})

test('a project’s notifications leave the inbox of someone who is taken off it', async () => {
  const { admin, staff, submit } = await newSalesOffice()
  await submit()
  await admin.patch(`/users/${staff.id}`, { projectIds: [] })
  expect(await inboxEvents(staff)).toEqual([])
})
