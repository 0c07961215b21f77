import { type Contact, createContact, editContact, newContact } from '@crm/domain/contacts/contract'
import { formatPhone } from '@crm/domain/contacts/phone'
import type { Named } from '@crm/domain/fields'
import { t } from '@lingui/core/macro'
import Plus from 'lucide-react-native/icons/plus'
import { useState } from 'react'
import type { Control } from 'react-hook-form'
import { useRouteForm } from '../../data/forms'
import { Button } from '../../ui/button'
import { Toggle } from '../../ui/filters'
import { FormDialog } from '../../ui/form/form'
import { TextField } from '../../ui/form/text-field'
import { Row } from '../../ui/layout'
import { CivilFields, type ContactValues, MainFields } from './contact-fields'
import { DuplicateWarning } from './duplicate-warning'

interface ContactDialogProps {
  /** The contact to edit. Without it, one is created. */
  contact?: Contact
  /** What was being searched for, to start a new contact from. */
  typedName?: string
  /** Also given the existing contact that is chosen instead of a new one. */
  onSaved: (contact: Named) => void
  onClose: () => void
}

const companySchema = newContact.refine(({ companyName }) => companyName, {
  path: ['companyName'],
  message: 'required',
})

export function ContactDialog({ contact, typedName = '', onSaved, onClose }: ContactDialogProps) {
  const [company, setCompany] = useState(Boolean(contact?.companyName))
  const [unfolded, setUnfolded] = useState(contact !== undefined)
  const form = useRouteForm(contact ? editContact : createContact, {
    resumable: true,
    params: contact && { id: contact.id },
    defaultValues: contact ? valuesOf(contact) : startFrom(typedName),
    schema: company ? companySchema : newContact,
    onDone: onSaved,
  })
  const control = form.control as Control<ContactValues>

  function submit() {
    const otherKind = company
      ? { firstName: '', lastName: '' }
      : { companyName: null, siren: null, signatory: null }
    for (const [field, blank] of Object.entries(otherKind))
      form.setValue(field as keyof typeof otherKind, blank)
    form.submit()
  }

  return (
    <FormDialog
      title={contact ? t`Edit contact` : t`New contact`}
      form={{ ...form, submit }}
      submit={{ label: t`Save contact` }}
      onClose={onClose}
    >
      <Toggle
        label={t`Kind of contact`}
        choices={[
          { value: false, label: t`Person` },
          { value: true, label: t`Company` },
        ]}
        value={company}
        onChange={setCompany}
      />
      <MainFields
        key={String(company)}
        control={control}
        company={company}
        emailLocked={contact?.actions.includes('editEmail') === false}
      />
      <DuplicateWarning control={control} exceptId={contact?.id} onUse={contact ? undefined : onSaved} />
      {!contact && <TextField control={control} name="notes" kind="paragraph" label={t`Notes`} />}
      {unfolded ? (
        <CivilFields control={control} company={company} />
      ) : (
        <Row>
          <Button
            kind="quiet"
            icon={Plus}
            label={company ? t`Address and language` : t`Address and civil status`}
            onPress={() => setUnfolded(true)}
          />
        </Row>
      )}
    </FormDialog>
  )
}

function valuesOf({ notes: _, phone, ...contact }: Contact): ContactValues {
  return { ...contact, phone: phone && formatPhone(phone) }
}

function startFrom(typed: string): ContactValues {
  const blank = { firstName: '', lastName: '', email: '', phone: '', postcode: '', budget: null, notes: '' }
  if (typed.includes('@')) return { ...blank, email: typed }
  if (/\d/.test(typed)) return { ...blank, phone: typed }
  const [first = '', ...rest] = typed.split(/\s+/)
  return rest.length > 0
    ? { ...blank, firstName: first, lastName: rest.join(' ') }
    : { ...blank, lastName: first }
}
