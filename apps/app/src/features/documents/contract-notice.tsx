import { generateDocument, getContractChanges, type SaleDocument } from '@crm/domain/documents/contract'
import type { Sale } from '@crm/domain/sales/contract'
import { t } from '@lingui/core/macro'
import { useWrite } from '../../data/actions'
import { mergeFieldLabel } from '../../data/merge-field-text'
import { useRead } from '../../data/queries'
import { Button } from '../../ui/button'
import { Row } from '../../ui/layout'
import { Notice } from '../../ui/notice'

const CHANGES_SHOWN = 5

/** Until signature, says why the contract should be made again, and offers to. */
export function ContractNotice({
  sale,
  contract: { draft, templateId },
}: {
  sale: Sale
  contract: SaleDocument
}) {
  const replaceable = sale.actions.includes('replaceContract')
  const params = { id: sale.id }
  const changes = useRead(getContractChanges, { params }, { enabled: replaceable }).data?.changes ?? []
  const generate = useWrite(generateDocument)
  const canFinalize = draft && sale.missingLegalDetails.length === 0
  if (!replaceable || (!canFinalize && changes.length === 0)) return null

  const lines = changes
    .slice(0, CHANGES_SHOWN)
    .map(({ field, from, to }) => `${mergeFieldLabel(field)} · ${from ?? '—'} → ${to ?? '—'}`)
  const words = canFinalize
    ? { text: t`This contract is a draft, and the project now lacks nothing.` }
    : { title: t`The contract is out of date`, text: lines.join('\n') }
  return (
    <Notice tone="amber" {...words}>
      {templateId !== null && (
        <Row>
          <Button
            writes
            label={canFinalize ? t`Generate the final contract` : t`Generate it again`}
            pending={generate.pending}
            onPress={() => generate.run({ params, body: { templateId } })}
          />
        </Row>
      )}
    </Notice>
  )
}
