import { z } from 'zod'
import { ADMINS, TEAM } from '../accounts/roles.ts'
import { id, instant, language, MAX_JSON_BYTES, requiredText, version } from '../fields.ts'
import { defineRoute, pageOf, pageQuery } from '../route.ts'
import { templateKinds } from './contract.ts'

/** In UTF-8. */
export const MAX_TEMPLATE_BYTES = 200 * 1024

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

export const templateFields = z.object({
  name: requiredText(120),
  kind: z.enum(templateKinds),
  body: requiredText(MAX_JSON_BYTES),
  language: language.optional(),
  projectId: id.nullable().optional(),
  isDefault: z.boolean().optional(),
})

export const createTemplate = defineRoute({
  method: 'POST',
  path: '/templates',
  summary: 'Add a template: Liquid with light Markdown',
  access: ADMINS,
  body: templateFields,
  output: template,
  creates: true,
  errors: ['template_invalid'],
})

export const getTemplate = defineRoute({
  method: 'GET',
  path: '/templates/:id',
  summary: 'Read a template',
  access: TEAM,
  output: template,
})

export const editTemplate = defineRoute({
  method: 'PATCH',
  path: '/templates/:id',
  summary: 'Edit a template. The documents already made from it do not change',
  access: ADMINS,
  body: templateFields.pick({ name: true, body: true, isDefault: true }).partial().extend({ version }),
  output: template,
  errors: ['template_invalid', 'template_is_default', 'stale_version'],
})

export const deleteTemplate = defineRoute({
  method: 'DELETE',
  path: '/templates/:id',
  summary: 'Delete a template, unless it is the organization’s default contract',
  access: ADMINS,
  errors: ['template_is_default'],
})

export const previewTemplate = defineRoute({
  method: 'POST',
  path: '/templates/preview',
  summary: 'Render a template with a made-up sale. Stores nothing',
  access: ADMINS,
  body: templateFields.pick({ name: true, body: true, language: true }),
  output: 'file',
  errors: ['template_invalid', 'text_not_printable'],
})

export const readTemplateFile = defineRoute({
  method: 'POST',
  path: '/templates/text',
  summary: 'Read a text file, in any usual encoding, as a template’s body. Stores nothing',
  access: ADMINS,
  upload: true,
  output: z.object({ body: z.string() }),
  errors: ['file_type_not_accepted'],
})
