import type { Me } from '@crm/domain/accounts/session-contract'
import { getContact, listContacts } from '@crm/domain/contacts/contract'
import { getProjectSnapshot } from '@crm/domain/offline/contract'
import { findContacts, findProjects, findUnits, searchUnits } from '@crm/domain/offline/find'
import {
  MAX_PAGE_SIZE,
  type Page,
  type PageQuery,
  type Params,
  type Query,
  type Route,
} from '@crm/domain/route'
import { RESULTS_OF_A_KIND, search } from '@crm/domain/search/contract'
import { actionsOnUnit } from '@crm/domain/stock/policy'
import { getProject, listProjects } from '@crm/domain/stock/project-contract'
import { getUnit, listUnits, type Unit, type UnitSummary } from '@crm/domain/stock/unit-contract'
import type { RouteResult } from '../transport'
import { loadSnapshots, type Snapshots } from './snapshots'

interface Asked<R extends Route> {
  params: Params<R>
  query: Partial<Query<R>>
  me: Me
}

type Answerer<R extends Route> = (snapshots: Snapshots, asked: Asked<R>) => RouteResult<R> | undefined

const from = <R extends Route>(route: R, answerer: Answerer<R>) => [route, answerer] as [Route, unknown]
const unitsOf = ({ projects }: Snapshots) => projects.flatMap(({ units }) => units)
const projectsOf = ({ projects }: Snapshots) => projects.map(({ project }) => project)

const answerers = new Map([
  from(listProjects, (snapshots, { query }) => pageOf(findProjects(projectsOf(snapshots), query.q), query)),
  from(getProject, (snapshots, { params }) => projectsOf(snapshots).find(({ id }) => id === params.id)),
  from(getProjectSnapshot, ({ projects }, { params }) => {
    const data = projects.find(({ project }) => project.id === params.id)
    return data && { data, etag: '' }
  }),
  from(listUnits, (snapshots, { query }) => pageOf(findUnits(unitsOf(snapshots), query), query)),
  from(getUnit, (snapshots, { params, me }) => unitOf(unitsOf(snapshots), params.id, me)),
  from(
    listContacts,
    ({ contacts }, { query }) => contacts && pageOf(findContacts(contacts.contacts, query), query),
  ),
  from(getContact, ({ contacts }, { params }) => contacts?.contacts.find(({ id }) => id === params.id)),
  from(search, (snapshots, { query: { q = '' } }) => ({
    units: searchUnits(unitsOf(snapshots), projectsOf(snapshots), q).slice(0, RESULTS_OF_A_KIND),
    contacts: findContacts(snapshots.contacts?.contacts ?? [], { q }).slice(0, RESULTS_OF_A_KIND),
    projects: findProjects(projectsOf(snapshots), q).slice(0, RESULTS_OF_A_KIND),
    sales: [],
  })),
])

/** What a route would have answered when the snapshots were taken, or undefined if they cannot tell. */
export async function recall(
  route: Route,
  { params, query }: { params?: unknown; query?: unknown },
  me: Me,
): Promise<unknown> {
  const answerer = answerers.get(route) as ((snapshots: Snapshots, asked: object) => unknown) | undefined
  const snapshots = await loadSnapshots(me.id)
  // Before the first snapshot, an empty list would read as an empty stock.
  return snapshots.contacts && answerer?.(snapshots, { params, query: query ?? {}, me })
}

/** All the rows at once, unless only the first few are wanted. A cursor of the server's means nothing here. */
function pageOf<Item>(
  items: Item[],
  { limit = MAX_PAGE_SIZE, cursor }: Partial<PageQuery>,
): Page<Item> | undefined {
  if (cursor) return undefined
  return {
    items: limit < MAX_PAGE_SIZE ? items.slice(0, limit) : items,
    total: items.length,
    totalCapped: false,
    nextCursor: null,
  }
}

/** A snapshot has neither a unit's plan, nor its holder, nor its history, and nothing can be edited from it. */
function unitOf(units: UnitSummary[], id: string, me: Me): Unit | undefined {
  const summary = units.find((unit) => unit.id === id)
  if (!summary) return undefined
  const unit = {
    ...summary,
    planUrl: null,
    planContentType: null,
    withheld: summary.status === 'withheld',
    home: units.find((home) => home.id === summary.homeId) ?? null,
    annexes: units.filter(({ homeId }) => homeId === id),
    option: null,
    sale: null,
    withheldReason: null,
    allotment: null,
    hasHistory: true,
    history: [],
    version: 0,
  }
  return { ...unit, actions: actionsOnUnit(me, unit).filter((action) => action !== 'edit') }
}
