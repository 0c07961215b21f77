import { readAllNotifications } from '@crm/domain/inbox/contract'
import { t } from '@lingui/core/macro'
import { useWrite } from '../data/actions'
import { useMe } from '../data/me'
import { paths } from '../data/paths'
import { NotificationList } from '../features/inbox/notification-list'
import { useUnreadCount } from '../features/inbox/use-unread-count'
import { Button } from '../ui/button'
import { Screen } from '../ui/screen'

export default function InboxScreen() {
  const back = useMe().role === 'client' ? { label: t`Your purchase`, href: paths.portal } : undefined
  const readAll = useWrite(readAllNotifications)
  const action = useUnreadCount() > 0 && (
    <Button
      kind="quiet"
      writes
      label={t`Mark all read`}
      pending={readAll.pending}
      onPress={() => readAll.run({ body: {} })}
    />
  )
  return (
    <Screen narrow title={t`Inbox`} back={back} scroll={false} actions={action}>
      <NotificationList />
    </Screen>
  )
}
