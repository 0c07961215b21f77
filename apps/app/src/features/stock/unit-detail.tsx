import type { Unit } from '@crm/domain/stock/unit-contract'
import { isAnnex } from '@crm/domain/stock/units'
import { t } from '@lingui/core/macro'
import type { ReactNode } from 'react'
import { paths } from '../../data/paths'
import { currentFormats } from '../../platform/language'
import { Divided, Fact } from '../../ui/card'
import { Row, Stack } from '../../ui/layout'
import { Text } from '../../ui/text'
import { useTheme } from '../../ui/theme'
import { Touchable } from '../../ui/touchable'
import { DiscountRequests } from '../discounts/discount-requests'
import {
  buildingLabel,
  floorNumber,
  orientationLabel,
  typeAndSurface,
  unitPriceLabel,
  unitTypeLabel,
} from './labels'
import { Plan } from './plan'
import { UnitHistory } from './unit-history'
import { UnitHolder } from './unit-holder'

/** All there is to know of a unit, for its panel and for its screen. */
export function UnitDetail({ unit, buttons }: { unit: Unit; buttons?: ReactNode }) {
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
      {buttons && <Row wrap>{buttons}</Row>}
      <DiscountRequests unitId={unit.id} />
      <UnitHistory events={unit.history} />
    </>
  )
}

function Price({ unit }: { unit: Unit }) {
  const wholeEurosPerM2 = !isAnnex(unit.type) && Math.round(unit.price / unit.surfaceM2 / 100)
  return (
    <Row wrap gap={6} align="baseline">
      <Text size="title" selectable>
        {unitPriceLabel(unit)}
      </Text>
      {wholeEurosPerM2 !== false && (
        <Text color="muted">{`${currentFormats().money(wholeEurosPerM2 * 100)}/m²`}</Text>
      )}
    </Row>
  )
}

function Facts({ unit }: { unit: Unit }) {
  const format = currentFormats()
  const { building, floor, orientation, outdoorM2, home } = unit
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
        <LinkedLot key={annex.id} linked={annex} label={annex.price === 0 ? t`Includes` : t`Sold with`} />
      ))}
      {home && <LinkedLot linked={{ ...home, price: 0 }} label={t`Sold with`} />}
    </Divided>
  )
}

function LinkedLot({ label, linked }: { label: string; linked: Unit['annexes'][number] }) {
  const { target } = useTheme()
  const extra = linked.price > 0 ? ` · +${currentFormats().money(linked.price)}` : ''
  return (
    <Touchable
      href={paths.unit(linked.id)}
      feedback="fade"
      style={{ minHeight: target, justifyContent: 'center' }}
    >
      <Fact label={label}>
        <Text strong color="accent">{`${unitTypeLabel(linked.type)} ${linked.lot}`}</Text>
        {extra}
      </Fact>
    </Touchable>
  )
}
