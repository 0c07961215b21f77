import type { listUsers, User } from '@crm/domain/accounts/user-contract'
import { notFound } from '@crm/domain/errors'
import type { PageQuery, Query } from '@crm/domain/route'
import { sql } from 'kysely'
import type { Reader } from '../../access/actor.ts'
import { projectTeam } from '../../access/project-team.ts'
import { visibleProjects, visibleUsers } from '../../access/scopes.ts'
import { paginate } from '../../platform/database/paginate.ts'
import { contains } from '../../platform/database/sql.ts'
import { mailToUserFailed } from '../mail/failures.ts'
import { openInvitationCode } from './invitations.ts'

const byName = { by: [sql`users.name collate "und-x-icu"`, 'users.id'], order: 'asc' as const }

export function findUsers(reader: Reader, query: Query<typeof listUsers>) {
  let found = users(reader).where('role', query.role ? '=' : '<>', query.role ?? 'client')
  if (query.q)
    found = found.where(contains(sql`lower(users.name || ' ' || users.email)`, query.q.toLowerCase()))
  return paginate(reader, found, query, { ...byName, present: (user): User => user })
}

export async function getUser(reader: Reader, id: string): Promise<User> {
  return (await users(reader).where('id', '=', id).executeTakeFirst()) ?? notFound()
}

export async function findProjectTeam(reader: Reader, projectId: string, query: PageQuery) {
  const project = await visibleProjects(reader).select('orgId').where('id', '=', projectId).executeTakeFirst()
  const team = projectTeam(reader.db, { orgId: (project ?? notFound()).orgId, projectId }).select([
    'id',
    'name',
  ])
  return paginate(reader, team, query, { ...byName, present: (member) => member })
}

function users(reader: Reader) {
  return visibleUsers(reader)
    .select(['id', 'orgId', 'role', 'name', 'email', 'active', 'optionQuota', 'pushEnabled', 'version'])
    .select([
      sql<boolean>`password_hash is not null`.as('joined'),
      openInvitationCode('users', reader.now).as('invitationCode'),
      mailToUserFailed.as('mailFailed'),
      sql<string[] | null>`case when not all_projects then
        array(select project_id::text from user_projects where user_id = users.id order by 1)
      end`.as('projectIds'),
    ])
}
