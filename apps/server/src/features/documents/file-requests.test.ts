import { expect, test } from 'vitest'
import { file } from '../../../test/client.ts'
import { addContact } from '../../../test/organization.ts'
import { inboxEvents, moveSale, newSalesOffice, refusal } from '../../../test/sales-office.ts'
import { png } from '../../../test/samples.ts'

const ASKED = { name: 'Proof of identity', dueOn: '2027-01-20' }

async function openRequest() {
  const office = await newSalesOffice()
  const sale = await office.submit()
  const buyer = await office.welcomeBuyer(sale)
  const request = await office.staff.post(`/sales/${sale.id}/requests`, ASKED)
  const uploadsFor = async (user) =>
    (await user.get(`/sales/${sale.id}/documents`)).items.filter(({ kind }) => kind === 'upload')
  return { ...office, sale, buyer, uploadsFor, path: `/documents/${request.id}` }
}

test('a request is answered, refused with a reason, answered again and accepted', async () => {
  const { staff, buyer, path, uploadsFor } = await openRequest()
  expect(await uploadsFor(buyer)).toMatchObject([
    { ...ASKED, status: 'requested', fileUrl: null, actions: ['provide'] },
  ])
  await buyer.post(`${path}/file`, file('blurred.png', png(1)))
  expect(await uploadsFor(staff)).toMatchObject([{ status: 'received', actions: ['review'] }])

  expect(await refusal(staff.try.post(`${path}/review`, { accepted: false }))).toMatchObject({
    errors: [{ field: 'reason', code: 'required' }],
  })
  await staff.post(`${path}/review`, { accepted: false, reason: 'Blurred' })
  expect(await uploadsFor(buyer)).toMatchObject([{ status: 'requested', refusalReason: 'Blurred' }])

  await buyer.post(`${path}/file`, file('sharp.png', png(2)))
  expect(await staff.post(`${path}/review`, { accepted: true })).toMatchObject({
    accepted: true,
    refusalReason: null,
    actions: [],
  })
  expect(await buyer.get(`${path}/file`)).toEqual(Buffer.from(png(2)))
  const refused = (await uploadsFor(staff)).find(({ superseded }) => superseded)
  expect(await staff.get(`/documents/${refused.id}/file`)).toEqual(Buffer.from(png(1)))
  expect(await inboxEvents(buyer)).toEqual(['fileRequested', 'fileRefused', 'fileAccepted'])
  expect((await inboxEvents(staff)).slice(-2)).toEqual(['fileUploaded', 'fileUploaded'])
})

test('of two answers at once one is kept, and an answered request cannot be withdrawn', async () => {
  const { staff, buyer, path } = await openRequest()
  const answers = await Promise.all(
    [staff, buyer].map((user) => user.try.post(`${path}/file`, file('a.png', png()))),
  )
  expect(new Set(answers.map(({ status }) => status))).toEqual(new Set([201, 409]))
  expect(await refusal(staff.try.delete(path))).toMatchObject({ code: 'request_changed' })
})

test('a withdrawn request leaves the portal', async () => {
  const { staff, buyer, path, uploadsFor } = await openRequest()
  await staff.delete(path)
  expect(await uploadsFor(buyer)).toEqual([])
})

test('a cancelled sale asks for nothing more', async () => {
  const { admin, staff, sale, buyer, uploadsFor } = await openRequest()
  await admin.post(`/sales/${sale.id}/steps`, { to: 'cancelled', reason: 'other', confirm: true })
  expect(await uploadsFor(buyer)).toEqual([])
  expect(await refusal(staff.try.post(`/sales/${sale.id}/requests`, ASKED))).toMatchObject({
    code: 'sale_cancelled',
  })
})

test('a request needs an approved sale and a day to come, and a couple’s one address gets one mail', async () => {
  const { admin, staff, contact, submit } = await newSalesOffice()
  const spouse = await addContact(staff, { email: contact.email })
  const sale = await submit({ buyerContactIds: [contact.id, spouse.id] })
  const ask = (fields = {}) => staff.try.post(`/sales/${sale.id}/requests`, { ...ASKED, ...fields })
  expect(await refusal(ask())).toMatchObject({ code: 'sale_not_approved' })
  await moveSale(admin, sale, 'approved')
  expect(await refusal(ask({ dueOn: '2027-01-05' }))).toMatchObject({ errors: [{ code: 'date_in_past' }] })
  await ask()
  expect(
    (await admin.get('/outbox')).items.filter(({ subject }) => subject.includes(ASKED.name)),
  ).toHaveLength(1)
})
