import { expect, test } from 'vitest'
import { file } from '../../../test/client.ts'
import { PASSWORD } from '../../../test/organization.ts'
import { inboxEvents, moveSale, refusal } from '../../../test/sales-office.ts'
import { pagesOf, pdfSaying } from '../../../test/samples.ts'
import { clock, runQueued, testServer } from '../../../test/server.ts'
import { buildingSite, STAGES } from '../../../test/site.ts'
import { mailJob } from '../mail/deliver-mail.ts'
import { callLettersJob } from './call-letters.ts'

const IBAN = 'FR7630006000011234567890189'
const writeLetters = async () => runQueued(await testServer(), callLettersJob)
const stage = (cumulativePercent, milestone = null) => ({
  name: `${cumulativePercent}`,
  milestone,
  cumulativePercent,
})

test.each([
  [
    [stage(36, 'foundations'), stage(100, 'handover')],
    { code: 'fund_call_over_legal_cap', maxPercent: 35, article: 'R261-14' },
  ],
  [
    [stage(30), stage(70, 'watertight'), stage(95, 'completion'), stage(98), stage(100, 'handover')],
    { stage: '98', maxPercent: 95 },
  ],
  [[stage(95), stage(100, 'handover')], { stage: '95', maxPercent: 35 }],
  [[stage(60), stage(70, 'watertight'), stage(100, 'handover')], { stage: '60', maxPercent: 35 }],
  [[stage(35, 'foundations'), stage(90), stage(100, 'handover')], { stage: '90', maxPercent: 70 }],
  [[stage(30), stage(30), stage(100, 'handover')], { reason: 'notRising' }],
  [[stage(30, 'watertight'), stage(35, 'foundations')], { reason: 'milestoneOrder' }],
  [[stage(35, 'foundations')], { reason: 'incomplete' }],
])('a schedule that cannot be is refused (%#)', async (stages, problem) => {
  const { admin, project } = await buildingSite()
  expect(await refusal(admin.try.put(`/projects/${project.id}/payment-schedule`, { stages }))).toMatchObject(
    problem,
  )
})

test('a stage calls each deeded sale of its building once, credits the deposit, and mails a letter with no IBAN', async () => {
  const { admin, project, stages, submit, deed, reach, amountsOf } = await buildingSite()
  await admin.put(`/projects/${project.id}/bank-account`, { iban: IBAN, holder: 'SCCV', password: PASSWORD })
  const [inA, inB, reserved] = [await deed({ building: 'A' }), await deed({ building: 'B' }), await submit()]
  expect((await admin.get(`/stages/${stages[0].id}/calls?building=A`)).calls).toMatchObject([
    { saleId: inA.id, amount: 105_000_00 },
  ])

  const { id: certificateId } = await admin.post(
    `/projects/${project.id}/attachments`,
    file('a.pdf', await pdfSaying('Certified')),
  )
  const [first] = await Promise.all([1, 2].map(() => reach(0, { building: 'A', certificateId })))
  expect(first).toMatchObject({ calls: 1, lettersPending: 1 })
  await reach(0)
  await writeLetters()
  expect(await Promise.all([inA, inB, reserved].map(amountsOf))).toEqual([[105_000_00], [105_000_00], []])

  const [letter, certificate] = (await inA.buyer.get(`/sales/${inA.id}/documents`)).items
  const [text] = await pagesOf(await inA.buyer.get(`/documents/${letter.id}/file`))
  expect(text).toMatch(/Appel de fonds n° 1.*105 000 €.*– 15 000 €.*21 janvier 2027 90 000 €/)
  expect(await pagesOf(await inA.buyer.get(`/documents/${certificate.id}/file`))).toEqual(['Certified'])

  const { runtime, db } = await testServer()
  const sent = []
  const mail = await db
    .updateTable('outbox')
    .set({ status: 'queued' })
    .where('documentId', '=', letter.id)
    .returning('id')
    .executeTakeFirst()
  await mailJob.run(
    { ...runtime.newWork(), mailer: { send: async (posted) => sent.push(posted) } },
    { mailId: mail.id },
  )
  expect(await pagesOf(sent[0].attachments[0].content)).toEqual([text])
  expect(JSON.stringify([text, await admin.get('/outbox')])).not.toMatch(/FR76/)
  expect((await inA.buyer.get(`/sales/${inA.id}/statement`)).bankAccount.iban).toBe(IBAN)
})

test('a later deed is called for the stages reached, and each sale keeps the schedule that it was deeded with', async () => {
  const { admin, project, deed, reach, amountsOf } = await buildingSite()
  const early = await deed({ price: 333_333_33 })
  await admin.put(`/projects/${project.id}/payment-schedule`, {
    stages: [stage(30, 'foundations'), ...STAGES.slice(1)],
  })
  for (const index of [0, 1]) await reach(index)
  const late = await deed()
  expect(await amountsOf(late)).toEqual([90_000_00, 120_000_00])
  await moveSale(admin, early, 'delivered')
  expect(await amountsOf(early)).toEqual([116_666_66, 116_666_67, 100_000_00])
  await moveSale(admin, late, 'signed')
  expect(await amountsOf(late)).toEqual([])
})

test('two letters sent together ask for nothing twice', async () => {
  const { deed, reach } = await buildingSite()
  for (const index of [0, 1]) await reach(index)
  const { id, buyer } = await deed()
  await writeLetters()
  const { items } = await buyer.get(`/sales/${id}/fund-calls`)
  const [text] = await pagesOf(await buyer.get(`/documents/${items[1].documentId}/file`))
  expect(text).toMatch(/21 janvier 2027 105 000 €.*ne comprend pas 90 000 €/)
})

test('a stage marked by mistake is withdrawn, last first, and its calls stay as void', async () => {
  const { admin, deed, reach } = await buildingSite()
  const sale = await deed()
  const reaches = [await reach(0), await reach(1)]
  await writeLetters()
  const withdraw = ({ id }) => admin.try.post(`/reaches/${id}/withdrawal`, { reason: 'Too early' })
  expect(await refusal(withdraw(reaches[0]))).toMatchObject({ code: 'later_stage_called' })
  await withdraw(reaches[1])
  await reach(1)
  const { calls, totals } = await sale.buyer.get(`/sales/${sale.id}/statement`)
  expect(calls.map(({ number, voided }) => [number, voided])).toEqual([
    [1, false],
    [2, true],
    [3, false],
  ])
  expect(totals.called).toBe(210_000_00)
  expect(await inboxEvents(sale.buyer)).toContain('fundCallVoided')
})

test('payments are partial or reversed, what is late bears interest, and the deadline list follows', async () => {
  const { admin, staff, project, deed, reach } = await buildingSite()
  await admin.put(`/projects/${project.id}/payment-schedule`, { stages: STAGES, lateInterestPercent: 1 })
  const sale = await deed()
  await reach(0)
  const pay = (amount, paidOn = '2027-01-06') =>
    staff.try.post(`/sales/${sale.id}/payments`, { amount, paidOn })
  const wrong = (await pay(90_000_00)).body
  const reversals = await Promise.all(
    [1, 2].map(() => staff.try.post(`/payments/${wrong.id}/reversal`, { reason: 'Typo' })),
  )
  expect(new Set(reversals.map(({ status }) => status))).toEqual(new Set([201, 409]))
  expect(await refusal(pay(285_000_01))).toMatchObject({ code: 'payment_over_balance', max: 285_000_00 })
  await pay(60_000_00)

  clock.advance({ days: 25 })
  const totals = {
    price: 300_000_00,
    called: 105_000_00,
    paid: 75_000_00,
    inEscrow: 0,
    due: 30_000_00,
    late: 30_000_00,
    interest: 100_00,
  }
  expect(await staff.get(`/projects/${project.id}/payments`)).toMatchObject({ totals, sales: [totals] })
  expect((await staff.get(`/projects/${project.id}/payments/export?format=csv`)).toString()).toContain(
    '105000,00;75000,00;30000,00',
  )
  expect((await sale.buyer.get('/deadlines')).items).toMatchObject([
    { kind: 'fundCall', dueOn: '2027-01-21', amount: 30_000_00 },
  ])
  await pay(30_000_00, '2027-01-31')
  expect((await sale.buyer.get('/deadlines')).items).toEqual([])
})

test('what was called and paid before the project came here is recorded, and asked of nobody', async () => {
  const { admin, project, reach } = await buildingSite()
  const importDeed = (lot) =>
    admin.post(
      `/projects/${project.id}/units/import`,
      file(
        'grid',
        `Lot;Type;Étage;Surface;Prix;Client;Mail;Date acte;Dépôt\n${lot};T3;1;60;300000;Al Roy;al@example.com;02/06/2026;15000`,
      ),
    )
  await importDeed('C1')
  await reach(0, { alreadyPaid: true })
  clock.advance({ minutes: 1 })
  await importDeed('C2')
  await writeLetters()
  expect((await admin.get(`/projects/${project.id}/payments`)).totals).toMatchObject({
    called: 210_000_00,
    paid: 210_000_00,
    due: 0,
  })
  expect((await admin.get('/outbox?q=al@example')).total).toBe(0)
})

test('changing the IBAN takes a valid one and the password, is audited, and alerts admins and buyers', async () => {
  const { admin, project, addUser, deed } = await buildingSite()
  const [colleague, sale] = [await addUser('admin'), await deed()]
  const set = (iban, password = PASSWORD) =>
    admin.try.put(`/projects/${project.id}/bank-account`, { iban, holder: 'SCCV', password })
  expect((await refusal(set(IBAN.replace(/9$/, '8')))).errors).toMatchObject([{ code: 'iban_invalid' }])
  expect(await refusal(set(IBAN, 'guess'))).toMatchObject({ code: 'password_wrong' })
  await set('fr76 3000 6000 0112 3456 7890 189')
  await set('DE89370400440532013000')
  expect((await admin.get('/audit?subject=payments')).items[0].changes).toEqual([
    { field: 'iban', from: IBAN, to: 'DE89370400440532013000' },
  ])
  expect([(await inboxEvents(colleague)).at(-1), (await inboxEvents(sale.buyer)).at(-1)]).toEqual([
    'bankAccountSet',
    'bankAccountChanged',
  ])
  expect(new Set((await admin.get('/outbox?limit=3')).items.map(({ recipient }) => recipient))).toEqual(
    new Set([admin.email, colleague.email, sale.buyer.email]),
  )
})
