import { randomUUID } from 'node:crypto'
import { sha256 } from '../../src/platform/secrets.ts'
import { file } from '../client.ts'
import { moveSale } from '../sales-office.ts'
import { png } from '../samples.ts'
import { clock, testServer } from '../server.ts'
import { BUYER, created, done, EVERYONE, OWN_ADMIN, TEAM_AND_BUYER, TEAM_OF_PROJECT } from './statuses.ts'

const ofSale = ({ sale }) => ({ of: sale })
const approved = async ({ users, newSale }) => moveSale(users.admin, await newSale(), 'approved')
const notice = ({ contact }) => ({
  contactId: contact.id,
  method: 'registeredLetter',
  presentedOn: '2027-01-06',
})
const contractOf = async ({ users }, { id }) => (await users.admin.get(`/sales/${id}/signing`)).unsigned

/** This server sends no mail, so the signing and its code are written directly. */
async function openSigning(world, { signed = false, sale = world.sale } = {}) {
  const { db } = await testServer()
  const { orgId, id: byUserId } = world.users.admin
  const [place, id, now] = [{ orgId, saleId: sale.id }, randomUUID(), clock.now()]
  const documentId = (await contractOf(world, sale)).id
  await db.updateTable('signings').set({ status: 'void' }).where('saleId', '=', sale.id).execute()
  await db
    .insertInto('signings')
    .values({ ...place, id, documentId, status: 'open', consent: '', byUserId, sentAt: now })
    .execute()
  const signers = sale.buyerContactIds.map((contactId, _index, _all, signerId = randomUUID()) => {
    const code = { email: world.contact.email, codeHash: sha256(`${signerId}123456`), codeSentAt: now }
    return { ...place, ...code, id: signerId, signingId: id, contactId, signedAt: signed ? now : null }
  })
  await db.insertInto('signers').values(signers).execute()
  return { id, signer: signers[0] }
}

const ofSigner = (body?) => async (world) => ({ of: (await openSigning(world)).signer, body })

export const followUpRows = [
  ['GET /deadlines', EVERYONE, () => ({ query: 'limit=200' })],
  ['GET /sales/:id/follow-up', TEAM_AND_BUYER, ofSale],
  [
    'PATCH /sales/:id/follow-up',
    TEAM_OF_PROJECT,
    ({ sale }) => ({ of: sale, body: { cashWaiverOn: '2027-01-06' } }),
  ],
  [
    'POST /sales/:id/withdrawal-notices',
    created(TEAM_OF_PROJECT),
    (world) => ({ of: world.sale, body: notice(world) }),
  ],
  [
    'POST /withdrawal-notices/:id/proof',
    TEAM_OF_PROJECT,
    async (world) => ({
      of: await world.users.admin.post(`/sales/${world.sale.id}/withdrawal-notices`, notice(world)),
      body: file('proof.png', png()),
    }),
  ],
  [
    'POST /sales/:id/withdrawal',
    TEAM_OF_PROJECT,
    async (world) => ({
      of: await approved(world),
      body: { contactId: world.prospect.id, sentOn: '2027-01-06' },
    }),
  ],
  [
    'POST /sales/:id/letters',
    created(TEAM_OF_PROJECT),
    ({ sale }) => ({ of: sale, body: { purpose: 'cashWaiver' } }),
  ],
  ['GET /sales/:id/notary-file', TEAM_OF_PROJECT, ofSale],
  ['POST /sales/:id/changes/preview', TEAM_OF_PROJECT, ({ sale }) => ({ of: sale, body: { vatRate: 5.5 } })],
  [
    'POST /sales/:id/changes',
    TEAM_OF_PROJECT,
    async (world) => ({ of: await approved(world), body: { vatRate: 5.5 } }),
  ],
  ['GET /sales/:id/buyer-files', BUYER, ofSale],
  [
    'POST /sales/:id/buyer-files',
    done(BUYER),
    ({ sale, contact }) => ({ of: sale, body: { contactId: contact.id, city: 'Brest' } }),
  ],
  [
    'POST /documents/:id/signing',
    TEAM_OF_PROJECT.replaceAll('200', '422'),
    async (world) => ({ of: await contractOf(world, world.sale) }),
  ],
  ['POST /signers/:id/code', BUYER.replace('200', '422'), ofSigner()],
  ['POST /signers/:id/signature', BUYER, ofSigner({ code: '123456' })],
  ['POST /signers/:id/refusal', BUYER, ofSigner({ reason: 'No' })],
  ['GET /sales/:id/signing', TEAM_AND_BUYER, ofSale],
  ['DELETE /signings/:id', done(TEAM_OF_PROJECT), async (world) => ({ of: await openSigning(world) })],
  [
    'POST /signings/:id/countersignature',
    OWN_ADMIN,
    async (world) => ({ of: await openSigning(world, { signed: true, sale: await approved(world) }) }),
  ],
  [
    'POST /documents/:id/signed-copy',
    created(TEAM_OF_PROJECT),
    async (world) => ({
      of: await contractOf(world, await approved(world)),
      query: 'on=2027-01-06',
      body: file('scan.png', png()),
    }),
  ],
]
