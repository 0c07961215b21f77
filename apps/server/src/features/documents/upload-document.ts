import type { Audience } from '@crm/domain/documents/contract'
import { chooseAudience } from '@crm/domain/documents/policy'
import { notFound } from '@crm/domain/errors'
import { sql } from 'kysely'
import type { Tx } from '../../access/actor.ts'
import { visibleSales } from '../../access/scopes.ts'
import { recordFile, type StoredFile } from '../../platform/files.ts'
import { tellReaders } from '../inbox/notify-readers.ts'
import { addDocument } from './add-document.ts'

export async function uploadDocument(
  tx: Tx,
  saleId: string,
  file: StoredFile,
  asked?: Audience,
): Promise<string> {
  const { actor } = tx
  const fileId = await recordFileOfSale(tx, saleId, file)
  const audience = chooseAudience(actor, asked)
  const document = await addDocument(tx, {
    saleId,
    fileId,
    audience,
    kind: 'upload',
    name: file.name,
    status: 'received',
  })
  await tellReaders(tx, document, 'fileUploaded')
  return document.id
}

/** Files it under the buyer who sent it, or else the first. */
export async function recordFileOfSale(tx: Tx, saleId: string, file: StoredFile): Promise<string> {
  const buyer = await visibleSales(tx)
    .innerJoin('saleBuyers', 'saleBuyers.saleId', 'sales.id')
    .select('contactId')
    .where('sales.id', '=', saleId)
    .orderBy(
      sql`contact_id in (select contact_id from client_contacts where user_id = ${tx.actor.id})`,
      'desc',
    )
    .orderBy('position')
    .executeTakeFirst()
  return recordFile(tx, file, (buyer ?? notFound()).contactId)
}
