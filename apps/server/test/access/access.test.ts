import { beforeAll, expect, test } from 'vitest'
import { endpoints } from '../../src/app.ts'
import { pagesOf } from '../samples.ts'
import { clock, START } from '../server.ts'
import { expectations } from './expectations.ts'
import { buildWorld, callers } from './world.ts'

let world
const shown = new Set()

beforeAll(async () => {
  clock.set(START)
  world = await buildWorld()
})

test('every route has an expectation, and every expectation a route', () => {
  const routes = endpoints.map(({ route }) => `${route.method} ${route.path}`)
  const expected = expectations.map(([name]) => name.split(' ', 2).join(' '))
  expect(new Set(expected)).toEqual(new Set(routes))
})

test.each(expectations)('%s', async (name, statuses, makeRequest = () => ({})) => {
  const [method, path] = name.split(' ')
  const answered = {}
  const leaks = []
  let request

  // Outsiders go first, on the records that are then used with success: a refusal is never due to a spent one.
  for (const caller of callers.toReversed()) {
    const user = world.users[caller]
    // A request that was refused changed nothing, so it serves again, unless it was made for its caller.
    if (!request || makeRequest.length > 1) request = await makeRequest(world, user)
    const { of, query = '', body, as = user } = request
    const answer = await as.send(method, `${path.replace(':id', of?.id)}?${query}`, body)
    answered[caller] = answer.status
    if (answer.status < 400) request = undefined

    const text = await textOf(answer)
    for (const [secret, readers] of Object.entries(world.planted)) {
      if (!text.includes(secret)) continue
      shown.add(secret)
      if (!readers.includes(caller)) leaks.push(`${caller} saw ${secret}`)
    }
  }
  expect(answered).toEqual(
    Object.fromEntries(statuses.split(' ').map((status, index) => [callers[index], Number(status)])),
  )
  expect(leaks).toEqual([])
})

test('each planted value was shown to someone, so the search for leaks can fail', () => {
  expect(shown).toEqual(new Set(Object.keys(world.planted)))
})

async function textOf({ headers, body }) {
  const content =
    headers.get('content-type') === 'application/pdf'
      ? await pagesOf(body)
      : Buffer.isBuffer(body)
        ? body.toString()
        : body
  return JSON.stringify([[...headers], content])
}
