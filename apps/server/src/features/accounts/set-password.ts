import type * as routes from '@crm/domain/accounts/password-contract'
import { refuse } from '@crm/domain/errors'
import type { Body } from '@crm/domain/route'
import type { Context } from '../../access/actor.ts'
import type { WorkTx } from '../../platform/work.ts'
import { audit } from '../audit/record.ts'
import { hashPassword, passwordFits } from './passwords.ts'
import { endSessionsOf } from './sessions.ts'

/** Whoever had the old password, or an unused reset code, loses the account. */
export async function setPassword(
  tx: WorkTx,
  user: { id: string; orgId: string; sessionId?: string },
  passwordHash: string,
): Promise<void> {
  await tx.db.updateTable('users').set({ passwordHash }).where('id', '=', user.id).execute()
  await audit({ ...tx, actor: user }, 'passwordChanged', user.id)
  await voidResetCodes(tx, user.id)
  await endSessionsOf(tx, user, user.sessionId)
}

export async function voidResetCodes({ db }: WorkTx, userId: string): Promise<void> {
  await db.deleteFrom('passwordResets').where('userId', '=', userId).execute()
}

/** Gives the hash of the new password, once the current one is proved. */
export async function preparePasswordChange(
  context: Context,
  body: Body<typeof routes.changePassword>,
): Promise<string> {
  await checkOwnPassword(context, body.currentPassword)
  return hashPassword(body.password)
}

export async function checkOwnPassword({ db, actor }: Context, password: string): Promise<void> {
  const { passwordHash } = await db
    .selectFrom('users')
    .select('passwordHash')
    .where('id', '=', actor.id)
    .executeTakeFirstOrThrow()
  if (!passwordHash || !(await passwordFits(passwordHash, password))) refuse({ code: 'password_wrong' })
}
