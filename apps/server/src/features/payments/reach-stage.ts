import { buyerNames } from '@crm/domain/contacts/names'
import { notFound, refuse, refuseField } from '@crm/domain/errors'
import type * as routes from '@crm/domain/payments/schedule-contract'
import type { Body } from '@crm/domain/route'
import { sql, type SqlBool } from 'kysely'
import { type Reader, today, type Tx } from '../../access/actor.ts'
import { ofTeamsProject } from '../../access/buyer-scopes.ts'
import { visibleUnits } from '../../access/scopes.ts'
import { newId } from '../../platform/database/sql.ts'
import { audit, changesOf } from '../audit/record.ts'
import { claimAttachments } from '../documents/attachments.ts'
import { announceProject } from '../stock/announce-units.ts'
import { lockPayments } from './accounts.ts'
import { callSales, callsOwed } from './call-sales.ts'
import { visibleStages } from './schedule.ts'
import { voidCalls } from './void-calls.ts'

export async function previewReach(reader: Reader, stageId: string, building: string | null = null) {
  const { projectId } = await stageAt(reader, stageId, building)
  const supposing = { id: newId(), stageId, building, reachedOn: today(reader), at: reader.now }
  const owed = await callsOwed(reader, projectId, { supposing })
  return {
    calls: owed.map(({ sale: { id, lot, buyers, hasEmail }, amount }) => ({
      saleId: id,
      lot,
      buyers: buyerNames(buyers),
      amount,
      hasEmail,
    })),
  }
}

export async function reachStage(
  tx: Tx,
  stageId: string,
  asked: Body<typeof routes.reachStage>,
): Promise<string> {
  const { db, actor, now } = tx
  const { on, building = null, certificateId = null, alreadyPaid } = asked
  const { projectId, name } = await stageAt(tx, stageId, building)
  if (on > today(tx)) refuseField('on', 'date_in_future')
  await lockPayments(tx, projectId)
  const earlier = await db
    .selectFrom('reaches')
    .select('id')
    .where(({ and }) => and({ stageId, building, withdrawalReason: null }))
    .executeTakeFirst()
  const id = earlier?.id ?? newId()
  if (!earlier) {
    await claimAttachments(tx, { projectId, saleId: null }, id, certificateId ? [certificateId] : [])
    await db
      .insertInto('reaches')
      .values({ id, orgId: actor.orgId, projectId, stageId, building, reachedOn: on, certificateId, at: now })
      .execute()
    await audit(tx, 'stageReached', projectId, changesOf({}, { stage: name, building }))
  }
  await callSales(tx, projectId, { paidReachId: alreadyPaid ? id : undefined })
  announceProject(tx, projectId)
  return id
}

export async function withdrawReach(tx: Tx, id: string, reason: string): Promise<void> {
  const { db } = tx
  const found = db
    .selectFrom('reaches')
    .selectAll()
    .where(ofTeamsProject(tx, 'reaches'))
    .where(({ and }) => and({ id, withdrawalReason: null }))
  const { projectId, stageId, building } = (await found.executeTakeFirst()) ?? notFound()
  await lockPayments(tx, projectId)
  // A later call was worked out from this one, so the sale's calls would no longer add up.
  const later = await db
    .selectFrom('fundCalls')
    .select('id')
    .where(({ and }) => and({ reachId: id, voided: false }))
    .where(
      sql<SqlBool>`exists (select from fund_calls as next where sale_id = fund_calls.sale_id and number > fund_calls.number and not voided)`,
    )
    .executeTakeFirst()
  if (later) refuse({ code: 'later_stage_called' })

  await db.updateTable('reaches').set({ withdrawalReason: reason }).where('id', '=', id).execute()
  await voidCalls(tx, { reachId: id })
  // The stage may also have been marked for a building, or for the whole project.
  await callSales(tx, projectId)
  await audit(
    tx,
    'stageWithdrawn',
    projectId,
    changesOf({}, { stage: (await stageAt(tx, stageId, null)).name, building, reason }),
  )
  announceProject(tx, projectId)
}

async function stageAt(reader: Reader, id: string, building: string | null) {
  const stage =
    (await visibleStages(reader).select(['projectId', 'name']).where('id', '=', id).executeTakeFirst()) ??
    notFound()
  const inBuilding = visibleUnits(reader)
    .select('id')
    .where(({ and }) => and({ projectId: stage.projectId, building }))
    .limit(1)
  return building === null || (await inBuilding.executeTakeFirst())
    ? stage
    : refuseField('building', 'invalid')
}
