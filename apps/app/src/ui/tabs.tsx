import type { ReactNode } from 'react'
import { ScrollView } from 'react-native'
import { Row } from './layout'
import type { Choice } from './menu'
import { Text } from './text'
import { makeStyles, useTheme } from './theme'
import { Touchable } from './touchable'

export function Tabs<Value extends string>(props: {
  tabs: Choice<Value>[]
  value: Value
  onChange: (value: Value) => void
  /** Icon buttons at the end of the line. */
  trailing?: ReactNode
}) {
  const { wide } = useTheme()
  const styles = useStyles()
  return (
    <Row spread style={styles.tabs}>
      <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.slide}>
        <Row role="tablist" gap={wide ? 22 : 16}>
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
      </ScrollView>
      {props.trailing}
    </Row>
  )
}

const useStyles = makeStyles(({ colors, target }) => ({
  tabs: { borderBottomWidth: 1, borderColor: colors.border },
  slide: { marginBottom: -1 },
  tab: {
    minHeight: target,
    justifyContent: 'center',
    borderBottomWidth: 2,
    borderColor: 'transparent',
  },
  selected: { borderColor: colors.accent },
}))
