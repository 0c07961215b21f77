import type { Handover } from '@crm/domain/handover/contract'
import type { FundCall } from '@crm/domain/payments/contract'
import { plural, t } from '@lingui/core/macro'
import { currentFormats } from '../../platform/language'
import { slotLabel } from '../handover/labels'
import { byDay, type Task } from './tasks'

interface WorksFacts {
  calls: FundCall[]
  handover: Handover
  /** Snags that are fixed, and wait for the buyer's word. */
  repairs: number
}

/** What the buyer has to do from the deed on. */
export function worksTasksOf({ calls, handover: { slot, freeSlots }, repairs }: WorksFacts): Task[] {
  const tasks: (Task | false)[] = [
    ...calls.filter(({ due }) => due > 0).map(paymentTask),
    slot !== null && {
      key: 'appointment',
      title: t`Come and get your keys`,
      when: slotLabel(slot),
      text: t`Bring your proof of identity. You go round the home with us and point out any defect.`,
      action: { label: t`See the appointment`, open: 'handover' },
    },
    slot === null &&
      freeSlots.length > 0 && {
        key: 'appointment',
        title: t`Choose when to get your keys`,
        text: t`You can move the appointment later.`,
        action: { label: t`See the times`, open: 'handover' },
      },
    repairs > 0 && {
      key: 'repairs',
      title: plural(repairs, { one: 'Check # repair', other: 'Check # repairs' }),
      text: t`Accept the work, or tell us what is still wrong.`,
      action: { label: t`See the repairs`, open: 'snags' },
    },
  ]
  return tasks.filter((task) => task !== false)
}

export function paymentTask({ id, due, dueOn, stageName }: FundCall): Task {
  const amount = currentFormats().money(due)
  return {
    key: id,
    title: t`Pay ${amount}`,
    ...(dueOn ? byDay(dueOn) : { when: t`Due with the keys` }),
    text: t`The works have reached this stage: ${stageName}.`,
    action: { label: t`See how to pay`, open: 'payments' },
  }
}
