import { t } from '@lingui/core/macro'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { Button, type ButtonProps } from './button'
import { type Glyph, Icon } from './icon'
import { Stack } from './layout'
import { Text } from './text'
import { makeStyles, radius } from './theme'

export interface EmptyStateProps {
  icon: Glyph
  title: string
  text?: string
  /** What to do next. */
  action?: ButtonProps | false
}

export function EmptyState({ icon, title, text, action }: EmptyStateProps) {
  const styles = useStyles()
  return (
    <Stack gap={12} style={styles.empty}>
      <View style={styles.disc}>
        <Icon glyph={icon} color="accent" size={24} />
      </View>
      <Stack gap={2} style={styles.words}>
        <Text strong align="center">
          {title}
        </Text>
        {text !== undefined && (
          <Text color="muted" align="center">
            {text}
          </Text>
        )}
      </Stack>
      {action && <Button kind="primary" {...action} />}
    </Stack>
  )
}

/** How a read is going. `useRead` and `useList` both fit it. */
export interface Reading {
  failure: string | null
  retry?: () => void
}

/** What stands in for data that is not there: a skeleton, or why it failed. */
export function Pending({ failure, retry, rows = 4 }: Reading & { rows?: number }) {
  const styles = useStyles()
  if (failure) {
    const action = retry && { label: t`Try again`, kind: 'secondary' as const, onPress: retry }
    return <EmptyState icon={CircleAlert} title={failure} action={action} />
  }
  return (
    <Stack gap={8} role="progressbar" aria-label={t`Loading`}>
      {Array.from({ length: rows }, (_, row) => (
        <View key={row} style={styles.bone} />
      ))}
    </Stack>
  )
}

export function Loaded<Data>({
  read,
  children,
}: {
  read: Reading & { data?: Data }
  children: (data: Data) => ReactNode
}) {
  return read.data === undefined ? <Pending failure={read.failure} retry={read.retry} /> : children(read.data)
}

const useStyles = makeStyles(({ colors }) => ({
  empty: { alignItems: 'center', paddingVertical: 40, paddingHorizontal: 16 },
  words: { maxWidth: 380 },
  disc: { padding: 12, borderRadius: radius.pill, backgroundColor: colors.tint },
  bone: { height: 52, borderRadius: radius.control, backgroundColor: colors.border, opacity: 0.5 },
}))
