import type { Registration } from '@crm/domain/registrations/contract'
import { t } from '@lingui/core/macro'
import { until } from '../../data/dates'
import { Chip } from '../../ui/chip'

export function RegistrationChip({
  registration: { status, expiresAt },
}: {
  registration: Pick<Registration, 'status' | 'expiresAt'>
}) {
  if (status === 'accepted') return <Chip tone="green" label={until(expiresAt)} />
  return status === 'refused' ? (
    <Chip tone="red" label={t`Refused`} />
  ) : (
    <Chip tone="grey" label={t`Expired`} />
  )
}
