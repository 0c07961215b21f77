import { forgotPassword } from '@crm/domain/accounts/password-contract'
import { t } from '@lingui/core/macro'
import { useState } from 'react'
import { useRouteForm } from '../data/forms'
import { paths } from '../data/paths'
import { session } from '../data/session'
import { WelcomeFrame } from '../features/accounts/welcome-frame'
import { currentLanguage, useLanguage } from '../platform/language'
import { Button } from '../ui/button'
import { Form } from '../ui/form/form'
import { TextField } from '../ui/form/text-field'
import { Notice } from '../ui/notice'

export default function ForgotPasswordScreen() {
  useLanguage()
  const [askedFor, setAskedFor] = useState<string>()
  const form = useRouteForm(forgotPassword, {
    defaultValues: { email: '', language: currentLanguage() },
    onDone: (): void => setAskedFor(form.getValues('email')),
  })
  const sendsMail = session.server?.sendsMail
  return (
    <WelcomeFrame title={t`Forgot your password?`}>
      {!sendsMail && (
        <Notice tone="blue" text={t`This server sends no mail. Ask an admin for a reset link.`} />
      )}
      {askedFor !== undefined && (
        <Notice
          tone="green"
          text={t`If ${askedFor} has an account, a link is on its way. It works once, for two hours.`}
        />
      )}
      {sendsMail && (
        <Form form={form}>
          <TextField control={form.control} name="email" kind="username" label={t`E-mail`} autoFocus />
          <Button kind="primary" label={t`Send me a link`} pending={form.pending} onPress={form.submit} />
        </Form>
      )}
      <Button kind="quiet" label={t`I have a reset code`} href={paths.resetPassword()} />
      <Button kind="quiet" label={t`Back to sign in`} href={paths.signIn} />
    </WelcomeFrame>
  )
}
