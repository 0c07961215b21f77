import { execFile } from 'node:child_process'
import { promisify } from 'node:util'
import { expect, test } from 'vitest'
import { client } from '../../../test/client.ts'
import { clientsOf } from '../../../test/http-client.ts'
import { newOrganization, PASSWORD, uniqueEmail } from '../../../test/organization.ts'
import { setUpOrganization } from '../../../test/records.ts'
import { refusal } from '../../../test/sales-office.ts'
import { clock, startServer } from '../../../test/server.ts'
import { issueSetupCode } from './setup-codes.ts'

const NEW = 'a brand new password'
const signIn = ({ email }, password) => client().try.post('/auth/sign-in', { email, password })
const reset = (code) => client().try.post('/auth/reset-password', { code, password: NEW })
const resetCodeOf = async (admin, { id }) => (await admin.post(`/users/${id}/password-reset`)).resetCode

test('changing a password takes the current one, and ends the other sessions and open reset codes', async () => {
  const { admin } = await newOrganization()
  const elsewhere = client((await signIn(admin, PASSWORD)).body)
  const code = await resetCodeOf(admin, admin)
  const change = (currentPassword) =>
    admin.try.post('/auth/change-password', { currentPassword, password: NEW })
  expect(await refusal(change('a guess'))).toMatchObject({ code: 'password_wrong' })
  await change(PASSWORD)

  const statuses = [
    await admin.try.get('/me'),
    await elsewhere.try.get('/me'),
    await signIn(admin, PASSWORD),
    await signIn(admin, NEW),
    await reset(code),
  ]
  expect(statuses.map(({ status }) => status)).toEqual([200, 401, 401, 200, 422])
})

test('a reset code works once, however it is typed, and ends every earlier session', async () => {
  const { admin, addUser } = await newOrganization()
  const staff = await addUser('staff')
  const code = await resetCodeOf(admin, staff)
  const answers = await Promise.all([reset(code), reset(` ${code.toLowerCase()} `)])
  expect(new Set(answers.map(({ status }) => status))).toEqual(new Set([200, 422]))
  expect((await staff.try.get('/me')).status).toBe(401)
  expect((await signIn(staff, NEW)).status).toBe(200)
})

test('a reset code ends after two hours, or with the user’s deactivation', async () => {
  const { admin, addUser } = await newOrganization()
  const staff = await addUser('staff')
  const old = await resetCodeOf(admin, staff)
  clock.advance({ minutes: 120 })
  const recent = await resetCodeOf(admin, staff)
  expect(await refusal(reset(old))).toMatchObject({ code: 'code_invalid' })
  await admin.patch(`/users/${staff.id}`, { active: false })
  expect(await refusal(reset(recent))).toMatchObject({ code: 'code_invalid' })
  expect(await refusal(admin.try.post(`/users/${staff.id}/password-reset`))).toMatchObject({
    code: 'user_not_active',
  })
})

test('a revoked invitation opens nothing, and a new one does', async () => {
  const { admin } = await newOrganization()
  const { id, invitationCode } = await admin.post('/users', {
    name: 'Inès',
    email: uniqueEmail(),
    role: 'staff',
  })
  const accept = async (code) =>
    (await client().try.post('/auth/accept-invitation', { code, password: PASSWORD })).status
  await admin.delete(`/users/${id}/invitation`)
  expect(await accept(invitationCode)).toBe(422)
  expect(await accept((await admin.post(`/users/${id}/invitation`)).invitationCode)).toBe(200)
})

test('the reset-password command prints a link that works, and names an unknown address', async () => {
  clock.set(new Date())
  let server = await startServer()
  const own = clientsOf(async () => server.url)
  const { admin } = await setUpOrganization(own, await issueSetupCode(server.runtime.newWork()))
  await server.close()
  const run = (email) =>
    promisify(execFile)(process.execPath, ['bin/new-home-sales-crm.js', 'reset-password', email], {
      env: server.environment,
    })
  await expect(run('nobody@example.com')).rejects.toThrow(
    'No active account has the e-mail nobody@example.com',
  )
  const [, code] = /4000\/reset-password\?code=(\w+)/.exec((await run(admin.email.toUpperCase())).stdout)

  server = await startServer(server.environment)
  expect((await own().post('/auth/reset-password', { code, password: NEW })).user.id).toBe(admin.id)
  await server.close()
})
