import type { Unit } from '@crm/domain/stock/unit-contract'
import { t } from '@lingui/core/macro'
import { paths } from '../../data/paths'
import { Divided } from '../../ui/card'
import { Stack } from '../../ui/layout'
import { Text } from '../../ui/text'
import { useQueue } from './use-queue'
import { WaitingRow } from './waiting-row'

export function UnitQueue({ unit }: { unit: Unit }) {
  const { entries } = useQueue(unit)
  if (entries.length === 0) return null
  return (
    <Stack>
      <Text heading={3}>{t`Waiting list`}</Text>
      <Divided>
        {entries.map((entry) => (
          <WaitingRow key={entry.id} entry={entry} href={paths.contact(entry.contactId)} />
        ))}
      </Divided>
      <Text
        size="small"
        color="muted"
      >{t`If the unit comes free, the first client in line gets a short option.`}</Text>
    </Stack>
  )
}
