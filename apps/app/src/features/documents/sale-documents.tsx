import { generateDocument, listDocuments } from '@crm/domain/documents/contract'
import type { Sale } from '@crm/domain/sales/contract'
import { t } from '@lingui/core/macro'
import { useState } from 'react'
import { useWrite } from '../../data/actions'
import { useMe } from '../../data/me'
import { useList } from '../../data/queries'
import { Button } from '../../ui/button'
import { Divided } from '../../ui/card'
import { Row, Stack } from '../../ui/layout'
import { Notice } from '../../ui/notice'
import { Pending } from '../../ui/states'
import { DocumentRow } from './document-row'
import { GenerateDialog } from './generate-dialog'
import { UploadButton } from './upload-button'

export function SaleDocuments({ sale }: { sale: Sale }) {
  const buyer = useMe().role === 'client'
  const list = useList(listDocuments, { params: { id: sale.id } }, { whole: true })
  const [generating, setGenerating] = useState(false)
  const [withEarlier, setWithEarlier] = useState(false)
  if (!list.items || list.outdated) return <Pending {...list} rows={1} />

  const current = list.items.filter(({ superseded }) => !superseded)
  const canGenerate = sale.actions.includes('generateDocument')
  const draft = current.find((document) => document.draft)
  const canFinalize = sale.actions.includes('replaceContract') && sale.missingLegalDetails.length === 0

  return (
    <Stack gap={8}>
      <Divided>
        {(withEarlier ? list.items : current).map((document) => (
          <DocumentRow key={document.id} document={document} />
        ))}
      </Divided>
      {canFinalize && draft?.templateId && (
        <FinalContractOffer saleId={sale.id} templateId={draft.templateId} />
      )}
      <Row wrap>
        {canGenerate && <Button label={t`Generate`} onPress={() => setGenerating(true)} />}
        {sale.actions.includes('uploadDocument') && (
          <UploadButton saleId={sale.id} label={buyer ? t`Send a document` : t`Upload`} />
        )}
        {current.length < list.items.length && (
          <Button
            kind="quiet"
            label={withEarlier ? t`Hide earlier versions` : t`Show earlier versions`}
            onPress={() => setWithEarlier(!withEarlier)}
          />
        )}
      </Row>
      {generating && <GenerateDialog sale={sale} onClose={() => setGenerating(false)} />}
    </Stack>
  )
}

function FinalContractOffer({ saleId, templateId }: { saleId: string; templateId: string }) {
  const generate = useWrite(generateDocument)
  return (
    <Notice tone="amber" text={t`This contract is a draft, and the project now lacks nothing.`}>
      <Row>
        <Button
          label={t`Generate the final contract`}
          pending={generate.pending}
          onPress={() => generate.run({ params: { id: saleId }, body: { templateId } })}
        />
      </Row>
    </Notice>
  )
}
