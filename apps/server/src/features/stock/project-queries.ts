import { notFound } from '@crm/domain/errors'
import { missingLegalDetails } from '@crm/domain/french-law/contract-details'
import type { PageQuery } from '@crm/domain/route'
import { wordsOf } from '@crm/domain/search-text'
import type { Project, ProjectSummary, UnitCounts } from '@crm/domain/stock/project-contract'
import { annexTypes } from '@crm/domain/stock/units'
import { type InferResult, sql, type SqlBool } from 'kysely'
import type { Reader } from '../../access/actor.ts'
import { visibleProjects, visibleUnits } from '../../access/scopes.ts'
import { unitStatus } from '../../access/statuses.ts'
import { paginate } from '../../platform/database/paginate.ts'
import { hasEveryWord } from '../../platform/database/sql.ts'
import { annexesInScope } from './annexes.ts'

export function findProjects(reader: Reader, query: PageQuery) {
  let found = projects(reader)
  if (query.q) found = found.where(hasEveryWord(sql.ref('searchText'), wordsOf(query.q)))
  return paginate(reader, found, query, { by: ['searchText', 'id'], order: 'asc', present: summarize })
}

export async function getProject(reader: Reader, id: string): Promise<Project> {
  const row = (await projects(reader).where('id', '=', id).executeTakeFirst()) ?? notFound()
  const annexes = await annexesInScope(reader)
    .where('projectId', '=', id)
    .orderBy('projectAnnexes.id')
    .execute()
  const places = await visibleUnits(reader)
    .select(['building', 'floor'])
    .distinct()
    .where('projectId', '=', id)
    .orderBy('floor')
    .execute()

  return {
    ...summarize(row),
    address: row.address,
    postcode: row.postcode,
    sellingCompany: row.sellingCompany,
    notary: row.notary,
    escrowHolder: row.escrowHolder,
    completionGuarantor: row.completionGuarantor,
    mediator: row.mediator,
    plannedDeedOn: row.plannedDeedOn,
    annexes,
    missingLegalDetails: missingLegalDetails(reader.actor.org.legalRules, row, annexes.length),
    floors: [...new Set(places.flatMap(({ floor }) => floor ?? []))],
    buildings: [...new Set(places.flatMap(({ building }) => building ?? []))].sort(),
    version: row.version,
    actions: reader.actor.role === 'admin' ? ['edit', 'addUnit'] : [],
  }
}

function projects(reader: Reader) {
  const homes = visibleUnits(reader)
    .select(unitStatus(reader.now).as('status'))
    .where(sql<SqlBool>`units.project_id = projects.id`)
    .where('units.type', 'not in', annexTypes)
  const counts = sql<UnitCounts & { withheld: number }>`(select json_build_object(
    'available', count(*) filter (where status = 'available'),
    'optioned', count(*) filter (where status = 'optioned'),
    'reserved', count(*) filter (where status = 'reserved'),
    'sold', count(*) filter (where status in ('sold', 'delivered')),
    'withheld', count(*) filter (where status = 'withheld')
  ) from ${homes} as homes)`
  return visibleProjects(reader).selectAll('projects').select(counts.as('counts'))
}

function summarize(row: InferResult<ReturnType<typeof projects>>[number]): ProjectSummary {
  const { id, orgId, name, city, deliveryQuarter, status } = row
  const { withheld: withheldCount, ...counts } = row.counts
  return {
    id,
    orgId,
    name,
    city,
    deliveryQuarter,
    status,
    counts,
    withheldCount,
    createdAt: row.createdAt.toISOString(),
  }
}
