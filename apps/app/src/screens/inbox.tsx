import { readAllNotifications } from '@crm/domain/inbox/contract'
import { t } from '@lingui/core/macro'
import { useWrite } from '../data/actions'
import { NotificationList } from '../features/inbox/notification-list'
import { useUnreadCount } from '../features/inbox/use-unread-count'
import { Button } from '../ui/button'
import { Screen } from '../ui/screen'

export default function InboxScreen() {
  const readAll = useWrite(readAllNotifications)
  const action = useUnreadCount() > 0 && (
    <Button kind="quiet" label={t`Mark all read`} pending={readAll.pending} onPress={() => readAll.run({})} />
  )
  return (
    <Screen narrow title={t`Inbox`} scroll={false} actions={action}>
      <NotificationList />
    </Screen>
  )
}
