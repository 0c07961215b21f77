import { expect, test } from 'vitest'
import { client } from '../../../test/client.ts'
import {
  acceptInvitation,
  addContact,
  newOrganization,
  PASSWORD,
  reservation,
  uniqueEmail,
} from '../../../test/organization.ts'
import { moveSale, newSalesOffice, refusal } from '../../../test/sales-office.ts'
import { clock } from '../../../test/server.ts'

const accept = (code, fields = {}) =>
  client().try.post('/auth/accept-invitation', { code, password: PASSWORD, ...fields })
const invite = (admin, fields = {}) =>
  admin.post('/users', { name: 'Sam', email: uniqueEmail(), role: 'staff', ...fields })

test('an invitation works once, however it is typed, even for two people at the same moment', async () => {
  const { admin } = await newOrganization()
  const { invitationCode, id } = await invite(admin)
  const retyped = ` ${invitationCode.toLowerCase().replace(/.{5}/g, '$&-')} `
  const answers = await Promise.all([accept(retyped), accept(retyped)])
  expect(answers.map(({ status }) => status).toSorted((a, b) => a - b)).toEqual([200, 422])
  expect(await refusal(admin.try.post(`/users/${id}/invitation`))).toMatchObject({
    code: 'account_already_in_use',
  })
})

test('an invitation expires after 14 days, and a new one replaces it', async () => {
  const { admin } = await newOrganization()
  const user = await invite(admin)
  clock.advance({ days: 14 })
  expect(await refusal(accept(user.invitationCode))).toMatchObject({ code: 'code_invalid' })
  const renewed = await admin.post(`/users/${user.id}/invitation`)
  expect((await accept(renewed.invitationCode)).body.user.id).toBe(user.id)
})

test('an address invited with the wrong role is invited again once revoked, and keeps nothing of that role', async () => {
  const { admin, addProject, addUnit } = await newOrganization()
  const project = await addProject()
  const { id, email, invitationCode } = await invite(admin, { role: 'admin' })
  await admin.post('/options', {
    unitId: (await addUnit(project)).id,
    contactId: (await addContact(admin)).id,
  })
  const asPartner = { name: 'Agence', email, role: 'partner', projectIds: [project.id], optionQuota: 2 }
  expect(await refusal(admin.try.post('/users', asPartner))).toMatchObject({ code: 'email_in_use' })

  await admin.delete(`/users/${id}/invitation`)
  const invited = await admin.post('/users', asPartner)
  expect(invited).toMatchObject({ ...asPartner, id })
  expect(await refusal(accept(invitationCode))).toMatchObject({ code: 'code_invalid' })
  const partner = await acceptInvitation(invited.invitationCode)
  expect((await partner.get('/notifications')).items).toEqual([])
  expect((await partner.get('/contacts')).items).toEqual([])
})

test('an e-mail is unique in its organization; staff start with every project and partners with none', async () => {
  const { admin } = await newOrganization()
  expect(
    await refusal(admin.try.post('/users', { name: 'Twin', email: admin.email, role: 'staff' })),
  ).toMatchObject({ code: 'email_in_use' })
  expect(await invite(admin)).toMatchObject({ projectIds: null, joined: false })
  expect(await invite(admin, { role: 'partner', optionQuota: 0 })).toMatchObject({
    projectIds: [],
    optionQuota: 0,
  })
})

test('deactivation and the loss of a project take effect on the next request', async () => {
  const { admin, staff, project } = await newSalesOffice()
  await admin.patch(`/users/${staff.id}`, { projectIds: [] })
  expect((await staff.try.get(`/projects/${project.id}`)).status).toBe(404)
  await admin.patch(`/users/${staff.id}`, { active: false })
  await admin.patch(`/users/${staff.id}`, { active: true })
  expect((await staff.try.get('/me')).status).toBe(401)
})

test('the last admin stays, also when two deactivate each other at once', async () => {
  const { admin, addUser } = await newOrganization()
  await invite(admin, { role: 'admin' })
  expect(await refusal(admin.try.patch(`/users/${admin.id}`, { active: false }))).toMatchObject({
    code: 'last_admin',
  })
  const second = await addUser('admin')
  const answers = await Promise.all([
    admin.try.patch(`/users/${second.id}`, { active: false }),
    second.try.patch(`/users/${admin.id}`, { active: false }),
  ])
  expect(answers.filter(({ status }) => status === 200)).toHaveLength(1)
})

test('settings are checked, and a stale edit is refused', async () => {
  const { admin } = await newOrganization()
  const { version, ...defaults } = await admin.get('/organization')
  expect(defaults).toMatchObject({ optionDays: 7, registrationDays: 90, timeZone: 'Europe/Paris' })
  expect(await refusal(admin.try.patch('/organization', { timeZone: 'Paris' }))).toMatchObject({
    errors: [{ field: 'timeZone' }],
  })
  expect(await admin.patch('/organization', { optionDays: 3, version })).toMatchObject({
    optionDays: 3,
    registrationDays: 90,
  })
  expect(await refusal(admin.try.patch('/organization', { optionDays: 5, version }))).toMatchObject({
    status: 409,
    code: 'stale_version',
  })
})

test('a buyer with only a phone gives an e-mail, and a second purchase is linked by signing in', async () => {
  const { admin, project, addUnit } = await newSalesOffice()
  async function buy(fields) {
    const sale = await admin.post(
      '/sales',
      reservation(await addUnit(project), await addContact(admin, fields)),
    )
    return (await moveSale(admin, sale, 'approved')).buyers[0].invitationCode
  }
  const email = uniqueEmail()
  const first = await buy({ email: null, phone: '06 39 98 00 01' })
  expect(await refusal(accept(first))).toMatchObject({ errors: [{ field: 'email', code: 'required' }] })
  const buyer = await acceptInvitation(first, { email })

  const second = await buy({ email })
  expect((await buyer.get('/sales')).total).toBe(1)
  expect(await refusal(accept(second, { password: 'a takeover attempt' }))).toMatchObject({
    code: 'invitation_needs_sign_in',
  })
  await buyer.post('/auth/link-invitation', { code: second })
  expect((await buyer.get('/sales')).total).toBe(2)
})
