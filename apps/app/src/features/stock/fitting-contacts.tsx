import { listFittingContacts } from '@crm/domain/prospects/contract'
import { t } from '@lingui/core/macro'
import { paths } from '../../data/paths'
import { useList } from '../../data/queries'
import { useOffline } from '../../platform/connectivity'
import { Avatar } from '../../ui/avatar'
import { Button } from '../../ui/button'
import { Divided } from '../../ui/card'
import { Item } from '../../ui/item'
import { Stack } from '../../ui/layout'
import { Text } from '../../ui/text'
import { howToReach } from '../contacts/labels'

const AT_A_TIME = 4

/** Read once the unit is on screen, and drawn only if someone fits. */
export function FittingContacts({ unitId }: { unitId: string }) {
  const offline = useOffline()
  const { items, hasMore, loadMore } = useList(
    listFittingContacts,
    { params: { id: unitId }, query: { limit: AT_A_TIME } },
    { enabled: !offline },
  )
  if (offline || !items?.length) return null
  return (
    <Stack>
      <Text heading={3}>{t`Your contacts who fit`}</Text>
      <Divided>
        {items.map((contact) => (
          <Item
            key={contact.id}
            title={contact.name}
            detail={howToReach(contact)}
            leading={<Avatar name={contact.name} />}
            href={paths.contact(contact.id)}
          />
        ))}
        {hasMore && <Button kind="quiet" label={t`Show more`} onPress={loadMore} />}
      </Divided>
    </Stack>
  )
}
