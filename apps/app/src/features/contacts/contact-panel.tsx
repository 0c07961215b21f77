import { getContact } from '@crm/domain/contacts/contract'
import { t } from '@lingui/core/macro'
import { useRead } from '../../data/queries'
import { Panel } from '../../ui/panel'
import { Loaded } from '../../ui/states'
import { StageChip } from '../prospects/stage-chip'
import { ContactActions } from './contact-actions'
import { ContactDetail } from './contact-detail'

export function ContactPanel({ contactId, onClose }: { contactId: string; onClose: () => void }) {
  const read = useRead(getContact, { params: { id: contactId } })
  const actions = read.data && <ContactActions contact={read.data} onDeleted={onClose} />
  return (
    <Panel
      title={read.data?.name ?? t`Contact`}
      status={read.data && <StageChip contactId={contactId} />}
      actions={actions}
      onClose={onClose}
    >
      <Loaded read={read}>{(contact) => <ContactDetail contact={contact} />}</Loaded>
    </Panel>
  )
}
