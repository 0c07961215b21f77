import { beforeAll, expect, test } from 'vitest'
import { addContact, reservation } from '../../test/organization.ts'
import { newSalesOffice } from '../../test/sales-office.ts'
import { clock, START } from '../../test/server.ts'

let office

beforeAll(async () => {
  clock.set(START)
  office = await newSalesOffice()
  const { admin, project, addProject, addUnit } = office
  const canal = await addProject({ name: 'Cœur de Ville', city: 'Saint-Étienne' })
  await addUnit(canal, { lot: 'É12' })
  await addUnit(canal, { lot: 'B330' })
  await addUnit(canal, { lot: 'B33' })
  const buyer = await addContact(admin, {
    firstName: 'Loïc',
    lastName: 'Cœur',
    phone: '06 39 98 12 34',
    email: 'lc@example.com',
  })
  await admin.post('/sales', reservation(await addUnit(project, { lot: 'AB33' }), buyer))
})

async function found(q) {
  const { units, contacts, sales, projects } = await office.admin.get(`/search?q=${encodeURIComponent(q)}`)
  return [
    ...units.map(({ lot }) => `lot ${lot}`),
    ...contacts.map(({ name }) => name),
    ...sales.map(({ lot }) => `sale ${lot}`),
    ...projects.map(({ name }) => name),
  ]
}

test.each([
  ['helene', ['Hélène Lefèvre']],
  ['LEFEVRE hélène', ['Hélène Lefèvre']],
  ['coeur', ['Loïc Cœur', 'sale AB33', 'Cœur de Ville']],
  ['etienne', ['Cœur de Ville']],
  ['e12', ['lot É12']],
  ['Lot B33', ['lot B33', 'lot AB33', 'lot B330', 'sale AB33']],
  ['b33 ville', ['lot B33', 'lot B330']],
  ['100%', []],
  ...['0639981234', '06.39.98.12.34', '+33 (0)6 39 98 12 34', '0033639981234', '98 12 34'].map((q) => [
    q,
    ['Loïc Cœur', 'sale AB33'],
  ]),
])('%s', async (q, expected) => {
  expect(await found(q)).toEqual(expected)
})
