import { TIMELINE_LENGTH, type TimelineEntry } from '@crm/domain/prospects/contract'
import { sql } from 'kysely'
import type { Reader } from '../../access/actor.ts'
import { visibleNotes, visibleOptions, visibleRegistrations } from '../../access/scopes.ts'
import { optionStatus, registrationStatus } from '../../access/statuses.ts'
import { isoTime } from '../../platform/database/sql.ts'
import { ownerOfContact } from '../contacts/queries.ts'
import { filteredSales } from '../sales/find-sales.ts'

export async function timelineOfContact(reader: Reader, contactId: string): Promise<TimelineEntry[]> {
  await ownerOfContact(reader, contactId)
  const notes = visibleNotes(reader).selectAll().where('contactId', '=', contactId)
  const registrations = visibleRegistrations(reader).selectAll().where('contactId', '=', contactId)
  const options = visibleOptions(reader).selectAll().where('contactId', '=', contactId)
  const sales = filteredSales(reader, { contactId }).selectAll()
  const { rows } = await sql<TimelineEntry>`
    select entry.id, kind, ${isoTime('entry.at')} as at, text, outcome, unit_id, entry.sale_id, lot,
      users.name as by_name, projects.name as project_name
    from (
      select id, kind, at, author_id as user_id, text, null as outcome, null::uuid as project_id, null::uuid as unit_id, null::uuid as sale_id
        from ${notes} as notes
      union all select id, 'registration', created_at, partner_id, null, ${registrationStatus(reader.now)}, project_id, null, null
        from ${registrations} as registrations
      union all select id, 'option', created_at, user_id, null, ${optionStatus(reader.now)}, project_id, unit_id, null
        from ${options} as options
      union all select event.id, 'saleStep', at, by_user_id, null, to_step, project_id, unit_id, sale_id
        from ${sales} as sales join sale_events as event on sale_id = sales.id where from_step is distinct from to_step
    ) as entry
    join users on users.id = user_id left join projects on projects.id = entry.project_id left join units on units.id = unit_id
    order by entry.at desc, entry.id desc limit ${sql.lit(TIMELINE_LENGTH)}`.execute(reader.db)
  return rows
}
