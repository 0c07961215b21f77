import { t } from '@lingui/core/macro'
import { observer } from 'mobx-react-lite'
import { currentFormats } from '../../platform/language'
import { Filter } from '../../ui/filters'
import { NumberInput } from '../../ui/form/number-field'
import { Stack } from '../../ui/layout'
import { useTheme } from '../../ui/theme'
import type { UnitSearch } from './unit-search'

export const PriceFilter = observer(function PriceFilter({ search }: { search: UnitSearch }) {
  const { wide } = useTheme()
  const { minPrice, maxPrice } = search.filters
  const crossed = minPrice !== null && maxPrice !== null && minPrice > maxPrice
  const unreadable = (price: number | null) =>
    Number.isNaN(price) ? t`This is not a valid value.` : undefined
  return (
    <Filter
      label={t`Price`}
      summary={rangeLabel(search.query)}
      onClear={() => search.filter({ minPrice: null, maxPrice: null })}
    >
      <Stack gap={12} style={wide && { padding: 8 }}>
        <NumberInput
          kind="money"
          label={t`Minimum price`}
          value={minPrice}
          error={unreadable(minPrice)}
          onChange={(price) => search.filter({ minPrice: price })}
        />
        <NumberInput
          kind="money"
          label={t`Maximum price`}
          value={maxPrice}
          error={unreadable(maxPrice)}
          hint={crossed ? t`This is below the minimum.` : undefined}
          onChange={(price) => search.filter({ maxPrice: price })}
        />
      </Stack>
    </Filter>
  )
})

function rangeLabel({ minPrice, maxPrice }: { minPrice?: number; maxPrice?: number }): string | null {
  const { money } = currentFormats()
  const min = minPrice !== undefined && money(minPrice)
  const max = maxPrice !== undefined && money(maxPrice)
  if (min && max) return `${min} – ${max}`
  if (min) return t`From ${min}`
  return max ? t`Up to ${max}` : null
}
