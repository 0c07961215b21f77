import type { ContactSummary } from '@crm/domain/contacts/contract'
import { mergeContacts } from '@crm/domain/contacts/merge-contract'
import { t } from '@lingui/core/macro'
import { useState } from 'react'
import { useWrite } from '../../data/actions'
import { errorText } from '../../data/error-text'
import { toast } from '../../platform/toast'
import { Divided } from '../../ui/card'
import { Chip } from '../../ui/chip'
import { ConfirmDialog } from '../../ui/dialog'
import { Item } from '../../ui/item'
import { Notice } from '../../ui/notice'
import { howToReach } from '../contacts/labels'

interface MergeProps {
  kept: ContactSummary
  other: ContactSummary
  onClose: () => void
}

export function MergeDialog({ kept, other, onClose }: MergeProps) {
  const { send, pending } = useWrite(mergeContacts)
  const [failure, setFailure] = useState<string>()
  function merged() {
    toast.success(t`Contacts merged`)
    onClose()
  }
  const merge = () =>
    void send({ params: { id: kept.id }, body: { contactId: other.id } }).then(merged, (error: unknown) =>
      setFailure(errorText(error)),
    )
  return (
    <ConfirmDialog
      title={t`Merge these two contacts?`}
      text={t`The contact that you keep takes the other’s notes, registrations, options and sales, and any details that it lacks. This cannot be undone.`}
      confirm={{ kind: 'danger', writes: true, label: t`Merge`, pending, onPress: merge }}
      onClose={onClose}
    >
      <Divided>
        <Item title={kept.name} detail={howToReach(kept)} trailing={<Chip tone="green" label={t`Kept`} />} />
        <Item
          title={other.name}
          detail={howToReach(other)}
          trailing={<Chip tone="grey" label={t`Merged in`} />}
        />
      </Divided>
      {failure !== undefined && <Notice tone="red" text={failure} />}
    </ConfirmDialog>
  )
}
