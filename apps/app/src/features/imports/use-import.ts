import { refuse } from '@crm/domain/errors'
import { MAX_UPLOAD_BYTES } from '@crm/domain/fields'
import type { ImportResult } from '@crm/domain/spreadsheets/contract'
import { t } from '@lingui/core/macro'
import { useMutation } from '@tanstack/react-query'
import { useEffect, useState } from 'react'
import { useWrite } from '../../data/actions'
import { api } from '../../data/api'
import { errorText } from '../../data/error-text'
import { onImportProgress } from '../../data/live/import-progress'
import { isRefusal, type RouteInput } from '../../data/transport'
import { copyOf, type PickedFile } from '../../platform/files'
import type { Progress } from '../../ui/progress-bar'
import type { ImportColumn, ImportKind } from './kinds'

/** What the user has said about the file. */
export interface Answers {
  columns?: (ImportColumn | '-')[]
  monthFirst?: boolean
  repriceHeld?: boolean
}

interface Draft {
  file: PickedFile
  answers: Answers
}

type Preview = Draft & { result: ImportResult }

/** Previews a file after each answer, and imports exactly what the last preview showed. */
export function useImport({ route, params }: ImportKind) {
  const [preview, setPreview] = useState<Preview>()
  const [failure, setFailure] = useState<string>()
  const [sent, setSent] = useState<number>()
  const [written, setWritten] = useState<number>()
  const writing = useWrite(route)
  useEffect(() => onImportProgress(setWritten), [])

  const request = ({ file, answers }: Draft, query: { dryRun: true } | { digest: string }) =>
    ({ params, file, query: { ...answers, ...query, skipInvalid: true } }) as RouteInput<typeof route>
  const fail = (error: unknown) => setFailure(errorText(error))

  const reading = useMutation({
    async mutationFn({ file, answers }: Draft): Promise<Preview> {
      if (file.bytes > MAX_UPLOAD_BYTES) refuse({ code: 'too_large', maxBytes: MAX_UPLOAD_BYTES })
      const draft = { file: await copyOf(file), answers }
      return {
        ...draft,
        result: await api(route, { ...request(draft, { dryRun: true }), onProgress: setSent }),
      }
    },
    gcTime: 0,
  })

  function read(draft: Draft) {
    setFailure(undefined)
    setSent(undefined)
    reading.mutate(draft, { onSuccess: setPreview, onError: fail })
  }

  function apply(onDone: (result: ImportResult) => void) {
    if (!preview) return
    setFailure(undefined)
    setWritten(undefined)
    writing.send(request(preview, { digest: preview.result.digest })).then(onDone, (error: unknown) => {
      if (isRefusal(error, 'import_changed')) read(preview)
      fail(error)
    })
  }

  function progress(): Progress | undefined {
    if (!reading.isPending && !writing.pending) return undefined
    const share = writing.pending ? writing.progress : sent
    if (share !== undefined && share < 1) return { label: t`Sending…`, share }
    return writing.pending ? { label: t`Importing…`, share: written } : { label: t`Reading…` }
  }

  const draft = reading.isPending ? reading.variables : preview
  return {
    draft,
    result: preview?.result,
    failure,
    progress: progress(),
    reading: reading.isPending,
    importing: writing.pending,
    apply,
    answer: (given: Answers) => draft && read({ file: draft.file, answers: { ...draft.answers, ...given } }),
    open: (file: PickedFile) => {
      setPreview(undefined)
      read({ file, answers: {} })
    },
    startOver: () => {
      reading.reset()
      setPreview(undefined)
      setFailure(undefined)
    },
  }
}
