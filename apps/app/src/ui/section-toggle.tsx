import { Toggle } from './filters'
import { type Glyph, Icon } from './icon'
import { Row } from './layout'
import type { Choice } from './menu'
import { Text } from './text'
import { makeStyles, radius, useTheme } from './theme'
import { Touchable } from './touchable'

interface SectionToggleProps<Value> {
  label: string
  choices: (Choice<Value> & { icon: Glyph })[]
  value: Value
  onChange: (value: Value) => void
}

/** The sections of a tab. On a phone they share the width, so that none is out of sight. */
export function SectionToggle<Value extends string>(props: SectionToggleProps<Value>) {
  const styles = useStyles()
  if (useTheme().wide) return <Toggle {...props} />
  return (
    <Row wrap gap={0} role="radiogroup" aria-label={props.label}>
      {props.choices.map(({ value, label, icon }) => {
        const on = value === props.value
        const color = on ? 'accent' : 'muted'
        return (
          <Touchable
            key={value}
            role="radio"
            aria-checked={on}
            feedback="fade"
            onPress={() => props.onChange(value)}
            style={[styles.choice, on && styles.on]}
          >
            <Icon glyph={icon} color={color} />
            <Text size="small" color={color}>
              {label}
            </Text>
          </Touchable>
        )
      })}
    </Row>
  )
}

const useStyles = makeStyles(({ colors }) => ({
  choice: {
    flexGrow: 1,
    alignItems: 'center',
    padding: 4,
    paddingTop: 6,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: radius.control,
  },
  on: { backgroundColor: colors.tint, borderColor: colors.accent },
}))
