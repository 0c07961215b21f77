import { type Deadline, listDeadlines } from '@crm/domain/deadlines/contract'
import { ADMINS_DEADLINES } from '@crm/domain/deadlines/reminders'
import { sql, type SqlBool } from 'kysely'
import { visibleDeadlines } from '../../access/scopes.ts'
import { read } from '../../http/endpoint.ts'
import { paginate } from '../../platform/database/paginate.ts'
import { isAnyOf } from '../../platform/database/sql.ts'
import { describeDeadlines } from './describe.ts'
import { refreshDeadlines } from './refresh.ts'

export const deadlinesEndpoint = read(listDeadlines, async (context, { query }) => {
  const { owner, saleId, projectId, from, to } = query
  const { actor, now } = context
  await refreshDeadlines(context)
  let found = visibleDeadlines(context).where(({ and }) => and({ dealId: saleId, projectId }))
  if (from) found = found.where('dueOn', '>=', from)
  if (to) found = found.where('dueOn', '<=', to)
  if (owner === 'mine') {
    const byRole = isAnyOf('kind', actor.role === 'admin' ? ADMINS_DEADLINES : [])
    found = found.where(sql<SqlBool>`(${actor.id} in (user_id, partner_id) or ${byRole})`)
  }
  return paginate(context, describeDeadlines(found, now), query, {
    by: ['dueOn', 'id'],
    order: 'asc',
    present: (row): Deadline => row,
  })
})
