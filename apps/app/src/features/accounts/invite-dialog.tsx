import { SELLERS } from '@crm/domain/accounts/roles'
import { inviteUser, type User } from '@crm/domain/accounts/user-contract'
import { t } from '@lingui/core/macro'
import { useState } from 'react'
import { useRouteForm } from '../../data/forms'
import { session } from '../../data/session'
import { Button } from '../../ui/button'
import { Dialog } from '../../ui/dialog'
import { ChoiceField } from '../../ui/form/choice-field'
import { FormDialog } from '../../ui/form/form'
import { TextField } from '../../ui/form/text-field'
import { Text } from '../../ui/text'
import { roleLabel } from './labels'
import { InvitationCode } from './one-time-code'
import { ReachFields } from './reach-fields'

export function InviteDialog({ onClose }: { onClose: () => void }) {
  const [invited, setInvited] = useState<User | null>(null)
  const form = useRouteForm(inviteUser, {
    defaultValues: { name: '', email: '', role: 'staff', projectIds: null, optionQuota: null },
    fieldOf: { email_in_use: 'email' },
    onDone: setInvited,
  })
  const { control } = form

  if (invited?.invitationCode) {
    const { name } = invited
    return (
      <Dialog
        title={t`Invitation ready`}
        onClose={onClose}
        footer={<Button label={t`Done`} onPress={onClose} />}
      >
        <Text>
          {session.server?.sendsMail
            ? t`It is on its way to ${name} by e-mail. It works once, for 14 days.`
            : t`Send ${name} the link or the code. It works once, for 14 days.`}
        </Text>
        <InvitationCode code={invited.invitationCode} />
      </Dialog>
    )
  }
  return (
    <FormDialog
      title={t`Invite a user`}
      form={form}
      submit={{ label: t`Create invitation` }}
      onClose={onClose}
    >
      <TextField control={control} name="name" kind="name" label={t`Name`} autoFocus />
      <TextField control={control} name="email" kind="email" label={t`E-mail`} />
      <ChoiceField
        control={control}
        name="role"
        label={t`Role`}
        choices={SELLERS.map((value) => ({ value, label: roleLabel(value) }))}
      />
      <ReachFields control={control} role={form.watch('role')} projects="projectIds" quota="optionQuota" />
    </FormDialog>
  )
}
