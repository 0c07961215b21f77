import { getDocumentFile, reviewFile, type SaleDocument } from '@crm/domain/documents/contract'
import { t } from '@lingui/core/macro'
import FileText from 'lucide-react-native/icons/file-text'
import { useFile } from '../../data/actions'
import { useRouteForm } from '../../data/forms'
import { toast } from '../../platform/toast'
import { Button } from '../../ui/button'
import { ChoiceField } from '../../ui/form/choice-field'
import { FormDialog } from '../../ui/form/form'
import { TextField } from '../../ui/form/text-field'

export function ReviewDialog({
  document: { id, name },
  onClose,
}: {
  document: SaleDocument
  onClose: () => void
}) {
  const file = useFile(getDocumentFile)
  const form = useRouteForm(reviewFile, {
    params: { id },
    defaultValues: { accepted: true, reason: '' },
    onDone(reviewed) {
      toast.success(reviewed.accepted ? t`Document accepted` : t`The buyer is asked for it again`)
      onClose()
    },
  })
  const accepts = form.watch('accepted')
  return (
    <FormDialog
      title={name}
      form={form}
      submit={
        accepts ? { label: t`Accept the document` } : { label: t`Refuse and ask again`, kind: 'danger' }
      }
      onClose={onClose}
    >
      <Button
        icon={FileText}
        label={t`Open the file`}
        pending={file.pending}
        onPress={() => file.open({ params: { id } })}
      />
      <ChoiceField
        control={form.control}
        name="accepted"
        label={t`Decision`}
        choices={[
          { value: true, label: t`Accept` },
          { value: false, label: t`Refuse` },
        ]}
      />
      {!accepts && (
        <TextField
          control={form.control}
          name="reason"
          kind="paragraph"
          label={t`Reason`}
          hint={t`The buyer reads it.`}
          autoFocus
        />
      )}
    </FormDialog>
  )
}
