import { expect, test } from 'vitest'
import { file } from '../../../test/client.ts'
import { inboxEvents, refusal } from '../../../test/sales-office.ts'
import { pagesOf, png } from '../../../test/samples.ts'
import { buildingSite, VISIT } from '../../../test/site.ts'

test('of two buyers who pick one slot, one gets it, with its calendar file', async () => {
  const { staff, project, deed } = await buildingSite()
  const sales = [await deed(), await deed()]
  await staff.post(`/projects/${project.id}/handover-slots`, {
    days: ['2027-07-01'],
    times: ['09:30', '11:00'],
    minutes: 90,
  })
  expect((await inboxEvents(sales[0].buyer)).at(-1)).toBe('slotsOffered')
  const { freeSlots } = await sales[0].buyer.get(`/sales/${sales[0].id}/handover`)
  const book = ({ id, buyer }, slot) => buyer.try.post(`/sales/${id}/handover-slot`, { slotId: slot.id })
  const answers = await Promise.all(sales.map((sale) => book(sale, freeSlots[0])))
  expect(new Set(answers.map(({ body }) => body.code))).toEqual(new Set([undefined, 'slot_taken']))

  const [winner, loser] = answers[0].status === 200 ? sales : sales.toReversed()
  expect((await winner.buyer.get(`/sales/${winner.id}/handover-slot/file`)).toString()).toMatch(
    /DTSTART:20270701T073000Z[^]*DURATION:PT90M/,
  )
  expect((await staff.get(`/sales/${winner.id}`)).stepDueOn).toBe('2027-07-01')
  expect(await refusal(staff.try.delete(`/handover-slots/${freeSlots[0].id}`))).toMatchObject({
    code: 'slot_taken',
  })
  await book(winner, freeSlots[1])
  expect((await book(loser, freeSlots[0])).status).toBe(200)
})

test('the handover makes a signed report, settles the price and delivers the sale, once', async () => {
  const { admin, staff, project, deed } = await buildingSite()
  await admin.patch(`/projects/${project.id}`, { worksAcceptedOn: '2026-12-15' })
  const { id, buyer } = await deed()
  const photo = await staff.post(`/sales/${id}/attachments`, file('a.png', png()))
  const visit = {
    ...VISIT,
    signedBalance: 290_000_00,
    snags: [{ room: 'Séjour', text: 'Rayure | *plinthe* 👎', trade: 'painting', photoIds: [photo.id] }],
  }
  expect(await refusal(staff.try.post(`/sales/${id}/handover`, { ...visit, balance: 1 }))).toMatchObject({
    code: 'sale_changed',
  })
  const record = () => staff.post(`/sales/${id}/handover`, visit, { 'idempotency-key': 'visit' })
  const { reportId, warranties, balance } = await record()
  expect([(await record()).reportId, balance, (await buyer.get(`/sales/${id}`)).step]).toEqual([
    reportId,
    0,
    'delivered',
  ])
  expect((await pagesOf(await buyer.get(`/documents/${reportId}/file`)))[0]).toMatch(
    /intégralement réglé.*était de 290\s000.*Porte 3.*Eau 12.*Séjour Rayure \| \*plinthe\* \?.*Signé à l’écran par Hélène/,
  )
  expect(warranties.map(({ endsOn }) => endsOn)).toEqual([
    '2027-02-08',
    '2027-12-15',
    '2028-12-15',
    '2036-12-15',
  ])
  expect(await buyer.get(`/attachments/${photo.id}/file`)).toEqual(Buffer.from(png()))
})

test('only the last 5% can be in escrow, and it is not due', async () => {
  const { staff, deed } = await buildingSite()
  const { id } = await deed()
  await staff.post(`/sales/${id}/handover`, { ...VISIT, settlement: 'escrow' })
  expect((await staff.get(`/sales/${id}/statement`)).totals).toMatchObject({
    called: 300_000_00,
    inEscrow: 15_000_00,
    due: 270_000_00,
  })
})

test('a snag is fixed by the team, and accepted or reopened by its buyer alone', async () => {
  const { staff, project, deed } = await buildingSite()
  const { id, buyer } = await deed()
  const snag = await buyer.post(`/sales/${id}/snags`, { room: 'Cuisine', text: 'Fuite' })
  const move = async (user, status) => (await user.try.patch(`/snags/${snag.id}`, { status })).status
  await staff.patch(`/snags/${snag.id}`, { trade: 'plumbing' })
  expect(
    (await staff.get(`/snags/export?format=csv&projectId=${project.id}&trade=plumbing`)).toString(),
  ).toContain('Plomberie;A2;Cuisine;Fuite')
  expect((await staff.get('/deadlines')).items[0]).toMatchObject({ kind: 'snags', dueOn: '2027-02-05' })
  const moves = [
    [buyer, 'fixed', 403],
    [staff, 'fixed', 200],
    [staff, 'accepted', 403],
    [buyer, 'open', 200],
    [staff, 'fixed', 200],
    [buyer, 'accepted', 200],
  ]
  for (const [user, status, answer] of moves) expect(await move(user, status), status).toBe(answer)
})
