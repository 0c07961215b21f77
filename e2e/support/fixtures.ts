/**
 * `org` is a new organization with `admin`, `addUser`, `addProject` and `addUnit`; its users are API clients.
 * `signIn(page, user)` signs a browser in, and `openPage(user?)` gives a second browser at the same width.
 * `clock.advance({ days })` moves the server's time, and `clock.runExpiryJob()` runs the sweep.
 * The server sends no mail, except under `test.use({ withMail: true })`.
 * `client()` calls the API signed out, `wide` is true at a desk, and any uncaught page error or breach of the security policy fails the test.
 */
import { fork } from 'node:child_process'
import { once } from 'node:events'
import { test as base, expect } from '@playwright/test'
import { clientsOf } from '../../apps/server/test/http-client.ts'
import { PASSWORD, setUpOrganization } from '../../apps/server/test/records.ts'

export { expect }
export { file } from '../../apps/server/test/http-client.ts'
export { addContact, PASSWORD, reservation, uniqueEmail } from '../../apps/server/test/records.ts'

export async function signIn(page, { email }) {
  await expect(
    await page.request.post('/api/auth/sign-in', { data: { email, password: PASSWORD, browser: true } }),
  ).toBeOK()
}

/** Set by .ci/installs, to the set-up link of an installed package's server. */
const installed = process.env.SETUP_LINK && new URL(process.env.SETUP_LINK)

export const test = base.extend({
  withMail: [false, { scope: 'worker', option: true }],
  serverUrl: [
    async ({ withMail }, provide) => {
      if (installed) return provide(installed.origin)
      const server = fork(new URL('server.ts', import.meta.url), withMail ? ['--mail'] : [], { execArgv: [] })
      const [url] = await once(server, 'message')
      await provide(url)
      server.disconnect()
      await once(server, 'exit')
    },
    { scope: 'worker', timeout: 120_000 },
  ],
  baseURL: ({ serverUrl }, provide) => provide(serverUrl),
  client: ({ serverUrl }, provide) => provide(clientsOf(() => Promise.resolve(serverUrl))),
  wide: ({ viewport }, provide) => provide(viewport.width >= 900),
  setupCode: async ({ client }, provide) =>
    provide(installed ? installed.searchParams.get('code') : (await client().post('/test/setup-code')).code),
  org: async ({ client, setupCode }, provide) =>
    provide(await setUpOrganization(client, setupCode, { language: 'en' })),

  async clock({ client }, provide) {
    let daysAhead = 0
    await provide({
      advance: ({ days }) => client().post('/test/clock', { daysAhead: (daysAhead += days) }),
      runExpiryJob: () => client().post('/test/clock', { daysAhead, expire: true }),
    })
    await client().post('/test/clock', { daysAhead: 0 })
  },

  async openPage({ browser, pageErrors }, provide) {
    const contexts = []
    await provide(async (user?) => {
      const context = await browser.newContext()
      contexts.push(context)
      context.on('weberror', (failure) => pageErrors.push(failure.error()))
      const page = await context.newPage()
      if (user) await signIn(page, user)
      return page
    })
    await Promise.all(contexts.map((context) => context.close()))
  },

  async context({ context, pageErrors }, provide) {
    context.on(
      'console',
      (line) => line.text().includes('Content Security Policy') && pageErrors.push(line.text()),
    )
    context.on('weberror', (failure) => pageErrors.push(failure.error()))
    await provide(context)
  },

  async pageErrors({ browserName: _ }, provide) {
    const errors = []
    await provide(errors)
    expect(errors).toEqual([])
  },
})
