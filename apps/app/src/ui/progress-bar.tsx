import { ActivityIndicator, View } from 'react-native'
import { Row, Stack } from './layout'
import { Text } from './text'
import { makeStyles, radius, useTheme } from './theme'

export interface Progress {
  label: string
  /** From 0 to 1, when it is known. */
  share?: number
}

export function ProgressBar({ label, share }: Progress) {
  const { colors } = useTheme()
  const styles = useStyles()
  const percent = share === undefined ? undefined : Math.round(share * 100)
  return (
    <Row role="progressbar" aria-label={label} aria-valuenow={percent}>
      <ActivityIndicator aria-hidden size={14} color={colors.accent} />
      <Text size="small" color="muted">
        {label}
      </Text>
      {percent !== undefined && (
        <Stack grow style={styles.track}>
          <View style={[styles.bar, { width: `${percent}%` }]} />
        </Stack>
      )}
    </Row>
  )
}

const useStyles = makeStyles(({ colors }) => ({
  track: { maxWidth: 320, borderRadius: radius.pill, backgroundColor: colors.border },
  bar: { height: 6, borderRadius: radius.pill, backgroundColor: colors.accent },
}))
