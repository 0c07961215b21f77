import { placeOption } from '@crm/domain/options/contract'
import type { UnitSummary } from '@crm/domain/stock/unit-contract'
import { addCalendarDays } from '@crm/domain/wall-clock'
import { t } from '@lingui/core/macro'
import { now } from '../../data/clock'
import { useRouteForm } from '../../data/forms'
import { useMe } from '../../data/me'
import { toast } from '../../platform/toast'
import { FormDialog } from '../../ui/form/form'
import { TextField } from '../../ui/form/text-field'
import { Notice } from '../../ui/notice'
import { useClientChoice } from '../contacts/use-client-choice'
import { optionEnd } from './option-end'
import { QuotaNotice } from './quota-notice'

export function PlaceOptionDialog({ unit, onClose }: { unit: UnitSummary; onClose: () => void }) {
  const { optionDays, timeZone } = useMe().organization
  const { lot } = unit
  const form = useRouteForm(placeOption, {
    defaultValues: { unitId: unit.id, contactId: '', comment: '' },
    onDone() {
      toast.success(t`Option placed on lot ${lot}`)
      onClose()
    },
  })
  const client = useClientChoice(unit.projectId, (id) => form.setValue('contactId', id))

  return (
    <FormDialog
      title={t`Option on lot ${lot}`}
      form={form}
      submit={client.submit(t`Confirm option`)}
      onClose={onClose}
    >
      <Notice tone="amber" text={optionEnd(addCalendarDays(now(), optionDays, timeZone))} />
      <QuotaNotice />
      {client.field}
      {client.chosen && (
        <TextField control={form.control} name="comment" kind="paragraph" label={t`Comment (optional)`} />
      )}
    </FormDialog>
  )
}
