import type { Subject } from '@crm/domain/live/channel'
import type { Query } from '@tanstack/react-query'
import { cache } from '../cache'

const DEALS = [
  '/sales',
  '/deadlines',
  '/options',
  '/registrations',
  '/discount-requests',
  '/units/',
  '/search',
  '/snags',
  '/stages',
  '/waiting-list',
  '/reports',
  '/commissions',
  '/contacts/:id/',
  '/projects/:id/presales',
]

/** The routes that show each subject, by the start of their path. */
const ROUTES: Record<Subject, string[]> = {
  stock: ['/projects', '/units', '/me/quota', ...DEALS],
  contacts: ['/contacts', ...DEALS],
  sales: [
    '/me/quota',
    '/projects/:id/news',
    '/projects/:id/payment',
    '/projects/:id/handover-slots',
    ...DEALS,
  ],
  inbox: ['/notifications'],
  settings: ['/users', '/templates', '/outbox', '/projects/:id/team', '/integrations', '/webhooks'],
  audit: ['/audit'],
  access: ['/'],
}

const PAUSE_MS = 300
const waiting = new Set<Subject>()
let refreshing = false

/** Reads again what is on screen about these subjects. A burst of events makes a few reads, not one each. */
export function refresh(...subjects: Subject[]): void {
  for (const subject of subjects) waiting.add(subject)
  if (refreshing) return
  refreshing = true
  void refreshWaiting().finally(() => (refreshing = false))
}

async function refreshWaiting(): Promise<void> {
  while (waiting.size > 0) {
    const starts = [...waiting].flatMap((subject) => ROUTES[subject])
    waiting.clear()
    const predicate = ({ queryKey: [path] }: Query) => starts.some((start) => String(path).startsWith(start))
    // A read under way may predate the event. It is awaited, since on a slow network cancelling could starve it.
    await cache.refetchQueries({ predicate, fetchStatus: 'fetching' }, { cancelRefetch: false })
    await cache.invalidateQueries({ predicate }, { cancelRefetch: false })
    await new Promise((resolve) => setTimeout(resolve, PAUSE_MS))
  }
}
