import type { NotificationPayload } from '../inbox/events.ts'
import type { UnitStatus } from '../stock/units.ts'

export const SOCKET_PATH = '/socket'

export const userTopic = (userId: string) => `user:${userId}`
export const projectTopic = (projectId: string) => `project:${projectId}`

/** What to read again. `access` means everything: the user's reach has changed. */
export type Subject = 'stock' | 'contacts' | 'sales' | 'inbox' | 'settings' | 'audit' | 'access'

/** The first two travel on the user's topic, and `unit` on a project's. */
export interface ChannelEvents {
  notification: NotificationPayload
  changed: { subject: Subject }
  unit: { id: string; status: UnitStatus }
}
