import type { Named } from '@crm/domain/fields'
import { recordWithdrawal } from '@crm/domain/follow-up/contract'
import { t } from '@lingui/core/macro'
import { today } from '../../data/dates'
import { useRouteForm } from '../../data/forms'
import { toast } from '../../platform/toast'
import { DayField } from '../../ui/form/day-field'
import { Text } from '../../ui/text'
import { ConfirmingDialog } from '../sales/confirming-dialog'
import type { FollowUpDialogProps } from './followed-sale'
import { RefundNotice } from './refund-notice'

export function WithdrawalDialog({
  sale,
  buyer: { id, name },
  onClose,
}: FollowUpDialogProps & { buyer: Named }) {
  const form = useRouteForm(recordWithdrawal, {
    params: { id: sale.id },
    defaultValues: {
      contactId: id,
      sentOn: today(),
      confirm: false,
    },
    onDone() {
      toast.success(t`Sale cancelled`)
      onClose()
    },
  })
  return (
    <ConfirmingDialog
      sale={sale}
      title={t`${name} has withdrawn`}
      form={form}
      submit={{ label: t`Record and cancel the sale`, kind: 'danger' }}
      onClose={onClose}
    >
      <Text>{t`One buyer’s withdrawal ends the sale for all, and frees the unit. This cannot be undone.`}</Text>
      <DayField control={form.control} name="sentOn" label={t`Sent by the buyer on`} max={today()} />
      <RefundNotice sale={sale} reason="withdrawal" on={form.watch('sentOn')} />
    </ConfirmingDialog>
  )
}
