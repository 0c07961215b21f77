import { isTeam } from '@crm/domain/accounts/roles'
import { refuse } from '@crm/domain/errors'
import type { Unit } from '@crm/domain/stock/unit-contract'
import { sql } from 'kysely'
import type { Reader } from '../../access/actor.ts'
import { dayIn, isAnyOf } from '../../platform/database/sql.ts'

/** To select beside `units`. */
export function isAllotted(now: Date) {
  return sql<boolean>`exists (select from allotments where unit_id = units.id and ends_at > ${now})`
}

/** To select beside `units`. */
export function allotmentOfUnit({ actor, now }: Reader) {
  return sql<Unit['allotment']>`(
    select json_build_object(
      'until', max(${dayIn(actor.org.timeZone, 'endsAt')}),
      'partners', json_agg(json_build_object('id', users.id, 'name', name) order by name)
    )
    from allotments join users on users.id = partner_id
    where unit_id = units.id and ends_at > ${now} and (${sql.lit(isTeam(actor))} or partner_id = ${actor.id})
    having count(*) > 0
  )`
}

/** Other partners do not see an allotted unit. Staff do, and cannot take it; an admin can. */
export async function refuseIfAllotted({ db, actor, now }: Reader, unitIds: string[]): Promise<void> {
  if (actor.role !== 'staff') return
  const allotted = await db
    .selectFrom('units')
    .select('id')
    .where(isAnyOf('id', unitIds))
    .where(isAllotted(now))
    .executeTakeFirst()
  if (allotted) refuse({ code: 'unit_allotted' })
}
