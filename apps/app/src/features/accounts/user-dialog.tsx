import { editUser, type User } from '@crm/domain/accounts/user-contract'
import { t } from '@lingui/core/macro'
import { useRouteForm } from '../../data/forms'
import { CheckField } from '../../ui/form/choice-field'
import { FormDialog } from '../../ui/form/form'
import { TextField } from '../../ui/form/text-field'
import { Text } from '../../ui/text'
import { roleLabel } from './labels'
import { ReachFields } from './reach-fields'
import { UserInvitation, UserTools } from './user-access'

export function UserDialog({ user, onClose }: { user: User; onClose: () => void }) {
  const { id, name, active, optionQuota, projectIds, version } = user
  const form = useRouteForm(editUser, {
    params: { id },
    defaultValues: { name, active, optionQuota, projectIds, version },
    fieldOf: { last_admin: 'active' },
    onDone: onClose,
  })
  const { control } = form
  return (
    <FormDialog title={name} form={form} submit={{ label: t`Save` }} onClose={onClose}>
      <Text color="muted">{`${roleLabel(user.role)} · ${user.email}`}</Text>
      {active && !user.joined && <UserInvitation user={user} />}
      <TextField control={control} name="name" kind="name" label={t`Name`} />
      <ReachFields control={control} role={user.role} projects="projectIds" quota="optionQuota" />
      <CheckField
        control={control}
        name="active"
        label={t`Active`}
        hint={t`A deactivated user is signed out at once and cannot sign in.`}
      />
      <UserTools user={user} onHandedOver={onClose} />
    </FormDialog>
  )
}
