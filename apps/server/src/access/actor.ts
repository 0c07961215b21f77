import type { Person } from '@crm/domain/accounts/roles'
import { type Day, dayOf } from '@crm/domain/calendar'
import type { Delays } from '@crm/domain/deadlines/delays'
import type { Language } from '@crm/domain/fields'
import type { Subject } from '@crm/domain/live/channel'
import type { Row } from '../platform/database/tables.ts'
import type { Readers } from '../platform/signals.ts'
import type { InTransaction, Work, WorkTx } from '../platform/work.ts'

export interface Actor extends Person {
  orgId: string
  sessionId: string
  name: string
  email: string
  language: Language | null
  pushEnabled: boolean
  /** Spares each change a look at the webhooks, which most organizations lack. */
  hasWebhooks?: boolean
  /** The projects within reach, or null for all. A partner's leave out drafts. */
  projectIds: string[] | null
  org: Pick<
    Row<'organizations'>,
    'name' | 'timeZone' | 'language' | 'legalRules' | 'optionDays' | 'registrationDays'
  > & { delays: Delays }
}

/** A signed-in request, outside any transaction. */
export interface Context extends Work {
  actor: Actor
}

/** A signed-in request inside its transaction. Whatever changes data takes one. */
export type Tx = InTransaction<Context>

/** A transaction on an organization's behalf: a user's, or a job's. */
export type OrgTx = WorkTx & { actor: Pick<Actor, 'orgId' | 'org'> }

/** Enough to read within the actor's scope, inside a transaction or not. */
export type Reader = Pick<Context, 'db' | 'now' | 'actor'>

export function today({ now, actor }: Reader): Day {
  return dayOf(now, actor.org.timeZone)
}

export function languageOf({ actor }: Reader): Language {
  return actor.language ?? actor.org.language
}

/** Has these readers' open screens read a subject again. */
export function announceChange(tx: Tx, subject: Subject, readers: Readers): void {
  tx.signal({ kind: 'changed', orgId: tx.actor.orgId, subject, ...readers })
}
