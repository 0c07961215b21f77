import { Children, type ReactNode } from 'react'
import { View, type ViewProps } from 'react-native'
import { Row } from './layout'
import { Text } from './text'
import { makeStyles, radius } from './theme'

interface CardProps extends ViewProps {
  title?: string
  /** Sits at the right of the title. */
  action?: ReactNode
  gap?: number
}

export function Card({ title, action, gap = 8, style, children, ...props }: CardProps) {
  const styles = useStyles()
  return (
    <View {...props} style={[styles.card, { gap }, style]}>
      {title !== undefined && (
        <Row spread>
          <Text heading={2}>{title}</Text>
          {action}
        </Row>
      )}
      {children}
    </View>
  )
}

/** Its children, with a line between them. */
export function Divided({ children }: { children: ReactNode }) {
  const styles = useStyles()
  return (
    <View>
      {Children.map(Children.toArray(children), (child, index) => (
        <View style={index > 0 && styles.divided}>{child}</View>
      ))}
    </View>
  )
}

/** A label with its value at the right, for use in `Divided`. */
export function Fact({ label, strong, children }: { label: string; strong?: boolean; children: ReactNode }) {
  const styles = useStyles()
  return (
    <Row spread align="flex-start" gap={16} style={styles.fact}>
      <Text color="muted" style={styles.label}>
        {label}
      </Text>
      <Text strong={strong} align="right" selectable style={{ minWidth: 0 }}>
        {children}
      </Text>
    </Row>
  )
}

const useStyles = makeStyles(({ colors }) => ({
  card: {
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    padding: 16,
  },
  divided: { borderTopWidth: 1, borderColor: colors.border },
  fact: { paddingVertical: 7 },
  label: { flexShrink: 0, maxWidth: '60%' },
}))
