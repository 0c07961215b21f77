import { allowedActions, isTeam } from '@crm/domain/accounts/roles'
import { contactName } from '@crm/domain/contacts/names'
import { notFound } from '@crm/domain/errors'
import { isBeforeDeed } from '@crm/domain/sales/steps'
import type { Signing } from '@crm/domain/signatures/contract'
import { sql, type SqlBool } from 'kysely'
import type { Reader } from '../../access/actor.ts'
import { ofBuyersSale } from '../../access/buyer-scopes.ts'
import { clientActsFor } from '../../access/sale-people.ts'
import { signingStatus } from '../../access/statuses.ts'
import { currentPrints } from '../documents/drift.ts'
import { getSaleRecord, type SaleRecord } from '../sales/sale-record.ts'

export function visibleSignings(reader: Reader) {
  return reader.db
    .selectFrom('signings')
    .where(ofBuyersSale(reader, 'signings'))
    // One whose document is hidden from the buyers names a buyer who has left.
    .$if(!isTeam(reader.actor), (found) =>
      found.where(sql<SqlBool>`(select audience in ('buyer', 'all') from documents where id = document_id)`),
    )
    .select(['id', 'saleId', 'documentId', 'sentAt', 'consent', signingStatus.as('status')])
    .select(sql<string>`(select name from documents where id = document_id)`.as('documentName'))
}

export function signersOf(reader: Reader, signingId: string) {
  return reader.db
    .selectFrom('signers')
    .innerJoin('contacts', 'contacts.id', 'signers.contactId')
    .selectAll('signers')
    .select([
      'firstName',
      'lastName',
      'companyName',
      'contacts.email as currentEmail',
      clientActsFor(reader).as('isOurs'),
    ])
    .where('signingId', '=', signingId)
    .orderBy('signers.id')
    .execute()
}

export async function getSigning(reader: Reader, id: string): Promise<Signing> {
  const { actor } = reader
  const {
    saleId: _,
    sentAt,
    ...signing
  } = (await visibleSignings(reader).where('id', '=', id).executeTakeFirst()) ?? notFound()
  const open = signing.status === 'open'
  const signers = (await signersOf(reader, id)).map((signer) => ({
    id: signer.id,
    name: contactName(signer),
    email: isTeam(actor) || signer.isOurs ? signer.currentEmail : null,
    signedAt: signer.signedAt?.toISOString() ?? null,
    declineReason: signer.declineReason,
    canSign: open && signer.isOurs && !signer.signedAt,
  }))
  const actions = allowedActions(['countersign', 'cancel'], {
    countersign: open && actor.role === 'admin' && signers.every(({ signedAt }) => signedAt),
    cancel: open && isTeam(actor),
  })
  return { ...signing, sentAt: sentAt.toISOString(), signers, actions }
}

export async function signingOfSale(reader: Reader, saleId: string) {
  const unsigned = await unsignedDocument(reader, await getSaleRecord(reader, saleId))
  const latest = await visibleSignings(reader)
    .clearSelect()
    .select('id')
    .where('saleId', '=', saleId)
    .orderBy('id', 'desc')
    .limit(1)
    .executeTakeFirst()
  return {
    signing: latest ? await getSigning(reader, latest.id) : null,
    unsigned: unsigned ? { id: unsigned.id, name: unsigned.name, draft: unsigned.draft } : null,
  }
}

/** An approved sale's contract, or a signed one's new amendment. */
export async function unsignedDocument(reader: Reader, sale: SaleRecord) {
  if (!sale.approvedOn || !isBeforeDeed(sale.step)) return undefined
  const prints = await currentPrints(reader, sale.id)
  return prints.find(
    ({ kind, purpose, signedOn }) =>
      !signedOn && (sale.signedOn ? purpose === 'amendment' : kind === 'contract'),
  )
}
