import { readInvitation } from '@crm/domain/accounts/session-contract'
import { t } from '@lingui/core/macro'
import { useRead } from '../data/queries'
import { session } from '../data/session'
import { isRefusal } from '../data/transport'
import { AcceptInvitation } from '../features/accounts/accept-invitation'
import { CodeForm } from '../features/accounts/code-form'
import { OpenInAppButton } from '../features/accounts/open-in-app-button'
import { SpentInvitation } from '../features/accounts/spent-invitation'
import { useGoHome } from '../features/accounts/use-go-home'
import { WelcomeFrame } from '../features/accounts/welcome-frame'
import { useLanguage } from '../platform/language'
import { Button } from '../ui/button'
import { Notice } from '../ui/notice'
import { Pending } from '../ui/states'
import type { ScreenProps } from './params'

export default function InvitationScreen({ route, navigation }: ScreenProps<'Invitation'>) {
  useLanguage()
  const code = route.params?.code ?? ''
  const read = useRead(readInvitation, { body: { code } }, { enabled: code !== '' })
  const { data: invitation } = read

  const leave = useGoHome()
  const back = (
    <Button kind="quiet" label={session.user ? t`Back to my account` : t`Back to sign in`} onPress={leave} />
  )

  if (invitation) {
    const { name, orgName } = invitation
    const subtitle = invitation.forBuyer
      ? t`${orgName} invites you to follow your purchase.`
      : t`${orgName} invites you to its sales workspace.`
    return (
      <WelcomeFrame title={t`Welcome, ${name}`} subtitle={subtitle}>
        <AcceptInvitation code={code} invitation={invitation} onLinked={leave} />
        <OpenInAppButton code={code} />
        {session.user && back}
      </WelcomeFrame>
    )
  }

  const refused = isRefusal(read.error, 'code_invalid')
  const saleId = route.params?.saleId
  if (refused && saleId) return <SpentInvitation saleId={saleId} />
  return (
    <WelcomeFrame title={t`Your invitation`}>
      {refused && <Notice tone="red" text={read.failure ?? undefined} />}
      {code === '' || refused ? (
        <CodeForm onValid={(valid) => navigation.setParams({ code: valid })} />
      ) : (
        <Pending {...read} rows={2} />
      )}
      {back}
    </WelcomeFrame>
  )
}
