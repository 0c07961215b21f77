import { type SaleStep, saleSteps } from '@crm/domain/sales/steps'
import type { UnitEvent } from '@crm/domain/stock/unit-contract'
import { t } from '@lingui/core/macro'
import { dayAndTime } from '../../data/dates'
import { Stack } from '../../ui/layout'
import { Text } from '../../ui/text'
import { stepLabel } from '../sales/labels'

type Happening = UnitEvent & { kind: Exclude<UnitEvent['kind'], 'priceChanged'> }

/** `events` come newest first. Prices have a history of their own. */
export function UnitHistory({ events: all }: { events: UnitEvent[] }) {
  const events = all.filter((event): event is Happening => event.kind !== 'priceChanged')
  if (events.length === 0) return null
  return (
    <Stack gap={12}>
      <Text heading={3}>{t`History`}</Text>
      {events.map((event, index) => (
        <Stack key={event.id}>
          <Text>{eventText(event, events.slice(index + 1))}</Text>
          <Text size="small" color="muted">
            {[dayAndTime(event.at), event.byName].filter(Boolean).join(' · ')}
          </Text>
        </Stack>
      ))}
    </Stack>
  )
}

function eventText(event: Happening, earlier: UnitEvent[]): string {
  switch (event.kind) {
    case 'edited':
      return t`Details edited`
    case 'planChanged':
      return t`Plan updated`
    case 'withheld':
      return t`Withheld from sale`
    case 'putOnSale':
      return t`Put on sale`
    case 'optionPlaced':
      return t`Option placed`
    case 'optionGranted':
      return t`Option given to the next in line`
    case 'optionExtended':
      return t`Option extended`
    case 'optionHandedOver':
      return t`Option handed over`
    case 'optionReleased':
      return t`Option released`
    case 'optionExpired':
      return t`Option expired`
    case 'leftSale':
      return t`Removed from the reservation`
    case 'saleStep':
      return stepText(
        event.step ?? 'submitted',
        earlier.find(({ saleId, step }) => step && saleId === event.saleId)?.step,
      )
  }
}

function stepText(reached: SaleStep, previous: SaleStep | undefined): string {
  if (previous && saleSteps.indexOf(reached) < saleSteps.indexOf(previous)) {
    const step = stepLabel(reached)
    return t`Sale moved back to “${step}”`
  }
  return {
    submitted: t`Reservation submitted`,
    approved: t`Reservation approved`,
    signed: t`Contract signed`,
    loanOffer: t`Loan offer received`,
    notaryDeed: t`Deed signed`,
    delivered: t`Keys handed over`,
    cancelled: previous === 'submitted' ? t`Reservation rejected` : t`Sale cancelled`,
  }[reached]
}
