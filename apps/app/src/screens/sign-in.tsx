import { t } from '@lingui/core/macro'
import { paths } from '../data/paths'
import { session } from '../data/session'
import { enter } from '../features/accounts/enter'
import { SignInForm } from '../features/accounts/sign-in-form'
import { WelcomeFrame } from '../features/accounts/welcome-frame'
import { Personas } from '../features/demo/personas'
import { useLanguage } from '../platform/language'
import { Button } from '../ui/button'
import { Notice } from '../ui/notice'

export default function SignInScreen() {
  useLanguage()
  return (
    <WelcomeFrame title={t`Sign in`} above={session.demo && <Personas />}>
      {session.expired && <Notice tone="amber" text={t`Your session has ended. Sign in again.`} />}
      <SignInForm label={t`Sign in`} onSignedIn={enter} />
      <Button kind="quiet" label={t`I have an invitation code`} href={paths.invitation()} />
    </WelcomeFrame>
  )
}
