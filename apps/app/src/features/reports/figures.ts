import type { Figure, Results, SalesReport } from '@crm/domain/reports/contract'
import type { figureFilters, ReportedEvent } from '@crm/domain/reports/filters'
import { t } from '@lingui/core/macro'
import type { z } from 'zod'
import { currentFormats } from '../../platform/language'

export type Measure = keyof Figure
export type FigureName = keyof Results
export type FigureFilters = z.input<typeof figureFilters> & { projectId?: string }

export const figureNames: FigureName[] = ['reservations', 'cancellations', 'netReservations', 'deeds']

export const eventsOf: Record<FigureName, ReportedEvent[]> = {
  reservations: ['reservation'],
  cancellations: ['cancellation'],
  netReservations: ['reservation', 'cancellation'],
  deeds: ['deed'],
}

/** The sales behind a figure. Its filters come on top of the report's. */
export interface Behind {
  title: string
  events: readonly ReportedEvent[]
  filters?: FigureFilters
}

export interface SectionProps {
  report: SalesReport
  measure: Measure
  onOpen: (behind: Behind) => void
}

export function figureLabel(name: FigureName): string {
  return {
    reservations: t`Reservations`,
    cancellations: t`Cancellations`,
    netReservations: t`Net reservations`,
    deeds: t`Deeds`,
  }[name]
}

/** A count, or an amount to the nearest euro. */
export function written(value: number, measure: Measure): string {
  const { number, money } = currentFormats()
  return measure === 'count' ? number(value) : money(Math.round(value / 100) * 100)
}

/** `€1.2M` or `€245k`, where there is little room. */
export function abridged(value: number, measure: Measure): string {
  const inThousands = Math.round(Math.abs(value) / 1000_00)
  if (measure === 'count' || inThousands === 0) return written(value, measure)
  const { number } = currentFormats()
  const [thousands, millions] = [number(inThousands), number(Math.round(inThousands / 100) / 10)]
  return (value < 0 ? '-' : '') + (inThousands < 1000 ? t`€${thousands}k` : t`€${millions}M`)
}
