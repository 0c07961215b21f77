import type { Me } from '@crm/domain/accounts/session-contract'
import { LiveUpdates } from '../data/live/channel'
import { keepSendingNotes } from '../data/note-queue'
// Comes along now, since it can no longer be fetched once it is needed.
import '../data/offline/recall'
import { deviceNotifier } from '../features/inbox/device-notifier'
import { systemNotifications } from '../platform/system-notifications'

// Whatever becomes of a system notification, the Inbox has its record.
const shrug = () => {}

/** Starts what runs for a signed-in user, and gives how to stop it. */
export function workFor(user: Me): () => void {
  const stopSendingNotes = keepSendingNotes()
  const live = new LiveUpdates(user, (payload) => void deviceNotifier.deliver(payload).catch(shrug))
  deviceNotifier.registerDevice({ ask: user.pushEnabled && systemNotifications.asksAtSignIn }).catch(shrug)
  return () => {
    stopSendingNotes()
    live.stop()
    systemNotifications.clear().catch(shrug)
  }
}
