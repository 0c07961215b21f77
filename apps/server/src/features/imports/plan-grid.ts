import { contactName } from '@crm/domain/contacts/names'
import { parseOptions } from '@crm/domain/fields'
import { faultsOf } from '@crm/domain/spreadsheets/line-errors'
import { newUnit } from '@crm/domain/stock/unit-contract'
import { isAnnex, lotKey } from '@crm/domain/stock/units'
import { plainWords } from '@crm/domain/typed/words'
import { type Reader, today, type Tx } from '../../access/actor.ts'
import { newId } from '../../platform/database/sql.ts'
import { addContacts } from '../contacts/save-contacts.ts'
import { callSales } from '../payments/call-sales.ts'
import { type PastSale, recordPastSales } from '../sales/record-past-sales.ts'
import { isHeld } from '../stock/holder.ts'
import {
  addUnits,
  saveUnitEdits,
  UNIT_DEFAULTS,
  type UnitEdit,
  type UnitValues,
  valuesOfUnit,
} from '../stock/save-units.ts'
import { Directory, type Entry } from './directory.ts'
import { annexStanding, type PlannedSale, planStanding } from './plan-standing.ts'
import { eachInTurn, type Fault, Plan } from './plan.ts'
import { loadStock, type StoredUnit } from './project-stock.ts'
import { buildingIn } from './reading/find-header.ts'
import type { GridLine } from './reading/grid-lines.ts'
import type { Place, Table } from './reading/read-table.ts'

type PlannedUnit = UnitValues & { id: string }
type Stock = Awaited<ReturnType<typeof loadStock>>

/** A parking is sometimes given away, or sold for a token euro. */
const seemsInThousands = ({ type, price }: PlannedUnit) =>
  isAnnex(type) ? price > 1_00 && price < 100_00 : price < 10_000_00

export async function planGrid(
  reader: Reader,
  table: Table<GridLine>,
  { projectId, repriceHeld, tx }: { projectId: string; repriceHeld?: boolean; tx?: Tx },
) {
  const stock = await loadStock(reader, projectId, tx)
  const buyers = table.lines
    .map(({ values }) => values.buyer)
    .filter((buyer) => Object.keys(buyer).length > 0)
  const directory = await Directory.of(reader, buyers, { lock: tx !== undefined })
  const around = {
    today: today(reader),
    language: reader.actor.org.language,
    plannedDeedOn: stock.project.plannedDeedOn,
  }
  const ofSeveralProjects = new Set(table.lines.flatMap(({ values }) => values.project ?? [])).size > 1

  const plan = new Plan(table)
  const units = new Map<string, PlannedUnit>(stock.units)
  const added: PlannedUnit[] = []
  const edits: UnitEdit[] = []
  const sales: (PlannedSale & { home: PlannedUnit; buyer: Entry })[] = []

  const sold = new Set<PlannedUnit>()
  function isTaken(home: PlannedUnit): boolean {
    const stored = stock.units.get(lotKey(home.lot))
    return home.withheld || sold.has(home) || (stored !== undefined && isHeld(stored, reader.now))
  }

  function planLine(place: Place, line: GridLine): Fault | undefined {
    if (ofSeveralProjects && plainWords(line.project ?? '') !== plainWords(stock.project.name))
      return { field: 'project', code: 'other_project' }
    const before = stock.units.get(lotKey(line.lot))
    const home = line.home ? units.get(lotKey(line.home)) : undefined
    if (line.home && (!home || isAnnex(home.type))) return { field: 'home', code: 'home_unknown' }
    const unit = withLine(before, line, home)
    const fault =
      faultOfValues(unit, before) ?? faultOfEdit(stock, before, unit, { home, repriceHeld, now: reader.now })
    if (fault) return fault

    const standing = unit.homeId
      ? annexStanding(line, before, home && { withheld: home.withheld, taken: isTaken(home) })
      : planStanding(line, unit.price, before, around)
    if ('fault' in standing) return standing.fault
    const { sale, withheld = unit.withheld, withheldReason = unit.withheldReason } = standing
    const known = sale && directory.find(line.buyer)
    if (sale && !known && !line.buyer.email && !line.buyer.phone)
      return { field: 'email', code: 'email_or_phone_required' }

    const after = Object.assign(unit, { withheld, withheldReason })
    const buyer = sale && (known ?? directory.add(line.buyer))
    units.set(lotKey(line.lot), after)
    if (before) edits.push({ before, after })
    else added.push(after)
    if (sale && buyer) sales.push({ ...sale, home: after, buyer })
    if (sale) sold.add(after)
    plan.accept(place, after.lot, before, {
      ...valuesOfUnit(after),
      lot: undefined,
      homeId: undefined,
      withheld: undefined,
      home: after.homeId === before?.homeId ? undefined : home?.lot,
      status:
        sale || withheld === (before?.withheld ?? false) ? undefined : withheld ? 'withheld' : 'available',
      ...(sale && buyer && shownSale(sale, buyer)),
    })
    return undefined
  }

  // Homes first, so that an annex finds its own wherever it stands in the file.
  const lines = table.lines.toSorted(
    (a, b) => Number(Boolean(a.values.home)) - Number(Boolean(b.values.home)),
  )
  await eachInTurn(lines, ({ values, ...place }) => {
    const fault = planLine(place, values)
    if (fault) plan.reject(place, values.lot, fault)
  })

  const annexesOf = Map.groupBy(units.values(), ({ homeId }) => homeId)
  const newBuyers = new Set(sales.flatMap(({ buyer }) => (buyer.stored ? [] : buyer.values)))
  plan.write(added, (writing, slice) => addUnits(writing, projectId, slice))
  plan.write(edits, saveUnitEdits)
  plan.write([...newBuyers], addContacts)
  plan.write(
    sales.map(({ home, buyer, ...sale }): PastSale => ({
      ...sale,
      buyerId: buyer.values.id,
      lots: [home, ...(annexesOf.get(home.id) ?? [])],
    })),
    (writing, slice) => recordPastSales(writing, projectId, slice),
  )
  if (sales.length > 0) plan.steps.push((writing) => callSales(writing, projectId))
  return plan
}

/** A blank cell leaves a unit's value as it is. What a new unit lacks is found by its check. */
function withLine(before: StoredUnit | undefined, { unit }: GridLine, home?: PlannedUnit): PlannedUnit {
  const blank = {
    ...UNIT_DEFAULTS,
    ...(unit.type && isAnnex(unit.type) && { surfaceM2: 0, ...(home && { price: 0 }) }),
  }
  const identity = before ? { id: before.id, lot: before.lot } : { id: newId() }
  return Object.assign(
    before ? valuesOfUnit(before) : blank,
    unit,
    identity,
    // `Bâtiment A` is read as `A`, which is no change.
    before?.building && buildingIn(before.building) === unit.building && { building: before.building },
    home && { homeId: home.id },
  ) as PlannedUnit
}

function faultOfValues(unit: PlannedUnit, before?: StoredUnit): Fault | undefined {
  const [fault] = faultsOf(newUnit.safeParse(unit, parseOptions).error)
  const tooLow = unit.price !== before?.price && seemsInThousands(unit)
  return fault ?? (tooLow ? { field: 'price', code: 'price_too_low' } : undefined)
}

function faultOfEdit(
  { units }: Stock,
  before: StoredUnit | undefined,
  after: PlannedUnit,
  { home, repriceHeld, now }: { home?: PlannedUnit; repriceHeld?: boolean; now: Date },
): Fault | undefined {
  const held = (unit?: StoredUnit) => unit !== undefined && isHeld(unit, now)
  if (home && after.homeId !== before?.homeId && (held(before) || held(units.get(lotKey(home.lot)))))
    return { field: 'home', code: 'unit_held' }
  if (!before) return undefined
  if (after.type !== before.type && before.hasHistory) return { field: 'type', code: 'unit_has_history' }
  // A home may have annexes, which its own form checks.
  if (isAnnex(after.type) && !isAnnex(before.type)) return { field: 'type', code: 'invalid' }
  const repriced = after.price !== before.price || after.vatRate !== before.vatRate
  return repriced && held(before) && !repriceHeld ? { field: 'price', code: 'held_unit_repriced' } : undefined
}

function shownSale({ signedOn, later }: PlannedSale, buyer: Entry) {
  const { step, on } = later.at(-1) ?? { step: 'signed', on: signedOn }
  return { step, statusOn: on, name: contactName(buyer.values) }
}
