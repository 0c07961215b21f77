import type { NotificationPayload } from '../inbox/events.ts'
import type { UnitStatus } from '../stock/units.ts'

export const SOCKET_PATH = '/socket'

export const userTopic = (userId: string) => `user:${userId}`
export const projectTopic = (projectId: string) => `project:${projectId}`

/** What to read again. `access` means everything: the user's reach has changed. */
export type Subject = 'stock' | 'contacts' | 'sales' | 'inbox' | 'settings' | 'audit' | 'access'

/** `unit` travels on a project's topic, and the others on the user's. */
export interface ChannelEvents {
  notification: NotificationPayload
  changed: { subject: Subject }
  /** The share of the user's own import that is written, from 0 to 1. */
  progress: { share: number }
  unit: { id: string; status: UnitStatus }
}
