import { type Delivery, listDeliveries, type Webhook } from '@crm/domain/integrations/contract'
import { plural, t } from '@lingui/core/macro'
import Send from 'lucide-react-native/icons/send'
import { dayAndTime } from '../../data/dates'
import { useList } from '../../data/queries'
import { Button } from '../../ui/button'
import { Divided } from '../../ui/card'
import { Chip } from '../../ui/chip'
import { Dialog } from '../../ui/dialog'
import { Item } from '../../ui/item'
import { ListState } from '../../ui/list-state'
import { Text } from '../../ui/text'
import { eventLabel } from './labels'

export function DeliveryLog({ webhook: { id, url }, onClose }: { webhook: Webhook; onClose: () => void }) {
  const list = useList(listDeliveries, { params: { id } })
  return (
    <Dialog
      title={t`Delivery log`}
      footer={<Button label={t`Refresh`} onPress={list.retry} />}
      onClose={onClose}
    >
      <Text color="muted" selectable>
        {url}
      </Text>
      {list.items?.length ? (
        <Divided>
          {list.items.map((delivery) => (
            <Item
              key={delivery.id}
              title={`${eventLabel(delivery.event)} · ${dayAndTime(delivery.at)}`}
              detail={outcomeText(delivery)}
              trailing={<DeliveryChip {...delivery} />}
            />
          ))}
          {list.hasMore && <Button kind="quiet" label={t`Show more`} onPress={list.loadMore} />}
        </Divided>
      ) : (
        <ListState list={list} empty={{ icon: Send, title: t`Nothing was sent in the last 30 days.` }} />
      )}
    </Dialog>
  )
}

function outcomeText({ outcome, attempts }: Delivery): string | undefined {
  if (outcome === null) return undefined
  const answer =
    typeof outcome === 'number'
      ? `HTTP ${outcome}`
      : { refused: t`This address is on a private network.`, unreachable: t`No answer` }[outcome]
  return [plural(attempts, { one: '# attempt', other: '# attempts' }), answer].join(' · ')
}

function DeliveryChip({ status, attempts }: Delivery) {
  return {
    queued: <Chip tone="amber" label={attempts > 0 ? t`Retrying` : t`Sending`} />,
    delivered: <Chip tone="green" label={t`Sent`} />,
    failed: <Chip tone="red" label={t`Failed`} />,
  }[status]
}
