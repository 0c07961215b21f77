import { readdirSync } from 'node:fs'
import { strFromU8, unzipSync } from 'fflate'
import { sql } from 'kysely'
import { expect, test } from 'vitest'
import { file } from '../../../test/client.ts'
import { addContact, reservation } from '../../../test/organization.ts'
import { moveSale, newSalesOffice, optionOn, refusal, signedSale } from '../../../test/sales-office.ts'
import { pdfSaying } from '../../../test/samples.ts'
import { clock, runQueued, testServer } from '../../../test/server.ts'
import { buildingSite, VISIT } from '../../../test/site.ts'
import { removeFilesJob } from '../../platform/files.ts'

/** Searches every row of every table, so that one added later is searched too. */
async function tablesHolding(text: string) {
  const { db } = await testServer()
  const { rows: tables } =
    await sql`select format('%I.%I', schemaname, tablename) as name from pg_tables where schemaname in ('public', 'pgboss')`.execute(
      db,
    )
  const searches = tables.map(
    ({ name }) =>
      sql`select ${name}::text as name where exists (select from ${sql.raw(name)} as each where each::text ~* ${text})`,
  )
  return (await sql.join(searches, sql` union all `).execute(db)).rows.map(({ name }) => name)
}

test('consent to calls lasts a year under the French rules, and can be withdrawn', async () => {
  const { staff, contact } = await newSalesOffice()
  const path = `/contacts/${contact.id}/consents`
  await staff.post(path, { channel: 'calls', givenOn: '2025-12-01', source: 'Fair' })
  await staff.post(path, { channel: 'marketingMail', givenOn: '2025-12-01', source: 'Fair' })
  expect((await staff.get(path)).consents).toMatchObject([
    { endsOn: '2026-12-01', valid: false },
    { endsOn: null, valid: true },
  ])
  await staff.post(path, { channel: 'calls', givenOn: '2027-01-06', source: 'Form' })
  await staff.post(`${path}/withdrawal`, { channel: 'marketingMail' })
  expect((await staff.get(path)).consents).toMatchObject([
    { source: 'Form', valid: true },
    { withdrawnOn: '2027-01-06', valid: false },
  ])
})

test('a person’s export holds their records and files, and not a co-buyer’s', async () => {
  const { admin, staff, buyer, contact, spouse, path } = await signedSale()
  await staff.post(`/contacts/${contact.id}/notes`, { text: 'Likes the view' })
  await buyer.post(`${path}/uploads`, file('passport.pdf', await pdfSaying('Passport')))
  const [hers, his] = await Promise.all(
    [contact, spouse].map(async ({ id }) => unzipSync(await admin.get(`/contacts/${id}/personal-data`))),
  )
  expect(JSON.parse(strFromU8(hers['data.json']))).toMatchObject({
    contact: { email: contact.email },
    contactNotes: [{ text: 'Likes the view' }],
    sales: [{ lot: 'A1' }],
  })
  expect([hers, his].map((files) => Object.keys(files).join().includes('passport'))).toEqual([true, false])
})

test('a paper asked of one buyer is in their export, whoever sent it', async () => {
  const { admin, staff, project, contact, submit, welcomeBuyer } = await newSalesOffice()
  await admin.patch(`/projects/${project.id}`, { papers: [{ name: 'Passport', of: 'eachBuyer' }] })
  const spouse = await addContact(staff, { firstName: 'Marc' })
  const sale = await submit({ buyerContactIds: [contact.id, spouse.id] })
  const buyer = await welcomeBuyer(sale)
  const asked = (await buyer.get(`/sales/${sale.id}/documents`)).items.find(({ name }) =>
    name.includes('Marc'),
  )
  await buyer.post(`/documents/${asked.id}/file`, file('passport.pdf', await pdfSaying('Passport')))
  const holdsIt = async ({ id }) =>
    Object.keys(unzipSync(await admin.get(`/contacts/${id}/personal-data`)))
      .join()
      .includes('passport')
  expect([await holdsIt(contact), await holdsIt(spouse)]).toEqual([false, true])
})

test('a prospect is erased from every table, once their option has ended', async () => {
  const { admin, project, unit, addPartner } = await newSalesOffice()
  const partner = await addPartner()
  const key = { 'idempotency-key': crypto.randomUUID() }
  const prospect = await partner.post('/contacts', { lastName: 'Zygomar', email: 'zygomar@example.com' }, key)
  await partner.post('/registrations', { contactId: prospect.id, projectId: project.id })
  await partner.post(`/contacts/${prospect.id}/notes`, { text: 'Zygomar called' })
  await partner.patch(`/contacts/${prospect.id}/prospect`, { callBackOn: '2027-01-08' })
  const option = await partner.post('/options', { ...optionOn(unit, prospect), comment: 'For Zygomar' })
  await partner.post('/discount-requests', {
    ...optionOn(unit, prospect),
    amount: 40_000_00,
    comment: 'Zygomar insists',
  })
  const erase = () => admin.try.post(`/contacts/${prospect.id}/erasure`)

  expect((await refusal(erase())).code).toBe('contact_linked_to_option')
  expect(await tablesHolding('zygomar')).toContain('public.registrations')
  await partner.post(`/options/${option.id}/release`)
  expect((await erase()).body).toEqual({ kept: [] })
  expect(await tablesHolding('zygomar')).toEqual([])
})

test('a buyer is anonymized after delivery: the sale’s figures stay, and its proofs for ten years', async () => {
  const { admin, staff, unit, welcomeBuyer, reach } = await buildingSite()
  const contact = await addContact(staff, {
    lastName: 'Quizman',
    email: 'quizman@example.com',
    address: '1 rue Quizman',
    postcode: '44000',
    city: 'Nantes',
  })
  const sale = await staff.post('/sales', reservation(unit, contact))
  const [path, erasure] = [`/sales/${sale.id}`, `/contacts/${contact.id}/erasure`]
  const buyer = await welcomeBuyer(sale)
  await buyer.post(`${path}/messages`, { text: 'Hello from Quizman' })
  await buyer.post(`${path}/buyer-files`, { contactId: contact.id, birthPlace: 'Quizman town' })
  const passport = await buyer.post(`${path}/uploads`, file('Quizman.pdf', await pdfSaying('Passport')))
  await moveSale(staff, sale, 'signed', { note: 'Quizman came in' })
  await staff.post(`${path}/withdrawal-notices`, {
    contactId: contact.id,
    method: 'registeredLetter',
    presentedOn: '2027-01-06',
  })
  await moveSale(staff, sale, 'notaryDeed', { confirm: true })
  await reach(0)
  expect((await refusal(admin.try.post(erasure))).code).toBe('contact_linked_to_sale')
  await staff.post(`${path}/handover`, {
    ...VISIT,
    balance: 300_000_00,
    signedBy: 'Quizman',
    snags: [{ room: 'Hall', text: 'Quizman’s door' }],
  })

  const server = await testServer()
  const { fileId } = await server.db
    .selectFrom('documents')
    .select('fileId')
    .where('id', '=', passport.id)
    .executeTakeFirst()
  const isOnDisk = () =>
    readdirSync(server.environment.DATA_DIR, { recursive: true }).some((name) => name.includes(fileId))
  const announced = await admin.get(erasure)
  expect(isOnDisk()).toBe(true)
  expect(await admin.post(erasure)).toEqual(announced)
  await runQueued(server, removeFilesJob)

  expect(new Set(announced.kept.map(({ until }) => until))).toEqual(new Set(['2037-01-06']))
  expect([await tablesHolding('quizman'), isOnDisk()]).toEqual([[], false])
  expect((await buyer.try.get('/me')).status).toBe(401)
  expect(await admin.get(path)).toMatchObject({ step: 'delivered', netPrice: 300_000_00 })
  expect((await admin.get(`${path}/documents`)).total).toBe(announced.kept.length)
})

test('prospects silent for three years are listed, and the team’s own notes do not break the silence', async () => {
  clock.set('2024-01-01T10:00Z')
  const { admin, contact: silent, unit } = await newSalesOffice()
  const [visitor, buyer] = [await addContact(admin), await addContact(admin)]
  await admin.post('/sales', reservation(unit, buyer))
  const toErase = async () => (await admin.get('/contacts/to-erase')).items.map(({ id }) => id)
  for (let step = 0; step < 37; step++) {
    clock.advance({ days: 29 })
    expect(await toErase()).toEqual([])
  }
  await admin.post(`/contacts/${silent.id}/notes`, { text: 'No answer' })
  await admin.post(`/contacts/${visitor.id}/notes`, { kind: 'visit', text: 'Came by' })
  clock.advance({ days: 29 })
  expect(await toErase()).toEqual([silent.id])
})

test('an anonymized buyer says so, and takes nothing new', async () => {
  const { admin, staff, project, unit, contact, addUnit, submit } = await newSalesOffice()
  await moveSale(admin, await submit(), 'cancelled', { reason: 'sellerDecision' })
  const [path, other, held] = [`/contacts/${contact.id}`, await addContact(staff), await addUnit(project)]
  await staff.post('/options', optionOn(held, other))
  await admin.post(`${path}/erasure`)

  const blank = await staff.get(path)
  expect(blank).toMatchObject({ anonymizedOn: '2027-01-06', actions: [] })
  const answers = [
    await staff.try.patch(path, { version: blank.version, email: 'back@example.com' }),
    await staff.try.post(`${path}/notes`, { text: 'Called again' }),
    await staff.try.patch(`${path}/prospect`, { types: ['T3'], callBackOn: '2027-01-08' }),
    await staff.try.post(`${path}/consents`, { channel: 'calls', givenOn: '2027-01-06', source: 'Form' }),
    await staff.try.post('/options', optionOn(unit, contact)),
    await staff.try.post('/sales', reservation(unit, contact)),
    await staff.try.post(`/units/${held.id}/waiting-list`, { contactId: contact.id }),
    await staff.try.post(`/contacts/${other.id}/merge`, { contactId: contact.id }),
  ]
  expect(answers.map(({ status }) => status)).toEqual(answers.map(() => 403))
})
