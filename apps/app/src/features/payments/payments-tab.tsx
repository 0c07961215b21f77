import { getStatement } from '@crm/domain/payments/contract'
import type { Sale } from '@crm/domain/sales/contract'
import { t } from '@lingui/core/macro'
import Plus from 'lucide-react-native/icons/plus'
import { useState } from 'react'
import { useRead } from '../../data/queries'
import { Button } from '../../ui/button'
import { Row, Stack } from '../../ui/layout'
import { Notice } from '../../ui/notice'
import { Pending } from '../../ui/states'
import { useTheme } from '../../ui/theme'
import { PaymentDialog } from './payment-dialog'
import { StatementButton, StatementEntries, StatementTotals } from './statement'

export function PaymentsTab({ sale }: { sale: Sale }) {
  const { wide } = useTheme()
  const { data: statement, ...reading } = useRead(getStatement, { params: { id: sale.id } })
  const [recording, setRecording] = useState(false)
  if (!statement) return <Pending {...reading} />
  const { totals, calls, upcoming } = statement
  return (
    <Stack gap={16} style={{ paddingTop: 12 }}>
      <StatementTotals totals={totals} />
      <Row wrap>
        {totals.paid < totals.price && (
          <Button
            writes
            grow={!wide}
            icon={Plus}
            label={t`Record payment`}
            onPress={() => setRecording(true)}
          />
        )}
        <StatementButton saleId={sale.id} />
      </Row>
      {calls.length + upcoming.length === 0 && (
        <Notice
          tone="grey"
          text={t`Fund calls need a payment schedule, which is set in the project’s Works tab.`}
        />
      )}
      {sale.deposit > 0 && statement.deposit === 0 && totals.paid < totals.price && (
        <Notice tone="amber" text={t`The deposit counts here once it is marked received, in Follow-up.`} />
      )}
      <StatementEntries statement={statement} />
      {recording && <PaymentDialog saleId={sale.id} due={totals.due} onClose={() => setRecording(false)} />}
    </Stack>
  )
}
