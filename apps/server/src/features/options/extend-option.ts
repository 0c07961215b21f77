import { addCalendarDays } from '@crm/domain/wall-clock'
import type { Tx } from '../../access/actor.ts'
import { announceOption } from './announce-option.ts'
import { holdForOption } from './hold-for-option.ts'
import { lockOption } from './lock-option.ts'

export async function extendOption(tx: Tx, id: string, days: number): Promise<string> {
  const { option, units } = await lockOption(tx, id, 'extend')
  const expiresAt = addCalendarDays(option.expiresAt, days, tx.actor.org.timeZone)
  await tx.db.updateTable('options').set({ expiresAt }).where('id', '=', id).execute()
  await holdForOption(tx, { ...option, expiresAt }, units)
  await announceOption(tx, option, 'optionExtended', tx.actor.id, units)
  return id
}
