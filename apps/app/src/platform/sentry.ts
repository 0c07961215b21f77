import { scrub } from '@crm/domain/monitoring/scrub'
import * as Sentry from '@sentry/react-native'

// Those that catch errors and name their files. The others record taps, addresses and requests.
const KEPT = new Set(['GlobalHandlers', 'ReactNativeErrorHandlers', 'Dedupe', 'RewriteFrames'])

export function startSentry(dsn: string, roleOfUser: () => string | undefined) {
  Sentry.init({
    dsn,
    // A native report is sent without passing through `beforeSend`.
    enableNative: false,
    enableAutoSessionTracking: false,
    sendClientReports: false,
    maxBreadcrumbs: 0,
    integrations: (usual) => usual.filter(({ name }) => KEPT.has(name)),
    beforeSend: (event) => scrub({ ...event, tags: { role: roleOfUser() } }),
  })
  return (error: unknown, place?: string) =>
    Sentry.withScope((scope) => {
      scope.setTransactionName(place)
      Sentry.captureException(error)
    })
}
