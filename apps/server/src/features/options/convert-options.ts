import { isAnyOf } from '../../platform/database/sql.ts'
import type { Row } from '../../platform/database/tables.ts'
import type { WorkTx } from '../../platform/work.ts'
import { publishOptions } from './announce-option.ts'

/** Ends options whose units, locked by the caller, pass to a sale. */
export async function convertOptions(tx: WorkTx, options: Pick<Row<'options'>, 'id'>[]): Promise<void> {
  const ids = options.map((option) => option.id)
  if (ids.length === 0) return
  const converted = await tx.db
    .updateTable('options')
    .set({ status: 'converted' })
    .where(isAnyOf('id', ids))
    .returningAll()
    .execute()
  await publishOptions(tx, converted)
}
