import type { Named } from '@crm/domain/fields'
import { listContactsToErase } from '@crm/domain/privacy/contract'
import { t } from '@lingui/core/macro'
import { useIsFocused } from '@react-navigation/native'
import ShieldCheck from 'lucide-react-native/icons/shield-check'
import { useState } from 'react'
import { paths } from '../../data/paths'
import { useList } from '../../data/queries'
import { Button } from '../../ui/button'
import { Divided } from '../../ui/card'
import { Dialog } from '../../ui/dialog'
import { Item } from '../../ui/item'
import { EmptyState, Pending } from '../../ui/states'
import { Text } from '../../ui/text'
import { howToReach } from '../contacts/labels'
import { AnonymizeDialog } from './anonymize-dialog'

export function ToEraseDialog({ onClose }: { onClose: () => void }) {
  const list = useList(listContactsToErase, {})
  const [chosen, setChosen] = useState<Named>()
  const back = () => setChosen(undefined)
  // It steps aside while one of its contacts is being read.
  if (!useIsFocused()) return null
  return (
    <Dialog title={t`Contacts to erase`} onClose={onClose}>
      <Text color="muted">{t`Prospects silent for three years, and anonymized buyers whose documents need no longer be kept.`}</Text>
      {!list.items && <Pending {...list} rows={2} />}
      {list.items?.length === 0 && <EmptyState icon={ShieldCheck} title={t`Nobody to erase`} />}
      <Divided>
        {list.items?.map(({ id, name, ...contact }) => (
          <Item
            key={id}
            title={name}
            detail={howToReach(contact)}
            href={paths.contact(id)}
            trailing={
              <Button
                writes
                label={t`Anonymize`}
                aria-label={[t`Anonymize`, name].join(', ')}
                onPress={() => setChosen({ id, name })}
              />
            }
          />
        ))}
      </Divided>
      {list.hasMore && <Button kind="quiet" label={t`Show more`} onPress={list.loadMore} />}
      {chosen && <AnonymizeDialog contact={chosen} onDone={back} onClose={back} />}
    </Dialog>
  )
}
