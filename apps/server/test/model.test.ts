import * as fc from 'fast-check'
import { expect, test } from 'vitest'
import { expiryJob } from '../src/workflows/expiry.ts'
import { file } from './http-client.ts'
import { brokenInvariants } from './invariants.ts'
import { ownServer } from './own-server.ts'
import { addContact, reservation } from './records.ts'
import { clock, postgresUrl } from './server.ts'
import { STAGES } from './site.ts'

const { server, newOrganization } = ownServer(async () => ({}))

async function smallWorld() {
  const { admin, addUser, addProject, addUnit } = await newOrganization({ legalRules: 'none' })
  const project = await addProject()
  const team = [admin, await addUser('staff'), await addUser('staff')]
  const partners = await Promise.all(
    [1, 2].map((optionQuota) => addUser('partner', { projectIds: [project.id], optionQuota })),
  )
  const units = []
  for (let home = 0; home < 9; home++) units.push(await addUnit(project))
  await addUnit(project, { type: 'parking', homeId: units[0].id })
  const annexes = [await addUnit(project, { type: 'parking' }), await addUnit(project, { type: 'cellar' })]
  // Everyone knows the same three people, so that claims collide.
  const users = await Promise.all(
    [...team, ...partners].map(async (user) => ({
      ...user,
      contacts: await Promise.all(
        [0, 1, 2].map((n) => addContact(user, { email: `person${n}@example.com` })),
      ),
    })),
  )
  return { admin, project, team, users, units: [...units, ...annexes], annexes, options: [], sales: [] }
}

const NONE = { id: '00000000-0000-0000-0000-000000000000' }

/** Each takes the world, a user, and a way to pick among recent things. Add new operations here. */
const operations = {
  placeOption: ({ units, options }, user, pick) =>
    keep(options, user.try.post('/options', { unitId: pick(units).id, contactId: pick(user.contacts).id })),
  release: ({ options }, user, pick) => user.try.post(`/options/${pick(options.slice(-4)).id}/release`),
  extend: ({ admin, options }, _, pick) =>
    admin.try.post(`/options/${pick(options.slice(-4)).id}/extend`, { days: 3 }),
  handOver: ({ admin, options, team }, _, pick) =>
    admin.try.post(`/options/${pick(options.slice(-4)).id}/hand-over`, { userId: pick(team).id }),
  reserve: ({ units, annexes, sales }, user, pick) =>
    keep(
      sales,
      user.try.post(
        '/sales',
        reservation(pick(units), pick(user.contacts), { annexUnitIds: pick([[], [], [pick(annexes).id]]) }),
      ),
    ),
  convert({ users, options, sales }, _, pick) {
    const { userId, unitId, contactId } = pick(options.slice(-3))
    return keep(
      sales,
      (users.find(({ id }) => id === userId) ?? users[0]).try.post(
        '/sales',
        reservation({ id: unitId }, { id: contactId }),
      ),
    )
  },
  correct: ({ admin, sales, annexes }, _, pick) =>
    admin.try.patch(`/sales/${pick(sales.slice(-3)).id}`, { annexUnitIds: pick([[], [pick(annexes).id]]) }),
  step: ({ admin, sales }, _, pick) =>
    admin.try.post(`/sales/${pick(sales.slice(-3)).id}/steps`, {
      to: pick(['submitted', 'approved', 'approved', 'signed', 'notaryDeed']),
      confirm: true,
    }),
  async swap({ admin, units }, _, pick) {
    const { items } = await admin.get('/sales?step=submitted,approved,signed')
    const { id } = pick(items)
    await admin.try.post(`/sales/${id}/steps`, { to: 'approved' })
    return admin.try.post(`/sales/${id}/changes`, { unitId: pick(units).id })
  },
  async reachStage({ admin, project }, _, pick) {
    const { stages } = await admin.put(`/projects/${project.id}/payment-schedule`, { stages: STAGES })
    return admin.try.post(`/stages/${pick(stages).id}/reach`, { on: '2027-01-06' })
  },
  cancel: ({ admin, sales }, _, pick) =>
    admin.try.post(`/sales/${pick(sales.slice(-8)).id}/steps`, {
      to: 'cancelled',
      reason: 'other',
      confirm: true,
    }),
  queue: ({ units }, user, pick) =>
    user.try.post(`/units/${pick(units).id}/waiting-list`, { contactId: pick(user.contacts).id }),
  leaveQueue: async (_world, user, pick) =>
    user.try.delete(`/waiting-list/${pick((await user.get('/waiting-list')).items).id}`),
  register: ({ project }, user, pick) =>
    user.try.post('/registrations', { contactId: pick(user.contacts).id, projectId: project.id }),
  withhold: ({ admin, units }, _, pick) =>
    admin.try.patch(`/units/${pick(units).id}`, { withheld: pick([true, false, false]) }),
  handOverAll: ({ admin, team }, _, pick) =>
    admin.try.post(`/users/${pick(team).id}/hand-over`, { userId: admin.id }),
  importSale: ({ admin, project, units }, _, pick) =>
    admin.try.post(
      `/projects/${project.id}/units/import`,
      file(
        'grid.csv',
        `Lot;Statut;Client;E-mail;Date\n${pick(units).lot};${pick(['Libre', 'Bloqué', 'Réservé'])};Roy;roy@example.com;04/03/2026`,
      ),
    ),
  async jump(_world, _user, pick) {
    clock.advance({ days: pick([0, 1, 4, 7]), minutes: pick([0, 1, 600]) })
    return { status: 200 }
  },
  sweep: () => expiryJob.run(server.runtime.newWork(), {}).then(() => ({ status: 200 })),
}

async function keep(records, request) {
  const answer = await request
  if (answer.status === 201) records.push(answer.body)
  return answer
}

// CI runs both engines, so each gets a seed of its own.
test.each([postgresUrl ? 2 : 1])(
  'random operations by random users, with the clock jumping, break no invariant (seed %i)',
  async (seed) => {
    const world = await smallWorld()
    const succeeded = new Set()
    const script = await fc.sample(
      fc.tuple(
        fc.constantFrom('placeOption', 'placeOption', 'queue', ...Object.keys(operations)),
        fc.array(fc.nat(), { minLength: 6, maxLength: 6 }),
      ),
      { seed, numRuns: 400, unbiased: true },
    )

    for (const [index, [name, dice]] of script.entries()) {
      const pick = (things) => things[dice.pop() % things.length] ?? NONE
      const { status } = await operations[name](world, pick(world.users), pick)
      const where = `operation ${index}, ${name}`
      expect(status, where).toBeLessThan(500)
      if (status < 300) succeeded.add(name)
      expect(await brokenInvariants(server.db, clock.now()), where).toEqual([])
      expect(await statusesShown(world), where).toEqual(await statusesDue(world))
      // Sessions end after 30 idle days.
      if (name === 'jump') await Promise.all(world.users.map((user) => user.get('/me')))
    }
    const turns = server.db.selectFrom('notifications').select('id').where('projectId', '=', world.project.id)
    expect(await turns.where('event', '=', 'optionGranted').execute()).not.toEqual([])
    expect(succeeded).toEqual(new Set(Object.keys(operations)))
  },
  180_000,
)

async function statusesShown({ admin }) {
  return (await admin.get('/units')).items
    .filter(({ homeId }) => !homeId)
    .map(({ id, status }) => [id, status === 'withheld' ? 'available' : status])
    .toSorted(byId)
}

/** Worked out again from the queues, and the options and sales that the API lists. */
async function statusesDue({ admin, units }) {
  const STATUS = { submitted: 'optioned', approved: 'reserved', signed: 'reserved', notaryDeed: 'sold' }
  const due = new Map(units.map(({ id }) => [id, 'available']))
  for (const { unitId } of await server.db.selectFrom('waitingEntries').select('unitId').execute())
    due.set(unitId, 'optioned')
  for (const { unitId } of (await admin.get('/options?status=active')).items) due.set(unitId, 'optioned')
  for (const { id } of (await admin.get(`/sales?step=${Object.keys(STATUS).join()}`)).items) {
    const { step, lines } = await admin.get(`/sales/${id}`)
    for (const { unitId, homeId } of lines) if (!homeId) due.set(unitId, STATUS[step])
  }
  return [...due].toSorted(byId)
}

const byId = ([a], [b]) => a.localeCompare(b)

test('the invariants notice a unit that is freed behind its sale’s back', async () => {
  clock.advance({ days: 3000 })
  const { admin, units, users } = await smallWorld()
  await admin.post('/sales', reservation(units[1], users[0].contacts[0]))
  await server.db
    .updateTable('units')
    .set({ hold: null, saleId: null })
    .where('id', '=', units[1].id)
    .execute()
  expect(await brokenInvariants(server.db, clock.now())).toEqual([
    'a live sale holds each of its units, as its step says',
  ])
})
