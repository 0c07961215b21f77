import { type ComponentProps, use, useState } from 'react'
import { TextInput, View } from 'react-native'
import { afterClick } from '../../platform/after-click'
import { Text } from '../text'
import { useTheme } from '../theme'
import { Field, type Labelled } from './field'
import { SubmitContext } from './form'
import { useInputStyles } from './input-styles'

export interface InputProps extends Labelled, Omit<ComponentProps<typeof TextInput>, 'onBlur' | 'onChange'> {
  error?: string
  /** A unit or a remark, inside the frame at the right. */
  suffix?: string
  onBlur?: () => void
  /** For a long text. */
  minHeight?: number
}

/** A labelled text input that belongs to no form. The fields are built on it. */
export function Input({ label, hint, error, suffix, onBlur, minHeight, ...input }: InputProps) {
  const { colors } = useTheme()
  const styles = useInputStyles()
  const submit = use(SubmitContext)
  const [focused, setFocused] = useState(false)
  return (
    <Field label={label} hint={hint} error={error}>
      <View
        style={[
          styles.frame,
          input.readOnly && styles.locked,
          focused && styles.focused,
          Boolean(error) && styles.invalid,
        ]}
      >
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          placeholderTextColor={colors.muted}
          onSubmitEditing={input.multiline ? undefined : submit}
          {...input}
          onFocus={() => setFocused(true)}
          onBlur={() => {
            setFocused(false)
            if (onBlur) afterClick(onBlur)
          }}
          style={[
            styles.input,
            input.multiline && styles.multiline,
            minHeight !== undefined && { minHeight },
          ]}
        />
        {suffix !== undefined && <Text color="muted">{suffix}</Text>}
      </View>
    </Field>
  )
}
