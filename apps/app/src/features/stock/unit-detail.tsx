import { sum } from '@crm/domain/money'
import type { Unit } from '@crm/domain/stock/unit-contract'
import { isAnnex } from '@crm/domain/stock/units'
import { t } from '@lingui/core/macro'
import type { ReactNode } from 'react'
import { currentFormats } from '../../platform/language'
import { Divided, Fact } from '../../ui/card'
import { Row, Stack } from '../../ui/layout'
import { Text } from '../../ui/text'
import { DiscountRequests } from '../discounts/discount-requests'
import { AllotmentNotice } from '../partners/allotment-notice'
import { PriceHistory } from '../prices/price-history'
import { isUnheld } from '../prices/unit-batch'
import { UnitQueue } from '../waiting-list/unit-queue'
import { FittingContacts } from './fitting-contacts'
import {
  buildingLabel,
  floorNumber,
  orientationLabel,
  perM2Label,
  typeAndSurface,
  unitPriceLabel,
} from './labels'
import { AttachButton, LinkedLot } from './linked-lots'
import { Plan } from './plan'
import { UnitHistory } from './unit-history'
import { UnitHolder } from './unit-holder'

/** All there is to know of a unit, for its panel and for its screen. */
export function UnitDetail({ unit, buttons }: { unit: Unit; buttons?: ReactNode }) {
  const toOffer =
    !isAnnex(unit.type) && unit.actions.some((action) => action === 'placeOption' || action === 'queue')
  return (
    <>
      {unit.planUrl !== null && (
        <Plan unitId={unit.id} version={unit.planUrl} contentType={unit.planContentType} />
      )}
      <Stack gap={8}>
        <Price unit={unit} />
        <Facts unit={unit} />
      </Stack>
      <UnitHolder unit={unit} />
      {unit.allotment && <AllotmentNotice {...unit.allotment} />}
      {buttons && <Row wrap>{buttons}</Row>}
      <DiscountRequests unitId={unit.id} />
      <UnitQueue unit={unit} />
      {toOffer && <FittingContacts key={unit.id} unitId={unit.id} />}
      <PriceHistory events={unit.history} />
      <UnitHistory events={unit.history} />
    </>
  )
}

function Price({ unit }: { unit: Unit }) {
  return (
    <Row wrap gap={6} align="baseline">
      <Text size="title" selectable>
        {unitPriceLabel(unit)}
      </Text>
      <Text color="muted">{perM2Label(unit)}</Text>
    </Row>
  )
}

function Facts({ unit }: { unit: Unit }) {
  const format = currentFormats()
  const { building, floor, orientation, outdoorM2, home } = unit
  const attaches = unit.actions.includes('edit') && !isAnnex(unit.type) && isUnheld(unit)
  const extra = sum(unit.annexes.map(({ price }) => price))
  return (
    <Divided>
      <Fact label={t`Type`}>{typeAndSurface(unit)}</Fact>
      {floor !== null && (
        <Fact label={t`Floor`}>
          {[floorNumber(floor), building && buildingLabel(building)].filter(Boolean).join(' · ')}
        </Fact>
      )}
      {orientation !== null && <Fact label={t`Orientation`}>{orientationLabel(orientation)}</Fact>}
      {outdoorM2 ? <Fact label={t`Outdoor`}>{format.area(outdoorM2)}</Fact> : null}
      <Fact label={t`VAT included`}>{format.percent(unit.vatRate)}</Fact>
      {unit.annexes.map((annex) => (
        <LinkedLot
          key={annex.id}
          linked={annex}
          label={annex.price === 0 ? t`Includes` : t`Sold with`}
          detachFrom={attaches ? unit.id : undefined}
        />
      ))}
      {extra > 0 && (
        <Fact strong label={t`Total`}>
          {format.money(unit.price + extra)}
        </Fact>
      )}
      {attaches && <AttachButton home={unit} />}
      {home && <LinkedLot linked={{ ...home, price: 0 }} label={t`Sold with`} />}
    </Divided>
  )
}
