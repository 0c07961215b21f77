import { isTeam } from '@crm/domain/accounts/roles'
import { notFound, refuse, refuseField } from '@crm/domain/errors'
import type * as routes from '@crm/domain/handover/contract'
import type { Body, PageQuery } from '@crm/domain/route'
import { sql, type SqlBool } from 'kysely'
import { type Reader, today, type Tx } from '../../access/actor.ts'
import { ofTeamsProject } from '../../access/buyer-scopes.ts'
import { visibleSales } from '../../access/scopes.ts'
import { paginate } from '../../platform/database/paginate.ts'
import { newId } from '../../platform/database/sql.ts'
import { mailBuyers } from '../accounts/mail-buyers.ts'
import { tellBuyers, tellReaders } from '../inbox/notify-readers.ts'
import { lockSale } from '../sales/lock-sale.ts'
import { noteOnSale } from '../sales/record-follow-up.ts'
import { announceProject } from '../stock/announce-units.ts'
import { checkProjectIsVisible } from '../stock/project-queries.ts'

export const SLOT = ['slots.id', 'day as on', 'time', 'minutes', 'slots.building'] as const

export function findSlots(reader: Reader, projectId: string, query: PageQuery) {
  const found = reader.db
    .selectFrom('slots')
    .select([
      ...SLOT,
      'saleId',
      sql<
        string | null
      >`(select lot from sales join units on units.id = unit_id where sales.id = slots.sale_id)`.as('lot'),
    ])
    .where(ofTeamsProject(reader, 'slots'))
    .where('projectId', '=', projectId)
    .where('day', '>=', today(reader))
  return paginate(reader, found, query, { by: ['day', 'time', 'id'], order: 'asc', present: (slot) => slot })
}

/** Each sale that awaits its keys, with each slot that it could book. Buyers book from tomorrow on, so that the team has notice. */
export function openSlots(reader: Reader) {
  return visibleSales(reader)
    .innerJoin('units', 'units.id', 'sales.unitId')
    .innerJoin('slots', 'slots.projectId', 'sales.projectId')
    .where('step', '=', 'notaryDeed')
    .where('day', isTeam(reader.actor) ? '>=' : '>', today(reader))
    .where(
      sql<SqlBool>`slots.sale_id is null and (slots.building is null or slots.building = units.building)`,
    )
}

export async function offerSlots(
  tx: Tx,
  projectId: string,
  { days, times, minutes, building }: Body<typeof routes.offerSlots>,
) {
  await checkProjectIsVisible(tx, projectId)
  if (days.some((day) => day < today(tx))) refuseField('days', 'date_in_past')
  const unbooked = openSlots(tx)
    .select('sales.id')
    .distinct()
    .where(({ and }) => and({ 'sales.projectId': projectId, handoverOn: null }))
  const hadAChoice = new Set((await unbooked.execute()).map(({ id }) => id))
  const slots = days.flatMap((day) =>
    times.map((time) => ({ id: newId(), orgId: tx.actor.orgId, projectId, day, time, minutes, building })),
  )
  await tx.db
    .insertInto('slots')
    .values(slots)
    .onConflict((conflict) => conflict.doNothing())
    .execute()
  for (const { id: saleId } of await unbooked.execute()) {
    if (hadAChoice.has(saleId)) continue
    await mailBuyers(tx, { saleId }, 'slotsOffered', {})
    await tellBuyers(tx, saleId, 'slotsOffered')
  }
  announceProject(tx, projectId)
}

export async function removeSlot(tx: Tx, id: string): Promise<void> {
  const slot = await tx.db
    .deleteFrom('slots')
    .where(ofTeamsProject(tx, 'slots'))
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirst()
  if (slot?.saleId) refuse({ code: 'slot_taken' })
  announceProject(tx, (slot ?? notFound()).projectId)
}

export async function bookSlot(tx: Tx, saleId: string, slotId: string | null): Promise<string> {
  const { sale } = await lockSale(tx, saleId)
  if (sale.step !== 'notaryDeed') refuse({ code: 'step_not_allowed' })
  await freeSlot(tx, saleId)
  if (slotId) {
    const offered = openSlots(tx).select('slots.id').where('sales.id', '=', saleId)
    // Of two who book at once, the second finds the row changed and updates nothing.
    const booked = tx.db
      .updateTable('slots')
      .set({ saleId })
      .where(({ and }) => and({ id: slotId, saleId: null }))
      .where('id', 'in', offered)
    const slot =
      (await booked.returning(['day', 'time']).executeTakeFirst()) ?? refuse({ code: 'slot_taken' })
    await noteOnSale(tx, saleId, { handoverOn: slot.day })
    await mailBuyers(tx, { saleId }, 'handoverBooked', slot)
  }
  await tellReaders(tx, { saleId, audience: 'buyer' }, 'handoverBooked')
  return saleId
}

export async function freeSlot(tx: Tx, saleId: string): Promise<void> {
  const freed = await tx.db
    .updateTable('slots')
    .set({ saleId: null })
    .where('saleId', '=', saleId)
    .returning('id')
    .execute()
  if (freed.length > 0) await noteOnSale(tx, saleId, { handoverOn: null })
}
