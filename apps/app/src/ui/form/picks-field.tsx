import { addToDay, type Day } from '@crm/domain/calendar'
import { t } from '@lingui/core/macro'
import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import { useState } from 'react'
import { type FieldValues, useController } from 'react-hook-form'
import { View } from 'react-native'
import { currentFormats } from '../../platform/language'
import { IconButton } from '../button'
import { Row, Stack } from '../layout'
import { Text } from '../text'
import { makeStyles, radius } from '../theme'
import { Touchable } from '../touchable'
import { Field, type FieldProps } from './field'

/** Several days, ticked on a calendar whose weeks start on Monday. */
export function DaysField<Values extends FieldValues>({ min, ...props }: FieldProps<Values> & { min: Day }) {
  const styles = useStyles()
  const { locale, longDay } = currentFormats()
  const { words, pickOf } = usePicks(props)
  const [first, setFirst] = useState(`${min.slice(0, 7)}-01`)
  const monday = addToDay(first, { days: -((new Date(first).getUTCDay() + 6) % 7) })
  const next = addToDay(first, { months: 1 })
  const days = Array.from({ length: 42 }, (_, rank) => addToDay(monday, { days: rank })).filter(
    (day) => day < next,
  )
  const write = (day: Day, options: Intl.DateTimeFormatOptions) =>
    new Date(day).toLocaleDateString(locale, { ...options, timeZone: 'UTC' })
  return (
    <Field {...words}>
      <Row gap={0}>
        <Stack grow>
          <Text>{write(first, { month: 'long', year: 'numeric' })}</Text>
        </Stack>
        {first > min && (
          <IconButton
            label={t`Previous month`}
            icon={ChevronLeft}
            onPress={() => setFirst(addToDay(first, { months: -1 }))}
          />
        )}
        <IconButton label={t`Next month`} icon={ChevronRight} onPress={() => setFirst(next)} />
      </Row>
      <Row wrap gap={0} role="group" aria-label={props.label}>
        {days.slice(0, 7).map((day) => (
          <Text key={day} aria-hidden size="small" color="muted" align="center" style={styles.seventh}>
            {write(day, { weekday: 'short' })}
          </Text>
        ))}
        {days.map((day) => (
          <View key={day} style={styles.seventh}>
            {day >= first && (
              <Pick
                {...pickOf(day)}
                text={String(Number(day.slice(8)))}
                name={longDay(day)}
                disabled={day < min}
              />
            )}
          </View>
        ))}
      </Row>
    </Field>
  )
}

/** Several short values, such as times of day, all in view. */
export function PicksField<Values extends FieldValues>({
  choices,
  ...props
}: FieldProps<Values> & { choices: string[] }) {
  const styles = useStyles()
  const { words, pickOf } = usePicks(props)
  return (
    <Field {...words}>
      <Row wrap gap={0} role="group" aria-label={props.label}>
        {choices.map((choice) => (
          <View key={choice} style={styles.seventh}>
            <Pick {...pickOf(choice)} text={choice} />
          </View>
        ))}
      </Row>
    </Field>
  )
}

function usePicks<Values extends FieldValues>({ control, name, label, hint }: FieldProps<Values>) {
  const { field, fieldState } = useController({ control, name })
  const picked: string[] = field.value
  function pickOf(value: string) {
    const checked = picked.includes(value)
    const onPress = () =>
      field.onChange(checked ? picked.filter((other) => other !== value) : [...picked, value].sort())
    return { checked, onPress }
  }
  return { words: { label, hint, error: fieldState.error?.message }, pickOf }
}

interface PickProps {
  text: string
  name?: string
  checked: boolean
  disabled?: boolean
  onPress: () => void
}

function Pick({ text, name, checked, ...pressing }: PickProps) {
  const styles = useStyles()
  return (
    <Touchable
      {...pressing}
      role="checkbox"
      aria-label={name}
      aria-checked={checked}
      feedback={checked ? 'fade' : 'fill'}
      style={[styles.pick, checked && styles.checked, pressing.disabled && styles.disabled]}
    >
      <Text strong={checked} color={checked ? 'onAccent' : 'text'} numberOfLines={1} adjustsFontSizeToFit>
        {text}
      </Text>
    </Touchable>
  )
}

const useStyles = makeStyles(({ colors, target }) => ({
  seventh: { width: '14.28%' },
  pick: {
    minHeight: target,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.page,
    borderWidth: 1,
    borderColor: colors.card,
    borderRadius: radius.control,
  },
  checked: { backgroundColor: colors.accent },
  disabled: { backgroundColor: colors.card, opacity: 0.4 },
}))
