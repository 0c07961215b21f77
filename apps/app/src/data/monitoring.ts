import { when } from 'mobx'
import { afterFirstScreen } from './first-screen'
import { session } from './session'

type Report = (error: unknown, place?: string) => void

let sentry: Promise<Report | undefined> | undefined
const reportedPlaces = new Set<string>()

/** Sentry's code is fetched only when the server names a DSN. */
export function startMonitoring(): () => void {
  return when(
    () => Boolean(session.server?.sentryDsn),
    () => {
      sentry = afterFirstScreen()
        .then(() => import('../platform/sentry'))
        .then(
          ({ startSentry }) => startSentry(session.server?.sentryDsn ?? '', () => session.user?.role),
          () => undefined,
        )
    },
  )
}

/** `place` is a route's pattern, never an address. It is reported once, since every live update asks it again. */
export function reportError(error: unknown, place?: string): void {
  if (place && reportedPlaces.has(place)) return
  if (place && sentry) reportedPlaces.add(place)
  void sentry?.then((report) => report?.(error, place))
}
