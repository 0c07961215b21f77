import { once } from 'node:events'
import pg from 'pg'
import { SMTPServer } from 'smtp-server'
import { expect, onTestFinished, test } from 'vitest'
import { listenAs } from '../channel.ts'
import { addContact, uniqueEmail } from '../records.ts'
import { newBucket, ownPostgres, s3Url, scratchFolder, serve } from './setting.ts'
import { expectNothingLost, startWorkload } from './workload.ts'

const { newEnvironment } = ownPostgres()

/** Started at the same moment on an empty database. With S3 they share no folder. */
async function twoServers(more = {}) {
  const environment = { ...(await newEnvironment('PostgreSQL')), ...(s3Url && (await newBucket())), ...more }
  const servers = await Promise.all([
    serve(environment),
    serve({ ...environment, ...(s3Url && { DATA_DIR: scratchFolder() }) }),
  ])
  const organization = await servers[0].setUp()
  return {
    ...organization,
    environment,
    servers,
    admins: servers.map(({ client }) => client(organization.admin.session)),
  }
}

test('each unit has one winner, and both servers’ sockets hear of it', async () => {
  const { admin, admins, servers, addProject, addUnit } = await twoServers()
  const project = await addProject()
  const contactId = (await addContact(admin)).id
  const units = await Promise.all(Array.from({ length: 10 }, () => addUnit(project)))
  const sockets = await Promise.all(servers.map(({ url }) => listenAs(admin, [project], url)))
  const races = await Promise.all(
    units.map(({ id: unitId }) =>
      Promise.all(
        [0, 1, 0, 1, 0, 1].map((server) => admins[server].try.post('/options', { unitId, contactId })),
      ),
    ),
  )
  for (const race of races)
    expect(race.map(({ status }) => status).toSorted((a, b) => a - b)).toEqual([201, 409, 409, 409, 409, 409])
  for (const { heard } of sockets)
    await expect.poll(() => heard.filter(({ event }) => event === 'unit').length).toBe(10)
})

test('each job runs once', async () => {
  const recipients = []
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    onData(stream, { envelope }, done) {
      recipients.push(envelope.rcptTo[0].address)
      stream.on('end', done).resume()
    },
  })
  await once(smtp.listen(0, '127.0.0.1'), 'listening')
  onTestFinished(() => smtp.close())
  const { admins, environment } = await twoServers({
    SMTP_URL: `smtp://127.0.0.1:${smtp.server.address().port}`,
  })
  const emails = Array.from({ length: 20 }, () => uniqueEmail())
  await Promise.all(
    emails.map((email, index) => admins[index % 2].post('/users', { name: 'New', email, role: 'staff' })),
  )

  const database = new pg.Client(environment.DATABASE_URL)
  await database.connect()
  onTestFinished(() => database.end())
  const states = async () =>
    (await database.query(`select state, count(*)::int from pgboss.job where name = 'mail' group by 1`)).rows
  await expect.poll(states, { timeout: 60_000 }).toEqual([{ state: 'completed', count: 20 }])
  expect(recipients.toSorted((a, b) => a.localeCompare(b))).toEqual(
    emails.toSorted((a, b) => a.localeCompare(b)),
  )
})

test('clients carry on with the other server when one is killed, and find its files there', async () => {
  const { admins, servers, environment, addProject } = await twoServers()
  let turn = 0
  const workload = startWorkload(() => admins[turn++ % 2], await addProject())
  await workload.untilMoreWrites(30)
  await servers[0].stop('SIGKILL')
  await workload.untilMoreWrites(30)
  const acknowledged = await workload.stop()
  for (const id of acknowledged.documents.map((document): string => document.id))
    expect((await admins[1].try.get(`/documents/${id}/file`)).status).toBe(200)
  await servers[1].stop()
  await expectNothingLost(environment, acknowledged)
})
