import { issueSetupCode } from '../src/features/accounts/setup-codes.ts'
import { client } from './client.ts'
import { joinWith, setUpOrganization } from './records.ts'
import { testServer } from './server.ts'

export { addContact, PASSWORD, reservation, uniqueEmail } from './records.ts'

export async function newSetupCode() {
  return issueSetupCode((await testServer()).runtime.newWork())
}

export async function newOrganization(settings = {}) {
  return setUpOrganization(client, await newSetupCode(), settings)
}

export function acceptInvitation(code: string, fields = {}) {
  return joinWith(client, code, fields)
}
