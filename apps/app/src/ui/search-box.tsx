import Search from 'lucide-react-native/icons/search'
import { type ComponentProps, useState } from 'react'
import { TextInput, View } from 'react-native'
import { useInputStyles } from './form/input-styles'
import { Icon } from './icon'
import { useTheme } from './theme'

interface SearchBoxProps extends Pick<
  ComponentProps<typeof TextInput>,
  'ref' | 'autoFocus' | 'onSubmitEditing'
> {
  /** Says what can be typed, and is its placeholder too. */
  label: string
  value: string
  onChange: (value: string) => void
  /** Its width at a desk, in a line of filters. */
  width?: number
}

export function SearchBox({ label, value, onChange, width, ...input }: SearchBoxProps) {
  const { colors, wide } = useTheme()
  const styles = useInputStyles()
  const [focused, setFocused] = useState(false)
  return (
    <View
      style={[
        styles.frame,
        focused && styles.focused,
        wide && width !== undefined && { width, minHeight: 32 },
      ]}
    >
      <Icon glyph={Search} color="muted" size={16} />
      <TextInput
        {...input}
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.muted}
        value={value}
        onChangeText={onChange}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        maxLength={200}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
    </View>
  )
}
