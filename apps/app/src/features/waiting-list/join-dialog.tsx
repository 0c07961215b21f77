import type { Named } from '@crm/domain/fields'
import { joinWaitingList } from '@crm/domain/options/waiting-contract'
import type { UnitSummary } from '@crm/domain/stock/unit-contract'
import { t } from '@lingui/core/macro'
import { useState } from 'react'
import { useRouteForm } from '../../data/forms'
import { toast } from '../../platform/toast'
import { FormDialog } from '../../ui/form/form'
import { Text } from '../../ui/text'
import { ChosenContact, ContactPicker } from '../contacts/contact-picker'
import { RegistrationWarning } from '../contacts/registration-warning'
import { rankLabel } from './waiting-row'

export function JoinDialog({ unit, onClose }: { unit: UnitSummary; onClose: () => void }) {
  const [contact, setContact] = useState<Named | null>(null)
  const form = useRouteForm(joinWaitingList, {
    params: { id: unit.id },
    defaultValues: { contactId: '' },
    onDone({ contactName, rank }) {
      toast.success(`${contactName} · ${rankLabel(rank)}`)
      onClose()
    },
  })

  function pick(picked: Named) {
    form.setValue('contactId', picked.id)
    setContact(picked)
  }

  return (
    <FormDialog
      title={`${t`Waiting list`} · ${unit.lot}`}
      form={form}
      submit={contact ? { label: t`Join the waiting list` } : { label: t`Choose a contact`, disabled: true }}
      onClose={onClose}
    >
      <Text color="muted">{t`If the unit comes free, the first client in line gets a short option.`}</Text>
      {contact ? (
        <>
          <ChosenContact contact={contact} onChange={() => setContact(null)} />
          <RegistrationWarning contactId={contact.id} projectId={unit.projectId} />
        </>
      ) : (
        <ContactPicker onPick={pick} />
      )}
    </FormDialog>
  )
}
