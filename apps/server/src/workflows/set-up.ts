import * as routes from '@crm/domain/accounts/session-contract'
import type { Body } from '@crm/domain/route'
import { createUser } from '../features/accounts/create-user.ts'
import { createOrganization } from '../features/accounts/organization.ts'
import { hashPassword } from '../features/accounts/passwords.ts'
import { presentSession } from '../features/accounts/present-session.ts'
import { type OpenedSession, openSession } from '../features/accounts/sessions.ts'
import { spendSetupCode } from '../features/accounts/setup-codes.ts'
import { installSpecimens } from '../features/documents/specimens/install.ts'
import { direct } from '../http/endpoint.ts'
import { transact, type Work } from '../platform/work.ts'

export const setUpEndpoint = direct(routes.setUp, async (exchange, { body }) =>
  presentSession(exchange, await setUp(exchange.runtime.newWork(), body)),
)

async function setUp(work: Work, body: Body<typeof routes.setUp>): Promise<OpenedSession> {
  const { name, email, legalRules, language = legalRules === 'france' ? 'fr' : 'en' } = body
  const passwordHash = await hashPassword(body.password)
  return transact(work, async (tx) => {
    await spendSetupCode(tx, body.code)
    const orgId = await createOrganization(tx, { name: body.orgName, language, legalRules })
    const id = await createUser(tx, { orgId, role: 'admin', name, email, passwordHash, allProjects: true })
    await installSpecimens(tx, orgId)
    return openSession(tx, { id, orgId }, body.browser)
  })
}
