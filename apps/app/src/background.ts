import { watchConnection } from './data/connection'
import { LiveUpdates } from './data/live/channel'
import { startMonitoring } from './data/monitoring'
import { keepSendingNotes } from './data/note-queue'
import { wipeSnapshotsOfLeavers } from './data/offline/snapshots'
import { session, whileSignedIn } from './data/session'
import { deviceNotifier } from './features/inbox/device-notifier'
import { keepAppOnDevice } from './platform/offline-shell'
import { systemNotifications } from './platform/system-notifications'

// Whatever becomes of a system notification, the Inbox has its record.
const shrug = () => {}

/** Starts all that runs behind the screens, and gives how to stop it. */
export function startBackgroundWork(): () => void {
  void session.start().then(keepAppOnDevice)
  const stops = [
    watchConnection(),
    startMonitoring(),
    wipeSnapshotsOfLeavers(),
    whileSignedIn(keepSendingNotes),
    whileSignedIn((user) => {
      const live = new LiveUpdates(user, (payload) => void deviceNotifier.deliver(payload).catch(shrug))
      deviceNotifier
        .registerDevice({ ask: user.pushEnabled && systemNotifications.asksAtSignIn })
        .catch(shrug)
      return () => {
        live.stop()
        systemNotifications.clear().catch(shrug)
      }
    }),
  ]
  return () => stops.forEach((stop) => stop())
}
