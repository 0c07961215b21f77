import { isTeam } from '@crm/domain/accounts/roles'
import type { Me } from '@crm/domain/accounts/session-contract'
import { useEffect } from 'react'
import { fetchCode } from '../../platform/fetch-code'
import { afterFirstScreen } from '../first-screen'

/** Sends this user's signed handovers, whichever screen is open. */
export function useSendingVisits(user: Me | null): void {
  const senderId = user && isTeam(user) && user.id
  useEffect(() => {
    if (!senderId) return undefined
    const started = afterFirstScreen()
      .then(() => fetchCode(() => import('./queue')))
      .then(({ keepSendingVisits }) => keepSendingVisits())
    return () => void started.then((stop) => stop())
  }, [senderId])
}
