import type { Row } from '../../platform/database/tables.ts'
import type { WorkTx } from '../../platform/work.ts'
import { setHolder } from '../stock/holder.ts'
import { announceOption } from './announce-option.ts'

const events = { expired: 'optionExpired', released: 'optionReleased' } as const

/** Ends an option, once, and frees those of the locked units that this very option still holds. */
export async function endOption(
  tx: WorkTx,
  optionId: string,
  lockedUnits: Row<'units'>[],
  { status, byUserId }: { status: keyof typeof events; byUserId: string | null },
): Promise<void> {
  const held = lockedUnits.filter((unit) => unit.optionId === optionId).map((unit) => unit.id)
  await setHolder(tx, held, null)
  const ended = await tx.db
    .updateTable('options')
    .set({ status })
    .where('id', '=', optionId)
    .where('status', '=', 'active')
    .returningAll()
    .executeTakeFirst()
  if (!ended) return
  // The caller may have locked only an annex of the option's home.
  const units = await tx.db
    .selectFrom('optionLines')
    .innerJoin('units', 'units.id', 'optionLines.unitId')
    .selectAll('units')
    .where('optionLines.optionId', '=', optionId)
    .execute()
  await announceOption(tx, ended, events[status], byUserId, units)
}
