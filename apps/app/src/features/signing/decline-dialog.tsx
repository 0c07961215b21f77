import { declineToSign, type Signer } from '@crm/domain/signatures/contract'
import { t } from '@lingui/core/macro'
import { useRouteForm } from '../../data/forms'
import { toast } from '../../platform/toast'
import { FormDialog } from '../../ui/form/form'
import { TextField } from '../../ui/form/text-field'
import { Text } from '../../ui/text'

interface Props {
  signer: Signer
  onBack: () => void
  onDone: () => void
}

export function DeclineDialog({ signer, onBack, onDone }: Props) {
  const form = useRouteForm(declineToSign, {
    params: { id: signer.id },
    defaultValues: { reason: '' },
    onDone() {
      toast.success(t`The sales team has been told`)
      onDone()
    },
  })
  return (
    <FormDialog
      title={t`Decline to sign`}
      form={form}
      submit={{ label: t`Decline to sign`, kind: 'danger' }}
      onClose={onBack}
    >
      <Text>{t`This stops the signing for every buyer. It does not cancel your reservation, and the document can be sent to you again.`}</Text>
      <TextField
        control={form.control}
        name="reason"
        kind="paragraph"
        label={t`Reason`}
        hint={t`Only the sales team and this purchase’s buyers can read it.`}
        autoFocus
      />
    </FormDialog>
  )
}
