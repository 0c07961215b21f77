import { afterAll, beforeAll } from 'vitest'
import { issueSetupCode } from '../src/features/accounts/setup-codes.ts'
import { clientsOf } from './http-client.ts'
import { addContact, joinWith, reservation, setUpOrganization } from './records.ts'
import { startServer } from './server.ts'

/** A server for one file's tests, with the settings that `variables` gives once its stubs listen. */
export function ownServer(variables: () => Promise<object>) {
  const server = {}
  const client = clientsOf(async () => server.url)
  beforeAll(async () => void Object.assign(server, await startServer(await variables())))
  afterAll(() => server.close())

  const newOrganization = async (settings = {}) =>
    setUpOrganization(client, await issueSetupCode(server.runtime.newWork()), settings)

  async function approvedSale(buyerFields = {}) {
    const organization = await newOrganization()
    const { admin, addProject, addUnit } = organization
    const contact = await addContact(admin, buyerFields)
    const { id } = await admin.post('/sales', reservation(await addUnit(await addProject()), contact))
    const sale = await admin.post(`/sales/${id}/steps`, { to: 'approved' })
    return {
      ...organization,
      contact,
      sale,
      joinAsBuyer: () => joinWith(client, sale.buyers[0].invitationCode),
    }
  }

  return { server, client, newOrganization, approvedSale }
}
