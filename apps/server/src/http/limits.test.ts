import { request as httpRequest } from 'node:http'
import { expect, test } from 'vitest'
import { file } from '../../test/client.ts'
import { ownServer } from '../../test/own-server.ts'
import { addContact, PASSWORD } from '../../test/records.ts'
import { refusal } from '../../test/sales-office.ts'
import { png } from '../../test/samples.ts'
import { clock } from '../../test/server.ts'

const { server, client, newOrganization } = ownServer(async () => ({
  TRUST_PROXY: '127.0.0.1',
  RATE_LIMIT_PER_MINUTE: '200',
}))

const from = (address) => ({ 'x-forwarded-for': address })
const signIn = (email, password, address) =>
  client().try.post('/auth/sign-in', { email, password }, from(address))
const many = (count, send) => Promise.all(Array.from({ length: count }, (_, index) => send(index)))
const countOf = (answers, status) => answers.filter((answer) => answer.status === status).length

test('guesses at a password are slowed alike whether or not the e-mail exists, and its owner gets in from elsewhere', async () => {
  const { admin } = await newOrganization()
  for (const email of [admin.email, 'nobody@example.com']) {
    const answers = await many(14, () => signIn(email, 'a guess', '192.0.2.1'))
    expect([countOf(answers, 401), countOf(answers, 429)]).toEqual([10, 4])
    const { body, headers } = await signIn(email, PASSWORD, '192.0.2.1')
    expect([body.code, body.retryAfterSeconds, headers.get('retry-after')]).toEqual([
      'too_many_requests',
      900,
      '900',
    ])
  }
  expect((await signIn(admin.email, PASSWORD, '192.0.2.2')).status).toBe(200)
  clock.advance({ minutes: 15 })
  expect((await signIn(admin.email, PASSWORD, '192.0.2.1')).status).toBe(200)
})

test('guesses at one account from many addresses are slowed too, and right passwords never count', async () => {
  const { admin } = await newOrganization()
  for (let time = 0; time < 12; time++)
    expect((await signIn(admin.email, PASSWORD, '192.0.2.3')).status).toBe(200)
  expect(countOf(await many(55, (n) => signIn(admin.email, 'a guess', `198.51.100.${n}`)), 401)).toBe(50)
})

test('guesses at codes are counted together for an address, and for a whole IPv6 subscriber', async () => {
  const guess = (n) => client().try.post('/auth/invitation', { code: `GUESS${n}` }, from(`2001:db8::${n}`))
  for (let n = 1; n <= 300; n++) expect((await guess(n)).status).toBe(422)
  const reset = (address) =>
    client().try.post('/auth/reset-password', { code: 'GUESS', password: PASSWORD }, from(address))
  expect([(await reset('2001:db8::ffff')).status, (await reset('2001:db8:0:1::1')).status]).toEqual([
    429, 422,
  ])
})

test('a partner checks 120 clients an hour, and no more', async () => {
  const { addUser, addProject } = await newOrganization()
  const projectId = (await addProject()).id
  const partner = await addUser('partner', { projectIds: [projectId] })
  const claim = { contactId: (await addContact(partner)).id, projectId }
  expect(countOf(await many(121, () => partner.try.post('/registrations/check', claim)), 200)).toBe(120)
  expect(await refusal(partner.try.post('/registrations', claim))).toMatchObject({
    code: 'too_many_requests',
  })
})

test('other calls are limited for each user, not for the address that they share', async () => {
  const { admin, addUser } = await newOrganization()
  const staff = await addUser('staff')
  expect(countOf(await many(203, () => staff.try.get('/me')), 429)).toBe(3)
  expect((await admin.try.get('/me')).status).toBe(200)
})

/** Announces a body and never sends it. */
function announce(user, path, contentType, bytes) {
  const headers = {
    authorization: `Bearer ${user.session.token}`,
    'content-type': contentType,
    'content-length': bytes,
  }
  const request = httpRequest(`${server.url}/api${path}`, { method: 'POST', headers, agent: false })
  request.on('error', () => {}).flushHeaders()
  return {
    request,
    status: new Promise((resolve) => request.on('response', ({ statusCode }) => resolve(statusCode))),
  }
}

const FORM = 'multipart/form-data; boundary=x'
const MB = 1024 * 1024

test('a body past its limit is refused before any of it is read', async () => {
  const { admin, addProject, addUnit } = await newOrganization()
  const plan = `/units/${(await addUnit(await addProject())).id}/plan`
  const sent = [
    announce(admin, '/contacts', 'application/json', MB + 1),
    announce(admin, plan, FORM, 26 * MB),
  ]
  expect(await Promise.all(sent.map(({ status }) => status))).toEqual([413, 413])
  for (const { request } of sent) request.destroy()
  expect(
    await refusal(
      admin.try.post('/templates', { name: 'Long', kind: 'notice', body: 'a'.repeat(200 * 1024 + 1) }),
    ),
  ).toMatchObject({ code: 'too_large', maxBytes: 204_800 })
})

test('one user’s uploads take 100 MB at most together, and the room comes back', async () => {
  const { admin, addProject, addUnit } = await newOrganization()
  const plan = `/units/${(await addUnit(await addProject())).id}/plan`
  const stalled = Array.from({ length: 5 }, () => announce(admin, plan, FORM, 25 * MB))
  expect(await Promise.race(stalled.map(({ status }) => status))).toBe(429)
  for (const { request } of stalled) request.destroy()
  await expect.poll(async () => (await admin.try.post(plan, file('plan.png', png()))).status).toBe(200)
})
