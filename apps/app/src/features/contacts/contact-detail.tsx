import type { Contact } from '@crm/domain/contacts/contract'
import { formatPhone } from '@crm/domain/contacts/phone'
import { t } from '@lingui/core/macro'
import { useOffline } from '../../platform/connectivity'
import { currentFormats } from '../../platform/language'
import { Divided, Fact } from '../../ui/card'
import { Stack } from '../../ui/layout'
import { AnonymizedNotice } from '../privacy/anonymized-notice'
import { Consents } from '../privacy/consents'
import { CallBack } from '../prospects/call-back'
import { Composer } from '../prospects/composer'
import { FittingUnits } from '../prospects/fitting-units'
import { LostNotice } from '../prospects/lost'
import { Timeline } from '../prospects/timeline'
import { Wishes } from '../prospects/wishes'
import { RegisterClientButton } from '../registrations/register-client-button'
import { ContactDeals } from './contact-deals'
import { maritalStatusLabel } from './labels'
import { ReachButtons } from './reach-buttons'

export function ContactDetail({ contact }: { contact: Contact }) {
  const offline = useOffline()
  if (contact.anonymizedOn)
    return (
      <>
        <AnonymizedNotice on={contact.anonymizedOn} keptUntil={contact.keptUntil} />
        <ContactDeals contactId={contact.id} />
        <Timeline contact={contact} />
      </>
    )
  return (
    <>
      <LostNotice contactId={contact.id} />
      <Stack gap={4}>
        <ReachButtons {...contact} />
        <Consents contact={contact} />
        <Stack>
          <CallBack contactId={contact.id} />
          <Wishes contact={contact} />
        </Stack>
      </Stack>
      <Divided>
        {factsOf(contact, offline).map(([label, value]) =>
          value ? (
            <Fact key={label} label={label}>
              {value}
            </Fact>
          ) : null,
        )}
      </Divided>
      <RegisterClientButton contact={contact} />
      <ContactDeals contactId={contact.id} />
      <FittingUnits contact={contact} />
      <Composer contact={contact} />
      <Timeline contact={contact} />
    </>
  )
}

function factsOf(contact: Contact, offline: boolean): [label: string, value: string | null][] {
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
    // Online, it is among the wishes.
    [t`Budget`, offline && contact.budget !== null ? format.money(contact.budget) : null],
    [t`Source`, contact.source],
    [t`Owner`, contact.ownerName],
  ]
}
