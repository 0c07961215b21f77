import { type Contact, deleteContact } from '@crm/domain/contacts/contract'
import { t } from '@lingui/core/macro'
import Pencil from 'lucide-react-native/icons/pencil'
import Trash from 'lucide-react-native/icons/trash-2'
import { useState } from 'react'
import { useWrite } from '../../data/actions'
import { errorText } from '../../data/error-text'
import { toast } from '../../platform/toast'
import { IconButton } from '../../ui/button'
import { ConfirmDialog } from '../../ui/dialog'
import { Row } from '../../ui/layout'
import { ActionMenu } from '../../ui/menu'
import { Notice } from '../../ui/notice'
import { ContactDialog } from './contact-dialog'

interface ActionsProps {
  contact: Contact
  onDeleted: () => void
}

export function ContactActions({ contact, onDeleted }: ActionsProps) {
  const [open, setOpen] = useState<'edit' | 'delete' | null>(null)
  const close = () => setOpen(null)
  return (
    <Row gap={0}>
      {contact.actions.includes('edit') && (
        <IconButton label={t`Edit contact`} icon={Pencil} onPress={() => setOpen('edit')} />
      )}
      <ActionMenu
        actions={[
          contact.actions.includes('delete') && {
            label: t`Delete contact`,
            icon: Trash,
            danger: true,
            onPress: () => setOpen('delete'),
          },
        ]}
      />
      {open === 'edit' && <ContactDialog contact={contact} onSaved={close} onClose={close} />}
      {open === 'delete' && <DeleteDialog contact={contact} onDeleted={onDeleted} onClose={close} />}
    </Row>
  )
}

function DeleteDialog({ contact: { id, name }, onDeleted, onClose }: ActionsProps & { onClose: () => void }) {
  const { send, pending } = useWrite(deleteContact)
  const [failure, setFailure] = useState<string>()
  function deleted() {
    toast.success(t`Contact deleted`)
    onDeleted()
  }
  const remove = () =>
    void send({ params: { id } }).then(deleted, (error: unknown) => setFailure(errorText(error)))
  return (
    <ConfirmDialog
      title={t`Delete ${name}?`}
      text={t`Their notes and registrations go too. This cannot be undone.`}
      confirm={{ kind: 'danger', label: t`Delete`, pending, onPress: remove }}
      onClose={onClose}
    >
      {failure !== undefined && <Notice tone="red" text={failure} />}
    </ConfirmDialog>
  )
}
