import { setImmediate } from 'node:timers/promises'
import { refuse } from '@crm/domain/errors'
import type { Query } from '@crm/domain/route'
import type * as routes from '@crm/domain/spreadsheets/contract'
import { sql } from 'kysely'
import type { Reader, Tx } from '../../access/actor.ts'
import { contextOf } from '../../http/authenticate.ts'
import type { Exchange } from '../../http/endpoint.ts'
import { takeTurn } from '../../platform/database/sql.ts'
import { transact } from '../../platform/work.ts'
import { audit, changesOf } from '../audit/record.ts'
import type { Plan } from './plan.ts'

/** Previews a plan, or makes it again under locks and writes it, all or nothing. */
export async function runImport(
  exchange: Exchange,
  { dryRun, skipInvalid, digest }: Omit<Query<typeof routes.importContacts>, 'columns'>,
  targetId: string,
  makePlan: (reader: Reader, tx?: Tx) => Promise<Plan>,
): Promise<routes.ImportResult> {
  const { runtime } = exchange
  const context = contextOf(exchange)
  const { id: userId, orgId } = context.actor

  function checked(plan: Plan) {
    const result = plan.result()
    if (result.invalid > 0 && !skipInvalid) refuse({ code: 'import_invalid', errors: result.errors })
    // A retry after a lost answer finds nothing left to do.
    if (digest && digest !== result.digest && result.created + result.updated > 0)
      refuse({ code: 'import_changed' })
    return result
  }

  if (dryRun) return checked(await makePlan(context))
  await runtime.checkDiskSpace()
  const result = await transact(context, async (tx) => {
    // An organization's imports take turns, or one file sent twice would add its contacts twice.
    await takeTurn(tx.db, `import ${orgId}`)
    const plan = await makePlan(tx, tx)
    const outcome = checked(plan)
    for (const [index, step] of plan.steps.entries()) {
      await step(tx)
      runtime.announce({ kind: 'progress', orgId, userIds: [userId], share: (index + 1) / plan.steps.length })
      await setImmediate()
    }
    const { created, updated } = outcome
    if (created + updated > 0) await audit(tx, 'dataImported', targetId, changesOf({}, { created, updated }))
    return outcome
  })
  // Until it has counted them, the database plans its queries for tables that were empty.
  if (result.created >= 500) await sql`analyze units, contacts, sales`.execute(context.db)
  return result
}
