import { contactFields } from '@crm/domain/contacts/contract'
import { addVat } from '@crm/domain/money'
import type { GridColumn } from '@crm/domain/spreadsheets/columns'
import { gridHeadings } from '@crm/domain/spreadsheets/headings'
import { unitFields } from '@crm/domain/stock/unit-contract'
import { lotKey } from '@crm/domain/stock/units'
import { parseDecimal, parseFloor } from '@crm/domain/typed/numbers'
import { parseFinancing } from '@crm/domain/typed/people'
import { parseCompassPoint, parseUnitStatus, parseUnitType } from '@crm/domain/typed/stock'
import { readPerson } from './contact-lines.ts'
import type { TableKind } from './read-table.ts'
import type { RowReader } from './row-reader.ts'

const unitCells = unitFields.omit({ homeId: true, withheld: true }).partial()

export type GridLine = ReturnType<typeof readLine>

const TOTAL = /^((sous|sub|grand)[\s-]?)?(total|totaux)\b|^(moyenne|average)\b/i
const INCLUDED = /^(inclus|included)/i

export function gridTable(): TableKind<GridColumn, GridLine> {
  const linesOfLots = new Map<string, number>()
  return {
    headings: gridHeadings,
    keys: ['lot'],
    isAside({ lot, type }, filled) {
      const isRemark = filled.length === 1 && (!lot || /\S\s+\S/.test(String(lot)))
      const isBareTotal = !lot && !type && filled.every((text) => /^\d/.test(text))
      return isRemark || isBareTotal || filled.slice(0, 2).some((text) => TOTAL.test(text))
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
  const vatRate = row.parsed('vatRate', parseVatRate)
  const orientation = row.text('orientation')
  const unit = row.checked(unitCells, {
    lot,
    building: row.text('building') ?? row.place.building,
    type: row.parsed('type', parseUnitType),
    floor: row.parsed('floor', parseFloor),
    surfaceM2: row.decimal('surfaceM2'),
    outdoorM2: row.decimal('outdoorM2'),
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
