import type { UnitEventDetails, UnitEventKind, unitFields } from '@crm/domain/stock/unit-contract'
import { DEFAULT_VAT_RATE } from '@crm/domain/stock/units'
import { sql } from 'kysely'
import type { Tx } from '../../access/actor.ts'
import { insertMany, updateMany } from '../../platform/database/many-rows.ts'
import { isAnyOf, nextVersion } from '../../platform/database/sql.ts'
import type { Row } from '../../platform/database/tables.ts'
import { auditMany, type Changes, changesOf } from '../audit/record.ts'
import { announceProject, announceUnits } from './announce-units.ts'
import { recordUnitEvents } from './record-unit-event.ts'
import { lotColumns, refuseRepeatedLot } from './unit-rules.ts'

type Unit = Row<'units'>

/** What an admin sets on a unit. */
export type UnitValues = Pick<Unit, keyof typeof unitFields.shape>

export interface UnitEdit {
  before: Unit
  after: UnitValues
}

export function valuesOfUnit(unit: UnitValues): UnitValues {
  const { lot, building, type, floor, surfaceM2, outdoorM2, orientation, price, vatRate, homeId, withheld } =
    unit
  const withheldReason = withheld ? unit.withheldReason : null
  return {
    lot,
    building,
    type,
    floor,
    surfaceM2,
    outdoorM2,
    orientation,
    price,
    vatRate,
    homeId,
    withheld,
    withheldReason,
  }
}

export const UNIT_DEFAULTS = {
  building: null,
  floor: null,
  outdoorM2: null,
  orientation: null,
  vatRate: DEFAULT_VAT_RATE,
  homeId: null,
  withheld: false,
  withheldReason: null,
}

/** Stores new units that have passed the rules. A home comes before its annexes. */
export async function addUnits(
  tx: Tx,
  projectId: string,
  units: (UnitValues & { id: string })[],
): Promise<void> {
  const place = { orgId: tx.actor.orgId, projectId, updatedAt: tx.now }
  const rows = units.map((unit) =>
    Object.assign(valuesOfUnit(unit), lotColumns(unit.lot), place, { id: unit.id }),
  )
  await insertMany(tx.db, 'units', rows).catch(refuseRepeatedLot)
  await auditMany(
    tx,
    'unitCreated',
    units.map(({ id, price }) => ({ targetId: id, changes: changesOf({}, { price }) })),
  )
  await announceUnits(
    tx,
    units.map(({ id }) => id),
  )
}

/** Stores edits of locked units that have passed the rules, with their history. */
export async function saveUnitEdits(tx: Tx, asked: UnitEdit[]): Promise<void> {
  const edits = asked
    .map(({ before, after }) => ({
      before,
      after: valuesOfUnit(after),
      changes: changesOf(before, valuesOfUnit(after)),
    }))
    .filter(({ changes }) => Object.keys(changes).length > 0)
  const rows = edits.map(({ before: { id, version }, after }) => ({
    ...after,
    ...lotColumns(after.lot),
    id,
    version: version + 1,
    updatedAt: tx.now,
  }))
  await updateMany(tx.db, 'units', rows).catch(refuseRepeatedLot)
  await keepAnnexesWith(
    tx,
    edits.filter(({ changes }) => changes.withheld).map(({ before }) => before),
  )
  await recordUnitEvents(
    tx,
    edits.flatMap((edit) => eventsOf(edit, tx.actor.id)),
  )
  const repricings = edits
    .filter(({ changes }) => changes.price ?? changes.vatRate)
    .map(({ before, after: { price, vatRate } }) => ({
      targetId: before.id,
      changes: changesOf(before, { price, vatRate }),
    }))
  await auditMany(tx, 'unitRepriced', repricings)
  await announceUnits(
    tx,
    rows.map(({ id }) => id),
  )
}

/** An attached annex is on sale exactly when its home is. */
async function keepAnnexesWith(tx: Tx, homes: Unit[]): Promise<void> {
  if (homes.length === 0) return
  await tx.db
    .updateTable('units')
    .set({
      withheld: sql`(select withheld from units as home where id = units.home_id)`,
      version: nextVersion,
      updatedAt: tx.now,
    })
    .where(
      isAnyOf(
        'homeId',
        homes.map(({ id }) => id),
      ),
    )
    .execute()
  // Partners get no event of a unit that has left their view.
  for (const projectId of new Set(homes.map((home) => home.projectId))) announceProject(tx, projectId)
}

function eventsOf({ before, after, changes }: UnitEdit & { changes: Changes }, byUserId: string) {
  const { price, withheld, withheldReason: _, ...others } = changes
  const fields = Object.keys(others)
  const events: [UnitEventKind, UnitEventDetails][] = []
  if (fields.length > 0) events.push(['edited', { fields }])
  if (price) events.push(['priceChanged', { fromPrice: before.price, toPrice: after.price }])
  if (withheld) events.push([after.withheld ? 'withheld' : 'putOnSale', {}])
  return events.map(([kind, details]) => ({ unit: before, kind, details, byUserId }))
}
