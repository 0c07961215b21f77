import { type Audience, uploadDocument } from '@crm/domain/documents/contract'
import type { Sale } from '@crm/domain/sales/contract'
import { t } from '@lingui/core/macro'
import { useState } from 'react'
import { useForm } from 'react-hook-form'
import { useWrite } from '../../data/actions'
import { errorText } from '../../data/error-text'
import { useMe } from '../../data/me'
import type { PickedFile } from '../../platform/files'
import { toast } from '../../platform/toast'
import { ChoiceField } from '../../ui/form/choice-field'
import { FormDialog } from '../../ui/form/form'
import { Text } from '../../ui/text'
import { audienceChoices } from './labels'
import { PickFileButton } from './pick-file-button'

export function UploadButton({ sale, label }: { sale: Sale; label: string }) {
  const [file, setFile] = useState<PickedFile | null>(null)
  return (
    <>
      <PickFileButton label={label} onPick={setFile} />
      {file && <UploadDialog sale={sale} file={file} onClose={() => setFile(null)} />}
    </>
  )
}

function UploadDialog({ sale, file, onClose }: { sale: Sale; file: PickedFile; onClose: () => void }) {
  const audiences = audienceChoices(useMe().role, sale)
  const { control, getValues } = useForm<{ audience: Audience }>({
    defaultValues: { audience: audiences[0]?.value },
  })
  const { send, pending, progress } = useWrite(uploadDocument)
  const [failure, setFailure] = useState<string | null>(null)

  function sent() {
    toast.success(t`Document added`)
    onClose()
  }
  const submit = () =>
    void send({ params: { id: sale.id }, query: getValues(), file }).then(sent, (error: unknown) =>
      setFailure(errorText(error)),
    )

  return (
    <FormDialog
      title={t`Add a document`}
      form={{ submit, pending, progress, failure, unsaved: false }}
      submit={{ label: t`Send the file` }}
      onClose={onClose}
    >
      <Text strong>{file.name}</Text>
      {audiences.length > 1 ? (
        <ChoiceField control={control} name="audience" label={t`Who can read it`} choices={audiences} />
      ) : (
        <Text color="muted">{t`Only the sales team and this purchase’s buyers can read it.`}</Text>
      )}
    </FormDialog>
  )
}
