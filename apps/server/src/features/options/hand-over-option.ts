import { notFound } from '@crm/domain/errors'
import type { Tx } from '../../access/actor.ts'
import { projectTeam } from '../../access/project-team.ts'
import { announceOption } from './announce-option.ts'
import { lockOption } from './lock-option.ts'

/** The new holder alone can then reserve. A partner stays the introducer, and gets their quota back. */
export async function handOverOption(tx: Tx, id: string, userId: string): Promise<string> {
  const { option, units } = await lockOption(tx, id, 'handOver')
  const member = await projectTeam(tx.db, option).select('id').where('id', '=', userId).executeTakeFirst()
  if (!member) notFound()
  if (userId === option.userId) return id

  await tx.db.updateTable('options').set({ userId }).where('id', '=', id).execute()
  await announceOption(tx, { ...option, userId }, 'optionHandedOver', tx.actor.id, units)
  return id
}
