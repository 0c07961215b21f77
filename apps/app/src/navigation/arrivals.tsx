import type { Me } from '@crm/domain/accounts/session-contract'
import { readAllNotifications } from '@crm/domain/inbox/contract'
import { notificationPayload } from '@crm/domain/inbox/events'
import { useEffect, useEffectEvent } from 'react'
import { useWrite } from '../data/actions'
import { targetOf } from '../features/inbox/targets'
import { systemNotifications } from '../platform/system-notifications'
import { useFollowLink } from '../ui/links'
import { takeInterruptedPlace } from './last-place'

/** Takes a user who has just come in to where their session ended, or to the notification that they tapped. */
export function Arrivals({ user }: { user: Me }) {
  const follow = useFollowLink()
  const markRead = useWrite(readAllNotifications)

  const openTapped = useEffectEvent((data: unknown) => {
    const payload = notificationPayload.safeParse(data).data
    if (!payload) return
    follow(targetOf(payload, user.role))
    markRead.run({ body: { targetId: payload.targetId } })
  })
  const goBack = useEffectEvent(() => {
    const address = takeInterruptedPlace(user.id)
    if (address) follow(address)
  })

  useEffect(() => {
    let stopListening: (() => void) | undefined
    // The navigator takes on this user's screens just after this effect.
    const timer = setTimeout(() => {
      goBack()
      stopListening = systemNotifications.onTap((data) => openTapped(data))
    })
    return () => {
      clearTimeout(timer)
      stopListening?.()
    }
  }, [])
  return null
}
