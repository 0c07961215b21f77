/**
 * Makes clients that call the API over HTTP. `get`, `post` and the others give the body and fail the test
 * on any refusal; under `try` they give `{ status, headers, body }`.
 */
export function clientsOf(serverUrl: () => Promise<string>, onSuccess?) {
  return function client(session?) {
    async function sendOnce(method: string, path: string, body?, headers = {}) {
      const isJson = body !== undefined && !(body instanceof FormData)
      const response = await fetch(`${await serverUrl()}/api${path}`, {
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
      if (response.ok) onSuccess?.(method, path, answer)
      return { status: response.status, headers: response.headers, body: answer }
    }

    // Like the app, it renews a token that a moved clock has expired.
    async function send(method: string, path: string, body?, headers?) {
      const answer = await sendOnce(method, path, body, headers)
      if (answer.status !== 401 || !session?.refreshToken) return answer
      const renewed = await sendOnce('POST', '/auth/refresh', { refreshToken: session.refreshToken })
      if (renewed.status !== 200) return answer
      session = renewed.body
      return sendOnce(method, path, body, headers)
    }

    async function succeed(method: string, path: string, body?, headers?) {
      const answer = await send(method, path, body, headers)
      if (answer.status >= 400) throw new Error(`${method} ${path} gave ${JSON.stringify(answer.body)}`)
      return answer.body
    }

    return { ...session?.user, session, send, ...verbs(succeed), try: verbs(send) }
  }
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
    put: (path, body) => call('PUT', path, body),
    patch: (path, body) => call('PATCH', path, body),
    delete: (path) => call('DELETE', path),
  }
}
