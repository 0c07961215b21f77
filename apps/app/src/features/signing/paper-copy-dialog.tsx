import type { Day } from '@crm/domain/calendar'
import type { Sale } from '@crm/domain/sales/contract'
import { uploadSignedCopy } from '@crm/domain/signatures/contract'
import { t } from '@lingui/core/macro'
import { useState } from 'react'
import { useForm } from 'react-hook-form'
import { useWrite } from '../../data/actions'
import { today } from '../../data/dates'
import { errorText } from '../../data/error-text'
import { fieldErrorText } from '../../data/field-error-text'
import type { PickedFile } from '../../platform/files'
import { toast } from '../../platform/toast'
import { DayField } from '../../ui/form/day-field'
import { Field } from '../../ui/form/field'
import { FormDialog } from '../../ui/form/form'
import { Notice } from '../../ui/notice'
import { PickFileButton } from '../documents/pick-file-button'
import { ReadDocument } from './read-document'
import type { Unsigned } from './use-signing'

interface Props {
  sale: Sale
  document: Unsigned
  /** An online signing is under way. */
  stops: boolean
  onClose: () => void
}

export function PaperCopyDialog({ sale, document, stops, onClose }: Props) {
  const { control, handleSubmit, setError, formState } = useForm<{ on: Day | null }>({
    defaultValues: { on: today() },
  })
  const [file, setFile] = useState<PickedFile>()
  const [failure, setFailure] = useState<string | null>(null)
  const { send, pending, progress } = useWrite(uploadSignedCopy)
  const earliest = sale.timeline.findLast(({ step, on }) => on && ['approved', 'signed'].includes(step))?.on

  async function upload({ on }: { on: Day | null }) {
    if (!on) setError('on', { message: fieldErrorText({ field: 'on', code: 'required' }) })
    if (!on || !file) return
    await send({ params: { id: document.id }, query: { on }, file })
    toast.success(t`Signature recorded`)
    onClose()
  }
  const submit = () => void handleSubmit(upload)().catch((error: unknown) => setFailure(errorText(error)))

  return (
    <FormDialog
      title={t`Signed on paper`}
      form={{ submit, pending, progress, failure, unsaved: false }}
      submit={{ label: t`Record signature` }}
      onClose={onClose}
    >
      <ReadDocument {...document} />
      <Field
        label={t`Copy signed by everyone`}
        hint={file?.name ?? t`PDF or photo`}
        error={formState.isSubmitted && !file ? t`Choose the signed copy.` : undefined}
      >
        <PickFileButton label={file ? t`Choose another file` : t`Choose a file`} onPick={setFile} />
      </Field>
      <DayField control={control} name="on" label={t`Signed on`} min={earliest ?? undefined} max={today()} />
      {stops && <Notice tone="amber" text={t`This ends the online signing.`} />}
    </FormDialog>
  )
}
