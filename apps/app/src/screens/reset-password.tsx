import { resetPassword } from '@crm/domain/accounts/password-contract'
import { t } from '@lingui/core/macro'
import { useRouteForm } from '../data/forms'
import { paths } from '../data/paths'
import { session } from '../data/session'
import { enter } from '../features/accounts/enter'
import { useGoHome } from '../features/accounts/use-go-home'
import { WelcomeFrame } from '../features/accounts/welcome-frame'
import { credential } from '../platform/credential'
import { useLanguage } from '../platform/language'
import { toast } from '../platform/toast'
import { Button } from '../ui/button'
import { Form } from '../ui/form/form'
import { TextField } from '../ui/form/text-field'
import { Notice } from '../ui/notice'
import type { ScreenProps } from './params'

export default function ResetPasswordScreen({ route }: ScreenProps<'ResetPassword'>) {
  useLanguage()
  const code = route.params?.code ?? ''
  const name = session.user?.name
  const goHome = useGoHome()
  const form = useRouteForm(resetPassword, {
    defaultValues: { code, password: '', browser: credential.inCookie },
    fieldOf: { code_invalid: 'code' },
    onDone(opened) {
      if (opened.user.id === session.user?.id) goHome()
      toast.success(t`Password changed`)
      enter(opened)
    },
  })
  const asksForCode = code === '' || form.watch('code') !== code || form.formState.errors.code !== undefined
  return (
    <WelcomeFrame title={t`Choose a new password`}>
      {name !== undefined && (
        <Notice
          tone="amber"
          title={t`You are signed in as ${name}.`}
          text={t`Going on with another account signs you out here.`}
        />
      )}
      <Form form={form}>
        {asksForCode && <TextField control={form.control} name="code" kind="code" label={t`Reset code`} />}
        <TextField
          control={form.control}
          name="password"
          kind="newPassword"
          label={t`New password`}
          hint={t`At least 8 characters. Your other devices will be signed out.`}
        />
        <Button kind="primary" label={t`Save and sign in`} pending={form.pending} onPress={form.submit} />
      </Form>
      {form.formState.errors.code && !session.user && (
        <Button label={t`Ask for a new link`} href={paths.forgotPassword} />
      )}
      <Button
        kind="quiet"
        label={session.user ? t`Back to my account` : t`Back to sign in`}
        onPress={goHome}
      />
    </WelcomeFrame>
  )
}
