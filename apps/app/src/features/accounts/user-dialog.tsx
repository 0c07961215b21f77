import { editUser, renewInvitation, type User } from '@crm/domain/accounts/user-contract'
import { t } from '@lingui/core/macro'
import { useWrite } from '../../data/actions'
import { useRouteForm } from '../../data/forms'
import { Button } from '../../ui/button'
import { CheckField } from '../../ui/form/choice-field'
import { Field } from '../../ui/form/field'
import { FormDialog } from '../../ui/form/form'
import { TextField } from '../../ui/form/text-field'
import { Text } from '../../ui/text'
import { InvitationCode } from './invitation-code'
import { roleLabel } from './labels'
import { ReachFields } from './reach-fields'

export function UserDialog({ user, onClose }: { user: User; onClose: () => void }) {
  const { id, name, active, optionQuota, projectIds, version } = user
  const form = useRouteForm(editUser, {
    params: { id },
    defaultValues: { name, active, optionQuota, projectIds, version },
    fieldOf: { last_admin: 'active' },
    onDone: onClose,
  })
  const renew = useWrite(renewInvitation)
  const { control } = form

  return (
    <FormDialog title={name} form={form} submit={{ label: t`Save` }} onClose={onClose}>
      <Text color="muted">{`${roleLabel(user.role)} · ${user.email}`}</Text>
      {active && !user.joined && (
        <Field label={t`Invitation`}>
          {user.invitationCode !== null && <InvitationCode code={user.invitationCode} />}
          <Button
            kind="quiet"
            label={t`Make a new code`}
            pending={renew.pending}
            onPress={() => renew.run({ params: { id } })}
          />
        </Field>
      )}
      <TextField control={control} name="name" kind="name" label={t`Name`} />
      <ReachFields control={control} role={user.role} projects="projectIds" quota="optionQuota" />
      <CheckField
        control={control}
        name="active"
        label={t`Active`}
        hint={t`A deactivated user is signed out at once and cannot sign in.`}
      />
    </FormDialog>
  )
}
