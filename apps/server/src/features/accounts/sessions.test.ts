import { decodeJwt } from 'jose'
import { expect, test } from 'vitest'
import { client } from '../../../test/client.ts'
import { newOrganization, newSetupCode, PASSWORD, uniqueEmail } from '../../../test/organization.ts'
import { refusal } from '../../../test/sales-office.ts'
import { clock, testServer } from '../../../test/server.ts'

const anyone = client()
const signIn = (fields) => anyone.try.post('/auth/sign-in', { password: PASSWORD, ...fields })
const withToken = ({ token }) => client({ token })

test('a set-up code makes one organization, and a refused form does not spend it', async () => {
  const body = {
    code: await newSetupCode(),
    orgName: 'Habitat',
    legalRules: 'none',
    name: 'Ana',
    email: uniqueEmail(),
    password: PASSWORD,
  }
  expect(
    await refusal(anyone.try.post('/setup', { ...body, password: 'short', legalRules: undefined })),
  ).toMatchObject({
    errors: [
      { field: 'legalRules', code: 'required' },
      { field: 'password', code: 'too_short', limit: 8 },
    ],
  })
  const { token, user } = await anyone.post('/setup', body)
  expect(decodeJwt(token)).toMatchObject({ uid: user.id, orgId: user.orgId, role: 'admin' })
  expect(await refusal(anyone.try.post('/setup', body))).toMatchObject({ code: 'code_invalid' })

  const { db } = await testServer()
  const stored = await db
    .selectFrom('users')
    .select('passwordHash')
    .where('id', '=', user.id)
    .executeTakeFirst()
  expect(stored.passwordHash).toMatch(/^\$argon2id\$/)
})

test('sign-in ignores the e-mail’s case, and a wrong password reads like an unknown address', async () => {
  const { admin } = await newOrganization()
  expect((await signIn({ email: ` ${admin.email.toUpperCase()} ` })).body.user.id).toBe(admin.id)
  const wrong = await refusal(signIn({ email: admin.email, password: 'not the password' }))
  expect(wrong).toMatchObject({ status: 401, code: 'wrong_credentials' })
  expect(await refusal(signIn({ email: uniqueEmail() }))).toEqual(wrong)
})

test('sign-in asks which organization only among the accounts that the password fits', async () => {
  const email = uniqueEmail()
  const first = await newOrganization({ email, orgName: 'First' })
  await newOrganization({ email, orgName: 'Second' })
  await newOrganization({ email, orgName: 'Third', password: 'another password' })
  const { organizations } = await refusal(signIn({ email }))
  expect(organizations.map(({ name }) => name)).toEqual(['First', 'Second'])
  expect((await signIn({ email, orgId: organizations[0].id })).body.user.id).toBe(first.admin.id)
})

test('a browser’s lasting credential is an HttpOnly cookie, and its token cannot renew itself', async () => {
  const { admin } = await newOrganization()
  const { body, headers } = await signIn({ email: admin.email, browser: true })
  expect(body.refreshToken).toBeUndefined()
  expect(headers.get('set-cookie')).toMatch(/HttpOnly; SameSite=Strict/)
  expect((await withToken(body).try.post('/auth/refresh')).status).toBe(401)

  const cookie = headers.get('set-cookie').split(';')[0]
  const renewed = await anyone.post('/auth/refresh', {}, { cookie })
  expect(renewed.refreshToken).toBeUndefined()
  await withToken(renewed).post('/auth/sign-out')
  expect((await anyone.try.post('/auth/refresh', {}, { cookie })).status).toBe(401)
  expect((await withToken(body).try.get('/me')).status).toBe(401)
})

test('a token lasts an hour, and a session thirty days from its last renewal', async () => {
  const { session } = (await newOrganization()).admin
  const renew = () => anyone.try.post('/auth/refresh', { refreshToken: session.refreshToken })
  expect((await withToken(session).try.post('/auth/refresh')).status).toBe(200)
  clock.advance({ minutes: 61 })
  expect((await withToken(session).try.get('/me')).status).toBe(401)
  for (const days of [29, 29]) {
    clock.advance({ days })
    expect((await renew()).status).toBe(200)
  }
  clock.advance({ days: 30 })
  expect((await renew()).status).toBe(401)
})

test('a token whose claims were altered is refused', async () => {
  const { addUser } = await newOrganization()
  const { token } = (await addUser('staff')).session
  const claims = Buffer.from(JSON.stringify({ ...decodeJwt(token), role: 'admin' })).toString('base64url')
  expect((await withToken({ token: token.split('.').with(1, claims).join('.') }).try.get('/me')).status).toBe(
    401,
  )
})
