import { authorize, notFound, refuse } from '@crm/domain/errors'
import { actionsOnOption, type OptionAction } from '@crm/domain/options/policy'
import type { Tx } from '../../access/actor.ts'
import { visibleOptions } from '../../access/scopes.ts'
import type { Row } from '../../platform/database/tables.ts'
import { lockUnitsOfOption } from './lock-units.ts'

/** Gives an active option that the actor may act on, with the units that it holds, locked. */
export async function lockOption(tx: Tx, id: string, action: OptionAction) {
  const units = await lockUnitsOfOption(tx, (await readOption(tx, id)).id)
  // Whoever had the lock before may have ended it or handed it over.
  const option = await readOption(tx, id)
  if (option.status !== 'active') refuse({ code: 'option_ended' })
  authorize(actionsOnOption(tx.actor, option).includes(action))
  return { option, units: units.filter((unit) => unit.optionId === id) }
}

async function readOption(tx: Tx, id: string): Promise<Row<'options'>> {
  return (await visibleOptions(tx).selectAll().where('id', '=', id).executeTakeFirst()) ?? notFound()
}
