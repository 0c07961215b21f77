import { type Session, signIn } from '@crm/domain/accounts/session-contract'
import { t } from '@lingui/core/macro'
import { useRouteForm } from '../../data/forms'
import { isRefusal, Unreachable } from '../../data/transport'
import { credential } from '../../platform/credential'
import { Button } from '../../ui/button'
import { Form } from '../../ui/form/form'
import { TextField } from '../../ui/form/text-field'
import { Notice } from '../../ui/notice'

interface SignInFormProps {
  label: string
  email?: string | null
  /** Set when the organization is already known. */
  orgId?: string
  onSignedIn: (session: Session) => void
}

export function SignInForm({ label, email, orgId, onSignedIn }: SignInFormProps) {
  const form = useRouteForm(signIn, {
    defaultValues: { email: email ?? '', password: '', orgId, browser: credential.inCookie },
    onDone: onSignedIn,
  })
  const { control, error } = form
  const organizations = isRefusal(error, 'choose_organization') && error.problem.organizations
  const failure = error instanceof Unreachable ? t`Sign-in unavailable, retry` : form.failure

  function submitTo(chosenOrgId: string | undefined) {
    form.setValue('orgId', chosenOrgId)
    form.submit()
  }

  return (
    <Form form={{ submit: () => submitTo(orgId), failure: organizations ? null : failure }}>
      <TextField control={control} name="email" kind="username" label={t`E-mail`} />
      <TextField control={control} name="password" kind="password" label={t`Password`} />
      {organizations ? (
        <Notice tone="blue" text={t`Choose the organization to sign in to.`}>
          {organizations.map(({ id, name }) => (
            <Button key={id} label={name} onPress={() => submitTo(id)} />
          ))}
        </Notice>
      ) : (
        <Button kind="primary" label={label} pending={form.pending} onPress={() => submitTo(orgId)} />
      )}
    </Form>
  )
}
