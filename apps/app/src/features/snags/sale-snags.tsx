import { listSnags } from '@crm/domain/handover/snag-contract'
import type { Sale } from '@crm/domain/sales/contract'
import { t } from '@lingui/core/macro'
import Plus from 'lucide-react-native/icons/plus'
import { useState } from 'react'
import { useList } from '../../data/queries'
import { Button, type ButtonProps } from '../../ui/button'
import { Card, Divided } from '../../ui/card'
import { Stack } from '../../ui/layout'
import { Pending } from '../../ui/states'
import { Text } from '../../ui/text'
import { ReportSnagDialog } from './report-snag-dialog'
import { SnagRow } from './snag-row'

export function SaleSnags({ sale }: { sale: Sale }) {
  return (
    <Card
      title={t`Snags`}
      action={<ReportButton kind="quiet" saleId={sale.id} />}
      gap={0}
      style={{ paddingVertical: 8 }}
    >
      <SnagsOfSale saleId={sale.id} />
    </Card>
  )
}

export function BuyerSnags({ sale }: { sale: Sale }) {
  return (
    <>
      <Text color="muted">{t`Tell us what is wrong. Once it is repaired, you check it and have the last word.`}</Text>
      <ReportButton kind="primary" saleId={sale.id} />
      <Card style={{ paddingBottom: 8 }}>
        <SnagsOfSale saleId={sale.id} />
      </Card>
    </>
  )
}

export function SnagsOfSale({ saleId }: { saleId: string }) {
  const { items, ...reading } = useList(listSnags, { query: { saleId } }, { whole: true })
  if (!items) return <Pending {...reading} rows={1} />
  // In the order reported, so that no row moves under the finger when its status or trade changes.
  const snags = [...items].sort((a, b) => a.id.localeCompare(b.id))
  const [closed, count] = [snags.filter(({ status }) => status === 'accepted').length, snags.length]
  if (count === 0)
    return <Text color="muted" style={{ paddingBottom: 8 }}>{t`No defect has been reported.`}</Text>
  return (
    <Stack>
      <Text size="small" color="muted">{t`Closed: ${closed} of ${count}`}</Text>
      <Divided>
        {snags.map((snag) => (
          <SnagRow key={snag.id} snag={snag} />
        ))}
      </Divided>
    </Stack>
  )
}

function ReportButton({ saleId, kind }: { saleId: string } & Pick<ButtonProps, 'kind'>) {
  const [open, setOpen] = useState(false)
  return (
    <>
      <Button writes kind={kind} icon={Plus} label={t`Report a defect`} onPress={() => setOpen(true)} />
      {open && <ReportSnagDialog saleId={saleId} onClose={() => setOpen(false)} />}
    </>
  )
}
