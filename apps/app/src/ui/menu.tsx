import { t } from '@lingui/core/macro'
import Check from 'lucide-react-native/icons/check'
import Ellipsis from 'lucide-react-native/icons/ellipsis'
import { ActivityIndicator } from 'react-native'
import { useOffline } from '../platform/connectivity'
import { Button, IconButton } from './button'
import { type Glyph, Icon } from './icon'
import { useFollowLink } from './links'
import { Popover } from './popover'
import { Text } from './text'
import { makeStyles, radius, useTheme } from './theme'
import { Touchable } from './touchable'

export interface Choice<Value> {
  value: Value
  label: string
  /** One line on what it means. */
  hint?: string
}

export interface MenuAction {
  label: string
  icon?: Glyph
  danger?: boolean
  /** It changes data, so it is disabled while the offline banner shows. */
  writes?: boolean
  href?: string
  onPress?: () => void
}

interface ActionMenuProps {
  actions: (MenuAction | false)[]
  framed?: boolean
  /** One of its actions is under way. */
  pending?: boolean
  /** In place of ⋯: a button at a desk, and its icon on a phone. */
  named?: { label: string; icon: Glyph }
}

/** The ⋯ menu of rare actions. False entries are skipped, and with none left it is not drawn. */
export function ActionMenu({ actions, framed, pending, named }: ActionMenuProps) {
  const { wide, colors, target } = useTheme()
  const follow = useFollowLink()
  const shown = actions.filter((action) => action !== false)
  if (shown.length === 0) return null
  const face = { label: t`More actions`, icon: Ellipsis, ...named }
  return (
    <Popover
      title={face.label}
      trigger={(open, isOpen) =>
        named && wide ? (
          <Button {...face} pending={pending} aria-expanded={isOpen} onPress={open} />
        ) : pending ? (
          <ActivityIndicator
            aria-label={t`Loading`}
            color={colors.text}
            style={{ width: target, height: target }}
          />
        ) : (
          <IconButton {...face} framed={framed} aria-expanded={isOpen} onPress={open} />
        )
      }
    >
      {(close) =>
        shown.map(({ href, onPress, ...action }) => (
          <MenuItem
            key={action.label}
            {...action}
            onPress={() => {
              close()
              if (href) follow(href)
              else onPress?.()
            }}
          />
        ))
      }
    </Popover>
  )
}

interface MenuItemProps extends Omit<MenuAction, 'href'> {
  role?: 'button' | 'checkbox' | 'radio'
  checked?: boolean
}

export function MenuItem({ label, icon, danger, writes, role = 'button', checked, onPress }: MenuItemProps) {
  const styles = useStyles()
  const disabled = useOffline() && writes
  const color = disabled ? 'muted' : danger ? 'red' : 'text'
  return (
    <Touchable role={role} aria-checked={checked} disabled={disabled} onPress={onPress} style={styles.item}>
      {icon && <Icon glyph={icon} color={color} />}
      <Text color={color} strong={checked} style={styles.label}>
        {label}
      </Text>
      {checked && <Icon glyph={Check} color="accent" />}
    </Touchable>
  )
}

const useStyles = makeStyles(({ target, wide }) => ({
  item: {
    minHeight: target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: wide ? 10 : 4,
    paddingVertical: 4,
    borderRadius: radius.control,
  },
  label: { flex: 1 },
}))
