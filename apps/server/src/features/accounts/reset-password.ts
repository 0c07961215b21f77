import type * as routes from '@crm/domain/accounts/password-contract'
import { notFound, refuse } from '@crm/domain/errors'
import { links } from '@crm/domain/links'
import type { Body } from '@crm/domain/route'
import type { Actor, Tx } from '../../access/actor.ts'
import { visibleUsers } from '../../access/scopes.ts'
import type { Row } from '../../platform/database/tables.ts'
import { normalizeCode, randomCode, sha256 } from '../../platform/secrets.ts'
import { transact, type Work, type WorkTx } from '../../platform/work.ts'
import { audit } from '../audit/record.ts'
import { toUser } from '../mail/recipients.ts'
import { sendMail } from '../mail/send-mail.ts'
import { hashPassword } from './passwords.ts'
import { type OpenedSession, openSession } from './sessions.ts'
import { setPassword } from './set-password.ts'
import { accountsWithEmail } from './sign-in.ts'

const RESET_LIFE_MS = 2 * 60 * 60 * 1000
/** Anyone can ask, so this bounds the mail that they can have someone sent. */
const MAX_OPEN_CODES = 3

export async function resetPassword(
  work: Work,
  body: Body<typeof routes.resetPassword>,
): Promise<OpenedSession> {
  const passwordHash = await hashPassword(body.password)
  return transact(work, async (tx) => {
    const spent = await tx.db
      .deleteFrom('passwordResets')
      .where('codeHash', '=', sha256(normalizeCode(body.code)))
      .where('expiresAt', '>', tx.now)
      .returning(['userId as id', 'orgId'])
      .executeTakeFirst()
    const user = spent ?? refuse({ code: 'code_invalid' })
    await setPassword(tx, user, passwordHash)
    return openSession(tx, user, body.browser)
  })
}

export async function forgotPassword(
  tx: WorkTx,
  { email, language }: Body<typeof routes.forgotPassword>,
): Promise<void> {
  if (!tx.mailer) return
  for (const account of await accountsWithEmail(tx, email)) {
    const open = await tx.db
      .selectFrom('passwordResets')
      .select('codeHash')
      .where('userId', '=', account.id)
      .where('expiresAt', '>', tx.now)
      .execute()
    if (open.length < MAX_OPEN_CODES)
      await mailResetCode(tx, account, { name: account.orgName, language: language ?? account.orgLanguage })
  }
}

export async function resetPasswordOf(tx: Tx, id: string): Promise<string> {
  const user =
    (await visibleUsers(tx).selectAll().where('id', '=', id).forShare().executeTakeFirst()) ?? notFound()
  if (!user.active || user.passwordHash === null) refuse({ code: 'user_not_active' })
  await audit(tx, 'passwordResetIssued', id)
  return mailResetCode(tx, user, tx.actor.org)
}

/** Only its hash is kept. */
export async function issueResetCode(
  { db, now }: Pick<Work, 'db' | 'now'>,
  user: { id: string; orgId: string },
): Promise<string> {
  const code = randomCode()
  const expiresAt = new Date(now.getTime() + RESET_LIFE_MS)
  await db
    .insertInto('passwordResets')
    .values({ codeHash: sha256(code), orgId: user.orgId, userId: user.id, expiresAt })
    .execute()
  return code
}

async function mailResetCode(
  tx: WorkTx,
  user: Row<'users'>,
  org: Pick<Actor['org'], 'name' | 'language'>,
): Promise<string> {
  const code = await issueResetCode(tx, user)
  await sendMail(tx, toUser(user, org), {
    kind: 'passwordReset',
    facts: { org: org.name },
    path: links.passwordReset(code),
  })
  return code
}
