import { type Role, TEAM } from '@crm/domain/accounts/roles'
import { t } from '@lingui/core/macro'
import type { ReactNode } from 'react'
import { type DayToRecord, RecordDayDialog } from '../follow-up/record-day-dialog'
import { advanceTo } from '../sales/step-changes'
import { StepDialog } from '../sales/step-dialog'
import { SigningDialog } from '../signing/signing-dialog'
import { withFollowUp, withSale } from './loaded-dialog'
import type { TaskDialogProps } from './task'

export type TaskAction = ReturnType<typeof action>

export function action(
  label: string,
  dialog: (props: TaskDialogProps) => ReactNode,
  roles: readonly Role[] = TEAM,
) {
  return { label, dialog, roles }
}

export function recordDay(record: DayToRecord, label = t`Record`) {
  return action(
    label,
    withFollowUp((props) => <RecordDayDialog {...props} {...record} />),
  )
}

export function recordStep(step: Parameters<typeof advanceTo>[0]) {
  return action(
    t`Record`,
    withSale((props) => <StepDialog {...props} change={advanceTo(step)} />),
  )
}

export function signing(label: string, roles?: readonly Role[]) {
  return action(
    label,
    ({ task, onClose }) => <SigningDialog saleId={task.targetId} onClose={onClose} />,
    roles,
  )
}
