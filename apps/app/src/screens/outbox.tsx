import { t } from '@lingui/core/macro'
import { session } from '../data/session'
import { AdminsOnly } from '../features/accounts/admins-only'
import { useBackToMore } from '../features/accounts/use-back-to-more'
import { MailList } from '../features/mail/mail-list'
import { Notice } from '../ui/notice'
import { Screen } from '../ui/screen'

export default function OutboxScreen() {
  return (
    <AdminsOnly>
      <Screen title={t`Outbox`} back={useBackToMore()} scroll={false}>
        {!session.server?.sendsMail && (
          <Notice
            tone="blue"
            text={t`This server sends no mail until its SMTP_URL is set. Copy a message to pass it on yourself.`}
          />
        )}
        <MailList />
      </Screen>
    </AdminsOnly>
  )
}
