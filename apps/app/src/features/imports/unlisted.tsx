import { plural } from '@lingui/core/macro'
import { Text } from '../../ui/text'

/** A preview counts every line, but lists only the first of each kind. */
export function Unlisted({ lines }: { lines: number }) {
  if (lines <= 0) return null
  return (
    <Text size="small" color="muted">
      {plural(lines, {
        one: 'And # more line, not listed here.',
        other: 'And # more lines, not listed here.',
      })}
    </Text>
  )
}
