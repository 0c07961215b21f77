import type { Row } from '../../platform/database/tables.ts'
import type { JobName } from '../../platform/jobs.ts'
import type { WorkTx } from '../../platform/work.ts'
import { setHolder } from '../stock/holder.ts'

export const optionEnd: JobName<{ optionId: string }> = { name: 'option-end' }

/** Holds locked units until the option's end, and sets the job that will announce that end. */
export async function holdForOption(
  tx: WorkTx,
  option: Row<'options'>,
  units: Row<'units'>[],
): Promise<void> {
  const unitIds = units.map((unit) => unit.id)
  await setHolder(tx, unitIds, { hold: 'option', optionId: option.id, heldUntil: option.expiresAt })
  await tx.jobs.enqueue(tx, optionEnd, { optionId: option.id }, option.expiresAt)
}
