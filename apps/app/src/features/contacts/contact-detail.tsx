import type { Contact } from '@crm/domain/contacts/contract'
import { formatPhone } from '@crm/domain/contacts/phone'
import { t } from '@lingui/core/macro'
import { currentFormats } from '../../platform/language'
import { Divided, Fact } from '../../ui/card'
import { RegisterClientButton } from '../registrations/register-client-button'
import { ContactDeals } from './contact-deals'
import { ContactNotes } from './contact-notes'
import { maritalStatusLabel } from './labels'
import { ReachButtons } from './reach-buttons'

export function ContactDetail({ contact }: { contact: Contact }) {
  return (
    <>
      <ReachButtons {...contact} />
      <Divided>
        {factsOf(contact).map(([label, value]) =>
          value ? (
            <Fact key={label} label={label}>
              {value}
            </Fact>
          ) : null,
        )}
      </Divided>
      <RegisterClientButton contact={contact} />
      <ContactDeals contactId={contact.id} />
      <ContactNotes contact={contact} />
    </>
  )
}

function factsOf(contact: Contact): [label: string, value: string | null][] {
  const format = currentFormats()
  const joined = (separator: string, ...parts: (string | null)[]) => parts.filter(Boolean).join(separator)
  return [
    [t`Phone`, contact.phone && formatPhone(contact.phone)],
    [t`E-mail`, contact.email],
    [t`SIREN`, contact.siren],
    [t`Signatory`, contact.signatory],
    [t`Address`, joined(', ', contact.address, joined(' ', contact.postcode, contact.city))],
    [t`Born`, joined(', ', contact.birthDate && format.longDay(contact.birthDate), contact.birthPlace)],
    [t`Marital status`, contact.maritalStatus && maritalStatusLabel(contact.maritalStatus)],
    [t`Budget`, contact.budget === null ? null : format.money(contact.budget)],
    [t`Source`, contact.source],
    [t`Owner`, contact.ownerName],
  ]
}
