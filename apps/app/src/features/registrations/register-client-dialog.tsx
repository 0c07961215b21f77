import type { Named } from '@crm/domain/fields'
import { checkRegistration, registerClient, type Registration } from '@crm/domain/registrations/contract'
import { listProjects } from '@crm/domain/stock/project-contract'
import { t } from '@lingui/core/macro'
import { useEffect, useState } from 'react'
import { dayOfMoment } from '../../data/dates'
import { useRouteForm } from '../../data/forms'
import { useList, useRead } from '../../data/queries'
import { currentFormats } from '../../platform/language'
import { Button } from '../../ui/button'
import { Dialog } from '../../ui/dialog'
import { FormDialog } from '../../ui/form/form'
import { SelectField } from '../../ui/form/select-field'
import { Notice } from '../../ui/notice'
import { ChosenContact, ContactPicker } from '../contacts/contact-picker'

export function RegisterClientDialog({ contact: given, onClose }: { contact?: Named; onClose: () => void }) {
  const [contact, setContact] = useState(given)
  const [result, setResult] = useState<Registration>()
  const projects = useList(listProjects, {}, { whole: true }).items ?? []
  const form = useRouteForm(registerClient, {
    defaultValues: { contactId: '', projectId: '' },
    onDone: setResult,
  })
  const { setValue } = form
  const onlyProjectId = projects.length === 1 ? projects[0]?.id : undefined
  useEffect(() => {
    if (onlyProjectId) setValue('projectId', onlyProjectId)
    setValue('contactId', contact?.id ?? '')
  }, [setValue, onlyProjectId, contact])
  const body = { contactId: contact?.id ?? '', projectId: form.watch('projectId') }
  const check = useRead(
    checkRegistration,
    { body },
    { fresh: true, enabled: body.contactId !== '' && body.projectId !== '' },
  ).data

  if (result) return <ResultDialog registration={result} onClose={onClose} />
  return (
    <FormDialog
      title={t`Register a client`}
      form={{ ...form, unsaved: false }}
      submit={contact ? { label: t`Register client` } : { label: t`Choose a contact`, disabled: true }}
      onClose={onClose}
    >
      <SelectField
        control={form.control}
        name="projectId"
        label={t`Project`}
        choices={projects.map(({ id, name }) => ({ value: id, label: name }))}
      />
      {contact ? (
        <ChosenContact contact={contact} onChange={given ? undefined : () => setContact(undefined)} />
      ) : (
        <ContactPicker onPick={setContact} />
      )}
      {check?.status === 'accepted' && (
        <Notice tone="green" text={t`No other partner has registered this client on the project.`} />
      )}
      {check?.status === 'refused' && (
        <Notice
          tone="amber"
          text={t`This client is already registered on the project. Your request would be recorded, and refused.`}
        />
      )}
    </FormDialog>
  )
}

function ResultDialog({ registration, onClose }: { registration: Registration; onClose: () => void }) {
  const { contactName, projectName, status, expiresAt } = registration
  const day = currentFormats().longDay(dayOfMoment(expiresAt))
  return (
    <Dialog
      title={t`Register a client`}
      onClose={onClose}
      footer={<Button label={t`Done`} onPress={onClose} />}
    >
      {status === 'accepted' ? (
        <Notice
          tone="green"
          title={t`Registration accepted`}
          text={t`${contactName} is your client on ${projectName} until ${day}.`}
        />
      ) : (
        <Notice
          tone="red"
          title={t`Refused as a duplicate`}
          text={t`${contactName} is already registered on ${projectName}.`}
        />
      )}
    </Dialog>
  )
}
