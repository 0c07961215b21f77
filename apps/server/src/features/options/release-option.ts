import type { Tx } from '../../access/actor.ts'
import { endOption } from './end-option.ts'
import { lockOption } from './lock-option.ts'

export async function releaseOption(tx: Tx, id: string): Promise<string> {
  const { units } = await lockOption(tx, id, 'release')
  await endOption(tx, id, units, { status: 'released', byUserId: tx.actor.id })
  return id
}
