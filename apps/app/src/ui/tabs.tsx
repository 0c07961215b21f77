import type { ReactNode } from 'react'
import { Row } from './layout'
import type { Choice } from './menu'
import { Text } from './text'
import { makeStyles } from './theme'
import { Touchable } from './touchable'

export function Tabs<Value extends string>(props: {
  tabs: Choice<Value>[]
  value: Value
  onChange: (value: Value) => void
  /** Icon buttons at the end of the line. */
  trailing?: ReactNode
}) {
  const styles = useStyles()
  return (
    <Row spread style={styles.tabs}>
      <Row role="tablist" gap={22}>
        {props.tabs.map(({ value, label }) => {
          const selected = value === props.value
          return (
            <Touchable
              key={value}
              role="tab"
              aria-selected={selected}
              feedback="fade"
              onPress={() => props.onChange(value)}
              style={[styles.tab, selected && styles.selected]}
            >
              <Text strong={selected} color={selected ? 'accent' : 'muted'}>
                {label}
              </Text>
            </Touchable>
          )
        })}
      </Row>
      {props.trailing}
    </Row>
  )
}

const useStyles = makeStyles(({ colors, target }) => ({
  tabs: { borderBottomWidth: 1, borderColor: colors.border },
  tab: {
    minHeight: target,
    justifyContent: 'center',
    marginBottom: -1,
    borderBottomWidth: 2,
    borderColor: 'transparent',
  },
  selected: { borderColor: colors.accent },
}))
