import type { Someone } from '@crm/domain/contacts/same-person'
import { notFound } from '@crm/domain/errors'
import { sql } from 'kysely'
import type { Reader, Tx } from '../../access/actor.ts'
import { visibleProjects, visibleUnits } from '../../access/scopes.ts'
import { unitStatus } from '../../access/statuses.ts'
import { lockUnits } from '../options/lock-units.ts'
import { lockPayments } from '../payments/accounts.ts'
import { hasHistory } from '../stock/unit-queries.ts'

export type StoredUnit = Awaited<ReturnType<typeof unitsOf>>[number]

/** The project that a grid goes into, with its units by lot. `lock` holds them until the import has been written. */
export async function loadStock(reader: Reader, projectId: string, lock?: Tx) {
  const found = visibleProjects(reader).select(['id', 'name', 'plannedDeedOn']).where('id', '=', projectId)
  const project = (await found.executeTakeFirst()) ?? notFound()
  if (lock) {
    await lockPayments(lock, projectId)
    const units = await visibleUnits(lock).select('id').where('projectId', '=', projectId).execute()
    await lockUnits(
      lock,
      units.map(({ id }) => id),
    )
  }
  return { project, units: new Map((await unitsOf(reader, projectId)).map((unit) => [unit.lotKey, unit])) }
}

function unitsOf(reader: Reader, projectId: string) {
  const buyers = sql<(Someone & { live: boolean })[]>`to_json(array(
    select json_build_object(
      'live', live, 'firstName', first_name, 'lastName', last_name, 'companyName', company_name, 'email', email, 'phone', phone
    )
    from sale_lines join sale_buyers using (sale_id) join contacts on contacts.id = contact_id where unit_id = units.id
  ))`
  return visibleUnits(reader)
    .selectAll()
    .select([unitStatus(reader.now).as('status'), hasHistory.as('hasHistory'), buyers.as('buyers')])
    .where('projectId', '=', projectId)
    .execute()
}
