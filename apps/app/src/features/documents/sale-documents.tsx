import { listDocuments } from '@crm/domain/documents/contract'
import type { Sale } from '@crm/domain/sales/contract'
import { t } from '@lingui/core/macro'
import { useState } from 'react'
import { useMe } from '../../data/me'
import { useList } from '../../data/queries'
import { Button } from '../../ui/button'
import { Divided } from '../../ui/card'
import { Row, Stack } from '../../ui/layout'
import { Pending } from '../../ui/states'
import { ContractNotice } from './contract-notice'
import { DocumentRow } from './document-row'
import { GenerateDialog } from './generate-dialog'
import { RequestDialog } from './request-dialog'
import { UploadButton } from './upload-button'

export function SaleDocuments({ sale }: { sale: Sale }) {
  const buyer = useMe().role === 'client'
  const list = useList(listDocuments, { params: { id: sale.id } }, { whole: true })
  const [open, setOpen] = useState<'generate' | 'request'>()
  const close = () => setOpen(undefined)
  const [withEarlier, setWithEarlier] = useState(false)
  if (!list.items || list.outdated) return <Pending {...list} rows={1} />

  // A buyer's open requests stand at the top of the portal.
  const all = list.items.filter(({ status }) => !buyer || status !== 'requested')
  const current = all.filter(({ superseded }) => !superseded)
  const canGenerate = sale.actions.includes('generateDocument')
  const contract = current.find(({ kind }) => kind === 'contract')

  return (
    <Stack gap={8}>
      <Divided>
        {(withEarlier ? all : current).map((document) => (
          <DocumentRow key={document.id} sale={sale} document={document} />
        ))}
      </Divided>
      {contract && <ContractNotice sale={sale} contract={contract} />}
      <Row wrap>
        {canGenerate && <Button writes label={t`Generate`} onPress={() => setOpen('generate')} />}
        {sale.actions.includes('requestFile') && (
          <Button writes label={t`Request from buyer`} onPress={() => setOpen('request')} />
        )}
        {sale.actions.includes('uploadDocument') && (
          <UploadButton sale={sale} label={buyer ? t`Send a document` : t`Upload`} />
        )}
        {current.length < all.length && (
          <Button
            kind="quiet"
            label={withEarlier ? t`Hide earlier versions` : t`Show earlier versions`}
            onPress={() => setWithEarlier(!withEarlier)}
          />
        )}
      </Row>
      {open === 'generate' && <GenerateDialog sale={sale} onClose={close} />}
      {open === 'request' && <RequestDialog saleId={sale.id} onClose={close} />}
    </Stack>
  )
}
