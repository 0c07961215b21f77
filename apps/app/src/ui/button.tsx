import { ActivityIndicator, View } from 'react-native'
import { useOffline } from '../platform/connectivity'
import { type Glyph, Icon } from './icon'
import { Text, useTextColor } from './text'
import { makeStyles, radius } from './theme'
import { Touchable, type TouchableProps } from './touchable'

type Pressing = Pick<TouchableProps, 'href' | 'onPress' | 'disabled' | 'aria-label' | 'aria-expanded'>

export interface ButtonProps extends Pressing {
  label: string
  /** One `primary` for each screen, named for what it does. */
  kind?: 'primary' | 'secondary' | 'quiet' | 'danger'
  icon?: Glyph
  pending?: boolean
  /** How much of an upload has gone, from 0 to 1. */
  progress?: number
  /** It changes data, so it is disabled while the offline banner shows. */
  writes?: boolean
  grow?: boolean
}

const LABEL_COLOR = { primary: 'onAccent', secondary: 'text', quiet: 'accent', danger: 'onAccent' } as const

export function Button({
  label,
  kind = 'secondary',
  icon,
  pending,
  progress,
  writes,
  grow,
  onPress,
  ...pressing
}: ButtonProps) {
  const disabled = (useOffline() && writes) || pressing.disabled
  const styles = useStyles()
  const color = LABEL_COLOR[kind]
  const spinnerColor = useTextColor(color)
  return (
    <Touchable
      {...pressing}
      // Not disabled while it works, which would drop the keyboard's focus.
      onPress={pending ? () => {} : onPress}
      aria-busy={pending}
      disabled={disabled}
      feedback={color === 'onAccent' ? 'fade' : 'fill'}
      style={[styles.button, styles[kind], grow && styles.grow, disabled && styles.disabled]}
    >
      {pending ? (
        <ActivityIndicator aria-hidden size={18} color={spinnerColor} />
      ) : (
        icon && <Icon glyph={icon} color={color} />
      )}
      <Text strong color={color} align="center">
        {label}
      </Text>
      {progress !== undefined && (
        <View
          role="progressbar"
          aria-label={label}
          aria-valuenow={Math.round(progress * 100)}
          style={[styles.progress, { width: `${progress * 100}%`, backgroundColor: spinnerColor }]}
        />
      )}
    </Touchable>
  )
}

export function IconButton({
  label,
  icon,
  framed,
  ...pressing
}: Pressing & { label: string; icon: Glyph; framed?: boolean }) {
  const styles = useStyles()
  return (
    <Touchable {...pressing} aria-label={label} style={[styles.square, framed && styles.secondary]}>
      <Icon glyph={icon} size={20} />
    </Touchable>
  )
}

const useStyles = makeStyles(({ colors, target }) => ({
  button: {
    minHeight: target,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: 4,
    borderRadius: radius.control,
  },
  square: {
    width: target,
    height: target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.control },
  quiet: { paddingHorizontal: 8 },
  danger: { backgroundColor: colors.tones.red.solid },
  grow: { flexGrow: 1, flexShrink: 1 },
  disabled: { opacity: 0.4 },
  progress: { position: 'absolute', left: 0, bottom: 0, height: 4, borderRadius: radius.pill },
}))
