import type { SaleDocument } from '@crm/domain/documents/contract'
import { type BuyerFile, getBuyerFiles } from '@crm/domain/follow-up/buyer-contract'
import type { Sale } from '@crm/domain/sales/contract'
import { t } from '@lingui/core/macro'
import FileClock from 'lucide-react-native/icons/file-clock'
import { useState } from 'react'
import { useRead } from '../../data/queries'
import { currentFormats } from '../../platform/language'
import { Button } from '../../ui/button'
import { Card, Divided, Fact } from '../../ui/card'
import { Icon } from '../../ui/icon'
import { Item } from '../../ui/item'
import { Stack } from '../../ui/layout'
import { Notice } from '../../ui/notice'
import { Loaded } from '../../ui/states'
import { maritalStatusLabel } from '../contacts/labels'
import { DocumentRow } from '../documents/document-row'
import { ProvideButton } from '../documents/provide-button'
import { useDocuments } from '../documents/use-documents'
import { DetailsDialog } from './details-dialog'
import { byDay } from './tasks'

export function OwnFile({ sale }: { sale: Sale }) {
  const files = useRead(getBuyerFiles, { params: { id: sale.id } })
  const papers =
    useDocuments(sale.id)
      .current?.filter(({ dueOn }) => dueOn !== null)
      .reverse() ?? []
  const awaited = papers.filter(({ status }) => status === 'requested')
  const sent = papers.filter(({ status }) => status !== 'requested')
  return (
    <>
      {awaited.length > 0 && (
        <Card title={t`Papers to send`} gap={0} style={{ paddingBottom: 4 }}>
          <Divided>
            {awaited.map((paper) => (
              <AwaitedPaper key={paper.id} paper={paper} />
            ))}
          </Divided>
        </Card>
      )}
      <Loaded read={files}>
        {({ buyers }) => buyers.map((buyer) => <Details key={buyer.id} sale={sale} buyer={buyer} />)}
      </Loaded>
      {sent.length > 0 && (
        <Card title={t`Papers sent`} gap={0} style={{ paddingBottom: 4 }}>
          <Divided>
            {sent.map((paper) => (
              <DocumentRow key={paper.id} sale={sale} document={paper} />
            ))}
          </Divided>
        </Card>
      )}
    </>
  )
}

function AwaitedPaper({ paper: { id, name, dueOn, refusalReason } }: { paper: SaleDocument }) {
  return (
    <Stack style={refusalReason !== null && { paddingBottom: 12 }}>
      <Item
        title={name}
        detail={dueOn ? byDay(dueOn).when : undefined}
        leading={<Icon glyph={FileClock} color="muted" size={20} />}
        trailing={<ProvideButton documentId={id} label={t`Send`} aria-label={t`Send ${name}`} />}
      />
      {refusalReason !== null && (
        <Notice tone="amber" title={t`The last file was refused`} text={refusalReason} />
      )}
    </Stack>
  )
}

function Details({ sale, buyer }: { sale: Sale; buyer: BuyerFile }) {
  const [editing, setEditing] = useState(false)
  const { name, address, postcode, city, birthDate, birthPlace, maritalStatus, isCompany, complete } = buyer
  const home = [address, [postcode, city].filter(Boolean).join(' ')].filter(Boolean).join('\n')
  const civilStatus = [
    { label: t`Birth date`, value: birthDate && currentFormats().longDay(birthDate) },
    { label: t`Birth place`, value: birthPlace },
    { label: t`Marital status`, value: maritalStatus && maritalStatusLabel(maritalStatus) },
  ]
  const edit = sale.step !== 'cancelled' && (
    <Button
      writes
      kind={complete ? 'quiet' : 'secondary'}
      label={complete ? t`Edit` : t`Fill in`}
      onPress={() => setEditing(true)}
    />
  )
  return (
    <Card title={name} action={edit} gap={4} style={{ paddingVertical: 8 }}>
      <Divided>
        {[...(isCompany ? [] : civilStatus), { label: t`Address`, value: home || null }].map(
          ({ label, value }) => (
            <Fact key={label} label={label}>
              {value ?? '—'}
            </Fact>
          ),
        )}
      </Divided>
      {editing && <DetailsDialog saleId={sale.id} buyer={buyer} onClose={() => setEditing(false)} />}
    </Card>
  )
}
