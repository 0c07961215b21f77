import { notFound } from '@crm/domain/errors'
import type { PageQuery } from '@crm/domain/route'
import type { UnitSummary } from '@crm/domain/stock/unit-contract'
import { homeTypes, isAnnex } from '@crm/domain/stock/units'
import { type Expression, sql, type SqlBool } from 'kysely'
import type { Reader } from '../../access/actor.ts'
import { visibleContacts, visibleProjects, visibleUnits } from '../../access/scopes.ts'
import { paginate } from '../../platform/database/paginate.ts'
import { isAnyOf } from '../../platform/database/sql.ts'
import { contactOrder, filteredContacts, summarize, SUMMARY } from '../contacts/queries.ts'
import { isStillLooking } from '../contacts/stage.ts'
import { filteredUnits, unitOrder, unitSummaries } from '../stock/find-units.ts'

const MAX_MATCHES_COUNTED = 200

const wishedProjects = sql`array(select project_id from wished_projects where contact_id = contacts.id)`
const wishedTypes = sql`coalesce((select types from prospects where contact_id = contacts.id), '{}')`
const priceWithAnnexes = sql<number>`units.price + (select coalesce(sum(price), 0) from units as annex where home_id = units.id)`

type Side<Key extends string> = Record<Key, Expression<unknown>>

/** The one rule, used from both sides. A wish that is left blank allows anything, but there must be one. */
function fits(
  home: Side<'projectId' | 'type' | 'price'>,
  { projects, types, budget }: Side<'projects' | 'types' | 'budget'>,
) {
  return sql<SqlBool>`((${budget} is null or ${home.price} <= ${budget})
    and (${types} = '{}' or ${home.type} = any(${types}))
    and (${projects} = '{}' or ${home.projectId} = any(${projects}))
    and (${budget} is not null or ${types} <> '{}' or ${projects} <> '{}'))`
}

export async function findFittingUnits(reader: Reader, contactId: string, query: PageQuery) {
  const contact = await visibleContacts(reader)
    .select(['budget', sql<string[]>`${wishedProjects}::text[]`.as('projects'), wishedTypes.as('types')])
    .where('id', '=', contactId)
    .executeTakeFirst()
  const { budget, projects, types } = contact ?? notFound()
  const found = filteredUnits(reader, {
    status: ['available'],
    type: [...homeTypes],
    maxPrice: budget ?? undefined,
  })
    .where('projectId', 'not in', visibleProjects(reader).select('id').where('status', '=', 'draft'))
    // Like `maxPrice`, it repeats a part of the rule where an index can use it.
    .$if(projects.length > 0, (units) => units.where(isAnyOf('projectId', projects)))
    .where(
      fits(
        { projectId: sql`project_id`, type: sql`type`, price: priceWithAnnexes },
        { projects: sql`${projects}::uuid[]`, types: sql`${types}::text[]`, budget: sql`${budget}::bigint` },
      ),
    )
  return paginate(reader, unitSummaries(reader, found), query, {
    ...unitOrder({ sort: 'price', order: 'desc' }),
    countUpTo: MAX_MATCHES_COUNTED,
    present: (unit): UnitSummary => unit,
  })
}

export async function findFittingContacts(reader: Reader, unitId: string, query: PageQuery) {
  const unit = await visibleUnits(reader)
    .select(['projectId', 'type', priceWithAnnexes.as('price')])
    .where('id', '=', unitId)
    .executeTakeFirst()
  const { projectId, type, price } = unit ?? notFound()
  const found = filteredContacts(reader, { owner: 'mine' })
    .select(SUMMARY)
    .where(sql.lit(!isAnnex(type)))
    .where(isStillLooking(reader))
    .where(
      fits(
        { projectId: sql.val(projectId), type: sql.val(type), price: sql.val(price) },
        { projects: wishedProjects, types: wishedTypes, budget: sql`budget` },
      ),
    )
  return paginate(reader, found, query, {
    ...contactOrder({ sort: 'createdAt', order: 'desc' }),
    countUpTo: MAX_MATCHES_COUNTED,
    present: summarize,
  })
}
