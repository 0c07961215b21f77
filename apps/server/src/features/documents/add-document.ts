import type { Day } from '@crm/domain/calendar'
import { notFound } from '@crm/domain/errors'
import { type Insertable, sql } from 'kysely'
import type { Tx } from '../../access/actor.ts'
import { visibleSales } from '../../access/scopes.ts'
import { isAnyOf, newId } from '../../platform/database/sql.ts'
import type { Row, Tables } from '../../platform/database/tables.ts'
import { recordFile, type StoredFile } from '../../platform/files.ts'
import type { ProducedDocument } from './produce-document.ts'

type NewDocument = Omit<Insertable<Tables['documents']>, 'id' | 'orgId' | 'byUserId' | 'createdAt'>

export function addDocument({ db, actor, now }: Tx, document: NewDocument): Promise<Row<'documents'>> {
  return db
    .insertInto('documents')
    .values({ ...document, id: newId(), orgId: actor.orgId, byUserId: actor.id, createdAt: now })
    .returningAll()
    .executeTakeFirstOrThrow()
}

/** Makes a sealed or scanned copy the next version of its document. What it shows of the signers is no partner's business. */
export async function addSignedCopy(tx: Tx, original: Row<'documents'>, fileId: string, signedOn: Day) {
  await supersedeDocuments(tx, [original.id])
  return addDocument(tx, {
    ...original,
    fileId,
    signedOn,
    draft: false,
    audience: 'buyer',
    version: original.version + 1,
  })
}

/** Adds a PDF that records one event, and so has no later version and never goes out of date. */
export async function addRecord(tx: Tx, saleId: string, { file, source }: ProducedDocument) {
  const { kind, name, purpose } = source
  const fileId = await recordFileOfSale(tx, saleId, file)
  return addDocument(tx, { saleId, kind, name, purpose, fileId, status: 'generated', audience: 'buyer' })
}

export async function supersedeDocuments({ db }: Tx, ids: string[]): Promise<void> {
  await db.updateTable('documents').set({ superseded: true }).where(isAnyOf('id', ids)).execute()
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
