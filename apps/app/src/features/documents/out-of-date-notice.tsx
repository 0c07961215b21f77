import { generateDocument, type SaleDocument } from '@crm/domain/documents/contract'
import { writeLetter } from '@crm/domain/follow-up/contract'
import type { Sale } from '@crm/domain/sales/contract'
import { t } from '@lingui/core/macro'
import { useState } from 'react'
import { useWrite } from '../../data/actions'
import { toast } from '../../platform/toast'
import { Button } from '../../ui/button'
import { ConfirmDialog } from '../../ui/dialog'
import { Row } from '../../ui/layout'
import { Notice } from '../../ui/notice'
import { useSigning } from '../signing/use-signing'
import { changesText } from './changes-text'
import { restartWarning } from './labels'
import { useChanges } from './use-changes'

interface Props {
  sale: Sale
  document: SaleDocument
}

/** Says why a PDF should be made again, and offers to. */
export function OutOfDateNotice({ sale, document }: Props) {
  const { changesOf, toAmend } = useChanges(sale.id)
  const { name, kind, purpose, draft } = document
  const changes = changesOf(document.id)
  const again = { sale, document }

  if (draft && sale.missingLegalDetails.length === 0 && sale.actions.includes('replaceContract'))
    return (
      <Notice tone="amber" text={t`This contract is a draft, and the project now lacks nothing.`}>
        <GenerateAgain {...again} label={t`Generate the final contract`} />
      </Notice>
    )
  if (changes.length === 0) return null
  if (purpose === 'amendment' && toAmend.length === 0)
    return (
      <Notice tone="grey" text={t`“${name}” is no longer needed: the sale is back to what was signed.`} />
    )
  return (
    <Notice
      tone="amber"
      title={kind === 'contract' ? t`The contract is out of date` : t`“${name}” is out of date`}
      text={changesText(changes, purpose === 'withdrawalNotice' ? [] : sale.buyers)}
    >
      <GenerateAgain {...again} label={t`Generate it again`} />
    </Notice>
  )
}

function GenerateAgain({ sale, document, label }: Props & { label: string }) {
  const [generate, write] = [useWrite(generateDocument), useWrite(writeLetter)]
  const { open, loaded } = useSigning(sale.id)
  const [asking, setAsking] = useState(false)
  const { templateId } = document
  const purpose = writeLetter.body.shape.purpose.safeParse(document.purpose).data
  const params = { id: sale.id }
  if (!templateId && !purpose) return null

  function done() {
    setAsking(false)
    toast.success(t`Document generated`)
  }
  function run() {
    if (templateId) generate.run({ params, body: { templateId, audience: document.audience } }, done)
    else if (purpose)
      write.run({ params, body: { purpose, contactId: document.contactId ?? undefined } }, done)
  }
  const button = { label, writes: true, pending: generate.pending || write.pending }
  return (
    <Row>
      <Button
        {...button}
        disabled={!loaded}
        onPress={open?.documentId === document.id ? () => setAsking(true) : run}
      />
      {asking && (
        <ConfirmDialog
          title={t`Restart the signing?`}
          text={restartWarning()}
          confirm={{ ...button, label: t`Generate and restart`, onPress: run }}
          onClose={() => setAsking(false)}
        />
      )}
    </Row>
  )
}
