import { t } from '@lingui/core/macro'
import { type FieldValues, useController } from 'react-hook-form'
import { Tick } from '../../ui/form/choice-field'
import { Field, type FieldProps } from '../../ui/form/field'
import { Row } from '../../ui/layout'
import type { Choice } from '../../ui/menu'

/** A few choices, of which one or more must be ticked. */
export function TicksField<Values extends FieldValues>({
  control,
  name,
  label,
  choices,
}: FieldProps<Values> & { choices: Choice<string>[] }) {
  const { field, fieldState } = useController({ control, name })
  const ticked: string[] = field.value
  return (
    <Field label={label} error={fieldState.error && t`Choose at least one.`}>
      <Row wrap role="group" aria-label={label}>
        {choices.map(({ value, ...words }) => (
          <Tick
            key={value}
            {...words}
            checked={ticked.includes(value)}
            onChange={(on) =>
              field.onChange(on ? [...ticked, value] : ticked.filter((other) => other !== value))
            }
          />
        ))}
      </Row>
    </Field>
  )
}
