import { refuse } from '@crm/domain/errors'
import { sql } from 'kysely'
import { sha256 } from '../platform/secrets.ts'
import type { Work } from '../platform/work.ts'

/** So many attempts under one key, from the first of them on. */
export interface Allowance {
  key: string
  max: number
  minutes: number
}

type Store = Pick<Work, 'db' | 'now'>

/**
 * Counts an attempt, or refuses it. The counts are in the database, so that every server process shares them
 * and a restart forgets none. Keys are hashed, since they hold e-mails and addresses.
 */
export async function countAttempt(store: Store, allowances: Allowance[]): Promise<void> {
  const { db, now } = store
  for (const [index, { key, max, minutes }] of allowances.entries()) {
    const fresh = { count: 1, expiresAt: new Date(now.getTime() + minutes * 60_000) }
    const lapsed = sql`attempts.expires_at <= ${now}`
    const { count, expiresAt } = await db
      .insertInto('attempts')
      .values({ ...fresh, keyHash: sha256(key) })
      .onConflict((conflict) =>
        conflict.column('keyHash').doUpdateSet({
          count: sql`case when ${lapsed} then 1 else attempts.count + 1 end`,
          expiresAt: sql`case when ${lapsed} then excluded.expires_at else attempts.expires_at end`,
        }),
      )
      .returning(['count', 'expiresAt'])
      .executeTakeFirstOrThrow()
    if (count <= max) continue
    await forgiveAttempt(store, allowances.slice(0, index + 1))
    refuse({
      code: 'too_many_requests',
      retryAfterSeconds: Math.ceil((expiresAt.getTime() - now.getTime()) / 1000),
    })
  }
}

export async function forgiveAttempt({ db }: Store, allowances: Allowance[]): Promise<void> {
  // One statement each: two that locked several rows could deadlock.
  for (const { key } of allowances) {
    await db
      .updateTable('attempts')
      .set({ count: sql`greatest(count - 1, 0)` })
      .where('keyHash', '=', sha256(key))
      .execute()
  }
}

export async function forgetOldAttempts({ db, now }: Store): Promise<void> {
  await db.deleteFrom('attempts').where('expiresAt', '<=', now).execute()
}
