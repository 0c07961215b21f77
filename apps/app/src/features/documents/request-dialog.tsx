import { addToDay } from '@crm/domain/calendar'
import { requestFile } from '@crm/domain/documents/contract'
import { t } from '@lingui/core/macro'
import { today } from '../../data/dates'
import { useRouteForm } from '../../data/forms'
import { session } from '../../data/session'
import { toast } from '../../platform/toast'
import { DayField } from '../../ui/form/day-field'
import { FormDialog } from '../../ui/form/form'
import { TextField } from '../../ui/form/text-field'
import { Text } from '../../ui/text'

const USUAL_DAYS = 14

export function RequestDialog({ saleId, onClose }: { saleId: string; onClose: () => void }) {
  const form = useRouteForm(requestFile, {
    params: { id: saleId },
    defaultValues: { name: '', dueOn: addToDay(today(), { days: USUAL_DAYS }) },
    onDone() {
      toast.success(t`Document requested`)
      onClose()
    },
  })
  return (
    <FormDialog
      title={t`Request from buyer`}
      form={form}
      submit={{ label: t`Send the request` }}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="name"
        label={t`Document`}
        placeholder={t`Proof of identity`}
        autoFocus
      />
      <DayField control={form.control} name="dueOn" label={t`Due date`} min={today()} />
      <Text color="muted">
        {session.server?.sendsMail
          ? t`The buyers get it by e-mail and in their portal.`
          : t`It shows in the buyers’ portal. This server sends no mail, so copy the request to tell them.`}
      </Text>
    </FormDialog>
  )
}
