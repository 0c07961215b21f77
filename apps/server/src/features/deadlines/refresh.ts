import { deadlinesOf } from '@crm/domain/deadlines/rules'
import { v5 as idFrom } from 'uuid'
import type { OrgTx } from '../../access/actor.ts'
import { rulesOfOrganization } from '../../access/load-actors.ts'
import { insertMany, slicesOf } from '../../platform/database/many-rows.ts'
import { isAnyOf, takeTurn } from '../../platform/database/sql.ts'
import { transact, type Work } from '../../platform/work.ts'
import { loadDeals } from './load-deals.ts'

/**
 * Works out again the deadlines of the deals that have changed. Triggers note those, so that no write can
 * forget to, and every reader calls this first, so that none sees a stale list.
 */
export async function refreshDeadlines(work: Work & Pick<OrgTx, 'actor'>): Promise<void> {
  const { orgId } = work.actor
  if (
    !(await work.db
      .selectFrom('changedDeals')
      .select('dealId')
      .where('orgId', '=', orgId)
      .limit(1)
      .executeTakeFirst())
  )
    return
  await transact(work, async ({ db }) => {
    await takeTurn(db, `deadlines ${orgId}`)
    const changed = await db
      .deleteFrom('changedDeals')
      .where('orgId', '=', orgId)
      .returning('dealId')
      .execute()
    const rules = await rulesOfOrganization(db, orgId)
    for (const ids of slicesOf([...new Set(changed.map(({ dealId }) => dealId))])) {
      const rows = (await loadDeals(db, ids, rules)).flatMap(({ place, deal }) =>
        deadlinesOf(deal, rules).map(({ kind, dueOn, subjectId, amount, overAt }) => {
          // The same deadline keeps its id, which is how its reminders are sent once.
          return {
            ...place,
            id: idFrom(`${kind} ${subjectId}`, place.dealId),
            orgId,
            kind,
            dueOn,
            subjectId,
            amount,
            overAt,
          }
        }),
      )
      await db.deleteFrom('deadlines').where(isAnyOf('dealId', ids)).execute()
      await insertMany(db, 'deadlines', rows)
    }
  })
}
