import { unzipSync } from 'fflate'
import { expect, test } from 'vitest'
import { file } from '../../../test/client.ts'
import { addContact, reservation } from '../../../test/organization.ts'
import { moveSale, newSalesOffice, refusal, signedSale } from '../../../test/sales-office.ts'
import { pagesOf, png } from '../../../test/samples.ts'
import { clock } from '../../../test/server.ts'

const noticeTo = ({ id }, presentedOn) => ({ contactId: id, method: 'registeredLetter', presentedOn })

test('a couple with a loan goes from signature to deed with nothing outstanding', async () => {
  const { staff, sale, contact, spouse, path, record, toDo } = await signedSale()
  expect((await refusal(staff.try.post(`${path}/steps`, { to: 'notaryDeed' }))).outstanding).toEqual([
    'loanOfferMissing',
    'depositMissing',
    'withdrawalPeriodOpen',
    'draftDeedNotNotified',
  ])
  for (const buyer of [contact, spouse])
    await staff.post(`${path}/withdrawal-notices`, noticeTo(buyer, '2027-01-06'))
  await record({ depositReceivedOn: '2027-01-06', draftDeedNotifiedOn: '2027-01-06' })
  clock.advance({ days: 20 })
  await moveSale(staff, sale, 'loanOffer')
  expect(await toDo()).toEqual(['2027-02-06 loanAcceptance', '2027-07-06 deed'])
  await expect(record({ loanAcceptedOn: '2027-01-26' })).rejects.toThrow('loanAcceptedEarly')

  clock.advance({ days: 14 })
  await record({ loanAcceptedOn: '2027-02-06' })
  expect(await toDo()).toEqual(['2027-06-06 loanLapse', '2027-07-06 deed'])
  await record({ deedAppointmentOn: '2027-02-09', deedAppointmentTime: '14:30' })
  expect([await toDo(), (await staff.get(path)).stepDueOn]).toEqual([
    ['2027-02-09 deedAppointment'],
    '2027-02-09',
  ])
  expect(await moveSale(staff, sale, 'notaryDeed')).toMatchObject({ step: 'notaryDeed' })
})

test('each buyer has their own notice, proof and last day, and one withdrawal ends the sale', async () => {
  clock.set('2028-12-15T09:00:00Z')
  const { staff, unit, contact, spouse, path, record, toDo, statusOf } = await signedSale()
  const write = ({ id }) => staff.try.post(`${path}/letters`, { purpose: 'withdrawalNotice', contactId: id })
  expect((await refusal(write(contact))).fields).toEqual(['buyer.address', 'buyer.postcode', 'buyer.city'])
  const pages = await pagesOf(await staff.get(`/documents/${(await write(spouse)).body.id}/file`))
  expect(pages.slice(0, 2)).toEqual([
    expect.stringContaining('Marc Lefèvre 9 rue des Lilas'),
    expect.stringContaining('Contrat de réservation'),
  ])

  // Strasbourg also keeps the 26th of December.
  const notices = [contact, spouse].map((buyer) =>
    staff.post(`${path}/withdrawal-notices`, noticeTo(buyer, '2028-12-15')),
  )
  const [first, second] = await Promise.all(notices)
  expect([first.endsOn, second.endsOn]).toEqual(['2028-12-26', '2028-12-27'])
  const { proofId } = await staff.post(`/withdrawal-notices/${first.id}/proof`, file('ar.png', png()))
  expect(await staff.get(`/documents/${proofId}/file`)).toEqual(Buffer.from(png()))
  const corrected = await staff.post(`${path}/withdrawal-notices`, noticeTo(contact, '2028-12-15'))
  expect(corrected.proofId).toBe(proofId)
  const beforeSignature = staff.post(`${path}/withdrawal-notices`, noticeTo(contact, '2028-12-14'))
  await expect(beforeSignature).rejects.toThrow('date_too_early')

  await record({ depositReceivedOn: '2028-12-15' })
  clock.advance({ days: 15 })
  const withdraw = ({ id }) => staff.try.post(`${path}/withdrawal`, { contactId: id, sentOn: '2028-12-27' })
  expect((await refusal(withdraw(contact))).outstanding).toEqual(['withdrawalPeriodOver'])
  expect((await withdraw(spouse)).body.withdrawals[1].withdrawnOn).toBe('2028-12-27')
  expect([await statusOf(unit), await toDo()]).toEqual(['available', ['2029-01-17 refund']])
})

test('a refused loan leads to the refund, and days that cannot be are refused', async () => {
  const { staff, sale, record, toDo } = await signedSale()
  await expect(record({ depositReceivedOn: '2027-01-07' })).rejects.toThrow('date_in_future')
  await expect(record({ loanConditionUntil: '2027-02-05' })).rejects.toThrow('L313-41')
  await record({
    depositReceivedOn: '2027-01-06',
    loanConditionUntil: '2027-04-01',
    loanRefusedOn: '2027-01-06',
  })
  expect(await toDo()).toContain('2027-04-01 loanRefusal')
  await expect(record({ depositRefundedOn: '2027-01-06' })).rejects.toThrow('step_not_allowed')
  await moveSale(staff, sale, 'cancelled', { reason: 'loanRefused' })
  expect(await toDo()).toEqual(['2027-01-20 refund'])
  await record({ depositRefundedOn: '2027-01-06' })
  expect(await toDo()).toEqual([])
})

test('a company, and anyone without the French rules, has no withdrawal period', async () => {
  const [french, other] = [await signedSale(), await signedSale({ legalRules: 'none' })]
  await french.staff.patch(`/contacts/${french.contact.id}`, { companyName: 'SCI Pont' })
  for (const { staff, path, contact } of [french, other])
    expect(
      await refusal(staff.try.post(`${path}/withdrawal-notices`, noticeTo(contact, '2027-01-06'))),
    ).toMatchObject({ code: 'no_withdrawal_right' })
  expect(await other.toDo()).toEqual([
    '2027-01-09 deposit',
    '2027-01-21 loanApplication',
    '2027-03-07 loanOffer',
  ])
})

test('approval requests the project’s papers once, in one mail', async () => {
  const { admin, project, submit } = await newSalesOffice()
  const papers = [
    { name: 'Identité', of: 'eachBuyer' },
    { name: 'Domicile', of: 'sale' },
    { name: 'Simulation', of: 'loan' },
  ]
  await admin.patch(`/projects/${project.id}`, { papers })
  const sale = await submit()
  for (const step of ['approved', 'submitted', 'approved']) await moveSale(admin, sale, step)
  expect((await admin.get(`/sales/${sale.id}/documents`)).items.filter(({ dueOn }) => dueOn)).toMatchObject([
    { name: 'Domicile', dueOn: '2027-01-20' },
    { name: 'Identité · Hélène Lefèvre' },
  ])
  expect((await admin.get('/outbox')).items.filter(({ body }) => body.includes('• Domicile'))).toHaveLength(1)
})

test('what a buyer enters reaches the team and the contract, and never the partner', async () => {
  const { admin, unit, addPartner, welcomeBuyer } = await newSalesOffice()
  const partner = await addPartner()
  const sale = await partner.post('/sales', reservation(unit, partner.contact))
  const [path, contactPath] = [`/sales/${sale.id}`, `/contacts/${partner.contact.id}`]
  const buyer = await welcomeBuyer(sale)
  await buyer.post(`${path}/buyer-files`, { contactId: partner.contact.id, birthPlace: 'Brest' })
  expect(
    (await buyer.try.post(`${path}/buyer-files`, { contactId: (await addContact(admin)).id, city: 'Nice' }))
      .status,
  ).toBe(404)
  expect((await admin.get(`${path}/contract-changes`)).changes).toEqual([
    { field: 'buyers[0].birthPlace', from: null, to: 'Brest' },
  ])

  await admin.patch(contactPath, { birthPlace: 'Quimper' })
  await partner.patch(contactPath, { birthPlace: null })
  expect([(await admin.get(contactPath)).birthPlace, (await partner.get(contactPath)).birthPlace]).toEqual([
    'Quimper',
    null,
  ])
  const { templateId } = (await admin.get(`${path}/documents`)).items[0]
  const contract = `/documents/${(await admin.post(`${path}/documents`, { templateId })).id}/file`
  expect((await pagesOf(await buyer.get(contract)))[0]).toContain('à Quimper')
  expect((await partner.try.get(contract)).status).toBe(404)
})

test('a notice is out of date only when a value that it printed has changed', async () => {
  const { admin, contact, path } = await signedSale()
  const template = await admin.post('/templates', {
    name: 'Hello',
    kind: 'notice',
    body: '{{ buyer.firstName }}',
  })
  const { id } = await admin.post(`${path}/documents`, { templateId: template.id })
  const outdatedAfter = async (edit) =>
    admin
      .patch(`/contacts/${contact.id}`, edit)
      .then(async () => (await admin.get(`${path}/contract-changes`)).documents)
  expect(await outdatedAfter({ city: 'Brest' })).toEqual([])
  expect(await outdatedAfter({ firstName: 'Léna' })).toEqual([
    { id, changes: [{ field: 'buyers[0].firstName', from: 'Hélène', to: 'Léna' }] },
  ])
})

test('the notary’s zip holds a summary and every current paper, under safe names', async () => {
  const { admin, staff, buyer, unit, path } = await signedSale({}, { discount: 5000_00 })
  await admin.post(`/units/${unit.id}/plan`, file('plan.png', png()))
  const request = await staff.post(`${path}/requests`, { name: '../Identité', dueOn: '2027-02-01' })
  await buyer.post(`/documents/${request.id}/file`, file('IMG_1.png', png(7)))
  const files = unzipSync(await staff.get(`${path}/notary-file`))
  expect(Object.keys(files)).toEqual([
    'Synthèse.pdf',
    'Documents/01 Contrat de réservation.pdf',
    'Documents/02 ..-Identité.png',
    'Plans/01 A1.png',
  ])
  expect(Buffer.from(files['Documents/02 ..-Identité.png'])).toEqual(Buffer.from(png(7)))
  expect((await pagesOf(files['Synthèse.pdf']))[0]).toMatch(
    /Marc Lefèvre.*Strasbourg.*Remise 5\s000.*Montant du prêt 200\s000.*Contrat signé 6 janvier 2027/,
  )
})
