import { t } from '@lingui/core/macro'
import { paths } from '../../data/paths'
import { Divided } from '../../ui/card'
import { Chip } from '../../ui/chip'
import { Item } from '../../ui/item'
import { Stack } from '../../ui/layout'
import { Text } from '../../ui/text'
import { OptionChip } from '../options/option-chip'
import { RegistrationChip } from '../registrations/registration-chip'
import { StepChip } from '../sales/step-chip'
import { useLiveDeals } from './use-live-deals'

/** A contact's deals that still stand. Those that ended are in the timeline. */
export function ContactDeals({ contactId }: { contactId: string }) {
  const { sales, options, places, registrations } = useLiveDeals(contactId)
  if (sales.length + options.length + places.length + registrations.length === 0) return null

  return (
    <Stack>
      <Text heading={3}>{t`Deals`}</Text>
      <Divided>
        {sales.map(({ id, lot, projectName, ...sale }) => (
          <Item
            key={id}
            title={t`Sale of lot ${lot}`}
            detail={projectName}
            href={paths.sale(id)}
            trailing={<StepChip sale={sale} />}
          />
        ))}
        {options.map(({ id, unitId, lot, projectName, status, expiresAt }) => (
          <Item
            key={id}
            title={t`Option on lot ${lot}`}
            detail={projectName}
            href={paths.unit(unitId)}
            trailing={<OptionChip option={{ status, expiresAt }} />}
          />
        ))}
        {places.map(({ id, unitId, lot, projectName, rank }) => (
          <Item
            key={id}
            title={t`Waiting for lot ${lot}`}
            detail={projectName}
            href={paths.unit(unitId)}
            trailing={<Chip tone="grey" label={t`No. ${rank} in line`} />}
          />
        ))}
        {registrations.map(({ id, partnerName, projectName, status, expiresAt }) => (
          <Item
            key={id}
            title={t`Registration by ${partnerName}`}
            detail={projectName}
            trailing={<RegistrationChip registration={{ status, expiresAt }} />}
          />
        ))}
      </Divided>
    </Stack>
  )
}
