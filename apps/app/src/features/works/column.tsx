import type { ReactNode } from 'react'
import { View } from 'react-native'
import { Button, type ButtonProps } from '../../ui/button'
import { Footer } from '../../ui/footer'
import { Row, Stack } from '../../ui/layout'
import { Scroll } from '../../ui/scroll'
import { useTheme } from '../../ui/theme'

/** A section at a readable width. Its main button is above it at a desk, and at the bottom on a phone. */
export function Column({ action, children }: { action?: ButtonProps | false; children: ReactNode }) {
  const { wide, gutter } = useTheme()
  const button = action && <Button kind="primary" writes grow={!wide} {...action} />
  return (
    <Stack grow>
      <Scroll>
        <Stack gap={12} style={{ maxWidth: 760 }}>
          {wide && button && <Row>{button}</Row>}
          {children}
        </Stack>
      </Scroll>
      {!wide && button && (
        <View style={{ marginHorizontal: -gutter }}>
          <Footer>{button}</Footer>
        </View>
      )}
    </Stack>
  )
}
