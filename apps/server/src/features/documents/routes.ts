import * as routes from '@crm/domain/documents/contract'
import { read, write } from '../../http/endpoint.ts'
import { storeUpload } from '../../platform/files.ts'
import { downloadDocument, findDocuments, getDocument } from './queries.ts'
import { createTemplate, findTemplates, getTemplate } from './templates.ts'
import { uploadDocument } from './upload-document.ts'

export const documentEndpoints = [
  read(routes.listDocuments, (context, { params, query }) => findDocuments(context, params.id, query)),
  read(routes.getDocumentFile, (context, { params }) => downloadDocument(context, params.id)),
  write(routes.uploadDocument, {
    prepare: (context, { file }) => storeUpload(context, context.actor.orgId, file),
    change: (tx, { params, query }, file) => uploadDocument(tx, params.id, file, query.audience),
    present: getDocument,
  }),
  read(routes.listTemplates, (context, { query }) => findTemplates(context, query)),
  write(routes.createTemplate, { change: (tx, { body }) => createTemplate(tx, body), present: getTemplate }),
]
