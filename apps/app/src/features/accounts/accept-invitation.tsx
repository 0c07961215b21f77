import {
  acceptInvitation,
  linkInvitation,
  type readInvitation,
  type Session,
} from '@crm/domain/accounts/session-contract'
import type { Output } from '@crm/domain/route'
import { t } from '@lingui/core/macro'
import { useState } from 'react'
import { showFailure, useWrite } from '../../data/actions'
import { useRouteForm } from '../../data/forms'
import { session } from '../../data/session'
import { send } from '../../data/transport'
import { credential } from '../../platform/credential'
import { Button } from '../../ui/button'
import { Form } from '../../ui/form/form'
import { TextField } from '../../ui/form/text-field'
import { Notice } from '../../ui/notice'
import { enter } from './enter'
import { SignInForm } from './sign-in-form'

interface InvitationProps {
  code: string
  invitation: Output<typeof readInvitation>
}

export function AcceptInvitation({ code, invitation, onLinked }: InvitationProps & { onLinked: () => void }) {
  const { user } = session
  const [warned, setWarned] = useState(false)
  const [hasAccount, setHasAccount] = useState(invitation.emailInUse)
  const link = useWrite(linkInvitation)

  if (user && !warned) {
    const { name } = user
    const canLink = invitation.forBuyer && user.role === 'client' && user.orgId === invitation.orgId
    return (
      <>
        <Notice
          tone="amber"
          title={t`You are signed in as ${name}.`}
          text={t`Going on with another account signs you out here.`}
        />
        {canLink && (
          <Button
            kind="primary"
            label={t`Add this purchase to my account`}
            pending={link.pending}
            onPress={() => link.run({ body: { code } }, onLinked)}
          />
        )}
        <Button label={t`Go on with another account`} onPress={() => setWarned(true)} />
      </>
    )
  }

  function linkThenEnter(opened: Session) {
    send(linkInvitation, { body: { code } }, { token: opened.token }).then(
      () => (opened.user.id === user?.id ? onLinked() : enter(opened)),
      showFailure,
    )
  }

  return (
    <>
      {hasAccount ? (
        <SignInForm
          label={t`Sign in and add this purchase`}
          email={invitation.email}
          orgId={invitation.orgId}
          onSignedIn={linkThenEnter}
        />
      ) : (
        <NewAccountForm code={code} invitation={invitation} />
      )}
      {invitation.forBuyer && (
        <Button
          kind="quiet"
          label={hasAccount ? t`Create an account with another e-mail` : t`I already have an account`}
          onPress={() => setHasAccount(!hasAccount)}
        />
      )}
    </>
  )
}

function NewAccountForm({ code, invitation: { email, emailInUse, forBuyer } }: InvitationProps) {
  const form = useRouteForm(acceptInvitation, {
    defaultValues: { code, email: emailInUse ? '' : email, password: '', browser: credential.inCookie },
    fieldOf: { email_in_use: 'email', invitation_needs_sign_in: 'email' },
    onDone: enter,
  })
  return (
    <Form form={form}>
      <TextField control={form.control} name="email" kind="username" label={t`E-mail`} readOnly={!forBuyer} />
      <TextField
        control={form.control}
        name="password"
        kind="newPassword"
        label={t`Choose a password`}
        hint={t`At least 8 characters.`}
      />
      <Button kind="primary" label={t`Create my account`} pending={form.pending} onPress={form.submit} />
    </Form>
  )
}
