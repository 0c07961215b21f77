import { sum } from '@crm/domain/money'
import type { Unit } from '@crm/domain/stock/unit-contract'
import { t } from '@lingui/core/macro'
import { paths } from '../../data/paths'
import { currentFormats } from '../../platform/language'
import { Notice } from '../../ui/notice'
import { OptionNotice } from '../options/option-notice'
import { stepLabel } from '../sales/labels'
import { unitStatusTone } from './labels'

/** What keeps the unit from being sold, as far as the reader may know. */
export function UnitHolder({ unit }: { unit: Unit }) {
  const { option, sale, status } = unit
  if (option) {
    const listPrice = sum([unit, ...unit.annexes].map(({ price }) => price))
    return (
      <OptionNotice option={option} priceChanged={option.unitId === unit.id && option.price !== listPrice} />
    )
  }
  if (sale) {
    const buyers = currentFormats().list(sale.buyers.map(({ name }) => name))
    const pending = unit.reservationPending
    return (
      <Notice
        tone={unitStatusTone[status]}
        title={pending ? t`Reservation pending` : t`Sale to ${buyers}`}
        text={pending ? buyers : stepLabel(sale.step)}
        href={paths.sale(sale.id)}
      />
    )
  }
  if (unit.reservationPending) return <Notice tone="amber" title={t`Reservation pending`} />
  if (status === 'withheld')
    return <Notice tone="grey" title={t`Withheld from sale`} text={unit.withheldReason ?? undefined} />
  if (unit.home && status === 'available')
    return <Notice tone="grey" text={t`This unit is sold only with its home.`} />
  return null
}
