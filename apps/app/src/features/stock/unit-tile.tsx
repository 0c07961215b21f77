import type { UnitSummary } from '@crm/domain/stock/unit-contract'
import { memo } from 'react'
import { View } from 'react-native'
import { paths } from '../../data/paths'
import { Row } from '../../ui/layout'
import { Text } from '../../ui/text'
import { makeStyles, radius, useTheme } from '../../ui/theme'
import { Touchable } from '../../ui/touchable'
import { typeAndSurface, unitPriceLabel, unitStatusLabel, unitStatusTone } from './labels'
import type { UnitSelection } from './unit-selection'

interface UnitTileProps extends Pick<UnitSelection, 'onSelect'> {
  unit: UnitSummary
  selected: boolean
}

/** Memoized, as a building has hundreds and selecting one changes two. */
export const UnitTile = memo(function UnitTile({ unit, selected, onSelect }: UnitTileProps) {
  const styles = useStyles()
  const tone = unitStatusTone[unit.status]
  const backgroundColor = useTheme().colors.tones[tone].tint
  return (
    <Touchable
      href={paths.unit(unit.id)}
      onPress={onSelect && (() => onSelect(unit))}
      aria-current={selected}
      feedback="fade"
      style={[styles.tile, unit.status === 'withheld' ? styles.withheld : { backgroundColor }]}
    >
      <Row spread wrap gap={0} align="baseline" style={styles.top}>
        <Text strong color={tone} numberOfLines={1}>
          {unit.lot}
        </Text>
        <Text size="small" color={tone}>
          {unitStatusLabel(unit.status)}
        </Text>
      </Row>
      <Text size="small" color={tone}>
        {typeAndSurface(unit)}
      </Text>
      <Text size="small" color={tone}>
        {unitPriceLabel(unit)}
      </Text>
      {selected && <View style={styles.outline} />}
    </Touchable>
  )
})

const useStyles = makeStyles(({ colors }) => ({
  tile: { flexGrow: 1, paddingHorizontal: 10, paddingVertical: 6, borderRadius: radius.control },
  // Hollow, so that it is not taken for a sold one.
  withheld: { boxShadow: `inset 0 0 0 1px ${colors.control}` },
  top: { columnGap: 4 },
  outline: {
    position: 'absolute',
    inset: -3,
    borderWidth: 2,
    borderColor: colors.accent,
    borderRadius: radius.control + 3,
  },
}))
