import { notFound } from '@crm/domain/errors'
import type { Body } from '@crm/domain/route'
import { projectSearchText } from '@crm/domain/search-text'
import type * as routes from '@crm/domain/stock/project-contract'
import type { Tx } from '../../access/actor.ts'
import { visibleProjects } from '../../access/scopes.ts'
import { checkVersion, newId, nextVersion } from '../../platform/database/sql.ts'
import type { Row } from '../../platform/database/tables.ts'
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

/** Gives the project as it was before. */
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
  return project
}

function withPaperNames(project: { papers?: routes.Papers }) {
  return { ...project, papers: project.papers?.map(({ name }) => name) }
}

export async function setPaymentTerms(
  tx: Tx,
  id: string,
  terms: Partial<Pick<Row<'projects'>, 'callDueDays' | 'lateInterestPercent'>>,
) {
  if (Object.keys(terms).length > 0)
    await tx.db.updateTable('projects').set(terms).where('id', '=', id).execute()
  announceProject(tx, id)
}
