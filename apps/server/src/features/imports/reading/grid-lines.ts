import { contactFields } from '@crm/domain/contacts/contract'
import { addVat } from '@crm/domain/money'
import { type GridColumn, SUMMED_COLUMN } from '@crm/domain/spreadsheets/columns'
import { gridHeadings } from '@crm/domain/spreadsheets/headings'
import { unitFields } from '@crm/domain/stock/unit-contract'
import { isAnnex, lotKey } from '@crm/domain/stock/units'
import { parseDecimal, parseFloor } from '@crm/domain/typed/numbers'
import { parseFinancing } from '@crm/domain/typed/people'
import { parseCompassPoint, parseUnitStatus, parseUnitType } from '@crm/domain/typed/stock'
import { readPerson } from './contact-lines.ts'
import { buildingIn } from './find-header.ts'
import { reviewGridColumns } from './grid-columns.ts'
import type { TableKind } from './read-table.ts'
import type { RowReader } from './row-reader.ts'
import { seemsTaken } from './seems-taken.ts'

const unitCells = unitFields.omit({ homeId: true, withheld: true }).partial()

export type GridLine = ReturnType<typeof readLine>

const TOTAL = /^((sous|sub|grand)[\s-]?)?(total|totaux)\b|^(moyenne|average)\b/i
const SECTION = /\S\s+\S|^\D{3,}$|^R\+\d+$/
const RATE_IN_HEADING = /(?:ttc|tva|vat)\W*(\d\d?(?:[.,]\d)?)\s?(?:%|$)/i
const INCLUDED = /^(inclus|included)/i

export function gridTable(): TableKind<GridColumn, GridLine> {
  const linesOfLots = new Map<string, number>()
  return {
    headings: gridHeadings,
    review: reviewGridColumns,
    keys: ['lot'],
    // One price across a home and its parking is not the price of each.
    unshared: [
      'lot',
      'surfaceM2',
      'outdoorM2',
      'price',
      'priceBeforeVat',
      'discount',
      'deposit',
      'loanAmount',
    ],
    isAside({ lot, type }, filled) {
      const isRemark = filled.length === 1 && (!lot || SECTION.test(String(lot)))
      const isBareTotal = !lot && !type && filled.every((text) => /^\d/.test(text))
      const labels = [String(lot ?? ''), ...filled.slice(0, 2)]
      return isRemark || isBareTotal || labels.some((text) => TOTAL.test(text))
    },
    read(row) {
      const line = readLine(row)
      const key = lotKey(row.text('lot') ?? '')
      const earlier = linesOfLots.get(key)
      if (earlier) row.fail('lot', 'repeated', earlier)
      else linesOfLots.set(key, row.place.line)
      return line
    },
  }
}

function readLine(row: RowReader<GridColumn>) {
  const lot = row.code('lot') ?? row.fail('lot', 'required') ?? ''
  const vatRate = row.parsed('vatRate', parseVatRate) ?? rateInHeading(row)
  const building = row.text('building')
  const orientation = row.text('orientation')
  const unit = row.checked(unitCells, {
    lot,
    building: building ? (buildingIn(building) ?? building) : row.place.building,
    type: readType(row),
    floor: row.parsed('floor', parseFloor),
    surfaceM2: row.decimal('surfaceM2'),
    outdoorM2: row.total(SUMMED_COLUMN),
    orientation: orientation && (parseCompassPoint(orientation) ?? orientation),
    price: readPrice(row, vatRate),
    vatRate,
    withheldReason: row.text('withheldReason'),
  })
  return {
    lot,
    unit,
    home: row.code('home'),
    project: row.text('project'),
    status: row.parsed('status', parseUnitStatus),
    statusText: row.text('status'),
    seemsTaken: seemsTaken(row),
    buyer: row.checked(contactFields, readPerson(row)),
    statusOn: row.day('statusOn'),
    reservedOn: row.day('reservedOn'),
    deedOn: row.day('deedOn'),
    deliveredOn: row.day('deliveredOn'),
    discount: row.money('discount'),
    deposit: row.money('deposit'),
    financing: row.parsed('financing', parseFinancing),
    loanAmount: row.money('loanAmount'),
  }
}

/** A `Maison` of typology `T4` is a house. */
function readType(row: RowReader<GridColumn>) {
  const nature = parseUnitType(row.text('nature') ?? '') ?? undefined
  return nature && (nature === 'house' || isAnnex(nature))
    ? nature
    : (row.parsed('type', parseUnitType) ?? nature)
}

function rateInHeading(row: RowReader<GridColumn>): number | undefined {
  const rate = row.text('price') && RATE_IN_HEADING.exec(row.heading('price'))?.[1]
  return rate ? (parseDecimal(rate) ?? undefined) : undefined
}

function readPrice(row: RowReader<GridColumn>, vatRate: number | undefined): number | undefined {
  const typed = row.text('price')
  if (typed) return INCLUDED.test(typed) ? 0 : row.money('price')
  const beforeVat = row.money('priceBeforeVat')
  if (beforeVat === undefined) return undefined
  return vatRate === undefined ? row.fail('priceBeforeVat', 'vat_rate_missing') : addVat(beforeVat, vatRate)
}

/** A cell that shows 5.5% holds 0.055. */
function parseVatRate(typed: string): number | null {
  return /^0[.,]\d+$/.test(typed)
    ? parseDecimal((Number(typed.replace(',', '.')) * 100).toFixed(2))
    : parseDecimal(typed)
}
