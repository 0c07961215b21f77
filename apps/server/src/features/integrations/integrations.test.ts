import { readFileSync } from 'node:fs'
import { runInThisContext } from 'node:vm'
import { Webhook } from 'standardwebhooks'
import { expect, onTestFinished, test } from 'vitest'
import { ownServer } from '../../../test/own-server.ts'
import { addContact, reservation } from '../../../test/records.ts'
import { inboxEvents, optionOn } from '../../../test/sales-office.ts'
import { clock, runQueued } from '../../../test/server.ts'
import { stubServer } from '../../../test/stub-server.ts'
import { deliveryJob } from './webhooks.ts'

const { server, client, newOrganization } = ownServer(async () => ({ WEBHOOKS_ALLOW_PRIVATE: 'true' }))

const guide = readFileSync(new URL('../../../../../docs/integrations.md', import.meta.url), 'utf8')
const [postLead, readStock, verify] = Array.from(
  guide.matchAll(/```js\n(?:import .*?\n)?(.*?)```/gs),
  ([, code]) => code,
)
const run = (example: string, given: object, result: string) =>
  runInThisContext(`async ({ ${Object.keys(given).join()} }) => { ${example}; return ${result} }`)(given)

async function website(scopes = ['leads', 'stock']) {
  const organization = await newOrganization()
  const project = await organization.addProject()
  const { id, secret } = await organization.admin.post('/api-keys', { name: 'Website', scopes })
  return {
    ...organization,
    project,
    keyId: id,
    site: client({ token: secret }),
    given: { server: server.url, key: secret, projectId: project.id },
  }
}

test('the guide’s lead becomes a salesperson’s contact, with wishes, consents and a call-back', async () => {
  const { addUser, project, given } = await website()
  const staff = await addUser('staff')
  const path = `/contacts/${await run(postLead, given, 'contactId')}`

  expect(await staff.get(path)).toMatchObject({ ownerId: staff.id, source: 'Website', phone: '+33639980077' })
  expect(await staff.get(`${path}/prospect`)).toMatchObject({
    stage: 'new',
    types: ['T3'],
    projectIds: [project.id],
    callBackOn: '2027-01-06',
  })
  expect((await staff.get(`${path}/consents`)).consents).toMatchObject([{ valid: true }, { valid: true }])
  expect(await inboxEvents(staff)).toEqual(['leadReceived'])
})

test('leads are shared out in turn, and one person sent five times at once is one contact', async () => {
  const { admin, addUser, site } = await website()
  const team = [await addUser('staff'), await addUser('staff')]
  await Promise.all(
    Array.from({ length: 5 }, () => site.post('/leads', { lastName: 'Roy', email: 'roy@example.com' })),
  )
  await site.post('/leads', { lastName: 'Roy', email: ' ROY@example.com', phone: '0639980001' })
  await site.post('/leads', { lastName: 'Vidal', phone: '0639980002' })
  expect((await admin.get('/contacts?sort=name&order=asc')).items).toMatchObject([
    { ownerId: team[0].id, phone: '+33639980001' },
    { ownerId: team[1].id },
  ])
  expect((await site.try.post('/leads', { lastName: 'Unreachable' })).status).toBe(422)
})

test('a returning lead whose salesperson has left reaches a colleague, with their new number', async () => {
  const { admin, addUser, site } = await website()
  const [leaver, colleague] = [await addUser('staff'), await addUser('staff')]
  const roy = { lastName: 'Roy', email: 'roy@example.com' }
  const { id } = await leaver.post('/contacts', { ...roy, phone: '0639980001' })
  await admin.patch(`/users/${leaver.id}`, { active: false })
  await site.post('/leads', { ...roy, phone: '0639980002', message: 'Call me' })

  expect(await inboxEvents(colleague)).toEqual(['leadReceived'])
  expect((await colleague.get('/deadlines?owner=mine')).items).toMatchObject([{ targetId: id }])
  expect(await colleague.get(`/contacts/${id}`)).toMatchObject({
    phone: '+33639980001',
    notes: [{ text: expect.stringMatching(/^Call me · .*00.02$/) }],
  })
})

test('the guide’s stock holds only what anyone could buy', async () => {
  const { admin, addUnit, addUser, addProject, project, site, given } = await website()
  const [free, held, allotted] = [
    await addUnit(project),
    await addUnit(project),
    await addUnit(project),
    await addUnit(project, { withheld: true }),
  ]
  await admin.post('/options', optionOn(held, await addContact(admin)))
  const partner = await addUser('partner', { projectIds: [project.id] })
  await admin.post('/units/allotment', {
    unitIds: [allotted.id],
    partnerIds: [partner.id],
    until: '2027-02-01',
  })

  const units = await run(readStock, given, 'units')
  expect(units).toMatchObject([{ id: free.id, price: 300_000_00 }])
  for (const field of Object.keys(units[0])) expect(guide).toContain(`\`${field}\``)
  const draft = await addProject({ name: 'Secret', status: 'draft' })
  for (const { id } of [draft, (await website()).project])
    expect((await site.try.get(`/public/projects/${id}/units`)).status).toBe(404)
})

test('a key opens its scope alone, until it is revoked', async () => {
  const { admin, project, site, keyId, given } = await website(['stock'])
  const stock = async () => (await site.try.get(`/public/projects/${project.id}/units`)).status
  expect((await site.try.post('/leads', { lastName: 'Roy', email: 'roy@example.com' })).status).toBe(403)
  expect([await stock(), (await site.try.get('/contacts')).status]).toEqual([200, 401])
  expect(JSON.stringify([await admin.get('/integrations'), await admin.get('/audit')])).not.toContain(
    given.key,
  )
  await admin.delete(`/api-keys/${keyId}`)
  expect(await stock()).toBe(401)
})

async function listening(events: string[], answer?) {
  const stub = await stubServer(answer)
  onTestFinished(stub.close)
  const { admin, addUnit, project } = await website()
  const [unit, contact] = [await addUnit(project), await addContact(admin)]
  const { id, secret } = await admin.post('/webhooks', { url: `http://${stub.host}/crm`, events })
  return {
    admin,
    unit,
    contact,
    stub,
    secret,
    log: async () => (await admin.get(`/webhooks/${id}/deliveries`)).items,
  }
}

test('events arrive signed, as the guide checks them, and name nobody', async () => {
  // The receiver's library compares the timestamp with its own clock.
  clock.set(new Date())
  const { admin, unit, contact, stub, secret } = await listening([
    'unit.changed',
    'option.changed',
    'sale.changed',
  ])
  await admin.post('/options', optionOn(unit, contact))
  const sale = await admin.post('/sales', reservation(unit, contact))
  await admin.post(`/sales/${sale.id}/steps`, { to: 'approved' })
  await runQueued(server, deliveryJob)

  const check = ({ text: body, headers }) =>
    run(verify, { Webhook, secret, body, headers }, '[type, data.status ?? data.step].join()')
  expect(await Promise.all(stub.requests.map(check))).toEqual(
    expect.arrayContaining([
      'unit.changed,optioned',
      'option.changed,active',
      'option.changed,converted',
      'sale.changed,submitted',
      'sale.changed,approved',
      'unit.changed,reserved',
    ]),
  )
  await expect(check({ ...stub.requests[0], text: '{}' })).rejects.toThrow('signature')
  expect(JSON.stringify(stub.requests)).not.toMatch(new RegExp(`Lefèvre|${contact.id}`))
})

test('a failing delivery is tried six times under one id, at longer and longer intervals, and logged', async () => {
  const { admin, unit, contact, stub, log } = await listening(['option.changed'], () => [503, {}])
  await admin.post('/options', optionOn(unit, contact))
  const waits = []
  for (let attempt = 0; attempt < 7; attempt++) waits.push(...(await runQueued(server, deliveryJob)))

  expect(waits.slice(2).map((seconds) => Math.round((seconds - waits[1]) / 60) + 1)).toEqual([
    5, 30, 120, 600,
  ])
  const [delivery] = await log()
  expect(delivery).toMatchObject({ status: 'failed', attempts: 6, outcome: 503 })
  expect(stub.requests.map(({ headers }) => headers['webhook-id'])).toEqual(Array(6).fill(delivery.id))
})
