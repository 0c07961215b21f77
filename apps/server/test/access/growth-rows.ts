import { client, file } from '../client.ts'
import { addContact } from '../organization.ts'
import { png } from '../samples.ts'
import { START, testServer } from '../server.ts'
import {
  ADMINS,
  all,
  created,
  done,
  OF_CONTACT,
  OF_PROJECT,
  OWN_ADMIN,
  SELLERS,
  TEAM,
  TEAM_OF_PROJECT,
} from './statuses.ts'

const ADMINS_AND_PARTNERS = '200 403 403 200 200 403 403 200 401 401'
const on = '2027-01-06'
const ofContact =
  (body?) =>
  ({ contact }) => ({ of: contact, body })
const ofProject =
  (body?) =>
  ({ project }) => ({ of: project, body })
const ofStranger = async ({ users }) => ({ of: await addContact(users.partner) })
const ofKitFile = async ({ users, project }) => ({
  of: await users.admin.post(`/projects/${project.id}/kit`, file('view.png', png())),
})
const newKey = ({ users }) =>
  users.admin.post('/api-keys', { name: 'Private-key-name', scopes: ['leads', 'stock'] })
const byWebsite = (body?) => async (world) => ({
  of: world.project,
  body,
  as: client({ token: (await newKey(world)).secret }),
})
const LEAD = { lastName: 'Roy', email: 'roy@example.com' }

/** Stored directly, since the route would look its name up. Nothing is delivered: these tests run no jobs. */
async function newWebhook({ users: { admin } }) {
  const webhook = {
    id: crypto.randomUUID(),
    url: 'https://hooks.invalid',
    events: ['unit.changed'],
    secret: '',
    createdAt: START,
  }
  const { db } = await testServer()
  await db
    .insertInto('webhooks')
    .values({ ...webhook, orgId: db.selectFrom('users').select('orgId').where('id', '=', admin.id) })
    .execute()
  return { of: webhook }
}

async function queueing({ newUnit, users, prospect }) {
  const of = await newUnit()
  await users.admin.post('/options', { unitId: of.id, contactId: (await addContact(users.admin)).id })
  return { of, body: { contactId: prospect.id } }
}

export const growthRows = [
  ['PATCH /contacts/:id/prospect', OF_CONTACT, ofContact({ types: ['T3'], callBackOn: on })],
  ['GET /contacts/:id/prospect', OF_CONTACT, ofContact()],
  ['GET /contacts/:id/timeline', OF_CONTACT, ofContact()],
  ['GET /contacts/:id/units', OF_CONTACT, ofContact()],
  [
    'GET /deadlines with call-backs',
    '200 200 200 200 200 200 200 200 401 401',
    () => ({ query: 'owner=all&limit=200' }),
  ],
  [
    'GET /units/:id/contacts',
    OF_PROJECT,
    async ({ users, prospect, unit }) => {
      await users.partner.patch(`/contacts/${prospect.id}/prospect`, { types: ['T3'] })
      return { of: unit }
    },
  ],

  ['POST /units/:id/waiting-list', '201 201 404 201 404 403 403 404 401 401', queueing],
  ['GET /waiting-list', SELLERS],
  [
    'DELETE /waiting-list/:id',
    '404 404 404 204 404 403 403 404 401 401',
    async ({ users }) => ({ of: (await users.partner.get('/waiting-list')).items[0] ?? users.partner }),
  ],

  [
    'POST /units/allotment',
    done(OWN_ADMIN),
    async ({ newUnit, users }) => ({
      body: { unitIds: [(await newUnit()).id], partnerIds: [users.partner.id, users.rival.id], until: on },
    }),
  ],
  [
    'POST /projects/:id/commission-rates',
    done(OWN_ADMIN),
    (world) => ofProject({ partnerIds: [world.users.partner.id], percent: 4, base: 'beforeVat' })(world),
  ],
  ['GET /projects/:id/partners', '200 403 403 200 200 403 403 404 401 401', ofProject()],
  ['GET /commissions', ADMINS_AND_PARTNERS],
  ['GET /commissions/totals', ADMINS_AND_PARTNERS],
  ['GET /commissions/export', ADMINS_AND_PARTNERS, () => ({ query: 'format=csv' })],
  [
    'POST /sales/:id/commission',
    done(OWN_ADMIN),
    async (world) => ({ of: await world.newDeed(), body: { paidOn: on } }),
  ],
  ['POST /projects/:id/kit', created(OWN_ADMIN), ofProject(file('view.png', png()))],
  ['GET /projects/:id/kit', OF_PROJECT, ofProject()],
  ['GET /projects/:id/plans', OF_PROJECT, ofProject()],
  ['GET /kit/:id/file', OF_PROJECT, ofKitFile],
  ['DELETE /kit/:id', done(OWN_ADMIN), ofKitFile],

  ['GET /reports/sales', TEAM, () => ({ query: `from=${on}&to=${on}` })],
  ['GET /projects/:id/presales', TEAM_OF_PROJECT, ofProject()],
  ['GET /projects/:id/presales/export', TEAM_OF_PROJECT, ofProject()],

  ['POST /api-keys', ADMINS, () => ({ body: { name: 'Website', scopes: ['leads'] } })],
  ['DELETE /api-keys/:id', done(OWN_ADMIN), async (world) => ({ of: await newKey(world) })],
  ['POST /leads', all(200), byWebsite(LEAD)],
  ['POST /leads without a key', all(401), () => ({ body: LEAD })],
  ['GET /public/projects/:id/units', all(200), byWebsite()],
  ['GET /public/projects/:id/units without a key', all(401), ofProject()],
  [
    'POST /webhooks to the server itself',
    ADMINS.replaceAll('200', '422'),
    async () => ({ body: { url: (await testServer()).url, events: ['unit.changed'] } }),
  ],
  ['GET /webhooks/:id/deliveries', ADMINS, newWebhook],
  ['DELETE /webhooks/:id', done(OWN_ADMIN), newWebhook],
  ['GET /integrations', ADMINS],

  [
    'POST /contacts/:id/consents',
    done(OF_CONTACT),
    ofContact({ channel: 'calls', givenOn: on, source: 'Form' }),
  ],
  ['GET /contacts/:id/consents', OF_CONTACT, ofContact()],
  ['POST /contacts/:id/consents/withdrawal', done(OF_CONTACT), ofContact({ channel: 'calls' })],
  ['GET /contacts/:id/personal-data', OWN_ADMIN, ofContact()],
  ['GET /contacts/:id/erasure', OWN_ADMIN, ofStranger],
  ['POST /contacts/:id/erasure', OWN_ADMIN, ofStranger],
  ['GET /contacts/to-erase', ADMINS],
]
