import { z } from 'zod'
import { ADMINS, EVERYONE, SELLERS, TEAM } from '../accounts/roles.ts'
import { cents, day, id, ids, instant, named, optional, requiredText, text, version } from '../fields.ts'
import { legalDetails } from '../french-law/contract-details.ts'
import { figureFilters } from '../reports/filters.ts'
import { anyOf, defineRoute, pageOf, pageQuery, sortOrder } from '../route.ts'
import { unitTypes } from '../stock/units.ts'
import { cancelReasons, financings, milestones, saleSteps } from './steps.ts'

export const MAX_BUYERS = 8

const saleTerms = z.object({
  buyerContactIds: ids(MAX_BUYERS).min(1),
  /** Free parkings and cellars to sell with the unit. Those attached to it come by themselves. */
  annexUnitIds: ids(20).optional(),
  discount: cents,
  financing: z.enum(financings),
  loanAmount: cents.nullable().optional(),
  deposit: cents,
  plannedDeedOn: optional(day),
  /** The list price that the user was shown. If it has changed since, the answer is `sale_changed`. */
  expectedPrice: cents.optional(),
})

export const reservation = saleTerms.extend({ unitId: id })
export type Reservation = z.output<typeof reservation>

export const saleLine = z.object({
  unitId: id,
  lot: z.string(),
  type: z.enum(unitTypes),
  surfaceM2: z.number(),
  /** Set for an annex that is attached to the home, and so cannot be left out. */
  homeId: id.nullable(),
  price: cents,
  vatRate: z.number(),
})
export type SaleLine = z.output<typeof saleLine>

export const saleSummary = z.object({
  id,
  unitId: id,
  lot: z.string(),
  projectId: id,
  projectName: z.string(),
  buyerContactIds: z.array(id),
  buyers: z.array(
    named.extend({ firstName: z.string(), lastName: z.string(), companyName: z.string().nullable() }),
  ),
  userId: id,
  userName: z.string(),
  /** The sum of the lines, before the discount. */
  price: cents,
  discount: cents,
  netPrice: cents,
  financing: z.enum(financings),
  loanAmount: cents.nullable(),
  deposit: cents,
  step: z.enum(saleSteps),
  stepOn: day,
  /** When the next step is due: the day, and its last moment in the organization's time zone. */
  stepDueOn: day.nullable(),
  stepDueAt: instant.nullable(),
  /** An admin sent the reservation back, and it has not been corrected yet. */
  needsCorrection: z.boolean(),
  createdAt: instant,
})
export type SaleSummary = z.output<typeof saleSummary>

const saleEvent = z.object({
  id,
  saleId: id,
  fromStep: z.enum(saleSteps).nullable(),
  toStep: z.enum(saleSteps),
  byUserId: id,
  byName: z.string(),
  /** The day on which it happened; `at` is when it was entered. */
  on: day,
  at: instant,
  reason: z.enum(cancelReasons).nullable(),
  /** Never given to clients. A partner gets the note of a send-back or a rejection only. */
  note: z.string().nullable(),
})
export type SaleEvent = z.output<typeof saleEvent>

export const saleActions = [
  'approve',
  'sendBack',
  'reject',
  'correct',
  'advance',
  'stepBack',
  'cancel',
  'change',
  'inviteBuyer',
  'generateDocument',
  'replaceContract',
  'uploadDocument',
  'requestFile',
] as const
export type SaleAction = (typeof saleActions)[number]

const saleBuyer = saleSummary.shape.buyers.element.extend({
  /** Given to readers who may see the contact. */
  email: z.string().nullable(),
  phone: z.string().nullable(),
  hasAccount: z.boolean(),
  /** The open invitation to the portal. Given to the team only. */
  invitationCode: z.string().nullable(),
  /** The mail with that invitation could not be delivered. */
  mailFailed: z.boolean(),
})
export type SaleBuyer = z.output<typeof saleBuyer>

export const sale = saleSummary.extend({
  buyers: z.array(saleBuyer),
  userEmail: z.string(),
  partner: named.nullable(),
  projectCity: z.string(),
  deliveryQuarter: z.string(),
  plannedDeedOn: day,
  /** The main lot comes first. */
  lines: z.array(saleLine.extend({ hasPlan: z.boolean() })),
  /** Each milestone on this sale's path, with the day on which it was reached. */
  timeline: z.array(z.object({ step: z.enum(milestones), on: day.nullable() })),
  /** Oldest first. */
  events: z.array(saleEvent),
  nextStep: z.enum(milestones).nullable(),
  previousStep: z.enum(milestones).nullable(),
  correctionNote: z.string().nullable(),
  /** It came from a spreadsheet, with no contract. */
  imported: z.boolean(),
  /** What the project lacks today for a final contract. Empty for a client. */
  missingLegalDetails: z.array(z.enum(legalDetails)),
  version: z.int(),
  actions: z.array(z.enum(saleActions)),
})
export type Sale = z.output<typeof sale>

const quote = z.object({
  projectId: id,
  projectName: z.string(),
  /** The unit and its attached annexes, at the prices that the user's option froze if they hold one. */
  lines: z.array(saleLine),
  /** The project's free parkings and cellars that can be added. */
  freeAnnexes: z.array(saleLine),
  /** The contact of the user's option, who must be among the buyers. */
  optionContact: named.nullable(),
  plannedDeedOn: day,
  deliveryQuarter: z.string(),
  missingLegalDetails: z.array(z.enum(legalDetails)),
})
export type Quote = z.output<typeof quote>

const termsErrors = [
  'unit_just_taken',
  'unit_withheld',
  'unit_attached_to_home',
  'option_contact_not_buyer',
  'client_held_by_another_partner',
  'discount_over_price',
  'discount_needs_approval',
  'loan_over_net_price',
  'deposit_over_net_price',
  'deposit_over_legal_cap',
  'merge_fields_missing',
  'text_not_printable',
  'sale_changed',
] as const

export const getQuote = defineRoute({
  method: 'GET',
  path: '/units/:id/quote',
  summary: 'Get what a reservation of this unit starts from. With `saleId`, a correction of that sale',
  access: SELLERS,
  query: z.object({ saleId: id.optional() }),
  output: quote,
  errors: ['unit_just_taken', 'unit_withheld', 'unit_attached_to_home'],
})

export const previewContract = defineRoute({
  method: 'POST',
  path: '/sales/preview',
  summary: 'Render the contract of a reservation, or of a correction of `saleId`. Stores nothing',
  access: SELLERS,
  body: reservation.extend({ saleId: id.optional() }),
  output: 'file',
  errors: termsErrors,
})

export const submitSale = defineRoute({
  method: 'POST',
  path: '/sales',
  summary: 'Submit a reservation for approval. It holds the unit and produces the contract',
  access: SELLERS,
  body: reservation,
  output: sale,
  creates: true,
  errors: termsErrors,
})

const saleSorts = ['createdAt', 'netPrice', 'step'] as const
export type SaleSort = (typeof saleSorts)[number]

export const listSales = defineRoute({
  method: 'GET',
  path: '/sales',
  summary: 'List sales. `q` looks in buyers’ names and lot numbers',
  access: EVERYONE,
  query: pageQuery.extend({
    ...figureFilters.shape,
    step: anyOf(z.enum(saleSteps)).optional(),
    projectId: id.optional(),
    contactId: id.optional(),
    owner: z.enum(['mine', 'all']).default('all'),
    sort: z.enum(saleSorts).default('createdAt'),
    order: sortOrder.default('desc'),
  }),
  output: pageOf(saleSummary),
})

export const getSale = defineRoute({
  method: 'GET',
  path: '/sales/:id',
  summary: 'Read a sale',
  access: EVERYONE,
  output: sale,
})

export const correctSale = defineRoute({
  method: 'PATCH',
  path: '/sales/:id',
  summary: 'Correct a reservation that awaits approval, which produces a new contract',
  access: SELLERS,
  body: saleTerms.partial().extend({ version }),
  output: sale,
  errors: [...termsErrors, 'stale_version', 'step_not_allowed'],
})

export const sendBackSale = defineRoute({
  method: 'POST',
  path: '/sales/:id/send-back',
  summary: 'Send a reservation back for correction. It keeps holding the unit',
  access: ADMINS,
  body: z.object({ note: requiredText(1000) }),
  output: sale,
  errors: ['step_not_allowed'],
})

export const changeStep = defineRoute({
  method: 'POST',
  path: '/sales/:id/steps',
  summary: 'Approve a sale, record its next step, step back, or cancel it',
  access: TEAM,
  body: z.object({
    to: z.enum(saleSteps),
    on: optional(day),
    reason: z.enum(cancelReasons).optional(),
    note: optional(text(1000)),
    confirm: z.boolean().optional(),
    version,
  }),
  output: sale,
  errors: ['step_not_allowed', 'step_date_out_of_range', 'step_needs_confirmation', 'stale_version'],
})

export const inviteBuyer = defineRoute({
  method: 'POST',
  path: '/sales/:id/invitations',
  summary: 'Get a buyer’s invitation to the portal, making and mailing a new one if none is open',
  access: TEAM,
  body: z.object({ contactId: id, resend: z.boolean().optional() }),
  output: z.object({ invitationCode: z.string() }),
  errors: ['sale_not_approved', 'account_already_in_use'],
})
