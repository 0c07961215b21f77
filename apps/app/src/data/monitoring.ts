import { when } from 'mobx'
import { afterFirstScreen } from './first-screen'
import { session } from './session'

type Report = (error: unknown, place?: string) => void

let sentry: Promise<Report | undefined> | undefined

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

/** `place` is a route's pattern, never an address. */
export function reportError(error: unknown, place?: string): void {
  void sentry?.then((report) => report?.(error, place))
}
