import ChevronRight from 'lucide-react-native/icons/chevron-right'
import type { ReactNode } from 'react'
import { Icon } from './icon'
import { Row, Stack } from './layout'
import { Text } from './text'
import { radius, type Tone, useTheme } from './theme'
import { Touchable } from './touchable'

interface NoticeProps {
  tone: Tone
  title?: string
  text?: string
  /** Makes the whole box a link. It then holds no buttons. */
  href?: string
  /** Buttons or more lines. */
  children?: ReactNode
}

/** A tinted box that says where things stand. A red one is announced to screen readers. */
export function Notice({ tone, title, text, href, children }: NoticeProps) {
  const backgroundColor = useTheme().colors.tones[tone].tint
  const box = (
    <Stack
      role={tone === 'red' ? 'alert' : undefined}
      gap={8}
      style={{ backgroundColor, borderRadius: radius.control, padding: 12 }}
    >
      <Row>
        <Stack grow>
          {title !== undefined && (
            <Text strong color={tone}>
              {title}
            </Text>
          )}
          {text !== undefined && <Text color={tone}>{text}</Text>}
        </Stack>
        {href !== undefined && <Icon glyph={ChevronRight} color={tone} />}
      </Row>
      {children}
    </Stack>
  )
  return href === undefined ? (
    box
  ) : (
    <Touchable href={href} feedback="fade">
      {box}
    </Touchable>
  )
}
