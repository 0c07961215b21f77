import { file } from '../client.ts'
import { PASSWORD } from '../organization.ts'
import { png } from '../samples.ts'
import { STAGES, VISIT } from '../site.ts'
import { created, done, OWN_ADMIN, TEAM, TEAM_AND_BUYER, TEAM_OF_PROJECT } from './statuses.ts'

const NO_PARTNER = '200 200 200 403 403 200 200 200 401 401'
const [on, SNAG] = ['2027-01-06', { room: 'Hall', text: 'Private-snag' }]
const photo = () => file('photo.png', png())

const deed = (world) => (world.deed ??= world.newDeed())
const ofDeed = (body?) => async (world) => ({ of: await deed(world), body })
const ofProject =
  (body?) =>
  ({ project }) => ({ of: project, body })
const inProject = ({ users, project }, path: string, body) =>
  users.admin.post(`/projects/${project.id}/${path}`, body)
const onDeed = async (world, path: string, body) =>
  world.users.admin.post(`/sales/${(await deed(world)).id}/${path}`, body)
const stage = async ({ users, project }) =>
  (await users.admin.get(`/projects/${project.id}/payment-schedule`)).stages[0]
const freeSlot = async (world) =>
  (await world.users.admin.get(`/sales/${(await deed(world)).id}/handover`)).freeSlots[0]

// In order: later rows use what earlier ones have made.
export const worksRows = [
  ['PUT /projects/:id/payment-schedule', OWN_ADMIN, ofProject({ stages: STAGES })],
  ['GET /projects/:id/payment-schedule', TEAM_OF_PROJECT, ofProject()],
  [
    'PUT /projects/:id/bank-account',
    done(OWN_ADMIN),
    ofProject({ iban: 'FR7630006000011234567890189', holder: 'SCCV', password: PASSWORD }),
  ],
  ['POST /sales/:id/payments', created(TEAM_OF_PROJECT), ofDeed({ amount: 100, paidOn: on })],
  [
    'POST /payments/:id/reversal',
    created(TEAM_OF_PROJECT),
    async (world) => ({
      of: await onDeed(world, 'payments', { amount: 100, paidOn: on }),
      body: { reason: 'Typo' },
    }),
  ],
  ['GET /stages/:id/calls', OWN_ADMIN, async (world) => ({ of: await stage(world) })],
  [
    'POST /reaches/:id/withdrawal',
    done(OWN_ADMIN),
    async (world) => ({
      of: await world.users.admin.post(`/stages/${(await stage(world)).id}/reach`, { on }),
      body: { reason: 'Early' },
    }),
  ],
  ['POST /stages/:id/reach', OWN_ADMIN, async (world) => ({ of: await stage(world), body: { on } })],
  ['GET /sales/:id/fund-calls', TEAM_AND_BUYER, ofDeed()],
  ['GET /sales/:id/statement', TEAM_AND_BUYER, ofDeed()],
  ['GET /sales/:id/statement/file', TEAM_AND_BUYER, ofDeed()],
  ['GET /projects/:id/payments', TEAM_OF_PROJECT, ofProject()],
  ['GET /projects/:id/payments/export', TEAM_OF_PROJECT, ofProject()],

  ['POST /projects/:id/attachments', created(TEAM_OF_PROJECT), ofProject(photo())],
  ['POST /sales/:id/attachments', created(TEAM_AND_BUYER), ofDeed(photo())],
  [
    'GET /attachments/:id/file of a sale',
    TEAM_AND_BUYER,
    async (world) => ({ of: await onDeed(world, 'attachments', photo()) }),
  ],
  [
    'GET /attachments/:id/file not yet posted',
    '200 200 404 403 403 404 404 404 401 401',
    async (world) => ({ of: await inProject(world, 'attachments', photo()) }),
  ],
  ['POST /projects/:id/news', created(TEAM_OF_PROJECT), ofProject({ text: 'News-for-buyers' })],
  ['GET /projects/:id/news', NO_PARTNER, ofProject()],
  [
    'DELETE /news/:id',
    done(TEAM_OF_PROJECT),
    async (world) => ({ of: await inProject(world, 'news', { text: 'Oops' }) }),
  ],

  [
    'POST /projects/:id/handover-slots',
    done(TEAM_OF_PROJECT),
    ofProject({ days: ['2027-07-01', '2027-07-02'], times: ['09:00', '11:00', '14:00'], minutes: 60 }),
  ],
  [
    'POST /sales/:id/handover-slot',
    TEAM_AND_BUYER,
    async (world) => ofDeed({ slotId: (await freeSlot(world)).id })(world),
  ],
  ['GET /projects/:id/handover-slots', TEAM, ofProject()],
  ['DELETE /handover-slots/:id', done(TEAM_OF_PROJECT), async (world) => ({ of: await freeSlot(world) })],
  ['GET /sales/:id/handover', TEAM_AND_BUYER, ofDeed()],
  ['GET /sales/:id/handover-slot/file', TEAM_AND_BUYER, ofDeed()],
  [
    'POST /sales/:id/handover',
    created(TEAM_OF_PROJECT),
    async (world) => ({ of: await world.newDeed(), body: { ...VISIT, balance: 300_000_00 } }),
  ],
  ['POST /sales/:id/snags', created(TEAM_AND_BUYER), ofDeed(SNAG)],
  [
    'PATCH /snags/:id',
    TEAM_AND_BUYER,
    async (world) => ({ of: await onDeed(world, 'snags', SNAG), body: { status: 'open' } }),
  ],
  ['GET /snags', NO_PARTNER],
  ['GET /snags/export', TEAM, () => ({ query: 'format=csv' })],
]
