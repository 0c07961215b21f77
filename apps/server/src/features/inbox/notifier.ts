import { eventKinds, type NotificationEvent, type NotificationParams } from '@crm/domain/inbox/events'
import type { Tx } from '../../access/actor.ts'
import { insertMany } from '../../platform/database/many-rows.ts'
import { newId } from '../../platform/database/sql.ts'
import type { WorkTx } from '../../platform/work.ts'
import { pushJob, saveDevice } from './push.ts'

export interface Notice {
  orgId: string
  projectId: string | null
  event: NotificationEvent
  targetId: string
  params: NotificationParams
  /** Null when time did it. */
  byUserId: string | null
}

/** The Inbox record commits with the change, so it exists whatever becomes of its delivery. */
interface Notifier {
  registerDevice: (tx: Tx, token: string) => Promise<void>
  /** Gives the ids of the records. */
  deliver: (tx: WorkTx, notice: Notice, userIds: string[]) => Promise<string[]>
}

/** Reaches the open app, which shows a local notification. It needs no device's token, and keeps none. */
const local: Notifier = {
  registerDevice: () => Promise.resolve(),
  async deliver(tx, notice, userIds) {
    const { orgId, event, targetId } = notice
    const records = userIds.map((userId) => ({ ...notice, id: newId(), userId, at: tx.now }))
    await insertMany(tx.db, 'notifications', records)
    tx.signal({ kind: 'notification', orgId, userIds, payload: { ...eventKinds[event], targetId } })
    return records.map(({ id }) => id)
  },
}

/** Also reaches a closed app, through Expo's push service. */
const expo: Notifier = {
  registerDevice: saveDevice,
  async deliver(tx, notice, userIds) {
    const notificationIds = await local.deliver(tx, notice, userIds)
    await tx.jobs.enqueue(tx, pushJob, { notificationIds })
    return notificationIds
  },
}

export function notifierOf({ pushService }: WorkTx): Notifier {
  return pushService ? expo : local
}
