import type { Named } from '@crm/domain/fields'
import { placeOption } from '@crm/domain/options/contract'
import type { UnitSummary } from '@crm/domain/stock/unit-contract'
import { addCalendarDays } from '@crm/domain/wall-clock'
import { t } from '@lingui/core/macro'
import { useState } from 'react'
import { now } from '../../data/clock'
import { useRouteForm } from '../../data/forms'
import { useMe } from '../../data/me'
import { toast } from '../../platform/toast'
import { FormDialog } from '../../ui/form/form'
import { TextField } from '../../ui/form/text-field'
import { Notice } from '../../ui/notice'
import { ChosenContact, ContactPicker } from '../contacts/contact-picker'
import { RegistrationWarning } from '../contacts/registration-warning'
import { optionEnd } from './option-end'
import { QuotaNotice } from './quota-notice'

export function PlaceOptionDialog({ unit, onClose }: { unit: UnitSummary; onClose: () => void }) {
  const { optionDays, timeZone } = useMe().organization
  const { lot } = unit
  const [contact, setContact] = useState<Named | null>(null)
  const form = useRouteForm(placeOption, {
    defaultValues: { unitId: unit.id, contactId: '', comment: '' },
    onDone() {
      toast.success(t`Option placed on lot ${lot}`)
      onClose()
    },
  })

  function pick(picked: Named) {
    form.setValue('contactId', picked.id)
    setContact(picked)
  }

  return (
    <FormDialog
      title={t`Option on lot ${lot}`}
      form={form}
      submit={contact ? { label: t`Confirm option` } : { label: t`Choose a contact`, disabled: true }}
      onClose={onClose}
    >
      <Notice tone="amber" text={optionEnd(addCalendarDays(now(), optionDays, timeZone))} />
      <QuotaNotice />
      {contact ? (
        <>
          <ChosenContact contact={contact} onChange={() => setContact(null)} />
          <RegistrationWarning contactId={contact.id} projectId={unit.projectId} />
          <TextField control={form.control} name="comment" kind="paragraph" label={t`Comment (optional)`} />
        </>
      ) : (
        <ContactPicker onPick={pick} />
      )}
    </FormDialog>
  )
}
