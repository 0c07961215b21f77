import { z } from 'zod'
import { EVERYONE, TEAM, TEAM_AND_BUYERS } from '../accounts/roles.ts'
import { day, id, instant, optional, requiredText, text } from '../fields.ts'
import { defineRoute, pageOf, pageQuery } from '../route.ts'

/** Who reads a document or a message besides the team. `all` is the partner and the buyer. */
export const audiences = ['team', 'partner', 'buyer', 'all'] as const
export type Audience = (typeof audiences)[number]

export const templateKinds = ['contract', 'notice'] as const
export type TemplateKind = (typeof templateKinds)[number]

const documentKinds = [...templateKinds, 'upload'] as const
export type DocumentKind = (typeof documentKinds)[number]

const documentStatuses = ['generated', 'requested', 'received'] as const
export type DocumentStatus = (typeof documentStatuses)[number]

export const documentActions = ['provide', 'review', 'remind', 'withdraw'] as const
export type DocumentAction = (typeof documentActions)[number]

/** What the product made or keeps a document for, beyond its kind. */
const documentPurposes = [
  'amendment',
  'withdrawalNotice',
  'noticeProof',
  'cashWaiver',
  'fundCall',
  'certificate',
  'handoverReport',
] as const
export type DocumentPurpose = (typeof documentPurposes)[number]

export const saleDocument = z.object({
  id,
  saleId: id,
  kind: z.enum(documentKinds),
  purpose: z.enum(documentPurposes).nullable(),
  /** Set when it is about one of the buyers alone. */
  contactId: id.nullable(),
  name: z.string(),
  /** Set on the sealed or scanned copy of a contract or an amendment. */
  signedOn: day.nullable(),
  templateId: id.nullable(),
  fileUrl: z.string().nullable(),
  status: z.enum(documentStatuses),
  audience: z.enum(audiences),
  /** A generated PDF never changes: generating again makes the next version. */
  version: z.int(),
  /** A later version of this document exists. */
  superseded: z.boolean(),
  /** Produced while the project's legal details or annexes were missing. */
  draft: z.boolean(),
  /** Set for a file that the team has asked the buyers for. */
  dueOn: day.nullable(),
  /** The team has checked the file that answers its request. */
  accepted: z.boolean(),
  /** Why the last answer to the request was refused. */
  refusalReason: z.string().nullable(),
  /** The request's latest mail to a buyer could not be delivered. Told to the team only. */
  mailFailed: z.boolean(),
  /** When its file was made or sent. */
  fileAt: instant.nullable(),
  createdAt: instant,
  actions: z.array(z.enum(documentActions)),
})
export type SaleDocument = z.output<typeof saleDocument>

export const listDocuments = defineRoute({
  method: 'GET',
  path: '/sales/:id/documents',
  summary: 'List a sale’s documents, newest first',
  access: EVERYONE,
  query: pageQuery,
  output: pageOf(saleDocument),
})

export const generateDocument = defineRoute({
  method: 'POST',
  path: '/sales/:id/documents',
  summary: 'Fill a template with the sale’s values and store the PDF',
  access: TEAM,
  body: z.object({ templateId: id, audience: z.enum(audiences).optional() }),
  output: saleDocument,
  creates: true,
  errors: [
    'merge_fields_missing',
    'text_not_printable',
    'template_invalid',
    'deposit_over_legal_cap',
    'sale_changed',
    'contract_already_signed',
    'step_not_allowed',
  ],
})

export const uploadDocument = defineRoute({
  method: 'POST',
  path: '/sales/:id/uploads',
  summary: 'Add a PDF or a picture to a sale. What a buyer uploads is hidden from partners',
  access: EVERYONE,
  query: z.object({ audience: z.enum(audiences).optional() }),
  upload: true,
  output: saleDocument,
  creates: true,
  errors: ['file_type_not_accepted'],
})

export const getDocumentFile = defineRoute({
  method: 'GET',
  path: '/documents/:id/file',
  summary: 'Download a document',
  access: EVERYONE,
  output: 'file',
})

export const requestFile = defineRoute({
  method: 'POST',
  path: '/sales/:id/requests',
  summary: 'Ask the buyers for a file, by mail and in the portal',
  access: TEAM,
  body: z.object({ name: requiredText(150), dueOn: day }),
  output: saleDocument,
  creates: true,
  errors: ['sale_not_approved', 'sale_cancelled'],
})

export const provideFile = defineRoute({
  method: 'POST',
  path: '/documents/:id/file',
  summary: 'Answer a request with a PDF or a picture, as a buyer or on their behalf',
  access: TEAM_AND_BUYERS,
  upload: true,
  output: saleDocument,
  creates: true,
  errors: ['file_type_not_accepted', 'request_changed'],
})

export const reviewFile = defineRoute({
  method: 'POST',
  path: '/documents/:id/review',
  summary: 'Accept the answer to a request, or refuse it with a reason, which asks for it again',
  access: TEAM,
  body: z
    .object({ accepted: z.boolean(), reason: optional(text(1000)) })
    .refine(({ accepted, reason }) => accepted || reason, { path: ['reason'], message: 'required' }),
  output: saleDocument,
  errors: ['request_changed', 'sale_cancelled'],
})

export const remindOfRequest = defineRoute({
  method: 'POST',
  path: '/documents/:id/reminder',
  summary: 'Mail an open request to the buyers again',
  access: TEAM,
  output: saleDocument,
  errors: ['request_changed'],
})

export const withdrawRequest = defineRoute({
  method: 'DELETE',
  path: '/documents/:id',
  summary: 'Withdraw a request that is still open',
  access: TEAM,
  errors: ['request_changed'],
})

const changes = z.array(
  z.object({ field: z.string(), from: z.string().nullable(), to: z.string().nullable() }),
)
export type PrintedChanges = z.output<typeof changes>

export const getContractChanges = defineRoute({
  method: 'GET',
  path: '/sales/:id/contract-changes',
  summary: 'List the values that have changed since a sale’s PDFs printed them',
  access: TEAM,
  output: z.object({
    /** Of the contract, until it is signed. */
    changes,
    /** Every unsigned PDF that is out of date, the contract included. */
    documents: z.array(z.object({ id, changes })),
    /** Of the price, lots, buyers, financing or deed date, since the last signature. */
    toAmend: changes,
  }),
})
