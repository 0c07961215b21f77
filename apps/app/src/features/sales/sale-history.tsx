import type { Sale, SaleEvent } from '@crm/domain/sales/contract'
import { saleSteps } from '@crm/domain/sales/steps'
import { t } from '@lingui/core/macro'
import { dayAndTime, shortDay } from '../../data/dates'
import { Divided } from '../../ui/card'
import { Item } from '../../ui/item'
import { Stack } from '../../ui/layout'
import { Text } from '../../ui/text'
import { explanationOf, stepLabel } from './labels'

export function SaleHistory({ sale }: { sale: Sale }) {
  return (
    <Divided>
      {[...sale.events].reverse().map((event) => {
        const { byName } = event
        const moment = dayAndTime(event.at)
        const explanation = explanationOf(event)
        return (
          <Stack key={event.id}>
            <Item
              title={titleOf(event)}
              detail={t`Entered by ${byName}, ${moment}`}
              trailing={<Text color="muted">{shortDay(event.on)}</Text>}
            />
            {explanation !== undefined && <Text style={{ paddingBottom: 10 }}>{explanation}</Text>}
          </Stack>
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
