import { expect } from 'vitest'
import { endpoints } from '../src/app.ts'
import { clientsOf } from './http-client.ts'
import { testServer } from './server.ts'

export { file } from './http-client.ts'

/** A client of the worker's server. Every answer is checked against its route's contract. */
export const client = clientsOf(async () => (await testServer()).url, checkContract)

// Parsing drops unknown fields, so equality also proves that nothing undeclared leaves the server.
function checkContract(method: string, path: string, answer: unknown) {
  const route = endpoints
    .map((endpoint) => endpoint.route)
    .find((candidate) => {
      const pattern = new RegExp(`^${candidate.path.replace(/:\w+/g, '[\\da-f-]{36}')}(\\?|$)`)
      return candidate.method === method && pattern.test(path)
    })
  if (typeof route?.output === 'object') expect(answer).toEqual(route.output.parse(answer))
}
