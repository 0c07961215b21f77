import { notFound } from '@crm/domain/errors'
import type { Body } from '@crm/domain/route'
import { projectSearchText } from '@crm/domain/search-text'
import type * as routes from '@crm/domain/stock/project-contract'
import type { Tx } from '../../access/actor.ts'
import { visibleProjects } from '../../access/scopes.ts'
import { checkVersion, newId, nextVersion } from '../../platform/database/sql.ts'
import { auditEdit, changesOf } from '../audit/record.ts'
import { announceProject } from './announce-units.ts'

export async function createProject(tx: Tx, fields: Body<typeof routes.createProject>): Promise<string> {
  const id = newId()
  await tx.db
    .insertInto('projects')
    .values({
      ...fields,
      papers: JSON.stringify(fields.papers),
      id,
      orgId: tx.actor.orgId,
      searchText: projectSearchText(fields),
      createdAt: tx.now,
    })
    .execute()
  announceProject(tx, id)
  return id
}

export async function editProject(tx: Tx, id: string, { version, ...edit }: Body<typeof routes.editProject>) {
  const project =
    (await visibleProjects(tx).selectAll().where('id', '=', id).forNoKeyUpdate().executeTakeFirst()) ??
    notFound()
  checkVersion(project, version)
  await tx.db
    .updateTable('projects')
    .set({
      ...edit,
      papers: JSON.stringify(edit.papers),
      searchText: projectSearchText({ ...project, ...edit }),
      version: nextVersion,
    })
    .where('id', '=', id)
    .execute()
  await auditEdit(tx, 'projectEdited', id, changesOf(withPaperNames(project), withPaperNames(edit)))
  // Partners see a project only while it is no draft.
  if (edit.status && edit.status !== project.status) tx.signal({ kind: 'access', orgId: project.orgId })
  announceProject(tx, id)
  return id
}

function withPaperNames(project: { papers?: routes.Papers }) {
  return { ...project, papers: project.papers?.map(({ name }) => name) }
}
