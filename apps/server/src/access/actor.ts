import type { Person } from '@crm/domain/accounts/roles'
import { type Day, dayOf } from '@crm/domain/calendar'
import type { Language } from '@crm/domain/fields'
import type { Subject } from '@crm/domain/live/channel'
import { sql } from 'kysely'
import type { Row } from '../platform/database/tables.ts'
import type { Readers } from '../platform/signals.ts'
import type { InTransaction, Work } from '../platform/work.ts'

export interface Actor extends Person {
  orgId: string
  sessionId: string
  name: string
  email: string
  language: Language | null
  pushEnabled: boolean
  /** The projects within reach, or null for all. A partner's leave out drafts. */
  projectIds: string[] | null
  org: Pick<
    Row<'organizations'>,
    'name' | 'timeZone' | 'language' | 'legalRules' | 'optionDays' | 'registrationDays'
  >
}

/** A signed-in request, outside any transaction. */
export interface Context extends Work {
  actor: Actor
}

/** A signed-in request inside its transaction. Whatever changes data takes one. */
export type Tx = InTransaction<Context>

/** Enough to read within the actor's scope, inside a transaction or not. */
export type Reader = Pick<Context, 'db' | 'now' | 'actor'>

export function today({ now, actor }: Reader): Day {
  return dayOf(now, actor.org.timeZone)
}

/** Read afresh on every request, so that no permission outlives its withdrawal. */
export async function loadActor(
  { db, now }: Pick<Work, 'db' | 'now'>,
  sessionId: string,
): Promise<Actor | undefined> {
  return db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .innerJoin('organizations', 'organizations.id', 'users.orgId')
    .where('sessions.id', '=', sessionId)
    .where('sessions.expiresAt', '>', now)
    .where('users.active', '=', true)
    .select([
      'users.id',
      'users.orgId',
      'users.role',
      'users.name',
      'users.email',
      'users.language',
      'users.pushEnabled',
    ])
    .select(['sessions.id as sessionId', reachableProjects.as('projectIds'), organization.as('org')])
    .executeTakeFirst()
}

const reachableProjects = sql<string[] | null>`case when not users.all_projects then array(
  select projects.id::text from user_projects join projects on projects.id = user_projects.project_id
  where user_projects.user_id = users.id and (users.role = 'staff' or projects.status <> 'draft')
) end`

const organization = sql<Actor['org']>`json_build_object(
  'name', organizations.name, 'timeZone', time_zone, 'language', organizations.language,
  'legalRules', legal_rules, 'optionDays', option_days, 'registrationDays', registration_days
)`

/** Has these readers' open screens read a subject again. */
export function announceChange(tx: Tx, subject: Subject, readers: Readers): void {
  tx.signal({ kind: 'changed', orgId: tx.actor.orgId, subject, ...readers })
}
