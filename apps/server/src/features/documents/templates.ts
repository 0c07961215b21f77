import type * as routes from '@crm/domain/documents/template-contract'
import { notFound } from '@crm/domain/errors'
import type { Query } from '@crm/domain/route'
import { type InferResult, sql } from 'kysely'
import type { Reader } from '../../access/actor.ts'
import { visibleTemplates } from '../../access/scopes.ts'
import { paginate } from '../../platform/database/paginate.ts'
import { languageOfBuyers, type SaleFacts } from './facts.ts'

export function findTemplates(reader: Reader, query: Query<typeof routes.listTemplates>) {
  const found = query.projectId ? usableOn(reader, query.projectId) : templates(reader)
  return paginate(reader, found, query, { by: [sql`name collate "und-x-icu"`, 'id'], order: 'asc', present })
}

export async function getTemplate(reader: Reader, id: string): Promise<routes.Template> {
  return present((await templates(reader).where('id', '=', id).executeTakeFirst()) ?? notFound())
}

/** The template asked for, or else the default contract in the buyer's language, the project's own first. */
export async function templateFor(reader: Reader, { project, buyers, org }: SaleFacts, id?: string) {
  if (id) return (await usableOn(reader, project.id).where('id', '=', id).executeTakeFirst()) ?? notFound()
  // Not scoped: a partner's reservation is printed from a template that they cannot list.
  return reader.db
    .selectFrom('templates')
    .selectAll()
    .where(({ and }) =>
      and({ orgId: project.orgId, isDefault: true, language: languageOfBuyers({ buyers, org }) }),
    )
    .where((template) => template('projectId', '=', project.id).or('projectId', 'is', null))
    .orderBy('projectId', (order) => order.nullsLast())
    .executeTakeFirstOrThrow()
}

function templates(reader: Reader) {
  return visibleTemplates(reader).select([
    'id',
    'orgId',
    'name',
    'kind',
    'language',
    'projectId',
    'isDefault',
    'body',
    'version',
    'updatedAt',
  ])
}

function usableOn(reader: Reader, projectId: string) {
  return templates(reader).where((template) =>
    template('projectId', '=', projectId).or('projectId', 'is', null),
  )
}

function present(row: InferResult<ReturnType<typeof templates>>[number]): routes.Template {
  return { ...row, updatedAt: row.updatedAt.toISOString() }
}
