import { listNotifications, type Notification, readNotification } from '@crm/domain/inbox/contract'
import { t } from '@lingui/core/macro'
import Inbox from 'lucide-react-native/icons/inbox'
import { showFailure, useWrite } from '../../data/actions'
import { dayAndTime } from '../../data/dates'
import { useMe } from '../../data/me'
import { useList } from '../../data/queries'
import { session } from '../../data/session'
import { useLanguage } from '../../platform/language'
import { Chip } from '../../ui/chip'
import { Row, Stack } from '../../ui/layout'
import { useFollowLink } from '../../ui/links'
import { List } from '../../ui/list'
import { Text } from '../../ui/text'
import { DemoMailbox } from '../demo/demo-mail'
import { targetOf } from './targets'

export function NotificationList() {
  const { role } = useMe()
  const list = useList(listNotifications, { query: { language: useLanguage() } })
  const markRead = useWrite(readNotification)
  const follow = useFollowLink()

  function open(notification: Notification) {
    const seen = list.items?.filter((other) => !other.read && isSeenWith(notification, other)) ?? []
    Promise.all(seen.map(({ id }) => markRead.send({ params: { id } }))).catch(showFailure)
    follow(targetOf(notification, role))
  }

  return (
    <>
      {session.server?.demo && <DemoMailbox />}
      <List
        list={list}
        empty={{
          icon: Inbox,
          title: t`Nothing new`,
          text:
            role === 'client'
              ? t`Steps, documents and messages of your purchase appear here.`
              : t`Options, reservations and steps on your projects appear here.`,
        }}
        href={(notification) => targetOf(notification, role)}
        onSelect={open}
        row={({ text, at, read }) => (
          <Row style={{ paddingVertical: 10 }}>
            <Stack grow>
              <Text strong={!read}>{text}</Text>
              <Text size="small" color="muted">
                {dayAndTime(at)}
              </Text>
            </Stack>
            {!read && <Chip tone="green" label={t`New`} />}
          </Row>
        )}
      />
    </>
  )
}

/** Opening a discussion shows all of its messages. */
function isSeenWith(opened: Notification, other: Notification): boolean {
  return opened.type === 'message'
    ? other.type === 'message' && other.targetId === opened.targetId
    : other.id === opened.id
}
