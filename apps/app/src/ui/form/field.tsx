import type { ReactNode } from 'react'
import type { Control, FieldValues, Path } from 'react-hook-form'
import { Stack } from '../layout'
import { Text } from '../text'

export interface Labelled {
  label: string
  hint?: string
}

/** What every field takes: its place in a react-hook-form, and its words. */
export interface FieldProps<Values extends FieldValues> extends Labelled {
  control: Control<Values>
  name: Path<Values>
}

/** A label above a control, and beneath it the error or else the hint. */
export function Field({ label, hint, error, children }: Labelled & { error?: string; children: ReactNode }) {
  return (
    <Stack gap={4}>
      <Text strong>{label}</Text>
      {children}
      {error ? (
        <Text role="alert" color="red">
          {error}
        </Text>
      ) : (
        hint !== undefined && (
          <Text size="small" color="muted">
            {hint}
          </Text>
        )
      )}
    </Stack>
  )
}
