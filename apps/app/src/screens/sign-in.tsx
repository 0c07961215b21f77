import { t } from '@lingui/core/macro'
import { observer } from 'mobx-react-lite'
import { paths } from '../data/paths'
import { session } from '../data/session'
import { enter } from '../features/accounts/enter'
import { SignInForm } from '../features/accounts/sign-in-form'
import { WelcomeFrame } from '../features/accounts/welcome-frame'
import { Personas } from '../features/demo/personas'
import { useLanguage } from '../platform/language'
import { chooseServer, serverAddress } from '../platform/server-address'
import { Button } from '../ui/button'
import { Notice } from '../ui/notice'

export default observer(function SignInScreen() {
  useLanguage()
  const host = serverAddress().replace('https://', '')
  return (
    <WelcomeFrame title={t`Sign in`} above={session.server?.demo && <Personas />}>
      {session.status === 'unreachable' && (
        <Notice tone="red" text={t`Sign-in unavailable, retry`}>
          <Button label={t`Try again`} onPress={() => void session.start()} />
        </Notice>
      )}
      {session.expired && <Notice tone="amber" text={t`Your session has ended. Sign in again.`} />}
      <SignInForm label={t`Sign in`} onSignedIn={enter} />
      <Button kind="quiet" label={t`Forgot your password?`} href={paths.forgotPassword} />
      <Button kind="quiet" label={t`I have an invitation code`} href={paths.invitation()} />
      {chooseServer && <Button kind="quiet" label={t`Server: ${host}`} href={paths.connect} />}
    </WelcomeFrame>
  )
})
