import { reaches } from '@crm/domain/documents/policy'
import { refuse } from '@crm/domain/errors'
import type { Tx } from '../../access/actor.ts'
import { insertMany } from '../../platform/database/many-rows.ts'
import { newId } from '../../platform/database/sql.ts'
import type { Row } from '../../platform/database/tables.ts'
import { mailBuyers } from '../accounts/mail-buyers.ts'
import { keyChanges } from '../documents/drift.ts'
import { tellReaders } from '../inbox/notify-readers.ts'
import { factsOfSale } from '../sales/facts.ts'
import { getSaleRecord, type SaleRecord } from '../sales/sale-record.ts'
import { evidenceWords } from './evidence.ts'
import { lockOpenSigning, lockUnsigned } from './locks.ts'
import { unsignedDocument } from './queries.ts'

export async function sendForSigning(tx: Tx, documentId: string): Promise<string> {
  const { sale, document } = await lockUnsigned(tx, documentId)
  const obstacle = await obstacleTo(tx, sale, document)
  return obstacle ? refuse({ code: obstacle }) : openSigning(tx, sale, document)
}

/** If an earlier version of this new document was out for signing, everyone signs again. The sale is locked. */
export async function restartSigning(tx: Tx, documentId: string): Promise<void> {
  const { saleId } = await tx.db
    .selectFrom('documents')
    .select('saleId')
    .where('id', '=', documentId)
    .executeTakeFirstOrThrow()
  const sale = await getSaleRecord(tx, saleId)
  const document = await unsignedDocument(tx, sale)
  if (document?.id !== documentId) return
  // A contract's signing that a recorded signature overtook must not send out an amendment.
  const earlier = await tx.db
    .selectFrom('signings')
    .innerJoin('documents', 'documents.id', 'signings.documentId')
    .select('signings.id')
    .where(({ and }) => and({ 'signings.saleId': saleId, 'signings.status': 'open', kind: document.kind }))
    .executeTakeFirst()
  await voidOpenSigning(tx, saleId)
  if (earlier && !(await obstacleTo(tx, sale, document))) await openSigning(tx, sale, document)
}

export async function cancelSigning(tx: Tx, id: string): Promise<void> {
  const { saleId } = await lockOpenSigning(tx, id)
  await voidOpenSigning(tx, saleId)
  await tellReaders(tx, { saleId, audience: 'all' })
}

async function obstacleTo(tx: Tx, sale: SaleRecord, document: Row<'documents'>) {
  const facts = await factsOfSale(tx, sale)
  if (!tx.mailer) return 'mail_not_set_up'
  if (document.draft) return 'contract_is_draft'
  if (keyChanges(document, facts).length > 0 || !reaches(document.audience, 'buyer'))
    return 'contract_out_of_date'
  return facts.buyers.every(({ email }) => email) ? null : 'buyer_lacks_email'
}

async function openSigning(tx: Tx, sale: SaleRecord, document: Row<'documents'>): Promise<string> {
  const { db, actor, now } = tx
  const [id, place] = [newId(), { orgId: actor.orgId, saleId: sale.id }]
  const { consent } = evidenceWords[document.language ?? actor.org.language]
  await voidOpenSigning(tx, sale.id)
  await db
    .insertInto('signings')
    .values({
      ...place,
      id,
      documentId: document.id,
      status: 'open',
      consent,
      byUserId: actor.id,
      sentAt: now,
    })
    .execute()
  await insertMany(
    db,
    'signers',
    sale.buyerContactIds.map((contactId) => ({ ...place, id: newId(), signingId: id, contactId })),
  )
  await mailBuyers(
    tx,
    { saleId: sale.id, documentId: document.id, replyTo: actor.email },
    'signingRequested',
    { document: document.name },
  )
  await tellReaders(tx, { saleId: sale.id, audience: 'all' }, 'signingStarted')
  return id
}

export async function voidOpenSigning({ db }: Tx, saleId: string): Promise<void> {
  await db
    .updateTable('signings')
    .set({ status: 'void' })
    .where(({ and }) => and({ saleId, status: 'open' }))
    .execute()
}
