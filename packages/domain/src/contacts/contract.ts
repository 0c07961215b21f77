import { z } from 'zod'
import { SELLERS } from '../accounts/roles.ts'
import { cents, day, email, id, instant, language, optional, requiredText, text, version } from '../fields.ts'
import { noteKinds, prospectStages } from '../prospects/stages.ts'
import { defineRoute, pageOf, pageQuery, sortOrder } from '../route.ts'
import { normalizePhone } from './phone.ts'

export const maritalStatuses = ['single', 'married', 'civilUnion', 'divorced', 'widowed'] as const
export type MaritalStatus = (typeof maritalStatuses)[number]

const phone = text(40).transform((typed, context) => {
  const number = normalizePhone(typed)
  if (number === null) context.addIssue({ code: 'custom', message: 'phone_invalid' })
  return number ?? typed
})

const siren = z
  .string()
  .overwrite((typed) => typed.replace(/[\s.]/g, ''))
  .regex(/^\d{9}$/, 'siren_invalid')

export const contactFields = z.object({
  firstName: text(100).optional(),
  lastName: text(100).optional(),
  /** Makes the contact a company. */
  companyName: optional(text(200)),
  siren: optional(siren),
  signatory: optional(text(200)),
  email: optional(email),
  phone: optional(phone),
  address: optional(text(200)),
  postcode: optional(text(12)),
  city: optional(text(120)),
  budget: cents.nullable().optional(),
  birthDate: optional(day),
  birthPlace: optional(text(120)),
  maritalStatus: optional(z.enum(maritalStatuses)),
  language: optional(language),
  source: optional(text(100)),
})

/** One name and an e-mail or a phone are enough. An edit is checked once merged with the contact. */
function checkContact(contact: z.output<typeof contactFields>, context: z.RefinementCtx): void {
  if (!contact.firstName && !contact.lastName && !contact.companyName) {
    context.addIssue({ code: 'custom', path: ['lastName'], message: 'required' })
  }
  if (!contact.email && !contact.phone) {
    context.addIssue({ code: 'custom', path: ['email'], message: 'email_or_phone_required' })
  }
}

export const MAX_NOTE_LENGTH = 5000

export const newContact = contactFields
  .extend({ notes: optional(text(MAX_NOTE_LENGTH)) })
  .superRefine(checkContact)

export const contactSummary = z.object({
  id,
  orgId: id,
  ownerId: id,
  ownerName: z.string(),
  /** The company's name, or the person's first and last names. */
  name: z.string(),
  firstName: z.string(),
  lastName: z.string(),
  companyName: z.string().nullable(),
  email: z.string().nullable(),
  phone: z.string().nullable(),
  postcode: z.string().nullable(),
  budget: cents.nullable(),
  createdAt: instant,
})
export type ContactSummary = z.output<typeof contactSummary>

const note = z.object({ id, kind: z.enum(noteKinds), text: z.string(), authorName: z.string(), at: instant })
export type Note = z.output<typeof note>

export const contactActions = ['edit', 'editEmail', 'delete', 'addNote'] as const
export type ContactAction = (typeof contactActions)[number]

export const contact = contactSummary.extend({
  siren: z.string().nullable(),
  signatory: z.string().nullable(),
  address: z.string().nullable(),
  city: z.string().nullable(),
  birthDate: day.nullable(),
  birthPlace: z.string().nullable(),
  maritalStatus: z.enum(maritalStatuses).nullable(),
  language: language.nullable(),
  source: z.string().nullable(),
  anonymizedOn: day.nullable(),
  /** Until when the law keeps an anonymized buyer's documents. */
  keptUntil: day.nullable(),
  /** Newest first. A partner sees their own only. */
  notes: z.array(note),
  version: z.int(),
  actions: z.array(z.enum(contactActions)),
})
export type Contact = z.output<typeof contact>

const contactSorts = ['name', 'createdAt'] as const
export type ContactSort = (typeof contactSorts)[number]

export const listContacts = defineRoute({
  method: 'GET',
  path: '/contacts',
  summary: 'Search contacts by name, e-mail or phone',
  access: SELLERS,
  query: pageQuery.extend({
    owner: z.enum(['mine', 'all']).default('all'),
    stage: z.enum(prospectStages).optional(),
    sort: z.enum(contactSorts).default('name'),
    order: sortOrder.default('asc'),
  }),
  output: pageOf(contactSummary),
})

export const createContact = defineRoute({
  method: 'POST',
  path: '/contacts',
  summary: 'Add a contact. `notes` makes its first note',
  access: SELLERS,
  body: newContact,
  output: contact,
  creates: true,
})

export const getContact = defineRoute({
  method: 'GET',
  path: '/contacts/:id',
  summary: 'Read a contact, with its notes',
  access: SELLERS,
  output: contact,
})

export const editContact = defineRoute({
  method: 'PATCH',
  path: '/contacts/:id',
  summary: 'Edit a contact. Once it is a buyer, only the team changes its e-mail',
  access: SELLERS,
  body: contactFields.extend({ version }),
  output: contact,
  errors: ['stale_version'],
})

export const deleteContact = defineRoute({
  method: 'DELETE',
  path: '/contacts/:id',
  summary: 'Delete a contact that no sale and no running option refers to',
  access: SELLERS,
  errors: ['contact_linked_to_sale', 'contact_linked_to_option'],
})

export const addNote = defineRoute({
  method: 'POST',
  path: '/contacts/:id/notes',
  summary:
    'Append a note to a contact. With an `id` of the caller’s own, a repeat adds nothing, however late',
  access: SELLERS,
  body: z.object({
    text: requiredText(MAX_NOTE_LENGTH),
    kind: z.enum(noteKinds).exclude(['lead']).optional(),
    id: id.optional(),
    /** The call-back, as To do lists it, that this call or visit settles. */
    settles: z.object({ id, dueOn: day }).optional(),
  }),
  output: note,
  creates: true,
})

export const findDuplicates = defineRoute({
  method: 'POST',
  path: '/contacts/duplicates',
  summary: 'Find, among the contacts that the user sees, up to five with this e-mail, phone or name',
  access: SELLERS,
  // It is asked while a form is being filled in, so nothing has to be valid yet.
  body: z
    .object({
      firstName: text(100),
      lastName: text(100),
      companyName: text(200),
      email: text(254),
      phone: text(40),
      exceptId: id,
    })
    .partial(),
  output: z.object({
    contacts: z.array(contactSummary.extend({ same: z.enum(['email', 'phone', 'name']) })),
  }),
})
