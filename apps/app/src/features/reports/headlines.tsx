import { plural, t } from '@lingui/core/macro'
import { paths } from '../../data/paths'
import { currentFormats } from '../../platform/language'
import { Tiles } from '../../ui/tiles'
import { eventsOf, figureLabel, figureNames, type SectionProps, written } from './figures'

const NONE = '–'

export function Headlines({ report, measure, onOpen }: SectionProps) {
  const tiles = figureNames.map((name) => {
    const { count } = report[name]
    const amount = written(report[name].amount, 'amount')
    return {
      label: figureLabel(name),
      value: written(report[name][measure], measure),
      detail:
        measure === 'count' ? t`${amount} with VAT` : plural(count, { one: '# unit', other: '# units' }),
      onPress: () => onOpen({ title: figureLabel(name), events: eventsOf[name] }),
    }
  })
  return <Tiles tiles={tiles} />
}

export function PricesAndStock({ report, projectId, onOpen }: SectionProps & { projectId?: string }) {
  const { percent, number } = currentFormats()
  const { averagePricePerM2: price, averageDiscountPercent: discount } = report
  const { homes, months } = report.stock
  const average = (label: string, value: string) => ({
    label,
    value,
    onPress: () => onOpen({ title: label, events: eventsOf.reservations }),
  })
  const tiles = [
    { ...average(t`Average price per m²`, price ? written(price, 'amount') : NONE), detail: t`VAT included` },
    {
      ...average(t`Average discount`, discount === null ? NONE : percent(discount)),
      detail: t`Off the list price`,
    },
    {
      label: t`Months of stock left`,
      value: months === null ? NONE : number(months),
      detail: plural(homes, { one: '# home unsold today', other: '# homes unsold today' }),
      href: projectId ? paths.project(projectId) : paths.stock,
    },
  ]
  return <Tiles tiles={tiles} />
}
