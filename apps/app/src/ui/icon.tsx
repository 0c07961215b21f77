import type { LucideIcon } from 'lucide-react-native'
import { type TextProps, useTextColor } from './text'

/** Import each icon by itself, from `lucide-react-native/icons/…`: the index would bundle them all. */
export type Glyph = LucideIcon

export function Icon({
  glyph: Drawing,
  color = 'text',
  size = 18,
}: {
  glyph: Glyph
  color?: TextProps['color']
  size?: number
}) {
  return (
    <Drawing
      aria-hidden
      color={useTextColor(color)}
      size={size}
      strokeWidth={1.75}
      style={{ flexShrink: 0 }}
    />
  )
}
