import Check from 'lucide-react-native/icons/check'
import { type FieldValues, useController } from 'react-hook-form'
import { View } from 'react-native'
import { Icon } from '../icon'
import { Stack } from '../layout'
import type { Choice } from '../menu'
import { Text } from '../text'
import { makeStyles, radius } from '../theme'
import { Touchable } from '../touchable'
import { Field, type FieldProps, type Labelled } from './field'

type ChoiceFieldProps<Values extends FieldValues> = FieldProps<Values> & {
  choices: Choice<string | number | boolean>[]
}

/** A few choices, all in view: side by side, or one under the other when they have hints. */
export function ChoiceField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  choices,
}: ChoiceFieldProps<Values>) {
  const styles = useStyles()
  const { field, fieldState } = useController({ control, name })
  const stacked = choices.some((choice) => choice.hint !== undefined)
  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <View role="radiogroup" aria-label={label} style={stacked ? styles.stacked : styles.inline}>
        {choices.map(({ value, ...words }) => (
          <Tick
            key={String(value)}
            {...words}
            role="radio"
            checked={value === field.value}
            onChange={() => field.onChange(value)}
          />
        ))}
      </View>
    </Field>
  )
}

export function CheckField<Values extends FieldValues>({ control, name, ...words }: FieldProps<Values>) {
  const { field, fieldState } = useController({ control, name })
  return (
    <Stack gap={4}>
      <Tick {...words} checked={field.value === true} onChange={field.onChange} />
      {fieldState.error && (
        <Text role="alert" color="red">
          {fieldState.error.message}
        </Text>
      )}
    </Stack>
  )
}

interface TickProps extends Labelled {
  role?: 'checkbox' | 'radio'
  checked: boolean
  onChange: (checked: boolean) => void
}

/** A framed checkbox or radio button that belongs to no form. */
export function Tick({ role = 'checkbox', label, hint, checked, onChange }: TickProps) {
  const styles = useStyles()
  return (
    <Touchable
      role={role}
      aria-checked={checked}
      feedback={checked ? 'fade' : 'fill'}
      onPress={() => onChange(!checked)}
      style={[styles.choice, checked && styles.chosen]}
    >
      <View style={[styles.mark, role === 'radio' && styles.round, checked && styles.marked]}>
        {checked && <Icon glyph={Check} color="onAccent" size={13} />}
      </View>
      <Stack style={styles.words}>
        <Text strong={hint !== undefined}>{label}</Text>
        {hint !== undefined && (
          <Text size="small" color="muted">
            {hint}
          </Text>
        )}
      </Stack>
    </Touchable>
  )
}

const useStyles = makeStyles(({ colors, target }) => ({
  stacked: { gap: 8 },
  inline: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  choice: {
    flexGrow: 1,
    minHeight: target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 12,
    paddingVertical: 6,
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.control,
    borderRadius: radius.control,
  },
  chosen: { backgroundColor: colors.tint, borderColor: colors.accent },
  words: { flexShrink: 1 },
  mark: {
    width: 18,
    height: 18,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.muted,
    borderRadius: 4,
  },
  round: { borderRadius: radius.pill },
  marked: { backgroundColor: colors.accent, borderColor: colors.accent },
}))
