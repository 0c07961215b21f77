import { Row } from './layout'
import { Text } from './text'
import { makeStyles, radius, useTheme } from './theme'
import { Touchable, type TouchableProps } from './touchable'

interface Tile extends Pick<TouchableProps, 'href' | 'onPress'> {
  label: string
  value: string
  detail: string
  /** Given to a tile that is a filter. */
  checked?: boolean
}

/** Headline figures: one line at a desk, two by two on a phone. */
export function Tiles({ tiles }: { tiles: Tile[] }) {
  const { wide } = useTheme()
  const styles = useStyles()
  return (
    <Row wrap align="stretch" gap={wide ? 12 : 8}>
      {tiles.map(({ label, value, detail, checked, ...pressing }) => (
        <Touchable
          key={label}
          {...pressing}
          {...(checked !== undefined && { role: 'checkbox', 'aria-checked': checked })}
          aria-label={[label, value, detail].join(', ')}
          feedback={checked ? 'fade' : 'fill'}
          style={[styles.tile, checked && styles.checked]}
        >
          <Text size="small" strong color="muted">
            {label}
          </Text>
          <Text size={wide ? 'title' : 'large'}>{value}</Text>
          <Text size="small" color="muted">
            {detail}
          </Text>
        </Touchable>
      ))}
    </Row>
  )
}

const useStyles = makeStyles(({ colors, wide }) => ({
  tile: {
    flexGrow: 1,
    flexBasis: wide ? '20%' : '40%',
    gap: 2,
    padding: wide ? 16 : 12,
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
  },
  checked: { backgroundColor: colors.tint, borderColor: colors.accent },
}))
