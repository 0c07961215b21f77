import { t } from '@lingui/core/macro'
import Building from 'lucide-react-native/icons/building-2'
import FilePen from 'lucide-react-native/icons/file-pen-line'
import Inbox from 'lucide-react-native/icons/inbox'
import Menu from 'lucide-react-native/icons/menu'
import Users from 'lucide-react-native/icons/users'
import { paths } from '../data/paths'
import { useUnreadCount } from '../features/inbox/use-unread-count'
import { useLanguage } from '../platform/language'
import type { Glyph } from '../ui/icon'

export interface MenuEntry {
  label: string
  icon: Glyph
  href: string
  current: boolean
  badge?: number
}

export function useMenu(currentTab: string | undefined) {
  useLanguage()
  const unread = useUnreadCount()
  const entries = [
    { tab: 'StockTab', label: t`Stock`, icon: Building, href: paths.stock },
    { tab: 'ContactsTab', label: t`Contacts`, icon: Users, href: paths.contacts },
    { tab: 'SalesTab', label: t`Sales`, icon: FilePen, href: paths.sales },
    { tab: 'InboxTab', label: t`Inbox`, icon: Inbox, href: paths.inbox, badge: unread },
    { tab: 'MoreTab', label: t`More`, icon: Menu, href: paths.more },
  ]
  return entries.map((entry) => ({ ...entry, current: entry.tab === currentTab }))
}
