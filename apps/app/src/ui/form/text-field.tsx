import { type FieldValues, type Path, useController } from 'react-hook-form'
import type { FieldProps } from './field'
import { Input, type InputProps } from './input'

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false } as const

const KINDS = {
  text: {},
  name: { autoCapitalize: 'words', autoCorrect: false, autoComplete: 'off' },
  code: { autoCapitalize: 'characters', autoCorrect: false, autoComplete: 'off' },
  email: { ...VERBATIM, inputMode: 'email', autoComplete: 'off' },
  username: { ...VERBATIM, inputMode: 'email', autoComplete: 'username' },
  phone: { inputMode: 'tel', autoComplete: 'off' },
  password: { ...VERBATIM, secureTextEntry: true, autoComplete: 'current-password' },
  newPassword: { ...VERBATIM, secureTextEntry: true, autoComplete: 'new-password' },
  paragraph: { multiline: true },
} as const

interface TextFieldProps<Values extends FieldValues>
  extends FieldProps<Values>, Pick<InputProps, 'autoFocus' | 'placeholder' | 'readOnly'> {
  /** Chooses the keypad, the corrections and what the device offers to fill in. */
  kind?: keyof typeof KINDS
  /** A field whose error this one can clear. */
  alsoChecks?: Path<Values>
}

export function TextField<Values extends FieldValues>({
  control,
  name,
  kind = 'text',
  alsoChecks,
  ...input
}: TextFieldProps<Values>) {
  const { field, fieldState } = useController({ control, name, rules: { deps: alsoChecks } })
  const value: string = field.value ?? ''
  return (
    <Input
      {...KINDS[kind]}
      {...input}
      ref={field.ref}
      value={value}
      error={fieldState.error?.message}
      onChangeText={field.onChange}
      // Passing through an empty field is no mistake yet.
      onBlur={value === '' ? undefined : field.onBlur}
    />
  )
}
