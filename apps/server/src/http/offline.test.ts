import { randomUUID } from 'node:crypto'
import { SNAPSHOT_LIMITS } from '@crm/domain/offline/contract'
import * as offline from '@crm/domain/offline/find'
import * as fc from 'fast-check'
import { sql } from 'kysely'
import { expect, test } from 'vitest'
import { addContact } from '../../test/organization.ts'
import { LEGAL_RULES, newSalesOffice, optionOn, refusal } from '../../test/sales-office.ts'
import { clock, testServer } from '../../test/server.ts'

test.each(LEGAL_RULES)(
  'acceptance check 11: a project’s snapshot answers 304 until anything in it changes, be it only by the clock (%s)',
  async (legalRules) => {
    const { staff, project, unit, contact } = await newSalesOffice({ legalRules })
    await staff.post('/options', optionOn(unit, contact))
    const path = `/projects/${project.id}/snapshot`
    const { headers, body } = await staff.try.get(path)
    expect(body).toMatchObject({
      project: { id: project.id },
      units: [{ status: 'optioned' }],
      truncated: false,
    })
    const again = (prefix = '') => staff.try.get(path, { 'if-none-match': prefix + headers.get('etag') })
    expect([(await again()).status, (await again('W/')).status]).toEqual([304, 304])
    clock.advance({ days: 7 })
    expect((await again()).body.units).toMatchObject([{ status: 'available' }])
  },
)

test('the contacts’ snapshot holds the user’s own, with their last notes, up to its limit', async () => {
  const { admin, staff, contact } = await newSalesOffice()
  await addContact(admin)
  for (let note = 1; note <= 11; note++)
    await staff.post(`/contacts/${contact.id}/notes`, { text: `Note ${note}` })
  const { contacts } = await staff.get('/contacts/snapshot')
  expect(contacts.map(({ id, notes }) => [id, notes.length, notes[0].text])).toEqual([
    [contact.id, 10, 'Note 11'],
  ])

  await sql`insert into contacts (id, org_id, owner_id, last_name, email, sort_name, search_text, created_at)
    select gen_random_uuid(), ${staff.orgId}, ${staff.id}, n::text, n || '@example.com', '', '', ${clock.now()}
    from generate_series(1, ${SNAPSHOT_LIMITS.contacts}::int) as n`.execute((await testServer()).db)
  const full = await staff.get('/contacts/snapshot')
  expect([full.contacts.length, full.truncated]).toEqual([SNAPSHOT_LIMITS.contacts, true])
})

test('a note with its own id arrives once, however often and however late it is sent', async () => {
  const { admin, staff, contact } = await newSalesOffice()
  const note = { id: randomUUID(), text: 'Call back' }
  const path = `/contacts/${contact.id}/notes`
  await Promise.all([staff.post(path, note), staff.post(path, note)])
  clock.advance({ days: 20 })
  await staff.post(path, note)
  expect((await staff.get(`/contacts/${contact.id}`)).notes).toMatchObject([note])
  expect(await refusal(admin.try.post(path, note))).toMatchObject({ code: 'idempotency_key_reused' })
})

test('a search over snapshots gives what the server gives', async () => {
  const { admin, project, addProject, addUnit } = await newSalesOffice()
  const projects = [project, await addProject({ name: 'Côté Canal' })]
  const types = ['T2', 'T3', 'house', 'parking']
  for (let n = 0; n < 24; n++) {
    const unit = {
      lot: `${'ABé'[n % 3]}${n + 2}`,
      type: types[n % 4],
      floor: n % 4 === 2 ? null : (n % 5) - 1,
      surfaceM2: 20 + (n % 7),
      price: (1 + (n % 6)) * 100,
    }
    await addUnit(projects[n % 2], { ...unit, withheld: n % 9 === 0 })
  }
  for (const [firstName, lastName, phone] of [
    ['Loïc', 'Cœur', '0639981234'],
    ['Zoé', 'Émery', '0692123456'],
    ['Eve', 'Durand', null],
  ])
    await addContact(admin, { firstName, lastName, phone })
  const snapshots = await Promise.all(projects.map(({ id }) => admin.get(`/projects/${id}/snapshot`)))
  const units = snapshots.flatMap((snapshot) => snapshot.units)
  const { contacts } = await admin.get('/contacts/snapshot')
  const ids = (records) => records.map(({ id }) => id)
  const online = async (path, query) =>
    ids((await admin.get(`${path}?${new URLSearchParams(query).toString()}`)).items)

  const some = (values) => fc.subarray(values, { minLength: 1 })
  const order = fc.constantFrom('asc', 'desc')
  const filters = {
    projectId: fc.constantFrom(...ids(projects)),
    type: some(types),
    floor: some([-1, 0, 2]),
    status: some(['available', 'withheld']),
    minPrice: fc.constant(200),
    maxPrice: fc.constant(500),
    q: fc.constantFrom('a', 'E1', '2'),
    sort: fc.constantFrom('lot', 'type', 'floor', 'surfaceM2', 'price'),
    order,
  }
  await fc.assert(
    fc.asyncProperty(fc.record(filters, { requiredKeys: [] }), async (query) => {
      expect(ids(offline.findUnits(units, query))).toEqual(await online('/units', query))
    }),
    { seed: 1, numRuns: 100 },
  )
  const searches = {
    q: fc.constantFrom('coeur', 'E', '06.39', '+262 692', 'zoe emery'),
    sort: fc.constantFrom('name', 'createdAt'),
    order,
  }
  await fc.assert(
    fc.asyncProperty(fc.record(searches, { requiredKeys: [] }), async (query) => {
      expect(ids(offline.findContacts(contacts, query))).toEqual(
        await online('/contacts', { ...query, owner: 'mine' }),
      )
    }),
    { seed: 1, numRuns: 40 },
  )
  for (const q of ['a2', 'lot e1 canal', 'cote']) {
    const found = await admin.get(`/search?q=${q}`)
    expect([ids(offline.searchUnits(units, projects, q)), ids(offline.findProjects(projects, q))]).toEqual([
      ids(found.units),
      ids(found.projects),
    ])
  }
})
