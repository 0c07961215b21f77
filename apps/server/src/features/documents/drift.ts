import type { PrintedChanges } from '@crm/domain/documents/contract'
import { isBeforeDeed } from '@crm/domain/sales/steps'
import type { Reader } from '../../access/actor.ts'
import type { Row } from '../../platform/database/tables.ts'
import type { SaleFacts } from './facts.ts'
import { changesSince, KEY_TERMS, printableValues } from './printed-values.ts'

type Printed = Pick<Row<'documents'>, 'mergeValues' | 'language'>

/** A sale's generated PDFs that are still current, newest first. The caller has reached the sale within scope. */
export function currentPrints({ db }: Reader, saleId: string): Promise<Row<'documents'>[]> {
  return db
    .selectFrom('documents')
    .selectAll()
    .where(({ and }) => and({ saleId, superseded: false }))
    .where('mergeValues', 'is not', null)
    .orderBy('id', 'desc')
    .execute()
}

export function driftOf({ mergeValues, language }: Printed, facts: SaleFacts): PrintedChanges {
  return mergeValues && language ? changesSince(mergeValues, printableValues(facts, language)) : []
}

export function keyChanges(document: Printed | undefined, facts: SaleFacts): PrintedChanges {
  return document ? driftOf(document, facts).filter(({ field }) => KEY_TERMS.includes(field)) : []
}

/** What the buyers last signed. A contract counts once its sale is signed, with or without a signed copy. */
export function lastSigned(prints: Row<'documents'>[], sale: Pick<Row<'sales'>, 'signedOn'>) {
  return sale.signedOn ? prints.find(({ kind, signedOn }) => signedOn ?? kind === 'contract') : undefined
}

/** A letter to one buyer knows of that buyer alone. */
export function addressedTo(facts: SaleFacts, contactId?: string | null): SaleFacts {
  const buyer = facts.buyers.find(({ id }) => id === contactId)
  return buyer ? { ...facts, buyers: [buyer] } : facts
}

export async function changesOfDocuments(reader: Reader, sale: Row<'sales'>, facts: SaleFacts) {
  const prints = isBeforeDeed(sale.step) ? await currentPrints(reader, sale.id) : []
  const outdated = prints
    .filter(({ kind, signedOn }) => !signedOn && !(kind === 'contract' && sale.signedOn))
    .map((print) => ({ print, changes: driftOf(print, addressedTo(facts, print.contactId)) }))
    .filter(({ changes }) => changes.length > 0)
  return {
    changes: outdated.find(({ print }) => print.kind === 'contract')?.changes ?? [],
    documents: outdated.map(({ print, changes }) => ({ id: print.id, changes })),
    toAmend: keyChanges(lastSigned(prints, sale), facts),
  }
}
