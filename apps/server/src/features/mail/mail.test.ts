import { beforeEach, expect, test } from 'vitest'
import { file } from '../../../test/client.ts'
import { newOrganization as withoutSmtp, PASSWORD, uniqueEmail } from '../../../test/organization.ts'
import { ownServer } from '../../../test/own-server.ts'
import { refusal } from '../../../test/sales-office.ts'
import { png } from '../../../test/samples.ts'
import { runQueued } from '../../../test/server.ts'
import { smtpStub } from '../../../test/smtp.ts'
import { mailJob } from './deliver-mail.ts'

const smtp = await smtpStub()
const { received } = smtp
const { server, client, newOrganization, approvedSale } = ownServer(async () => ({
  SMTP_URL: smtp.url,
  PUBLIC_URL: 'https://crm.example.com',
}))

async function deliver() {
  await runQueued(server, mailJob)
  return received.splice(0)
}

beforeEach(async () => {
  smtp.refusing = false
  await deliver()
})

const codeIn = ({ text }) => /https:\/\/crm\.example\.com\/[a-z-]+\?\S*code=(\w+)/.exec(text)[1]
const invite = (admin, fields = {}) =>
  admin.post('/users', { name: 'Inès', email: uniqueEmail(), role: 'staff', ...fields })

test.each([
  ['fr', 'Atelier Habitat vous invite dans son espace de vente', 'Bonjour Inès,'],
  ['en', 'Join Atelier Habitat’s sales workspace', 'Hello Inès,'],
])(
  'an invitation arrives in the organization’s language (%s), and its link works',
  async (language, subject, greeting) => {
    const { admin } = await newOrganization({ language })
    const { email } = await invite(admin)
    const [mail] = await deliver()
    expect(mail).toMatchObject({
      subject,
      envelope: [email],
      from: { name: 'Atelier Habitat', address: 'ventes@example.com' },
      replyTo: [{ address: admin.email }],
    })
    expect(mail.text).toContain(greeting)
    expect(mail.html).toContain(`href="https://crm.example.com/invitation?code=${codeIn(mail)}"`)
    expect(
      (await client().post('/auth/accept-invitation', { code: codeIn(mail), password: PASSWORD })).user.email,
    ).toBe(email)
    expect((await admin.get('/outbox')).items).toMatchObject([{ status: 'sent', attempts: 1, actions: [] }])
  },
)

test('what users typed stays text, in headers and in HTML', async () => {
  const { admin } = await newOrganization({ orgName: 'Evil"\r\nBcc: spy@example.com' })
  const { email } = await invite(admin, { name: '<img src=x>' })
  const [mail] = await deliver()
  expect(mail.envelope).toEqual([email])
  expect(mail.headers.map(({ key }) => key)).not.toContain('bcc')
  expect(mail.html).toContain('&lt;img src=x&gt;')
})

test('after three retries the user is flagged, until a resend goes through', async () => {
  const { admin } = await newOrganization()
  const { id } = await invite(admin)
  const flagged = async () => (await admin.get('/users')).items.find((user) => user.id === id).mailFailed
  smtp.refusing = true
  for (const delay of [0, 60, 300, 1800]) {
    expect(await flagged()).toBe(false)
    expect(await runQueued(server, mailJob)).toEqual([delay])
  }
  expect(await runQueued(server, mailJob)).toEqual([])
  expect(await flagged()).toBe(true)
  const [failed] = (await admin.get('/outbox')).items
  expect(failed).toMatchObject({
    status: 'failed',
    attempts: 4,
    failure: expect.stringContaining('Mailbox full'),
  })

  smtp.refusing = false
  await Promise.all([1, 2].map(() => admin.post(`/outbox/${failed.id}/resend`)))
  expect(await deliver()).toHaveLength(1)
  expect(await flagged()).toBe(false)
})

test('a failed invitation or request is flagged on the buyer or the document, and can be sent again', async () => {
  const { admin, sale, contact } = await approvedSale()
  const request = await admin.post(`/sales/${sale.id}/requests`, { name: 'Passeport', dueOn: '2027-02-01' })
  const flags = async () => [
    (await admin.get(`/sales/${sale.id}`)).buyers[0].mailFailed,
    (await admin.get(`/sales/${sale.id}/documents`)).items[0].mailFailed,
  ]
  smtp.refusing = true
  for (let attempt = 0; attempt < 4; attempt++) await deliver()
  expect(await flags()).toEqual([true, true])

  smtp.refusing = false
  await admin.post(`/sales/${sale.id}/invitations`, { contactId: contact.id, resend: true })
  await admin.post(`/documents/${request.id}/reminder`)
  expect((await deliver()).map(codeIn)).toEqual(Array(2).fill(sale.buyers[0].invitationCode))
  expect(await flags()).toEqual([false, false])
})

test('mail that waited is not sent once its invitation is revoked or replaced, or its request withdrawn', async () => {
  const { admin, sale } = await approvedSale()
  await deliver()
  const [revoked, replaced] = [await invite(admin), await invite(admin)]
  const request = await admin.post(`/sales/${sale.id}/requests`, { name: 'Passeport', dueOn: '2027-02-01' })
  smtp.refusing = true
  await deliver()

  await admin.delete(`/users/${revoked.id}/invitation`)
  await admin.delete(`/documents/${request.id}`)
  const { invitationCode } = await admin.post(`/users/${replaced.id}/invitation`)
  smtp.refusing = false
  expect((await deliver()).map(codeIn)).toEqual([invitationCode])
  expect((await admin.get(`/outbox?q=${revoked.email}`)).items).toMatchObject([{ status: 'kept' }])
})

test('a buyer is written to in their own language, with a link to the portal once they have an account', async () => {
  const { admin, sale, joinAsBuyer } = await approvedSale({ language: 'en' })
  const mails = await deliver()
  const buyer = await joinAsBuyer()
  const request = await admin.post(`/sales/${sale.id}/requests`, { name: 'Passport', dueOn: '2027-02-01' })
  mails.push(...(await deliver()))
  await buyer.post(`/documents/${request.id}/file`, file('scan.png', png()))
  await admin.post(`/documents/${request.id}/review`, { accepted: false, reason: 'Blurred' })
  mails.push(...(await deliver()))
  const texts = Object.fromEntries(mails.map(({ subject, text }) => [subject, text]))
  expect(texts).toEqual({
    'Follow your purchase with Atelier Habitat': expect.stringContaining('/invitation?code='),
    'Document to send: Passport': expect.stringMatching(`1 February 2027[^]*/portal\\?saleId=${sale.id}`),
    'Document to send again: Passport': expect.stringContaining('Reason: Blurred'),
  })
})

test('a buyer’s old address is told that it was replaced, and not by what', async () => {
  const { admin, contact } = await approvedSale()
  await deliver()
  await admin.patch(`/contacts/${contact.id}`, { email: 'new.address@example.com' })
  const [mail] = await deliver()
  expect(mail.envelope).toEqual([contact.email])
  expect(mail.text).not.toContain('new.address')
})

test('a reset link is mailed to a known address only, three at most, and the outbox never shows it', async () => {
  const { admin } = await newOrganization()
  for (const email of ['nobody@example.com', ...Array(5).fill(admin.email)]) {
    expect((await client().try.post('/auth/forgot-password', { email })).status).toBe(204)
  }
  const whileQueued = JSON.stringify(await admin.get('/outbox'))
  const codes = (await deliver()).map(codeIn)
  expect(codes).toHaveLength(3)
  const stored = JSON.stringify([
    await server.db.selectFrom('outbox').selectAll().execute(),
    await server.db.selectFrom('passwordResets').selectAll().execute(),
  ])
  expect(codes.filter((code) => (whileQueued + stored).includes(code))).toEqual([])

  await client().post('/auth/reset-password', { code: codes[0], password: 'a new password' })
  expect(
    await refusal(client().try.post('/auth/reset-password', { code: codes[1], password: PASSWORD })),
  ).toMatchObject({ code: 'code_invalid' })
})

test('without SMTP, mail is kept in the outbox with its link, except a reset’s', async () => {
  const { admin } = await withoutSmtp()
  const { invitationCode } = await invite(admin)
  await admin.post(`/users/${admin.id}/password-reset`)
  const { items } = await admin.get('/outbox')
  expect(items).toMatchObject([
    { status: 'kept', link: null },
    {
      status: 'kept',
      link: expect.stringMatching(`^http://127.0.0.1:[1-9]\\d+/invitation\\?code=${invitationCode}$`),
    },
  ])
  expect(await refusal(admin.try.post(`/outbox/${items[1].id}/resend`))).toMatchObject({
    code: 'mail_not_set_up',
  })
})
