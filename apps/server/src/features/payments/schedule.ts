import { notFound, refuse } from '@crm/domain/errors'
import { FUND_CALL_ARTICLE, fundCallCap, MAX_LATE_INTEREST } from '@crm/domain/french-law/fund-calls'
import { scheduleProblem, type StageTerms } from '@crm/domain/payments/schedule'
import type * as routes from '@crm/domain/payments/schedule-contract'
import type { Body } from '@crm/domain/route'
import { sql, type SqlBool } from 'kysely'
import type { Reader, Tx } from '../../access/actor.ts'
import { ofTeamsProject } from '../../access/buyer-scopes.ts'
import { visibleProjects } from '../../access/scopes.ts'
import { newId } from '../../platform/database/sql.ts'
import { auditEdit, changesOf } from '../audit/record.ts'
import { setPaymentTerms } from '../stock/save-project.ts'
import { lockPayments } from './accounts.ts'
import { callSales } from './call-sales.ts'

export async function getSchedule(reader: Reader, projectId: string): Promise<routes.Schedule> {
  const terms = await visibleProjects(reader)
    .select(['callDueDays', 'lateInterestPercent'])
    .where('id', '=', projectId)
    .executeTakeFirst()
  const stages = await visibleStages(reader)
    .select(['id', 'name', 'milestone', 'cumulativePercent', 'current'])
    .where('projectId', '=', projectId)
    .where(sql<SqlBool>`(current or exists (select from sale_stages where stage_id = stages.id))`)
    .orderBy('cumulativePercent')
    .execute()
  const reached = Map.groupBy(
    await reaches(reader).where('reaches.projectId', '=', projectId).execute(),
    ({ stageId }) => stageId,
  )
  return {
    ...(terms ?? notFound()),
    stages: stages.map((stage) => ({ ...stage, reaches: (reached.get(stage.id) ?? []).map(presentReach) })),
  }
}

export async function setSchedule(
  tx: Tx,
  projectId: string,
  { stages, ...terms }: Body<typeof routes.setSchedule>,
) {
  const { db, actor } = tx
  await lockPayments(tx, projectId)
  const before = await getSchedule(tx, projectId)
  const problem = scheduleProblem(stages, actor.org.legalRules)
  if (problem) refuse(problem)
  if (actor.org.legalRules === 'france' && (terms.lateInterestPercent ?? 0) > MAX_LATE_INTEREST)
    refuse({ code: 'interest_over_legal_cap', maxPercent: MAX_LATE_INTEREST, article: FUND_CALL_ARTICLE })
  await checkNamesArePrintable(stages)

  const deededShares = await highestDeededShares(tx, projectId)
  const unmatched = new Set(before.stages)
  await db.updateTable('stages').set({ current: false }).where('projectId', '=', projectId).execute()
  for (const [index, { id, ...stage }] of stages.entries()) {
    const cap = actor.org.legalRules === 'france' ? fundCallCap(stages, index) : 100
    // A stage keeps its milestone and its cap, or sales that have it could be called before its works are done.
    const known = [...unmatched].find(
      (old) =>
        old.milestone === stage.milestone &&
        (old.milestone !== null || (deededShares.get(old.id) ?? 0) <= cap) &&
        (old.milestone ?? (id ? old.id === id : old.name === stage.name)),
    )
    if (known) unmatched.delete(known)
    const row = { ...stage, current: true }
    await db
      .insertInto('stages')
      .values({ ...row, id: known?.id ?? newId(), orgId: actor.orgId, projectId })
      .onConflict((conflict) => conflict.column('id').doUpdateSet(row))
      .execute()
  }
  await setPaymentTerms(tx, projectId, terms)
  const described = (list: StageTerms[]) =>
    list.map(({ name, cumulativePercent }) => `${name} ${cumulativePercent}%`)
  const current = before.stages.filter((stage) => stage.current)
  await auditEdit(
    tx,
    'scheduleSet',
    projectId,
    changesOf({ ...before, stages: described(current) }, { ...terms, stages: described(stages) }),
  )
  await callSales(tx, projectId)
  return projectId
}

/** Sales keep these names, so one that cannot be printed would hold up their letters and statements for good. */
async function checkNamesArePrintable(stages: StageTerms[]): Promise<void> {
  const { unprintableIn } = await import('../../platform/pdf/fonts.ts')
  const characters = unprintableIn(stages.map(({ name }) => name).join(''))
  if (characters.length > 0) refuse({ code: 'text_not_printable', characters })
}

async function highestDeededShares(reader: Reader, projectId: string): Promise<Map<string, number>> {
  const shares = await visibleStages(reader)
    .innerJoin('saleStages', 'saleStages.stageId', 'stages.id')
    .select(({ fn }) => ['stages.id', fn.max('saleStages.cumulativePercent').as('share')])
    .where('projectId', '=', projectId)
    .groupBy('stages.id')
    .execute()
  return new Map(shares.map(({ id, share }) => [id, share]))
}

export async function getReach(reader: Reader, id: string): Promise<routes.Reach> {
  return presentReach((await reaches(reader).where('reaches.id', '=', id).executeTakeFirst()) ?? notFound())
}

export function visibleStages(reader: Reader) {
  return reader.db.selectFrom('stages').where(ofTeamsProject(reader, 'stages'))
}

function reaches(reader: Reader) {
  return reader.db
    .selectFrom('reaches')
    .leftJoin('fundCalls', (join) =>
      join.onRef('reachId', '=', 'reaches.id').on('voided', '=', sql.lit(false)),
    )
    .select(['reaches.id', 'reaches.stageId', 'building', 'reachedOn as on', 'certificateId'])
    .select([
      sql<number>`count(fund_calls.id)`.as('calls'),
      sql<number>`coalesce(sum(amount), 0)`.as('amount'),
      sql<number>`count(*) filter (where letter_pending)`.as('lettersPending'),
    ])
    .where(ofTeamsProject(reader, 'reaches'))
    .where('withdrawalReason', 'is', null)
    .groupBy('reaches.id')
    .orderBy('reaches.id')
}

function presentReach({ stageId: _, ...reach }: routes.Reach & { stageId: string }): routes.Reach {
  return reach
}
