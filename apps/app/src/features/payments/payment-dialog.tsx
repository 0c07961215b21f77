import { recordPayment } from '@crm/domain/payments/contract'
import { t } from '@lingui/core/macro'
import { today } from '../../data/dates'
import { useRouteForm } from '../../data/forms'
import { toast } from '../../platform/toast'
import { DayField } from '../../ui/form/day-field'
import { FormDialog } from '../../ui/form/form'
import { NumberField } from '../../ui/form/number-field'
import { TextField } from '../../ui/form/text-field'
import { Text } from '../../ui/text'

interface PaymentDialogProps {
  saleId: string
  /** Whose payment it is, where the screen beneath does not say. */
  about?: string
  /** Offered as the amount. */
  due: number | null
  onClose: () => void
}

export function PaymentDialog({ saleId, about, due, onClose }: PaymentDialogProps) {
  const form = useRouteForm(recordPayment, {
    params: { id: saleId },
    defaultValues: { amount: due || undefined, paidOn: today(), reference: '' },
    fieldOf: { payment_over_balance: 'amount' },
    onDone() {
      toast.success(t`Payment recorded`)
      onClose()
    },
  })
  const { control } = form
  const title = t`Record payment`
  return (
    <FormDialog title={title} form={form} submit={{ label: title }} onClose={onClose}>
      {about !== undefined && <Text color="muted">{about}</Text>}
      <NumberField
        control={control}
        name="amount"
        kind="money"
        label={t`Amount`}
        hint={t`All or part. It is set against the oldest call.`}
        autoFocus
      />
      <DayField control={control} name="paidOn" label={t`Received on`} max={today()} />
      <TextField control={control} name="reference" label={t`Reference (optional)`} />
    </FormDialog>
  )
}
