import type { WorkTx } from '../../platform/work.ts'
import { notify } from '../inbox/notify.ts'

/** Tells each partner, who may want to register the client again. */
export async function expireRegistrations(tx: WorkTx, onlyProjectId?: string): Promise<void> {
  const lapsed = await tx.db
    .updateTable('registrations')
    .set({ status: 'expired' })
    .where(({ and }) => and({ status: 'accepted', projectId: onlyProjectId }))
    .where('expiresAt', '<=', tx.now)
    .returning(['orgId', 'projectId', 'contactId as targetId', 'partnerId'])
    .execute()
  for (const { partnerId, ...place } of lapsed) {
    await notify(
      tx,
      { ...place, event: 'registrationExpired', params: {}, byUserId: null },
      { userIds: [partnerId] },
    )
    tx.signal({
      kind: 'changed',
      orgId: place.orgId,
      subject: 'sales',
      roles: 'team',
      projectId: place.projectId,
    })
  }
}
