import { sql } from 'kysely'
import { expect, test } from 'vitest'
import { ownServer } from '../../test/own-server.ts'
import { stubServer } from '../../test/stub-server.ts'

let sentry

const { server, newOrganization } = ownServer(async () => {
  sentry = await stubServer()
  return { SENTRY_DSN: `http://key@${sentry.host}/1`, LOG_LEVEL: 'silent' }
})

test('a fault reaches Sentry with its route and role, and nothing personal', async () => {
  const { admin } = await newOrganization()
  await admin.try.post('/contacts', {})
  // The worst case: an error whose message quotes the whole row.
  await sql`create function break() returns trigger language plpgsql as $$ begin raise 'Broken on %', new; end $$`.execute(
    server.db,
  )
  await sql`create trigger break before insert on contacts for each row execute function break()`.execute(
    server.db,
  )
  const contact = {
    firstName: 'Hélène',
    lastName: 'Lefèvre',
    email: 'helene@example.com',
    phone: '0639981234',
    notes: 'Private note',
  }
  expect((await admin.try.post('/contacts?q=searched-text', contact)).status).toBe(500)

  await expect.poll(() => sentry.requests.length).toBe(1)
  expect((await fetch(server.url)).headers.get('content-security-policy')).toContain(
    `connect-src 'self' http://${sentry.host};`,
  )
  const [request] = sentry.requests
  const event = JSON.parse(request.text.split('\n')[2])
  expect(event.tags).toEqual({ role: 'admin' })
  expect(event.transaction).toBe('POST /api/contacts')
  expect(event.exception.values[0].stacktrace.frames.length).toBeGreaterThan(0)
  const secrets = [
    ...Object.values(contact),
    '639981234',
    'searched-text',
    'Broken on',
    admin.name,
    admin.email,
    admin.id,
    admin.orgId,
    admin.session.token,
  ]
  expect(secrets.filter((secret) => JSON.stringify(request).includes(secret))).toEqual([])
})
