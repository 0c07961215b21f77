import type { Row } from '../../platform/database/tables.ts'
import type { WorkTx } from '../../platform/work.ts'
import { announceOption } from './announce-option.ts'
import { freeUnits } from './free-units.ts'

const events = { expired: 'optionExpired', released: 'optionReleased' } as const

/** Ends an option, once, and frees those of the locked units that this very option still holds. */
export async function endOption(
  tx: WorkTx,
  optionId: string,
  lockedUnits: Row<'units'>[],
  { status, byUserId }: { status: keyof typeof events; byUserId: string | null },
): Promise<void> {
  const ended = await tx.db
    .updateTable('options')
    .set({ status })
    .where('id', '=', optionId)
    .where('status', '=', 'active')
    .returningAll()
    .executeTakeFirst()
  if (ended) await announceOption(tx, ended, events[status], byUserId, await unitsOfOption(tx, optionId))
  await freeUnits(
    tx,
    lockedUnits.filter((unit) => unit.optionId === optionId),
  )
}

// The caller may have locked only an annex of the option's home.
function unitsOfOption({ db }: WorkTx, optionId: string) {
  return db
    .selectFrom('optionLines')
    .innerJoin('units', 'units.id', 'optionLines.unitId')
    .selectAll('units')
    .where('optionLines.optionId', '=', optionId)
    .execute()
}
