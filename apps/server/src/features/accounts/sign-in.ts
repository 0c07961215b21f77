import type * as routes from '@crm/domain/accounts/session-contract'
import { refuse } from '@crm/domain/errors'
import type { Body } from '@crm/domain/route'
import { transact, type Work } from '../../platform/work.ts'
import { hashPassword, passwordFits } from './passwords.ts'
import { type OpenedSession, openSession } from './sessions.ts'

export async function signIn(work: Work, body: Body<typeof routes.signIn>): Promise<OpenedSession> {
  const accounts = await accountsWithEmail(work, body.email, body.orgId)

  // An unknown address takes as long as a known one, so timing does not tell which exist.
  if (accounts.length === 0) await hashPassword(body.password)
  const fits = await Promise.all(
    accounts.map(({ passwordHash }) => passwordFits(passwordHash, body.password)),
  )
  const matching = accounts.filter((_, index) => fits[index])

  if (matching.length > 1) {
    const organizations = matching.map(({ orgId, orgName }) => ({ id: orgId, name: orgName }))
    refuse({ code: 'choose_organization', organizations })
  }
  const { id, passwordHash } = matching[0] ?? refuse({ code: 'wrong_credentials' })
  return transact(work, async (tx) => {
    // A reset or a deactivation during the check above must end this session too.
    const user = await tx.db
      .selectFrom('users')
      .select(['id', 'orgId'])
      .where(({ and }) => and({ id, passwordHash, active: true }))
      .forShare()
      .executeTakeFirst()
    return openSession(tx, user ?? refuse({ code: 'wrong_credentials' }), body.browser)
  })
}

/** The accounts in use that have this address, across organizations unless one is given. */
export function accountsWithEmail({ db }: Pick<Work, 'db'>, email: string, orgId?: string) {
  return db
    .selectFrom('users')
    .innerJoin('organizations', 'organizations.id', 'users.orgId')
    .selectAll('users')
    .select(['organizations.name as orgName', 'organizations.language as orgLanguage'])
    .where(({ and }) => and({ email, active: true, orgId }))
    .where('users.passwordHash', 'is not', null)
    .$narrowType<{ passwordHash: string }>()
    .orderBy('organizations.name')
    .execute()
}
