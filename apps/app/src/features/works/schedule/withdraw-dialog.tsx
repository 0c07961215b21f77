import { type Reach, withdrawReach } from '@crm/domain/payments/schedule-contract'
import { t } from '@lingui/core/macro'
import { useRouteForm } from '../../../data/forms'
import { FormDialog } from '../../../ui/form/form'
import { TextField } from '../../../ui/form/text-field'
import { Notice } from '../../../ui/notice'
import { Text } from '../../../ui/text'

interface WithdrawProps {
  reach: Reach
  summary: string
  onClose: () => void
}

export function WithdrawDialog({ reach, summary, onClose }: WithdrawProps) {
  const form = useRouteForm(withdrawReach, {
    params: { id: reach.id },
    defaultValues: { reason: '' },
    onDone: onClose,
  })
  const label = t`Withdraw the stage`
  return (
    <FormDialog title={label} form={form} submit={{ label, kind: 'danger' }} onClose={onClose}>
      <Text>{summary}</Text>
      {reach.calls > 0 && (
        <Notice
          tone="amber"
          text={t`Its calls become void, and the buyers who got them are told. Payments stay on their statements.`}
        />
      )}
      <TextField control={form.control} name="reason" autoFocus label={t`Reason`} />
    </FormDialog>
  )
}
