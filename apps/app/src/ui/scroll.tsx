import type { ReactNode } from 'react'
import { ScrollView } from 'react-native'
import { Stack } from './layout'
import { makeStyles } from './theme'

/** The part that scrolls, in a screen whose top stays put. */
export function Scroll({ children }: { children: ReactNode }) {
  return (
    <ScrollView {...useEdgeToEdge()}>
      <Stack gap={12}>{children}</Stack>
    </ScrollView>
  )
}

/** Props that put a scrolling view's bar at the screen's edge, and keep its content within the gutters. */
export function useEdgeToEdge() {
  const styles = useStyles()
  return {
    style: styles.scroll,
    contentContainerStyle: styles.content,
    keyboardShouldPersistTaps: 'handled',
  } as const
}

const useStyles = makeStyles(({ gutter }) => ({
  scroll: { flex: 1, marginHorizontal: -gutter },
  content: { paddingHorizontal: gutter, paddingBottom: 24 },
}))
