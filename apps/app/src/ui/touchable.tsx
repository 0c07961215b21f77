import type { ReactNode } from 'react'
import {
  type GestureResponderEvent,
  Platform,
  Pressable,
  type PressableProps,
  type ViewProps,
} from 'react-native'
import { useFollowLink } from './links'
import { useTheme } from './theme'

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  /** A screen's address. On the web it is a real link, which also opens in a new tab. With `onPress`, a plain tap does that instead. */
  href?: string
  onPress?: () => void
  /** `fill` tints the background under the pointer; `fade` suits what has a colour of its own. */
  feedback?: 'fill' | 'fade'
  style?: ViewProps['style']
  children: ReactNode
}

export function Touchable({ href, onPress, feedback = 'fill', style, ...props }: TouchableProps) {
  const { colors } = useTheme()
  const follow = useFollowLink()

  function press(event: GestureResponderEvent) {
    if (href && opensElsewhere(event)) return
    event.preventDefault()
    if (onPress) onPress()
    else if (href) follow(href)
  }

  return (
    <Pressable
      role={href ? 'link' : 'button'}
      {...(Platform.OS === 'web' && !props.disabled && { href })}
      {...props}
      onPress={press}
      style={({ pressed, hovered }: { pressed: boolean; hovered?: boolean }) => [
        style,
        hovered &&
          !props.disabled &&
          (feedback === 'fill' ? { backgroundColor: colors.hover } : { opacity: 0.92 }),
        pressed && { opacity: 0.7 },
      ]}
    />
  )
}

function opensElsewhere({ nativeEvent }: GestureResponderEvent): boolean {
  return ['metaKey', 'ctrlKey', 'shiftKey'].some((key) => Reflect.get(nativeEvent, key) === true)
}
