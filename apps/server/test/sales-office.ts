import { acceptInvitation, addContact, newOrganization, reservation } from './organization.ts'

export const LEGAL_RULES = ['france', 'none']

/** An organization ready to sell: a project, a €300,000 unit, and a salesperson with a contact. */
export async function newSalesOffice(settings = {}) {
  const organization = await newOrganization(settings)
  const { admin, addProject, addUnit, addUser } = organization
  const project = await addProject()
  const unit = await addUnit(project)
  const staff = await addUser('staff', { name: 'Sam Roux' })
  const contact = await addContact(staff)

  return {
    ...organization,
    project,
    unit,
    staff,
    contact,
    addParking: (fields = {}) =>
      addUnit(project, { type: 'parking', surfaceM2: 12, price: 15_000_00, ...fields }),
    async addPartner(fields = {}) {
      const partner = await addUser('partner', { projectIds: [project.id], ...fields })
      return { ...partner, contact: await addContact(partner, { firstName: 'Paul', lastName: 'Garnier' }) }
    },
    submit: (fields = {}) => staff.post('/sales', reservation(unit, contact, fields)),
    statusOf: async ({ id }) => (await admin.get(`/units/${id}`)).status,
    /** Approves a sale, and gives its first buyer signed in to the portal. */
    async welcomeBuyer(sale) {
      const approved = await moveSale(admin, sale, 'approved')
      return acceptInvitation(approved.buyers[0].invitationCode)
    },
  }
}

export const optionOn = (unit, contact) => ({ unitId: unit.id, contactId: contact.id })

export const moveSale = (user, sale, to: string, fields = {}) =>
  user.post(`/sales/${sale.id}/steps`, { to, ...fields })

/** The problem that a request under `try` was refused with. */
export async function refusal(request) {
  const { status, body } = await request
  if (status < 400) throw new Error(`Expected a refusal, and got ${status}`)
  return body
}

/** A user's notifications, oldest first. */
export async function inboxEvents(user) {
  return (await user.get('/notifications')).items.map(({ event }) => event).toReversed()
}

/** A couple's sale with a loan, signed today, the 6th of January. */
export async function signedSale(settings = {}, terms = {}) {
  const office = await newSalesOffice(settings)
  const { admin, staff, contact, submit, welcomeBuyer } = office
  const spouse = await addContact(staff, {
    firstName: 'Marc',
    address: '9 rue des Lilas',
    postcode: '67000',
    city: 'Strasbourg',
  })
  const sale = await submit({
    buyerContactIds: [contact.id, spouse.id],
    financing: 'loan',
    loanAmount: 200_000_00,
    deposit: 10_000_00,
    ...terms,
  })
  const buyer = await welcomeBuyer(sale)
  await moveSale(admin, sale, 'signed')
  const path = `/sales/${sale.id}`
  const toDo = async (user = staff) =>
    (await user.get(`/deadlines?saleId=${sale.id}`)).items
      .map(({ kind, dueOn }) => `${dueOn} ${kind}`)
      .toSorted((a, b) => a.localeCompare(b))
  return {
    ...office,
    spouse,
    sale,
    buyer,
    path,
    toDo,
    record: (days) => staff.patch(`${path}/follow-up`, days),
  }
}
