import { t } from '@lingui/core/macro'
import { WelcomeFrame } from '../features/accounts/welcome-frame'
import { SetUpForm } from '../features/organization/set-up-form'
import { useLanguage } from '../platform/language'
import type { ScreenProps } from './params'

export default function SetUpScreen({ route }: ScreenProps<'SetUp'>) {
  useLanguage()
  return (
    <WelcomeFrame title={t`Set up your workspace`} subtitle={t`You will be its first admin.`}>
      <SetUpForm code={route.params?.code} />
    </WelcomeFrame>
  )
}
