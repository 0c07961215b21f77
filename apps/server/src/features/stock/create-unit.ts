import type { Body } from '@crm/domain/route'
import type * as routes from '@crm/domain/stock/unit-contract'
import type { Tx } from '../../access/actor.ts'
import { newId } from '../../platform/database/sql.ts'
import { checkProjectIsVisible } from './project-queries.ts'
import { addUnits, UNIT_DEFAULTS } from './save-units.ts'
import { homeToJoin, lockVisibleUnits } from './unit-rules.ts'

export async function createUnit(
  tx: Tx,
  projectId: string,
  fields: Body<typeof routes.createUnit>,
): Promise<string> {
  await checkProjectIsVisible(tx, projectId)
  const { homeId } = fields
  const home = homeId ? homeToJoin(tx, await lockVisibleUnits(tx, [homeId]), homeId, projectId) : undefined
  const withheld = (home ?? fields).withheld ?? false

  const id = newId()
  await addUnits(tx, projectId, [{ ...UNIT_DEFAULTS, ...fields, id, withheld }])
  return id
}
