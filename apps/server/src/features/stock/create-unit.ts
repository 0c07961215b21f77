import { notFound } from '@crm/domain/errors'
import type { Body } from '@crm/domain/route'
import type * as routes from '@crm/domain/stock/unit-contract'
import { DEFAULT_VAT_RATE } from '@crm/domain/stock/units'
import type { Tx } from '../../access/actor.ts'
import { visibleProjects } from '../../access/scopes.ts'
import { newId } from '../../platform/database/sql.ts'
import { audit, changesOf } from '../audit/record.ts'
import { announceUnit } from './announce-units.ts'
import { homeToJoin, lockVisibleUnits, lotColumns, refuseRepeatedLot } from './unit-rules.ts'

export async function createUnit(
  tx: Tx,
  projectId: string,
  fields: Body<typeof routes.createUnit>,
): Promise<string> {
  const project = await visibleProjects(tx).select('orgId').where('id', '=', projectId).executeTakeFirst()
  const { orgId } = project ?? notFound()
  const { homeId, vatRate = DEFAULT_VAT_RATE } = fields
  const home = homeId ? homeToJoin(tx, await lockVisibleUnits(tx, [homeId]), homeId, projectId) : undefined
  const withheld = (home ?? fields).withheld

  const id = newId()
  await tx.db
    .insertInto('units')
    .values({
      ...fields,
      ...lotColumns(fields.lot),
      id,
      orgId,
      projectId,
      vatRate,
      withheld,
      updatedAt: tx.now,
    })
    .execute()
    .catch(refuseRepeatedLot)
  await audit(tx, 'unitCreated', id, changesOf({}, { price: fields.price }))
  await announceUnit(tx, id)
  return id
}
