import type * as routes from '@crm/domain/documents/template-contract'
import { notFound, refuse, refuseField } from '@crm/domain/errors'
import type { Body } from '@crm/domain/route'
import { announceChange, type Tx } from '../../access/actor.ts'
import { visibleProjects } from '../../access/scopes.ts'
import { checkVersion, newId, nextVersion } from '../../platform/database/sql.ts'
import { audit, auditEdit, changesOf } from '../audit/record.ts'
import { checkTemplate } from './check-template.ts'
import { getTemplate } from './templates.ts'

type Slot = Pick<routes.Template, 'kind' | 'language' | 'projectId'>

export async function createTemplate(tx: Tx, fields: Body<typeof routes.createTemplate>): Promise<string> {
  const { db, actor, now } = tx
  const { language = actor.org.language, projectId = null, isDefault = false } = fields
  checkTemplate(fields.body)
  if (projectId && !(await visibleProjects(tx).select('id').where('id', '=', projectId).executeTakeFirst()))
    notFound()
  await beginChange(tx)
  const template = {
    ...fields,
    id: newId(),
    orgId: actor.orgId,
    language,
    projectId,
    isDefault,
    updatedAt: now,
  }
  if (isDefault) await clearDefault(tx, template)
  await db.insertInto('templates').values(template).execute()
  await audit(
    tx,
    'templateCreated',
    template.id,
    changesOf({ isDefault: false }, { name: fields.name, isDefault }),
  )
  return template.id
}

export async function editTemplate(
  tx: Tx,
  id: string,
  { version, ...edit }: Body<typeof routes.editTemplate>,
): Promise<string> {
  await beginChange(tx)
  const before = await getTemplate(tx, id)
  checkVersion(before, version)
  if (edit.body !== undefined) checkTemplate(edit.body)
  if (edit.isDefault === false) refuseIfNeeded(before)
  if (edit.isDefault && !before.isDefault) await clearDefault(tx, before)
  await tx.db
    .updateTable('templates')
    .set({ ...edit, version: nextVersion, updatedAt: tx.now })
    .where('id', '=', id)
    .execute()
  await auditEdit(tx, 'templateEdited', id, changesOf(before, edit))
  return id
}

export async function deleteTemplate(tx: Tx, id: string): Promise<void> {
  await beginChange(tx)
  const template = await getTemplate(tx, id)
  refuseIfNeeded(template)
  await tx.db.deleteFrom('templates').where('id', '=', id).execute()
  await audit(tx, 'templateDeleted', id, changesOf(template, { name: null, body: null }))
}

// Admins take turns, so that each language always has exactly one default contract.
async function beginChange(tx: Tx): Promise<void> {
  await tx.db
    .selectFrom('organizations')
    .select('id')
    .where('id', '=', tx.actor.orgId)
    .forNoKeyUpdate()
    .execute()
  announceChange(tx, 'settings', { roles: 'team' })
}

function refuseIfNeeded({ isDefault, projectId }: routes.Template): void {
  if (isDefault && projectId === null) refuse({ code: 'template_is_default' })
}

async function clearDefault({ db, actor }: Tx, { kind, language, projectId }: Slot): Promise<void> {
  if (kind !== 'contract') refuseField('isDefault', 'invalid')
  await db
    .updateTable('templates')
    .set({ isDefault: false, version: nextVersion })
    .where(({ and }) => and({ orgId: actor.orgId, language, projectId, isDefault: true }))
    .execute()
}
