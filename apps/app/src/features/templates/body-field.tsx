import { readTemplateFile, type templateFields } from '@crm/domain/documents/template-contract'
import { PLAIN_TEXT } from '@crm/domain/fields'
import { t } from '@lingui/core/macro'
import Braces from 'lucide-react-native/icons/braces'
import Upload from 'lucide-react-native/icons/upload'
import { type ReactNode, useRef, useState } from 'react'
import { type Control, useController } from 'react-hook-form'
import type { z } from 'zod'
import { showFailure, useWrite } from '../../data/actions'
import { pickFile } from '../../platform/files'
import { Button } from '../../ui/button'
import { ConfirmDialog } from '../../ui/dialog'
import { Input } from '../../ui/form/input'
import { Row, Stack } from '../../ui/layout'
import { FieldPicker } from './field-picker'

export type TemplateValues = Partial<z.input<typeof templateFields>> & { version?: number }

export function BodyField({ control, preview }: { control: Control<TemplateValues>; preview: ReactNode }) {
  const { field, fieldState } = useController({ control, name: 'body' })
  const body = field.value ?? ''
  const selection = useRef<{ start: number; end: number }>(undefined)
  const [picking, setPicking] = useState(false)
  const [uploaded, setUploaded] = useState<string>()
  const read = useWrite(readTemplateFile)

  function insert(tag: string) {
    const { start, end } = selection.current ?? { start: body.length, end: body.length }
    field.onChange(body.slice(0, start) + tag + body.slice(end))
    selection.current = { start: start + tag.length, end: start + tag.length }
    setPicking(false)
  }

  function replace(text: string) {
    field.onChange(text)
    selection.current = undefined
    setUploaded(undefined)
  }

  function upload() {
    pickFile([PLAIN_TEXT, 'text/markdown']).then(
      (file) =>
        file &&
        read.run({ file }, (text) => (body.trim() === '' ? replace(text.body) : setUploaded(text.body))),
      showFailure,
    )
  }

  return (
    <Stack gap={12}>
      <Row wrap>
        <Button icon={Braces} label={t`Insert a field`} onPress={() => setPicking(true)} />
        <Button writes icon={Upload} label={t`Upload a text file`} pending={read.pending} onPress={upload} />
        {preview}
      </Row>
      <Input
        multiline
        minHeight={380}
        ref={field.ref}
        label={t`Text`}
        hint={t`Start a line with # for the title, ## for a heading, - for a list or > for a box to sign in. Write **bold** between stars.`}
        autoCorrect={false}
        value={body}
        error={fieldState.error?.message}
        onChangeText={field.onChange}
        onSelectionChange={({ nativeEvent }) => (selection.current = nativeEvent.selection)}
      />
      {picking && <FieldPicker onPick={insert} onClose={() => setPicking(false)} />}
      {uploaded !== undefined && (
        <ConfirmDialog
          title={t`Replace the text?`}
          text={t`The file’s text takes the place of what is written here.`}
          confirm={{ label: t`Replace`, onPress: () => replace(uploaded) }}
          onClose={() => setUploaded(undefined)}
        />
      )}
    </Stack>
  )
}
