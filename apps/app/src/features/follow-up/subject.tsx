import type { ReactNode } from 'react'
import { Button, type ButtonProps } from '../../ui/button'
import { Divided } from '../../ui/card'
import { type Glyph, Icon } from '../../ui/icon'
import { Row, Stack } from '../../ui/layout'
import { Text, type TextProps } from '../../ui/text'
import { makeStyles } from '../../ui/theme'

export function Subject({ icon, title, children }: { icon: Glyph; title: string; children: ReactNode }) {
  const styles = useStyles()
  return (
    <Stack role="group" aria-label={title} gap={2} style={styles.subject}>
      <Row>
        <Icon glyph={icon} color="muted" />
        <Text heading={2}>{title}</Text>
      </Row>
      <Divided>{children}</Divided>
    </Stack>
  )
}

export interface LineProps {
  label: string
  value: string
  color?: TextProps['color']
  action?: ButtonProps | false
}

/** One fact of a subject, with what can be done about it. */
export function Line({ label, value, color, action }: LineProps) {
  const styles = useStyles()
  return (
    <Row style={styles.line}>
      <Stack grow style={styles.words}>
        <Text color="muted" style={styles.label}>
          {label}
        </Text>
        <Text color={color}>{value}</Text>
      </Stack>
      <Stack style={styles.action}>
        {action && <Button kind="quiet" writes aria-label={`${action.label}, ${label}`} {...action} />}
      </Stack>
    </Row>
  )
}

const useStyles = makeStyles(({ wide }) => ({
  subject: { paddingTop: 16 },
  line: { minHeight: 40, paddingVertical: wide ? 2 : 6 },
  words: wide ? { flexDirection: 'row', alignItems: 'center', gap: 12 } : {},
  label: wide ? { width: '42%', flexShrink: 0, paddingLeft: 26 } : { fontSize: 13, lineHeight: 18 },
  action: { minWidth: wide ? 104 : 0, alignItems: 'flex-end', marginRight: -8 },
}))
