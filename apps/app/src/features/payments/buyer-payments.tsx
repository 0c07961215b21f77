import { daysBetween } from '@crm/domain/calendar'
import { type FundCall, getStatement, type Statement } from '@crm/domain/payments/contract'
import type { Sale } from '@crm/domain/sales/contract'
import { t } from '@lingui/core/macro'
import Copy from 'lucide-react-native/icons/copy'
import { dayOfMoment, today } from '../../data/dates'
import { useRead } from '../../data/queries'
import { currentFormats } from '../../platform/language'
import { Button } from '../../ui/button'
import { Card } from '../../ui/card'
import { Row, Stack } from '../../ui/layout'
import { Notice } from '../../ui/notice'
import { copy } from '../../ui/share-buttons'
import { Pending } from '../../ui/states'
import { Text } from '../../ui/text'
import { paymentTask } from '../portal/works-tasks'
import { StatementButton, StatementEntries, StatementTotals } from './statement'

/** Months pass between two calls, and the warning must last until the next transfer. */
const RECENT_CHANGE_DAYS = 180

export function BuyerPayments({ sale }: { sale: Sale }) {
  const { data: statement, ...reading } = useRead(getStatement, { params: { id: sale.id } })
  if (!statement) return <Pending {...reading} />
  const { totals, calls, bankAccount } = statement
  const unpaid = calls.filter(({ due }) => due > 0)
  const settled = totals.paid >= totals.price
  return (
    <>
      {unpaid.length === 0 ? (
        <Notice
          tone="green"
          title={settled ? t`The price is paid in full.` : t`You have nothing to pay for now.`}
        />
      ) : (
        <Card gap={12}>
          {unpaid.map((call) => (
            <ToPay key={call.id} call={call} />
          ))}
        </Card>
      )}
      {!settled && <WhereToPay account={bankAccount} />}
      <Card gap={16}>
        <StatementTotals totals={totals} />
        <StatementEntries statement={statement} />
        <Row>
          <StatementButton saleId={sale.id} />
        </Row>
      </Card>
    </>
  )
}

function ToPay({ call }: { call: FundCall }) {
  const { title, when, late } = paymentTask(call)
  return (
    <Stack>
      <Text heading={2} size="large">
        {title}
      </Text>
      <Text color={late ? 'red' : 'muted'}>{`${when} · ${call.stageName}`}</Text>
    </Stack>
  )
}

function WhereToPay({ account }: { account: Statement['bankAccount'] }) {
  const changedOn = account?.changedAt ? dayOfMoment(account.changedAt) : null
  const day =
    changedOn && daysBetween(changedOn, today()) <= RECENT_CHANGE_DAYS
      ? currentFormats().longDay(changedOn)
      : null
  return (
    <Card title={t`Where to send your transfer`}>
      {day !== null && (
        <Notice
          tone="amber"
          title={t`These bank details changed on ${day}`}
          text={t`Before you pay, call your contact on a number that you already know.`}
        />
      )}
      {account ? (
        <>
          <Stack>
            <Text selectable>{account.holder}</Text>
            <Text selectable strong>
              {account.iban.replace(/.{4}(?=.)/g, '$& ')}
            </Text>
          </Stack>
          <Row>
            <Button icon={Copy} label={t`Copy the IBAN`} onPress={() => void copy(account.iban)} />
          </Row>
        </>
      ) : (
        <Text>{t`Ask your contact for the bank details, by phone.`}</Text>
      )}
      <Text
        size="small"
        color="muted"
      >{t`We never send bank details by e-mail. Ignore any that come that way.`}</Text>
    </Card>
  )
}
