import { expect, test } from 'vitest'
import { newOrganization } from '../../../test/organization.ts'

test('a new organization has an empty inbox', async () => {
  const { admin, addUser } = await newOrganization()
  await addUser('staff')
  expect((await admin.get('/users?limit=1')).total).toBe(2)
  expect((await admin.get('/openapi.json')).openapi).toBe('3.1.0')
  expect(await admin.get('/notifications')).toMatchObject({ items: [], total: 0 })
})
