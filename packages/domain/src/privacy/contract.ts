import { z } from 'zod'
import { ADMINS, SELLERS } from '../accounts/roles.ts'
import { contactSummary } from '../contacts/contract.ts'
import { day, optional, requiredText } from '../fields.ts'
import { defineRoute, pageOf, pageQuery } from '../route.ts'
import { consentChannels } from './consent.ts'

const channel = z.enum(consentChannels)

const consent = z.object({
  channel,
  givenOn: day,
  source: z.string(),
  endsOn: day.nullable(),
  withdrawnOn: day.nullable(),
  valid: z.boolean(),
})
export type Consent = z.output<typeof consent>

export const getConsents = defineRoute({
  method: 'GET',
  path: '/contacts/:id/consents',
  summary: 'Read a contact’s latest consent to calls and to marketing mail',
  access: SELLERS,
  output: z.object({ consents: z.array(consent) }),
})

export const recordConsent = defineRoute({
  method: 'POST',
  path: '/contacts/:id/consents',
  summary: 'Record a consent, with where it was given. Earlier ones are kept as proof',
  access: SELLERS,
  body: z.object({ channel, givenOn: day, source: requiredText(200), endsOn: optional(day) }),
})

export const withdrawConsent = defineRoute({
  method: 'POST',
  path: '/contacts/:id/consents/withdrawal',
  summary: 'Record that a consent has been withdrawn today',
  access: SELLERS,
  body: z.object({ channel }),
})

export const exportPersonalData = defineRoute({
  method: 'GET',
  path: '/contacts/:id/personal-data',
  summary: 'Download all that is held about one person, as a zip of JSON and their files',
  access: ADMINS,
  output: 'file',
})

const retention = z.object({ kept: z.array(z.object({ name: z.string(), lot: z.string(), until: day })) })
const erasureErrors = ['contact_linked_to_sale', 'contact_linked_to_option'] as const

export const previewErasure = defineRoute({
  method: 'GET',
  path: '/contacts/:id/erasure',
  summary: 'List the documents that the law would keep if this person were anonymized, and until when',
  access: ADMINS,
  output: retention,
  errors: erasureErrors,
})

export const anonymizeContact = defineRoute({
  method: 'POST',
  path: '/contacts/:id/erasure',
  summary:
    'Remove a person from everything but those documents. It is refused while they have an option or a sale under way',
  access: ADMINS,
  output: retention,
  errors: erasureErrors,
})

export const listContactsToErase = defineRoute({
  method: 'GET',
  path: '/contacts/to-erase',
  summary:
    'List prospects silent for three years, and anonymized buyers whose documents need no longer be kept',
  access: ADMINS,
  query: pageQuery.omit({ q: true }),
  output: pageOf(contactSummary),
})
