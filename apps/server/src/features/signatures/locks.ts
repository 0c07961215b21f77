import { notFound, refuse } from '@crm/domain/errors'
import type { Reader, Tx } from '../../access/actor.ts'
import { visibleDocuments } from '../../access/scopes.ts'
import { lockSale } from '../sales/lock-sale.ts'
import { unsignedDocument, visibleSignings } from './queries.ts'

/** Locks the sale of a document that awaits its signatures. */
export async function lockUnsigned(tx: Tx, documentId: string) {
  const { saleId } =
    (await visibleDocuments(tx).select('saleId').where('id', '=', documentId).executeTakeFirst()) ??
    notFound()
  const { sale } = await lockSale(tx, saleId)
  const document = await unsignedDocument(tx, sale)
  return document?.id === documentId ? { sale, document } : refuse({ code: 'nothing_to_sign' })
}

export async function lockOpenSigning(tx: Tx, id: string) {
  await lockSale(tx, (await readOpenSigning(tx, id)).saleId)
  return readOpenSigning(tx, id)
}

export async function readOpenSigning(reader: Reader, id: string) {
  const signing = (await visibleSignings(reader).where('id', '=', id).executeTakeFirst()) ?? notFound()
  return signing.status === 'open' ? signing : refuse({ code: 'signing_closed' })
}
