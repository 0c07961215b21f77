import type { Me } from '@crm/domain/accounts/session-contract'
import { watchConnection } from '../data/connection'
import { afterFirstScreen } from '../data/first-screen'
import { startMonitoring } from '../data/monitoring'
import { wipeSnapshotsOfLeavers } from '../data/offline/snapshots'
import { session, whileSignedIn } from '../data/session'
import { fetchCode } from '../platform/fetch-code'
import { keepAppOnDevice } from '../platform/offline-shell'

/** Starts all that runs behind the screens, and gives how to stop it. */
export function startBackgroundWork(): () => void {
  void session.start().then(afterFirstScreen).then(keepAppOnDevice)
  const stops = [watchConnection(), startMonitoring(), wipeSnapshotsOfLeavers(), whileSignedIn(startUserWork)]
  return () => stops.forEach((stop) => stop())
}

function startUserWork(user: Me): () => void {
  let left = false
  let stop: (() => void) | undefined
  void afterFirstScreen().then(async () => {
    const { workFor } = await fetchCode(() => import('./user-work'))
    if (!left) stop = workFor(user)
  })
  return () => {
    left = true
    stop?.()
  }
}
