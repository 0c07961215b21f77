import { errorStatus } from '@crm/domain/errors'
import { Validator } from '@seriousme/openapi-schema-validator'
import { expect, test } from 'vitest'
import { client } from '../../test/client.ts'
import { newOrganization } from '../../test/organization.ts'
import { refusal } from '../../test/sales-office.ts'
import { clock, testServer } from '../../test/server.ts'
import { endpoints } from '../app.ts'

const contact = { lastName: 'Roy', email: 'roy@example.com' }

test('bad input gets a problem with a code, and stores nothing', async () => {
  const { admin } = await newOrganization()
  const { url } = await testServer()
  const headers = { authorization: `Bearer ${admin.session.token}`, 'content-type': 'application/json' }
  const cut = await fetch(`${url}/api/contacts`, { method: 'POST', headers, body: '{"lastName":' })
  expect(cut.headers.get('content-type')).toContain('application/problem+json')
  expect(await cut.json()).toMatchObject({ status: 400, title: 'Bad Request', code: 'malformed_request' })

  const cases = [
    [admin.try.post('/contacts', { ...contact, budget: '12' }), 400],
    [admin.try.post('/contacts', []), 400],
    [admin.try.post('/contacts', { ...contact, budget: -1 }), 422],
    [admin.try.post('/contacts', { ...contact, lastName: 'a\0b' }), 422],
    [admin.try.post('/contacts', { ...contact, lastName: '\uD800' }), 422],
    [admin.try.post('/contacts', { ...contact, birthDate: '2027-02-30' }), 422],
    [admin.try.get('/contacts?limit=201'), 422],
    [admin.try.get('/contacts?cursor=nonsense'), 400],
    [admin.try.get(`/contacts?cursor=${Buffer.from('a\0b').toString('base64url')}`), 400],
    [admin.try.get('/contacts/not-an-id'), 404],
    [admin.try.get('/contacts/%E0'), 404],
    [admin.try.get('/nowhere'), 404],
    [admin.try.get('/demo'), 404],
    [admin.try.post('/demo/clock', { days: 1 }), 404],
  ]
  for (const [request, status] of cases)
    expect(await refusal(request)).toMatchObject({ status, code: expect.any(String) })
  expect((await admin.get('/contacts')).total).toBe(0)
})

test('JSON past one megabyte is refused', async () => {
  const { http } = await testServer()
  const answer = await http.inject({
    method: 'POST',
    url: '/api/auth/sign-in',
    payload: { email: 'x'.repeat(1024 * 1024) },
  })
  expect(answer.json()).toMatchObject({ status: 413, code: 'too_large' })
})

test('an idempotency key repeats its record for a day, for one user and one request', async () => {
  const { admin, addUser } = await newOrganization()
  const create = (user, body = contact) => user.try.post('/contacts', body, { 'idempotency-key': 'k1' })
  const repeats = await Promise.all([create(admin), create(admin), create(admin)])
  expect(new Set(repeats.map(({ body }) => body.id)).size).toBe(1)
  expect(await refusal(create(admin, { ...contact, lastName: 'Other' }))).toMatchObject({
    code: 'idempotency_key_reused',
  })
  expect((await admin.get('/contacts')).total).toBe(1)

  await create(await addUser('staff'))
  clock.advance({ days: 1 })
  await create(admin)
  expect((await admin.get('/contacts')).total).toBe(3)
})

test('the OpenAPI document is valid, and lists every route with its errors', async () => {
  const document = await client().get('/openapi.json')
  expect(await new Validator().validate(structuredClone(document))).toEqual({ valid: true })
  const { openapi, paths } = document
  for (const { route } of endpoints) {
    const { responses } = paths[`/api${route.path.replace(':id', '{id}')}`][route.method.toLowerCase()]
    for (const code of route.errors ?? [])
      expect(
        responses[errorStatus[code]].content['application/problem+json'].schema.properties.code.enum,
      ).toContain(code)
  }
  const listed = Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map((method) => `${method} ${path}`),
  )
  const routes = endpoints.map(
    ({ route }) => `${route.method.toLowerCase()} /api${route.path.replace(':id', '{id}')}`,
  )
  expect([openapi, new Set(listed)]).toEqual(['3.1.0', new Set(routes)])
  expect(String(await client().get('/docs'))).toContain('swagger-ui')
})
