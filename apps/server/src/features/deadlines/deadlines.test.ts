import { expect, test } from 'vitest'
import { file } from '../../../test/client.ts'
import { reservation } from '../../../test/organization.ts'
import { newSalesOffice, optionOn, signedSale } from '../../../test/sales-office.ts'
import { png } from '../../../test/samples.ts'
import { clock, testServer } from '../../../test/server.ts'
import { remindersJob } from './remind.ts'

const kindsFor = async (user, query = '') =>
  (await user.get(`/deadlines?${query}`)).items.map(({ kind }) => kind)

test('a signed sale lists all that is due, and its buyers see their share of it', async () => {
  const { staff, buyer, path, toDo } = await signedSale()
  expect(await toDo()).toEqual([
    '2027-01-09 deposit',
    '2027-01-09 withdrawalNotice',
    '2027-01-09 withdrawalNotice',
    '2027-01-21 loanApplication',
    '2027-03-07 loanOffer',
    '2027-06-06 draftDeed',
  ])
  expect((await staff.get(path)).stepDueAt).toBe('2027-03-07T22:59:59.999Z')
  const request = await staff.post(`${path}/requests`, { name: 'Identité', dueOn: '2027-01-10' })
  expect(await kindsFor(buyer)).toEqual(['deposit', 'paper', 'loanApplication', 'loanOffer'])
  await buyer.post(`/documents/${request.id}/file`, file('id.png', png()))
  expect((await staff.get('/deadlines?to=2027-01-08')).items).toMatchObject([
    { kind: 'paperReview', subject: 'Identité', lot: 'A1' },
  ])
})

test('the list follows options, approvals, owners, settings and the clock', async () => {
  const { admin, staff, project, contact, addUnit, addPartner } = await newSalesOffice()
  const partner = await addPartner()
  await staff.post('/options', optionOn(await addUnit(project), contact))
  const sale = await partner.post('/sales', reservation(await addUnit(project), partner.contact))
  expect(
    await Promise.all([
      kindsFor(staff),
      kindsFor(staff, 'owner=mine'),
      kindsFor(admin, 'owner=mine'),
      kindsFor(partner),
    ]),
  ).toEqual([['approval', 'optionEnd'], ['optionEnd'], ['approval'], []])
  await admin.patch('/organization', {
    delays: { ...(await admin.get('/organization')).delays, approval: 10 },
  })
  expect(await kindsFor(staff)).toEqual(['optionEnd', 'approval'])
  expect((await admin.get(`/sales/${sale.id}`)).stepDueOn).toBe('2027-01-16')
  await admin.post(`/sales/${sale.id}/send-back`, { note: 'Deposit' })
  clock.advance({ days: 7 })
  expect([await kindsFor(staff), await kindsFor(partner)]).toEqual([['correction'], ['correction']])
})

/** Runs the job at that moment, twice at once as two servers would, and gives the subjects of the new mail. */
async function remindAt(moment, admin) {
  const before = (await admin.get('/outbox')).total
  clock.set(moment)
  const { runtime } = await testServer()
  await Promise.all([1, 2].map(() => remindersJob.run(runtime.newWork(), {})))
  const { items, total } = await admin.get('/outbox')
  return items.slice(0, total - before).map(({ subject }) => subject)
}

const BOTH = [
  'Rappel pour le lot A1, Les Jardins de l’Erdre',
  'Rappel pour le lot A1, Les Jardins de l’Erdre',
  'À faire\u00A0: 3 échéances',
]

test('reminders go out in the morning, once before a deadline and once after it', async () => {
  const { admin, staff, buyer } = await signedSale()
  expect(await remindAt('2027-01-07T05:59:00Z', admin)).toEqual([])
  expect(await remindAt('2027-01-07T06:00:00Z', admin)).toEqual(BOTH)
  for (const day of ['07', '09', '10']) expect(await remindAt(`2027-01-${day}T08:00:00Z`, admin)).toEqual([])
  expect(await remindAt('2027-01-11T08:00:00Z', admin)).toEqual(BOTH)
  expect(await remindAt('2027-01-12T08:00:00Z', admin)).toEqual([])
  const reminders = async (user) =>
    (await user.get('/notifications')).items.filter(({ event }) => event === 'saleReminder')
  expect(await reminders(staff)).toHaveLength(6)
  expect((await reminders(buyer)).map(({ text }) => text)).toEqual(
    Array(2).fill(expect.stringContaining('Versement du dépôt de garantie, 9 janvier 2027')),
  )
})

test('after weeks down, each person gets one mail', async () => {
  const { admin } = await signedSale()
  expect(await remindAt('2027-01-30T08:00:00Z', admin)).toEqual([
    ...BOTH.slice(0, 2),
    'À faire\u00A0: 4 échéances',
  ])
})

test('an imported sale reminds the team, and sends its buyer nothing', async () => {
  const { admin, project } = await newSalesOffice()
  await admin.post(
    `/projects/${project.id}/units/import`,
    file('grid', 'Lot;Client;Mail;Date;Financement\nA1;Al Roy;al@example.com;08/11/2026;Prêt'),
  )
  expect(await remindAt('2027-01-07T08:00:00Z', admin)).toEqual(['À faire\u00A0: 1 échéance'])
})
