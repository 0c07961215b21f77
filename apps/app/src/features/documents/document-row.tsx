import { getDocumentFile, type SaleDocument } from '@crm/domain/documents/contract'
import type { Sale } from '@crm/domain/sales/contract'
import { t } from '@lingui/core/macro'
import Download from 'lucide-react-native/icons/download'
import FileClock from 'lucide-react-native/icons/file-clock'
import FileText from 'lucide-react-native/icons/file-text'
import Paperclip from 'lucide-react-native/icons/paperclip'
import { useState } from 'react'
import { useFile } from '../../data/actions'
import { dayOfMoment, shortDay } from '../../data/dates'
import { useMe } from '../../data/me'
import { Button, IconButton } from '../../ui/button'
import { Chip } from '../../ui/chip'
import { Icon } from '../../ui/icon'
import { Item } from '../../ui/item'
import { Row } from '../../ui/layout'
import { lateness } from '../sales/due'
import { useSigning } from '../signing/use-signing'
import { audienceLabel } from './labels'
import { OpenRequestDialog } from './open-request-dialog'
import { ReviewDialog } from './review-dialog'
import { useChanges } from './use-changes'

export function DocumentRow({ sale, document }: { sale: Sale; document: SaleDocument }) {
  return document.status === 'requested' ? (
    <RequestRow sale={sale} request={document} />
  ) : (
    <FileRow document={document} />
  )
}

function RequestRow({ sale, request }: { sale: Sale; request: SaleDocument }) {
  const [open, setOpen] = useState(false)
  const { name, dueOn, mailFailed } = request
  const day = dueOn ? shortDay(dueOn) : ''
  const trouble = mailFailed ? t`E-mail failed` : lateness(dueOn)
  return (
    <>
      <Item
        title={name}
        detail={t`Requested from the buyers · due ${day}`}
        leading={<Icon glyph={FileClock} color="muted" size={20} />}
        trailing={trouble ? <Chip tone="red" label={trouble} /> : <Chip tone="amber" label={t`Requested`} />}
        onPress={() => setOpen(true)}
      />
      {open && <OpenRequestDialog sale={sale} request={request} onClose={() => setOpen(false)} />}
    </>
  )
}

function FileRow({ document }: { document: SaleDocument }) {
  const { role } = useMe()
  const file = useFile(getDocumentFile)
  const [reviewing, setReviewing] = useState(false)
  const { id, name, version, kind, superseded, refusalReason, signedOn } = document
  const day = shortDay(signedOn ?? dayOfMoment(document.fileAt ?? document.createdAt))
  const input = { params: { id } }
  const facts = [
    kind !== 'upload' && role !== 'client' && (version > 1 || superseded) ? t`Version ${version}` : '',
    signedOn ? t`Signed by all on ${day}` : day,
    refusalReason ?? (role === 'client' ? '' : audienceLabel(document.audience)),
  ]
  return (
    <>
      <Item
        title={name}
        detail={facts.filter(Boolean).join(' · ')}
        leading={<Icon glyph={kind === 'upload' ? Paperclip : FileText} color="muted" size={20} />}
        onPress={() => file.open(input)}
        trailing={
          <Row gap={2}>
            {document.actions.includes('review') ? (
              <Button writes label={t`Review`} onPress={() => setReviewing(true)} />
            ) : (
              <FileChip document={document} />
            )}
            <IconButton label={t`Download ${name}`} icon={Download} onPress={() => file.save(input)} />
          </Row>
        }
      />
      {reviewing && <ReviewDialog document={document} onClose={() => setReviewing(false)} />}
    </>
  )
}

function FileChip({
  document: { id, saleId, superseded, refusalReason, signedOn, draft, dueOn, accepted },
}: {
  document: SaleDocument
}) {
  const { changesOf } = useChanges(saleId)
  const { open } = useSigning(saleId)
  if (refusalReason !== null)
    return <Chip tone="red" label={t({ message: 'Refused', context: 'document' })} />
  if (superseded) return <Chip tone="grey" label={t`Replaced`} />
  if (signedOn) return <Chip tone="green" label={t({ message: 'Signed', context: 'document' })} />
  if (changesOf(id).length > 0) return <Chip tone="amber" label={t`Out of date`} />
  if (open?.documentId === id) return <Chip tone="blue" label={t`Being signed`} />
  if (draft) return <Chip tone="amber" label={t({ message: 'Draft', context: 'contract' })} />
  if (accepted) return <Chip tone="green" label={t`Accepted`} />
  return dueOn === null ? null : <Chip tone="blue" label={t`Being checked`} />
}
