import { randomUUID } from 'node:crypto'
import { file } from './http-client.ts'
import { LEGAL_DETAILS, pdfSaying } from './samples.ts'

export const PASSWORD = 'correct horse battery'

export const uniqueEmail = (name = 'user') => `${name}-${randomUUID().slice(0, 8)}@example.com`

/** A new organization, with shortcuts that make records through the API. Amounts are cents. */
export async function setUpOrganization(client, code: string, settings = {}) {
  const admin = client(
    await client().post('/setup', {
      code,
      orgName: 'Atelier Habitat',
      legalRules: 'france',
      name: 'Camille Morel',
      email: uniqueEmail('admin'),
      password: PASSWORD,
      ...settings,
    }),
  )
  let lots = 0

  return {
    admin,
    async addUser(role: string, fields = {}) {
      const user = await admin.post('/users', {
        name: `A ${role}`,
        email: uniqueEmail(role),
        role,
        ...fields,
      })
      return joinWith(client, user.invitationCode)
    },
    addProject: (fields = {}) =>
      admin.post('/projects', {
        name: 'Les Jardins de l’Erdre',
        city: 'Nantes',
        deliveryQuarter: '2028-Q3',
        status: 'launched',
        ...fields,
      }),
    addUnit: (project, fields = {}) =>
      admin.post(`/projects/${project.id}/units`, {
        lot: `A${++lots}`,
        type: 'T3',
        floor: 1,
        surfaceM2: 63,
        price: 300_000_00,
        ...fields,
      }),
  }
}

/** A project with all that a final French contract needs. */
export async function addCompleteProject({ admin, addProject }, fields = {}) {
  const project = await addProject({ ...LEGAL_DETAILS, ...fields })
  await admin.post(`/projects/${project.id}/annexes`, file('Notice.pdf', await pdfSaying('Technical note')))
  return project
}

export async function joinWith(client, code: string, fields = {}) {
  return client(await client().post('/auth/accept-invitation', { code, password: PASSWORD, ...fields }))
}

export function addContact(owner, fields = {}) {
  return owner.post('/contacts', {
    firstName: 'Hélène',
    lastName: 'Lefèvre',
    email: uniqueEmail('buyer'),
    ...fields,
  })
}

/** The body of a valid cash reservation. */
export function reservation(unit, contact, fields = {}) {
  return {
    unitId: unit.id,
    buyerContactIds: [contact.id],
    discount: 0,
    financing: 'cash',
    deposit: 0,
    ...fields,
  }
}
