import { changePassword } from '@crm/domain/accounts/password-contract'
import { t } from '@lingui/core/macro'
import { useRouteForm } from '../../data/forms'
import { toast } from '../../platform/toast'
import { FormDialog } from '../../ui/form/form'
import { TextField } from '../../ui/form/text-field'

export function ChangePasswordDialog({ onClose }: { onClose: () => void }) {
  const form = useRouteForm(changePassword, {
    defaultValues: { currentPassword: '', password: '' },
    fieldOf: { password_wrong: 'currentPassword' },
    onDone() {
      toast.success(t`Password changed`)
      onClose()
    },
  })
  const { control } = form
  return (
    <FormDialog
      title={t`Change password`}
      form={form}
      submit={{ label: t`Change password` }}
      onClose={onClose}
    >
      <TextField
        control={control}
        name="currentPassword"
        kind="password"
        label={t`Current password`}
        autoFocus
      />
      <TextField
        control={control}
        name="password"
        kind="newPassword"
        label={t`New password`}
        hint={t`At least 8 characters. Your other devices will be signed out.`}
      />
    </FormDialog>
  )
}
