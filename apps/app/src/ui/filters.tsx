import { t } from '@lingui/core/macro'
import ChevronDown from 'lucide-react-native/icons/chevron-down'
import X from 'lucide-react-native/icons/x'
import type { ReactNode } from 'react'
import { ScrollView, View } from 'react-native'
import { Button } from './button'
import { type Glyph, Icon } from './icon'
import { Row } from './layout'
import { type Choice, MenuItem } from './menu'
import { Popover } from './popover'
import { Text } from './text'
import { makeStyles, radius, useTheme } from './theme'
import { Touchable } from './touchable'

/** A line of filters: it wraps at a desk, and slides sideways on a phone. */
export function FilterBar({ children }: { children: ReactNode }) {
  const styles = useStyles()
  if (useTheme().wide) return <Row wrap>{children}</Row>
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={styles.barContent}
    >
      {children}
    </ScrollView>
  )
}

interface FilterProps {
  label: string
  /** What is chosen, in a few words, or null while the filter is off. */
  summary: string | null
  onClear: () => void
  children: ReactNode
}

export function Filter({ label, summary, onClear, children }: FilterProps) {
  const styles = useStyles()
  const trigger = (open: () => void, isOpen: boolean) => (
    <View style={[styles.pill, summary !== null && styles.on]}>
      <Touchable
        feedback="fade"
        aria-label={summary ? `${label}, ${summary}` : label}
        aria-expanded={isOpen}
        onPress={open}
        style={styles.press}
      >
        <Text numberOfLines={1}>{summary ?? label}</Text>
        {summary === null && <Icon glyph={ChevronDown} size={16} />}
      </Touchable>
      {summary !== null && (
        <Touchable
          feedback="fade"
          aria-label={t`Clear the filter ${label}`}
          onPress={onClear}
          style={styles.clear}
        >
          <Icon glyph={X} size={16} />
        </Touchable>
      )}
    </View>
  )
  return (
    <Popover
      title={label}
      trigger={trigger}
      footer={(close) => <Button kind="primary" grow label={t`Done`} onPress={close} />}
    >
      {() => children}
    </Popover>
  )
}

interface ChoiceFilterProps<Value> {
  label: string
  choices: Choice<Value>[]
  values: readonly Value[]
  onChange: (values: Value[]) => void
  /** Choosing one replaces the last. */
  single?: boolean
}

export function ChoiceFilter<Value>({ label, choices, values, onChange, single }: ChoiceFilterProps<Value>) {
  const chosen = choices.filter(({ value }) => values.includes(value))
  function toggle(value: Value) {
    if (values.includes(value)) onChange(values.filter((other) => other !== value))
    else onChange(single ? [value] : [...values, value])
  }
  return (
    <Filter
      label={label}
      summary={chosen.map((choice) => choice.label).join(', ') || null}
      onClear={() => onChange([])}
    >
      {choices.map(({ value, label: name }) => (
        <MenuItem
          key={String(value)}
          role="checkbox"
          label={name}
          checked={values.includes(value)}
          onPress={() => toggle(value)}
        />
      ))}
    </Filter>
  )
}

interface ToggleProps<Value> {
  label: string
  choices: (Choice<Value> & { icon?: Glyph })[]
  value: Value
  onChange: (value: Value) => void
}

/** A few views or scopes, of which one is always on. */
export function Toggle<Value>({ label, choices, value, onChange }: ToggleProps<Value>) {
  const styles = useStyles()
  return (
    <Row wrap role="radiogroup" aria-label={label}>
      {choices.map((choice) => (
        <Touchable
          key={String(choice.value)}
          role="radio"
          aria-checked={choice.value === value}
          feedback="fade"
          onPress={() => onChange(choice.value)}
          style={[styles.pill, styles.press, choice.value === value && styles.on]}
        >
          {choice.icon && <Icon glyph={choice.icon} size={16} />}
          <Text numberOfLines={1}>{choice.label}</Text>
        </Touchable>
      ))}
    </Row>
  )
}

const useStyles = makeStyles(({ colors, wide, gutter }) => ({
  bar: { flexGrow: 0, flexShrink: 0, marginHorizontal: -gutter },
  barContent: { gap: 8, paddingHorizontal: gutter },
  pill: {
    flexDirection: 'row',
    minHeight: wide ? 32 : 44,
    maxWidth: 260,
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.control,
    borderRadius: wide ? radius.control : radius.pill,
  },
  on: { backgroundColor: colors.tint, borderColor: colors.accent },
  press: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: wide ? 10 : 11,
  },
  clear: { justifyContent: 'center', paddingLeft: 4, paddingRight: wide ? 8 : 14, marginLeft: -4 },
}))
