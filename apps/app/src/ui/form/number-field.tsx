import { parseCents } from '@crm/domain/money'
import { parseDecimal, parseFloor } from '@crm/domain/typed/numbers'
import { t } from '@lingui/core/macro'
import { useState } from 'react'
import { type FieldValues, useController } from 'react-hook-form'
import { currentFormats } from '../../platform/language'
import type { FieldProps } from './field'
import { Input, type InputProps } from './input'

const KINDS = {
  money: { read: parseCents, write: (cents: number) => currentFormats().money(cents), inputMode: 'decimal' },
  decimal: {
    read: parseDecimal,
    write: (value: number) =>
      currentFormats()
        .number(value)
        .replace(/[\s,](?=\d{3})/g, ''),
    inputMode: 'decimal',
  },
  integer: {
    read: (typed: string) => (/^-?\d+$/.test(typed) ? Number(typed) : null),
    write: String,
    inputMode: 'numeric',
  },
  // The full keyboard, for `RDC` and for the minus sign that an iPhone's number pad lacks.
  floor: { read: parseFloor, write: String, inputMode: 'text' },
} as const

interface NumberInputProps extends Omit<InputProps, 'value'> {
  /** `money` is in cents. */
  kind: keyof typeof KINDS
  /** Null when blank, and NaN while what is typed is no number. */
  value: number | null
  onChange: (value: number | null) => void
}

export function NumberInput({ kind, value, onChange, onBlur, error, ...input }: NumberInputProps) {
  const { read, write, inputMode } = KINDS[kind]
  const [typed, setTyped] = useState<{ text: string; value: number | null } | null>(null)
  const written = value === null || Number.isNaN(value) ? '' : write(value)

  function type(text: string) {
    const next = text.trim() === '' ? null : (read(text.trim()) ?? Number.NaN)
    setTyped({ text, value: next })
    onChange(next)
  }

  function leave() {
    // What could not be read stays as it was typed.
    if (!Number.isNaN(value)) setTyped(null)
    if (value !== null) onBlur?.()
  }

  const unreadable = {
    money: t`Enter an amount like 245,000 or 245,000.50.`,
    decimal: t`Enter a number with two decimals at most.`,
    integer: t`Enter a whole number.`,
    floor: t`Enter a floor like 2, R+1, RDC or -1.`,
  }[kind]
  return (
    <Input
      inputMode={inputMode}
      autoComplete="off"
      autoCorrect={false}
      selectTextOnFocus
      {...input}
      value={typed && Object.is(typed.value, value) ? typed.text : written}
      error={error && Number.isNaN(value) ? unreadable : error}
      onChangeText={type}
      onBlur={leave}
    />
  )
}

interface NumberFieldProps<Values extends FieldValues>
  extends
    FieldProps<Values>,
    Pick<NumberInputProps, 'kind' | 'suffix' | 'autoFocus' | 'placeholder' | 'inputMode' | 'error'> {}

export function NumberField<Values extends FieldValues>({
  control,
  name,
  error,
  ...input
}: NumberFieldProps<Values>) {
  const { field, fieldState } = useController({ control, name })
  return (
    <NumberInput
      {...input}
      ref={field.ref}
      value={field.value ?? null}
      error={fieldState.error?.message ?? error}
      onChange={field.onChange}
      onBlur={field.onBlur}
    />
  )
}
