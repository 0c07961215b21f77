import { contactName } from '@crm/domain/contacts/names'
import { notFound, refuse } from '@crm/domain/errors'
import type * as routes from '@crm/domain/options/waiting-contract'
import type { Query } from '@crm/domain/route'
import { type InferResult, sql } from 'kysely'
import type { Reader, Tx } from '../../access/actor.ts'
import { visibleProjects, visibleUnits, visibleWaitingEntries } from '../../access/scopes.ts'
import { paginate } from '../../platform/database/paginate.ts'
import { isAnyOf, newId } from '../../platform/database/sql.ts'
import type { Row } from '../../platform/database/tables.ts'
import { holdContact } from '../contacts/hold-contact.ts'
import { refuseIfHeldByAnotherPartner } from '../registrations/refuse-if-held.ts'
import { refuseIfAllotted } from '../stock/allotment.ts'
import { announceProject } from '../stock/announce-units.ts'
import { setQueued } from '../stock/holder.ts'
import { refuseIfAttached } from './availability.ts'
import { lockUnits } from './lock-units.ts'

export async function joinWaitingList(tx: Tx, unitId: string, contactId: string): Promise<string> {
  const { db, actor } = tx
  const unit = await lockUnit(tx, unitId)
  const { projectId } = unit
  const client = await holdContact(tx, contactId)
  refuseIfAttached(unit)
  await refuseIfAllotted(tx, [unitId])
  const { hasWaitingList } = await visibleProjects(tx)
    .select('hasWaitingList')
    .where('id', '=', projectId)
    .executeTakeFirstOrThrow()
  if (!hasWaitingList || !['option', 'pending', 'reserved'].includes(unit.hold ?? ''))
    refuse({ code: 'waiting_list_closed' })
  await refuseIfHeldByAnotherPartner(tx, projectId, [client])
  if (await isInLine(tx, unit, contactId)) refuse({ code: 'already_in_line' })

  const id = newId()
  const position = sql<number>`(select coalesce(max(position), 0) + 1 from waiting_entries where unit_id = ${unitId})`
  await db
    .insertInto('waitingEntries')
    .values({ id, orgId: actor.orgId, projectId, unitId, contactId, userId: actor.id, position })
    .execute()
  await setQueued(tx, [unitId], true)
  return id
}

/** A client, or a partner, who holds the unit or waits for it cannot also stand behind themselves. */
async function isInLine({ db, actor }: Tx, unit: Row<'units'>, contactId: string): Promise<boolean> {
  const { rows } = await sql`select from (
    select contact_id, user_id as partner_id from waiting_entries where unit_id = ${unit.id}
    union all select contact_id, partner_id from options where id = ${unit.optionId}
    union all select contact_id, partner_id from sales join sale_buyers on sale_id = sales.id where sales.id = ${unit.saleId}
  ) as line where contact_id = ${contactId} or (${sql.lit(actor.role === 'partner')} and partner_id = ${actor.id})`.execute(
    db,
  )
  return rows.length > 0
}

export async function leaveWaitingList(tx: Tx, id: string): Promise<void> {
  const { unitId } = await getWaitingEntry(tx, id)
  const [unit] = await lockUnits(tx, [unitId])
  await tx.db.deleteFrom('waitingEntries').where('id', '=', id).execute()
  const other = await tx.db
    .selectFrom('waitingEntries')
    .select('id')
    .where('unitId', '=', unitId)
    .executeTakeFirst()
  await setQueued(tx, [unitId], other !== undefined)
  announceProject(tx, (unit ?? notFound()).projectId)
}

export async function closeWaitingLists(tx: Tx, projectId: string): Promise<void> {
  const queued = await visibleUnits(tx)
    .select('id')
    .where(({ and }) => and({ projectId, queued: true }))
    .execute()
  const unitIds = queued.map(({ id }) => id)
  await lockUnits(tx, unitIds)
  await tx.db.deleteFrom('waitingEntries').where(isAnyOf('unitId', unitIds)).execute()
  await setQueued(tx, unitIds, false)
}

export async function handOverWaitingEntries({ db }: Tx, fromId: string, userId: string): Promise<void> {
  await db.updateTable('waitingEntries').set({ userId }).where('userId', '=', fromId).execute()
}

export function findWaitingEntries(reader: Reader, query: Query<typeof routes.listWaitingEntries>) {
  const { unitId, contactId } = query
  return paginate(
    reader,
    entries(reader).where(({ and }) => and({ unitId, contactId })),
    query,
    { by: ['waitingEntries.id'], order: 'desc', present },
  )
}

export async function getWaitingEntry(reader: Reader, id: string): Promise<routes.WaitingEntry> {
  return present((await entries(reader).where('waitingEntries.id', '=', id).executeTakeFirst()) ?? notFound())
}

async function lockUnit(tx: Tx, id: string): Promise<Row<'units'>> {
  const visible = (await visibleUnits(tx).select('id').where('id', '=', id).executeTakeFirst()) ?? notFound()
  return (await lockUnits(tx, [visible.id])).find((unit) => unit.id === id) ?? notFound()
}

function entries(reader: Reader) {
  const rank = sql<number>`(select count(*) from waiting_entries as ahead where unit_id = units.id and position <= waiting_entries.position)`
  return visibleWaitingEntries(reader)
    .innerJoin('units', 'units.id', 'waitingEntries.unitId')
    .innerJoin('projects', 'projects.id', 'waitingEntries.projectId')
    .innerJoin('contacts', 'contacts.id', 'waitingEntries.contactId')
    .select([
      'waitingEntries.id',
      'unitId',
      'lot',
      'name as projectName',
      'contactId',
      'firstName',
      'lastName',
      'companyName',
      rank.as('rank'),
    ])
}

function present({
  firstName,
  lastName,
  companyName,
  ...entry
}: InferResult<ReturnType<typeof entries>>[number]) {
  return { ...entry, contactName: contactName({ firstName, lastName, companyName }) }
}
