import { refuse } from '@crm/domain/errors'
import { MAX_CENTS, sum } from '@crm/domain/money'
import type { Body } from '@crm/domain/route'
import type * as routes from '@crm/domain/stock/price-contract'
import { changedPrice } from '@crm/domain/stock/prices'
import type { Tx } from '../../access/actor.ts'
import { saveUnitEdits } from './save-units.ts'
import { firstLots, lockSelection } from './unit-rules.ts'

export async function changePrices(
  tx: Tx,
  { unitIds, expectedTotal, ...change }: Body<typeof routes.changePrices>,
) {
  const units = await lockSelection(tx, unitIds)
  if (expectedTotal !== undefined && expectedTotal !== sum(units.map(({ price }) => price)))
    refuse({ code: 'stale_version' })

  const edits = units.map((before) => ({
    before,
    after: { ...before, price: changedPrice(before.price, change) },
  }))
  const absurd = edits.filter(
    ({ before, after }) => before.price > 0 && (after.price <= 0 || after.price > MAX_CENTS),
  )
  if (absurd.length > 0)
    refuse({ code: 'prices_out_of_range', lots: firstLots(absurd.map(({ before }) => before)) })
  await saveUnitEdits(tx, edits)
}
