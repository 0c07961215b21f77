import { beforeAll, expect, test } from 'vitest'
import { listenAs } from '../channel.ts'
import { file } from '../client.ts'
import { png } from '../samples.ts'
import { clock, START } from '../server.ts'
import { buildWorld, callers } from './world.ts'

let world

beforeAll(async () => {
  clock.set(START)
  world = await buildWorld()
})

/** Everyone who can connect, each having asked for both projects. */
async function everyoneListening() {
  const sockets = await Promise.all(
    callers.map((caller) => listenAs(world.users[caller], [world.project, world.draft])),
  )
  return callers.map((caller, index) => ({ caller, ...sockets[index] })).filter(({ opened }) => opened)
}

test('who may connect, and which topics each may join', async () => {
  const joined = {}
  for (const { caller, joins, join } of await everyoneListening()) {
    const results = [...joins, await join(`user:${world.invited.id}`), await join('project:*')]
    joined[caller] = ['own', 'project', 'draft', 'another user', 'wildcard']
      .filter((_, index) => results[index] === 'ok')
      .join(' ')
  }
  expect(joined).toEqual({
    admin: 'own project draft',
    staff: 'own project draft',
    otherStaff: 'own',
    partner: 'own project',
    rival: 'own project',
    buyer: 'own',
    otherBuyer: 'own',
    otherAdmin: 'own',
  })
})

const say =
  (author, audience?) =>
  ({ users, sale }) =>
    users[author].post(`/sales/${sale.id}/messages`, { text: 'Hello', audience })

// What is done, who hears anything at all, and who is notified.
test.each([
  ['a partner’s option', ({ newOption }) => newOption(), 'admin staff partner rival', 'admin staff partner'],
  ['a partner’s reservation', ({ newSale }) => newSale(), 'admin staff partner rival', 'admin staff partner'],
  [
    'a step',
    ({ users, sale }) => users.staff.post(`/sales/${sale.id}/steps`, { to: 'signed' }),
    'admin staff partner rival buyer',
    'admin staff partner buyer',
  ],
  [
    'a registration',
    ({ users, prospect, project }) =>
      users.partner.post('/registrations', { contactId: prospect.id, projectId: project.id }),
    'admin staff partner',
    'admin staff partner',
  ],
  ['a team message', say('staff'), 'admin staff', 'admin'],
  ['a partner’s message', say('partner'), 'admin staff partner', 'admin staff'],
  ['a buyer’s message', say('buyer'), 'admin staff buyer', 'admin staff'],
  [
    'a buyer’s upload',
    ({ users, sale }) => users.buyer.post(`/sales/${sale.id}/uploads`, file('a.png', png())),
    'admin staff buyer',
    'admin staff',
  ],
  ['a request for a file', ({ newRequest }) => newRequest(), 'admin staff buyer', 'buyer'],
  [
    'a contact’s edit',
    ({ users, contact }) => users.staff.patch(`/contacts/${contact.id}`, { city: 'Brest' }),
    'admin staff otherStaff partner',
    '',
  ],
  [
    'a team note',
    ({ users, contact }) => users.staff.post(`/contacts/${contact.id}/notes`, { text: 'Note' }),
    'admin staff otherStaff',
    '',
  ],
  [
    'a draft’s edit',
    ({ users, draft }) => users.admin.patch(`/projects/${draft.id}`, { city: 'Brest' }),
    'admin staff',
    '',
  ],
])('%s', async (_, act, hearing, notified) => {
  const sockets = await everyoneListening()
  await act(world)
  const events = await Promise.all(sockets.map(({ settled }) => settled()))
  const who = (matches) =>
    sockets
      .filter((_socket, index) => events[index].some(matches))
      .map(({ caller }) => caller)
      .join(' ')
  expect([who(() => true), who(({ event }) => event === 'notification')]).toEqual([hearing, notified])
  // A rival learns a unit's status, and never the id of a sale or a contact.
  const ofRival = events[sockets.findIndex(({ caller }) => caller === 'rival')]
  expect(ofRival.filter(({ event }) => event !== 'unit')).toEqual([])
})
