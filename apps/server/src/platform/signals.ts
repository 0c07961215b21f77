import type { NotificationPayload } from '@crm/domain/inbox/events'
import type { ChannelEvents, Subject } from '@crm/domain/live/channel'
import { sql } from 'kysely'
import type { Db } from './database/database.ts'

export const SIGNAL_CHANNEL = 'crm_signals'

/** Whose open screens a change concerns. Each connection checks it against its own user. */
export interface Readers {
  /** Everyone with one of these roles who can see `projectId`, if there is one. */
  roles?: 'admins' | 'team' | 'sellers'
  projectId?: string
  userIds?: string[]
}

/** What a transaction tells every server process once it commits. It holds ids, never personal values. */
export type Signal = { orgId: string } & (
  | { kind: 'unit'; projectId: string; unit: ChannelEvents['unit']; allottedTo: string[] | null }
  | { kind: 'notification'; userIds: string[]; payload: NotificationPayload }
  | { kind: 'progress'; userIds: string[]; share: number }
  | ({ kind: 'changed'; subject: Subject } & Readers)
  /** What one user may see has changed, or without `userId` what anyone may. */
  | { kind: 'access'; userId?: string }
)

// PostgreSQL takes a payload of less than 8,000 bytes.
const MAX_USER_IDS = 150

/** NOTIFY is delivered at commit, and not at all after a rollback. */
export async function sendSignals(db: Db, signals: Signal[]): Promise<void> {
  if (signals.length === 0) return
  const payloads = signals.flatMap(split).map((signal) => JSON.stringify(signal))
  await sql`select pg_notify(${SIGNAL_CHANNEL}, payload) from unnest(${payloads}::text[]) as payload`.execute(
    db,
  )
}

function split(signal: Signal): Signal[] {
  if (signal.kind !== 'notification' || signal.userIds.length <= MAX_USER_IDS) return [signal]
  const { userIds } = signal
  return [
    { ...signal, userIds: userIds.slice(0, MAX_USER_IDS) },
    ...split({ ...signal, userIds: userIds.slice(MAX_USER_IDS) }),
  ]
}
