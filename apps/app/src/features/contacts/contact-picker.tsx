import { listContacts } from '@crm/domain/contacts/contract'
import type { Named } from '@crm/domain/fields'
import { t } from '@lingui/core/macro'
import UserPlus from 'lucide-react-native/icons/user-plus'
import { useState } from 'react'
import { useList } from '../../data/queries'
import { Avatar } from '../../ui/avatar'
import { Button } from '../../ui/button'
import { Divided } from '../../ui/card'
import { Item } from '../../ui/item'
import { Stack } from '../../ui/layout'
import { SearchBox } from '../../ui/search-box'
import { Pending } from '../../ui/states'
import { Text } from '../../ui/text'
import { useTheme } from '../../ui/theme'
import { ContactDialog } from './contact-dialog'
import { howToReach } from './labels'

const SHOWN = 5

/** Offers the latest contacts at once, finds the others, and creates one in place. */
export function ContactPicker({
  onPick,
  exclude = [],
}: {
  onPick: (contact: Named) => void
  exclude?: string[]
}) {
  const { wide } = useTheme()
  const [typed, setTyped] = useState('')
  const [creating, setCreating] = useState(false)
  const q = typed.trim()
  const list = useList(listContacts, {
    query: { q, sort: 'createdAt', order: 'desc', limit: SHOWN + exclude.length },
  })
  const offered = list.items?.filter(({ id }) => !exclude.includes(id)).slice(0, SHOWN)
  const pick = ({ id, name }: Named) => onPick({ id, name })

  function pickOnlyMatch() {
    if (offered?.length === 1 && offered[0] && !list.outdated) pick(offered[0])
  }

  return (
    <Stack gap={8}>
      <SearchBox
        label={t`Name, e-mail or phone`}
        value={typed}
        onChange={setTyped}
        autoFocus={wide}
        onSubmitEditing={pickOnlyMatch}
      />
      {!offered && <Pending {...list} rows={2} />}
      {offered?.length === 0 && q !== '' && <Text color="muted">{t`No match`}</Text>}
      <Divided>
        {offered?.map((contact) => (
          <Item
            key={contact.id}
            title={contact.name}
            detail={howToReach(contact)}
            leading={<Avatar name={contact.name} />}
            onPress={() => pick(contact)}
          />
        ))}
      </Divided>
      <Button icon={UserPlus} label={t`New contact`} onPress={() => setCreating(true)} />
      {creating && <ContactDialog typedName={q} onSaved={pick} onClose={() => setCreating(false)} />}
    </Stack>
  )
}

export function ChosenContact({ contact: { name }, onChange }: { contact: Named; onChange?: () => void }) {
  return (
    <Item
      title={name}
      leading={<Avatar name={name} />}
      trailing={onChange && <Button kind="quiet" label={t`Change`} onPress={onChange} />}
    />
  )
}
