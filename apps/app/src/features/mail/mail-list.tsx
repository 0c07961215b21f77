import { listOutbox, type Mail } from '@crm/domain/mail/contract'
import { t } from '@lingui/core/macro'
import Send from 'lucide-react-native/icons/send'
import { useState } from 'react'
import { dayAndTime } from '../../data/dates'
import { useList } from '../../data/queries'
import { Chip } from '../../ui/chip'
import { Item } from '../../ui/item'
import { List } from '../../ui/list'
import { SearchBox } from '../../ui/search-box'
import { MailDialog } from './mail-dialog'

export function MailList() {
  const [q, setQ] = useState('')
  const [openId, setOpenId] = useState<string>()
  const list = useList(listOutbox, { query: { q } })
  const open = list.items?.find(({ id }) => id === openId)
  return (
    <>
      <SearchBox label={t`Recipient`} value={q} onChange={setQ} width={280} />
      <List
        list={list}
        empty={{
          icon: Send,
          title: t`No mail yet`,
          text: t`Invitations and requests for documents appear here.`,
        }}
        onClearFilters={q !== '' && (() => setQ(''))}
        onSelect={({ id }) => setOpenId(id)}
        row={(mail) => (
          <Item
            title={mail.recipient}
            detail={`${mail.subject} · ${dayAndTime(mail.createdAt)}`}
            trailing={<MailChip mail={mail} />}
          />
        )}
        columns={[
          { title: t`Recipient`, flex: 3, strong: true, cell: ({ recipient }) => recipient },
          { title: t`Subject`, flex: 5, cell: ({ subject }) => subject },
          { title: t`Date`, flex: 2, cell: ({ createdAt }) => dayAndTime(createdAt) },
          { title: t`Status`, flex: 1.5, cell: (mail) => <MailChip mail={mail} /> },
        ]}
      />
      {open && <MailDialog mail={open} onClose={() => setOpenId(undefined)} />}
    </>
  )
}

function MailChip({ mail: { status, attempts } }: { mail: Mail }) {
  return {
    queued: <Chip tone="amber" label={attempts > 0 ? t`Retrying` : t`Sending`} />,
    sent: <Chip tone="green" label={t`Sent`} />,
    failed: <Chip tone="red" label={t`Failed`} />,
    kept: <Chip tone="grey" label={t`Not sent`} />,
  }[status]
}
