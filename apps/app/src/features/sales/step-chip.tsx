import type { SaleSummary } from '@crm/domain/sales/contract'
import { t } from '@lingui/core/macro'
import { Chip } from '../../ui/chip'
import { stepLabel, stepTone } from './labels'

export function StepChip({ sale }: { sale: Pick<SaleSummary, 'step' | 'needsCorrection'> }) {
  if (sale.needsCorrection) return <Chip tone="amber" label={t`To correct`} />
  return <Chip tone={stepTone[sale.step]} label={stepLabel(sale.step)} />
}
