import type { Role } from '@crm/domain/accounts/roles'
import { scrub } from '@crm/domain/monitoring/scrub'
import type { Log } from './log.ts'

export interface Monitor {
  /** Logs a fault, and tells Sentry if it is set up. `place` is a route's pattern or a job's name. */
  report: (error: unknown, place: string, role?: Role) => void
  close: () => Promise<void>
}

const FLUSH_MS = 2000

export async function openMonitor(dsn: string | undefined, log: Log): Promise<Monitor> {
  const sentry = dsn === undefined ? undefined : await openSentry(dsn)
  return {
    report(error, place, role) {
      log.error({ err: error, place }, 'a fault occurred')
      sentry?.capture(error, place, role)
    },
    async close() {
      await sentry?.close()
    },
  }
}

// A client of our own, with no integration: the usual ones collect requests, queries and console lines.
async function openSentry(dsn: string) {
  const { defaultStackParser, makeNodeTransport, NodeClient, Scope } = await import('@sentry/node')
  const client = new NodeClient({
    dsn,
    transport: makeNodeTransport,
    stackParser: defaultStackParser,
    integrations: [],
    beforeSend: scrub,
    sendClientReports: false,
  })
  client.init()
  return {
    capture(error: unknown, place: string, role?: Role): void {
      client.captureException(error, {}, new Scope().setTransactionName(place).setTag('role', role))
    },
    close: () => client.close(FLUSH_MS),
  }
}
