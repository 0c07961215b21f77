import { type Contact, deleteContact } from '@crm/domain/contacts/contract'
import { exportPersonalData } from '@crm/domain/privacy/contract'
import { t } from '@lingui/core/macro'
import Download from 'lucide-react-native/icons/download'
import Eraser from 'lucide-react-native/icons/eraser'
import Pencil from 'lucide-react-native/icons/pencil'
import Trash from 'lucide-react-native/icons/trash-2'
import UserX from 'lucide-react-native/icons/user-x'
import { useState } from 'react'
import { useFile, useWrite } from '../../data/actions'
import { errorText } from '../../data/error-text'
import { useMe } from '../../data/me'
import { useOffline } from '../../platform/connectivity'
import { toast } from '../../platform/toast'
import { IconButton } from '../../ui/button'
import { ConfirmDialog } from '../../ui/dialog'
import { Row } from '../../ui/layout'
import { ActionMenu } from '../../ui/menu'
import { Notice } from '../../ui/notice'
import { AnonymizeDialog } from '../privacy/anonymize-dialog'
import { LostDialog } from '../prospects/lost'
import { useProspect } from '../prospects/use-prospect'
import { ContactDialog } from './contact-dialog'

interface ActionsProps {
  contact: Contact
  onDeleted: () => void
}

export function ContactActions({ contact, onDeleted }: ActionsProps) {
  const [open, setOpen] = useState<'edit' | 'lose' | 'anonymize' | 'delete' | null>(null)
  const close = () => setOpen(null)
  const online = !useOffline()
  const admin = useMe().role === 'admin'
  const stage = useProspect(contact.id).data?.stage
  const personalData = useFile(exportPersonalData)
  return (
    <Row gap={0}>
      {contact.actions.includes('edit') && (
        <IconButton label={t`Edit contact`} icon={Pencil} onPress={() => setOpen('edit')} />
      )}
      <ActionMenu
        pending={personalData.pending}
        actions={[
          online &&
            contact.actions.includes('edit') &&
            (stage === 'new' || stage === 'inTouch') && {
              label: t`Mark as lost`,
              icon: UserX,
              onPress: () => setOpen('lose'),
            },
          online &&
            admin && {
              label: t`Export personal data`,
              icon: Download,
              onPress: () => personalData.save({ params: { id: contact.id } }),
            },
          online &&
            admin && { label: t`Anonymize`, icon: Eraser, danger: true, onPress: () => setOpen('anonymize') },
          contact.actions.includes('delete') && {
            label: t`Delete contact`,
            icon: Trash,
            danger: true,
            onPress: () => setOpen('delete'),
          },
        ]}
      />
      {open === 'edit' && <ContactDialog contact={contact} onSaved={close} onClose={close} />}
      {open === 'lose' && <LostDialog contactId={contact.id} onClose={close} />}
      {open === 'anonymize' && <AnonymizeDialog contact={contact} onDone={onDeleted} onClose={close} />}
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
