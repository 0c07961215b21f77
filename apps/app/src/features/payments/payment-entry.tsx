import { isTeam } from '@crm/domain/accounts/roles'
import { type Payment, reversePayment } from '@crm/domain/payments/contract'
import { t } from '@lingui/core/macro'
import Undo from 'lucide-react-native/icons/undo-2'
import { useState } from 'react'
import { shortDay } from '../../data/dates'
import { useRouteForm } from '../../data/forms'
import { useMe } from '../../data/me'
import { currentFormats } from '../../platform/language'
import { IconButton } from '../../ui/button'
import { Chip } from '../../ui/chip'
import { FormDialog } from '../../ui/form/form'
import { TextField } from '../../ui/form/text-field'
import { Text } from '../../ui/text'
import { Entry } from './entry'

export function PaymentEntry({ payment }: { payment: Payment }) {
  const reversible = isTeam(useMe()) && payment.amount > 0 && !payment.reversed
  const [reversing, setReversing] = useState(false)
  const amount = currentFormats().money(payment.amount)
  const reverse = t`Reverse the payment of ${amount}`
  return (
    <>
      <Entry
        title={payment.amount > 0 ? t`Payment` : t`Reversal`}
        details={[shortDay(payment.paidOn), payment.reference]}
        amount={payment.amount}
        chip={payment.reversed && <Chip tone="grey" label={t`Reversed`} />}
        action={reversible && <IconButton label={reverse} icon={Undo} onPress={() => setReversing(true)} />}
      />
      {reversing && <ReversalDialog id={payment.id} title={reverse} onClose={() => setReversing(false)} />}
    </>
  )
}

function ReversalDialog({ id, title, onClose }: { id: string; title: string; onClose: () => void }) {
  const form = useRouteForm(reversePayment, {
    params: { id },
    defaultValues: { reason: '' },
    onDone: onClose,
  })
  return (
    <FormDialog title={title} form={form} submit={{ label: t`Reverse`, kind: 'danger' }} onClose={onClose}>
      <Text>{t`It stays on the statement, with an opposite entry.`}</Text>
      <TextField control={form.control} name="reason" label={t`Reason`} autoFocus />
    </FormDialog>
  )
}
