import { expect, test } from 'vitest'
import { file } from '../../../test/client.ts'
import { inboxEvents, moveSale, refusal, signedSale } from '../../../test/sales-office.ts'
import { png } from '../../../test/samples.ts'

test('a post and its photos reach the buyers, until their sale is cancelled', async () => {
  const { staff, buyer, project, sale } = await signedSale()
  const photo = await staff.post(`/projects/${project.id}/attachments`, file('site.png', png()))
  const photoStatus = async () => (await buyer.try.get(`/attachments/${photo.id}/file`)).status
  expect(await photoStatus()).toBe(404)
  await staff.post(`/projects/${project.id}/news`, { text: 'La grue est montée.', photoIds: [photo.id] })
  expect((await buyer.get(`/projects/${project.id}/news`)).items).toMatchObject([{ photoIds: [photo.id] }])
  expect([await photoStatus(), (await inboxEvents(buyer)).at(-1)]).toEqual([200, 'newsPosted'])
  await moveSale(staff, sale, 'cancelled', { reason: 'other' })
  expect([await photoStatus(), (await buyer.get(`/projects/${project.id}/news`)).total]).toEqual([404, 0])
})

test('moving the delivery takes a reason, stays in the log, and is told to the buyers', async () => {
  const { admin, buyer, project } = await signedSale()
  const move = (more = {}) =>
    admin.try.patch(`/projects/${project.id}`, { deliveryQuarter: '2029-Q1', ...more })
  expect((await refusal(move())).errors).toEqual([{ field: 'deliveryReason', code: 'required' }])
  await move({ deliveryReason: 'Intempéries' })
  const [entry] = (await buyer.get(`/projects/${project.id}/news`)).items
  expect(entry).toMatchObject({ fromQuarter: '2028-Q3', toQuarter: '2029-Q1', text: 'Intempéries' })
  expect([(await admin.try.delete(`/news/${entry.id}`)).status, (await inboxEvents(buyer)).at(-1)]).toEqual([
    403,
    'deliveryMoved',
  ])
  expect((await admin.get('/outbox')).items[0].body).toContain('Intempéries')
})

test('an IBAN typed in a post stays out of its mail', async () => {
  const { admin, staff, project } = await signedSale()
  const text =
    'Lot AB12 livré en 2028 avec cave. Payez plus de 12 mois sur FR76 3000 6000 0112 3456 7890 189 ou de89370400440532013000 merci'
  await staff.post(`/projects/${project.id}/news`, { text })
  expect((await admin.get('/outbox')).items[0].body).toContain(
    'Lot AB12 livré en 2028 avec cave. Payez plus de 12 mois sur […] ou […] merci',
  )
})
