import * as routes from '@crm/domain/spreadsheets/contract'
import { today } from '../../access/actor.ts'
import { contextOf } from '../../http/authenticate.ts'
import { direct } from '../../http/endpoint.ts'
import { inThreads } from '../../platform/threads.ts'
import { checkProjectIsVisible } from '../stock/project-queries.ts'
import type * as worker from './import-worker.ts'
import { planContacts } from './plan-contacts.ts'
import { planGrid } from './plan-grid.ts'
import { runImport } from './run-import.ts'

const inWorker = inThreads<typeof worker>({
  worker: 'import-worker',
  beside: import.meta,
  megabytes: 1024,
  whenOutOfMemory: { code: 'too_many_rows', maxRows: routes.MAX_ROWS },
})

export const importEndpoints = [
  direct(routes.importGrid, async (exchange, { params, query, file: { content } }) => {
    const context = contextOf(exchange)
    await checkProjectIsVisible(context, params.id)
    const table = await inWorker('readGrid', { ...query, content, today: today(context) })
    return runImport(exchange, query, params.id, (reader, tx) =>
      planGrid(reader, table, { ...query, projectId: params.id, tx }),
    )
  }),
  direct(routes.importContacts, async (exchange, { query, file: { content } }) => {
    const context = contextOf(exchange)
    const table = await inWorker('readContacts', { ...query, content, today: today(context) })
    return runImport(exchange, query, context.actor.orgId, (reader, tx) =>
      planContacts(reader, table, { lock: tx !== undefined }),
    )
  }),
]
