import { z } from 'zod'
import { ADMINS, EVERYONE, TEAM } from '../accounts/roles.ts'
import { id, instant, language, requiredText } from '../fields.ts'
import { defineRoute, pageOf, pageQuery } from '../route.ts'

/** Who reads a document or a message besides the team. `all` is the partner and the buyer. */
export const audiences = ['team', 'partner', 'buyer', 'all'] as const
export type Audience = (typeof audiences)[number]

const templateKinds = ['contract', 'notice'] as const
export type TemplateKind = (typeof templateKinds)[number]

const documentKinds = [...templateKinds, 'upload'] as const
export type DocumentKind = (typeof documentKinds)[number]

const documentStatuses = ['generated', 'requested', 'received'] as const
export type DocumentStatus = (typeof documentStatuses)[number]

const saleDocument = z.object({
  id,
  saleId: id,
  kind: z.enum(documentKinds),
  name: z.string(),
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
  createdAt: instant,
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

export const MAX_TEMPLATE_LENGTH = 200_000

const template = z.object({
  id,
  orgId: id,
  name: z.string(),
  kind: z.enum(templateKinds),
  language,
  projectId: id.nullable(),
  /** The contract that the wizard uses for its language. */
  isDefault: z.boolean(),
  body: z.string(),
  version: z.int(),
  updatedAt: instant,
})
export type Template = z.output<typeof template>

export const listTemplates = defineRoute({
  method: 'GET',
  path: '/templates',
  summary: 'List templates by name. With `projectId`, those that its sales can use',
  access: TEAM,
  query: pageQuery.extend({ projectId: id.optional() }),
  output: pageOf(template),
})

export const createTemplate = defineRoute({
  method: 'POST',
  path: '/templates',
  summary: 'Add a template: Liquid with light Markdown',
  access: ADMINS,
  body: z.object({
    name: requiredText(120),
    kind: z.enum(templateKinds),
    body: requiredText(MAX_TEMPLATE_LENGTH),
    language: language.optional(),
    projectId: id.nullable().optional(),
    isDefault: z.boolean().optional(),
  }),
  output: template,
  creates: true,
  errors: ['template_invalid'],
})
