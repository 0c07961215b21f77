import { t } from '@lingui/core/macro'
import Plus from 'lucide-react-native/icons/plus'
import { useRef, useState } from 'react'
import { ContactDialog } from '../features/contacts/contact-dialog'
import { type ContactFilters, ContactList } from '../features/contacts/contact-list'
import { ContactNotices } from '../features/contacts/contact-notices'
import { ContactPanel } from '../features/contacts/contact-panel'
import { ContactListActions } from '../features/contacts/list-actions'
import { Button } from '../ui/button'
import { Screen } from '../ui/screen'
import { useTheme } from '../ui/theme'
import type { ScreenProps } from './params'

export default function ContactsScreen({ route, navigation }: ScreenProps<'Contacts'>) {
  const { wide } = useTheme()
  const [adding, setAdding] = useState(false)
  const filters = useRef<ContactFilters>(null)
  const selectedId = wide ? route.params?.selected : undefined
  const select = (selected?: string) => navigation.setParams({ selected })

  function show({ id }: { id: string }) {
    setAdding(false)
    if (wide) select(id)
    else navigation.navigate('Contact', { contactId: id })
  }

  return (
    <Screen
      title={t`Contacts`}
      scroll={false}
      actions={<ContactListActions roomy={wide && !selectedId} filters={() => filters.current ?? {}} />}
      buttons={
        <Button
          kind="primary"
          writes
          grow
          icon={Plus}
          label={t`Add contact`}
          onPress={() => setAdding(true)}
        />
      }
      aside={selectedId && <ContactPanel key={selectedId} contactId={selectedId} onClose={() => select()} />}
    >
      <ContactNotices />
      <ContactList
        filtersRef={filters}
        selectedId={selectedId}
        onSelect={show}
        onAdd={() => setAdding(true)}
      />
      {adding && <ContactDialog onSaved={show} onClose={() => setAdding(false)} />}
    </Screen>
  )
}
