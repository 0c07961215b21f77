import type { Day } from '@crm/domain/calendar'
import { isSamePerson, nameKey, type Someone } from '@crm/domain/contacts/same-person'
import type { Language } from '@crm/domain/fields'
import { defaultDeedDay } from '@crm/domain/sales/terms'
import type { Reached } from '@crm/domain/sales/timeline'
import type { GridColumn } from '@crm/domain/spreadsheets/columns'
import type { LineErrorCode } from '@crm/domain/spreadsheets/line-errors'
import type { UnitStatus } from '@crm/domain/stock/units'
import type { PastSale } from '../sales/record-past-sales.ts'
import type { Fault } from './plan.ts'
import type { StoredUnit } from './project-stock.ts'
import type { GridLine } from './reading/grid-lines.ts'

export type PlannedSale = Omit<PastSale, 'lots' | 'buyerId'>

/** What a line's status, buyer and dates ask for. */
export type Standing =
  | { fault: Fault }
  | { withheld?: boolean; withheldReason?: string | null; sale?: PlannedSale }

interface Circumstances {
  today: Day
  language: Language
  plannedDeedOn: Day | null
}

const HELD: UnitStatus[] = ['optioned', 'reserved', 'sold', 'delivered']
const RESERVED = { en: 'Reserved', fr: 'Réservé' }
const NO_BUYER = { en: 'the file names no buyer', fr: 'sans acquéreur dans le fichier' }

const fault = (field: GridColumn, code: LineErrorCode) => ({ fault: { field, code } })

export function planStanding(
  line: GridLine,
  price: number,
  stored: StoredUnit | undefined,
  around: Circumstances,
): Standing {
  const hasBuyer = nameKey(line.buyer) !== ''
  const status = line.status ?? (hasBuyer || line.reservedOn ? statusByDates(line, around.today) : undefined)
  if (!status) {
    const onSale = !stored || stored.status === 'available'
    const deeded = statusByDates(line, around.today) !== 'reserved'
    return onSale && (line.seemsTaken || deeded) ? fault('status', 'seems_taken') : {}
  }
  const wasSoldToThem = (live: boolean) =>
    stored?.buyers.some((buyer) => buyer.live === live && isAlike(buyer, line.buyer))

  if (stored && HELD.includes(stored.status)) {
    // A file may lag behind a deal. It may not end one, get ahead of it or give it to someone else.
    const agrees = HELD.includes(status) && HELD.indexOf(status) <= HELD.indexOf(stored.status)
    return agrees && (!hasBuyer || status === 'optioned' || wasSoldToThem(true))
      ? {}
      : fault('status', 'unit_held')
  }
  if (status === 'available') return { withheld: false }
  if (status === 'withheld' || status === 'optioned' || !hasBuyer) {
    if (stored?.withheld) return {}
    const reason =
      HELD.indexOf(status) > 0
        ? `${line.statusText ?? RESERVED[around.language]}, ${NO_BUYER[around.language]}`
        : line.statusText
    return { withheld: true, withheldReason: line.unit.withheldReason ?? reason }
  }
  return wasSoldToThem(false) ? fault('status', 'sale_cancelled') : planSale(line, status, price, around)
}

/** An annex follows its home, so one that is sold cannot be attached to a home that is for sale. */
export function annexStanding(
  { status }: GridLine,
  stored: StoredUnit | undefined,
  home?: { withheld: boolean; taken: boolean },
): Standing {
  return home && !home.taken && !stored?.homeId && status && status !== 'available'
    ? fault('status', 'seems_taken')
    : { withheld: home?.withheld }
}

function statusByDates({ deedOn, deliveredOn }: GridLine, today: Day): UnitStatus {
  if (deliveredOn && deliveredOn <= today) return 'delivered'
  return deedOn && deedOn <= today ? 'sold' : 'reserved'
}

function isAlike(a: Someone, b: Someone): boolean {
  return isSamePerson(a, b) || nameKey(a) === nameKey(b)
}

function planSale(
  line: GridLine,
  status: UnitStatus,
  price: number,
  { today, plannedDeedOn }: Circumstances,
): Standing {
  const columns = (['reservedOn', 'deedOn', 'deliveredOn'] as const).slice(0, HELD.indexOf(status))
  const lastColumn = columns.at(-1) ?? 'reservedOn'
  const lastDay = line[lastColumn] ?? line.statusOn
  if (!lastDay) return fault(lastColumn, 'required')
  if (lastDay > today) return fault(lastColumn, 'date_in_future')
  // An earlier step with no date of its own takes the next one's.
  const [signedOn = lastDay, ...laterDays] = columns.map(
    (_, index) =>
      columns
        .slice(index)
        .map((column) => line[column])
        .find(Boolean) ?? lastDay,
  )
  if (laterDays.some((day, index) => day < (laterDays[index - 1] ?? signedOn)))
    return fault(lastColumn, 'dates_out_of_order')

  const { discount = 0, deposit = 0, loanAmount = null, financing = loanAmount ? 'loan' : 'cash' } = line
  if (discount > price) return fault('discount', 'out_of_range')
  if (deposit > price - discount) return fault('deposit', 'out_of_range')
  if ((loanAmount ?? 0) > price - discount) return fault('loanAmount', 'out_of_range')
  const terms = {
    discount,
    deposit,
    financing,
    loanAmount: financing === 'loan' ? loanAmount : null,
    plannedDeedOn: line.deedOn ?? defaultDeedDay(plannedDeedOn, today),
  }
  const later = laterDays.map((on, index): Reached => ({
    step: index === 0 ? 'notaryDeed' : 'delivered',
    on,
  }))
  return { withheld: false, sale: { terms, signedOn, later } }
}
