import type { ReactNode } from 'react'
import { ScrollView } from 'react-native'
import { makeStyles } from './theme'

/** The part that scrolls, in a screen whose top stays put. */
export function Scroll({ children }: { children: ReactNode }) {
  const styles = useStyles()
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  )
}

const useStyles = makeStyles(({ gutter }) => ({
  scroll: { flex: 1, marginHorizontal: -gutter },
  content: { paddingHorizontal: gutter, paddingBottom: 24, gap: 12 },
}))
