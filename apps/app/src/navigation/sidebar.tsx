import { t } from '@lingui/core/macro'
import { getFocusedRouteNameFromRoute } from '@react-navigation/native'
import Search from 'lucide-react-native/icons/search'
import { memo } from 'react'
import { ScrollView, View } from 'react-native'
import { useMe } from '../data/me'
import { paths } from '../data/paths'
import { roleLabel } from '../features/accounts/labels'
import { moreLinks } from '../features/accounts/more-links'
import { isSearchKey, useShortcut } from '../platform/keyboard'
import { Avatar } from '../ui/avatar'
import { Badge } from '../ui/chip'
import { useInputStyles } from '../ui/form/input-styles'
import { Icon } from '../ui/icon'
import { Row, Stack } from '../ui/layout'
import { useFollowLink } from '../ui/links'
import { Text } from '../ui/text'
import { makeStyles, radius } from '../ui/theme'
import { Touchable } from '../ui/touchable'
import { type MenuEntry, useMenu } from './menu'
import type { TabBarProps } from './navigators'
import { tabOf } from './screens'

/** The tabs at a desk, with More opened out. */
export function Sidebar({ state, insets }: TabBarProps) {
  const tab = state.routes[state.index]
  return <Links tab={tab?.name} screen={tab && getFocusedRouteNameFromRoute(tab)} top={insets.top} />
}

// Memoized, as every change of address comes through here.
const Links = memo(function Links({ tab, screen, top }: { tab?: string; screen?: string; top: number }) {
  const styles = useStyles()
  const me = useMe()
  const entries: MenuEntry[] = useMenu(tabOf(screen) ?? tab).filter(({ href }) => href !== paths.more)
  const [figures, administration] = moreLinks(me.role).map((links) =>
    links.map(({ screens, ...link }) => (
      <Entry key={link.href} {...link} current={screens.includes(screen ?? '')} />
    )),
  )

  return (
    <Stack role="navigation" gap={12} style={[styles.sidebar, { paddingTop: top + 16 }]}>
      <Row style={styles.brand}>
        <Avatar brand name={me.organization.name} />
        <Text strong numberOfLines={2}>
          {me.organization.name}
        </Text>
      </Row>
      <SearchLink />
      <ScrollView contentContainerStyle={styles.entries}>
        {entries.map((entry) => (
          <Entry key={entry.href} {...entry} />
        ))}
        {figures}
        {administration && <View style={styles.divider} />}
        {administration}
      </ScrollView>
      <Touchable href={paths.more} style={[styles.entry, styles.account]}>
        <Avatar name={me.name} />
        <Stack grow>
          <Text strong numberOfLines={1}>
            {me.name}
          </Text>
          <Text size="small" color="muted">
            {roleLabel(me.role)}
          </Text>
        </Stack>
      </Touchable>
    </Stack>
  )
})

function Entry({ label, icon, href, current, badge }: MenuEntry) {
  const styles = useStyles()
  const color = current ? 'accent' : 'muted'
  return (
    <Touchable
      href={href}

      aria-current={current && 'page'}
      feedback={current ? 'fade' : 'fill'}
      style={[styles.entry, current && styles.current]}
    >
      <Icon glyph={icon} color={color} />
      <Text strong={current} color={color} style={styles.label}>
        {label}
      </Text>
      {badge ? <Badge count={badge} /> : null}
    </Touchable>
  )
}

function SearchLink() {
  const styles = useStyles()
  const follow = useFollowLink()
  useShortcut(isSearchKey, () => follow(paths.search))
  return (
    <Touchable href={paths.search} style={useInputStyles().frame}>
      <Icon glyph={Search} color="muted" size={16} />
      <Text color="muted" style={styles.label}>{t`Search`}</Text>
      <Text size="small" color="muted">
        Ctrl K
      </Text>
    </Touchable>
  )
}

const useStyles = makeStyles(({ colors }) => ({
  sidebar: {
    width: 232,
    padding: 12,
    backgroundColor: colors.page,
    borderRightWidth: 1,
    borderColor: colors.border,
  },
  brand: { paddingHorizontal: 8, paddingVertical: 4 },
  // The padding leaves room for the focus ring.
  entries: { gap: 2, padding: 2 },
  divider: { height: 1, margin: 8, backgroundColor: colors.border },
  entry: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 10,
    borderRadius: radius.control,
  },
  current: { backgroundColor: colors.tint },
  account: { paddingVertical: 6, paddingHorizontal: 8 },
  label: { flex: 1 },
}))
