import type { Day } from '@crm/domain/calendar'
import type { Sale } from '@crm/domain/sales/contract'
import type { Milestone } from '@crm/domain/sales/steps'
import { t } from '@lingui/core/macro'
import { shortDay } from '../../data/dates'
import { currentFormats } from '../../platform/language'
import type { Stop } from '../../ui/progress-track'
import { lateness } from './due'

/** A sale's milestones, each with the day on which it happened, is due or is planned. */
export function stopsOf(
  sale: Sale,
  label: (step: Milestone, done: boolean) => string,
): (Stop & { step: Milestone })[] {
  const lastDone = sale.timeline.findLastIndex(({ on }) => on !== null)
  return sale.timeline.map(({ step, on }, index) => {
    const stop = { step, label: label(step, on !== null) }
    if (on) return { ...stop, state: 'done', note: shortDay(on) }
    if (index < lastDone) return { ...stop, state: 'later', note: t`Not recorded` }
    if (step !== sale.nextStep)
      return { ...stop, state: 'later', note: sale.nextStep ? plannedFor(sale, step) : undefined }
    const day = shortDay(sale.stepDueOn ?? sale.plannedDeedOn)
    const late = lateness(sale.stepDueOn) !== null
    return {
      ...stop,
      state: 'next',
      late,
      note: late ? t`Was due ${day}` : (plannedFor(sale, step) ?? t`Due ${day}`),
    }
  })
}

function plannedFor(sale: Sale, step: Milestone): string | undefined {
  if (step === 'delivered') return currentFormats().quarter(sale.deliveryQuarter)
  const day = shortDay((sale.nextStep === step && sale.stepDueOn) || sale.plannedDeedOn)
  return step === 'notaryDeed' ? t`Planned ${day}` : undefined
}

export function reachedOn({ timeline }: Sale, step: Milestone): Day | null {
  return timeline.find((stop) => stop.step === step)?.on ?? null
}
