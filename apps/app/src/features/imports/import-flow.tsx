import type { ImportResult } from '@crm/domain/spreadsheets/contract'
import { t } from '@lingui/core/macro'
import { useIsFocused, useNavigation } from '@react-navigation/native'
import { useFileDrop } from '../../platform/file-drop'
import type { PickedFile } from '../../platform/files'
import { toast } from '../../platform/toast'
import { Button } from '../../ui/button'
import { Stack } from '../../ui/layout'
import { Notice } from '../../ui/notice'
import { Screen } from '../../ui/screen'
import { Pending } from '../../ui/states'
import { ColumnMatching } from './column-matching'
import { Creations } from './creations'
import { FileSource } from './file-source'
import { Ignored } from './ignored'
import type { ImportKind } from './kinds'
import { LineErrors } from './line-errors'
import { mainAction } from './outcome'
import { Questions } from './questions'
import { Counts, FileBar } from './summary'
import { Updates } from './updates'
import { useImport } from './use-import'

interface ImportFlowProps {
  kind: ImportKind
  title: string
  back: { label: string; href: string }
  onDone: () => void
}

/** A file, its preview, and one button that imports it. */
export function ImportFlow({ kind, onDone, ...header }: ImportFlowProps) {
  const navigation = useNavigation()
  const flow = useImport(kind)
  const { draft, result, failure, importing } = flow

  function imported({ created, updated }: ImportResult) {
    toast.success(
      created + updated > 0 ? kind.imported(created + updated) : t`Everything in this file is already here.`,
    )
    // Someone who moved on during a long import is left where they are.
    if (navigation.isFocused()) onDone()
    else flow.startOver()
  }

  function open([file, other]: PickedFile[]) {
    if (other) toast.error(t`Import one file at a time.`)
    else if (file && !importing) flow.open(file)
  }
  // A corrected file can be dropped on the preview of the faulty one.
  useFileDrop(open, useIsFocused() && draft !== undefined)

  const notice = failure !== undefined && <Notice tone="red" text={failure} />
  if (!draft)
    return (
      <Screen {...header} narrow banner={notice}>
        <FileSource kind={kind} onFiles={open} />
      </Screen>
    )

  const action = result && mainAction(kind, result)
  const asking = { answers: draft.answers, onAnswer: importing ? () => {} : flow.answer }
  return (
    <Screen
      {...header}
      banner={
        <Stack gap={12}>
          <FileBar
            name={draft.file.name}
            progress={flow.progress}
            onChange={importing ? undefined : flow.startOver}
          />
          {notice}
        </Stack>
      }
      buttons={
        action && (
          <Button
            kind="primary"
            writes
            grow
            label={action.label}
            disabled={action.disabled || flow.reading}
            pending={importing}
            onPress={() => flow.apply(imported)}
          />
        )
      }
    >
      {result ? (
        <>
          <Counts result={result} />
          <Questions result={result} {...asking} />
          <LineErrors kind={kind} result={result} />
          <ColumnMatching kind={kind} result={result} {...asking} />
          <Updates kind={kind} result={result} />
          <Creations kind={kind} result={result} />
          <Ignored ignored={result.ignored} />
        </>
      ) : (
        <Pending failure={null} />
      )}
    </Screen>
  )
}
