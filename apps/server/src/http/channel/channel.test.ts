import { sql } from 'kysely'
import { expect, onTestFinished, test } from 'vitest'
import { listenAs } from '../../../test/channel.ts'
import { client } from '../../../test/client.ts'
import { addContact, PASSWORD } from '../../../test/organization.ts'
import { moveSale, newSalesOffice, optionOn } from '../../../test/sales-office.ts'
import { clock, postgresUrl, runExpiryJob, startServer, testServer } from '../../../test/server.ts'

const unitEvents = (events) => events.filter(({ event }) => event === 'unit').map(({ status }) => status)

test('an option reaches the project’s topic and the admin’s own, with the documented payloads', async () => {
  const { admin, staff, project, unit, contact } = await newSalesOffice()
  const socket = await listenAs(admin, [project])
  await staff.post('/options', optionOn(unit, contact))
  expect(await socket.settled()).toEqual([
    { event: 'unit', id: unit.id, status: 'optioned' },
    { event: 'notification', type: 'option', targetType: 'unit', targetId: unit.id },
  ])
})

test('every change of status is heard, and a refused write is not', async () => {
  const { admin, staff, project, unit, contact, submit } = await newSalesOffice()
  await staff.post('/options', optionOn(unit, contact))
  const socket = await listenAs(admin, [project])
  await admin.try.post('/options', optionOn(unit, contact))
  expect(await socket.settled()).toEqual([])

  clock.advance({ days: 8 })
  await runExpiryJob()
  const sale = await submit()
  for (const step of ['approved', 'signed', 'notaryDeed', 'delivered'])
    await moveSale(admin, sale, step, { confirm: true })
  expect(unitEvents(await socket.settled())).toEqual([
    'available',
    'optioned',
    'reserved',
    'reserved',
    'sold',
    'delivered',
  ])
})

test('a partner is never told of a withheld unit, only that their stock has changed', async () => {
  const { admin, project, unit, addPartner, addUnit } = await newSalesOffice()
  const [partner, team] = [await listenAs(await addPartner(), [project]), await listenAs(admin, [project])]
  await addUnit(project, { withheld: true })
  await admin.patch(`/units/${unit.id}`, { withheld: true })
  expect(await partner.settled()).toEqual([{ event: 'changed', subject: 'stock' }])
  expect(unitEvents(await team.settled())).toEqual(['withheld', 'withheld'])
})

test.each([
  ['is no longer shared', ({ admin }, partner) => admin.patch(`/users/${partner.id}`, { projectIds: [] })],
  ['becomes a draft', ({ admin, project }) => admin.patch(`/projects/${project.id}`, { status: 'draft' })],
])('an open socket loses a project that %s', async (_, withdraw) => {
  const office = await newSalesOffice()
  const { staff, project, unit, contact } = office
  const partner = await office.addPartner()
  const socket = await listenAs(partner, [project])
  await withdraw(office, partner)
  await staff.post('/options', optionOn(unit, contact))
  expect(await socket.settled()).toEqual([
    { event: 'closed', topic: `project:${project.id}` },
    { event: 'changed', subject: 'access' },
  ])
  expect(await socket.join(`project:${project.id}`)).toBe('not_allowed')
})

test.each([
  ['deactivation', (admin, user) => admin.patch(`/users/${user.id}`, { active: false })],
  ['signing out', (_, user) => user.post('/auth/sign-out')],
  [
    'a password reset',
    async (admin, user) =>
      client().post('/auth/reset-password', {
        code: (await admin.post(`/users/${user.id}/password-reset`)).resetCode,
        password: PASSWORD,
      }),
  ],
])('%s closes an open socket, which cannot come back', async (_, end) => {
  const { admin, staff, project, addUnit } = await newSalesOffice()
  const socket = await listenAs(staff, [project])
  await end(admin, staff)
  await addUnit(project)
  await expect.poll(() => socket.closes[0]).toBe(4401)
  expect(socket.heard).toEqual([])
  expect((await listenAs(staff)).opened).toBe(false)
})

test('a socket ends at the first heartbeat after its token has', async () => {
  const { staff } = await newSalesOffice()
  const { socket, closes } = await listenAs(staff)
  await new Promise((resolve) => socket.ping(resolve))
  clock.advance({ minutes: 61 })
  socket.ping(() => {})
  await expect.poll(() => closes[0]).toBe(4401)
})

test('a frame that is not Phoenix’s closes its socket, and no other', async () => {
  const { admin, staff } = await newSalesOffice()
  const [rude, polite] = [await listenAs(staff), await listenAs(admin)]
  rude.socket.conn.send('{"not":"a frame"}')
  await expect.poll(() => rude.closes[0]).toBe(1003)
  await addContact(admin)
  expect(await polite.settled()).toEqual([{ event: 'changed', subject: 'contacts' }])
})

test.runIf(postgresUrl)('events cross from one server to another, also after a lost connection', async () => {
  const { environment, db } = await testServer()
  const other = await startServer(environment)
  onTestFinished(() => other.close())
  const { admin, project, addUnit } = await newSalesOffice()
  const socket = await listenAs(admin, [project], other.url)
  await addUnit(project)
  expect(unitEvents(await socket.settled())).toEqual(['available'])

  await sql`select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and query ~ '^(listen|select 1$)' and pid <> pg_backend_pid()`.execute(
    db,
  )
  // Once as the connection is lost and once as it is back, so that the client reads again what it missed.
  await expect.poll(() => socket.closes, { timeout: 10_000 }).toEqual([1013, 1013])
  await expect.poll(() => socket.socket.channels.every(({ state }) => state === 'joined')).toBe(true)
  await addUnit(project)
  expect(unitEvents(await socket.settled())).toEqual(['available'])
})
