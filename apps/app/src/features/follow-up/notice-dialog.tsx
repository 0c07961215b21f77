import { addNoticeProof, noticeMethods, recordNotice } from '@crm/domain/follow-up/contract'
import { t } from '@lingui/core/macro'
import { useState } from 'react'
import { useWrite } from '../../data/actions'
import { today } from '../../data/dates'
import { errorText } from '../../data/error-text'
import { useRouteForm } from '../../data/forms'
import type { PickedFile } from '../../platform/files'
import { currentFormats } from '../../platform/language'
import { toast } from '../../platform/toast'
import { DayField } from '../../ui/form/day-field'
import { Field } from '../../ui/form/field'
import { FormDialog } from '../../ui/form/form'
import { SelectField } from '../../ui/form/select-field'
import { Columns } from '../../ui/layout'
import { PickFileButton } from '../documents/pick-file-button'
import type { FollowUpDialogProps } from './followed-sale'
import { noticeMethodLabel } from './labels'
import { LetterButton } from './letter-button'

/** One buyer's withdrawal notice: the letter, then its presentation and the proof of it. */
export function NoticeDialog({
  sale,
  followUp,
  contactId,
  onClose,
}: FollowUpDialogProps & { contactId: string }) {
  const { name = '', notice } = followUp.withdrawals.find((buyer) => buyer.contactId === contactId) ?? {}
  const [proof, setProof] = useState<{ file: PickedFile; error?: string }>()
  const upload = useWrite(addNoticeProof)
  const form = useRouteForm(recordNotice, {
    params: { id: sale.id },
    defaultValues: {
      contactId,
      method: notice?.method ?? 'registeredLetter',
      presentedOn: notice?.presentedOn ?? today(),
    },
    onDone({ id, endsOn }) {
      function finish() {
        const day = currentFormats().longDay(endsOn)
        toast.success(t`Last day to withdraw: ${day}`)
        onClose()
      }
      if (!proof) return finish()
      upload.send({ params: { id }, file: proof.file }).then(finish, (error: unknown) => {
        const reason = errorText(error)
        setProof({ ...proof, error: t`The day is recorded, but not the proof. ${reason}` })
      })
    },
  })

  return (
    <FormDialog
      title={t`Withdrawal notice for ${name}`}
      form={{ ...form, pending: form.pending || upload.pending, progress: upload.progress }}
      submit={{ label: t`Record the presentation` }}
      onClose={onClose}
    >
      <LetterButton
        sale={sale}
        letter={{ purpose: 'withdrawalNotice', contactId }}
        label={t`Write the notice`}
        hint={t`Send it by registered post or hand it over, then record its first presentation here.`}
      />
      <Columns>
        <SelectField
          control={form.control}
          name="method"
          label={t`Method`}
          choices={noticeMethods.map((value) => ({ value, label: noticeMethodLabel(value) }))}
        />
        <DayField control={form.control} name="presentedOn" label={t`First presented on`} max={today()} />
      </Columns>
      <Field label={t`Proof (optional)`} hint={proof?.file.name} error={proof?.error}>
        <PickFileButton
          label={proof || notice?.proofId ? t`Replace the proof` : t`Add the proof`}
          onPick={(file) => setProof({ file })}
        />
      </Field>
    </FormDialog>
  )
}
