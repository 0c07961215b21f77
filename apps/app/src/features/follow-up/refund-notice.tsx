import { laterDay } from '@crm/domain/calendar'
import { refundDay } from '@crm/domain/deadlines/rules'
import { day as dayField } from '@crm/domain/fields'
import { getFollowUp } from '@crm/domain/follow-up/contract'
import { getOrganization } from '@crm/domain/organization/contract'
import type { Sale } from '@crm/domain/sales/contract'
import type { CancelReason } from '@crm/domain/sales/steps'
import { t } from '@lingui/core/macro'
import { useRead } from '../../data/queries'
import { currentFormats } from '../../platform/language'
import { Notice } from '../../ui/notice'

/** What a cancellation for this reason, on the day being typed, would mean for the deposit. */
export function RefundNotice({ sale, reason, on }: { sale: Sale; reason?: CancelReason; on: unknown }) {
  const followUp = useRead(getFollowUp, { params: { id: sale.id } }).data
  const rules = useRead(getOrganization, {}).data
  const typed = dayField.safeParse(on).data
  if (sale.deposit === 0 || !followUp || !rules) return null
  if (!followUp.depositReceivedOn)
    return <Notice tone="grey" text={t`No deposit is recorded as received, so no refund will be due.`} />

  const { money, longDay } = currentFormats()
  const amount = money(sale.deposit)
  if (!reason || !typed)
    return <Notice tone="blue" text={t`The deposit of ${amount} will have to be refunded.`} />
  const day = longDay(refundDay({ stepOn: laterDay(typed, sale.stepOn), cancelReason: reason }, rules))
  return <Notice tone="blue" text={t`The deposit of ${amount} will have to be refunded by ${day}.`} />
}
