import { refuse } from '@crm/domain/errors'
import type { Tx } from '../../access/actor.ts'
import { newId } from '../../platform/database/sql.ts'
import { randomToken, sha256 } from '../../platform/secrets.ts'
import type { Work, WorkTx } from '../../platform/work.ts'
import { audit } from '../audit/record.ts'

/** A session ends this long after it was last renewed. */
export const SESSION_SECONDS = 30 * 24 * 60 * 60

type Store = Pick<Work, 'db' | 'now'>

export interface OpenedSession {
  id: string
  browser: boolean
  /** Absent when the session was renewed without it. */
  refreshToken?: string
}

export async function openSession(
  tx: WorkTx,
  user: { id: string; orgId: string },
  browser = false,
): Promise<OpenedSession> {
  const { db, now } = tx
  const session = { id: newId(), browser }
  const refreshToken = randomToken()
  await db
    .insertInto('sessions')
    .values({
      ...session,
      orgId: user.orgId,
      userId: user.id,
      refreshTokenHash: sha256(refreshToken),
      expiresAt: endOfSession(now),
      createdAt: now,
    })
    .execute()
  await audit({ ...tx, actor: user }, 'signedIn', user.id)
  return { ...session, refreshToken }
}

/** A browser's token cannot renew itself, so one that a script steals dies within the hour. */
export async function renewSession(
  { db, now }: Store,
  proof: { refreshToken: string } | { sessionId: string },
): Promise<OpenedSession> {
  const match =
    'refreshToken' in proof
      ? { refreshTokenHash: sha256(proof.refreshToken) }
      : { id: proof.sessionId, browser: false }
  const session = await db
    .updateTable('sessions')
    .set({ expiresAt: endOfSession(now) })
    .where(({ and }) => and(match))
    .where('expiresAt', '>', now)
    .returning(['id', 'browser'])
    .executeTakeFirst()
  if (!session) refuse({ code: 'signed_out' })
  return 'refreshToken' in proof ? { ...session, ...proof } : session
}

export async function endSession(tx: Tx): Promise<void> {
  const { id: userId, orgId, sessionId } = tx.actor
  await tx.db.deleteFrom('sessions').where('id', '=', sessionId).execute()
  tx.signal({ kind: 'access', orgId, userId })
}

/** Their sockets close, and their devices are forgotten, with them. */
export async function endSessionsOf(
  tx: WorkTx,
  user: { id: string; orgId: string },
  exceptId?: string,
): Promise<void> {
  const sessions = tx.db.deleteFrom('sessions').where('userId', '=', user.id)
  await (exceptId ? sessions.where('id', '<>', exceptId) : sessions).execute()
  tx.signal({ kind: 'access', orgId: user.orgId, userId: user.id })
}

export async function forgetEndedSessions({ db, now }: Store): Promise<void> {
  await db.deleteFrom('sessions').where('expiresAt', '<=', now).execute()
  await db.deleteFrom('passwordResets').where('expiresAt', '<=', now).execute()
}

function endOfSession(now: Date): Date {
  return new Date(now.getTime() + SESSION_SECONDS * 1000)
}
