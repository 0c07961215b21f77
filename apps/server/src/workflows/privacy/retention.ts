import { addToDay } from '@crm/domain/calendar'
import type { DocumentPurpose } from '@crm/domain/documents/contract'
import { refuse } from '@crm/domain/errors'
import { CONTRACT_YEARS } from '@crm/domain/privacy/consent'
import { sql, type SqlBool } from 'kysely'
import { type Reader, today } from '../../access/actor.ts'
import { visibleOptions, visibleSales } from '../../access/scopes.ts'
import { optionStatus } from '../../access/statuses.ts'
import { isAnyOf } from '../../platform/database/sql.ts'

/** What proves a signed sale, and so yields to no erasure until ten years after its end. */
const PROOF: (DocumentPurpose | null)[] = [
  'withdrawalNotice',
  'noticeProof',
  'fundCall',
  'certificate',
  'handoverReport',
]

/** Sorts a person's documents into those that the law keeps and those that go. A co-buyer's own are neither. */
export async function planErasure(reader: Reader, contactId: string) {
  const { db, now } = reader
  const option = visibleOptions(reader)
    .select('id')
    .where('contactId', '=', contactId)
    .where(optionStatus(now), '=', 'active')
  if (await option.executeTakeFirst()) refuse({ code: 'contact_linked_to_option' })
  const sales = await salesNaming(reader, contactId)
    .select([
      'id',
      'step',
      'stepOn',
      'signedOn',
      sql<string>`(select lot from units where id = unit_id)`.as('lot'),
    ])
    .select([
      sql<boolean>`exists (select from sale_buyers where sale_id = sales.id and contact_id = ${contactId})`.as(
        'isTheirs',
      ),
      sql<boolean>`exists (
        select from sale_buyers join contacts on contacts.id = contact_id
        where sale_id = sales.id and contact_id <> ${contactId} and anonymized_on is null
      )`.as('isShared'),
    ])
    .execute()
  if (sales.some(({ isTheirs, step }) => isTheirs && step !== 'delivered' && step !== 'cancelled'))
    refuse({ code: 'contact_linked_to_sale' })

  const documents = await db
    .selectFrom('documents')
    .selectAll()
    .select(
      sql<
        string | null
      >`coalesce(documents.contact_id, (select contact_id from files where id = file_id))`.as('aboutId'),
    )
    .where(
      isAnyOf(
        'saleId',
        sales.map(({ id }) => id),
      ),
    )
    .orderBy('id')
    .execute()
  const fates = sales.flatMap((sale) => {
    const until = addToDay(sale.stepOn, { years: CONTRACT_YEARS })
    const isRetained = sale.signedOn !== null && until >= today(reader)
    return documents
      .filter(
        ({ saleId, kind, contactId: onlyAbout, aboutId }) =>
          saleId === sale.id && !(sale.isShared && (kind === 'upload' || onlyAbout) && aboutId !== contactId),
      )
      .map((document) => {
        const isContract = document.kind === 'contract' && !document.superseded
        const proves = isContract || document.signedOn !== null || PROOF.includes(document.purpose)
        // A sale that has gone on without them still needs its contract.
        return {
          ...document,
          lot: sale.lot,
          until,
          kept: (isRetained && proves) || (isContract && !sale.isTheirs),
        }
      })
  })
  return { sales, kept: fates.filter(({ kept }) => kept), removed: fates.filter(({ kept }) => !kept) }
}

export function salesNaming(reader: Reader, contactId: string) {
  return visibleSales(reader).where(sql<SqlBool>`sales.id in (
    select sale_id from sale_revision_buyers join sale_revisions on id = revision_id where contact_id = ${contactId}
  )`)
}

export async function retentionOf(reader: Reader, contactId: string) {
  return {
    kept: (await planErasure(reader, contactId)).kept.map(({ name, lot, until }) => ({ name, lot, until })),
  }
}
