import type { ReactNode } from 'react'
import { Stack } from './layout'
import { Text } from './text'
import { radius, type Tone, useTheme } from './theme'

interface NoticeProps {
  tone: Tone
  title?: string
  text?: string
  /** Buttons or more lines. */
  children?: ReactNode
}

/** A tinted box that says where things stand. A red one is announced to screen readers. */
export function Notice({ tone, title, text, children }: NoticeProps) {
  const backgroundColor = useTheme().colors.tones[tone].tint
  return (
    <Stack
      role={tone === 'red' ? 'alert' : undefined}
      gap={8}
      style={{ backgroundColor, borderRadius: radius.control, padding: 12 }}
    >
      <Stack>
        {title !== undefined && (
          <Text strong color={tone}>
            {title}
          </Text>
        )}
        {text !== undefined && <Text color={tone}>{text}</Text>}
      </Stack>
      {children}
    </Stack>
  )
}
