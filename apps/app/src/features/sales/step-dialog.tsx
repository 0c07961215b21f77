import { day } from '@crm/domain/fields'
import { changeStep, type Sale } from '@crm/domain/sales/contract'
import { type CancelReason, cancelReasons, type SaleStep } from '@crm/domain/sales/steps'
import { t } from '@lingui/core/macro'
import { type ReactNode, useState } from 'react'
import { today } from '../../data/dates'
import { useRouteForm } from '../../data/forms'
import { toast } from '../../platform/toast'
import { DayField } from '../../ui/form/day-field'
import { SelectField } from '../../ui/form/select-field'
import { TextField } from '../../ui/form/text-field'
import { Notice } from '../../ui/notice'
import { Text } from '../../ui/text'
import { RefundNotice } from '../follow-up/refund-notice'
import { ConfirmingDialog } from './confirming-dialog'
import { cancelReasonLabel, stepLabel } from './labels'

export interface StepChange {
  to: SaleStep
  /** Names the action, in the title and on the button. */
  title: string
  effect?: string
  done: string
  /** Approving and stepping back happen now; the other steps may have happened earlier. */
  dated?: boolean
  /** Who will read the reason and the comment of a cancellation. */
  readers?: string
  reason?: CancelReason
}

export function StepDialog({
  sale,
  change,
  onClose,
  children,
}: {
  sale: Sale
  change: StepChange
  onClose: () => void
  children?: ReactNode
}) {
  const { to, title, effect, done, dated, readers } = change
  const cancels = to === 'cancelled'
  const form = useRouteForm(changeStep, {
    params: { id: sale.id },
    defaultValues: {
      to,
      version: sale.version,
      on: dated ? today() : null,
      reason: change.reason,
      note: '',
      confirm: false,
    },
    // The route takes no date for today, which an emptied field must not mean.
    schema: dated ? changeStep.body.extend({ on: day }) : undefined,
    fieldOf: { step_date_out_of_range: 'on' },
    onDone() {
      toast.success(done)
      onClose()
    },
  })
  const { control } = form
  // From another step, the same request could undo what a colleague has recorded.
  const [openedAt] = useState(sale.step)
  const overtaken = sale.step !== openedAt && !form.pending
  const step = stepLabel(sale.step)

  return (
    <ConfirmingDialog
      sale={sale}
      title={title}
      form={overtaken ? { ...form, submit: onClose, failure: null } : form}
      submit={
        overtaken
          ? { label: t`Back to the sale`, disabled: false }
          : { label: title, kind: cancels ? 'danger' : 'primary' }
      }
      onClose={onClose}
    >
      {overtaken && <Notice tone="amber" text={t`This sale has just moved to “${step}”.`} />}
      {children}
      {effect !== undefined && <Text>{effect}</Text>}
      {cancels && (
        <SelectField
          control={control}
          name="reason"
          label={t`Reason`}
          choices={cancelReasons
            .filter((reason) => reason !== 'loanRefused' || sale.financing === 'loan')
            .map((value) => ({ value, label: cancelReasonLabel(value) }))}
        />
      )}
      {dated && <DayField control={control} name="on" label={t`Date`} min={sale.stepOn} max={today()} />}
      {cancels && (
        <RefundNotice sale={sale} reason={form.watch('reason')} on={dated ? form.watch('on') : today()} />
      )}
      {cancels && (
        <TextField
          control={control}
          name="note"
          kind="paragraph"
          label={t`Comment (optional)`}
          hint={readers}
        />
      )}
    </ConfirmingDialog>
  )
}
