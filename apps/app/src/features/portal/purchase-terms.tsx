import { type FollowUp, getFollowUp } from '@crm/domain/follow-up/contract'
import type { Sale } from '@crm/domain/sales/contract'
import { t } from '@lingui/core/macro'
import { shortDay } from '../../data/dates'
import { useRead } from '../../data/queries'
import { Card, Divided, Fact } from '../../ui/card'
import { PriceSummary } from '../sales/price-summary'
import { Plan } from '../stock/plan'

export function PurchaseTerms({ sale }: { sale: Sale }) {
  const followUp = useRead(getFollowUp, { params: { id: sale.id } }).data
  const dates = followUp ? datesOf(followUp) : []
  return (
    <>
      <Card title={t`Price`} gap={0} style={{ paddingBottom: 8 }}>
        <PriceSummary {...sale} />
      </Card>
      {dates.length > 0 && (
        <Card title={t`Your dates`} gap={0} style={{ paddingBottom: 8 }}>
          <Divided>
            {dates.map(({ label, day }) => (
              <Fact key={label} label={label}>
                {shortDay(day)}
              </Fact>
            ))}
          </Divided>
        </Card>
      )}
      {sale.step !== 'cancelled' && sale.lines[0]?.hasPlan && (
        <Card>
          <Plan unitId={sale.unitId} />
        </Card>
      )}
    </>
  )
}

function datesOf({ withdrawals, ...days }: FollowUp) {
  return [
    ...withdrawals.map(({ name, notice }) => ({
      label: t`Last day to withdraw, ${name}`,
      day: notice?.endsOn,
    })),
    { label: t`Deposit received`, day: days.depositReceivedOn },
    { label: t`Deposit refunded`, day: days.depositRefundedOn },
    { label: t`Loan applied for`, day: days.loanAppliedOn },
    { label: t`Last day to get the loan`, day: days.loanOfferOn ? null : days.loanConditionUntil },
    { label: t`Loan offer received`, day: days.loanOfferOn },
    { label: t`Loan offer accepted`, day: days.loanAcceptedOn },
    { label: t`Loan refused`, day: days.loanRefusedOn },
    { label: t`Draft deed sent to you`, day: days.draftDeedNotifiedOn },
    { label: t`Appointment at the notary’s`, day: days.deedAppointmentOn },
  ]
    .flatMap(({ label, day }) => (day ? { label, day } : []))
    .sort((a, b) => a.day.localeCompare(b.day))
}
