import type { SaleStep } from '@crm/domain/sales/steps'
import { t } from '@lingui/core/macro'
import type { Tone } from '../../ui/theme'

export function stepLabel(step: SaleStep): string {
  return {
    submitted: t`Submitted`,
    approved: t`Approved`,
    signed: t`Signed`,
    loanOffer: t`Loan offer`,
    notaryDeed: t`Notary deed`,
    delivered: t({ message: 'Delivered', context: 'sale step' }),
    cancelled: t`Cancelled`,
  }[step]
}

export const stepTone: Record<SaleStep, Tone> = {
  submitted: 'amber',
  approved: 'blue',
  signed: 'blue',
  loanOffer: 'blue',
  notaryDeed: 'grey',
  delivered: 'grey',
  cancelled: 'red',
}
