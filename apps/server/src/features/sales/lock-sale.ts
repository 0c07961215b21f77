import { refuse } from '@crm/domain/errors'
import type { Tx } from '../../access/actor.ts'
import { lockUnits } from '../options/lock-units.ts'
import { getSaleRecord } from './sale-record.ts'

/**
 * Locks a sale's units, with any that it is about to take, and gives the sale as it then stands. Every
 * change of a sale starts here, so the lock on its main unit is the lock on the sale.
 */
export async function lockSale(tx: Tx, id: string, moreUnitIds: string[] = []) {
  const { lines } = await getSaleRecord(tx, id)
  const locked = await lockUnits(tx, [...lines.map((line) => line.unitId), ...moreUnitIds])
  const sale = await getSaleRecord(tx, id)
  // A correction added a lot while we waited. Locking it now, out of order, could deadlock.
  if (!sale.lines.every((line) => locked.some((unit) => unit.id === line.unitId))) {
    refuse({ code: 'stale_version' })
  }
  return { sale, heldUnits: locked.filter((unit) => unit.saleId === id) }
}
