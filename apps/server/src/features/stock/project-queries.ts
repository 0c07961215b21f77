import { isTeam } from '@crm/domain/accounts/roles'
import { notFound } from '@crm/domain/errors'
import { missingLegalDetails } from '@crm/domain/french-law/contract-details'
import type { PageQuery } from '@crm/domain/route'
import { wordsOf } from '@crm/domain/search-text'
import type { Project, ProjectSummary } from '@crm/domain/stock/project-contract'
import { annexTypes, type UnitStatus } from '@crm/domain/stock/units'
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
    papers: row.papers,
    hasWaitingList: row.hasWaitingList,
    presaleThreshold: isTeam(reader.actor) ? row.presaleThreshold : null,
    worksAcceptedOn: row.worksAcceptedOn,
    missingLegalDetails: missingLegalDetails(reader.actor.org.legalRules, row, annexes.length),
    floors: [...new Set(places.flatMap(({ floor }) => floor ?? []))],
    buildings: [...new Set(places.flatMap(({ building }) => building ?? []))].sort(),
    version: row.version,
    actions: reader.actor.role === 'admin' ? ['edit', 'addUnit'] : [],
  }
}

const isHome = sql`units.type not in (${sql.join(annexTypes.map((type) => sql.lit(type)))})`

function projects(reader: Reader) {
  // Grouped as the index `units_by_holder` is ordered, so a status is worked out for each group, not each home.
  const homes = visibleUnits(reader)
    .select([unitStatus(reader.now).as('status'), sql`count(*)`.as('size')])
    .where(sql<SqlBool>`units.project_id = projects.id and ${isHome}`)
    .groupBy(['hold', 'withheld', 'heldUntil', 'queued'])
  const counts = sql<Partial<Record<UnitStatus, number>> | null>`(
    select json_object_agg(status, size) from (select status, sum(size) as size from ${homes} as homes group by 1) as totals
  )`
  return visibleProjects(reader).selectAll('projects').select(counts.as('counts'))
}

function summarize(row: InferResult<ReturnType<typeof projects>>[number]): ProjectSummary {
  const { id, orgId, name, city, deliveryQuarter, status } = row
  const {
    available = 0,
    optioned = 0,
    reserved = 0,
    sold = 0,
    delivered = 0,
    withheld = 0,
  } = row.counts ?? {}
  return {
    id,
    orgId,
    name,
    city,
    deliveryQuarter,
    status,
    counts: { available, optioned, reserved, sold: sold + delivered },
    withheldCount: withheld,
    createdAt: row.createdAt.toISOString(),
  }
}

export async function checkProjectIsVisible(reader: Reader, id: string): Promise<void> {
  if (!(await visibleProjects(reader).select('id').where('id', '=', id).executeTakeFirst())) notFound()
}
