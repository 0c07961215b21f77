import { type Audience, uploadDocument } from '@crm/domain/documents/contract'
import { uploadAudiences } from '@crm/domain/documents/policy'
import { PDF_OR_PICTURE } from '@crm/domain/fields'
import { t } from '@lingui/core/macro'
import Upload from 'lucide-react-native/icons/upload'
import { useState } from 'react'
import { useForm } from 'react-hook-form'
import { showFailure, useWrite } from '../../data/actions'
import { errorText } from '../../data/error-text'
import { useMe } from '../../data/me'
import { type PickedFile, pickFile } from '../../platform/files'
import { toast } from '../../platform/toast'
import { Button } from '../../ui/button'
import { ChoiceField } from '../../ui/form/choice-field'
import { FormDialog } from '../../ui/form/form'
import { Text } from '../../ui/text'
import { audienceLabel } from './labels'

export function UploadButton({ saleId, label }: { saleId: string; label: string }) {
  const [file, setFile] = useState<PickedFile | null>(null)
  return (
    <>
      <Button
        icon={Upload}
        label={label}
        onPress={() => void pickFile(PDF_OR_PICTURE).then(setFile, showFailure)}
      />
      {file && <UploadDialog saleId={saleId} file={file} onClose={() => setFile(null)} />}
    </>
  )
}

function UploadDialog({ saleId, file, onClose }: { saleId: string; file: PickedFile; onClose: () => void }) {
  const audiences = uploadAudiences[useMe().role]
  const { control, getValues } = useForm<{ audience: Audience }>({
    defaultValues: { audience: audiences[0] },
  })
  const { send, pending } = useWrite(uploadDocument)
  const [failure, setFailure] = useState<string | null>(null)

  function sent() {
    toast.success(t`Document added`)
    onClose()
  }
  const submit = () =>
    void send({ params: { id: saleId }, query: getValues(), file }).then(sent, (error: unknown) =>
      setFailure(errorText(error)),
    )

  return (
    <FormDialog
      title={t`Add a document`}
      form={{ submit, pending, failure, unsaved: false }}
      submit={{ label: t`Send the file` }}
      onClose={onClose}
    >
      <Text strong>{file.name}</Text>
      {audiences.length > 1 ? (
        <ChoiceField
          control={control}
          name="audience"
          label={t`Who can read it`}
          choices={audiences.map((value) => ({ value, label: audienceLabel(value) }))}
        />
      ) : (
        <Text color="muted">{t`Only the sales team and this purchase’s buyers can read it.`}</Text>
      )}
    </FormDialog>
  )
}
