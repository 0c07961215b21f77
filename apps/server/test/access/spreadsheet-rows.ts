import { file } from '../client.ts'
import { addContact } from '../organization.ts'
import { done, OF_PROJECT, OWN_ADMIN, SELLERS } from './statuses.ts'

const OWN_TEAM = '200 200 200 403 403 403 403 404 401 401'
const asCsv = () => ({ query: 'format=csv' })
const twins = async ({ users, prospect }) => ({
  of: await addContact(users.partner, { lastName: prospect.lastName }),
  body: { contactId: (await addContact(users.partner, { lastName: prospect.lastName })).id },
})

export const spreadsheetRows = [
  [
    'POST /projects/:id/units/import',
    OWN_ADMIN,
    ({ project }) => ({ of: project, body: file('grid.csv', 'Lot;Prix\nWITHHELD1;310000') }),
  ],
  [
    // A preview shows old values beside new ones, so it must not match a contact that the caller cannot see.
    'POST /contacts/import',
    SELLERS,
    ({ prospect }) => ({
      query: 'dryRun=true',
      body: file('list.csv', `Prénom;Nom;E-mail\nHélène;Guess;${prospect.email}`),
    }),
  ],
  ['GET /units/export', SELLERS, asCsv],
  ['GET /contacts/export', SELLERS, asCsv],
  ['GET /sales/export', SELLERS, asCsv],
  ['GET /projects/:id/price-list', OF_PROJECT, ({ project }) => ({ of: project })],
  ['GET /units/:id/sheet', OF_PROJECT, ({ unit }) => ({ of: unit })],
  [
    'POST /units/prices',
    done(OWN_ADMIN),
    async ({ newUnit }) => ({ body: { unitIds: [(await newUnit()).id], by: 'percent', value: 2 } }),
  ],
  [
    'POST /units/withholding',
    done(OWN_ADMIN),
    async ({ newUnit }) => ({ body: { unitIds: [(await newUnit()).id], withheld: true } }),
  ],
  ['POST /contacts/:id/merge', OWN_TEAM, twins],
  ['POST /contacts/:id/keep-apart', done(OWN_TEAM), twins],
  ['GET /contacts/duplicate-pairs', '200 200 200 403 403 403 403 200 401 401'],
]
