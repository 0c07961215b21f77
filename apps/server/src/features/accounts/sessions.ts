import { refuse } from '@crm/domain/errors'
import { newId } from '../../platform/database/sql.ts'
import { randomToken, sha256 } from '../../platform/secrets.ts'
import type { Work } from '../../platform/work.ts'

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
  { db, now }: Store,
  user: { id: string; orgId: string },
  browser = false,
): Promise<OpenedSession> {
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

export async function endSessions({ db }: Store, which: { id: string } | { userId: string }): Promise<void> {
  await db
    .deleteFrom('sessions')
    .where(({ and }) => and(which))
    .execute()
}

export async function forgetEndedSessions({ db, now }: Store): Promise<void> {
  await db.deleteFrom('sessions').where('expiresAt', '<=', now).execute()
}

function endOfSession(now: Date): Date {
  return new Date(now.getTime() + SESSION_SECONDS * 1000)
}
