import { getDocumentFile } from '@crm/domain/documents/contract'
import { t } from '@lingui/core/macro'
import ChevronDown from 'lucide-react-native/icons/chevron-down'
import { useFile } from '../../data/actions'
import { Button } from '../../ui/button'
import { Icon } from '../../ui/icon'
import { Row, Stack } from '../../ui/layout'
import { Notice } from '../../ui/notice'
import { Text } from '../../ui/text'
import { useTheme } from '../../ui/theme'
import { Touchable } from '../../ui/touchable'
import { ProvideButton } from '../documents/provide-button'
import { useOpenSection } from './section-links'
import type { Task } from './tasks'

interface Props {
  saleId: string
  task: Task
  onSign: () => void
}

export function TaskRow({ opened, onOpen, ...props }: Props & { opened: boolean; onOpen: () => void }) {
  const { title, when, late, text, refusal } = props.task
  return (
    <>
      <Touchable feedback="fade" aria-expanded={opened} onPress={onOpen}>
        <Row style={{ paddingVertical: 10 }}>
          <Stack grow>
            <Text strong>{title}</Text>
            <Text size="small" color={late ? 'red' : 'muted'} strong={late}>
              {when}
            </Text>
          </Stack>
          {!opened && <Icon glyph={ChevronDown} color="muted" />}
        </Row>
      </Touchable>
      {opened && (
        <Stack gap={12} style={{ paddingBottom: 14 }}>
          <Text>{text}</Text>
          {refusal ? <Notice tone="amber" title={t`The last file was refused`} text={refusal} /> : null}
          <TaskButton {...props} />
        </Stack>
      )}
    </>
  )
}

function TaskButton({ saleId, task: { action }, onSign }: Props) {
  const { wide } = useTheme()
  const openSection = useOpenSection(saleId)
  const file = useFile(getDocumentFile)
  if (!action) return null
  const button = { label: action.label, kind: 'primary', grow: !wide } as const
  const press = () => {
    if ('open' in action) openSection(action.open)
    else if ('read' in action) file.open({ params: { id: action.read } })
    else onSign()
  }
  return (
    <Row>
      {'provide' in action ? (
        <ProvideButton {...button} documentId={action.provide} />
      ) : (
        <Button {...button} pending={file.pending} onPress={press} />
      )}
    </Row>
  )
}
