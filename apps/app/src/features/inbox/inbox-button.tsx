import { t } from '@lingui/core/macro'
import Bell from 'lucide-react-native/icons/bell'
import { View } from 'react-native'
import { paths } from '../../data/paths'
import { IconButton } from '../../ui/button'
import { Badge } from '../../ui/chip'
import { useUnreadCount } from './use-unread-count'

/** A buyer has no tabs, so this is their way to the Inbox. */
export function InboxButton() {
  const unread = useUnreadCount()
  return (
    <View>
      <IconButton label={t`Inbox`} icon={Bell} href={paths.portalInbox} />
      {unread > 0 && (
        <View style={{ position: 'absolute', top: -2, right: -4, pointerEvents: 'none' }}>
          <Badge count={unread} />
        </View>
      )}
    </View>
  )
}
