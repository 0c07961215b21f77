import type { Day } from '@crm/domain/calendar'
import { notFound, refuseField } from '@crm/domain/errors'
import { percentOf, sum } from '@crm/domain/money'
import type { Presales } from '@crm/domain/reports/contract'
import { standingOn } from '@crm/domain/reports/presales'
import { endOfDay } from '@crm/domain/wall-clock'
import { sql } from 'kysely'
import { type Reader, today } from '../../access/actor.ts'
import { visibleProjects } from '../../access/scopes.ts'
import { isAnyOf } from '../../platform/database/sql.ts'
import { filteredSales } from '../sales/find-sales.ts'
import { filteredUnits } from '../stock/find-units.ts'

export async function presalesOf(reader: Reader, projectId: string, on = today(reader)): Promise<Presales> {
  const project =
    (await visibleProjects(reader)
      .select('presaleThreshold')
      .where('id', '=', projectId)
      .executeTakeFirst()) ?? notFound()
  if (on > today(reader)) refuseField('on', 'date_in_future')
  const standing = await salesOn(reader, projectId, on)
  const sales = standing.map(({ saleId, lots, amount, approvedOn, ...facts }) => ({
    saleId,
    lots,
    amount,
    approvedOn,
    ...standingOn(on, facts, reader.actor.org.legalRules),
  }))
  const value =
    sum(sales.map(({ amount }) => amount)) +
    (await listValueOn(
      reader,
      projectId,
      on,
      standing.flatMap(({ unitIds }) => unitIds),
    ))

  function share(wanted?: Presales['sales'][number]['standing']) {
    const counted = sales.filter((sale) => sale.standing === (wanted ?? sale.standing))
    const amount = sum(counted.map((sale) => sale.amount))
    return { count: counted.length, amount, percent: percentOf(amount, value) }
  }
  return {
    on,
    threshold: project.presaleThreshold,
    value,
    sold: share(),
    deeded: share('deeded'),
    secured: share('secured'),
    atRisk: share('atRisk'),
    sales,
  }
}

type SaleOnADay = Parameters<typeof standingOn>[1] &
  Omit<Presales['sales'][number], 'standing' | 'risks'> & { unitIds: string[] }

/** The sales that were approved and not cancelled at the end of a day, with the lots, buyers and terms of that day. */
async function salesOn(reader: Reader, projectId: string, on: Day): Promise<SaleOnADay[]> {
  const approved = filteredSales(reader, { projectId, event: 'reservation', to: on }).selectAll()
  const { rows } = await sql<SaleOnADay>`
    select sale.id as sale_id, approved_on, signed_on, loan_offer_on, loan_refused_on, loan_condition_until, deed_on, imported,
      revision.price - revision.discount as amount, revision.financing, lots, unit_ids,
      to_json(array(
        select json_build_object('id', contacts.id, 'isCompany', company_name is not null, 'withdrawalEndsOn', (
          select ends_on from withdrawal_notices
          where sale_id = sale.id and contact_id = contacts.id and presented_on <= ${on} and (not superseded or amended_on > ${on})
          order by id desc limit 1
        ))
        from sale_revision_buyers join contacts on contacts.id = contact_id where revision_id = revision.id
      )) as buyers
    from ${approved} as sale,
      lateral (select * from sale_revisions where sale_id = sale.id and effective_on <= ${on} order by id desc limit 1) as revision,
      lateral (
        select string_agg(lot, ', ' order by line.price desc) as lots, min(lot_sort) as lot_sort, json_agg(units.id) as unit_ids
        from sale_revision_lines as line join units on units.id = line.unit_id where revision_id = revision.id
      ) as lines
    where step <> 'cancelled' or step_on > ${on}
    order by lot_sort`.execute(reader.db)
  return rows
}

/** A unit's price on a day is the one that its next change replaced. */
async function listValueOn(reader: Reader, projectId: string, on: Day, soldIds: string[]): Promise<number> {
  const priceThen = sql`coalesce((
    select (details ->> 'fromPrice')::bigint from unit_events
    where unit_id = units.id and kind = 'priceChanged' and at > ${endOfDay(on, reader.actor.org.timeZone)} order by at, id limit 1
  ), price)`
  const { value } = await filteredUnits(reader, { projectId })
    .select(sql<number>`coalesce(sum(${priceThen}), 0)`.as('value'))
    .where(({ not }) => not(isAnyOf('id', soldIds)))
    .executeTakeFirstOrThrow()
  return value
}
