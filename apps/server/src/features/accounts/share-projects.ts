import type { Person } from '@crm/domain/accounts/roles'
import { notFound } from '@crm/domain/errors'
import type { Tx } from '../../access/actor.ts'
import { visibleProjects } from '../../access/scopes.ts'
import { isAnyOf } from '../../platform/database/sql.ts'

/** Null gives staff every project and a partner none. Admins and clients have no list. */
export async function shareProjects(tx: Tx, user: Person, projectIds: string[] | null): Promise<void> {
  if (user.role !== 'staff' && user.role !== 'partner') return
  const projects = await visibleProjects(tx)
    .select('id')
    .where(isAnyOf('projects.id', projectIds ?? []))
    .execute()
  if (projects.length !== (projectIds?.length ?? 0)) notFound()

  const allProjects = user.role === 'staff' && projectIds === null
  await tx.db.updateTable('users').set({ allProjects }).where('id', '=', user.id).execute()
  await tx.db.deleteFrom('userProjects').where('userId', '=', user.id).execute()
  if (projects.length === 0) return
  await tx.db
    .insertInto('userProjects')
    .values(projects.map(({ id }) => ({ orgId: tx.actor.orgId, userId: user.id, projectId: id })))
    .execute()
}

/** For the audit trail. `all` also stands for projects to come. */
export async function namesOfProjects({ db }: Tx, userId: string): Promise<string[] | 'all'> {
  const { allProjects } = await db
    .selectFrom('users')
    .select('allProjects')
    .where('id', '=', userId)
    .executeTakeFirstOrThrow()
  const shared = await db
    .selectFrom('userProjects')
    .innerJoin('projects', 'projects.id', 'projectId')
    .select('name')
    .where('userId', '=', userId)
    .orderBy('name')
    .execute()
  return allProjects ? 'all' : shared.map(({ name }) => name)
}
