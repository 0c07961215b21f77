import { t } from '@lingui/core/macro'
import { useIsFocused } from '@react-navigation/native'
import X from 'lucide-react-native/icons/x'
import type { ReactNode } from 'react'
import { ScrollView } from 'react-native'
import { useShortcut } from '../platform/keyboard'
import { IconButton } from './button'
import { Row, Stack } from './layout'
import { Text } from './text'

interface PanelProps {
  title: string
  status?: ReactNode
  actions?: ReactNode
  onClose: () => void
  children: ReactNode
}

/** The content of a screen's `aside`: the detail of the row that is selected. */
export function Panel({ title, status, actions, onClose, children }: PanelProps) {
  const focused = useIsFocused()
  useShortcut(({ key }) => focused && key === 'Escape', onClose)
  return (
    <Stack grow>
      <Row gap={0} style={{ paddingLeft: 20, paddingRight: 12, paddingTop: 16, paddingBottom: 8 }}>
        <Row grow wrap>
          <Text heading={2} size="large">
            {title}
          </Text>
          {status}
        </Row>
        {actions}
        <IconButton label={t`Close`} icon={X} onPress={onClose} />
      </Row>
      <ScrollView contentContainerStyle={{ padding: 20, paddingTop: 0, gap: 16 }}>{children}</ScrollView>
    </Stack>
  )
}
