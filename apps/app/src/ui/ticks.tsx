import Check from 'lucide-react-native/icons/check'
import Lock from 'lucide-react-native/icons/lock'
import { View } from 'react-native'
import { Icon } from './icon'
import { makeStyles } from './theme'

/** Given to a list while several of its records are being selected: a tap then ticks instead of opening. */
export interface Ticks<Item> {
  ids: ReadonlySet<string>
  offered: (item: Item) => boolean
  onToggle: (item: Item) => void
}

export type TickState = 'on' | 'off' | 'locked'

export function tickOf<Item extends { id: string }>({ ids, offered }: Ticks<Item>, item: Item): TickState {
  if (!offered(item)) return 'locked'
  return ids.has(item.id) ? 'on' : 'off'
}

/** What makes a `Touchable` a checkbox. */
export function asCheckbox(tick: TickState, onPress: () => void) {
  return { role: 'checkbox', 'aria-checked': tick === 'on', disabled: tick === 'locked', onPress } as const
}

export function TickMark({ tick }: { tick: TickState }) {
  const styles = useStyles()
  return (
    <View style={[styles.mark, styles[tick]]}>
      {tick === 'on' && <Icon glyph={Check} color="onAccent" size={13} />}
      {tick === 'locked' && <Icon glyph={Lock} color="muted" size={14} />}
    </View>
  )
}

const useStyles = makeStyles(({ colors }) => ({
  mark: { width: 18, height: 18, alignItems: 'center', justifyContent: 'center', borderRadius: 4 },
  on: { backgroundColor: colors.accent },
  off: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.muted },
  locked: {},
}))
