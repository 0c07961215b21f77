import { Children, type ReactNode } from 'react'
import { View, type ViewProps } from 'react-native'
import { keptStyle } from './kept-style'
import { useTheme } from './theme'

interface BoxProps extends ViewProps {
  gap?: number
  /** Takes the space that its siblings leave. */
  grow?: boolean
}

const box = keptStyle((gap: number, grow?: boolean) => ({ gap, ...(grow && { flex: 1, minWidth: 0 }) }))
const row = keptStyle((align: RowProps['align'], wrap?: boolean, spread?: boolean) => ({
  flexDirection: 'row',
  alignItems: align,
  flexWrap: wrap ? 'wrap' : 'nowrap',
  justifyContent: spread ? 'space-between' : 'flex-start',
}))

export function Stack({ gap = 0, grow, style, ...props }: BoxProps) {
  return <View {...props} style={[box(gap, grow), style]} />
}

interface RowProps extends BoxProps {
  wrap?: boolean
  /** Pushes the first and last children to the ends. */
  spread?: boolean
  align?: 'center' | 'flex-start' | 'flex-end' | 'baseline' | 'stretch'
}

export function Row({ gap = 8, grow, wrap, spread, align = 'center', style, ...props }: RowProps) {
  return <View {...props} style={[row(align, wrap, spread), box(gap, grow), style]} />
}

/** Equal columns at a desk, one under the other on a phone unless `always`. */
export function Columns({ always, children }: { always?: boolean; children: ReactNode }) {
  const sideBySide = useTheme().wide || always
  return (
    <View style={{ flexDirection: sideBySide ? 'row' : 'column', gap: sideBySide ? 12 : 16 }}>
      {Children.map(children, (child) => child && <Stack grow={sideBySide}>{child}</Stack>)}
    </View>
  )
}
