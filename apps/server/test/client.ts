import { expect } from 'vitest'
import { endpoints } from '../src/app.ts'
import { clock, testServer } from './server.ts'

/**
 * Calls the API over HTTP. `get`, `post` and the others give the body and fail the test on any refusal;
 * under `try` they give `{ status, headers, body }`. Every answer is checked against its route's contract.
 */
export function client(session?) {
  let issuedAt = clock.now()

  async function send(method: string, path: string, body?, headers = {}) {
    if (session?.refreshToken && clock.now() - issuedAt >= 3_600_000) {
      issuedAt = clock.now()
      const renewed = await client().try.post('/auth/refresh', { refreshToken: session.refreshToken })
      if (renewed.status === 200) session = renewed.body
    }
    const isJson = body !== undefined && !(body instanceof FormData)
    const response = await fetch(`${(await testServer()).url}/api${path}`, {
      method,
      body: isJson ? JSON.stringify(body) : body,
      headers: {
        ...(isJson && { 'content-type': 'application/json' }),
        ...(session && { authorization: `Bearer ${session.token}` }),
        ...headers,
      },
    })
    const bytes = Buffer.from(await response.arrayBuffer())
    const answer = response.headers.get('content-type')?.includes('json')
      ? JSON.parse(bytes.toString())
      : bytes
    if (response.ok) checkContract(method, path, answer)
    return { status: response.status, headers: response.headers, body: answer }
  }

  async function succeed(method: string, path: string, body?, headers?) {
    const answer = await send(method, path, body, headers)
    if (answer.status >= 400) throw new Error(`${method} ${path} gave ${JSON.stringify(answer.body)}`)
    return answer.body
  }

  return { ...session?.user, session, send, ...verbs(succeed), try: verbs(send) }
}

/** A multipart body with one file. */
export function file(name: string, content: Uint8Array | string) {
  const form = new FormData()
  form.set('file', new Blob([content]), name)
  return form
}

function verbs(call) {
  return {
    get: (path, headers?) => call('GET', path, undefined, headers),
    post: (path, body?, headers?) => call('POST', path, body, headers),
    patch: (path, body) => call('PATCH', path, body),
    delete: (path) => call('DELETE', path),
  }
}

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
