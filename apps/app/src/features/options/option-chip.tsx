import type { Option } from '@crm/domain/options/contract'
import { t } from '@lingui/core/macro'
import { until } from '../../data/dates'
import { Chip } from '../../ui/chip'

export function OptionChip({
  option: { status, expiresAt },
}: {
  option: Pick<Option, 'status' | 'expiresAt'>
}) {
  if (status === 'active') return <Chip tone="amber" label={until(expiresAt)} />
  if (status === 'converted') return <Chip tone="blue" label={t`Became a sale`} />
  return <Chip tone="grey" label={status === 'expired' ? t`Expired` : t`Released`} />
}
