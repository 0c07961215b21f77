import type { Day } from '@crm/domain/calendar'
import type { Deadline } from '@crm/domain/deadlines/contract'
import type { DeadlineKind } from '@crm/domain/deadlines/kinds'
import { t } from '@lingui/core/macro'
import { type ReactNode, useState } from 'react'
import { shortDay } from '../../data/dates'
import { currentFormats } from '../../platform/language'
import { lateness } from '../sales/due'
import { stepLabel } from '../sales/labels'
import { advanceTo, stepBackTo } from '../sales/step-changes'
import { type StepChange, StepDialog } from '../sales/step-dialog'
import { reachedOn } from '../sales/timeline'
import type { FollowedSale, FollowUpDialogProps } from './followed-sale'
import { recordedDayLabels } from './labels'
import { type DayToRecord, RecordDayDialog } from './record-day-dialog'
import type { LineProps } from './subject'

type Draw = (props: FollowUpDialogProps) => ReactNode
export type Lines = ReturnType<typeof useLines>

/** Makes the lines of the Follow-up tab, and holds the dialog that one of them opened. */
export function useLines({ sale, followUp }: FollowedSale, deadlines: readonly Deadline[]) {
  const [open, setOpen] = useState<{ draw: Draw }>()
  const opening = (label: string, draw: Draw) => ({ label, onPress: () => setOpen({ draw }) })
  const cancelled = sale.step === 'cancelled'

  /** The day on which it happened, or else the day on which it is due. */
  function standing(on: Day | null, due?: DeadlineKind): Pick<LineProps, 'value' | 'color'> {
    if (on) return { value: currentFormats().longDay(on) }
    const dueOn = deadlines.find(({ kind }) => kind === due)?.dueOn
    if (!dueOn) return { value: '—', color: 'muted' }
    const day = shortDay(dueOn)
    return lateness(dueOn)
      ? { value: t`Was due ${day}`, color: 'red' }
      : { value: t`Due ${day}`, color: 'muted' }
  }

  function dayLine(record: DayToRecord, due?: DeadlineKind, recordable = !cancelled): LineProps {
    const field = record.or && followUp[record.or] ? record.or : record.field
    const on = followUp[field]
    return {
      label: (!on && record.title) || recordedDayLabels()[field],
      ...standing(on, due),
      action:
        (on !== null || recordable) &&
        opening(on ? t`Edit` : t`Record`, (props) => <RecordDayDialog {...props} {...record} />),
    }
  }

  function stepLine(step: 'loanOffer' | 'notaryDeed', due: DeadlineKind): LineProps {
    const { actions, nextStep, previousStep } = sale
    const moving = (label: string, change: StepChange) =>
      opening(label, (props) => <StepDialog {...props} change={change} />)
    return {
      label: stepLabel(step),
      ...standing(reachedOn(sale, step), due),
      action:
        sale.step === step && previousStep
          ? actions.includes('stepBack') && moving(t`Undo`, stepBackTo(previousStep))
          : nextStep === step && moving(t`Record`, advanceTo(step)),
    }
  }

  const dialog = open?.draw({ sale, followUp, onClose: () => setOpen(undefined) })
  return { sale, followUp, cancelled, opening, standing, dayLine, stepLine, dialog }
}
