import { type Delays, USUAL_DELAYS } from '@crm/domain/deadlines/delays'
import { refuse } from '@crm/domain/errors'
import { sql } from 'kysely'
import type { Db } from '../platform/database/database.ts'
import type { Work } from '../platform/work.ts'
import type { Actor } from './actor.ts'

export const delaysOfOrganization = sql<Delays>`${sql.lit(JSON.stringify(USUAL_DELAYS))}::jsonb || delays`

/** The user of each session, if it is open. Read afresh on every request, so that no permission outlives its withdrawal. */
export async function loadActors(
  { db, now }: Pick<Work, 'db' | 'now'>,
  sessionIds: readonly string[],
): Promise<(Actor | undefined)[]> {
  const { rows } = await sql<Actor>`
    select users.id, users.org_id, role, users.name, email, users.language, push_enabled, sessions.id as session_id,
      case when not all_projects then to_json(array(
        select project_id from user_projects where user_id = users.id
        except select id from projects where org_id = users.org_id and status = 'draft' and role <> 'staff'
      )) end as project_ids,
      exists (select from webhooks where org_id = users.org_id) as has_webhooks,
      json_build_object(
        'name', organizations.name, 'timeZone', time_zone, 'language', organizations.language,
        'legalRules', legal_rules, 'optionDays', option_days, 'registrationDays', registration_days,
        'delays', ${delaysOfOrganization}
      ) as org
    from sessions join users on users.id = user_id join organizations on organizations.id = users.org_id
    where sessions.id = any((select ${sessionIds}::uuid[])::uuid[]) and expires_at > ${now} and active`.execute(
    db,
  )
  return sessionIds.map((id) => rows.find(({ sessionId }) => sessionId === id))
}

export async function loadActor(work: Pick<Work, 'db' | 'now'>, sessionId: string): Promise<Actor> {
  const [actor] = await loadActors(work, [sessionId])
  return actor ?? refuse({ code: 'signed_out' })
}

export function rulesOfOrganization(db: Db, orgId: string): Promise<Actor['org']> {
  return db
    .selectFrom('organizations')
    .select([
      'name',
      'timeZone',
      'language',
      'legalRules',
      'optionDays',
      'registrationDays',
      delaysOfOrganization.as('delays'),
    ])
    .where('id', '=', orgId)
    .executeTakeFirstOrThrow()
}

/** For a job that finishes what a user began. It sees the whole organization, whatever has become of that user. */
export async function actingFor(db: Db, orgId: string, userId: string): Promise<Actor> {
  const user = await db
    .selectFrom('users')
    .select(['id', 'orgId', 'name', 'email', 'language', 'pushEnabled'])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow()
  return {
    ...user,
    role: 'admin',
    projectIds: null,
    sessionId: '',
    org: await rulesOfOrganization(db, orgId),
  }
}
