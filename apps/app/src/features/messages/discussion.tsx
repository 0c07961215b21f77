import { listMessages, type Message } from '@crm/domain/messages/contract'
import type { Sale } from '@crm/domain/sales/contract'
import { t } from '@lingui/core/macro'
import { dayAndTime } from '../../data/dates'
import { useMe } from '../../data/me'
import { useList } from '../../data/queries'
import { Button } from '../../ui/button'
import { Stack } from '../../ui/layout'
import { Pending } from '../../ui/states'
import { Text } from '../../ui/text'
import { radius, useTheme } from '../../ui/theme'
import { audienceLabel } from '../documents/labels'
import { Composer } from './composer'

export function Discussion({ sale }: { sale: Sale }) {
  const list = useList(listMessages, { params: { id: sale.id }, query: { limit: 20 } })
  if (!list.items || list.outdated) return <Pending {...list} rows={1} />
  return (
    <Stack gap={12} style={{ paddingTop: 8 }}>
      {list.hasMore && <Button kind="quiet" label={t`Show earlier messages`} onPress={list.loadMore} />}
      {list.items.length === 0 && <Text color="muted">{t`No messages yet`}</Text>}
      {[...list.items].reverse().map((message) => (
        <Bubble key={message.id} message={message} />
      ))}
      <Composer sale={sale} />
    </Stack>
  )
}

function Bubble({ message: { authorId, authorName, text, audience, at } }: { message: Message }) {
  const me = useMe()
  const { colors } = useTheme()
  const own = authorId === me.id
  const facts = [authorName, dayAndTime(at), me.role !== 'client' && audienceLabel(audience)]
  return (
    <Stack
      gap={2}
      style={{
        maxWidth: '88%',
        alignSelf: own ? 'flex-end' : 'flex-start',
        alignItems: own ? 'flex-end' : 'flex-start',
      }}
    >
      <Stack
        style={{
          maxWidth: '100%',
          paddingVertical: 8,
          paddingHorizontal: 12,
          borderRadius: radius.card,
          backgroundColor: own ? colors.tint : colors.page,
        }}
      >
        <Text selectable>{text}</Text>
      </Stack>
      <Text size="small" color="muted">
        {facts.filter(Boolean).join(' · ')}
      </Text>
    </Stack>
  )
}
