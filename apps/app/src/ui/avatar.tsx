import { View } from 'react-native'
import { Text } from './text'
import { radius, useTheme } from './theme'

/** A person's initials in a circle, or with `brand` an organization's in a square. */
export function Avatar({ name, brand }: { name: string; brand?: boolean }) {
  const { colors } = useTheme()
  const letters = name.split(/\s+/).flatMap((word) => /[\p{Letter}\d]/u.exec(word) ?? [])
  const initials = letters.filter((_, index) => index === 0 || index === letters.length - 1).join('')
  const look = brand
    ? { backgroundColor: colors.accent, borderRadius: radius.control }
    : { backgroundColor: colors.tint, borderRadius: radius.pill }
  return (
    <View
      aria-hidden
      style={[look, { width: 32, height: 32, alignItems: 'center', justifyContent: 'center' }]}
    >
      <Text size="small" strong color={brand ? 'onAccent' : 'accent'} allowFontScaling={false}>
        {initials.toUpperCase()}
      </Text>
    </View>
  )
}
