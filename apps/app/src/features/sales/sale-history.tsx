import type { Sale, SaleEvent } from '@crm/domain/sales/contract'
import { saleSteps } from '@crm/domain/sales/steps'
import { t } from '@lingui/core/macro'
import { dayAndTime, shortDay } from '../../data/dates'
import { Divided } from '../../ui/card'
import { Item } from '../../ui/item'
import { Text } from '../../ui/text'
import { cancelReasonLabel, stepLabel } from './labels'

export function SaleHistory({ sale }: { sale: Sale }) {
  return (
    <Divided>
      {[...sale.events].reverse().map((event) => {
        const { byName, reason, note } = event
        const moment = dayAndTime(event.at)
        const detail = [reason && cancelReasonLabel(reason), note, t`Entered by ${byName}, ${moment}`]
          .filter(Boolean)
          .join(' · ')
        return (
          <Item
            key={event.id}
            title={titleOf(event)}
            detail={detail}
            trailing={<Text color="muted">{shortDay(event.on)}</Text>}
          />
        )
      })}
    </Divided>
  )
}

function titleOf({ fromStep, toStep, note }: SaleEvent): string {
  if (fromStep === toStep) return note === null ? t`Reservation corrected` : t`Sent back for correction`
  if (fromStep === 'submitted' && toStep === 'cancelled') return t`Reservation rejected`
  const step = stepLabel(toStep)
  const undone = fromStep !== null && saleSteps.indexOf(toStep) < saleSteps.indexOf(fromStep)
  return undone ? t`Back to “${step}”` : step
}
