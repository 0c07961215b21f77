import type { Named } from '@crm/domain/fields'
import { t } from '@lingui/core/macro'
import { useState } from 'react'
import { ChosenContact, ContactPicker } from './contact-picker'
import { RegistrationWarning } from './registration-warning'

/** For a dialog that first asks which client it is for. */
export function useClientChoice(projectId: string, onPick: (contactId: string) => void) {
  const [contact, setContact] = useState<Named | null>(null)

  function pick(picked: Named) {
    onPick(picked.id)
    setContact(picked)
  }

  return {
    chosen: contact !== null,
    submit: (label: string) => (contact ? { label } : { label: t`Choose a contact`, disabled: true }),
    field: contact ? (
      <>
        <ChosenContact contact={contact} onChange={() => setContact(null)} />
        <RegistrationWarning contactId={contact.id} projectId={projectId} />
      </>
    ) : (
      <ContactPicker onPick={pick} />
    ),
  }
}
