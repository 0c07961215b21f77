import type { DayInputProps } from './day-input'

const INCOMPLETE = 'incomplete'

export function DayInput({ label, value, onChange, textStyle, ...input }: DayInputProps) {
  // A date that is half typed reads as blank, and must not erase the one that was saved.
  const read = ({ target }: { target: HTMLInputElement }) =>
    onChange(target.validity.badInput ? INCOMPLETE : target.value || null)
  return (
    <input
      {...input}
      type="date"
      aria-label={label}
      value={value === INCOMPLETE ? '' : (value ?? '')}
      onChange={read}
      onKeyUp={({ currentTarget }) => read({ target: currentTarget })}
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
