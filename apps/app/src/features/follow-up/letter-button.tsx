import { getDocumentFile } from '@crm/domain/documents/contract'
import { writeLetter } from '@crm/domain/follow-up/contract'
import type { Body } from '@crm/domain/route'
import type { Sale } from '@crm/domain/sales/contract'
import { t } from '@lingui/core/macro'
import FileText from 'lucide-react-native/icons/file-text'
import { useFile } from '../../data/actions'
import { useRouteForm } from '../../data/forms'
import { mergeFieldLabel } from '../../data/merge-field-text'
import { isRefusal } from '../../data/transport'
import { currentFormats } from '../../platform/language'
import { toast } from '../../platform/toast'
import { Button } from '../../ui/button'
import { Row, Stack } from '../../ui/layout'
import { Notice } from '../../ui/notice'
import { Text } from '../../ui/text'
import { EditContactButton } from '../contacts/edit-contact-button'

interface LetterButtonProps {
  sale: Sale
  letter: Body<typeof writeLetter>
  label: string
  hint: string
}

/** Writes a letter and downloads it. What its addressee lacks can be completed in place. */
export function LetterButton({ sale, letter, label, hint }: LetterButtonProps) {
  const file = useFile(getDocumentFile)
  const { submit, pending, error, failure } = useRouteForm(writeLetter, {
    params: { id: sale.id },
    defaultValues: letter,
    onDone({ id }) {
      toast.success(t`Document generated`)
      file.save({ params: { id } })
    },
  })
  const addressee = sale.buyers.find(({ id }) => id === letter.contactId)
  const missing =
    isRefusal(error, 'merge_fields_missing') &&
    currentFormats().list(error.problem.fields.map((field) => mergeFieldLabel(field).toLowerCase()))
  return (
    <Stack gap={8}>
      <Text color="muted">{hint}</Text>
      <Button writes icon={FileText} label={label} pending={pending || file.pending} onPress={submit} />
      {addressee && missing ? (
        <Notice tone="amber" title={t`Missing: ${missing}`}>
          <Row spread>
            <Text color="amber">{t`Complete this buyer’s details, and the letter follows.`}</Text>
            <EditContactButton contact={addressee} onSaved={submit} />
          </Row>
        </Notice>
      ) : (
        failure !== null && <Notice tone="red" text={failure} />
      )}
    </Stack>
  )
}
