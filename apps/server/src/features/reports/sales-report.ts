import { daysBetween } from '@crm/domain/calendar'
import { notFound } from '@crm/domain/errors'
import { percentOf } from '@crm/domain/money'
import type * as routes from '@crm/domain/reports/contract'
import { type ReportedEvent, reportedEvents } from '@crm/domain/reports/filters'
import type { Query } from '@crm/domain/route'
import type { CancelReason } from '@crm/domain/sales/steps'
import { pricePerM2 } from '@crm/domain/stock/prices'
import { annexTypes, homeTypes } from '@crm/domain/stock/units'
import { sql, type SqlBool } from 'kysely'
import { type Reader, today } from '../../access/actor.ts'
import { visibleContacts, visibleOptions, visibleProjects } from '../../access/scopes.ts'
import { addedBetween, dayOfEvent, filteredSales } from '../sales/find-sales.ts'
import { filteredUnits } from '../stock/find-units.ts'

type Asked = Query<typeof routes.getSalesReport>

type Group = routes.Figure & {
  event: ReportedEvent
  by: 'all' | 'month' | 'project' | 'salesperson' | 'partner' | 'reason'
  key: string | null
  name: string
  discount: number
  homesAmount: number | null
  homesM2: number | null
}

const DAYS_IN_A_MONTH = 365.25 / 12

export async function salesReport(reader: Reader, asked: Asked): Promise<routes.SalesReport> {
  const [groups, conversion, homes] = await Promise.all([
    groupedEvents(reader, asked),
    conversionOf(reader, asked),
    unsoldHomes(reader, asked),
  ])
  const of = (by: Group['by']) => [
    ...Map.groupBy(
      groups.filter((group) => group.by === by && group.key),
      ({ key }) => key ?? '',
    ),
  ]
  const ranking = (by: Group['by']) =>
    of(by)
      .map(([id, rows]) => ({ id, name: rows[0]?.name ?? '', ...resultsOf(rows) }))
      .sort((a, b) => b.netReservations.amount - a.netReservations.amount)

  const all = groups.filter(({ by }) => by === 'all')
  const results = resultsOf(all)
  const reserved = all.find(({ event }) => event === 'reservation')
  // A period that is not over is judged on its days so far.
  const days = Math.min(daysBetween(asked.from, asked.to), daysBetween(asked.from, today(reader))) + 1
  const monthlyPace = (results.netReservations.count * DAYS_IN_A_MONTH) / days
  return {
    ...results,
    cancellationsByReason: of('reason').map(([reason, rows]) => ({
      reason: reason as CancelReason,
      ...resultsOf(rows).cancellations,
    })),
    averagePricePerM2: pricePerM2({ price: reserved?.homesAmount ?? 0, surfaceM2: reserved?.homesM2 ?? 0 }),
    averageDiscountPercent: reserved
      ? percentOf(reserved.discount, reserved.amount + reserved.discount)
      : null,
    conversion,
    stock: { homes, months: monthlyPace > 0 ? Math.round((10 * homes) / monthlyPace) / 10 : null },
    byMonth: of('month').map(([month, rows]) => ({ month, ...resultsOf(rows) })),
    byProject: ranking('project'),
    bySalesperson: ranking('salesperson'),
    byPartner: ranking('partner'),
  }
}

function resultsOf(groups: Group[]): routes.Results {
  function figureOf(event: ReportedEvent): routes.Figure {
    const { count = 0, amount = 0, beforeVat = 0 } = groups.find((group) => group.event === event) ?? {}
    return { count, amount, beforeVat }
  }
  const [reservations, cancellations] = [figureOf('reservation'), figureOf('cancellation')]
  const net = (key: keyof routes.Figure) => reservations[key] - cancellations[key]
  return {
    reservations,
    cancellations,
    netReservations: { count: net('count'), amount: net('amount'), beforeVat: net('beforeVat') },
    deeds: figureOf('deed'),
  }
}

/** Each event comes from the very filter that lists the sales behind its figure. */
async function groupedEvents(reader: Reader, asked: Asked): Promise<Group[]> {
  const events = reportedEvents.map((event) =>
    filteredSales(reader, { ...asked, event })
      .select([
        'sales.projectId',
        'partnerId',
        'discount',
        'netBeforeVat',
        sql`sales.price - discount`.as('amount'),
      ])
      .select([
        sql.lit(event).as('event'),
        sql`left((${dayOfEvent[event]})::text, 7)`.as('month'),
        sql`case when partner_id is null then user_id end`.as('sellerId'),
        sql`case when ${sql.lit(event === 'cancellation')} then cancel_reason end`.as('reason'),
      ])
      .leftJoin('units', (join) =>
        join
          .on(sql.lit(event === 'reservation'))
          .onRef('units.id', '=', 'unitId')
          .on('type', 'not in', annexTypes),
      )
      .select('surfaceM2'),
  )
  const { rows } = await sql<Group>`
    select *, coalesce((select name from users where id = named), (select name from projects where id = named)) as name from (
      select event, coalesce(project_id, seller_id, partner_id) as named,
        coalesce(month, reason, coalesce(project_id, seller_id, partner_id)::text) as key,
        case 0 when grouping(month) then 'month' when grouping(project_id) then 'project' when grouping(seller_id) then 'salesperson'
          when grouping(partner_id) then 'partner' when grouping(reason) then 'reason' else 'all' end as by,
        count(*), sum(amount) as amount, sum(net_before_vat) as before_vat, sum(discount) as discount,
        sum(amount) filter (where surface_m2 is not null) as homes_amount, sum(surface_m2) as homes_m2
      from (${sql.join(events, sql` union all `)}) as events
      group by event, grouping sets ((), month, project_id, seller_id, partner_id, reason)
    ) as groups order by key`.execute(reader.db)
  return rows
}

async function conversionOf(reader: Reader, asked: Asked): Promise<routes.SalesReport['conversion']> {
  const { projectId, channel } = asked
  const partners = sql`(select id from users where org_id = ${reader.actor.orgId} and role = 'partner')`
  const added = visibleContacts(reader)
    .select('id')
    .where(addedBetween(reader, asked))
    .$if(channel !== undefined, (found) =>
      found.where(sql<SqlBool>`(owner_id in ${partners}) = ${sql.lit(channel === 'partner')}`),
    )
  const optioned = visibleOptions(reader)
    .select(['contactId', sql.lit(1).as('level')])
    .where(({ and }) => and({ projectId }))
  const sold = filteredSales(reader, { projectId, event: 'reservation' })
    .innerJoin('saleBuyers', 'saleBuyers.saleId', 'sales.id')
    .select(['contactId', sql`case when deed_on is null then 2 else 3 end`.as('level')])
  const { rows } = await sql<routes.SalesReport['conversion']>`
    select count(*) as contacts, count(level) as options,
      count(*) filter (where level > 1) as reservations, count(*) filter (where level > 2) as deeds
    from ${added} as added
    left join (select contact_id, max(level) as level from (${optioned} union all ${sold}) as deals group by 1) as best on contact_id = id
    where ${projectId ? sql`level is not null or id in (select contact_id from wished_projects where project_id = ${projectId} union all select contact_id from registrations where project_id = ${projectId})` : sql`true`}`.execute(
    reader.db,
  )
  return rows[0] ?? notFound()
}

async function unsoldHomes(reader: Reader, { projectId }: Asked): Promise<number> {
  const { count } = await filteredUnits(reader, {
    projectId,
    type: [...homeTypes],
    status: ['available', 'optioned', 'withheld'],
  })
    .where('projectId', 'not in', visibleProjects(reader).select('id').where('status', '=', 'draft'))
    .select(sql<number>`count(*)`.as('count'))
    .executeTakeFirstOrThrow()
  return count
}
