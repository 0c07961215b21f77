import type { UnitSummary } from '@crm/domain/stock/unit-contract'
import { memo } from 'react'
import { View } from 'react-native'
import { paths } from '../../data/paths'
import { keptStyle } from '../../ui/kept-style'
import { Text } from '../../ui/text'
import { makeStyles, radius, useTheme } from '../../ui/theme'
import { asCheckbox, TickMark, type TickState } from '../../ui/ticks'
import { Touchable } from '../../ui/touchable'
import { typeAndSurface, unitPriceLabel, unitStandingLabel, unitStatusTone } from './labels'
import { readUnitAhead, type UnitSelection } from './unit-selection'

interface UnitTileProps extends Pick<UnitSelection, 'onSelect'> {
  unit: UnitSummary
  width: number
  selected: boolean
  tick?: TickState
  onToggle?: (unit: UnitSummary) => void
}

/** Memoized, as a screen has dozens and selecting one changes two. */
export const UnitTile = memo(function UnitTile({
  unit,
  width,
  selected,
  onSelect,
  tick,
  onToggle,
}: UnitTileProps) {
  const styles = useStyles()
  const tone = unitStatusTone[unit.status]
  const backgroundColor = useTheme().colors.tones[tone].tint
  const pressing = tick
    ? asCheckbox(tick, () => onToggle?.(unit))
    : {
        href: paths.unit(unit.id),
        onPress: onSelect && (() => onSelect(unit)),
        onPointerDown: () => readUnitAhead(unit),
        'aria-current': selected,
      }
  return (
    <Touchable
      {...pressing}
      feedback="fade"
      style={[styles.tile, { width }, unit.status === 'withheld' ? styles.withheld : filled(backgroundColor)]}
    >
      <View style={styles.top}>
        <Text strong color={tone} numberOfLines={1}>
          {unit.lot}
        </Text>
        <Text size="small" color={tone}>
          {unitStandingLabel(unit)}
        </Text>
      </View>
      <Text size="small" color={tone}>
        {typeAndSurface(unit)}
      </Text>
      <Text size="small" color={tone}>
        {unitPriceLabel(unit)}
      </Text>
      {tick && (
        <View style={styles.tick}>
          <TickMark tick={tick} />
        </View>
      )}
      {(selected || tick === 'on') && <View style={styles.outline} />}
    </Touchable>
  )
})

const filled = keptStyle((backgroundColor: string) => ({ backgroundColor }))

const useStyles = makeStyles(({ colors }) => ({
  tile: { paddingHorizontal: 10, paddingVertical: 6, borderRadius: radius.control },
  // Hollow, so that it is not taken for a sold one.
  withheld: { boxShadow: `inset 0 0 0 1px ${colors.control}` },
  top: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    alignItems: 'baseline',
    columnGap: 4,
  },
  tick: { position: 'absolute', right: 8, bottom: 7 },
  outline: {
    position: 'absolute',
    inset: -3,
    borderWidth: 2,
    borderColor: colors.accent,
    borderRadius: radius.control + 3,
  },
}))
