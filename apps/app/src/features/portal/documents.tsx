import type { SaleDocument } from '@crm/domain/documents/contract'
import type { Sale } from '@crm/domain/sales/contract'
import { t } from '@lingui/core/macro'
import { Card, Divided } from '../../ui/card'
import { Row } from '../../ui/layout'
import { Pending } from '../../ui/states'
import { Text } from '../../ui/text'
import { DocumentRow } from '../documents/document-row'
import { UploadButton } from '../documents/upload-button'
import { useDocuments } from '../documents/use-documents'

export function AllDocuments({ sale }: { sale: Sale }) {
  return (
    <Card style={{ paddingTop: 4 }}>
      <Documents sale={sale} keep={() => true} />
    </Card>
  )
}

/** The contract and whatever came last. */
export function MainDocuments({ sale }: { sale: Sale }) {
  return (
    <Card title={t`Your documents`} gap={4}>
      <Documents sale={sale} keep={({ kind }, index) => index === 0 || kind === 'contract'} />
    </Card>
  )
}

function Documents({ sale, keep }: { sale: Sale; keep: (document: SaleDocument, index: number) => boolean }) {
  const { current, ...reading } = useDocuments(sale.id)
  if (!current) return <Pending {...reading} rows={1} />
  const files = current.filter(({ status }) => status !== 'requested').filter(keep)
  return (
    <>
      <Divided>
        {files.length === 0 && (
          <Text color="muted" style={{ paddingVertical: 8 }}>{t`No documents yet`}</Text>
        )}
        {files.map((document) => (
          <DocumentRow key={document.id} sale={sale} document={document} />
        ))}
      </Divided>
      {sale.actions.includes('uploadDocument') && (
        <Row>
          <UploadButton sale={sale} label={t`Send a document`} />
        </Row>
      )}
    </>
  )
}
