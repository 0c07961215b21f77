import type { Day } from '@crm/domain/calendar'
import { useState } from 'react'
import { type FieldValues, useController } from 'react-hook-form'
import { View } from 'react-native'
import { afterClick } from '../../platform/after-click'
import { DayInput } from '../../platform/day-input'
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
  return (
    <Field label={label} hint={hint} error={message}>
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
