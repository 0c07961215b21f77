import { Row } from './layout'
import type { Choice } from './menu'
import { Text } from './text'
import { makeStyles, radius, type Tone, useTheme } from './theme'
import { Touchable } from './touchable'

interface CountToggleProps<Value> {
  label: string
  /** A count takes its tone unless it is zero. */
  choices: (Choice<Value> & { count?: number; tone?: Tone })[]
  value: Value
  onChange: (value: Value) => void
}

/** A few views, each with how much it holds. They share the width of a phone. */
export function CountToggle<Value extends string>(props: CountToggleProps<Value>) {
  const { wide } = useTheme()
  const styles = useStyles()
  return (
    <Row role="radiogroup" aria-label={props.label} align="stretch" gap={wide ? 8 : 6} style={styles.group}>
      {props.choices.map(({ value, label, count, tone }) => (
        <Touchable
          key={value}
          role="radio"
          aria-checked={value === props.value}
          feedback="fade"
          onPress={() => props.onChange(value)}
          style={[styles.choice, value === props.value && styles.on]}
        >
          <Text strong color={count ? tone : 'muted'}>
            {count ?? '–'}
          </Text>
          <Text size={wide ? 'body' : 'small'} align="center">
            {label}
          </Text>
        </Touchable>
      ))}
    </Row>
  )
}

const useStyles = makeStyles(({ colors, wide }) => ({
  group: { marginVertical: wide ? 0 : 4 },
  choice: {
    ...(wide
      ? { flexDirection: 'row', gap: 6, minHeight: 32, paddingHorizontal: 10 }
      : { flex: 1, padding: 4 }),
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.control,
    borderRadius: radius.control,
  },
  on: { backgroundColor: colors.tint, borderColor: colors.accent },
}))
