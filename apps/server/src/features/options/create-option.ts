import type { Person } from '@crm/domain/accounts/roles'
import { newId } from '../../platform/database/sql.ts'
import type { Row } from '../../platform/database/tables.ts'
import type { WorkTx } from '../../platform/work.ts'
import { holdForOption } from './hold-for-option.ts'

type Terms = Pick<Row<'options'>, 'contactId' | 'comment' | 'expiresAt'> & { user: Person }

/** Holds a locked, free unit and its annexes, `units` being all of them, at today's prices. */
export async function createOption(
  tx: WorkTx,
  { id: unitId, orgId, projectId }: Row<'units'>,
  units: Row<'units'>[],
  { user, ...terms }: Terms,
) {
  const partnerId = user.role === 'partner' ? user.id : null
  const option = {
    ...terms,
    id: newId(),
    orgId,
    projectId,
    unitId,
    userId: user.id,
    partnerId,
    status: 'active' as const,
    createdAt: tx.now,
  }
  await tx.db
    .with('placed', (db) => db.insertInto('options').values(option))
    .insertInto('optionLines')
    .values(
      units.map(({ id, price, vatRate }) => ({ orgId, optionId: option.id, unitId: id, price, vatRate })),
    )
    .execute()
  await holdForOption(tx, option, units)
  return option
}
