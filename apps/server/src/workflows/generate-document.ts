import * as routes from '@crm/domain/documents/contract'
import { writeLetter as writeLetterRoute } from '@crm/domain/follow-up/contract'
import type { Tx } from '../access/actor.ts'
import { getDocument } from '../features/documents/queries.ts'
import { prepareLetter, recordLetter } from '../features/follow-up/write-letter.ts'
import { generateDocument, prepareDocument } from '../features/sales/generate-document.ts'
import { restartSigning } from '../features/signatures/send-for-signing.ts'
import { write } from '../http/endpoint.ts'

/** A new version of a document that was being signed goes out for signing in its place. */
export const generationEndpoints = [
  write(routes.generateDocument, {
    prepare: (context, { params, body }) => prepareDocument(context, params.id, body),
    change: (tx, { params, body }, produced) =>
      restartingSigning(tx, generateDocument(tx, params.id, body, produced)),
    present: getDocument,
  }),
  write(writeLetterRoute, {
    prepare: (context, { params, body }) => prepareLetter(context, params.id, body),
    change: (tx, { params, body }, produced) =>
      restartingSigning(tx, recordLetter(tx, params.id, body, produced)),
    present: getDocument,
  }),
]

async function restartingSigning(tx: Tx, recording: Promise<string>): Promise<string> {
  const documentId = await recording
  await restartSigning(tx, documentId)
  return documentId
}
