import { t } from '@lingui/core/macro'
import { useEffect, useEffectEvent } from 'react'
import { paths } from '../../data/paths'
import { session } from '../../data/session'
import { Button } from '../../ui/button'
import { useFollowLink } from '../../ui/links'
import { useGoHome } from './use-go-home'
import { WelcomeFrame } from './welcome-frame'

/** A mail about a purchase holds its buyer's invitation, and is often opened after they have used it. */
export function SpentInvitation({ saleId }: { saleId: string }) {
  const follow = useFollowLink()
  const goHome = useGoHome()
  const isBuyer = session.user?.role === 'client'
  const openPurchase = useEffectEvent(() => follow(paths.purchase(saleId)))
  useEffect(() => {
    if (isBuyer) openPurchase()
  }, [isBuyer])
  return (
    <WelcomeFrame
      title={t`Sign in to open your purchase`}
      subtitle={t`No account yet? Ask your contact for a new invitation.`}
    >
      <Button kind="primary" label={session.user ? t`Back to my account` : t`Sign in`} onPress={goHome} />
    </WelcomeFrame>
  )
}
