import type { Delays } from '@crm/domain/deadlines/delays'
import type { LegalRules } from '@crm/domain/organization/contract'
import { t } from '@lingui/core/macro'
import type { Choice } from '../../ui/menu'

export function legalRulesChoices(): Choice<LegalRules>[] {
  return [
    {
      value: 'france',
      label: t`French off-plan law (VEFA)`,
      hint: t`Caps the deposit as the law does, and keeps a contract as a draft until its legal details and annexes are there.`,
    },
    {
      value: 'none',
      label: t`No national rules`,
      hint: t`Only the product’s own checks on prices, discounts and deposits.`,
    },
  ]
}

export function delayLabels(): Record<keyof Delays, string> {
  return {
    approval: t`Time to approve`,
    signature: t`Time to sign`,
    papers: t`Time to send the documents`,
    deposit: t`Time to pay the deposit`,
    withdrawalNotice: t`Time to present the withdrawal notice`,
    loanApplication: t`Time to apply for the loan`,
    loanOffer: t`Time to obtain the loan`,
    refund: t`Time to refund the deposit`,
    snags: t`Time to fix snags`,
    waitingListOption: t`Option from a waiting list`,
    remindBefore: t`First reminder`,
    remindAfter: t`Second reminder`,
  }
}
