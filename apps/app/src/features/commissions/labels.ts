import type { CommissionState } from '@crm/domain/partners/commission'
import type { Commission } from '@crm/domain/partners/contract'
import { t } from '@lingui/core/macro'
import { currentFormats } from '../../platform/language'
import type { Tone } from '../../ui/theme'

export function stateWords(state: CommissionState): { label: string; detail: string; tone: Tone } {
  const words = {
    forecast: {
      label: t({ message: 'Forecast', context: 'commission' }),
      detail: t`Awaiting the deed`,
      tone: 'blue',
    },
    earned: {
      label: t({ message: 'Earned', context: 'commission' }),
      detail: t`Awaiting payment`,
      tone: 'amber',
    },
    paid: {
      label: t({ message: 'Paid', context: 'commission' }),
      detail: t`Payment recorded`,
      tone: 'green',
    },
    void: { label: t({ message: 'Void', context: 'commission' }), detail: t`Sale cancelled`, tone: 'grey' },
  } as const
  return words[state]
}

/** `4.5% of the price before VAT` */
export function rateLabel({ percent, base }: Commission): string {
  const rate = currentFormats().percent(percent)
  return base === 'beforeVat' ? t`${rate} of the price before VAT` : t`${rate} of the price with VAT`
}
