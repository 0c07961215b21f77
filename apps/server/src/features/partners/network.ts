import { notFound, refuseField } from '@crm/domain/errors'
import type * as routes from '@crm/domain/partners/contract'
import type { Body } from '@crm/domain/route'
import { endOfDay } from '@crm/domain/wall-clock'
import { sql, type SqlBool } from 'kysely'
import { type Reader, today, type Tx } from '../../access/actor.ts'
import { visibleUsers } from '../../access/scopes.ts'
import { insertMany } from '../../platform/database/many-rows.ts'
import { isAnyOf } from '../../platform/database/sql.ts'
import type { Row } from '../../platform/database/tables.ts'
import { audit, changesOf } from '../audit/record.ts'
import { notify } from '../inbox/notify.ts'
import { freezeCommissions } from '../sales/freeze-commissions.ts'
import { announceProject, announceUnits } from '../stock/announce-units.ts'
import { lockUnitRows } from '../stock/holder.ts'
import { checkProjectIsVisible } from '../stock/project-queries.ts'
import { lockSelection, refuseAnnexesWithoutTheirHome } from '../stock/unit-rules.ts'

export async function projectPartners(reader: Reader, projectId: string) {
  await checkProjectIsVisible(reader, projectId)
  const rate = sql<Pick<Row<'commissionRates'>, 'percent' | 'base'> | null>`(
    select json_build_object('percent', percent, 'base', base) from commission_rates where partner_id = users.id and project_id = ${projectId}
  )`
  const allotted = sql<number>`(
    select count(*) from allotments join units on units.id = unit_id
    where partner_id = users.id and project_id = ${projectId} and home_id is null and ends_at > ${reader.now}
  )`
  return partnersOf(reader, projectId)
    .select(['id', 'name', rate.as('rate'), allotted.as('allotted')])
    .orderBy('name')
    .execute()
}

export async function setCommissionRate(
  tx: Tx,
  projectId: string,
  { partnerIds, ...rate }: Body<typeof routes.setCommissionRate>,
) {
  const { orgId } = tx.actor
  const partners = await namesOfPartners(tx, projectId, partnerIds)
  await tx.db
    .insertInto('commissionRates')
    .values(partnerIds.map((partnerId) => ({ ...rate, orgId, projectId, partnerId })))
    .onConflict((conflict) => conflict.columns(['projectId', 'partnerId']).doUpdateSet(rate))
    .execute()
  await freezeCommissions(tx, { 'sales.projectId': projectId })
  await audit(tx, 'commissionRateSet', projectId, changesOf({}, { partners, ...rate }))
  announceProject(tx, projectId)
}

export async function allotUnits(
  tx: Tx,
  { unitIds, partnerIds, until }: Body<typeof routes.allotUnits>,
): Promise<void> {
  const { db, actor } = tx
  const { orgId } = actor
  const selected = await lockSelection(tx, unitIds, { heldToo: partnerIds.length === 0 })
  refuseAnnexesWithoutTheirHome(selected)
  if (until < today(tx)) refuseField('until', 'date_in_past')
  const ids = (await lockUnitRows(tx, unitIds)).map(({ id }) => id)
  const endsAt = endOfDay(until, actor.org.timeZone)
  for (const [projectId, units] of Map.groupBy(selected, (unit) => unit.projectId)) {
    const partners = await namesOfPartners(tx, projectId, partnerIds)
    await audit(
      tx,
      'unitsAllotted',
      projectId,
      changesOf({}, { units: units.map(({ lot }) => lot), partners, until }),
    )
    await notify(
      tx,
      { orgId, projectId, event: 'unitsAllotted', targetId: projectId, params: {}, byUserId: actor.id },
      { userIds: partnerIds },
    )
    announceProject(tx, projectId)
  }
  await db.deleteFrom('allotments').where(isAnyOf('unitId', ids)).execute()
  await insertMany(
    db,
    'allotments',
    ids.flatMap((unitId) => partnerIds.map((partnerId) => ({ orgId, unitId, partnerId, endsAt }))),
  )
  await announceUnits(tx, unitIds)
}

/** Refuses anyone that the project is not shared with. */
async function namesOfPartners(reader: Reader, projectId: string, ids: string[]): Promise<string[]> {
  const partners = await partnersOf(reader, projectId).select('name').where(isAnyOf('id', ids)).execute()
  return partners.length === ids.length ? partners.map(({ name }) => name) : notFound()
}

function partnersOf(reader: Reader, projectId: string) {
  return visibleUsers(reader)
    .where(({ and }) => and({ role: 'partner', active: true }))
    .where(sql<SqlBool>`id in (select user_id from user_projects where project_id = ${projectId})`)
}
