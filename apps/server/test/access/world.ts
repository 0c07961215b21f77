import { client, file } from '../client.ts'
import { acceptInvitation, addContact, newOrganization, reservation, uniqueEmail } from '../organization.ts'
import { moveSale, optionOn } from '../sales-office.ts'
import { pdfSaying, png } from '../samples.ts'

export const callers = [
  'admin',
  'staff',
  'otherStaff',
  'partner',
  'rival',
  'buyer',
  'otherBuyer',
  'otherAdmin',
  'deactivated',
  'nobody',
]

const TEAM = ['admin', 'staff']
const DEAL = [...TEAM, 'partner']
/** Staff see every contact, whatever their projects. */
const CONTACTS = [...DEAL, 'otherStaff']

/** Private values that the world holds, each with the callers who may ever be shown it. */
const planted = {
  Buyersurname: [...CONTACTS, 'buyer'],
  'private.buyer@example.com': [...CONTACTS, 'buyer'],
  '+33639987777': CONTACTS,
  Prospectsurname: CONTACTS,
  Partnersurname: [...CONTACTS, 'buyer'],
  'Team-only-note': [...TEAM, 'otherStaff'],
  'Private-option-comment': DEAL,
  'Private-discount-comment': DEAL,
  'Private-step-note': TEAM,
  'Team-only-upload': TEAM,
  'Buyer-identity-paper': [...TEAM, 'buyer'],
  'Team-only-message': TEAM,
  'Message-with-partner': DEAL,
  'Message-from-buyer': [...TEAM, 'buyer'],
  'Requested-paper': [...TEAM, 'buyer'],
  'Buyer-entered-town': [...TEAM, 'otherStaff', 'buyer'],
  'Private-snag': [...TEAM, 'buyer'],
  'News-for-buyers': [...TEAM, 'buyer', 'otherBuyer'],
  FR7630006000011234567890189: [...TEAM, 'buyer'],
  WITHHELD1: TEAM,
  'Unlaunched project': TEAM,
  'Private-template-text': TEAM,
  'Private-key-name': ['admin', 'staff', 'otherStaff'],
  Otherbuyersurname: [...TEAM, 'otherStaff', 'otherBuyer'],
  'Another developer': ['otherAdmin'],
}

/** One partner's deal, from registration to the portal, among people who must not see it. */
export async function buildWorld() {
  const { admin, addUser, addProject, addUnit } = await newOrganization()
  const project = await addProject()
  const draft = await addProject({ name: 'Unlaunched project', status: 'draft' })
  const elsewhere = await addProject({ name: 'Côté Canal' })
  const staff = await addUser('staff', { projectIds: [project.id, draft.id] })
  const partner = await addUser('partner', { name: 'Pat Partnersurname', projectIds: [project.id, draft.id] })
  const deactivated = await addUser('staff')
  await admin.patch(`/users/${deactivated.id}`, { active: false })

  const newUnit = () => addUnit(project)
  const newAnnex = async () =>
    admin.post(`/projects/${project.id}/annexes`, file('note.pdf', await pdfSaying('Note')))
  const prospect = await addContact(partner, { lastName: 'Prospectsurname' })
  const newOption = async () =>
    partner.post('/options', { ...optionOn(await newUnit(), prospect), comment: 'Private-option-comment' })
  const newSale = async () => partner.post('/sales', reservation(await newUnit(), prospect))
  async function newDiscountRequest() {
    return partner.post('/discount-requests', {
      ...optionOn(await newUnit(), prospect),
      amount: 40_000_00,
      comment: 'Private-discount-comment',
    })
  }

  const unit = await newUnit()
  await admin.post(`/units/${unit.id}/plan`, file('plan.png', png()))
  await addUnit(project, { lot: 'WITHHELD1', withheld: true })
  const contact = await addContact(partner, {
    lastName: 'Buyersurname',
    email: 'private.buyer@example.com',
    phone: '06 39 98 77 77',
  })
  const coBuyer = await addContact(partner, { lastName: 'Buyersurname' })
  await staff.post(`/contacts/${contact.id}/notes`, { text: 'Team-only-note' })
  await partner.post('/registrations', { contactId: contact.id, projectId: project.id })
  await partner.post('/options', optionOn(unit, contact))
  const submitted = await partner.post(
    '/sales',
    reservation(unit, contact, { buyerContactIds: [contact.id, coBuyer.id] }),
  )
  const sale = await moveSale(admin, submitted, 'approved', { note: 'Private-step-note' })
  const buyer = await acceptInvitation(sale.buyers[0].invitationCode)
  const [contract] = (await admin.get(`/sales/${sale.id}/documents`)).items
  const upload = async (user, text) =>
    user.post(`/sales/${sale.id}/uploads`, file(`${text}.pdf`, await pdfSaying(text)))

  const newRequest = () =>
    staff.post(`/sales/${sale.id}/requests`, { name: 'Requested-paper', dueOn: '2027-02-01' })
  await newRequest()
  await buyer.post(`/sales/${sale.id}/buyer-files`, {
    contactId: contact.id,
    birthPlace: 'Buyer-entered-town',
  })
  await staff.post(`/sales/${sale.id}/messages`, { text: 'Team-only-message' })
  await partner.post(`/sales/${sale.id}/messages`, { text: 'Message-with-partner' })
  await buyer.post(`/sales/${sale.id}/messages`, { text: 'Message-from-buyer' })

  const otherSale = await staff.post(
    '/sales',
    reservation(await newUnit(), await addContact(staff, { lastName: 'Otherbuyersurname' })),
  )
  const otherApproved = await moveSale(admin, otherSale, 'approved')
  const invited = await admin.post('/users', { name: 'Invited', email: uniqueEmail(), role: 'staff' })
  await newDiscountRequest()

  return {
    planted: { ...planted, [sale.buyers[1].invitationCode]: TEAM, [invited.invitationCode]: ['admin'] },
    users: {
      admin,
      staff,
      partner,
      buyer,
      deactivated,
      otherStaff: await addUser('staff', { projectIds: [elsewhere.id] }),
      rival: await addUser('partner', { projectIds: [project.id] }),
      otherBuyer: await acceptInvitation(otherApproved.buyers[0].invitationCode),
      otherAdmin: (await newOrganization({ orgName: 'Another developer' })).admin,
      nobody: client(),
    },
    project,
    draft,
    unit,
    contact,
    coBuyer,
    prospect,
    sale,
    contract,
    invited,
    annex: await newAnnex(),
    option: await newOption(),
    teamUpload: await upload(staff, 'Team-only-upload'),
    buyerUpload: await upload(buyer, 'Buyer-identity-paper'),
    template: await admin.post('/templates', {
      name: 'Letter',
      kind: 'notice',
      body: 'Private-template-text',
      projectId: project.id,
    }),
    newUnit,
    newAnnex,
    newOption,
    newSale,
    /** One more home of the buyer, deeded. */
    async newDeed() {
      const deeded = await partner.post('/sales', reservation(await newUnit(), contact))
      for (const step of ['approved', 'signed', 'notaryDeed'])
        await moveSale(admin, deeded, step, { confirm: true })
      return deeded
    },
    newDiscountRequest,
    newRequest,
    addUser,
  }
}
