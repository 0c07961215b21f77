import { getContact } from '@crm/domain/contacts/contract'
import type { Named } from '@crm/domain/fields'
import { t } from '@lingui/core/macro'
import Pencil from 'lucide-react-native/icons/pencil'
import { useState } from 'react'
import { useRead } from '../../data/queries'
import { IconButton } from '../../ui/button'
import { ContactDialog } from './contact-dialog'

/** Corrects a contact without leaving the form that names it. */
export function EditContactButton({
  contact: { id, name },
  onSaved,
}: {
  contact: Named
  onSaved?: (contact: Named) => void
}) {
  const { data: contact } = useRead(getContact, { params: { id } })
  const [editing, setEditing] = useState(false)
  if (!contact?.actions.includes('edit')) return null

  function saved(edited: Named) {
    setEditing(false)
    onSaved?.(edited)
  }

  return (
    <>
      <IconButton label={t`Edit ${name}`} icon={Pencil} onPress={() => setEditing(true)} />
      {editing && <ContactDialog contact={contact} onSaved={saved} onClose={() => setEditing(false)} />}
    </>
  )
}
