import type { Day } from '@crm/domain/calendar'
import { day } from '@crm/domain/fields'
import { useState } from 'react'
import { type FieldValues, useController } from 'react-hook-form'
import { Platform, View } from 'react-native'
import { afterClick } from '../../platform/after-click'
import { DayInput } from '../../platform/day-input'
import { currentFormats } from '../../platform/language'
import { Field, type FieldProps } from './field'
import { useInputStyles } from './input-styles'

type DayFieldProps<Values extends FieldValues> = FieldProps<Values> & { min?: Day; max?: Day; error?: string }

export function DayField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  min,
  max,
  error,
}: DayFieldProps<Values>) {
  const styles = useInputStyles()
  const { field, fieldState } = useController({ control, name })
  const [focused, setFocused] = useState(false)
  const message = fieldState.error?.message ?? error
  // A browser orders day and month by its own language, which may not be the app's.
  const chosen = Platform.OS === 'web' ? day.safeParse(field.value).data : undefined
  return (
    <Field label={label} hint={hint ?? (chosen && currentFormats().longDay(chosen))} error={message}>
      <View style={[styles.frame, focused && styles.focused, message !== undefined && styles.invalid]}>
        <DayInput
          label={label}
          min={min}
          max={max}
          textStyle={styles.text}
          value={field.value ?? null}
          onChange={field.onChange}
          onFocus={() => setFocused(true)}
          onBlur={() => {
            setFocused(false)
            afterClick(field.onBlur)
          }}
        />
      </View>
    </Field>
  )
}
