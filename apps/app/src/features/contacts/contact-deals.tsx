import { listOptions } from '@crm/domain/options/contract'
import { listRegistrations } from '@crm/domain/registrations/contract'
import { listSales } from '@crm/domain/sales/contract'
import { t } from '@lingui/core/macro'
import { paths } from '../../data/paths'
import { useList } from '../../data/queries'
import { Divided } from '../../ui/card'
import { Item } from '../../ui/item'
import { Stack } from '../../ui/layout'
import { Text } from '../../ui/text'
import { OptionChip } from '../options/option-chip'
import { RegistrationChip } from '../registrations/registration-chip'
import { StepChip } from '../sales/step-chip'

/** A contact's sales, options and registrations. With none, it takes no room. */
export function ContactDeals({ contactId }: { contactId: string }) {
  const query = { contactId }
  const sales = useList(listSales, { query }).items ?? []
  const options =
    useList(listOptions, { query: { ...query, status: ['active', 'expired', 'released'] } }).items ?? []
  const registrations = useList(listRegistrations, { query }).items ?? []
  if (sales.length + options.length + registrations.length === 0) return null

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
