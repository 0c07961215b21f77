import { client, file } from '../client.ts'
import { addContact, newSetupCode, PASSWORD, reservation, uniqueEmail } from '../organization.ts'
import { moveSale, optionOn } from '../sales-office.ts'
import { pdfSaying, png } from '../samples.ts'
import { followUpRows } from './follow-up-rows.ts'
import { growthRows } from './growth-rows.ts'
import { spreadsheetRows } from './spreadsheet-rows.ts'
import {
  ADMINS,
  all,
  created,
  done,
  EVERYONE,
  OF_CONTACT,
  OF_DEAL,
  OF_PROJECT,
  OF_SALE,
  OWN_ADMIN,
  SELLERS,
  TEAM_OF_PROJECT,
} from './statuses.ts'
import { worksRows } from './works-rows.ts'

const newUser = (fields = {}) => ({ name: 'New', email: uniqueEmail(), role: 'staff', ...fields })
const invitation = async ({ users }) => (await users.admin.post('/users', newUser())).invitationCode
const claim = ({ prospect, project }) => ({ body: { contactId: prospect.id, projectId: project.id } })
const reserving = async ({ newUnit, prospect }) => ({ body: reservation(await newUnit(), prospect) })

export const expectations = [
  ['GET /health', all(200)],
  [
    'POST /setup',
    all(201),
    async () => ({
      body: {
        ...newUser(),
        code: await newSetupCode(),
        orgName: 'New',
        legalRules: 'none',
        password: PASSWORD,
      },
    }),
  ],
  [
    'POST /auth/sign-in',
    '200 200 200 200 200 200 200 200 401 401',
    (_, { email = 'nobody@example.com', orgId }) => ({ body: { email, orgId, password: PASSWORD } }),
  ],
  ['POST /auth/refresh', EVERYONE],
  [
    'POST /auth/sign-out',
    done(EVERYONE),
    async (_, caller) => {
      const again = await client().try.post('/auth/sign-in', {
        email: caller.email,
        orgId: caller.orgId,
        password: PASSWORD,
      })
      return { as: again.status === 200 ? client(again.body) : caller }
    },
  ],
  ['POST /auth/invitation', all(200), async (world) => ({ body: { code: await invitation(world) } })],
  [
    'POST /auth/accept-invitation',
    all(200),
    async (world) => ({ body: { code: await invitation(world), password: PASSWORD } }),
  ],
  [
    'POST /auth/link-invitation',
    '403 403 403 403 403 204 204 403 401 401',
    async ({ users: { admin }, newUnit }) => {
      const sale = await admin.post('/sales', reservation(await newUnit(), await addContact(admin)))
      return { body: { code: (await moveSale(admin, sale, 'approved')).buyers[0].invitationCode } }
    },
  ],
  [
    'POST /auth/change-password',
    done(EVERYONE),
    () => ({ body: { currentPassword: PASSWORD, password: PASSWORD } }),
  ],
  ['POST /auth/forgot-password', all(204), ({ users }) => ({ body: { email: users.staff.email } })],
  [
    'POST /auth/reset-password',
    all(200),
    async ({ users, addUser }) => {
      const { resetCode } = await users.admin.post(`/users/${(await addUser('client')).id}/password-reset`)
      return { body: { code: resetCode, password: PASSWORD } }
    },
  ],
  ['POST /users/:id/password-reset', OWN_ADMIN, ({ users }) => ({ of: users.staff })],
  [
    'DELETE /users/:id/invitation',
    done(OWN_ADMIN),
    async ({ users }) => ({ of: await users.admin.post('/users', newUser()) }),
  ],
  ['GET /users/:id/portfolio', OWN_ADMIN, ({ users }) => ({ of: users.partner })],
  [
    'POST /users/:id/hand-over',
    OWN_ADMIN,
    ({ users }) => ({ of: users.deactivated, body: { userId: users.staff.id } }),
  ],
  ['GET /me/quota', '403 403 403 200 200 403 403 403 401 401'],
  ['POST /devices', done(EVERYONE), () => ({ body: { token: 'ExponentPushToken[phone]' } })],
  ['GET /audit', ADMINS, () => ({ query: 'limit=200' })],
  ['GET /outbox', ADMINS, () => ({ query: 'limit=200' })],
  // This server has no SMTP.
  [
    'POST /outbox/:id/resend',
    OWN_ADMIN.replace('200', '422'),
    async ({ users }) => ({ of: (await users.admin.get('/outbox')).items[0] }),
  ],
  ...['surname', '0639987777', 'private.buyer', 'withheld', 'unlaunched'].map((q) => [
    `GET /search for ${q}`,
    SELLERS,
    () => ({ query: `q=${q}` }),
  ]),
  ['GET /projects/:id/snapshot', OF_PROJECT, ({ project }) => ({ of: project })],
  [
    'GET /projects/:id/snapshot of a draft',
    '200 200 404 404 404 403 403 404 401 401',
    ({ draft }) => ({ of: draft }),
  ],
  ['GET /contacts/snapshot', SELLERS],
  ['POST /contacts/duplicates', SELLERS, () => ({ body: { email: 'private.buyer@example.com' } })],
  ['GET /me', EVERYONE],
  ['PATCH /me', EVERYONE, () => ({ body: { language: 'en' } })],
  ['GET /organization', SELLERS],
  ['PATCH /organization', ADMINS, () => ({ body: { optionDays: 7 } })],
  ['GET /users', ADMINS],
  ['POST /users', created(ADMINS), () => ({ body: newUser() })],
  [
    'POST /users with a project',
    created(OWN_ADMIN),
    ({ project }) => ({ body: newUser({ projectIds: [project.id] }) }),
  ],
  ['PATCH /users/:id', OWN_ADMIN, ({ invited }) => ({ of: invited, body: { name: 'Renamed' } })],
  [
    'POST /users/:id/invitation',
    OWN_ADMIN,
    async ({ users }) => ({ of: await users.admin.post('/users', newUser()) }),
  ],

  ['GET /projects', SELLERS],
  [
    'POST /projects',
    created(ADMINS),
    () => ({ body: { name: 'New', city: 'Brest', deliveryQuarter: '2029-Q1', status: 'draft' } }),
  ],
  ['GET /projects/:id', OF_PROJECT, ({ project }) => ({ of: project })],
  ['GET /projects/:id of a draft', '200 200 404 404 404 403 403 404 401 401', ({ draft }) => ({ of: draft })],
  ['PATCH /projects/:id', OWN_ADMIN, ({ project }) => ({ of: project, body: { city: 'Nantes' } })],
  ['GET /projects/:id/team', OF_PROJECT, ({ project }) => ({ of: project })],
  [
    'POST /projects/:id/annexes',
    created(OWN_ADMIN),
    async ({ draft }) => ({ of: draft, body: file('a.pdf', await pdfSaying('A')) }),
  ],
  ['GET /annexes/:id/file', OF_PROJECT, ({ annex }) => ({ of: annex })],
  ['DELETE /annexes/:id', done(OWN_ADMIN), async ({ newAnnex }) => ({ of: await newAnnex() })],
  ['GET /units', SELLERS, () => ({ query: 'limit=200&sort=price&q=' })],
  ['GET /units by lot', SELLERS, () => ({ query: 'q=withheld' })],
  [
    'POST /projects/:id/units',
    created(OWN_ADMIN),
    ({ project }) => ({ of: project, body: { lot: 'Z1', type: 'T2', floor: 0, surfaceM2: 40, price: 1 } }),
  ],
  ['GET /units/:id', OF_PROJECT, ({ unit }) => ({ of: unit })],
  ['GET /units/:id under option', OF_PROJECT, ({ option }) => ({ of: { id: option.unitId } })],
  ['PATCH /units/:id', OWN_ADMIN, ({ unit }) => ({ of: unit, body: { building: 'A' } })],
  ['DELETE /units/:id', done(OWN_ADMIN), async ({ newUnit }) => ({ of: await newUnit() })],
  ['POST /units/:id/plan', OWN_ADMIN, ({ unit }) => ({ of: unit, body: file('plan.png', png()) })],
  ['GET /units/:id/plan', '200 200 404 200 200 200 404 404 401 401', ({ unit }) => ({ of: unit })],

  ['GET /contacts', SELLERS],
  ['GET /contacts by search', SELLERS, () => ({ query: 'q=0639987777' })],
  ['POST /contacts', created(SELLERS), () => ({ body: { lastName: 'New', email: uniqueEmail() } })],
  ['GET /contacts/:id', OF_CONTACT, ({ contact }) => ({ of: contact })],
  ['PATCH /contacts/:id', OF_CONTACT, ({ contact }) => ({ of: contact, body: { source: 'Fair' } })],
  ['DELETE /contacts/:id', done(OF_CONTACT), async ({ users }) => ({ of: await addContact(users.partner) })],
  [
    'POST /contacts/:id/notes',
    created(OF_CONTACT),
    ({ contact }) => ({ of: contact, body: { text: 'Called' } }),
  ],
  [
    'GET /contacts/:id/registration-warning',
    TEAM_OF_PROJECT,
    ({ contact, project }) => ({ of: contact, query: `projectId=${project.id}` }),
  ],
  ['GET /registrations', SELLERS],
  ['POST /registrations/check', '403 403 403 200 404 403 403 403 401 401', claim],
  ['POST /registrations', '403 403 403 201 404 403 403 403 401 401', claim],

  ['GET /options', SELLERS],
  [
    'POST /options',
    created(OF_DEAL),
    async ({ newUnit, prospect }) => ({ body: optionOn(await newUnit(), prospect) }),
  ],
  ['GET /options/:id', OF_DEAL, ({ option }) => ({ of: option })],
  [
    'POST /options/:id/release',
    '200 403 404 200 404 403 403 404 401 401',
    async ({ newOption }) => ({ of: await newOption() }),
  ],
  ['POST /options/:id/extend', OWN_ADMIN, ({ option }) => ({ of: option, body: { days: 1 } })],
  [
    'POST /options/:id/hand-over',
    '200 403 404 200 404 403 403 404 401 401',
    async ({ newOption, users }) => ({ of: await newOption(), body: { userId: users.staff.id } }),
  ],

  ['GET /discount-requests', SELLERS],
  [
    'POST /discount-requests',
    '403 201 404 201 404 403 403 403 401 401',
    async ({ newUnit, prospect }) => ({
      body: { ...optionOn(await newUnit(), prospect), amount: 50_000_00 },
    }),
  ],
  [
    'POST /discount-requests/:id/decision',
    OWN_ADMIN,
    async ({ newDiscountRequest }) => ({ of: await newDiscountRequest(), body: { approved: true } }),
  ],
  ['GET /units/:id/quote', OF_PROJECT, async ({ newUnit }) => ({ of: await newUnit() })],
  [
    'GET /units/:id/quote of a pending sale',
    OF_DEAL,
    async ({ newSale }) => {
      const { id, unitId } = await newSale()
      return { of: { id: unitId }, query: `saleId=${id}` }
    },
  ],
  ['POST /sales/preview', OF_DEAL, reserving],
  ['POST /sales', created(OF_DEAL), reserving],
  ['GET /sales', EVERYONE],
  ['GET /sales by search', EVERYONE, () => ({ query: 'q=surname' })],
  ['GET /sales/:id', OF_SALE, ({ sale }) => ({ of: sale })],
  ['PATCH /sales/:id', OF_DEAL, async ({ newSale }) => ({ of: await newSale(), body: { deposit: 100 } })],
  [
    'POST /sales/:id/send-back',
    OWN_ADMIN,
    async ({ newSale }) => ({ of: await newSale(), body: { note: 'Check' } }),
  ],
  [
    'POST /sales/:id/steps to approve',
    '200 403 404 403 403 403 403 404 401 401',
    async ({ newSale }) => ({ of: await newSale(), body: { to: 'approved' } }),
  ],
  [
    'POST /sales/:id/steps',
    TEAM_OF_PROJECT,
    async ({ newSale, users }) => ({
      of: await moveSale(users.admin, await newSale(), 'approved'),
      body: { to: 'signed' },
    }),
  ],
  [
    'POST /sales/:id/invitations',
    TEAM_OF_PROJECT,
    ({ sale, coBuyer }) => ({ of: sale, body: { contactId: coBuyer.id } }),
  ],

  ['GET /sales/:id/documents', OF_SALE, ({ sale }) => ({ of: sale })],
  [
    'POST /sales/:id/documents',
    created(TEAM_OF_PROJECT),
    ({ sale, template }) => ({ of: sale, body: { templateId: template.id } }),
  ],
  ['POST /sales/:id/uploads', created(OF_SALE), ({ sale }) => ({ of: sale, body: file('photo.png', png()) })],
  ['GET /documents/:id/file', OF_SALE, ({ contract }) => ({ of: contract })],
  [
    'GET /documents/:id/file of the team',
    '200 200 404 404 404 404 404 404 401 401',
    ({ teamUpload }) => ({ of: teamUpload }),
  ],
  [
    'GET /documents/:id/file of the buyer',
    '200 200 404 404 404 200 404 404 401 401',
    ({ buyerUpload }) => ({ of: buyerUpload }),
  ],
  ['GET /sales/:id/contract-changes', TEAM_OF_PROJECT, ({ sale }) => ({ of: sale })],
  ['GET /sales/:id/messages', OF_SALE, ({ sale }) => ({ of: sale })],
  ['POST /sales/:id/messages', created(OF_SALE), ({ sale }) => ({ of: sale, body: { text: 'Hello' } })],
  [
    'POST /sales/:id/requests',
    created(TEAM_OF_PROJECT),
    ({ sale }) => ({ of: sale, body: { name: 'Payslip', dueOn: '2027-02-01' } }),
  ],
  [
    'POST /documents/:id/file',
    '201 201 404 403 403 201 404 404 401 401',
    async ({ newRequest }) => ({ of: await newRequest(), body: file('scan.png', png()) }),
  ],
  [
    'POST /documents/:id/review',
    TEAM_OF_PROJECT,
    async ({ newRequest, users }) => ({
      of: await users.buyer.post(`/documents/${(await newRequest()).id}/file`, file('scan.png', png())),
      body: { accepted: true },
    }),
  ],
  ['POST /documents/:id/reminder', TEAM_OF_PROJECT, async ({ newRequest }) => ({ of: await newRequest() })],
  ['DELETE /documents/:id', done(TEAM_OF_PROJECT), async ({ newRequest }) => ({ of: await newRequest() })],
  ['GET /templates', '200 200 200 403 403 403 403 200 401 401'],
  ['GET /templates/:id', TEAM_OF_PROJECT, ({ template }) => ({ of: template })],
  ['PATCH /templates/:id', OWN_ADMIN, ({ template }) => ({ of: template, body: { name: 'Renamed' } })],
  [
    'DELETE /templates/:id',
    done(OWN_ADMIN),
    async ({ users }) => ({
      of: await users.admin.post('/templates', { name: 'Old', kind: 'notice', body: 'Old' }),
    }),
  ],
  ['POST /templates/preview', ADMINS, () => ({ body: { name: 'New', body: '{{ buyer.name }}' } })],
  ['POST /templates/text', ADMINS, () => ({ body: file('letter.txt', 'Hello') })],
  [
    'POST /templates',
    created(OWN_ADMIN),
    ({ project }) => ({ body: { name: 'New', kind: 'notice', body: 'Hello', projectId: project.id } }),
  ],

  ['GET /notifications', EVERYONE, () => ({ query: 'limit=200' })],
  [
    'POST /notifications/:id/read',
    '404 404 404 200 404 404 404 404 401 401',
    async ({ users }) => ({ of: (await users.partner.get('/notifications')).items[0] }),
  ],
  ['POST /notifications/read', done(EVERYONE)],
  ...spreadsheetRows,
  ...followUpRows,
  ...worksRows,
  ...growthRows,
]
