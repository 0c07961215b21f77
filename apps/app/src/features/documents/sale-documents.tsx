import type { Sale } from '@crm/domain/sales/contract'
import { t } from '@lingui/core/macro'
import { useState } from 'react'
import { Button } from '../../ui/button'
import { Divided } from '../../ui/card'
import { Row, Stack } from '../../ui/layout'
import { Pending } from '../../ui/states'
import { Text } from '../../ui/text'
import { AmendmentNotice } from './amendment-notice'
import { DocumentRow } from './document-row'
import { GenerateDialog } from './generate-dialog'
import { OutOfDateNotice } from './out-of-date-notice'
import { RequestDialog } from './request-dialog'
import { UploadButton } from './upload-button'
import { useDocuments } from './use-documents'

export function SaleDocuments({ sale }: { sale: Sale }) {
  const { all, current, ...reading } = useDocuments(sale.id)
  const [open, setOpen] = useState<'generate' | 'request'>()
  const close = () => setOpen(undefined)
  const [withEarlier, setWithEarlier] = useState(false)
  if (!all || !current) return <Pending {...reading} rows={1} />

  return (
    <Stack gap={8}>
      {current.length === 0 && (
        <Text color="muted" style={{ paddingTop: 12 }}>
          {sale.imported
            ? t`This sale was imported without its contract. Upload the signed copy to keep it here.`
            : t`No documents yet`}
        </Text>
      )}
      <Divided>
        {(withEarlier ? all : current).map((document) => (
          <DocumentRow key={document.id} sale={sale} document={document} />
        ))}
      </Divided>
      {current.map((document) => (
        <OutOfDateNotice key={document.id} sale={sale} document={document} />
      ))}
      <AmendmentNotice sale={sale} />
      <Row wrap>
        {sale.actions.includes('generateDocument') && (
          <Button writes label={t`Generate`} onPress={() => setOpen('generate')} />
        )}
        {sale.actions.includes('requestFile') && (
          <Button writes label={t`Request from buyer`} onPress={() => setOpen('request')} />
        )}
        {sale.actions.includes('uploadDocument') && <UploadButton sale={sale} label={t`Upload`} />}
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
