// Who sees which rows: one scope for each table. Every read starts from one, and so does the loading of
// every id that a write names. Each rule lists all four roles, so a new role sees nothing by accident.
import type { Role } from '@crm/domain/accounts/roles'
import { kindsShownTo } from '@crm/domain/deadlines/kinds'
import { type Expression, sql, type SqlBool } from 'kysely'
import { isAnyOf } from '../platform/database/sql.ts'
import type { Actor, Reader } from './actor.ts'
import { unitStatus } from './statuses.ts'

export type Condition = Expression<SqlBool>

export const ALL = sql<SqlBool>`true`
export const NONE = sql<SqlBool>`false`

export const both = (first: Condition, second: Condition) => sql<SqlBool>`(${first} and ${second})`
const isActor = (actor: Actor, column: string) => sql<SqlBool>`${sql.ref(column)} = ${actor.id}`

export function inProjects(actor: Actor, column: string): Condition {
  return actor.projectIds === null ? ALL : isAnyOf(column, actor.projectIds)
}

export function scope(actor: Actor, table: string, byRole: Record<Role, Condition>): Condition {
  return both(sql<SqlBool>`${sql.ref(`${table}.orgId`)} = ${actor.orgId}`, byRole[actor.role])
}

/** The team sees the deals of its projects, and a partner those of them that are their own. */
function deals(actor: Actor, table: string, partnerColumn: string, client: Condition = NONE): Condition {
  const reachable = inProjects(actor, `${table}.projectId`)
  const partner = both(reachable, isActor(actor, `${table}.${partnerColumn}`))
  return scope(actor, table, { admin: ALL, staff: reachable, partner, client })
}

export function visibleUsers({ db, actor }: Reader) {
  const self = isActor(actor, 'users.id')
  return db
    .selectFrom('users')
    .where(scope(actor, 'users', { admin: ALL, staff: self, partner: self, client: self }))
}

export function visibleProjects({ db, actor }: Reader) {
  const reachable = inProjects(actor, 'projects.id')
  return db
    .selectFrom('projects')
    .where(scope(actor, 'projects', { admin: ALL, staff: reachable, partner: reachable, client: NONE }))
}

export function visibleUnits(reader: Reader) {
  const { db, actor, now } = reader
  const reachable = inProjects(actor, 'units.projectId')
  const onSale = sql<SqlBool>`(not units.withheld or ${unitStatus(now)} <> 'withheld')`
  const notOthers = sql<SqlBool>`units.id not in (
    select unit_id from allotments where org_id = ${actor.orgId} and ends_at > ${now}
    group by 1 having not bool_or(partner_id = ${actor.id})
  )`
  const bought = sql<SqlBool>`units.sale_id in (${purchases(actor)})`
  return db.selectFrom('units').where(
    scope(actor, 'units', {
      admin: ALL,
      staff: reachable,
      partner: both(both(reachable, onSale), notOthers),
      client: bought,
    }),
  )
}

export function visibleUnitEvents({ db, actor }: Reader) {
  const partner = sql<SqlBool>`(
    exists (select from options where id = unit_events.option_id and partner_id = ${actor.id})
    or exists (select from sales where id = unit_events.sale_id and partner_id = ${actor.id})
  )`
  const staff = sql<SqlBool>`exists (
    select from units where id = unit_events.unit_id and ${inProjects(actor, 'units.projectId')}
  )`
  return db
    .selectFrom('unitEvents')
    .where(scope(actor, 'unitEvents', { admin: ALL, staff, partner: both(staff, partner), client: NONE }))
}

export function visibleContacts({ db, actor }: Reader) {
  const partner = isActor(actor, 'contacts.ownerId')
  return db
    .selectFrom('contacts')
    .where(scope(actor, 'contacts', { admin: ALL, staff: ALL, partner, client: NONE }))
}

export function visibleNotes({ db, actor }: Reader) {
  const partner = isActor(actor, 'contactNotes.authorId')
  return db
    .selectFrom('contactNotes')
    .where(scope(actor, 'contactNotes', { admin: ALL, staff: ALL, partner, client: NONE }))
}

export function visibleRegistrations({ db, actor }: Reader) {
  return db.selectFrom('registrations').where(deals(actor, 'registrations', 'partnerId'))
}

export function visibleOptions({ db, actor }: Reader) {
  return db.selectFrom('options').where(deals(actor, 'options', 'partnerId'))
}

export function visibleDiscountRequests({ db, actor }: Reader) {
  return db.selectFrom('discountRequests').where(deals(actor, 'discountRequests', 'userId'))
}

export function visibleSales({ db, actor }: Reader) {
  return db
    .selectFrom('sales')
    .where(deals(actor, 'sales', 'partnerId', sql`sales.id in (${purchases(actor)})`))
}

export function visibleDocuments(reader: Reader) {
  const { db, actor } = reader
  const ofVisibleSale = visibleSales(reader)
    .select('sales.id')
    .where(sql<SqlBool>`sales.id = documents.sale_id`)
  // An earlier version may name a buyer who has since been replaced.
  const sharedWith = (audience: string) =>
    sql<SqlBool>`(documents.audience in (${audience}, 'all') and not documents.superseded)`
  return db
    .selectFrom('documents')
    .where(({ exists }) => exists(ofVisibleSale))
    .where(
      scope(actor, 'documents', {
        admin: ALL,
        staff: ALL,
        partner: sharedWith('partner'),
        client: sharedWith('buyer'),
      }),
    )
}

export function visibleMessages(reader: Reader) {
  const { db, actor } = reader
  const ofVisibleSale = visibleSales(reader)
    .select('sales.id')
    .where(sql<SqlBool>`sales.id = messages.sale_id`)
  const sharedWith = (audience: string) => sql<SqlBool>`messages.audience in (${audience}, 'all')`
  return db
    .selectFrom('messages')
    .where(({ exists }) => exists(ofVisibleSale))
    .where(
      scope(actor, 'messages', {
        admin: ALL,
        staff: ALL,
        partner: sharedWith('partner'),
        client: sharedWith('buyer'),
      }),
    )
}

/** Each user sees their own places in a queue, and nobody else's. */
export function visibleWaitingEntries({ db, actor }: Reader) {
  const own = both(isActor(actor, 'waitingEntries.userId'), inProjects(actor, 'waitingEntries.projectId'))
  return db
    .selectFrom('waitingEntries')
    .where(scope(actor, 'waitingEntries', { admin: own, staff: own, partner: own, client: NONE }))
}

export function visibleDeadlines({ db, actor }: Reader) {
  const shownTo = (reader: 'partner' | 'buyer') => isAnyOf('deadlines.kind', kindsShownTo(reader))
  const callBacks = both(
    scope(actor, 'deadlines', {
      admin: NONE,
      staff: actor.projectIds ? ALL : NONE,
      partner: isActor(actor, 'deadlines.userId'),
      client: NONE,
    }),
    sql`deadlines.project_id is null`,
  )
  const bought = sql<SqlBool>`deadlines.deal_id in (${purchases(actor)})`
  return db
    .selectFrom('deadlines')
    .where(({ or }) =>
      or([deals(actor, 'deadlines', 'partnerId', both(bought, shownTo('buyer'))), callBacks]),
    )
    .where(actor.role === 'partner' ? shownTo('partner') : ALL)
}

export function visibleAuditEntries({ db, actor }: Reader) {
  return db
    .selectFrom('auditEntries')
    .where(scope(actor, 'auditEntries', { admin: ALL, staff: NONE, partner: NONE, client: NONE }))
}

export function visibleOutbox({ db, actor }: Reader) {
  return db
    .selectFrom('outbox')
    .where(scope(actor, 'outbox', { admin: ALL, staff: NONE, partner: NONE, client: NONE }))
}

export function visibleTemplates({ db, actor }: Reader) {
  const staff = sql<SqlBool>`(templates.project_id is null or ${inProjects(actor, 'templates.projectId')})`
  return db
    .selectFrom('templates')
    .where(scope(actor, 'templates', { admin: ALL, staff, partner: NONE, client: NONE }))
}

export function visibleNotifications({ db, actor }: Reader) {
  const reachable = sql<SqlBool>`(notifications.project_id is null or ${inProjects(actor, 'notifications.projectId')})`
  const client = sql<SqlBool>`notifications.target_id in (${purchases(actor)})`
  return db
    .selectFrom('notifications')
    .where('notifications.userId', '=', actor.id)
    .where(scope(actor, 'notifications', { admin: ALL, staff: reachable, partner: reachable, client }))
}

/** A client's sales: those of the contacts linked to the account, from approval on. */
function purchases(actor: Actor) {
  return sql`select purchase.id from client_contacts
    join sale_buyers using (contact_id)
    join sales as purchase on purchase.id = sale_buyers.sale_id
    where client_contacts.user_id = ${actor.id} and purchase.approved_on is not null`
}
