import { t } from '@lingui/core/macro'
import { useIsFocused } from '@react-navigation/native'
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet'
import { useState } from 'react'
import { showFailure } from '../../data/actions'
import { fileOfText, type PickedFile } from '../../platform/files'
import { usePastedText } from '../../platform/pasted-text'
import { Button } from '../../ui/button'
import { Card, Divided } from '../../ui/card'
import { Dialog } from '../../ui/dialog'
import { DropTarget } from '../../ui/drop-target'
import { Input } from '../../ui/form/input'
import { Row } from '../../ui/layout'
import { Text } from '../../ui/text'
import { useTheme } from '../../ui/theme'
import type { ImportKind } from './kinds'

/** Where an import starts: a file that is dropped or picked, or pasted cells. */
export function FileSource({ kind, onFiles }: { kind: ImportKind; onFiles: (files: PickedFile[]) => void }) {
  const [pasting, setPasting] = useState(false)
  const paste = (text: string) =>
    void fileOfText(t`Pasted cells`, text).then((file) => onFiles([file]), showFailure)
  usePastedText(paste, useIsFocused())
  const { columns, rows, more } = kind.example
  return (
    <>
      <DropTarget
        icon={FileSpreadsheet}
        title={kind.dropTitle}
        hint={kind.hint}
        label={t`Choose a file`}
        accepted={kind.accepted}
        onFiles={onFiles}
        onFailure={showFailure}
      >
        <Button writes label={t`Paste cells`} onPress={() => setPasting(true)} />
      </DropTarget>
      <Card title={t`This much is enough`}>
        <Divided>
          {[columns.map(kind.label), ...rows].map((cells, line) => (
            <Row key={cells[0]} align="flex-end" style={{ paddingVertical: 6 }}>
              {cells.map((cell) => (
                <Text
                  key={cell}
                  size="small"
                  strong={line === 0}
                  color={line === 0 ? 'muted' : 'text'}
                  style={{ flex: 1 }}
                >
                  {cell}
                </Text>
              ))}
            </Row>
          ))}
        </Divided>
        <Text color="muted">{more}</Text>
      </Card>
      {pasting && <PasteDialog onPaste={paste} onClose={() => setPasting(false)} />}
    </>
  )
}

function PasteDialog({ onPaste, onClose }: { onPaste: (text: string) => void; onClose: () => void }) {
  const { wide } = useTheme()
  const [text, setText] = useState('')
  const next = (
    <Button
      kind="primary"
      writes
      grow={!wide}
      label={t`See the preview`}
      disabled={text.trim() === ''}
      onPress={() => onPaste(text)}
    />
  )
  return (
    <Dialog title={t`Paste cells`} footer={next} onClose={onClose}>
      <Input
        label={t`Cells`}
        hint={t`Copy them from your spreadsheet with their headings.`}
        multiline
        autoFocus
        autoCorrect={false}
        minHeight={160}
        value={text}
        onChangeText={setText}
      />
    </Dialog>
  )
}
