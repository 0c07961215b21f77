import { listNotifications } from '@crm/domain/inbox/contract'
import { useRead } from '../../data/queries'

export function useUnreadCount(): number {
  return useRead(listNotifications, { query: { unread: 'true', limit: 1 } }).data?.total ?? 0
}
