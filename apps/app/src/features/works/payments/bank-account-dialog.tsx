import { setBankAccount } from '@crm/domain/payments/bank-contract'
import { plural, t } from '@lingui/core/macro'
import { useRouteForm } from '../../../data/forms'
import { FormDialog } from '../../../ui/form/form'
import { TextField } from '../../../ui/form/text-field'
import { Notice } from '../../../ui/notice'

export interface BankAccountDialogProps {
  projectId: string
  holder: string
  /** How many sales' buyers a change alerts. */
  alerted: number
  onClose: () => void
}

export function BankAccountDialog({ projectId, holder, alerted: count, onClose }: BankAccountDialogProps) {
  const form = useRouteForm(setBankAccount, {
    params: { id: projectId },
    defaultValues: { iban: '', holder, password: '' },
    fieldOf: { password_wrong: 'password' },
    onDone: onClose,
  })
  const { control } = form
  const alerts =
    count === 0
      ? t`Every admin will be alerted.`
      : plural(count, {
          one: 'Every admin will be alerted, and so will the buyers of the # sale not yet paid in full.',
          other: 'Every admin will be alerted, and so will the buyers of the # sales not yet paid in full.',
        })
  return (
    <FormDialog title={t`Bank account`} form={form} submit={{ label: t`Save` }} onClose={onClose}>
      <TextField
        control={control}
        name="iban"
        kind="code"
        autoFocus
        label="IBAN"
        hint={t`Buyers see it in their portal only, never in an e-mail or a letter.`}
      />
      <TextField control={control} name="holder" kind="name" label={t`Account holder`} />
      <TextField control={control} name="password" kind="password" label={t`Your password`} />
      <Notice tone="amber" text={alerts} />
    </FormDialog>
  )
}
