import { type PaymentTotals, printStatement, type Statement } from '@crm/domain/payments/contract'
import { t } from '@lingui/core/macro'
import Download from 'lucide-react-native/icons/download'
import { Children, type ReactNode } from 'react'
import { useFile } from '../../data/actions'
import { currentFormats } from '../../platform/language'
import { Button } from '../../ui/button'
import { Divided } from '../../ui/card'
import { Row, Stack } from '../../ui/layout'
import { Text } from '../../ui/text'
import { useTheme } from '../../ui/theme'
import { CallEntry, shareOfPrice } from './call-entry'
import { Entry } from './entry'
import { PaymentEntry } from './payment-entry'

/** The first four add up to the price. */
export function StatementTotals({
  totals: { price, paid, due, inEscrow, late, interest },
}: {
  totals: PaymentTotals
}) {
  const { wide } = useTheme()
  const figure = (label: string, amount: number, color?: 'red') => (
    <Stack role="group" aria-label={label} style={wide ? { paddingRight: 36 } : { width: '50%' }}>
      <Text size="small" color="muted">
        {label}
      </Text>
      <Text size="large" color={color}>
        {currentFormats().money(amount)}
      </Text>
    </Stack>
  )
  return (
    <Row wrap gap={0} align="flex-start" style={{ rowGap: 8 }}>
      {figure(t`Paid`, paid)}
      {figure(t`To pay now`, due)}
      {inEscrow > 0 && figure(t`In escrow`, inEscrow)}
      {figure(t`Still to come`, Math.max(0, price - paid - due - inEscrow))}
      {late > 0 && figure(t`Late`, late, 'red')}
      {interest > 0 && figure(t`Late interest, not included`, interest)}
    </Row>
  )
}

export function StatementEntries({
  statement: { calls, deposit, payments, upcoming },
}: {
  statement: Statement
}) {
  return (
    <>
      <Entries title={t`Fund calls`}>
        {calls.map((call) => (
          <CallEntry key={call.id} call={call} />
        ))}
      </Entries>
      <Entries title={t`Payments received`}>
        {deposit > 0 && (
          <Entry title={t`Deposit`} details={[t`Set against the first call`]} amount={deposit} />
        )}
        {payments.map((payment) => (
          <PaymentEntry key={payment.id} payment={payment} />
        ))}
      </Entries>
      <Entries title={t`Calls to come`}>
        {upcoming.map((stage) => (
          <Entry
            key={stage.cumulativePercent}
            title={stage.name}
            details={[shareOfPrice(stage)]}
            amount={stage.amount}
          />
        ))}
      </Entries>
    </>
  )
}

function Entries({ title, children }: { title: string; children: ReactNode }) {
  if (Children.toArray(children).length === 0) return null
  return (
    <Stack>
      <Text heading={3}>{title}</Text>
      <Divided>{children}</Divided>
    </Stack>
  )
}

export function StatementButton({ saleId }: { saleId: string }) {
  const { wide } = useTheme()
  const { save, pending } = useFile(printStatement)
  return (
    <Button
      grow={!wide}
      icon={Download}
      label={t`Statement (PDF)`}
      pending={pending}
      onPress={() => save({ params: { id: saleId } })}
    />
  )
}
