import { notFound } from '@crm/domain/errors'
import type { Body } from '@crm/domain/route'
import { fold } from '@crm/domain/search-text'
import type * as routes from '@crm/domain/stock/project-contract'
import type { Tx } from '../../access/actor.ts'
import { visibleProjects } from '../../access/scopes.ts'
import { checkVersion, newId, nextVersion } from '../../platform/database/sql.ts'

export async function createProject(tx: Tx, fields: Body<typeof routes.createProject>): Promise<string> {
  const id = newId()
  await tx.db
    .insertInto('projects')
    .values({ ...fields, id, orgId: tx.actor.orgId, searchText: searchTextOf(fields), createdAt: tx.now })
    .execute()
  return id
}

export async function editProject(tx: Tx, id: string, { version, ...edit }: Body<typeof routes.editProject>) {
  const project =
    (await visibleProjects(tx).selectAll().where('id', '=', id).forNoKeyUpdate().executeTakeFirst()) ??
    notFound()
  checkVersion(project, version)
  await tx.db
    .updateTable('projects')
    .set({ ...edit, searchText: searchTextOf({ ...project, ...edit }), version: nextVersion })
    .where('id', '=', id)
    .execute()
  return id
}

function searchTextOf({ name, city }: { name: string; city: string }): string {
  return fold(`${name} ${city}`)
}
