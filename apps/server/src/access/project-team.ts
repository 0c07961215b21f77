import { TEAM } from '@crm/domain/accounts/roles'
import { sql, type SqlBool } from 'kysely'
import type { Db } from '../platform/database/database.ts'

/** "The project's staff": every active admin, and the active staff who can see the project. */
export function projectTeam(db: Db, { orgId, projectId }: { orgId: string; projectId?: string }) {
  return db
    .selectFrom('users')
    .where('users.orgId', '=', orgId)
    .where('users.role', 'in', TEAM)
    .where('users.active', '=', true)
    .where('users.passwordHash', 'is not', null)
    .where(projectId ? reachesProjectInSql(projectId) : sql.lit(true))
}

/** To use beside `users`. A partner does not reach a draft. */
export function reachesProjectInSql(projectId: string) {
  return sql<SqlBool>`(users.all_projects or exists (
    select from user_projects join projects on projects.id = project_id
    where user_id = users.id and project_id = ${projectId} and (role = 'staff' or status <> 'draft')
  ))`
}
