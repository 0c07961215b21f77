import { leaveWaitingList, type WaitingEntry } from '@crm/domain/options/waiting-contract'
import { t } from '@lingui/core/macro'
import { Chip } from '../../ui/chip'
import { Item } from '../../ui/item'
import { RemoveButton } from '../stock/remove-button'

export function rankLabel(rank: number): string {
  return t`No. ${rank} in line`
}

export function WaitingRow({ entry, ...item }: { entry: WaitingEntry; detail?: string; href: string }) {
  return (
    <Item
      {...item}
      title={entry.contactName}
      mark={<Chip tone="grey" label={rankLabel(entry.rank)} />}
      trailing={
        <RemoveButton
          route={leaveWaitingList}
          id={entry.id}
          name={entry.contactName}
          effect={t`This client loses their place in line.`}
          confirmLabel={t`Leave the waiting list`}
        />
      }
    />
  )
}
