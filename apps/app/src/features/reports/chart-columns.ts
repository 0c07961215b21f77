import { sum } from '@crm/domain/money'
import type { SalesReport } from '@crm/domain/reports/contract'
import { currentFormats } from '../../platform/language'
import type { FigureName, Measure } from './figures'
import { slicesOf, type Span } from './periods'

/** One column for each month or year of the span. The report leaves out the months in which nothing happened. */
export function chartColumns({ byMonth }: SalesReport, span: Span, measure: Measure) {
  const { yearly, slices } = slicesOf(span)
  const names = (month: 'short' | 'long') =>
    new Intl.DateTimeFormat(currentFormats().locale, { month, timeZone: 'UTC' })
  const [short, long] = [names('short'), names('long')]
  const columns = slices.map((slice, index) => {
    const [start, year] = [new Date(slice.from), slice.from.slice(0, 4)]
    const months = byMonth.filter(({ month }) => month >= slice.from.slice(0, 7) && month <= slice.to)
    const total = (name: FigureName) => sum(months.map((results) => results[name][measure]))
    return {
      span: slice,
      title: yearly ? year : `${long.format(start)} ${year}`.replace(/^./, (first) => first.toUpperCase()),
      label: yearly ? year : short.format(start),
      /** Said once, where it begins. */
      year: !yearly && (index === 0 || start.getUTCMonth() === 0) ? year : undefined,
      reservations: total('reservations'),
      cancellations: total('cancellations'),
      netReservations: total('netReservations'),
      deeds: total('deeds'),
    }
  })
  return { yearly, columns }
}
