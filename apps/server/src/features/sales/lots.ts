import { notFound, refuseField } from '@crm/domain/errors'
import { sum } from '@crm/domain/money'
import { isAnnex } from '@crm/domain/stock/units'
import type { Reader } from '../../access/actor.ts'
import { visibleUnits } from '../../access/scopes.ts'
import { isAnyOf } from '../../platform/database/sql.ts'
import type { Row } from '../../platform/database/tables.ts'
import { refuseIfAttached, refuseUnlessAvailable } from '../options/availability.ts'
import { refuseIfAllotted } from '../stock/allotment.ts'
import type { SaleRecord } from './sale-record.ts'

type Unit = Row<'units'>

export type OwnOption = Pick<Row<'options'>, 'id' | 'unitId' | 'contactId' | 'partnerId'>

/** A unit at the price that it would be sold for, with the actor's option if one holds it. */
export interface Lot extends Unit {
  option?: OwnOption
}

export interface Selection {
  unitId: string
  annexUnitIds?: string[]
}

/**
 * The lots that a reservation takes: the unit, its attached annexes and the chosen free ones. Each must be
 * available, under the actor's own option, or already part of the sale being `corrected`.
 */
export async function loadLots(reader: Reader, selection: Selection, corrected?: SaleRecord) {
  const { unitId, annexUnitIds } = selection
  if (corrected && corrected.unitId !== unitId) notFound()
  const unit =
    (await visibleUnits(reader).selectAll().where('id', '=', unitId).executeTakeFirst()) ?? notFound()
  refuseIfAttached(unit)

  const chosenIds = annexUnitIds ?? corrected?.lines.slice(1).map((line) => line.unitId) ?? []
  const lots = await priceLots(reader, [unit, ...(await annexesOf(reader, unit, chosenIds))], corrected)
  for (const lot of lots) if (!isOurs(lot, corrected)) refuseUnlessAvailable(lot, reader.now)
  await refuseIfAllotted(
    reader,
    lots.filter((lot) => !isOurs(lot, corrected)).map(({ id }) => id),
  )
  return { unit, lots, price: sum(lots.map((lot) => lot.price)) }
}

export function isOurs(lot: Lot, corrected?: SaleRecord): boolean {
  return lot.option !== undefined || lot.saleId === corrected?.id
}

/** Gives each unit the price that the actor's option or the sale froze, and else its list price. */
export async function priceLots(reader: Reader, units: Unit[], sale?: SaleRecord): Promise<Lot[]> {
  const optionLines = await ownOptionLines(reader, units)
  return units.map((unit) => {
    const optioned = optionLines.find((line) => line.lotId === unit.id)
    const { price, vatRate } = sale?.lines.find((line) => line.unitId === unit.id) ?? optioned ?? unit
    return { ...unit, price, vatRate, option: optioned }
  })
}

async function annexesOf(reader: Reader, unit: Unit, chosenIds: string[]): Promise<Unit[]> {
  const chosen = visibleUnits(reader).select('units.id').where(isAnyOf('units.id', chosenIds))
  const attached = reader.db.selectFrom('units').select('units.id').where('homeId', '=', unit.id)
  const annexes = await reader.db
    .selectFrom('units')
    .selectAll()
    .where('id', 'in', chosen.union(attached))
    .orderBy('lotSort')
    .orderBy('id')
    .execute()

  for (const id of chosenIds) {
    const annex = annexes.find((each) => each.id === id) ?? notFound()
    if (id === unit.id) refuseField('annexUnitIds', 'repeated')
    if (!isAnnex(annex.type) || annex.projectId !== unit.projectId) refuseField('annexUnitIds', 'invalid')
    if (annex.homeId !== unit.id) refuseIfAttached(annex)
  }
  return annexes
}

async function ownOptionLines({ db, actor, now }: Reader, units: Unit[]) {
  const optionIds = units.flatMap((unit) => unit.optionId ?? [])
  if (optionIds.length === 0) return []
  return db
    .selectFrom('options')
    .innerJoin('optionLines', 'optionLines.optionId', 'options.id')
    .select(['options.id', 'options.unitId', 'contactId', 'partnerId'])
    .select(['optionLines.unitId as lotId', 'price', 'vatRate'])
    .where(isAnyOf('options.id', optionIds))
    .where('userId', '=', actor.id)
    .where('status', '=', 'active')
    .where('expiresAt', '>', now)
    .execute()
}
