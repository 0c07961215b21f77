import type { ReactNode } from 'react'
import { currentFormats } from '../../platform/language'
import { Row, Stack } from '../../ui/layout'
import { Text } from '../../ui/text'
import { useTheme } from '../../ui/theme'

interface EntryProps {
  title: string
  details: (string | false | null)[]
  amount: number
  /** It no longer counts. */
  struck?: boolean
  chip?: ReactNode
  /** An icon button. Its room is kept without one, so that the amounts line up. */
  action?: ReactNode
}

/** A line of a statement. */
export function Entry({ title, details, amount, struck, chip, action }: EntryProps) {
  const { wide, target } = useTheme()
  return (
    <Row role="group" aria-label={title} gap={wide ? 8 : 0} style={{ paddingVertical: 9, marginRight: -10 }}>
      <Row grow gap={wide ? 16 : 8} align={wide ? 'center' : 'flex-start'}>
        <Stack grow>
          <Text color={struck ? 'muted' : 'text'}>{title}</Text>
          <Text size="small" color="muted">
            {details.filter(Boolean).join(' · ')}
          </Text>
          {!wide && chip && <Row style={{ paddingTop: 4 }}>{chip}</Row>}
        </Stack>
        {wide && chip}
        <Text
          strong={!struck}
          color={struck ? 'muted' : 'text'}
          align="right"
          style={[
            { flexShrink: 0 },
            wide && { minWidth: 84 },
            struck && { textDecorationLine: 'line-through' },
          ]}
        >
          {currentFormats().money(amount)}
        </Text>
      </Row>
      <Stack style={{ width: target }}>{action}</Stack>
    </Row>
  )
}
