import * as routes from '@crm/domain/documents/template-contract'
import { read, write } from '../../http/endpoint.ts'
import { previewTemplate } from './preview-template.ts'
import { readTemplateFile } from './read-template-file.ts'
import { createTemplate, deleteTemplate, editTemplate } from './save-template.ts'
import { findTemplates, getTemplate } from './templates.ts'

export const templateEndpoints = [
  read(routes.listTemplates, (context, { query }) => findTemplates(context, query)),
  read(routes.getTemplate, (context, { params }) => getTemplate(context, params.id)),
  read(routes.previewTemplate, (context, { body }) => previewTemplate(context, body)),
  read(routes.readTemplateFile, (_context, { file }) => readTemplateFile(file)),
  write(routes.createTemplate, { change: (tx, { body }) => createTemplate(tx, body), present: getTemplate }),
  write(routes.editTemplate, {
    change: (tx, { params, body }) => editTemplate(tx, params.id, body),
    present: getTemplate,
  }),
  write(routes.deleteTemplate, { change: (tx, { params }) => deleteTemplate(tx, params.id) }),
]
