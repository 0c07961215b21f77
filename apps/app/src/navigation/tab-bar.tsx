import { View } from 'react-native'
import { Badge } from '../ui/chip'
import { Icon } from '../ui/icon'
import { Text } from '../ui/text'
import { makeStyles } from '../ui/theme'
import { Touchable } from '../ui/touchable'
import { useMenu } from './menu'
import type { TabBarProps } from './navigators'

export function TabBar({ state, navigation, insets }: TabBarProps) {
  const styles = useStyles()
  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {useMenu(state.routes[state.index]?.name).map(({ tab, href, label, icon, current, badge }) => (
        <Touchable
          key={tab}
          href={href}
          // Another tab opens where it was left, and the current one goes back to its first screen.
          onPress={current ? undefined : () => navigation.navigate(tab)}
          aria-current={current && 'page'}
          feedback="fade"
          style={styles.tab}
        >
          <Icon glyph={icon} size={22} color={current ? 'accent' : 'muted'} />
          <Text
            size="small"
            strong={current}
            color={current ? 'accent' : 'muted'}
            numberOfLines={1}
            maxFontSizeMultiplier={1.2}
          >
            {label}
          </Text>
          {badge ? (
            <View style={styles.badge}>
              <Badge count={badge} />
            </View>
          ) : null}
        </Touchable>
      ))}
    </View>
  )
}

const useStyles = makeStyles(({ colors }) => ({
  bar: { flexDirection: 'row', backgroundColor: colors.card, borderTopWidth: 1, borderColor: colors.border },
  tab: { flex: 1, minHeight: 56, alignItems: 'center', justifyContent: 'center' },
  badge: { position: 'absolute', top: 2, left: '55%' },
}))
