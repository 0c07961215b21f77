import { t } from '@lingui/core/macro'
import ChevronDown from 'lucide-react-native/icons/chevron-down'
import { type FieldValues, useController } from 'react-hook-form'
import { Icon } from '../icon'
import { type Choice, MenuItem } from '../menu'
import { Popover } from '../popover'
import { Text } from '../text'
import { Touchable } from '../touchable'
import { Field, type FieldProps } from './field'
import { useInputStyles } from './input-styles'

interface SelectFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  choices: Choice<string | number | null>[]
  disabled?: boolean
}

/** One of many choices, in a menu. For two to four, `ChoiceField` saves a tap. */
export function SelectField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  choices,
  disabled,
}: SelectFieldProps<Values>) {
  const styles = useInputStyles()
  const { field, fieldState } = useController({ control, name })
  const chosen = choices.find(({ value }) => value === (field.value ?? null))
  const shown = chosen?.label ?? t`Choose…`

  const trigger = (open: () => void, isOpen: boolean) => (
    <Touchable
      aria-label={`${label}, ${shown}`}
      aria-expanded={isOpen}
      disabled={disabled}
      onPress={open}
      style={[styles.frame, disabled && styles.locked, fieldState.invalid && styles.invalid]}
    >
      <Text color={chosen ? 'text' : 'muted'} numberOfLines={1} style={{ flex: 1 }}>
        {shown}
      </Text>
      <Icon glyph={ChevronDown} color="muted" size={16} />
    </Touchable>
  )
  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <Popover title={label} trigger={trigger}>
        {(close) =>
          choices.map((choice) => (
            <MenuItem
              key={String(choice.value)}
              role="radio"
              label={choice.label}
              checked={choice === chosen}
              onPress={() => {
                field.onChange(choice.value)
                close()
              }}
            />
          ))
        }
      </Popover>
    </Field>
  )
}
