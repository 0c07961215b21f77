import { View } from 'react-native'
import { keptStyle } from './kept-style'
import { Text } from './text'
import { radius, type Tone, useTheme } from './theme'

const pill = keptStyle((backgroundColor: string) => ({
  backgroundColor,
  borderRadius: radius.pill,
  paddingHorizontal: 9,
  paddingVertical: 2,
  maxWidth: '100%',
}))

/** A status: its colour always comes with its word. */
export function Chip({ label, tone }: { label: string; tone: Tone }) {
  const backgroundColor = useTheme().colors.tones[tone].tint
  return (
    <View style={pill(backgroundColor)}>
      <Text size="small" strong color={tone} numberOfLines={1}>
        {label}
      </Text>
    </View>
  )
}

export function Badge({ count }: { count: number }) {
  const backgroundColor = useTheme().colors.accent
  return (
    <View
      style={{
        backgroundColor,
        borderRadius: radius.pill,
        minWidth: 20,
        paddingHorizontal: 6,
        paddingVertical: 1,
      }}
    >
      <Text size="small" strong color="onAccent" align="center" numberOfLines={1}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  )
}
