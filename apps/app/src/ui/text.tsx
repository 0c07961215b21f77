import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native'
import { keptStyle } from './kept-style'
import { fonts, makeStyles, type Tone, useTheme } from './theme'

export interface TextProps extends NativeTextProps {
  /** 13, 15 (16 on phones), 20 and 26 points. */
  size?: 'small' | 'body' | 'large' | 'title'
  strong?: boolean
  color?: 'text' | 'muted' | 'accent' | 'onAccent' | Tone
  align?: 'center' | 'right'
  heading?: 1 | 2 | 3
}

const ink = keptStyle((color: string, textAlign: TextProps['align']) => ({ color, textAlign }))

export function Text({ size = 'body', strong, color = 'text', align, heading, style, ...props }: TextProps) {
  const styles = useStyles()
  const bold = strong ?? (heading !== undefined || size === 'large' || size === 'title')
  return (
    <NativeText
      {...(heading && { role: 'heading', 'aria-level': heading })}
      {...props}
      style={[styles[size], bold ? styles.strong : styles.regular, ink(useTextColor(color), align), style]}
    />
  )
}

export function useTextColor(color: NonNullable<TextProps['color']>): string {
  const { colors } = useTheme()
  return isTone(color, colors.tones) ? colors.tones[color].text : colors[color]
}

function isTone(color: string, tones: Record<Tone, unknown>): color is Tone {
  return color in tones
}

const useStyles = makeStyles(({ fontSize }) => ({
  regular: { fontFamily: fonts.regular, fontVariant: ['tabular-nums'], flexShrink: 1, maxWidth: '100%' },
  strong: { fontFamily: fonts.strong, fontVariant: ['tabular-nums'], flexShrink: 1, maxWidth: '100%' },
  small: { fontSize: 13, lineHeight: 18 },
  body: { fontSize, lineHeight: fontSize + 6 },
  large: { fontSize: 20, lineHeight: 26 },
  title: { fontSize: 26, lineHeight: 32 },
}))
