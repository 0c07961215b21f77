import { expect, test } from 'vitest'
import { client } from '../../../test/client.ts'
import { PASSWORD } from '../../../test/organization.ts'
import { newSalesOffice } from '../../../test/sales-office.ts'

test('the trail says who changed a price, a user or a setting, with before and after', async () => {
  const { admin, staff, unit, project } = await newSalesOffice()
  await admin.patch(`/units/${unit.id}`, { price: 310_000_00, building: 'A' })
  await admin.patch(`/users/${staff.id}`, { name: staff.name, projectIds: [project.id] })
  await admin.patch('/organization', { optionDays: 3 })
  await admin.patch('/organization', { optionDays: 3 })
  await admin.try.patch(`/units/${unit.id}`, { price: 1, version: 1 })
  await client().post('/auth/sign-in', { email: staff.email, password: PASSWORD })

  expect((await admin.get('/audit?limit=4')).items).toMatchObject([
    { action: 'signedIn', byName: 'Sam Roux' },
    { action: 'organizationEdited', changes: [{ field: 'optionDays', from: 7, to: 3 }] },
    {
      action: 'userEdited',
      targetName: 'Sam Roux',
      changes: [{ field: 'projects', from: 'all', to: [project.name] }],
    },
    {
      action: 'unitRepriced',
      byName: 'Camille Morel',
      targetName: `A1 · ${project.name}`,
      changes: [{ field: 'price', from: 300_000_00, to: 310_000_00 }],
    },
  ])
  expect((await admin.get(`/audit?subject=signIns&userId=${staff.id}`)).total).toBe(2)
})

test('of a long template, the trail shows the passage that changed', async () => {
  const { admin } = await newSalesOffice()
  const around = (middle) => `${'before '.repeat(500)}${middle}${' after'.repeat(500)}`
  const { id } = await admin.post('/templates', { name: 'Letter', kind: 'notice', body: around('ten days') })
  await admin.patch(`/templates/${id}`, { body: around('one month') })
  const [{ from, to }] = (await admin.get('/audit?subject=templates')).items[0].changes
  expect([from, to]).toEqual([
    expect.stringMatching(/^….{60}ten days.{60}…$/),
    expect.stringMatching(/^….{60}one month.{60}…$/),
  ])
})

test('a second change far down a template is shown too, and a deleted one keeps its name', async () => {
  const { admin } = await newSalesOffice()
  const text = (title, clause) => `${title}\n${'An article.\n'.repeat(1000)}${clause}`
  const { id } = await admin.post('/templates', {
    name: 'Letter',
    kind: 'notice',
    body: text('Titel', 'Pay the notary'),
  })
  await admin.patch(`/templates/${id}`, { body: text('Title', 'Pay me') })
  await admin.delete(`/templates/${id}`)
  expect((await admin.get('/audit?subject=templates')).items[1]).toMatchObject({
    targetName: 'Letter',
    changes: [{ from: 'Titel\nPay the notary', to: 'Title\nPay me' }],
  })
})
