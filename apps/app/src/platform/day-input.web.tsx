import type { DayInputProps } from './day-input'

export function DayInput({ label, value, onChange, textStyle, ...input }: DayInputProps) {
  return (
    <input
      {...input}
      type="date"
      aria-label={label}
      value={value ?? ''}
      onChange={(event) => onChange(event.target.value || null)}
      style={{
        ...textStyle,
        flex: 1,
        minWidth: 0,
        alignSelf: 'stretch',
        border: 0,
        padding: 0,
        background: 'none',
      }}
    />
  )
}
