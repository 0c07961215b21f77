import { expect, test } from 'vitest'
import WebSocket from 'ws'
import { client, file } from '../../test/client.ts'
import { newOrganization, PASSWORD } from '../../test/organization.ts'
import { newSalesOffice, refusal } from '../../test/sales-office.ts'
import { png } from '../../test/samples.ts'
import { testServer } from '../../test/server.ts'

test('pages run their own scripts only, and cannot be framed', async () => {
  const { url } = await testServer()
  for (const path of ['/stock', '/api/docs']) {
    const { headers } = await fetch(url + path)
    expect(headers.get('content-security-policy').split(';')).toEqual(
      expect.arrayContaining([
        "default-src 'none'",
        "script-src 'self'",
        "connect-src 'self'",
        "frame-ancestors 'none'",
      ]),
    )
    expect([headers.get('referrer-policy'), headers.get('x-content-type-options')]).toEqual([
      'no-referrer',
      'nosniff',
    ])
  }
})

test('HTML and SVG are refused whatever their name, and a picture that hides a page is served as a picture', async () => {
  const { staff, submit } = await newSalesOffice()
  const upload = (
    (sale) => (name, content) =>
      staff.try.post(`/sales/${sale.id}/uploads`, file(name, content))
  )(await submit())
  for (const content of [
    '<html><script>alert(1)</script>',
    '<?xml version="1.0"?><svg onload="alert(1)"/>',
  ]) {
    expect(await refusal(upload('scan.png', content))).toMatchObject({ code: 'file_type_not_accepted' })
  }
  const { body } = await upload(
    '../a";\\é.html',
    Buffer.concat([png(), Buffer.from('<script>alert(1)</script>')]),
  )
  const { headers } = await staff.try.get(`/documents/${body.id}/file`)
  expect(Object.fromEntries(headers)).toMatchObject({
    'content-type': 'image/png',
    'content-security-policy': expect.stringContaining('sandbox'),
    'content-disposition': expect.stringMatching(/^inline; filename="[^"/]*\.png"/),
    'x-content-type-options': 'nosniff',
  })
})

test('another site’s page can neither use the session’s cookie nor open the socket', async () => {
  const { url } = await testServer()
  const { admin } = await newOrganization()
  const signedIn = await client().try.post('/auth/sign-in', {
    email: admin.email,
    password: PASSWORD,
    browser: true,
  })
  const [cookie, ...attributes] = signedIn.headers.get('set-cookie').split('; ')
  expect(attributes).toEqual(expect.arrayContaining(['HttpOnly', 'SameSite=Strict', 'Path=/api/auth']))

  const refresh = async (origin) => (await client().try.post('/auth/refresh', {}, { cookie, origin })).status
  const connect = (origin) =>
    new Promise((resolve) => {
      const socket = new WebSocket(
        `${url}/socket/websocket`,
        ['phoenix', `base64url.bearer.phx.${btoa(admin.session.token).replaceAll('=', '')}`],
        { origin },
      )
      socket
        .on('error', ({ message }) => resolve(message))
        .on('open', () => resolve(socket.close() ?? 'open'))
    })
  expect([await refresh(url), await connect(url)]).toEqual([200, 'open'])
  for (const origin of ['https://other.example', 'null', 'http://127.0.0.1:1']) {
    expect([await refresh(origin), await connect(origin)]).toEqual([403, 'Unexpected server response: 403'])
  }
})

test('with no proxy configured, forwarding headers change neither the address, the cookie nor a mail’s link', async () => {
  const { url } = await testServer()
  const { admin } = await newOrganization()
  const forged = (n) => ({
    'x-forwarded-for': `192.0.2.${n}`,
    'x-forwarded-proto': 'https',
    'x-forwarded-host': 'other.example',
  })
  const signIn = (password, n) =>
    client().try.post('/auth/sign-in', { email: admin.email, password }, forged(n))
  expect((await signIn(PASSWORD, 0)).headers.get('set-cookie')).not.toContain('Secure')
  for (let n = 1; n <= 10; n++) await signIn('a guess', n)
  expect((await signIn('a guess', 11)).status).toBe(429)

  await admin.post('/users', { name: 'Inès', email: 'ines@example.com', role: 'staff' }, forged(0))
  expect((await admin.get('/outbox')).items[0].link).toMatch(`${url}/invitation`)
})
