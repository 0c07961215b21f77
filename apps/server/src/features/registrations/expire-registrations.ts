import type { Work } from '../../platform/work.ts'

export async function expireRegistrations({ db, now }: Pick<Work, 'db' | 'now'>, projectId?: string) {
  await db
    .updateTable('registrations')
    .set({ status: 'expired' })
    .where(({ and }) => and({ status: 'accepted', projectId }))
    .where('expiresAt', '<=', now)
    .execute()
}
