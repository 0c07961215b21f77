import { once } from 'node:events'
import { request } from 'node:http'
import { json } from 'node:stream/consumers'
import { setTimeout as sleep } from 'node:timers/promises'
import { expect, test } from 'vitest'
import { listenAs } from '../channel.ts'
import { command } from '../process.ts'
import { ENGINES, ownPostgres, serve } from './setting.ts'
import { expectNothingLost, startWorkload } from './workload.ts'

const KILLS = Number(process.env.KILLS ?? 3)
const { cluster, newEnvironment } = ownPostgres()

test.each(ENGINES)(
  `${KILLS} kills during writes lose nothing and leave nothing half done (%s)`,
  async (engine) => {
    const environment = await newEnvironment(engine)
    let server = await serve(environment)
    const { admin, addProject } = await server.setUp()
    const workload = startWorkload(() => server.client(admin.session), await addProject())
    for (let kill = 0; kill < KILLS; kill++) {
      // A different point of the sellers' round each time.
      await workload.untilMoreWrites(9 + ((kill * 7) % 20))
      await server.stop('SIGKILL')
      server = await serve(environment)
    }
    const acknowledged = await workload.stop()
    await server.stop('SIGKILL')
    expect(workload.statuses).toContain('none')
    await expectNothingLost(environment, acknowledged)
  },
)

test('a second process on the same data folder is refused, and the first goes on', async () => {
  const environment = await newEnvironment('embedded')
  const { admin } = await (await serve(environment)).setUp()
  expect(await command(environment, 'serve')).toEqual({
    code: 1,
    output: expect.stringContaining('Another process is using'),
  })
  expect((await admin.try.patch('/organization', { optionDays: 3 })).status).toBe(200)
  expect((await command(environment, 'create-org')).output).toContain('/setup?code=')
})

test('while PostgreSQL restarts under load the server answers 503, then recovers, live events included', async () => {
  const environment = await newEnvironment('PostgreSQL')
  const server = await serve(environment)
  const { admin, addProject } = await server.setUp()
  const project = await addProject()
  const socket = await listenAs(admin, [project], server.url)
  const workload = startWorkload(() => admin, project)
  await workload.untilMoreWrites(25)

  cluster.halt()
  await expect.poll(() => workload.statuses).toContain(503)
  expect((await admin.try.get('/health')).body).toMatchObject({ status: 503, code: 'unavailable' })
  await sleep(2000)
  cluster.start()
  socket.heard.length = 0
  await workload.untilMoreWrites(25)
  await expect.poll(() => socket.heard.map(({ event }) => event), { timeout: 20_000 }).toContain('unit')

  const acknowledged = await workload.stop()
  expect(new Set(workload.statuses)).toEqual(new Set([201, 503]))
  expect(await server.stop()).toBe(0)
  await expectNothingLost(environment, acknowledged)
})

test.each(ENGINES)('SIGTERM lets a running request finish, and then the server ends (%s)', async (engine) => {
  const environment = await newEnvironment(engine)
  const server = await serve(environment)
  const { admin } = await server.setUp()
  await listenAs(admin, [], server.url)
  const headers = {
    authorization: `Bearer ${admin.session.token}`,
    'content-type': 'application/json',
    expect: '100-continue',
  }
  const slow = request(`${server.url}/api/contacts`, { method: 'POST', headers })
  await once(slow, 'continue')
  const stopped = server.stop()
  await expect
    .poll(() =>
      fetch(`${server.url}/api/health`).then(
        ({ status }) => status,
        () => 'closed',
      ),
    )
    .not.toBe(200)

  const [response] = await once(
    slow.end(JSON.stringify({ lastName: 'Late', email: 'late@example.com' })),
    'response',
  )
  expect(response.statusCode).toBe(201)
  const contact = await json(response)
  expect(await Promise.race([stopped, sleep(20_000, 'still running')])).toBe(0)
  await expectNothingLost(environment, { contacts: [contact] })
})
