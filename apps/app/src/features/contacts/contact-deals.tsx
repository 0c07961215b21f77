import { listOptions } from '@crm/domain/options/contract'
import { listRegistrations } from '@crm/domain/registrations/contract'
import { listSales } from '@crm/domain/sales/contract'
import { t } from '@lingui/core/macro'
import { dayOfMoment, shortDay } from '../../data/dates'
import { paths } from '../../data/paths'
import { useList } from '../../data/queries'
import { Divided } from '../../ui/card'
import { Chip } from '../../ui/chip'
import { Item } from '../../ui/item'
import { Stack } from '../../ui/layout'
import { Text } from '../../ui/text'
import { StepChip } from '../sales/step-chip'

/** A contact's sales, options and registrations. With none, it takes no room. */
export function ContactDeals({ contactId }: { contactId: string }) {
  const query = { contactId }
  const sales = useList(listSales, { query }).items ?? []
  const options =
    useList(listOptions, { query: { ...query, status: ['active', 'expired', 'released'] } }).items ?? []
  const registrations = useList(listRegistrations, { query }).items ?? []
  if (sales.length + options.length + registrations.length === 0) return null

  const ended = <Chip tone="grey" label={t`Ended`} />
  const until = (moment: string) => {
    const day = shortDay(dayOfMoment(moment))
    return t`Until ${day}`
  }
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
            trailing={status === 'active' ? <Chip tone="amber" label={until(expiresAt)} /> : ended}
          />
        ))}
        {registrations.map(({ id, partnerName, projectName, status, expiresAt }) => (
          <Item
            key={id}
            title={t`Registration by ${partnerName}`}
            detail={projectName}
            trailing={
              {
                accepted: <Chip tone="green" label={until(expiresAt)} />,
                refused: <Chip tone="red" label={t`Refused`} />,
                expired: ended,
              }[status]
            }
          />
        ))}
      </Divided>
    </Stack>
  )
}
