import { listNotifications } from '@crm/domain/inbox/contract'
import { useRead } from '../../data/queries'

const CHECK_EVERY_MS = 30_000

export function useUnreadCount(): number {
  return (
    useRead(listNotifications, { query: { unread: 'true', limit: 1 } }, { every: CHECK_EVERY_MS }).data
      ?.total ?? 0
  )
}
