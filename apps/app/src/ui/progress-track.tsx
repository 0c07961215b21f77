import Check from 'lucide-react-native/icons/check'
import { View } from 'react-native'
import { Icon } from './icon'
import { Row, Stack } from './layout'
import { Text } from './text'
import { makeStyles, radius } from './theme'

export interface Stop {
  label: string
  state: 'done' | 'next' | 'later'
  note?: string
  late?: boolean
}

/** Milestones along a line, or one under the other. */
export function ProgressTrack({ stops, across }: { stops: Stop[]; across: boolean }) {
  const styles = useStyles()
  return (
    <View role="list" style={across ? styles.across : styles.down}>
      {stops.map(({ label, state, note, late }, index) => {
        const dot = (
          <View style={[styles.dot, styles[state]]}>
            {state === 'done' && <Icon glyph={Check} color="onAccent" size={13} />}
          </View>
        )
        const remark = (
          <Text size="small" color={late ? 'red' : 'muted'} strong={late}>
            {note}
          </Text>
        )
        const item = { role: 'listitem', 'aria-current': state === 'next' && 'step' } as const
        return across ? (
          <Stack key={label} {...item} grow>
            <Row gap={0} style={styles.rail}>
              {dot}
              {index < stops.length - 1 && (
                <View style={[styles.line, stops[index + 1]?.state !== 'later' && styles.travelled]} />
              )}
            </Row>
            <Text strong>{label}</Text>
            {remark}
          </Stack>
        ) : (
          <Row key={label} {...item} gap={12}>
            {dot}
            <Text strong={state === 'next'} style={styles.label}>
              {label}
            </Text>
            {remark}
          </Row>
        )
      })}
    </View>
  )
}

const useStyles = makeStyles(({ colors }) => ({
  across: { flexDirection: 'row', padding: 4 },
  down: { gap: 12 },
  rail: { marginBottom: 6 },
  dot: { width: 22, height: 22, alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  done: { backgroundColor: colors.accent },
  next: { borderWidth: 6, borderColor: colors.accent },
  later: { borderWidth: 2, borderColor: colors.control },
  line: { flex: 1, height: 2, backgroundColor: colors.border },
  travelled: { backgroundColor: colors.accent },
  label: { flex: 1 },
}))
