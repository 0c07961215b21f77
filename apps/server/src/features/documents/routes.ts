import * as routes from '@crm/domain/documents/contract'
import { read, write } from '../../http/endpoint.ts'
import { storeUpload } from '../../platform/files.ts'
import { provideFile, remindOfRequest, requestFile, reviewFile, withdrawRequest } from './file-requests.ts'
import { downloadDocument, findDocuments, getDocument } from './queries.ts'
import { uploadDocument } from './upload-document.ts'

export const documentEndpoints = [
  read(routes.listDocuments, (context, { params, query }) => findDocuments(context, params.id, query)),
  read(routes.getDocumentFile, (context, { params }) => downloadDocument(context, params.id)),
  write(routes.uploadDocument, {
    prepare: (context, { file }) => storeUpload(context, context.actor.orgId, file),
    change: (tx, { params, query }, file) => uploadDocument(tx, params.id, file, query.audience),
    present: getDocument,
  }),
  write(routes.requestFile, {
    change: (tx, { params, body }) => requestFile(tx, params.id, body),
    present: getDocument,
  }),
  write(routes.provideFile, {
    prepare: (context, { file }) => storeUpload(context, context.actor.orgId, file),
    change: (tx, { params }, file) => provideFile(tx, params.id, file),
    present: getDocument,
  }),
  write(routes.reviewFile, {
    change: (tx, { params, body }) => reviewFile(tx, params.id, body),
    present: getDocument,
  }),
  write(routes.remindOfRequest, {
    change: (tx, { params }) => remindOfRequest(tx, params.id),
    present: getDocument,
  }),
  write(routes.withdrawRequest, { change: (tx, { params }) => withdrawRequest(tx, params.id) }),
]
