import type { NoticeMethod } from '@crm/domain/follow-up/contract'
import type { RecordedDay } from '@crm/domain/follow-up/records'
import { t } from '@lingui/core/macro'

export function recordedDayLabels(): Record<RecordedDay, string> {
  return {
    depositReceivedOn: t`Deposit received`,
    depositRefundedOn: t`Deposit refunded`,
    depositForfeitedOn: t`Deposit forfeited`,
    cashWaiverOn: t`Loan waiver received`,
    loanConditionUntil: t`End of the loan condition`,
    loanAppliedOn: t`Loan applied for`,
    loanAcceptedOn: t`Loan offer accepted`,
    loanRefusedOn: t`Loan refused`,
    draftDeedNotifiedOn: t`Draft deed notified`,
    draftDeedWaivedOn: t`Month’s notice waived`,
    deedAppointmentOn: t`Notary appointment`,
  }
}

export function noticeMethodLabel(method: NoticeMethod): string {
  return {
    registeredLetter: t`Registered letter`,
    electronicRegisteredLetter: t`Electronic registered letter`,
    handDelivery: t`Hand delivery`,
  }[method]
}
