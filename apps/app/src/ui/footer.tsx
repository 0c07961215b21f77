import type { ReactNode } from 'react'
import { Row } from './layout'
import { useTheme } from './theme'

/** A phone screen's main buttons, within thumb reach. */
export function Footer({ children }: { children: ReactNode }) {
  const { colors, gutter } = useTheme()
  return (
    <Row
      style={{
        paddingHorizontal: gutter,
        paddingVertical: 12,
        backgroundColor: colors.card,
        borderTopWidth: 1,
        borderColor: colors.border,
      }}
    >
      {children}
    </Row>
  )
}
